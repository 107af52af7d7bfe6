// Package grammar finds clauses and noun phrases in tagged sentences, and turns tokens back into text.
package grammar

import (
	_ "embed"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
)

//go:embed words.txt
var wordsFile string

var lists = lexicon.ParseLists(wordsFile)

// The closed word classes of English.
var (
	Determiners     = lists.Set("determiners")
	ObjectPronouns  = lists.Set("object pronouns")
	SubjectPronouns = lists.Set("subject pronouns")
	Prepositions    = lists.Set("prepositions")
	Particles       = lists.Set("particles")
	Auxiliaries     = lists.Set("auxiliaries")
	Coordinators    = lists.Set("coordinators")
	Subordinators   = lists.Set("subordinators")
	Fillers         = lists.Set("fillers")
	Openers         = lists.Set("openers")
	abstractNouns   = lists.Set("abstract nouns", "time nouns")
)

// IsSeparator reports whether token is punctuation or a pictograph that separates clauses.
func IsSeparator(token document.Token) bool {
	if token.IsWord() || token.Word == "" {
		return false
	}
	if token.Word == "-" || token.Word == "–" {
		return token.HasSpaceBefore
	}
	return !strings.Contains(`&+@#$£€¥₹%/'"“”‘~=*×°<>`, token.Word)
}

// IsFiniteVerb reports whether the token at index is the tensed verb of a clause.
func IsFiniteVerb(sentence *document.Sentence, index int) bool {
	token, previous := sentence.TokenAt(index), sentence.TokenAt(index-1)
	if sentence.NameAt(index) != nil || previous.Word == "to" || previous.Word == "'s" || (Determiners.Has(previous.Word) && previous.Word != "that" && previous.Word != "this") {
		return false
	}
	if Auxiliaries.Has(token.Word) {
		return true
	}
	if Prepositions.Has(previous.Word) || previous.HasTag("JJ") {
		return false
	}
	return token.Tag == "VBD" || token.Tag == "VBZ" || (token.Tag == "VBP" && SubjectPronouns.Has(previous.Word))
}

// IsPastForm reports whether token is spelled as a past tense or a past participle.
func IsPastForm(token document.Token) bool {
	return token.BaseVerb != "" && !strings.HasSuffix(token.Word, "ing") && !strings.HasSuffix(token.Word, "s") && !lexicon.IsActionVerb(token.Word) && token.Word != "need"
}

// IsGerund reports whether token is spelled as the -ing form of a verb.
func IsGerund(token document.Token) bool {
	return token.BaseVerb != "" && strings.HasSuffix(token.Word, "ing")
}

// IsPerson reports whether the token at index is part of a person's name.
func IsPerson(sentence *document.Sentence, index int) bool {
	name := sentence.NameAt(index)
	return name != nil && name.Entity.Kind == document.KindPerson
}

// IsFunctionWord reports whether word belongs to a closed class.
func IsFunctionWord(word string) bool {
	return Determiners.Has(word) || Prepositions.Has(word) || Auxiliaries.Has(word) || Coordinators.Has(word) ||
		Subordinators.Has(word) || SubjectPronouns.Has(word) || ObjectPronouns.Has(word) || word == "not"
}

// FindClauseStart returns the index after the last separator or conjunction before end.
func FindClauseStart(sentence *document.Sentence, end int) int {
	for index := end - 1; index >= 0; index-- {
		word := sentence.Words[index]
		if sentence.NameAt(index) == nil && (IsSeparator(sentence.Tokens[index]) || Subordinators.Has(word) || word == "and") {
			return index + 1
		}
	}
	return 0
}

// IsQuotationMark reports whether word opens or closes a quotation.
func IsQuotationMark(word string) bool { return word == `"` || word == "“" || word == "”" }
