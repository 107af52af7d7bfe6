package minutes

import (
	"slices"

	"daymark/server/internal/extract/grammar"
)

// maxLeftLength bounds the words that are examined before a possible start of a clause.
const maxLeftLength = 40

// startsRunOn reports whether a new clause starts at text[index], with no mark before it.
// words holds the words of text, which ends at the next mark.
func startsRunOn(text grammar.Text, words []string, index int) bool {
	word, previous, rest := words[index], text[index-1], text[index:]
	isLink := isOneOf(word, "and", "but", "so", "because")
	isOpener := clauseOpeners.MatchAt(words, index).Exists() || announcesTopic(text, words, index) || startsAnswer(text, index)
	formula := formulas.MatchBefore(words, index)
	isAfterFormula := formula.Exists() && discourseMarkers.SkipForward(words, 0) >= formula.Start && formulas.MatchAt(words, formula.Start).End == index &&
		(topicOpeners.MatchAt(words, formula.Start).End <= index && !isCopula(text[index]))
	mayStartClause := isLink || isOpener || isAfterFormula || grammar.SubjectPronouns.Has(word) ||
		questionWords.Has(word) || isArticle(text[index]) || isAuxiliary(text[index])
	if !mayStartClause || word == "'s" || isDangling(previous) && !isAfterFormula {
		return false
	}
	left := trimMarkers(text[max(0, index-maxLeftLength):index]).text
	switch {
	case len(left) == 0 || isOpenQuestion(left) && !hasFiniteVerb(left) ||
		slices.ContainsFunc(left, func(piece grammar.Piece) bool { return conditionWords.Has(piece.Word) }):
		return false
	case isAfterFormula && (ordinalValues[previous.Word] > 0 || previous.Word == "next") && isNoun(rest[0]) && rest[0].Entity == nil:
		// In "second floor is flooded", the ordinal belongs to the subject.
		return false
	case isAfterFormula:
		return formula.End-formula.Start > 2 && !grammar.Prepositions.Has(word) && word != "that" || isOpener || isLink ||
			startsWithSubject(trimMarkers(rest).text) || isOpenQuestion(rest) || isPerson(rest[0]) || word == "the"
	case isOpener:
		isAdjective := isOneOf(word, "okay", "alright") && isOneOf(previous.Word, "not", "everyone", "everybody", "all", "you", "that")
		isPredicate := isCopula(previous) || word == "anything" && previous.HasTag("VB") || isAdjective
		return !isPredicate && (!isEmbedding(previous) || isNoun(previous) || previous.Word == "that")
	case isUnfinished(left):
		return false
	case isLink:
		rest = trimMarkers(rest).text
		// In "I don't think the roof is sound and the wall is dry", the negation covers both clauses.
		if word == "and" && hasNegation(left) && slices.ContainsFunc(left, isEmbedding) {
			return false
		}
		isJoiningClauses := findVerb(left) > 0 || word == "but" || word == "so" || word == "because" && !isAuxiliary(left[0]) ||
			word == "and" && len(rest) > 0 && rest[0].Tag == "PRP"
		return isJoiningClauses && (startsWithSubject(rest) || isInverted(rest) && rest[1].Tag == "PRP")
	case isNounPhrase(left) && (isNoun(previous) || previous.Tag == "CD"):
		return followsLabel(left, rest)
	}
	return followsClause(left, rest)
}

// startsAnswer reports whether "no" or "yes" at index opens a clause, as in "in July no they will melt".
func startsAnswer(text grammar.Text, index int) bool {
	subject := getPiece(text, index+1)
	return (text[index].Word == "no" || text[index].Word == "yes") && isNoun(text[index-1]) && subject.Tag == "PRP" && grammar.SubjectPronouns.Has(subject.Word)
}

// announcesTopic reports whether a phrase such as "the next topic is" starts at index.
func announcesTopic(text grammar.Text, words []string, index int) bool {
	opener := topicOpeners.MatchAt(words, index)
	return opener.End > index+1 && (words[index] == "the" || words[index] == "next") && isCopula(getPiece(text, opener.End))
}

// followsLabel reports whether rest is a clause of its own after the noun phrase left, as in
// "the budget we are over by a third". In "the site we have is slow", it describes left.
func followsLabel(left, rest grammar.Text) bool {
	isQuestion := isOpenQuestion(rest) && rest[0].Word != "who" && rest[0].Word != "which" ||
		isInverted(rest) && (rest[1].Tag == "PRP" || isPerson(left[0]) && rest[1].Word == "you")
	if isQuestion || !startsWithSubject(rest) {
		return isQuestion
	}
	verb := findVerb(rest)
	if end := slices.IndexFunc(rest[verb:], func(piece grammar.Piece) bool {
		return grammar.Coordinators.Has(piece.Word) || grammar.Subordinators.Has(piece.Word)
	}); end > 0 {
		rest = rest[:verb+end]
	}
	return countFiniteVerbs(rest) == 1 && hasOwnObject(rest)
}

// followsClause reports whether rest is a clause of its own after the complete clause left.
func followsClause(left, rest grammar.Text) bool {
	verb, previous := findVerb(left), left[len(left)-1]
	isComplete := (verb > 0 && verb < len(left)-1 || isInverted(left) && len(left) > 3) && !grammar.Prepositions.Has(previous.Word) &&
		(!previous.HasTag("VB") || previous.Tag == "VBN" || previous.Tag == "VBG")
	isAmbiguousPronoun := isOneOf(rest[0].Word, "you", "it", "there") && !isAuxiliary(getPiece(rest, 1))
	if !isComplete || isAmbiguousPronoun || slices.ContainsFunc(left, isEmbedding) || weakClauseHeads.Has(previous.Word) || !startsWithSubject(rest) {
		return false
	}
	return !isNoun(previous) || hasOwnObject(rest)
}

// hasOwnObject tells a main clause from a relative one, which ends without its object: "you have got".
func hasOwnObject(text grammar.Text) bool {
	verb, last := findVerb(text), text[len(text)-1]
	endsInObject := len(text) > verb+2 && !last.HasTag("VB") && !grammar.Prepositions.Has(last.Word)
	return verb < len(text)-1 && !isDangling(last) && (isCopula(text[verb]) && last.Tag != "VBG" || endsInObject)
}

func countFiniteVerbs(text grammar.Text) int {
	verbCount := 0
	for _, piece := range text {
		verbCount += countIf(isFinite(piece))
	}
	return verbCount
}
