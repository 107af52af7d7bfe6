package duedate

import (
	"strings"
	"time"
	"unicode"
)

const monthsPerYear = 12

// parseCalendarDate reads a date given by its month or its day number.
func (p parser) parseCalendarDate(index int) match {
	if found := p.parseMonthDate(index); found.end > 0 {
		return found
	}
	if found := p.parseCompactDate(index, p.hasLeadIn(index)); found.end > 0 {
		return found
	}
	return p.parseDayOfMonth(index)
}

// parseMonthDate reads "March 5", "the 5th of March 2027" and "end of March". A month alone is no date.
func (p parser) parseMonthDate(index int) match {
	month, day := p.parseMonthAndDay(index)
	if month == 0 || day.end == 0 {
		return match{}
	}
	year := p.parseYear(day.end)
	return p.resolveDate(year.value, month, day.value, max(year.end, day.end))
}

// parseMonthAndDay returns day.value 0 for the last day of the month.
func (p parser) parseMonthAndDay(index int) (month int, day number) {
	if month = months[p.WordAt(index)]; month > 0 {
		dayIndex := index + 1
		if word := p.WordAt(dayIndex); word == "the" || word == "." {
			dayIndex++
		}
		day = p.parseDayNumber(dayIndex)
		// "Give April 3 options" and "we may first ask" have a number after a word that is no month.
		isAmbiguous := p.Tokens[index].Entry.IsGivenName() || p.Tokens[index].Entry.VerbUsage > 0 || p.Words[index] == "may"
		isClear := p.hasLeadIn(index) || p.endsPhrase(day.end) || p.TokenAt(day.end).IsNumber() ||
			(day.isOrdinal && p.WordAt(dayIndex) != "first")
		if isAmbiguous && !isClear {
			return 0, number{}
		}
		return month, day
	}
	if p.WordAt(index) == "end" && p.WordAt(index+1) == "of" {
		return months[p.WordAt(index+2)], number{end: index + 3}
	}
	if p.WordAt(index) == "the" {
		index++
	}
	if day = p.parseDayNumber(index); day.end == 0 {
		return 0, number{}
	}
	if p.WordAt(day.end) == "of" {
		day.end++
	}
	if p.WordAt(day.end) == "may" && p.TokenAt(day.end+1).Tag == "VB" {
		return 0, number{}
	}
	month = months[p.WordAt(day.end)]
	day.end++
	return month, day
}

// parseDayOfMonth reads "the 15th" as the next such day.
func (p parser) parseDayOfMonth(index int) match {
	dayIndex := index
	if p.WordAt(index) == "the" {
		dayIndex++
	}
	day := p.parseDayNumber(dayIndex)
	if day.end == 0 {
		return match{}
	}
	hasArticle, isDigits := dayIndex > index, p.Tokens[dayIndex].IsNumber()
	if p.WordAt(day.end) == "day" && p.WordAt(day.end+1) == "of" {
		day.end++
	}
	if p.WordAt(day.end) == "of" {
		if phrase := relativePhrases.MatchAt(p.Words, day.end+1); day.isOrdinal && strings.HasSuffix(phrase.Class, "month") {
			month := p.resolveRelative(phrase.Class)
			return p.resolveDate(month.Year(), int(month.Month()), day.value, phrase.End)
		}
	}
	isDay := (isDigits && (day.isOrdinal || hasArticle)) || (day.isOrdinal && hasArticle && (p.hasLeadIn(index) || day.value > 9))
	if !isDay || !p.endsPhrase(day.end) {
		return match{}
	}
	for offset := range monthsPerYear {
		date := makeDate(p.today.Year(), int(p.today.Month())+offset, day.value)
		if date.Day() == day.value && !date.Before(p.today) {
			return match{date: date, end: day.end}
		}
	}
	return match{}
}

// parseCompactDate reads a date in one token: "2027-03-05", "3/5", "5.3.27" or "Oct2".
// Two bare numbers are a date only when isExpected, or when no noun follows them.
func (p parser) parseCompactDate(index int, isExpected bool) match {
	word := p.WordAt(index)
	if !strings.ContainsAny(word, "0123456789") {
		return match{}
	}
	values, monthIndex := splitCompactDate(word)
	year := 0
	switch {
	case len(values) == 3 && isYear(values[0]):
		year, values, monthIndex = values[0], values[1:], max(monthIndex-1, 0)
	case len(values) == 3 && isYear(values[2]):
		year, values = values[2], values[:2]
	case len(values) == 3 && isYear(2000+values[2]) && (isExpected || !strings.Contains(word, ".")):
		year, values = 2000+values[2], values[:2]
	case len(values) != 2 || (monthIndex < 0 && !p.isNumericDate(index, values, isExpected)):
		return match{}
	}
	if monthIndex == 1 || (monthIndex < 0 && (values[0] > monthsPerYear || strings.Contains(word, "."))) {
		return p.resolveDate(year, values[1], values[0], index+1)
	}
	return p.resolveDate(year, values[0], values[1], index+1)
}

// isNumericDate tells "4/22" from the fraction "3/4", the range "4-6", the version "4.2" and "24/7".
func (p parser) isNumericDate(index int, values []int, isExpected bool) bool {
	word := p.Words[index]
	if word == "24/7" || strings.Contains(word, ".") || measures.Has(p.WordAt(index+1)) || dayParts.Has(p.WordAt(index+1)) {
		return false
	}
	const maxRangeWidth = 10
	isRange := strings.Contains(word, "-") && values[1] > values[0] && values[1]-values[0] <= maxRangeWidth
	isFraction := values[0] < values[1] && values[1] <= 4
	return isExpected || (p.endsPhrase(index+1) && !isRange && !isFraction)
}

// splitCompactDate returns the numbers in word, and the index of the one spelled as a month, or -1.
func splitCompactDate(word string) (values []int, monthIndex int) {
	parts := strings.FieldsFunc(word, func(character rune) bool { return strings.ContainsRune("/-.", character) })
	if len(parts) == 1 {
		letters := strings.TrimFunc(word, unicode.IsDigit)
		before, after, _ := strings.Cut(word, letters)
		parts = strings.Fields(before + " " + letters + " " + after)
	}
	monthIndex = -1
	for index, part := range parts {
		value, _ := parseNumberWord(part)
		if months[part] > 0 {
			value, monthIndex = months[part], index
		} else if value == 0 || !unicode.IsDigit(rune(part[0])) {
			return nil, -1
		}
		values = append(values, value)
	}
	return values, monthIndex
}

// resolveDate returns the given day, or its next occurrence when year is 0. Day 0 is the month's last.
func (p parser) resolveDate(year, month, day, end int) match {
	if month < 1 || month > monthsPerYear {
		return match{}
	}
	build := func(year int) time.Time {
		if day == 0 {
			return makeDate(year, month+1, 0)
		}
		return makeDate(year, month, day)
	}
	date := p.findOccurrence(year, build)
	if int(date.Month()) != month {
		return match{}
	}
	return match{date: date, end: end}
}

// findOccurrence returns build(year), or the first yearly occurrence from today when year is 0.
func (p parser) findOccurrence(year int, build func(year int) time.Time) time.Time {
	if year > 0 {
		return build(year)
	}
	if date := build(p.today.Year()); !date.Before(p.today) {
		return date
	}
	return build(p.today.Year() + 1)
}
