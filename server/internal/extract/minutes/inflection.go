package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/grammar"
)

// convertToBaseForm returns "hire" for "hired" and "hiring".
func convertToBaseForm(piece grammar.Piece) grammar.Piece {
	if piece.BaseVerb == "" || piece.Entity != nil || canBeVerb(piece) && !grammar.IsGerund(piece.Token) {
		return piece
	}
	base := newPiece(piece.BaseVerb, "VB")
	base.Entry.VerbUsage = piece.BaseUsage
	return base
}

// convertToPastTense returns "brought" for "bring" and "asked" for "ask".
func convertToPastTense(piece grammar.Piece) grammar.Piece {
	word := piece.Word
	switch stem, endsInY := strings.CutSuffix(word, "y"); {
	case pastTenses[word] != "":
		word = pastTenses[word]
	case endsInY && stem != "" && !strings.ContainsAny(stem[len(stem)-1:], "aeiou"):
		word = stem + "ied"
	default:
		word = strings.TrimSuffix(word, "e") + "ed"
	}
	return newPiece(word, "VBD")
}

// convertToSingular makes the verbs of a predicate agree with a singular subject.
func convertToSingular(predicate grammar.Text) grammar.Text {
	irregular := map[string]string{"are": "is", "were": "was", "have": "has", "do": "does", "go": "goes"}
	predicate = slices.Clone(predicate)
	verb := skipAdverbs(predicate, 0)
	for index, piece := range predicate {
		isCoordinated := index > verb && predicate[index-1].Word == "and" && canBeVerb(piece) &&
			!isAuxiliary(predicate[verb]) && (piece.HasTag("VB") || isArticle(getPiece(predicate, index+1)))
		switch word := piece.Word; {
		case index != verb && !isCoordinated:
		case irregular[word] != "":
			predicate[index] = newPiece(irregular[word], "VBZ")
		case piece.Tag == "VBD" || piece.Tag == "MD":
		case strings.HasSuffix(word, "s") || strings.HasSuffix(word, "h") || strings.HasSuffix(word, "x"):
			predicate[index] = newPiece(word+"es", "VBZ")
		case strings.HasSuffix(convertToPastTense(piece).Word, "ied"):
			predicate[index] = newPiece(word[:len(word)-1]+"ies", "VBZ")
		default:
			predicate[index] = newPiece(word+"s", "VBZ")
		}
	}
	return predicate
}
