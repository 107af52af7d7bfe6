package minutes

import (
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// cleanSentence returns sentence in written style: without fillers and restarts, with full words and digits.
func cleanSentence(sentence *document.Sentence) grammar.Text {
	text := grammar.CopySpan(sentence, document.Span{End: len(sentence.Words)}, func(int) bool { return false })
	return repairTags(expandContractions(reorderDates(writeNumbers(removeFillers(text).RemoveRepetitions()))))
}

// measureFiller returns the number of words of the filler or the hedge at index, or 0.
func measureFiller(text grammar.Text, words []string, index int) int {
	word, previous, next := words[index], getPiece(text, index-1), getPiece(text, index+1)
	switch {
	case word == "what" && next.Word == "," && (previous.Word == "," || parseNumber(text, index+2).end > 0):
		return 1
	case word == "like":
		isComparison := previous.HasTag("PRP") || previous.Word == "not" || clauseHeads.Has(previous.BaseVerb) || clauseHeads.Has(previous.Word)
		return countIf(!isComparison && (previous.Word == "," || next.Word == "," || text[index].Tag == "IN" && previous.HasTag("VB") && !isCopula(previous)))
	case word == "you" && next.Word == "know":
		return 2 * countIf(!grammar.Auxiliaries.Has(previous.Word) && previous.Word != "do" && previous.Word != "let" && previous.Word != "as" && previous.Word != "if")
	case (word == "sort" || word == "kind") && next.Word == "of":
		return 2 * countIf(!grammar.Determiners.Has(previous.Word) && previous.Word != "what")
	case isOneOf(word, "just", "really", "quite", "totally"):
		return countIf(previous.Word != "not" && next.Word != "about" && next.Word != "over" && next.Word != "under" && next.Word != "a" && next.IsWord())
	case word == "you" && next.Word == "see":
		return 2 * countIf(!previous.IsWord() && !getPiece(text, index+2).IsWord())
	case word == "pretty":
		return countIf(next.HasTag("JJ") && next.Word != "much")
	}
	match := grammar.Fillers.MatchAt(words, index)
	if !match.Exists() {
		match = hedges.MatchAt(words, index)
	}
	return match.End - match.Start
}

// isApproximation tells "it took like six hours" from "customers like two of them".
func isApproximation(text grammar.Text, index int) bool {
	if text[index].Word != "like" {
		return false
	}
	previous, next := getPiece(text, index-1), getPiece(text, index+1)
	isVerb := isOneOf(previous.Word, "i", "we", "you", "they", "would", "people") || isPlural(previous) && !hasFiniteVerb(text[:index])
	return !isVerb && (parseNumber(text, index+1).end > 0 || next.IsNumber() || next.Word == "half")
}

// removeFillers drops hesitations and hedges with their commas. "Like" before a number becomes "about".
func removeFillers(text grammar.Text) grammar.Text {
	words, result := listWords(text), make(grammar.Text, 0, len(text))
	for index := 0; index < len(text); index++ {
		if isApproximation(text, index) {
			if previous := result.WordAt(len(result) - 1); isOneOf(previous, "more", "something", "about") {
				result = result[:len(result)-1]
			}
			result = append(result, newPiece("about", "RB"))
			continue
		}
		length := measureFiller(text, words, index)
		if length == 0 {
			result = append(result, text[index])
			continue
		}
		index += length - 1
		if text.WordAt(index+1) == "," && (len(result) == 0 || result[len(result)-1].Word == ",") {
			index++
			// Both commas go where the filler interrupts a phrase, as in "needs, uh, two days".
			before := getPiece(result, len(result)-2)
			isAfterVerb := before.HasTag("VB") && !startsPhrase(result, len(result)-2)
			if isDangling(before) || isAfterVerb || isNoun(before) && getPiece(text, index+1).HasTag("VB") {
				result = result[:len(result)-1]
			}
		} else if text.WordAt(index+1) == "," && isDangling(result[len(result)-1]) {
			index++
		}
	}
	return result
}
