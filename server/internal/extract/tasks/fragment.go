package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// matchFragment finds a line without a verb, or a noun phrase with a deadline such as "deck due Friday".
func (p *passage) matchFragment() *candidate {
	start := 0
	if label := p.findInlineLabel(len(p.Words)); label.Length() > 0 && p.classifySection(label) != "other" {
		start = label.End + 1
	}
	position, _ := slices.BinarySearch(p.tokenIndexes, start)
	if position == len(p.skeleton) || p.IsSpeech() || p.endsWithColon() {
		return nil
	}
	end := p.findSeparator(p.tokenIndexes[position])
	hasDeadline := slices.ContainsFunc(p.dates, func(date duedate.Expression) bool { return slices.Contains(p.Words[date.Start:date.End], "due") })
	isPlainLine := p.StartsLine && (p.isListItem() || p.introduction != nil || start > 0) || start > 0
	if !hasDeadline && (!isPlainLine || p.NameAt(start) != nil && p.WordAt(p.NameAt(start).End) == "to" || p.hasFiniteVerb(document.Span{Start: start, End: end})) {
		return nil
	}
	fragment := p.newCandidate(formFragment, position, lexicon.Match{Start: position, End: position, Class: frameStart})
	if hasDeadline {
		fragment.frame = frameDue
	}
	return fragment
}

func (c *candidate) getFragmentSupport() string {
	section := c.getSection(c.head)
	switch {
	case section == sectionTodo || (c.isListItem() && c.frame != frameDue && c.hasDeadline() && !c.Tokens[c.head].IsNumber() && !slices.ContainsFunc(c.Tokens, grammar.IsPastForm)):
		return supportStrong
	case c.isJotting() && c.isShortNounPhrase():
		return supportStrong
	case c.frame == frameDue:
		return supportWeak
	}
	return supportNone
}

// isJotting reports whether p is one list item with nothing around it, which people write to get something done.
func (p *passage) isJotting() bool {
	return p.isListItem() && p.previous == nil && (p.next == nil || p.isSameBlock(p.next) && p.next.next == nil)
}

// isShortNounPhrase reports whether a fragment is like "oil change", rather than a name, a remark or a reference.
func (c *candidate) isShortNounPhrase() bool {
	const maxLength = 10
	isName := len(c.skeleton) == 1 && grammar.IsPerson(c.Sentence, c.head)
	return len(c.Words) <= maxLength && !isName && !grammar.IsFunctionWord(c.Words[c.head]) && !c.statesFact()
}

// statesFact reports whether a fragment is a bookmark, or says how something is or was: "sales up 4%", "slept badly", "no news".
func (c *candidate) statesFact() bool {
	end := c.findSeparator(c.head)
	if slices.ContainsFunc(c.Tokens, document.Token.IsLink) {
		return true
	}
	for index := c.head; index < end; index++ {
		isPast := grammar.IsPastForm(c.Tokens[index]) && (index == c.head || !c.isBeforeNoun(index)) && c.NameAt(index) == nil
		isOpinion := index == c.head && (statusWords.Has(c.Words[index]) || negations.Has(c.Words[index]))
		if isPast || isOpinion || c.isStatusAt(index, end) {
			return !complementVerbs.Has(c.Words[c.head])
		}
	}
	return false
}
