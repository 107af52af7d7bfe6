package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

func newPiece(text, tag string) grammar.Piece {
	piece := grammar.NewWord(text)
	piece.Tag = tag
	return piece
}

func newMark(mark string) grammar.Piece {
	piece := newPiece(mark, mark)
	piece.HasSpaceBefore = false
	return piece
}

// getPiece returns the piece at index, or the zero Piece outside text.
func getPiece(text grammar.Text, index int) grammar.Piece {
	if index < 0 || index >= len(text) {
		return grammar.Piece{}
	}
	return text[index]
}

func listWords(text grammar.Text) []string {
	words := make([]string, len(text))
	for index := range text {
		words[index] = text[index].Word
	}
	return words
}

func isFinite(piece grammar.Piece) bool {
	return isOneOf(piece.Tag, "VBZ", "VBP", "VBD", "MD")
}

func hasFiniteVerb(text grammar.Text) bool { return slices.ContainsFunc(text, isFinite) }

func isNoun(piece grammar.Piece) bool { return piece.HasTag("NN") }

func isCopula(piece grammar.Piece) bool {
	return isOneOf(piece.Word, "is", "are", "was", "were", "am", "be", "been")
}

func isAuxiliary(piece grammar.Piece) bool {
	return !piece.HasTag("NNP") && (grammar.Auxiliaries.Has(piece.Word) || piece.Word == "do")
}

func isDoSupport(piece grammar.Piece) bool {
	return isOneOf(piece.Word, "do", "does", "did")
}

func isArticle(piece grammar.Piece) bool {
	return isOneOf(piece.Word, "the", "a", "an", "'s", "every") || piece.Tag == "PRP$" && piece.Word != "her"
}

// isDangling reports whether a phrase cannot end with piece.
func isDangling(piece grammar.Piece) bool {
	return isArticle(piece) && piece.Word != "'s" || danglingWords.Has(piece.Word)
}

func canBeVerb(piece grammar.Piece) bool { return piece.Entry.VerbUsage > lexicon.VerbNever }

func skipAdverbs(text grammar.Text, index int) int {
	for adverbs.Has(text.WordAt(index)) {
		index++
	}
	return index
}

// isNumberWord reports whether piece counts something, unlike the day in "the 18th".
func isNumberWord(piece grammar.Piece) bool {
	return piece.Tag == "CD" && strings.TrimRight(piece.Word, "stndrh") == piece.Word || numberValues[piece.Word] > 0
}

// tokenize returns the pieces of source, without tags.
func tokenize(source string) grammar.Text {
	var text grammar.Text
	for _, token := range document.Tokenize(source) {
		text = append(text, grammar.Piece{Token: token})
	}
	return text
}

func isOneOf(word string, choices ...string) bool { return slices.Contains(choices, word) }

func countIf(condition bool) int {
	if condition {
		return 1
	}
	return 0
}
