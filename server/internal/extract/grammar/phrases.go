package grammar

import (
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
)

// isNoun trusts the dictionary where the tagger takes a noun for a verb, as in "the draft".
func isNoun(sentence *document.Sentence, index int) bool {
	token, previous := sentence.Tokens[index], sentence.TokenAt(index-1)
	if sentence.NameAt(index) != nil {
		return true
	}
	if !token.IsWord() || (token.Entry.IsAdjective() && token.Entry.NounCategory == 0 && token.Tag == "NN") || IsFunctionWord(token.Word) || Fillers.Has(token.Word) || Openers.Has(token.Word) {
		return false
	}
	if token.BaseVerb != "" && token.Entry.NounCategory == 0 && token.Tag == "NNS" && token.BaseUsage == lexicon.VerbMostly && previous.HasTag("NN") {
		return false
	}
	followsDeterminer := previous.Word == "the" || previous.Word == "a" || previous.Word == "my" || previous.Word == "our"
	isOnlyNoun := token.Entry.NounCategory > 0 && token.Entry.VerbUsage == lexicon.VerbNever && token.BaseVerb == "" && !token.Entry.IsAdjective() && token.Entry.Rarity > 1
	endsCompound := (token.Tag == "VB" || token.Tag == "VBZ" && !sentence.TokenAt(index+1).IsWord()) && token.Entry.NounCategory > 0 && previous.HasTag("NN") && sentence.NameAt(index-1) == nil && !Determiners.Has(sentence.WordAt(index+1))
	return token.HasTag("NN") || isOnlyNoun || endsCompound || (token.Entry.NounCategory > 0 && followsDeterminer && !token.HasTag("JJ"))
}

func isModifier(sentence *document.Sentence, index int) bool {
	token := sentence.Tokens[index]
	isParticiple := (token.Tag == "VBN" || token.Tag == "VBG" || token.Tag == "VBD") && Determiners.Has(sentence.WordAt(index-1))
	return token.IsWord() && !Openers.Has(token.Word) && (token.HasTag("JJ") || token.Tag == "CD" || token.Word == "'s" || isParticiple)
}

// FindNounPhrases returns the simple noun phrases in span, without their determiners.
func FindNounPhrases(sentence *document.Sentence, span document.Span) []document.Span {
	var phrases []document.Span
	for start := span.Start; start < span.End; start++ {
		end, nounEnd := start, start
		for ; end < span.End && (isNoun(sentence, end) || isModifier(sentence, end)); end++ {
			if isNoun(sentence, end) && !(nounEnd > start && abstractNouns.GetClass(sentence.Words[end]) == "time nouns") {
				nounEnd = end + 1
			}
		}
		if nounEnd > start {
			phrases = append(phrases, document.Span{Start: start, End: nounEnd})
		}
		start = max(start, end-1)
	}
	return phrases
}

// IsAbstractNoun reports whether word is a noun of time or one as vague as "thing".
func IsAbstractNoun(word string) bool { return abstractNouns.Has(word) }
