package duedate

import (
	"strings"
	"time"
)

// duration is a length of time and the index after its last token. The zero duration means none.
type duration struct {
	months, days, workdays int
	end                    int
}

// addTo returns date moved by d, forward when direction is 1 and back when it is -1.
func (d duration) addTo(date time.Time, direction int) time.Time {
	return addWorkdays(addMonths(date, direction*d.months).AddDate(0, 0, direction*d.days), direction*d.workdays)
}

// parseDuration reads "two weeks", "3d" and "1 month and 2 days".
func (p parser) parseDuration(index int) duration {
	const hoursPerDay = 24
	var total duration
	for {
		count := p.parseCount(index)
		unit := units.MatchAt(p.Words, count.end)
		if word := p.WordAt(index); count.end == 0 {
			suffix := strings.TrimLeft(word, "0123456789")
			count.value, _ = parseNumberWord(strings.TrimSuffix(word, suffix))
			unit.Class, unit.End = units.GetClass(suffix), index+1
		}
		if count.value == 0 || unit.Class == "" {
			return total
		}
		size, name, _ := strings.Cut(unit.Class, " ")
		switch amount := count.value * mustParseInt(size); name {
		case "month":
			total.months += amount
		case "day":
			total.days += amount
		case "workday":
			total.workdays += amount
		case "hour":
			total.days += amount / hoursPerDay
		}
		total.end, index = unit.End, unit.End
		if p.WordAt(index) == "and" {
			index++
		}
	}
}

// parseOffset reads "in two weeks", "3 days after January 12" and "a week on Friday".
func (p parser) parseOffset(index int) match {
	prefix := offsetPrefixes.MatchAt(p.Words, index)
	length := p.parseDuration(max(index, prefix.End))
	if length.end == 0 {
		return match{}
	}
	if suffix := offsetSuffixes.MatchAt(p.Words, length.end); suffix.Exists() && p.endsPhrase(suffix.End) {
		return p.narrowToWeekday(match{date: length.addTo(p.today, 1), end: suffix.End})
	}
	isWholeWeeks := length.days > 0 && length.days%daysPerWeek == 0
	switch link := p.WordAt(length.end); {
	case link == "before" || link == "after" || link == "from":
		if anchor := p.parseSimpleDate(length.end + 1); anchor.end > 0 {
			return match{date: length.addTo(anchor.date, getDirection(link)), end: anchor.end}
		}
	case !prefix.Exists() && isWholeWeeks && p.WordAt(index-1) != "for" && (link == "on" || link == "today" || link == "tomorrow"):
		if anchor := p.parseSimpleDate(weekdayLinks.SkipForward(p.Words, length.end)); anchor.end > 0 {
			return match{date: length.addTo(anchor.date, 1), end: anchor.end}
		}
	}
	if !prefix.Exists() || p.WordAt(length.end) == "of" {
		return match{}
	}
	return p.narrowToWeekday(match{date: length.addTo(p.today, 1), end: length.end})
}

// parseWeekOffset reads the "in two weeks" of "Friday in two weeks".
func (p parser) parseWeekOffset(index int) match {
	length := p.parseDuration(max(index, offsetPrefixes.MatchAt(p.Words, index).End))
	if length.days == 0 || length.days%daysPerWeek != 0 {
		return match{}
	}
	return p.parseOffset(index)
}

// parseAnchoredDay reads "the day before Easter", "the Monday after March 5" and "two Fridays from now".
func (p parser) parseAnchoredDay(index int) match {
	count := p.parseCount(index)
	if p.WordAt(index) == "the" {
		count = number{value: 1, end: index + 1}
	}
	noun, link := p.WordAt(count.end), p.WordAt(count.end+1)
	weekday, isWeekday := weekdays[strings.TrimSuffix(noun, "s")]
	if count.end == 0 || (!isWeekday && noun != "day" && noun != "night") || (link != "before" && link != "after" && link != "from") {
		return match{}
	}
	anchor, direction := p.parseSimpleDate(count.end+2), getDirection(link)
	if p.WordAt(count.end+2) == "now" {
		anchor = match{date: p.today, end: count.end + 3}
	}
	for remaining := count.value; remaining > 0 && anchor.end > 0; {
		if anchor.date = anchor.date.AddDate(0, 0, direction); !isWeekday || anchor.date.Weekday() == time.Weekday(weekday) {
			remaining--
		}
	}
	return anchor
}

// getDirection returns -1 when link counts back from its date, and 1 otherwise.
func getDirection(link string) int {
	if link == "before" {
		return -1
	}
	return 1
}

// addMonths keeps the result in the target month: one month after January 31 is February's last day.
func addMonths(date time.Time, monthCount int) time.Time {
	month := int(date.Month()) + monthCount
	return makeDate(date.Year(), month, min(date.Day(), makeDate(date.Year(), month+1, 0).Day()))
}

// addWorkdays moves date by count days from Monday to Friday. count may be negative.
func addWorkdays(date time.Time, count int) time.Time {
	step := max(-1, min(1, count))
	for count != 0 {
		if date = date.AddDate(0, 0, step); date.Weekday() != time.Saturday && date.Weekday() != time.Sunday {
			count -= step
		}
	}
	return date
}
