package names

import (
	"math"
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
)

// nameForm is how much of an entity's name a text gives.
type nameForm string

const (
	formFull    nameForm = "full"
	formFirst   nameForm = "first"
	formSurname nameForm = "surname"
)

var apostropheRemover = strings.NewReplacer("'", "", "’", "")

type spelling struct {
	words  []string
	form   nameForm
	entity *document.Entity
}

// match is a span that spells a name of one or more entities.
type match struct {
	document.Span
	form     nameForm
	entities []*document.Entity
}

// index finds the names of entities in one document.
type index struct {
	byFirstWord map[string][]spelling
}

// newIndex indexes only the entities that may share a word with parsed, so a large Atlas costs
// one hash for each name.
func newIndex(parsed *document.Document, known []document.Entity) *index {
	var isPresent [math.MaxUint16 + 1]bool
	for _, sentence := range parsed.Sentences {
		for _, token := range sentence.Tokens {
			isPresent[document.HashLeadingWord(sentence.Source[token.Start:token.End])] = true
		}
	}
	occurs := func(name string) bool { return isPresent[document.HashLeadingWord(name)] }
	nameIndex := &index{byFirstWord: map[string][]spelling{}}
	for position := range known {
		entity := &known[position]
		lastWord := entity.Name[strings.LastIndexByte(entity.Name, ' ')+1:]
		if occurs(entity.Name) || hasApostrophe(entity.Name) || occurs(lastWord) || slices.ContainsFunc(entity.Aliases, occurs) {
			nameIndex.add(entity)
		}
	}
	return nameIndex
}

func hasApostrophe(name string) bool {
	return strings.Contains(name, "'") || strings.Contains(name, "’")
}

func splitName(name string) []string {
	var words []string
	for _, token := range document.Tokenize(name) {
		words = append(words, token.Word)
	}
	return words
}

func (x *index) add(entity *document.Entity) {
	for _, alias := range entity.Aliases {
		x.addSpelling(splitName(alias), formFull, entity)
	}
	words := splitName(entity.Name)
	x.addSpelling(words, formFull, entity)
	if hasApostrophe(entity.Name) {
		x.addSpelling(splitName(apostropheRemover.Replace(entity.Name)), formFull, entity)
	}
	if len(words) < 2 {
		return
	}
	first, last := words[0], words[len(words)-1]
	switch {
	case first == "the" || first == "project":
		x.addSpelling(words[1:], formFull, entity)
	case entity.Kind == document.KindProject && last == "project":
		x.addSpelling(words[:len(words)-1], formFull, entity)
	case wordClasses.GetClass(first) != classHonorific:
		for length := 1; length < len(words); length++ {
			if !lowercaseWords.Has(words[length-1]) && words[length-1] != "&" && len(words[0]) > 1 {
				x.addSpelling(words[:length], formFirst, entity)
			}
		}
	}
	if entity.Kind == document.KindPerson && len(last) > 1 {
		x.addSpelling(words[len(words)-1:], formSurname, entity)
	}
}

func (x *index) addSpelling(words []string, form nameForm, entity *document.Entity) {
	if len(words) > 0 {
		x.byFirstWord[words[0]] = append(x.byFirstWord[words[0]], spelling{words: words, form: form, entity: entity})
	}
}

// matchAt returns the longest name that starts at words[start]. At equal length a full name
// precedes a first name, and a first name precedes a surname.
func (x *index) matchAt(words []string, start int) match {
	ranks := []nameForm{formSurname, formFirst, formFull}
	var best match
	for _, candidate := range x.byFirstWord[words[start]] {
		end := start + len(candidate.words)
		if end > len(words) || end < best.End || !slices.EqualFunc(words[start:end], candidate.words, isSameWord) {
			continue
		}
		if end > best.End || slices.Index(ranks, candidate.form) > slices.Index(ranks, best.form) {
			best = match{Span: document.Span{Start: start, End: end}, form: candidate.form}
		}
		if candidate.form == best.form && !slices.Contains(best.entities, candidate.entity) {
			best.entities = append(best.entities, candidate.entity)
		}
	}
	return best
}

func isSameWord(left, right string) bool {
	return left == right || (left == "and" && right == "&") || (left == "&" && right == "and")
}

func (x *index) findMatches(sentence *document.Sentence) []match {
	var matches []match
	for start := 0; start < len(sentence.Words); start++ {
		if found := x.matchAt(sentence.Words, start); found.End > 0 {
			matches = append(matches, found)
			start = found.End - 1
		}
	}
	return matches
}
