package duedate

import (
	"strings"
	"time"
)

const monthsPerYear = 12

// monthReference is a month and the index after its last token. A year or a month of 0 is not stated.
type monthReference struct {
	year, month, end int
}

// parseCalendarDate reads a date given by its month or its day number.
func (p parser) parseCalendarDate(index int) match {
	if found := p.parseTimestamp(index); found.end > 0 {
		return found
	}
	if found := p.parseMonthDate(index); found.end > 0 {
		return found
	}
	if found := p.parseCompactDate(index, p.hasLeadIn(index)); found.end > 0 {
		return found
	}
	return p.parseDayOfMonth(index)
}

// parseMonth reads "March", "March 2028" and "next month".
func (p parser) parseMonth(index int) monthReference {
	if month := months[p.WordAt(index)]; month > 0 {
		year := p.parseYear(index + 1)
		return monthReference{year: year.value, month: month, end: max(index+1, year.end)}
	}
	phrase := relativeMonths.MatchAt(p.Words, index)
	if phrase.Class == "next" {
		first := makeDate(p.today.Year(), int(p.today.Month())+1, 1)
		return monthReference{year: first.Year(), month: int(first.Month()), end: phrase.End}
	}
	return monthReference{end: phrase.End}
}

// parseMonthDate reads a day with its month. The name of a month alone is no date.
func (p parser) parseMonthDate(index int) match {
	if year := p.parseYear(index); year.end > 0 && p.Words[index] != "," {
		monthIndex := weekdayLinks.SkipForward(p.Words, year.end)
		if found := p.parseDayAfterMonth(monthIndex); found.end > 0 {
			return p.resolveDate(year.value, int(found.date.Month()), found.date.Day(), found.end)
		}
	}
	if found := p.parseDayAfterMonth(index); found.end > 0 {
		return found
	}
	return p.parseDayBeforeMonth(index)
}

// parseDayAfterMonth reads "March 5, 2027" and "next month on the 5th". "Next month" alone is its first day.
func (p parser) parseDayAfterMonth(index int) match {
	month, isNamed := p.parseMonth(index), months[p.WordAt(index)] > 0
	if isNamed {
		month = monthReference{month: month.month, end: index + 1}
	}
	if month.end == 0 {
		return match{}
	}
	dayIndex := dayLinks.SkipForward(p.Words, month.end)
	day := p.parseDayNumber(dayIndex)
	year := p.parseYear(day.end)
	// "Give April 3 options" and "we may first ask" have a number after a word that is no month.
	isAmbiguous := p.Tokens[index].Entry.IsGivenName() || p.Tokens[index].Entry.VerbUsage > 0 || p.Words[index] == "may" || !isNamed || dayIndex > month.end
	isClear := p.hasLeadIn(index) && dayIndex == month.end || p.endsPhrase(day.end) || p.TokenAt(day.end).IsNumber() || year.end > 0 ||
		(day.isOrdinal && p.WordAt(dayIndex) != "first")
	switch {
	case day.end > 0 && (isClear || !isAmbiguous) && (isNamed || day.isOrdinal):
		month.year, month.end = max(month.year, year.value), max(day.end, year.end)
		return p.resolveDayInMonth(month, day.value)
	case !isNamed && month.month > 0:
		return p.resolveDayInMonth(month, 1)
	}
	return match{}
}

// parseDayBeforeMonth reads "the 5th of March 2027", "the 5th of next month", "end of March" and "mid-March".
func (p parser) parseDayBeforeMonth(index int) match {
	const middleDay = 15
	if name, isMiddle := strings.CutPrefix(p.WordAt(index), "mid-"); isMiddle && months[name] > 0 {
		return p.resolveDate(0, months[name], middleDay, index+1)
	}
	if p.WordAt(index) == "the" {
		index++
	}
	day := p.parseDayNumber(index)
	if part := monthParts.MatchAt(p.Words, index); part.Exists() {
		day = number{value: mustParseInt(part.Class), isOrdinal: true, end: part.End}
	}
	if day.end == 0 {
		return match{}
	}
	monthIndex := day.end
	if day.isOrdinal && (p.WordAt(monthIndex) == "day" || p.WordAt(monthIndex) == ",") {
		monthIndex++
	}
	if p.WordAt(monthIndex) == "of" {
		monthIndex++
	}
	isModal := p.WordAt(monthIndex) == "may" && p.TokenAt(monthIndex+1).Tag == "VB"
	isCount := !day.isOrdinal && monthIndex == day.end && months[p.WordAt(monthIndex)] == 0
	if isModal || isCount {
		return match{}
	}
	return p.resolveDayInMonth(p.parseMonth(monthIndex), day.value)
}

// parseDayOfMonth reads "the 15th" as the next such day.
func (p parser) parseDayOfMonth(index int) match {
	const maxSmallOrdinal = 9
	dayIndex := index
	if p.WordAt(index) == "the" {
		dayIndex++
	}
	day := p.parseDayNumber(dayIndex)
	hasArticle, isDigits := dayIndex > index, p.TokenAt(dayIndex).IsNumber()
	isAnniversary := !hasArticle && (p.TokenAt(index-1).Tag == "PRP$" || p.WordAt(index-1) == "her" || p.WordAt(index-1) == "'s")
	if day.end == 0 || !p.endsPhrase(day.end) || isAnniversary {
		return match{}
	}
	isNumeral := isDigits && (day.isOrdinal || hasArticle || p.WordAt(index-1) == "on" && !isHour(p.Words[index]))
	isSpelled := day.isOrdinal && (day.value > maxSmallOrdinal || hasArticle && p.hasLeadIn(index))
	if !isNumeral && !isSpelled {
		return match{}
	}
	return p.resolveDayInMonth(monthReference{end: day.end}, day.value)
}

// resolveDate returns the given day, or its next occurrence when year is 0.
func (p parser) resolveDate(year, month, day, end int) match {
	if month < 1 || month > monthsPerYear {
		return match{}
	}
	return p.resolveDayInMonth(monthReference{year: year, month: month, end: end}, day)
}

// resolveDayInMonth takes day 0 as the last of the month.
func (p parser) resolveDayInMonth(reference monthReference, day int) match {
	return p.resolveInMonth(reference, func(year, month int) time.Time {
		if day == 0 {
			return makeDate(year, month+1, 0)
		}
		return makeDate(year, month, day)
	})
}

// resolveInMonth returns the date that build gives for reference. Where that leaves the year or the
// month open, it returns the first such date from today.
func (p parser) resolveInMonth(reference monthReference, build func(year, month int) time.Time) match {
	// February 29 recurs within this many months.
	const maxMonthCount = 4*monthsPerYear + 1
	first := makeDate(p.today.Year(), int(p.today.Month()), 1)
	if reference.year > 0 {
		first = makeDate(reference.year, reference.month, 1)
	}
	for offset := 0; offset < maxMonthCount && reference.end > 0; offset++ {
		month := first.AddDate(0, offset, 0)
		date := build(month.Year(), int(month.Month()))
		isValid := date.Month() == month.Month() && (reference.month == 0 || reference.month == int(month.Month()))
		if isValid && (reference.year == month.Year() || reference.year == 0 && !date.Before(p.today)) {
			return match{date: date, end: reference.end}
		}
	}
	return match{}
}
