package minutes

import (
	"cmp"
	"slices"
	"strings"

	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// findHost returns the index of the last word before index that is no adverb.
func findHost(text grammar.Text, index int) int {
	for index--; adverbs.Has(text.WordAt(index)); {
		index--
	}
	return index
}

// chooseContextualTag corrects the tag at index by the words around it.
func chooseContextualTag(text grammar.Text, index int) string {
	piece, previous, next := text[index], getPiece(text, index-1), getPiece(text, index+1)
	host := getPiece(text, findHost(text, index))
	if isAuxiliary(piece) {
		return chooseAuxiliaryTag(piece, host)
	}
	if grammar.IsFunctionWord(piece.Word) || grammar.Particles.Has(piece.Word) || adverbs.Has(piece.Word) || piece.Tag == "NNP" && piece.IsCapitalized() {
		return piece.Tag
	}
	if tag := cmp.Or(findVerbTag(text, index), findNounPhraseTag(text, index)); tag != "" {
		return tag
	}
	followsAuxiliary := isAuxiliary(host) || !next.IsWord() && slices.ContainsFunc(text[max(0, index-3):index], isAuxiliary)
	switch {
	case piece.Tag == "RB" && isObjectStart(previous) && next.Entry.NounCategory > 0 && !grammar.IsFunctionWord(next.Word):
		return "JJ"
	case isFinite(piece) && followsAuxiliary && grammar.IsPastForm(piece.Token):
		return "VBN"
	case isNoun(piece) && isCopula(host) && !isAuxiliary(text[0]) && piece.Entry.IsAdjective() && !isNoun(next):
		return "JJ"
	}
	return piece.Tag
}

// findVerbTag returns the tag of the word at index if a subject pronoun, a modal or "and" shows it to be a verb, else "".
func findVerbTag(text grammar.Text, index int) string {
	piece, next, hostIndex := text[index], getPiece(text, index+1), findHost(text, index)
	host, beforeHost := getPiece(text, hostIndex), getPiece(text, findHost(text, hostIndex))
	isHostAnObject := isOneOf(host.Word, "it", "you", "there") && (beforeHost.HasTag("VB") || grammar.Prepositions.Has(beforeHost.Word))
	isAfterSubject := grammar.SubjectPronouns.Has(host.Word) && host.Tag != "NNP" && !isAuxiliary(beforeHost) && !isHostAnObject
	isInQuestion := host.Tag == "PRP" && host.Word != "it" && (beforeHost.Tag == "MD" || isDoSupport(beforeHost))
	isSecondAction := isArticle(next) || getPiece(text, index-2).Tag == "CD" && grammar.Prepositions.Has(next.Word) && next.Word != "of"
	switch {
	case isAfterSubject && piece.BaseVerb != "" && !grammar.IsGerund(piece.Token) && !canBeVerb(piece):
		return chooseInflectedTag(piece, "VBP")
	case !canBeVerb(piece):
	case isAfterSubject && !isOneOf(host.Word, "it", "there") && piece.Tag != "VBD":
		return "VBP"
	case host.Tag == "MD" || host.Word == "us" && beforeHost.Word == "let" || isInQuestion,
		piece.Tag == "NN" && text.WordAt(index-1) == "and" && isSecondAction:
		return "VB"
	}
	return ""
}

// findNounPhraseTag returns the tag of a supposed verb or adjective at index that is part of a noun phrase, else "".
func findNounPhraseTag(text grammar.Text, index int) string {
	piece, previous, beforePrevious := text[index], getPiece(text, index-1), getPiece(text, index-2)
	next, after := getPiece(text, index+1), getPiece(text, index+2)
	canBeNoun := piece.Entry.NounCategory > 0
	isNextAVerb := next.BaseVerb != "" && isPlural(next) && (after.Tag == "CD" || isArticle(after))
	isModifying := isNoun(next) && !isNextAVerb || next.HasTag("JJ") || next.Tag == "CD" || next.Word == "one"
	followsArticle := isArticle(previous) || previous.HasTag("JJ") && isArticle(beforePrevious)
	followsImperative := slices.ContainsFunc(text[max(0, index-3):index], func(other grammar.Piece) bool { return other.Tag == "VB" && !isEmbedding(other) })
	switch {
	// "the launch", "the signed contract"
	case followsArticle && (piece.HasTag("VB") || piece.HasTag("JJ") && !isModifying && ordinalValues[piece.Word] == 0):
		if canBeNoun || grammar.IsGerund(piece.Token) && !isModifying {
			return chooseNounTag(piece)
		}
		return "JJ"
	// "the spring fair", "a summer outing", "about hiring"
	case piece.HasTag("JJ") && canBeNoun && previous.Tag == "NN" && isArticle(beforePrevious) && startsPhrase(text, index-2) && !next.IsWord(),
		piece.Tag == "VBG" && canBeNoun && isOneOf(previous.Tag, "JJ", "NN") && !isArticle(next) && isObjectStart(beforePrevious),
		piece.Tag == "VBG" && canBeNoun && previous.Tag == "NN" && compoundNouns.Has(next.Word),
		piece.Tag == "VBG" && previous.Tag == "NN" && startsPhrase(text, index-1) && isNoun(next) && isAuxiliary(after),
		piece.Tag == "VBG" && grammar.Prepositions.Has(previous.Word) && (!next.IsWord() || next.Word == "first"):
		return "NN"
	// "now prizes, …", "ban weekend releases"
	case piece.Tag == "VBZ" && (canBeNoun && startsPhrase(text, index) && next.Word == "," || isNoun(previous) && !next.IsWord() && followsImperative):
		return "NNS"
	case (piece.HasTag("VB") || piece.HasTag("JJ")) && canBeNoun && startsPhrase(text, index) && isSubjectOf(text, index):
		return "NN"
	}
	return ""
}

func isObjectStart(piece grammar.Piece) bool {
	return isOneOf(piece.Word, "a", "want", "need")
}

func startsPhrase(text grammar.Text, index int) bool {
	previous := getPiece(text, index-1)
	return !previous.IsWord() || discourseMarkers.Has(previous.Word)
}

// isSubjectOf reports whether a verb follows the word at index, directly or after one more noun: "crash rate is".
func isSubjectOf(text grammar.Text, index int) bool {
	next, after := getPiece(text, index+1), getPiece(text, index+2)
	isThirdPerson := next.BaseVerb != "" && strings.HasSuffix(next.Word, "s") &&
		(next.BaseUsage == lexicon.VerbMostly || !lexicon.IsActionVerb(text[index].Word)) && after.IsWord()
	return isAuxiliary(next) || isThirdPerson && !text[index].HasTag("JJ") || isNoun(next) && isAuxiliary(after) && !text[index].HasTag("JJ")
}
