package minutes

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// isConcreteNoun reports whether piece names something, unlike "thing", "Friday" and "percent".
func isConcreteNoun(piece grammar.Piece) bool {
	if piece.Entity != nil {
		return true
	}
	word := piece.Word
	return isNoun(piece) && len(word) > 1 && piece.IsWord() && !vagueWords.Has(word) && !weekdays.Has(word) && !months.Has(word) &&
		!grammar.IsFunctionWord(word) && !grammar.Particles.Has(word) && !stances.Has(word) && word != "sorry" && word != "cheers"
}

// isCompoundPart reports whether the vague noun at index forms a compound, as in "night shift" and "pool hours".
func isCompoundPart(text grammar.Text, index int) bool {
	previous := getPiece(text, index-1)
	isDated := isOneOf(previous.Word, "this", "next", "last", "every") || previous.Tag == "CD" || weekdays.Has(previous.Word)
	isAfterNoun := isConcreteNoun(previous) && !isPlural(previous) && !isPerson(previous) || grammar.IsGerund(previous.Token) && index == 1
	return compoundNouns.Has(text[index].Word) && isNoun(text[index]) && !isDated && (isAfterNoun || isConcreteNoun(getPiece(text, index+1)) && !isPerson(text[index+1]))
}

// isIdentifier reports whether the number at index names the noun before it, as in "chapter three".
func isIdentifier(text grammar.Text, index int) bool {
	number, next := getPiece(text, index), getPiece(text, index+1)
	isBare := text[index-1].Tag == "NN" && !grammar.Determiners.Has(text.WordAt(index-2)) && !isNoun(getPiece(text, index-2))
	return isBare && (numberValues[number.Word] > 0 || number.IsNumber() && len(number.Word) <= 2 && isNumberWord(number)) && (!next.IsWord() || isFinite(next))
}

func isPremodifier(text grammar.Text, index int) bool {
	piece := text[index]
	isParticiple := (piece.Tag == "VBN" || piece.Tag == "VBG") && isArticle(getPiece(text, index-1)) || index == 0 && piece.Tag == "VBG" && len(text) == 2
	return piece.IsWord() && (piece.HasTag("JJ") || isParticiple) && !discourseMarkers.Has(piece.Word)
}

// listNounPhrases returns the spans of text that end in a concrete noun, with the nouns and adjectives before it.
func listNounPhrases(text grammar.Text) []document.Span {
	var phrases []document.Span
	for start := 0; start < len(text); start++ {
		end, nounEnd := start, start
		for ; end < len(text); end++ {
			isAfterPerson := end > start && (isPerson(text[end-1]) || isPerson(text[end]))
			isPhraseNoun := isConcreteNoun(text[end]) || isCompoundPart(text, end)
			if isAfterPerson || !isPhraseNoun && (nounEnd > start && text[end-1].Entity == nil || !isPremodifier(text, end)) {
				break
			}
			if isPhraseNoun {
				nounEnd = end + 1
			}
		}
		if nounEnd > start {
			nounEnd += countIf(isIdentifier(text, nounEnd))
			phrases = append(phrases, document.Span{Start: start, End: nounEnd})
		}
		start = max(start, end-1)
	}
	return phrases
}

// copyWithDeterminer returns phrase with the article and the possessor before it.
func copyWithDeterminer(text grammar.Text, phrase document.Span) grammar.Text {
	start := phrase.Start
	for start > 0 && (text[start].Word == "'s" || !isArticle(text[start]) && (isArticle(text[start-1]) || isNumberWord(text[start-1]))) {
		start--
	}
	return convertToInnerCase(text[start:phrase.End])
}

// isNounPhrase reports whether text is one noun phrase, which prepositions may extend: "the rota for Easter".
func isNounPhrase(text grammar.Text) bool {
	const maxLength = 7
	phrases := listNounPhrases(text)
	if len(phrases) == 0 || len(text) > maxLength || phrases[0].Start > 1 || phrases[0].Start == 1 && text[0].Word != "the" && text[0].Tag != "PRP$" {
		return false
	}
	return !slices.ContainsFunc(text, func(piece grammar.Piece) bool {
		return piece.HasTag("VB") && (piece.Tag != "VBG" || len(text) > 2) || piece.Tag == "MD" || piece.Tag == "PRP" || piece.Word == "or" || negations.Has(piece.Word)
	})
}

func isPlural(piece grammar.Piece) bool { return piece.Tag == "NNS" }

// collectNounStems returns the sorted, distinct stems of the concrete nouns of text.
func collectNounStems(text grammar.Text) []string {
	var stems []string
	for _, piece := range text {
		if isConcreteNoun(piece) {
			stems = append(stems, getStem(piece))
		}
	}
	return sortStems(stems)
}
