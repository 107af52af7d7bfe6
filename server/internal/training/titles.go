package training

import (
	"strings"
	"unicode"

	"daymark/server/internal/corpus"
	"daymark/server/internal/extract"
	"daymark/server/internal/extract/lexicon"
)

// plainWordings holds what precedes a title in an ordinary note.
var plainWordings = []string{
	"", "I need to ", "", "I'll ", "Busy day. Lunch was late. ", "I should ", "", "Need to ", "I will ", "I have to ",
	"Quiet morning. ", "Must ", "They asked me to ", "Slow start. I should ", "Rain again. I'll ",
	"I promised to ", "Remember to ", "She asked if I could ", "Said I'd ", "My next job is to ", "We need to ",
	"I'm going to ", "He wants me to ",
}

// rewordTitles returns a short note for each title in examples that is a plain action.
// The corpus dwells on hard cases; these notes restore the share of easy ones, over many verbs.
func rewordTitles(examples []corpus.Example) []corpus.Example {
	var notes []corpus.Example
	for _, example := range examples {
		for _, task := range example.Tasks {
			verb, object, hasObject := strings.Cut(task.Title, " ")
			verb = strings.ToLower(verb)
			if !hasObject || !lexicon.IsActionVerb(verb) || strings.ContainsFunc(object, unicode.IsUpper) {
				continue
			}
			lead, line := plainWordings[len(notes)%len(plainWordings)], task.Title
			if lead != "" && !strings.HasSuffix(lead, ". ") {
				line = verb + " " + object
			}
			notes = append(notes, corpus.Example{Date: example.Date, Lines: []string{lead + line + "."}, Tasks: []extract.Task{{Title: task.Title}}})
		}
	}
	return notes
}
