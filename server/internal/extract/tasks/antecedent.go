package tasks

import (
	"slices"
	"strconv"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/linear"
)

const (
	// maxAntecedentCount bounds the noun phrases that are compared for one pronoun.
	maxAntecedentCount = 8
	// minAntecedentProbability is the probability below which a pronoun is left unresolved.
	minAntecedentProbability = 0.2
)

// antecedent is a noun phrase that "it", "them" or a missing object may stand for.
type antecedent struct {
	*passage
	phrase   document.Span
	features linear.Features
}

// findAntecedent returns the likeliest antecedent. Without a model, as in training, it returns the nearest.
func (c *candidate) findAntecedent(isPlural bool) grammar.Text {
	c.antecedents = c.listAntecedents(isPlural)
	var best *antecedent
	bestProbability := minAntecedentProbability
	for index, option := range c.antecedents {
		probability := 1 / float64(index+1)
		if c.model != nil {
			probability = c.model.Predict(option.features)
		}
		if probability > bestProbability {
			best, bestProbability = &c.antecedents[index], probability
		}
	}
	if best == nil {
		return nil
	}
	return lowercaseStart(best.copyText(best.widenNounPhrase(best.phrase, c.getLimitIn(best.passage))))
}

// getLimitIn returns the index in p before which an antecedent of c lies.
func (c *candidate) getLimitIn(p *passage) int {
	if p == c.passage {
		return c.head
	}
	return len(p.Words)
}

// listAntecedents returns the things named before the head: the nearest clause first, and each from left to right.
func (c *candidate) listAntecedents(isPlural bool) []antecedent {
	var options []antecedent
	c.walkBack(func(p *passage, span document.Span) bool {
		for end := span.End; end > 0; {
			start := grammar.FindClauseStart(p.Sentence, end)
			if earlier := p.findTaskBefore(end); earlier != nil && earlier.form != formFragment {
				start = max(start, earlier.head+1)
			}
			for position, phrase := range grammar.FindNounPhrases(p.Sentence, document.Span{Start: start, End: end}) {
				if p.namesThing(phrase) && len(options) < maxAntecedentCount {
					option := antecedent{passage: p, phrase: phrase}
					option.addOrderFeatures(c, len(options), position)
					option.addPhraseFeatures(c, isPlural)
					options = append(options, option)
				}
			}
			end = min(start, end) - 1
		}
		return len(options) == maxAntecedentCount || (c.isListItem() && !c.isSameBlock(p.previous))
	})
	return options
}

func (p *passage) findTaskBefore(end int) *candidate {
	for _, other := range slices.Backward(p.candidates) {
		if other.isTask && other.head+1 < end {
			return other
		}
	}
	return nil
}

// namesThing reports whether phrase is no person, no time, no amount, and no verb that the tagger took for a noun.
func (p *passage) namesThing(phrase document.Span) bool {
	last := phrase.End - 1
	word, name := p.Words[last], p.NameAt(last)
	isAgent := grammar.IsPerson(p.Sentence, last) || roles.Has(word) || (name != nil && name.Entity.Kind == document.KindOrganization)
	isCandidateVerb := slices.ContainsFunc(p.candidates, func(other *candidate) bool {
		isFramed := other.frame != frameBare && other.frame != frameStart && other.frame != frameComma
		return other.head == last && other.form != formFragment && (isFramed || other.isTask)
	})
	isAbstract := grammar.IsAbstractNoun(word) && phrase.Length() == 1
	isRecipient := (p.WordAt(phrase.End) == "a" || p.WordAt(phrase.End) == "an") && p.findDateAt(phrase.End) == nil
	isAmount := p.Tokens[phrase.Start].Tag == "CD" && units.Has(word)
	return !isAgent && !isAmount && !isRecipient && !isCandidateVerb && !isAbstract && !p.isDescription(phrase) && !statusWords.Has(word) && p.skipAdverbial(last) == last
}

// isDescription reports whether phrase only characterises something: "it is a mess", "what a day".
func (p *passage) isDescription(phrase document.Span) bool {
	before := phrase.Start - 1
	for p.WordAt(before) == "a" || p.WordAt(before) == "an" || adverbs.Has(p.WordAt(before)) {
		before--
	}
	word := p.WordAt(before)
	return word == "what" || (word == "is" || word == "was" || word == "are") && p.WordAt(before-1) != "there"
}

// addOrderFeatures describes where a is, as the option of that rank and at that position in its clause.
func (a *antecedent) addOrderFeatures(c *candidate, rank, position int) {
	const maxRank = 4
	distance, clauseStart := strconv.Itoa(c.Index-a.Index), grammar.FindClauseStart(a.Sentence, a.phrase.Start)
	a.features.Add("antecedent bias")
	a.features.Add("antecedent rank", strconv.Itoa(min(rank, maxRank)))
	a.features.Add("antecedent position", strconv.Itoa(min(position, 2)))
	a.features.Add("antecedent distance", distance, strconv.FormatBool(c.isSameBlock(a.passage) || c.IsSpeech()))
	a.features.Add("antecedent place", distance, strconv.FormatBool(position == 0), strconv.FormatBool(clauseStart == 0))
	a.features.Add("antecedent clause", a.WordAt(clauseStart-1))
	for _, other := range a.candidates {
		isObject := other.head < a.phrase.Start && other.head >= clauseStart-1 && a.phrase.Start-other.head <= 3 && other.frame != frameBare
		a.features.AddIf(isObject && other.isTask, "antecedent of task")
		a.features.AddIf(isObject && other.getVerb() == c.getVerb(), "antecedent of same verb")
	}
}

// addPhraseFeatures describes the words of a and those around it.
func (a *antecedent) addPhraseFeatures(c *candidate, isPlural bool) {
	last, before := a.Tokens[a.phrase.End-1], a.phrase.Start-1
	determiner := ""
	if grammar.Determiners.Has(a.WordAt(before)) {
		determiner, before = a.Words[before], before-1
	}
	governor, next := a.TokenAt(before), a.TokenAt(a.phrase.End)
	isPluralNoun := last.Tag == "NNS" || last.Tag == "NNPS" || strings.HasSuffix(last.Word, "s") && last.BaseVerb != ""
	a.features.Add("antecedent number", strconv.FormatBool(isPlural), strconv.FormatBool(isPluralNoun), strconv.FormatBool(c.describeNext() == "object"))
	a.features.Add("antecedent determiner", determiner)
	a.features.Add("antecedent governor", governor.Word)
	a.features.Add("antecedent governor tag", governor.Tag)
	a.features.Add("antecedent next", next.Word)
	a.features.Add("antecedent next tag", next.Tag)
	a.features.Add("antecedent category", strconv.Itoa(int(last.Entry.NounCategory)))
	a.features.Add("antecedent noun", last.Word)
	a.features.Add("antecedent length", strconv.Itoa(min(a.phrase.Length(), 3)))
	a.features.AddIf(a.NameAt(a.phrase.End-1) != nil, "antecedent name")
	a.features.AddIf(grammar.IsAbstractNoun(last.Word), "antecedent abstract")
	a.features.AddIf(isDeliverable(last.Word), "antecedent deliverable")
}

// widenNounPhrase adds what identifies the noun before limit: "hive 2", "abstract for Tidepool", "her draft".
func (p *passage) widenNounPhrase(phrase document.Span, limit int) document.Span {
	if p.TokenAt(phrase.End).IsNumber() && phrase.End < limit && p.findDateAt(phrase.End) == nil && !p.TokenAt(phrase.End+1).HasTag("NN") {
		phrase.End++
	}
	if link := p.WordAt(phrase.End); link == "for" || link == "of" {
		complements := grammar.FindNounPhrases(p.Sentence, document.Span{Start: phrase.End + 1, End: limit})
		if len(complements) > 0 && complements[0].Start <= phrase.End+2 && p.findDateAt(complements[0].Start) == nil {
			phrase.End = complements[0].End
		}
	}
	if possessive := p.WordAt(phrase.Start - 1); possessive == "her" || possessive == "his" {
		phrase.Start--
	}
	return phrase
}
