// Package duedate finds date expressions in a sentence and resolves them to calendar days.
package duedate

import (
	"strings"
	"time"

	"daymark/server/internal/extract/document"
)

// Role is how a sentence uses a date.
type Role string

// The roles of a date.
const (
	// RoleDeadline is "by Friday".
	RoleDeadline Role = "deadline"
	// RoleOn is "on Friday", or a bare "Friday".
	RoleOn Role = "on"
	// RoleFor is "for Friday", which may date the action or its object.
	RoleFor Role = "for"
	// RoleReference is "Friday's game" or "move it to Friday", which dates something else.
	RoleReference Role = "reference"
	// RolePast is "last Friday" or "yesterday".
	RolePast Role = "past"
)

// Expression is a date in a sentence. Its span includes the preposition and the time of day.
type Expression struct {
	document.Span
	Date time.Time
	Role Role
}

// parser reads the dates of one sentence.
type parser struct {
	*document.Sentence
	today time.Time
}

// match is the result of a grammar rule: a date and the index after its last token.
// The zero match means that the rule does not apply.
type match struct {
	date time.Time
	end  int
}

// Find returns the date expressions of sentence, resolved from the calendar day of today.
func Find(sentence *document.Sentence, today time.Time) []Expression {
	p := parser{Sentence: sentence, today: makeDate(today.Year(), int(today.Month()), today.Day())}
	var expressions []Expression
	previousEnd := 0
	for index := 0; index < len(p.Words); index++ {
		if !canStartDate(p.Words[index]) {
			continue
		}
		found := p.parseDate(index)
		// The tagger takes "Guy Fawkes" in "Guy Fawkes night" for a name.
		if found.end == 0 || (p.NameAt(index) != nil && holidays.MatchAt(p.Words, index).End <= p.NameAt(index).End) {
			continue
		}
		expression := p.extend(index, found, previousEnd)
		expressions = append(expressions, expression)
		previousEnd, index = expression.End, expression.End-1
	}
	if len(expressions) == 0 {
		return p.findTimeLimit()
	}
	return expressions
}

// canStartDate spares the grammar the words that are no numbers and start no listed phrase.
func canStartDate(word string) bool {
	return firstWords[word] || strings.ContainsAny(word, "0123456789-")
}

// parseDate returns the longest date that starts at index.
func (p parser) parseDate(index int) match {
	return selectLongest(p.parseOffset(index), p.parseAnchoredDay(index), p.parseSimpleDate(index))
}

func (p parser) parseSimpleDate(index int) match {
	return selectLongest(p.parseRelative(index), p.parseWeekday(index), p.parseCalendarDate(index), p.parseHoliday(index), p.parseWeekdayOfMonth(index))
}

func selectLongest(matches ...match) match {
	var best match
	for _, found := range matches {
		if found.end > best.end {
			best = found
		}
	}
	return best
}

// extend widens a date over its time of day and prepositions, not before minStart, and assigns its role.
func (p parser) extend(start int, found match, minStart int) Expression {
	expression := Expression{Span: document.Span{Start: start, End: p.skipTimeForward(found.end)}, Date: found.date, Role: RoleOn}
	isAttributive := p.WordAt(found.end) == "'s" || p.isAttributive(start, expression.End)
	for isOutermost, isAfterTime := false, false; !isOutermost; {
		next := expression.Start
		if p.WordAt(next-1) == "the" {
			next--
		}
		leadIn := leadIns.MatchBefore(p.Words, next)
		timeStart := p.skipTimeBackward(expression.Start)
		switch {
		case isAfterTime && timeConnectors.Has(p.WordAt(next-1)) && leadIn.Class != string(RoleDeadline) && next > minStart:
			expression.Start = next - 1
		case timeStart < expression.Start && timeStart >= minStart && (!leadIn.Exists() || timeStart < leadIn.Start):
			expression.Start, isAfterTime = timeStart, true
		case leadIn.Exists() && leadIn.Start >= minStart && (expression.Role == RoleOn || leadIn.Class == string(RoleDeadline)):
			expression.Start, expression.Role = leadIn.Start, Role(leadIn.Class)
		default:
			isOutermost = true
		}
	}
	switch {
	case found.date.Before(p.today) && relativePhrases.MatchAt(p.Words, start).Exists():
		expression.Role = RolePast
	case isAttributive && expression.Role != RoleDeadline:
		expression.Role = RoleReference
	}
	return expression
}

// isAttributive reports whether the date modifies a noun, as in "the Friday report".
func (p parser) isAttributive(start, end int) bool {
	previous, next := p.TokenAt(start-1), p.TokenAt(end)
	hasDeterminer := previous.Word == "the" || previous.Word == "a" || previous.Word == "for" || previous.Word == "'s" || previous.Tag == "PRP$" && previous.Word != "her"
	isBareHoliday := holidays.MatchAt(p.Words, start).Exists() || p.Words[start] == "weekend"
	return (hasDeterminer || isBareHoliday) && next.IsWord() && !followers.Has(next.Word)
}

// endsPhrase reports whether no noun follows at index.
func (p parser) endsPhrase(index int) bool {
	token := p.TokenAt(index)
	return !token.IsWord() || followers.Has(token.Word) || isClockTime(token.Word)
}

// hasLeadIn reports whether a preposition such as "by" or "on" ends before index.
func (p parser) hasLeadIn(index int) bool {
	word := p.WordAt(index - 1)
	return leadIns.MatchBefore(p.Words, index).Class == string(RoleDeadline) || word == "on"
}

func makeDate(year, month, day int) time.Time {
	return time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
}
