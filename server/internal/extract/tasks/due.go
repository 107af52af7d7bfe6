package tasks

import (
	"slices"
	"time"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
)

// datesObject reports whether date says when an event is, rather than when to book it or to tell of it.
func (p *passage) datesObject(date duedate.Expression) bool {
	clause := document.Span{Start: grammar.FindClauseStart(p.Sentence, date.Start), End: p.findSeparator(date.End)}
	words := p.Words[clause.Start:date.Start]
	isBooking := slices.ContainsFunc(words, bookingVerbs.Has)
	switch date.Role {
	case duedate.RoleOn:
		that := slices.Index(words, "that")
		isReported := that > 0 && slices.ContainsFunc(words[:that], clauseVerbs.Has) && p.hasFiniteVerb(document.Span{Start: clause.Start + that, End: clause.End})
		return isReported || (isBooking && p.Words[date.Start] == "on" && slices.Contains(words, "for") && slices.ContainsFunc(words, eventNouns.Has))
	case duedate.RoleFor:
		return isBooking || slices.ContainsFunc(p.dates, func(other duedate.Expression) bool {
			return clause.Overlaps(other.Span) && (other.Role == duedate.RoleDeadline || other.Role == duedate.RoleOn)
		})
	}
	return false
}

// findDate returns the date in span that most clearly dates an action, among those that isEligible accepts.
func (p *passage) findDate(span document.Span, isEligible func(duedate.Expression) bool) *duedate.Expression {
	for _, role := range []duedate.Role{duedate.RoleDeadline, duedate.RoleOn, duedate.RoleFor} {
		for index, date := range p.dates {
			if date.Role == role && date.Overlaps(span) && !p.datesObject(date) && isEligible(date) {
				return &p.dates[index]
			}
		}
	}
	return nil
}

func acceptAnyDate(duedate.Expression) bool { return true }

// isDeadline reports whether date is worded as a deadline, or stands alone as in "…, Friday".
func (p *passage) isDeadline(date duedate.Expression) bool {
	clause := document.Span{Start: grammar.FindClauseStart(p.Sentence, date.Start), End: p.findSeparator(date.End)}
	isAlone := !slices.ContainsFunc(p.tokenIndexes, func(index int) bool { return clause.Contains(index) && !grammar.IsFunctionWord(p.Words[index]) })
	isAlone = isAlone && !slices.Contains(p.Words[clause.Start:clause.End], "not")
	return isAlone || deadlineWords.Find(p.Words[clause.Start:date.End]).Exists()
}

// refersBack reports whether the task's words point at what precedes them, as "sign it" does.
func (c *candidate) refersBack(area scope) bool {
	return area.title.Length() == 1 || slices.ContainsFunc(c.Words[area.title.Start:area.title.End], func(word string) bool {
		return word == "it" || word == "them" || word == "that" || word == "one" || word == "her" || word == "him"
	})
}

// isBareDeadline reports whether the passage gives a deadline without naming what is due.
func (p *passage) isBareDeadline(date duedate.Expression) bool {
	return p.isDeadline(date) && !slices.ContainsFunc(p.tokenIndexes, func(index int) bool {
		isInClause := index >= grammar.FindClauseStart(p.Sentence, date.Start) && index < date.Start
		return isInClause && p.Tokens[index].HasTag("NN") && p.NameAt(index) == nil && !deadlineWords.Has(p.Words[index])
	})
}

// findDueDate looks in the task's own words first, then further and further around them.
func (c *candidate) findDueDate(area scope, today time.Time) *duedate.Expression {
	leadStart := c.getLeadStart()
	introduces := func(date duedate.Expression) bool {
		isAdjacent := !slices.ContainsFunc(c.tokenIndexes, func(index int) bool { return index >= date.End && index < leadStart && c.Tokens[index].IsWord() })
		clauseStart := grammar.FindClauseStart(c.Sentence, date.Start)
		startsClause := date.Start <= clauseStart+1 || c.findUrgencyAt(date.Start-1).Exists() || date.Start >= leadStart || c.Words[clauseStart] == "before"
		isFronted := date.Role == duedate.RoleDeadline && date.Start == clauseStart && c.Words[date.Start] == "before"
		return (isAdjacent || isFronted) && startsClause && c.frame != frameRequest && c.frame != framePromise
	}
	if date := c.findDate(area.title, acceptAnyDate); date != nil {
		return date
	}
	if date := c.findDate(area.before, introduces); date != nil {
		return date
	}
	if date := c.findDate(area.after, c.isBareDeadline); date != nil {
		return date
	}
	if date := c.findLimitDate(area); date != nil {
		return date
	}
	if date := c.findDate(area.before, c.getBackwardFilter(c.passage, area)); date != nil {
		return date
	}
	if first := c.listTasks()[0]; first != c && (c.frame == frameAnd || c.frame == frameComma || c.frame == frameStart) {
		if date := c.findDate(document.Span{End: first.head}, c.isBareDeadline); date != nil {
			return date
		}
		if date := c.findDate(document.Span{End: min(first.head, 2)}, acceptAnyDate); date != nil {
			return date
		}
	}
	// In "draft it and send it by Friday" the first step shares the deadline of the second.
	if tasks := c.listTasks(); tasks[len(tasks)-1] != c {
		if next := tasks[slices.Index(tasks, c)+1]; next.frame == frameAnd && next.WordAt(next.head+1) == "it" {
			isDeadline := func(date duedate.Expression) bool { return date.Role == duedate.RoleDeadline }
			if date := c.findDate(next.findScope().title, isDeadline); date != nil {
				return date
			}
		}
	}
	if date := c.findNeighborDate(area); date != nil {
		return date
	}
	return c.findSectionDate(today)
}

// findLimitDate reads the date of what the task must precede: "before they shut tonight", or "before then".
func (c *candidate) findLimitDate(area scope) *duedate.Expression {
	limit := area.title.End
	if c.WordAt(limit) == "then" {
		limit--
	}
	if word := c.WordAt(limit); word != "before" && word != "by" {
		return nil
	}
	if c.WordAt(limit+1) != "then" {
		return c.findDate(document.Span{Start: limit, End: min(area.after.End, c.findSeparator(limit))}, acceptAnyDate)
	}
	if date := c.findDate(area.before, acceptAnyDate); date != nil || !c.isSameBlock(c.previous) {
		return date
	}
	return c.previous.findDate(document.Span{End: len(c.previous.Words)}, acceptAnyDate)
}

// getBackwardFilter accepts the deadlines in earlier, which precedes the task, that can be the task's own.
func (c *candidate) getBackwardFilter(earlier *passage, area scope) func(duedate.Expression) bool {
	if !c.refersBack(area) {
		return earlier.isBareDeadline
	}
	return func(date duedate.Expression) bool {
		return date.Role == duedate.RoleDeadline || earlier.isDeadline(date)
	}
}

// findNeighborDate reads a deadline from an adjacent sentence that has no task, a reply, or another cell of the row.
func (c *candidate) findNeighborDate(area scope) *duedate.Expression {
	for _, neighbor := range c.listNeighbors() {
		isEligible := neighbor.isBareDeadline
		if neighbor.Index < c.Index {
			isEligible = c.getBackwardFilter(neighbor, area)
		}
		isUnrelated := neighbor.Index < c.Index && !c.refersBack(area) && len(neighbor.skeleton) > maxLabelLength && !deadlineWords.Find(neighbor.Words).Exists()
		if c.Block.Kind != document.BlockTableRow && (isUnrelated || farewells.Find(neighbor.Words).Exists()) {
			continue
		}
		if neighbor.Block.Kind == document.BlockTableRow || (neighbor.IsSpeech() && neighbor.Index > c.Index && neighbor.classifyReply() != "" && neighbor.classifyReply() != "refuse") {
			isEligible = acceptAnyDate
		}
		if date := neighbor.findDate(document.Span{End: len(neighbor.Words)}, isEligible); date != nil {
			return date
		}
	}
	return nil
}

// findSectionDate reads "Tomorrow:" above a list. A heading that gives the note's own date is only a title.
func (c *candidate) findSectionDate(today time.Time) *duedate.Expression {
	const maxOtherWordCount = 4
	for _, label := range []*passage{c.introduction, c.heading} {
		if label == nil || len(label.skeleton) > maxOtherWordCount && !label.endsWithColon() {
			continue
		}
		date := label.findDate(document.Span{End: len(label.Words)}, func(date duedate.Expression) bool {
			isTitle := date.Date.YearDay() == today.YearDay() && !slices.Contains(label.Words, "today") && !slices.Contains(label.Words, "tonight")
			return !isTitle && (date.Role != duedate.RoleOn || date.Start == 0 || date.End >= len(label.Words)-1) && !label.hasFiniteVerb(document.Span{Start: date.Start, End: len(label.Words)})
		})
		if date != nil {
			return date
		}
	}
	return nil
}
