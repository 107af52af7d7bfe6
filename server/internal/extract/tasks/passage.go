package tasks

import (
	"slices"
	"strings"
	"time"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// namePlaceholder stands for a name or an object pronoun in a skeleton.
const namePlaceholder = "NAME"

// passage is a sentence with the analysis that task detection needs.
type passage struct {
	*document.Sentence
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

func buildPassages(parsed *document.Document, today time.Time) []*passage {
	passages := make([]*passage, len(parsed.Sentences))
	for index, sentence := range parsed.Sentences {
		current := &passage{Sentence: sentence}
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

func (p *passage) buildSkeleton() {
	for index := 0; index < len(p.Words); index++ {
		word, start := p.Words[index], index
		if name := p.NameAt(index); name != nil {
			word, index = namePlaceholder, name.End-1
		} else if end := p.skipListener(index); end > index {
			word, index = namePlaceholder, end-1
		} else if end := p.skipAdverbial(index); end > index {
			index = end - 1
			continue
		} else if p.isHesitation(word) || grammar.IsQuotationMark(word) {
			continue
		} else if word == "him" || word == "her" || word == "them" {
			word = namePlaceholder
		}
		p.dropInterruption(word)
		p.skeleton, p.tokenIndexes = append(p.skeleton, word), append(p.tokenIndexes, start)
	}
}

// dropInterruption removes the commas that an aside leaves before word: "asked me, politely, to" and "he, though, will".
func (p *passage) dropInterruption(word string) {
	end := len(p.skeleton)
	for end > 0 && p.skeleton[end-1] == "," {
		end--
	}
	if end == 0 || end == len(p.skeleton) {
		return
	}
	isRequest := p.skeleton[end-1] == "me" && (word == "to" || word == "if" || word == "whether")
	isPredicate := len(p.skeleton)-end > 1 && grammar.Auxiliaries.Has(word) && (end == 1 || grammar.SubjectPronouns.Has(p.skeleton[end-1]))
	if isRequest || isPredicate {
		p.skeleton, p.tokenIndexes = p.skeleton[:end], p.tokenIndexes[:end]
	}
}

// skipListener returns the index after "the landlord" in "told the landlord I would", or index.
func (p *passage) skipListener(index int) int {
	const maxListenerLength = 4
	if !promiseVerbs.Has(p.WordAt(index-1)) || p.Words[index] == "me" || p.Words[index] == "us" || p.skipAdverbial(index) > index {
		return index
	}
	for end := index; end <= index+maxListenerLength && p.TokenAt(end).IsWord(); end++ {
		word := p.Words[end]
		if word == "i" || word == "we" || word == "that" || (word == "to" && p.Words[index-1] == "promised") {
			return end
		}
		if grammar.Coordinators.Has(word) || grammar.Subordinators.Has(word) || grammar.Auxiliaries.Has(word) {
			break
		}
	}
	return index
}

// skipAdverbial returns the index after the adverb, filler, date or urgency cue at index.
func (p *passage) skipAdverbial(index int) int {
	end := max(index, adverbs.MatchAt(p.Words, index).End, grammar.Fillers.MatchAt(p.Words, index).End)
	if token := p.TokenAt(index); token.Tag == "RB" && strings.HasSuffix(token.Word, "ly") && token.Entry.VerbUsage == lexicon.VerbNever && token.Word != "kindly" {
		end = max(end, index+1)
	}
	if date := p.findDateAt(index); date != nil && date.Role != duedate.RoleReference {
		end = max(end, date.End)
	}
	if cue := p.findUrgencyAt(index); cue.Exists() {
		end = max(end, cue.End)
	}
	return end
}

// isHesitation reports whether word interrupts a frame, as the commas do in "I'll, um, call".
func (p *passage) isHesitation(word string) bool {
	if len(p.skeleton) == 0 {
		return word == "," || word == "*"
	}
	switch p.skeleton[len(p.skeleton)-1] {
	case "to", "will", "must", "should", "can", "could", "you":
		return word == "," || word == "like" && p.IsSpeech() || word == ":" || word == "..."
	}
	return false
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
