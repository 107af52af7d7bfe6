package duedate

import (
	"slices"
	"strings"
	"time"

	"daymark/server/internal/extract/lexicon"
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
	if year := p.parseYear(holiday.End); year.end > 0 {
		return match{date: resolveHoliday(holiday.Class, year.value), end: year.end}
	}
	date := resolveHoliday(holiday.Class, p.today.Year())
	if date.Before(p.today) {
		date = resolveHoliday(holiday.Class, p.today.Year()+1)
	}
	return match{date: date, end: holiday.End}
}

// readHolidays lists "mother 's day" also as "mothers day", "mothers ' day" and "mother day".
func readHolidays() *lexicon.PhraseSet {
	expanded := lexicon.Lists{}
	for section, names := range lists {
		for _, name := range names {
			if !strings.HasPrefix(section, "holiday") {
				continue
			}
			for _, possessive := range []string{" 's ", "s ", "s ' ", " ' ", " "} {
				expanded[section] = append(expanded[section], strings.Replace(name, " 's ", possessive, 1))
			}
		}
		expanded[section] = slices.Compact(expanded[section])
	}
	return expanded.Group("holiday")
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
