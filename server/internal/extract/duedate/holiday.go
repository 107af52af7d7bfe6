package duedate

import (
	"strings"
	"time"
)

// parseHoliday reads "Christmas" or "Easter Monday 2027".
func (p parser) parseHoliday(index int) match {
	if word := p.WordAt(index); word == "next" || word == "this" {
		index++
	}
	holiday := holidays.MatchAt(p.Words, index)
	if !holiday.Exists() {
		return match{}
	}
	year := p.parseYear(holiday.End)
	date := p.findOccurrence(year.value, func(year int) time.Time { return resolveHoliday(holiday.Class, year) })
	return match{date: date, end: max(holiday.End, year.end)}
}

// resolveHoliday evaluates a holiday's rule, whose format words.txt describes.
func resolveHoliday(rule string, year int) time.Time {
	fields := strings.Fields(rule)
	second := mustParseInt(fields[1])
	switch {
	case fields[0] == "easter":
		return computeEaster(year).AddDate(0, 0, second)
	case fields[0] == "thanksgiving":
		return resolveHoliday(holidays.GetClass("thanksgiving"), year).AddDate(0, 0, second)
	case len(fields) == 2:
		return makeDate(year, mustParseInt(fields[0]), second)
	}
	return findWeekdayOfMonth(year, mustParseInt(fields[0]), second, mustParseInt(fields[2]))
}

// computeEaster returns Gregorian Easter Sunday: the first Sunday after the paschal full moon.
func computeEaster(year int) time.Time {
	goldenNumber, century := year%19, year/100
	moonOffset := (century - century/4 - (8*century+13)/25 + 19*goldenNumber + 15) % 30
	if moonOffset == 29 || (moonOffset == 28 && goldenNumber > 10) {
		moonOffset--
	}
	return findNextWeekday(makeDate(year, 3, 22+moonOffset), time.Sunday)
}
