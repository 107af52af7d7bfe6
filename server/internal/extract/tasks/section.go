package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

const (
	sectionTodo     = "todo"
	sectionShopping = "shopping"
)

// maxLabelLength is the token count up to which a line or a prefix can be a label such as "Next steps:".
const maxLabelLength = 6

// linkSections sets the introduction and the heading of each passage.
func linkSections(passages []*passage) {
	var headings, parents, columns []*passage
	var introduction *passage
	for _, current := range passages {
		block := current.Block
		isFirst := !current.isSameBlock(current.previous)
		if block.Kind == document.BlockHeading {
			headings = slices.DeleteFunc(headings, func(heading *passage) bool { return heading.Block.Level >= block.Level })
		}
		if len(headings) > 0 && !current.IsSpeech() {
			current.heading = headings[len(headings)-1]
		}
		switch {
		case block.Kind == document.BlockHeading:
			headings, parents, introduction = append(headings, current), nil, nil
		case block.Kind == document.BlockTableRow && block.IsHeader:
			columns = append(slices.DeleteFunc(columns, func(column *passage) bool { return !current.isSameBlock(column) }), current)
		case block.Kind == document.BlockTableRow:
			if position := slices.IndexFunc(columns, func(column *passage) bool { return column.CellIndex == current.CellIndex }); position >= 0 {
				current.introduction = columns[position]
			}
		case current.isListItem():
			parents = slices.DeleteFunc(parents, func(parent *passage) bool { return parent.Block.Level >= block.Level })
			current.introduction = introduction
			if len(parents) > 0 {
				current.introduction = parents[len(parents)-1]
			}
			parents = append(parents, current)
		case block.Kind == document.BlockParagraph:
			if isFirst && !(introduction != nil && introduction == current.previous && introduction.endsWithColon()) {
				introduction = nil
			}
			current.introduction, parents = introduction, nil
			if current.isLabel() {
				current.introduction, introduction = nil, current
			}
		}
	}
}

func (p *passage) endsWithColon() bool { return p.Words[len(p.Words)-1] == ":" }

// isLabel reports whether the passage is a line that titles what follows it.
func (p *passage) isLabel() bool {
	endsLine := p.next == nil || p.next.StartsLine
	if p.endsWithColon() {
		return endsLine
	}
	startsBlock := !p.isSameBlock(p.previous)
	isAction := lexicon.IsActionVerb(p.Words[0]) && len(p.Words) > 1 && !sectionCues.MatchBefore(p.Words, len(p.Words)).Exists()
	return endsLine && startsBlock && len(p.Words) <= maxLabelLength && !p.hasFiniteVerb(document.Span{End: len(p.Words)}) &&
		(p.next != nil && p.next.isListItem() || len(p.skeleton) <= 2 && !isAction)
}

// findInlineLabel returns the span of "Label:" before index, or an empty span.
func (p *passage) findInlineLabel(index int) document.Span {
	for colon := index - 1; colon > 0; colon-- {
		word := p.Words[colon]
		isDash := grammar.IsSeparator(p.Tokens[colon]) && (word == "-" || word == "–" || word == "—") && colon < maxLabelLength
		if (word == ":" && p.Words[colon-1] != "re") || isDash {
			return document.Span{Start: max(0, colon-2*maxLabelLength), End: colon}
		}
	}
	return document.Span{}
}

// classifySection returns what kind of items follow the label in span.
func (p *passage) classifySection(span document.Span) string {
	words := p.Words[span.Start:span.End]
	cue := sectionCues.Find(words)
	isOwned := slices.ContainsFunc(p.Names, func(name document.Name) bool {
		isOwner := p.WordAt(name.End) == "'s" || ((p.WordAt(name.Start-1) == "for" || p.WordAt(name.Start-1) == "by" || p.WordAt(name.Start-1) == "on") && cue.Start < name.Start)
		return span.Contains(name.Start) && name.Entity.Kind == document.KindPerson && isOwner
	})
	switch {
	case cue.Class == sectionTodo && isOwned:
		return string(document.KindPerson)
	case (cue.Class == sectionTodo || span.Length() <= maxLabelLength/2) && slices.Contains(words, "not") && !undoneWords.Find(words).Exists():
		return "ideas"
	case cue.Exists() && cue.Class != "done" && sectionCues.MatchBefore(words, len(words)).Class == sectionShopping:
		return sectionShopping
	case cue.Exists():
		return cue.Class
	case span.Length() == 0:
		return ""
	case p.findDateAt(span.Start) != nil || p.findDateAt(span.End-1) != nil:
		return "date"
	case p.findUrgencyAt(span.Start).Exists():
		return sectionTodo
	case p.NameAt(span.End-1) != nil && p.NameAt(span.End-1).Start <= span.Start+1:
		return string(p.NameAt(span.End - 1).Entity.Kind)
	}
	return "other"
}

// getSection returns the class of the closest label that governs the token at index.
func (p *passage) getSection(index int) string {
	section := p.classifySection(p.findInlineLabel(index))
	for _, label := range []*passage{p.introduction, p.heading} {
		if label == nil || (section != "" && section != "other") {
			continue
		}
		end := len(label.Words)
		if label.endsWithColon() {
			end--
		}
		section = label.classifySection(document.Span{Start: max(0, end-2*maxLabelLength), End: end})
		if section == string(document.KindPerson) && !sectionCues.Find(label.Words).Exists() {
			section = "person heading"
		}
	}
	return section
}
