// Package names finds the people, projects and organizations in a document: those that the
// Atlas holds, and new ones through a trained tagger.
package names

import (
	_ "embed"
	"slices"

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
	legalSuffixes   = lists.Set("legal suffixes")
	trailingTitles  = lists.Set("trailing titles")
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
	classJobTitle      = "job title"
	classHonorific     = "honorific"
)

// getLabel returns the label of the token at offset in a name: the begin label at 0, else the inside label.
func getLabel(kindIndex, offset int) int { return 1 + 2*kindIndex + min(offset, 1) }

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

func (o occurrence) getProbability() float64 {
	total := 0.0
	for _, score := range o.kindScores {
		total += score
	}
	return total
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
	var posterior linear.Posterior
	if sentence.IsEnglish && sentence.Block.Kind != document.BlockCode {
		posterior = model.ComputePosterior(buildFeatures(sentence, matches, documentUsage))
	}
	occurrences := decode(sentence, posterior)
	for _, found := range matches {
		isProbable := posterior.Marginals != nil && getNameProbability(posterior.Marginals[found.Start]) >= getMinKnownProbability(found)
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
	const minFullNameProbability, minFirstNameProbability = 0.08, 0.15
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
	case found.form == formSurname:
		return false
	case found.form == formFirst && entity.Kind != document.KindPerson:
		return token.Entry == lexicon.Entry{} && token.IsWord() && !token.IsNumber()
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
					labels[position] = getLabel(kindIndex, position-name.Start)
				}
			}
		}
		sequences = append(sequences, linear.Sequence{Features: buildFeatures(sentence, nameIndex.findMatches(sentence), documentUsage), Labels: labels})
	}
	return sequences
}
