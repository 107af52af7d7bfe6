package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// findAntecedent returns the noun phrase that "it", "them" or a missing object stands for.
func (c *candidate) findAntecedent(isPlural bool) grammar.Text {
	var antecedent grammar.Text
	c.walkBack(func(p *passage, span document.Span) bool {
		for end := span.End; end > 0 && antecedent == nil; {
			start := grammar.FindClauseStart(p.Sentence, end)
			if earlier := p.findTaskBefore(end); earlier != nil && earlier.form != formFragment {
				start = earlier.head + 1
			}
			antecedent = p.findThing(document.Span{Start: start, End: end}, isPlural)
			end = min(start, end) - 1
		}
		return antecedent != nil || (c.isListItem() && !c.isSameBlock(p.previous))
	})
	return antecedent
}

func (p *passage) findTaskBefore(end int) *candidate {
	for _, other := range slices.Backward(p.candidates) {
		if other.isTask && other.head+1 < end {
			return other
		}
	}
	return nil
}

// findThing returns the first noun phrase of span that "it" or "them" can stand for.
func (p *passage) findThing(span document.Span, isPlural bool) grammar.Text {
	var fallback grammar.Text
	phrases := grammar.FindNounPhrases(p.Sentence, span)
	for _, phrase := range phrases {
		last := p.Tokens[phrase.End-1]
		name := p.NameAt(phrase.End - 1)
		isPluralNoun := last.Tag == "NNS" || last.Tag == "NNPS" || strings.HasSuffix(last.Word, "s") && last.BaseVerb != ""
		switch {
		case !p.namesThing(phrase) || (isPlural && !isPluralNoun && name == nil):
		case name != nil && name.Start == phrase.Start:
			fallback = p.copyText(phrase)
		default:
			return lowercaseStart(p.copyText(p.widenNounPhrase(phrase, span)))
		}
	}
	return fallback
}

// namesThing reports whether phrase is no person, no time, and no description such as the end of "it is a mess".
func (p *passage) namesThing(phrase document.Span) bool {
	last := phrase.End - 1
	word, name := p.Words[last], p.NameAt(last)
	isAgent := grammar.IsPerson(p.Sentence, last) || roles.Has(word) || (name != nil && name.Entity.Kind == document.KindOrganization)
	isCandidateVerb := slices.ContainsFunc(p.candidates, func(other *candidate) bool {
		return other.head == last && other.form != formFragment && other.frame != frameBare && (other.frame != frameStart || other.isTask) && other.frame != frameDue
	})
	before := phrase.Start - 1
	for p.WordAt(before) == "a" || p.WordAt(before) == "an" || adverbs.Has(p.WordAt(before)) {
		before--
	}
	isDescription := (p.WordAt(before) == "is" || p.WordAt(before) == "was" || p.WordAt(before) == "are") && p.WordAt(before-1) != "there"
	return !isAgent && !isCandidateVerb && !isDescription && !grammar.IsAbstractNoun(word) && !statusWords.Has(word) && p.skipAdverbial(last) == last
}

// widenNounPhrase adds what identifies the noun within span: "hive 2", "abstract for Tidepool", "her draft".
func (p *passage) widenNounPhrase(phrase, span document.Span) document.Span {
	if p.TokenAt(phrase.End).IsNumber() && phrase.End < span.End && p.findDateAt(phrase.End) == nil && !p.TokenAt(phrase.End+1).HasTag("NN") {
		phrase.End++
	}
	if link := p.WordAt(phrase.End); link == "for" || link == "of" {
		complements := grammar.FindNounPhrases(p.Sentence, document.Span{Start: phrase.End + 1, End: span.End})
		if len(complements) > 0 && complements[0].Start <= phrase.End+2 && p.findDateAt(complements[0].Start) == nil {
			phrase.End = complements[0].End
		}
	}
	if possessive := p.WordAt(phrase.Start - 1); possessive == "her" || possessive == "his" {
		phrase.Start--
	}
	return phrase
}
