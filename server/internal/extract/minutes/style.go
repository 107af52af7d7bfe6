package minutes

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// convertToWrittenStyle replaces turns of speech by those of writing: "is going to fail" by "will fail",
// "the login thing" by "the login", "there were not any" by "there were no".
func convertToWrittenStyle(text grammar.Text) grammar.Text {
	var result grammar.Text
	for index := 0; index < len(text); index++ {
		piece, previous, next := text[index], getPiece(result, len(result)-1), getPiece(text, index+1)
		host := findHost(result, len(result))
		switch {
		case piece.Word == "going" && next.Word == "to" && getPiece(text, index+2).Tag == "VB" && (result.WordAt(host) == "is" || result.WordAt(host) == "are"):
			result[host] = newPiece("will", "MD")
			index++
		case piece.Word == "not" && next.Word == "any" && isCopula(previous) && isNoun(getPiece(text, index+2)):
			result = append(result, newPiece("no", "DT"))
			index++
		case piece.Word == "that" && previous.Tag == "PRP" && next.HasTag("JJ") && countFiniteVerbs(text[index:]) == 0:
			result = append(result, newPiece("the", "DT"))
		case conditionWords.Has(text[0].Word) && startsMainClause(result, text[index:]):
			result = append(result, newMark(","), piece)
		case piece.Word == "thing" && isConcreteNoun(previous),
			index == 0 && (piece.Word == "mainly" || piece.Word == "also") && len(text) > 1,
			piece.Word == "," && next.Word == "or":
		default:
			result = append(result, piece)
		}
	}
	return result
}

// startsMainClause reports whether rest is the main clause after condition, which has no comma yet.
func startsMainClause(condition, rest grammar.Text) bool {
	isComplete := countFiniteVerbs(condition) == 1 && !slices.Contains(listWords(condition), ",") && !isEmbedding(condition[len(condition)-1])
	return isComplete && (rest[0].Tag == "PRP" || isArticle(rest[0])) && countFiniteVerbs(rest) > 0 &&
		startsWithSubject(rest) && !isDangling(condition[len(condition)-1])
}

// reorderDates turns "the 15th of February" into "February 15".
func reorderDates(text grammar.Text) grammar.Text {
	for index := len(text) - 4; index >= 0; index-- {
		day := text[index+1]
		isAlone := text.WordAt(index-1) != "or" && text.WordAt(index-1) != "and"
		if text[index].Word == "the" && day.IsNumber() && !isNumberWord(day) && text[index+2].Word == "of" && months.Has(text[index+3].Word) && isAlone {
			month := text[index+3]
			month.HasSpaceBefore = true
			text = slices.Concat(text[:index], grammar.Text{month, newPiece(strings.TrimRight(day.Word, "stndrh"), "CD")}, text[index+4:])
			index = min(index, len(text)-3)
		}
	}
	return text
}

// convertToInnerCase returns a copy of text for use inside a sentence: its first word keeps a capital only as a name.
func convertToInnerCase(text grammar.Text) grammar.Text {
	text = slices.Clone(text)
	if len(text) == 0 {
		return text
	}
	first := &text[0]
	first.HasSpaceBefore = true
	isPlainWord := first.Entry.IsWord() && first.Entry.Flags == "" && !isDate(*first) && len(first.Word) > 1
	isKnown := first.Entry.IsWord() || first.Start == first.End || first.Entry.NounCategory > 0 && first.Entry.Flags == ""
	isName := first.Entity != nil || first.HasTag("NNP") && !isPlainWord || !isKnown
	if !isName && first.Text == document.Capitalize(strings.ToLower(first.Text)) {
		first.Text = strings.ToLower(first.Text)
	}
	return text
}

// formatRemark returns text as it reads inside brackets.
func formatRemark(text grammar.Text) string {
	return strings.TrimPrefix(slices.Concat(grammar.Text{newMark("(")}, convertToInnerCase(text)).String(), "( ")
}

// convertToPlural returns text in the voice of the group: "they owe us" for "they owe me".
func convertToPlural(text grammar.Text) grammar.Text {
	text = slices.Clone(text)
	for index, piece := range text {
		if plural := pluralPronouns[piece.Word]; plural != "" {
			text[index] = newPiece(plural, piece.Tag)
		} else if piece.Word == "your" {
			text[index] = newPiece("the", "DT")
		}
	}
	return text
}
