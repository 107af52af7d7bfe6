// Package names finds the people, projects and organizations in a document: those that the
// Atlas holds, and new ones through a trained tagger.
package names

import (
	_ "embed"
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

//go:embed words.txt
var wordsFile string

var (
	lists           = lexicon.ParseLists(wordsFile)
	wordClasses     = lists.Group("class")
	excludedClasses = lists.Set("excluded classes")
	fileExtensions  = lists.Set("file extensions")
	lowercaseWords  = lists.Set("lowercase words")
	kinds           = [...]document.EntityKind{document.KindPerson, document.KindProject, document.KindOrganization}
)

const (
	// LabelCount covers label 0 (an ordinary word), a begin and an inside label for each kind, and otherLabel.
	LabelCount = 2 + 2*len(kinds)
	// otherLabel is for the proper nouns that are no entities, such as places and products.
	otherLabel = LabelCount - 1
	// minNameProbability is the probability from which a token is part of a name.
	minNameProbability = 0.5
	// minInitialWordProbability applies to a dictionary word whose capital may only start the sentence.
	minInitialWordProbability = 0.75
	classJobTitle             = "job title"
	classHonorific            = "honorific"
)

func getBeginLabel(kindIndex int) int { return 1 + 2*kindIndex }

func getNameProbability(marginal []float64) float64 { return 1 - marginal[0] - marginal[otherLabel] }

// occurrence is a span that holds a name, before it is resolved to an entity.
type occurrence struct {
	document.Span
	sentence   *document.Sentence
	kindScores [len(kinds)]float64
}

func (o occurrence) getKind() document.EntityKind {
	return kinds[slices.Index(o.kindScores[:], slices.Max(o.kindScores[:]))]
}

// Annotate fills the Names of each sentence of parsed, with model as the tagger.
func Annotate(parsed *document.Document, known []document.Entity, model *linear.Model) {
	nameIndex, documentUsage := newIndex(parsed, known), collectUsage(parsed)
	var occurrences []occurrence
	for _, sentence := range parsed.Sentences {
		occurrences = append(occurrences, findOccurrences(sentence, nameIndex, documentUsage, model)...)
	}
	entityResolver := newResolver(nameIndex)
	entityResolver.resolveAll(occurrences)

	// The index now holds the new names too, which finds them where their context is weaker.
	occurrences = nil
	for _, sentence := range parsed.Sentences {
		isNew := func(found match) bool {
			return entityResolver.isCreated[found.entities[0]] && !isAnnotated(sentence, found.Span)
		}
		if slices.ContainsFunc(nameIndex.findMatches(sentence), isNew) {
			occurrences = append(occurrences, findOccurrences(sentence, nameIndex, documentUsage, model)...)
		}
	}
	entityResolver.resolveAll(slices.DeleteFunc(occurrences, func(o occurrence) bool { return isAnnotated(o.sentence, o.Span) }))
}

func isAnnotated(sentence *document.Sentence, span document.Span) bool {
	return slices.ContainsFunc(sentence.Names, func(name document.Name) bool { return name.Overlaps(span) })
}

// findOccurrences combines the tagger's spans with the matches of known names.
func findOccurrences(sentence *document.Sentence, nameIndex *index, documentUsage usage, model *linear.Model) []occurrence {
	matches := nameIndex.findMatches(sentence)
	var marginals [][]float64
	if sentence.IsEnglish && sentence.Block.Kind != document.BlockCode {
		marginals = model.ComputeMarginals(buildFeatures(sentence, matches, documentUsage))
	}
	occurrences := decode(sentence, marginals)
	for _, found := range matches {
		isProbable := marginals != nil && getNameProbability(marginals[found.Start]) >= getMinKnownProbability(found)
		overlaps := func(o occurrence) bool { return o.Overlaps(found.Span) }
		position := slices.IndexFunc(occurrences, overlaps)
		if position >= 0 && isDifferentName(occurrences[position], found) || position < 0 && !isProbable && !isUnambiguous(sentence, found) {
			continue
		}
		known := occurrence{Span: found.Span, sentence: sentence}
		known.kindScores[slices.Index(kinds[:], found.entities[0].Kind)] = 1
		if position >= 0 && found.form != formFull {
			known.kindScores = occurrences[position].kindScores
		}
		occurrences = append(slices.DeleteFunc(occurrences, overlaps), known)
	}
	return occurrences
}

// getMinKnownProbability returns the tagger's probability from which a word is the known name that it spells.
func getMinKnownProbability(found match) float64 {
	const minFullNameProbability, minFirstNameProbability = 0.08, 0.3
	switch {
	case found.form == formFull:
		return minFullNameProbability
	case found.form == formFirst && found.entities[0].Kind == document.KindPerson:
		return minFirstNameProbability
	}
	return minNameProbability
}

// isDifferentName reports whether tagged is a longer name that contains found by coincidence,
// as "Ana Torres" contains the first name of Ana Ruiz.
func isDifferentName(tagged occurrence, found match) bool {
	if tagged.Length() <= found.Length() {
		return false
	}
	kind := tagged.getKind()
	return found.form != formFull || (found.Length() == 1 && kind == document.KindPerson) ||
		(kind == document.KindOrganization && found.entities[0].Kind != kind && tagged.sentence.Tokens[tagged.End-1].IsCapitalized())
}

// isUnambiguous reports whether a match is a name whatever the tagger says. The tagger decides
// for names that are also words, such as "Will" and "harbor".
func isUnambiguous(sentence *document.Sentence, found match) bool {
	token, entity := sentence.Tokens[found.Start], found.entities[0]
	switch {
	case found.Length() > 1 && (found.form == formFull || entity.Kind == document.KindPerson) || slices.Contains(sentence.Block.LinkedEntityIDs, entity.ID) && token.IsCapitalized():
		return true
	case found.form == formSurname || (found.form == formFirst && entity.Kind != document.KindPerson):
		return false
	case wordClasses.GetClass(token.Word) == "month name":
		return false
	case !sentence.IsEnglish:
		return token.IsCapitalized() || found.form == formFull || !token.Entry.IsCommonWord()
	}
	next := sentence.WordAt(found.End)
	if isVerb := grammar.Determiners.Has(next) || grammar.ObjectPronouns.Has(next); found.form == formFull && token.IsCapitalized() && !isVerb {
		return true
	}
	return !token.Entry.IsCommonWord() || (token.IsCapitalized() && !isInitial(sentence, found.Start))
}

// decode turns label probabilities into spans.
func decode(sentence *document.Sentence, marginals [][]float64) []occurrence {
	var occurrences []occurrence
	for position, row := range marginals {
		if getNameProbability(row) < minNameProbability {
			continue
		}
		beginProbability := 0.0
		for kindIndex := range kinds {
			beginProbability += row[getBeginLabel(kindIndex)]
		}
		if len(occurrences) == 0 || occurrences[len(occurrences)-1].End < position || beginProbability > getNameProbability(row)/2 {
			occurrences = append(occurrences, occurrence{Span: document.Span{Start: position}, sentence: sentence})
		}
		last := &occurrences[len(occurrences)-1]
		last.End = position + 1
		for kindIndex := range kinds {
			last.kindScores[kindIndex] += row[getBeginLabel(kindIndex)] + row[getBeginLabel(kindIndex)+1]
		}
	}
	for position := range occurrences {
		occurrences[position].trim()
	}
	return slices.DeleteFunc(occurrences, func(o occurrence) bool {
		isLoneWord := o.Length() == 1 && sentence.Tokens[o.Start].Entry.IsWord() && !sentence.Tokens[o.Start].Entry.IsGivenName()
		return o.Length() == 0 || (isLoneWord && isInitial(sentence, o.Start) && getNameProbability(marginals[o.Start]) < minInitialWordProbability)
	})
}

// trim removes titles, punctuation, possessives and the word "project" from the ends of the span.
func (o *occurrence) trim() {
	isAffix := func(token document.Token) bool {
		return !token.IsWord() || token.Word == "project" || token.Word == "'s" || token.Word == "and" || token.Word == "of" ||
			((grammar.Fillers.Has(token.Word) || grammar.Openers.Has(token.Word)) && (o.sentence.IsSpeech() || o.Length() == 1))
	}
	isPerson := o.getKind() == document.KindPerson
	for o.Length() > 0 {
		first, last := o.sentence.Tokens[o.Start], o.sentence.Tokens[o.End-1]
		switch {
		case isAffix(first) || (wordClasses.GetClass(first.Word) == classJobTitle && len(first.Word) <= 4 && first.Text == strings.ToUpper(first.Text)) || (isPerson && wordClasses.GetClass(first.Word) == classHonorific && !first.Entry.IsGivenName()):
			o.Start++
		case isAffix(last) && (isPerson || last.Word != "'s"):
			o.End--
		default:
			return
		}
	}
}

// BuildSequences returns training sequences for the tagger, labelled by the Names of parsed.
// A name of any other kind than the three gets otherLabel.
func BuildSequences(parsed *document.Document, known []document.Entity) []linear.Sequence {
	nameIndex, documentUsage := newIndex(parsed, known), collectUsage(parsed)
	var sequences []linear.Sequence
	for _, sentence := range parsed.Sentences {
		if !sentence.IsEnglish {
			continue
		}
		labels := make([]int, len(sentence.Tokens))
		for _, name := range sentence.Names {
			for position := name.Start; position < name.End; position++ {
				labels[position] = otherLabel
				if kindIndex := slices.Index(kinds[:], name.Entity.Kind); kindIndex >= 0 {
					labels[position] = getBeginLabel(kindIndex) + min(position-name.Start, 1)
				}
			}
		}
		sequences = append(sequences, linear.Sequence{Features: buildFeatures(sentence, nameIndex.findMatches(sentence), documentUsage), Labels: labels})
	}
	return sequences
}
