package tasks

import (
	"slices"
	"strings"
	"time"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

// passage is a sentence with the analysis that task detection needs.
type passage struct {
	*document.Sentence
	// model scores antecedents. It is nil in training.
	model          *linear.Model
	previous, next *passage
	dates          []duedate.Expression
	urgencyCues    []lexicon.Match
	// skeleton holds the words without adverbs, fillers and dates; tokenIndexes maps it back to tokens.
	skeleton     []string
	tokenIndexes []int
	// introduction is the line that introduces the list, or the column title; heading is the one above.
	introduction, heading *passage
	candidates            []*candidate
	// isReminder is true on a line that starts with the alarm clock.
	isReminder bool
	// blockProject is the closest project named in the same block, an earlier one first.
	blockProject *document.Entity
}

func buildPassages(parsed *document.Document, today time.Time, model *linear.Model) []*passage {
	passages := make([]*passage, len(parsed.Sentences))
	for index, sentence := range parsed.Sentences {
		current := &passage{Sentence: sentence, model: model}
		if sentence.IsEnglish {
			current.dates, current.urgencyCues = duedate.Find(sentence, today), findUrgencyCues(sentence)
		}
		current.buildSkeleton()
		if index > 0 {
			current.previous, passages[index-1].next = passages[index-1], current
		}
		current.isReminder = strings.HasPrefix(sentence.Words[0], "⏰") || (!sentence.StartsLine && current.previous.isReminder)
		passages[index] = current
	}
	linkSections(passages)
	linkProjects(passages)
	for _, current := range passages {
		current.findCandidates()
	}
	return passages
}

func (p *passage) findDateAt(index int) *duedate.Expression {
	for position := range p.dates {
		if p.dates[position].Contains(index) {
			return &p.dates[position]
		}
	}
	return nil
}

func (p *passage) findUrgencyAt(index int) lexicon.Match {
	for _, cue := range p.urgencyCues {
		if cue.Start <= index && index < cue.End {
			return cue
		}
	}
	return lexicon.Match{}
}

func (p *passage) isQuestion() bool {
	return slices.ContainsFunc(p.Words[max(0, len(p.Words)-2):], func(word string) bool { return strings.Contains(word, "?") })
}

func (p *passage) isListItem() bool {
	return p.Block.Kind == document.BlockListItem || p.Block.Kind == document.BlockCheckbox
}

// isSameBlock reports whether other, which may be nil, is in the block of p.
func (p *passage) isSameBlock(other *passage) bool {
	return other != nil && other.BlockIndex == p.BlockIndex
}

func (p *passage) hasFiniteVerb(span document.Span) bool {
	for index := span.Start; index < span.End; index++ {
		if grammar.IsFiniteVerb(p.Sentence, index) {
			return true
		}
	}
	return false
}

// findSeparator returns the index of the first separator from start, or the sentence's length.
func (p *passage) findSeparator(start int) int {
	for index := start; index < len(p.Tokens); index++ {
		if grammar.IsSeparator(p.Tokens[index]) && p.findDateAt(index) == nil {
			return index
		}
	}
	return len(p.Tokens)
}

// listTasks returns the accepted candidates.
func (p *passage) listTasks() []*candidate {
	return slices.DeleteFunc(slices.Clone(p.candidates), func(c *candidate) bool { return !c.isTask })
}
