package document

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// languageEvidence counts the words that tell English from another language.
type languageEvidence struct {
	englishCount, foreignCount int
}

func (e *languageEvidence) add(sentence *Sentence) {
	for index, token := range sentence.Tokens {
		first, _ := utf8.DecodeRuneInString(token.Word)
		switch {
		case !unicode.IsLetter(first) || (token.IsCapitalized() && index > 0) || strings.ContainsAny(token.Word, "@./0123456789"):
		case foreignWords.Has(token.Word) || !unicode.Is(unicode.Latin, first):
			e.foreignCount += 2
		case token.Entry.IsCommonWord():
			e.englishCount += 2
		case !token.Entry.IsWord() && token.Entry.Flags == "" && !token.IsCapitalized():
			e.foreignCount++
		}
	}
}

// markEnglish sets IsEnglish on each sentence. One with little evidence follows the document.
func markEnglish(sentences []*Sentence) {
	const decisiveMargin = 3
	var total languageEvidence
	margins := make([]int, len(sentences))
	for index, sentence := range sentences {
		var evidence languageEvidence
		evidence.add(sentence)
		margins[index] = evidence.englishCount - evidence.foreignCount
		total.englishCount += evidence.englishCount
		total.foreignCount += evidence.foreignCount
	}
	isMostlyEnglish := total.foreignCount < decisiveMargin || total.englishCount > total.foreignCount
	for index, sentence := range sentences {
		sentence.IsEnglish = margins[index] > decisiveMargin || (isMostlyEnglish && margins[index] > -decisiveMargin)
	}
}
