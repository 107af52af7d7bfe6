package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// Urgency is the priority that a task's wording states.
type Urgency string

// The levels of urgency.
const (
	UrgencyLow    Urgency = "low"
	UrgencyNormal Urgency = "normal"
	UrgencyHigh   Urgency = "high"
)

func findUrgencyCues(sentence *document.Sentence) []lexicon.Match {
	cues := slices.DeleteFunc(urgencyCues.FindAll(sentence.Words), func(cue lexicon.Match) bool {
		return sentence.NameAt(cue.Start) != nil || nonCues.MatchAt(sentence.Words, cue.Start).Exists()
	})
	for index, cue := range cues {
		lead := sentence.Words[max(0, cue.Start-2):cue.Start]
		if cue.Class == string(UrgencyHigh) && (slices.Contains(lead, "not") || slices.Contains(lead, "never")) {
			cues[index].Class = string(UrgencyLow)
		}
	}
	for index, word := range sentence.Words {
		if strings.Contains(word, "!!") {
			cues = append(cues, lexicon.Match{Start: index, End: index + 1, Class: string(UrgencyHigh)})
		}
	}
	return cues
}

// isUrgencyModifier reports whether cue describes a noun, as in "the critical bug", and so stays in the title.
func (p *passage) isUrgencyModifier(cue lexicon.Match) bool {
	previous, next := p.WordAt(cue.Start-1), p.TokenAt(cue.End)
	isBeforeNoun := next.HasTag("NN") && cue.Start > 0 && p.Tokens[cue.Start-1].IsWord() && p.Tokens[cue.Start].HasTag("JJ")
	return grammar.Determiners.Has(previous) || isBeforeNoun
}

func (p *passage) findUrgency(span document.Span) Urgency {
	for _, cue := range p.urgencyCues {
		if span.Contains(cue.Start) {
			return Urgency(cue.Class)
		}
	}
	return ""
}

// findTaskUrgency reads the cue closest to the task: in its clause, its sentence, an adjacent sentence or its label.
func (c *candidate) findTaskUrgency(area scope) Urgency {
	tasks := c.listTasks()
	spans := []document.Span{area.title, area.after, {Start: max(area.before.Start, c.getLeadStart()-1), End: c.head}, {End: tasks[0].head}}
	if slices.Contains(c.Words[tasks[len(tasks)-1].head:], "both") {
		spans = append(spans, document.Span{End: len(c.Words)})
	}
	for _, span := range spans {
		if urgency := c.findUrgency(span); urgency != "" {
			return urgency
		}
	}
	const maxRemarkLength = 8
	for _, neighbor := range append(c.listNeighbors(), c.findSpokenLeadIn(), c.introduction, c.heading) {
		if neighbor == nil || len(neighbor.urgencyCues) == 0 || (c.IsSpeech() && neighbor.Index > c.Index+1 && neighbor.classifyReply() == "") {
			continue
		}
		isExclamation := strings.Contains(neighbor.Words[neighbor.urgencyCues[0].Start], "!")
		isAboutTask := neighbor.Index > c.Index && len(neighbor.skeleton) <= maxRemarkLength || len(neighbor.skeleton) <= maxRemarkLength/2
		if isAboutTask && (!isExclamation || len(neighbor.skeleton) == 0) {
			return Urgency(neighbor.urgencyCues[0].Class)
		}
	}
	return UrgencyNormal
}
