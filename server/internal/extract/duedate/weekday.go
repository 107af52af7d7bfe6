package duedate

import (
	"slices"
	"time"
)

const daysPerWeek = 7

// parseWeekday reads "Friday", "next Friday", "Friday next week" and "Friday the 14th".
func (p parser) parseWeekday(index int) match {
	modifier := weekModifiers.MatchAt(p.Words, index)
	dayIndex := max(index, modifier.End)
	number, isWeekday := weekdays[p.WordAt(dayIndex)]
	if !isWeekday || (!modifier.Exists() && !p.isUsedAsWeekday(dayIndex)) {
		return match{}
	}
	weekday, end := time.Weekday(number), dayIndex+1
	if found := p.parseDateAfterWeekday(end, weekday); found.end > 0 {
		return found
	}
	suffixIndex := weekdayLinks.SkipForward(p.Words, p.skipTimeForward(end))
	if suffix := weekSuffixes.MatchAt(p.Words, suffixIndex); suffix.Exists() && (suffix.End > suffix.Start+1 || suffixIndex == end) {
		modifier, end = suffix, suffix.End
	} else if offset := p.parseWeekOffset(end); offset.end > 0 {
		return match{date: findInWeek(offset.date, weekday), end: offset.end}
	}
	switch modifier.Class {
	case "coming":
		return match{date: findNextWeekday(p.today.AddDate(0, 0, 1), weekday), end: end}
	case "next":
		return match{date: findInWeek(p.today.AddDate(0, 0, daysPerWeek), weekday), end: end}
	case "after next":
		return match{date: findInWeek(p.today.AddDate(0, 0, 2*daysPerWeek), weekday), end: end}
	}
	return match{date: findNextWeekday(p.today, weekday), end: end}
}

// narrowToWeekday moves found to the day of its week that follows it, as in "next week, probably Thursday".
func (p parser) narrowToWeekday(found match) match {
	index := weekdayLinks.SkipForward(p.Words, found.end)
	weekday, isWeekday := weekdays[p.WordAt(index)]
	if !isWeekday || !p.isUsedAsWeekday(index) {
		return found
	}
	if date := findInWeek(found.date, time.Weekday(weekday)); !date.Before(p.today) {
		return match{date: date, end: index + 1}
	}
	return found
}

// parseWeekdayOfMonth reads "the first Monday of next month", "last Friday in March" and "the third Tuesday".
func (p parser) parseWeekdayOfMonth(index int) match {
	const maxOrdinal = 5
	hasArticle := p.WordAt(index) == "the"
	if hasArticle {
		index++
	}
	ordinal := p.parseNumber(index)
	if p.WordAt(index) == "last" {
		ordinal = number{value: -1, isOrdinal: true}
	}
	weekday, isWeekday := weekdays[p.WordAt(index+1)]
	if !ordinal.isOrdinal || ordinal.value > maxOrdinal || !isWeekday {
		return match{}
	}
	monthIndex := p.skipTimeForward(index + 2)
	if link := p.WordAt(monthIndex); link == "of" || link == "in" {
		monthIndex++
	}
	month := p.parseMonth(monthIndex)
	if month.end == 0 && hasArticle && ordinal.value > 0 {
		month.end = index + 2
	}
	return p.resolveInMonth(month, func(year, month int) time.Time { return findWeekdayOfMonth(year, month, weekday, ordinal.value) })
}

// findWeekdayOfMonth returns the month's nth weekday, or its last when ordinal is negative.
func findWeekdayOfMonth(year, month, weekday, ordinal int) time.Time {
	if ordinal < 0 {
		return findNextWeekday(makeDate(year, month+1, 1-daysPerWeek), time.Weekday(weekday))
	}
	return findNextWeekday(makeDate(year, month, 1+(ordinal-1)*daysPerWeek), time.Weekday(weekday))
}

// isUsedAsWeekday tells "by sat" from "sat down" and "the sun".
func (p parser) isUsedAsWeekday(index int) bool {
	token, previous := p.Tokens[index], p.TokenAt(index-1)
	if !ambiguousWeekdays.Has(token.Word) || p.hasLeadIn(index) {
		return true
	}
	next := p.TokenAt(index + 1)
	isFinal := !next.IsWord() || next.IsNumber() || p.skipTimeForward(index+1) > index+1
	isWeather := token.Text == "sun" && (previous.HasTag("JJ") || weatherLinks.Has(previous.Word))
	if previous.Tag == "DT" || token.Text == "SAT" || isWeather {
		return false
	}
	return isFinal || token.Word == "wed" || (index > 0 && token.IsCapitalized())
}

// parseDateAfterWeekday reads the "March 5", "3/5" or "the 5th" that follows a weekday.
func (p parser) parseDateAfterWeekday(index int, weekday time.Weekday) match {
	for slices.Contains([]string{",", ".", "-", ")", "of"}, p.WordAt(index)) {
		index++
	}
	if found := p.parseMonthDate(index); found.end > 0 {
		return found
	}
	if found := p.parseCompactDate(index, true); found.end > 0 && found.date.Weekday() == weekday {
		return found
	}
	hasArticle := p.WordAt(index) == "the"
	if hasArticle {
		index++
	}
	day := p.parseDayNumber(index)
	isPossibleHour := !day.isOrdinal && !hasArticle && isHour(p.WordAt(index)) && p.WordAt(day.end) != "at"
	if day.end == 0 || isPossibleHour || !p.endsPhrase(day.end) {
		return match{}
	}
	// A day of the month falls on every weekday within this many weeks.
	const maxWeekCount = 90
	for week := range maxWeekCount {
		if date := findNextWeekday(p.today, weekday).AddDate(0, 0, week*daysPerWeek); date.Day() == day.value {
			return match{date: date, end: day.end}
		}
	}
	return match{}
}

// findNextWeekday returns the first weekday on or after start.
func findNextWeekday(start time.Time, weekday time.Weekday) time.Time {
	return start.AddDate(0, 0, int(weekday-start.Weekday()+daysPerWeek)%daysPerWeek)
}

// findInWeek returns weekday in the week that contains date. Weeks start on Monday.
func findInWeek(date time.Time, weekday time.Weekday) time.Time {
	return findNextWeekday(findNextWeekday(date.AddDate(0, 0, 1-daysPerWeek), time.Monday), weekday)
}
