package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
)

// maxCellCount bounds the search of a table row for an owner or a status.
const maxCellCount = 12

// listObjections returns the reasons why c may be no task despite its construction.
func (c *candidate) listObjections() []string {
	end := c.findTitleEnd(len(c.Words))
	// Without punctuation a clause has no clear start, so only the nearest words count.
	const maxLeadLength = 4
	clauseStart := max(grammar.FindClauseStart(c.Sentence, c.getLeadStart()), c.getLeadStart()-maxLeadLength)
	lead, own, after := c.Words[max(0, clauseStart-1):c.head], c.Words[c.head:end], c.Words[end:]
	isExplicit := c.getConstruction() == constructionFramed || c.hasDueDate() || len(c.urgencyCues) > 0
	checks := []struct {
		name    string
		applies bool
	}{
		{"question", c.isQuestion() && !c.IsSpeech() && c.frame != frameRequest && c.frame != "ask" && !slices.Contains(after, ",") && !c.isAnswered()},
		{"hedge", hedges.Find(lead).Exists() || hedges.MatchBefore(c.Words, end).Exists()},
		{"condition", conditions.Find(c.Words[:c.head]).Exists() && c.WordAt(c.getLeadStart()-1) != "so" && len(c.urgencyCues) == 0 && c.frame != frameRequest && c.frame != "ask"},
		{"negation", c.frame != frameReminder && c.frame != "overdue" && c.frame != "ask" && slices.ContainsFunc(lead, negations.Has)},
		{"withdrawal", c.isWithdrawn(end)},
		{"state verb", c.form == formVerb && verbClasses.GetClass(c.getVerb()) == "state" && !c.hasDueDate()},
		{"habit", !c.IsSpeech() && (habits.Find(lead).Exists() || habits.MatchBefore(c.Words, end).Exists() || slices.Contains(own, "every")) && !c.hasDueDate()},
		{"procedure", c.IsSpeech() && meetingProcedure.MatchAt(c.Words, c.head).Exists() && !c.hasDueDate()},
		{"musing", c.isMusing(own)},
		{"decision", c.isDecision()},
		{"refusal", c.IsSpeech() && (c.frame == "ask" || c.frame == "suggestion" || c.frame == "offer") && c.getReplyClass() == replyRefuse},
		{"section", !isExplicit && excludedSections.Has(c.getSection(c.head))},
		{"owner", c.hasOtherOwner(own)},
		{"past", !isExplicit && c.isPastTense()},
		{"vague", vagueObjects.MatchAt(c.Words, c.head+1).Exists() || (c.form == formNoun && vagueObjects.MatchAt(c.Words, c.head+2).Exists())},
	}
	var objections []string
	for _, check := range checks {
		if check.applies {
			objections = append(objections, check.name)
		}
	}
	return objections
}

// isDecision reports whether c is what a group settled, which is an agreement rather than a task.
func (c *candidate) isDecision() bool {
	if c.IsSpeech() {
		return c.subject.class == "we" && (strings.Contains(c.frameText, "agree") || strings.Contains(c.frameText, "decide"))
	}
	return c.frame == frameStart && c.head == 2 && decisionLabels.Has(c.Words[0])
}

// isAnswered reports whether the sentence after a question accepts it: "Can I send it? Yes."
func (c *candidate) isAnswered() bool {
	return c.isSameBlock(c.next) && c.next.classifyReply() != "" && c.next.classifyReply() != replyRefuse
}

// isWithdrawn reports whether the words after end, the next sentence or another cell say that c is done or off.
func (c *candidate) isWithdrawn(end int) bool {
	limit := len(c.Words)
	if later := slices.IndexFunc(c.candidates, func(other *candidate) bool {
		return other.head > end && bindingFrames.Has(other.frame)
	}); later >= 0 {
		limit = c.candidates[later].head
	}
	isStatus := func(p *passage, span document.Span) bool {
		return slices.ContainsFunc(withdrawals.FindAll(p.Words[:span.End]), func(cue lexicon.Match) bool {
			isShortClause := cue.Start-grammar.FindClauseStart(p.Sentence, cue.Start) <= 1 && !p.TokenAt(cue.End).IsWord()
			hasOtherObject := p.Words[cue.Start] == "already" && p.TokenAt(cue.End).IsWord() && !grammar.ObjectPronouns.Has(p.Words[cue.End]) && p.Words[cue.End] != "that"
			isNegated := p.WordAt(cue.Start-1) == "not" || p.findUrgencyAt(cue.End-1).Exists()
			return cue.Start >= span.Start && (cue.Class == "withdrawal phrases" || isShortClause) && !isNegated && !hasOtherObject
		})
	}
	if isStatus(c.passage, document.Span{Start: end, End: limit}) || checkMarks.Has(c.Words[0]) ||
		slices.Contains(c.Words[grammar.FindClauseStart(c.Sentence, c.head):c.head], "already") {
		return true
	}
	for next := c.next; c.isSameBlock(next) && !c.IsSpeech() && next.Index-c.Index <= maxCellCount; next = next.next {
		isRemark := next == c.next && !next.StartsLine && len(next.Words) <= 2*maxLabelLength
		if (isRemark || c.Block.Kind == document.BlockTableRow) && isStatus(next, document.Span{End: min(len(next.Words), maxLabelLength)}) {
			return true
		}
	}
	return false
}

// hasOtherOwner reports whether a label or an owner column gives the action to a named person.
func (c *candidate) hasOtherOwner(own []string) bool {
	if c.IsSpeech() || c.subject.class == "i" || slices.Contains(own, "her") || slices.Contains(own, "him") || slices.Contains(own, "his") {
		return false
	}
	if c.Block.Kind != document.BlockTableRow {
		return c.getSection(c.head) == string(document.KindPerson) && c.frame != frameRequest
	}
	cell := c.passage
	for c.isSameBlock(cell.previous) && c.Index-cell.Index < maxCellCount {
		cell = cell.previous
	}
	for ; c.isSameBlock(cell) && cell.Index-c.Index <= maxCellCount; cell = cell.next {
		if cell.introduction != nil && ownerColumns.Find(cell.introduction.Words).Exists() {
			isObject := slices.ContainsFunc(c.Names, func(name document.Name) bool { return len(cell.Names) > 0 && name.Entity == cell.Names[0].Entity })
			return cell != c.passage && !isObject && !slices.Contains(cell.Words, "me") && !slices.Contains(cell.Words, "i") && !slices.Contains(cell.Words, "myself")
		}
	}
	return false
}

// isPastTense reports whether a verb such as "put" or "read" stands among past verbs.
func (c *candidate) isPastTense() bool {
	if verbClasses.GetClass(c.getVerb()) != "same past" || c.form != formVerb || c.getSection(c.head) == sectionTodo {
		return false
	}
	opensInPast := func(p *passage) bool { return p != nil && p.describeOpening() == "past" }
	return opensInPast(c.previous) || opensInPast(c.next) || opensInPast(c.passage) ||
		slices.ContainsFunc(c.Tokens, func(token document.Token) bool { return token.Tag == "VBD" && grammar.IsPastForm(token) })
}
