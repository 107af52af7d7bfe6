package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/grammar"
)

func isDemonstrative(piece grammar.Piece) bool {
	return isOneOf(piece.Word, "that", "this", "those", "these")
}

// isNominal reports whether piece can be the last word of a subject.
func isNominal(piece grammar.Piece) bool {
	return isNoun(piece) || piece.Tag == "CD" || piece.Tag == "PRP" || piece.Word == "there" || piece.Word == "one" || isDemonstrative(piece)
}

// findVerb returns the index of the finite verb that follows the subject of text, or -1.
func findVerb(text grammar.Text) int {
	index := slices.IndexFunc(text, isFinite)
	if index <= 0 || text[0].Tag == "VB" || !slices.ContainsFunc(text[:index], isNominal) || text[0].Tag == "CD" && conditionWords.Has(text.WordAt(1)) {
		return -1
	}
	return index
}

// startsWithSubject reports whether text opens with a short subject and its verb.
func startsWithSubject(text grammar.Text) bool {
	const maxSubjectLength = 6
	for index, piece := range text[:min(len(text), maxSubjectLength+1)] {
		isSubjectWord := isNominal(piece) && (index == 0 || piece.Tag != "PRP") || piece.HasTag("JJ") || piece.Tag == "RB" || piece.Word == "'s" || piece.Word == "half" ||
			(grammar.Determiners.Has(piece.Word) && (index == 0 || text[index-1].Word == "of" || text[index-1].Word == "half")) || piece.Word == "of" && index > 0
		if isFinite(piece) || !isSubjectWord {
			return isFinite(piece) && findVerb(text) == index
		}
	}
	return false
}

// isInverted reports whether text opens like a yes-or-no question: "did the fridge get serviced".
func isInverted(text grammar.Text) bool {
	if len(text) < 3 || !isAuxiliary(text[0]) {
		return false
	}
	subject := text[1]
	if subject.Word == "not" {
		subject = text[2]
	}
	if text[0].Word == "do" || text[0].Word == "have" {
		return grammar.SubjectPronouns.Has(subject.Word) && subject.Word != "it"
	}
	return isNominal(subject) || grammar.Determiners.Has(subject.Word)
}

// isOpenQuestion tells "what does it cost" from "what we need is time" and "when it rains".
func isOpenQuestion(text grammar.Text) bool {
	if len(text) == 0 || !questionWords.Has(text[0].Word) {
		return false
	}
	return text[0].Word == "how" || len(text) == 1 || !startsWithSubject(text[1:]) || isInverted(text[2:])
}

// isImperative reports whether text opens with a verb in its base form.
func isImperative(text grammar.Text) bool {
	return len(text) > 1 && (text[0].Tag == "VB" && canBeVerb(text[0]) && !isFinite(text[1]) || text[0].Word == "let" || text[0].Word == "please")
}

// isUnfinished reports whether text breaks off, as "the round was" does.
func isUnfinished(text grammar.Text) bool {
	last := getPiece(text, len(text)-1)
	return isDangling(last) || len(text) > 0 && !isAnnouncedChoice(text) && isAuxiliary(last) && last.Tag != "VB" && !slices.ContainsFunc(text[:len(text)-1], isFinite)
}

// isWordFragment reports whether piece is a broken-off word, such as "n" or "sha".
func isWordFragment(piece grammar.Piece) bool {
	if piece.Entity != nil || !piece.IsWord() || piece.Tag == "CD" || piece.Start == piece.End || piece.Word == "'s" || grammar.IsFunctionWord(piece.Word) {
		return false
	}
	singular := strings.TrimSuffix(piece.Text, "s")
	isAcronym := singular != "" && singular == strings.ToUpper(singular)
	return len(piece.Word) <= 3 && !isAcronym && (len(piece.Word) == 1 || !piece.Entry.IsCommonWord() && !months.Has(piece.Word))
}

// isImpossiblePair reports whether English grammar excludes right directly after left.
func isImpossiblePair(left, right grammar.Piece) bool {
	isNominative := isOneOf(right.Word, "we", "i", "they", "he", "she")
	switch {
	case isArticle(left):
		return left.Word != "'s" && (grammar.IsFunctionWord(right.Word) && !isNoun(right) || !right.IsWord() && grammar.IsSeparator(right.Token))
	case isOneOf(left.Word, "of", "with", "to", "for", "at"):
		return isNominative || isFinite(right) && isAuxiliary(right) || isOneOf(right.Word, "of", "to", "with")
	case left.Tag == "PRP":
		return isNominative || (isOneOf(left.Word, "we", "i", "they")) && !isFinite(right) && !right.HasTag("VB") &&
			right.Tag != "RB" && right.Word != "all" && right.Word != "both"
	case isAuxiliary(left) && isFinite(left):
		return isNominative || isAuxiliary(right) && isFinite(right)
	case left.Word == "and" || left.Word == "or":
		return isOneOf(right.Word, "and", "or", "but")
	}
	return false
}

// isWellFormed reports whether text has no trace of a false start: no broken word, no impossible
// pair of words, no dangling end, and no more finite verbs than its conjunctions account for.
func isWellFormed(text grammar.Text) bool {
	hasTag := text.WordAt(len(text)-1) == "no" && isNoun(getPiece(text, len(text)-2))
	if len(text) == 0 || hasTag || isUnfinished(text) || slices.ContainsFunc(text, isWordFragment) {
		return false
	}
	verbAllowance := 1
	for index, piece := range text {
		next := getPiece(text, index+1)
		if next.Word != "" && isImpossiblePair(piece, next) {
			return false
		}
		isRelative := isNoun(piece) && next.Tag == "PRP" && grammar.SubjectPronouns.Has(next.Word) && next.Word != "it"
		if isEmbedding(piece) && index > 0 || weakClauseHeads.Has(piece.Word) || isRelative || grammar.Coordinators.Has(piece.Word) || conditionWords.Has(piece.Word) {
			verbAllowance = min(verbAllowance, 1) + 1
		}
		if verbAllowance -= countIf(isFinite(piece)); verbAllowance < 0 {
			return false
		}
	}
	return true
}

// isFluent is stricter than isWellFormed, for spontaneous talk: text is one plain clause of known
// words, none of which is said twice.
func isFluent(text grammar.Text) bool {
	const maxLength = 20
	isSeen, verbCount := map[string]bool{}, 0
	for index, piece := range text {
		isUnknown := piece.Entity == nil && piece.Tag != "CD" && piece.Start < piece.End && !piece.Entry.IsWord() &&
			!piece.IsCapitalized() && !strings.ContainsAny(piece.Word, "-'")
		isRepeated := isSeen[piece.Word] && !grammar.IsFunctionWord(piece.Word)
		isStacked := grammar.Prepositions.Has(piece.Word) && !grammar.Particles.Has(piece.Word) && grammar.IsFunctionWord(text.WordAt(index+1)) &&
			getPiece(text, index+1).Tag != "DT" && !getPiece(text, index+1).HasTag("PRP")
		if !piece.IsWord() || isUnknown || isRepeated || isStacked || piece.Word == "you" || piece.Word == "like" || conditionWords.Has(piece.Word) {
			return false
		}
		isSeen[piece.Word], verbCount = true, verbCount+countIf(isFinite(piece))
	}
	return len(text) <= maxLength && verbCount <= 1 && isWellFormed(text)
}

// isEmbedding reports whether a clause can follow piece as a part of the clause that piece is in.
func isEmbedding(piece grammar.Piece) bool {
	return clauseHeads.Has(piece.Word) || clauseHeads.Has(piece.BaseVerb) || grammar.Subordinators.Has(piece.Word) ||
		questionWords.Has(piece.Word) || conditionWords.Has(piece.Word) || piece.Word == "that" && piece.Tag != "DT"
}

func hasNegation(text grammar.Text) bool {
	return slices.ContainsFunc(text, func(piece grammar.Piece) bool { return negations.Has(piece.Word) })
}

func hasNumber(text grammar.Text) bool {
	return slices.ContainsFunc(text, func(piece grammar.Piece) bool { return piece.Tag == "CD" })
}

func hasDigits(text grammar.Text) bool {
	return slices.ContainsFunc(text, func(piece grammar.Piece) bool { return piece.IsNumber() })
}
