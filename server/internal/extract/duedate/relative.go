package duedate

import "time"

const daysPerWeek = 7

// parseRelative reads a fixed phrase such as "tomorrow" or "end of month".
func (p parser) parseRelative(index int) match {
	phrase := relativePhrases.MatchAt(p.Words, index)
	if !phrase.Exists() {
		return match{}
	}
	// In "EOD Friday" the phrase is a time of day.
	if dayParts.MatchAt(p.Words, index).End == phrase.End {
		dateIndex := phrase.End
		if p.WordAt(dateIndex) == "on" {
			dateIndex++
		}
		if !dayParts.MatchAt(p.Words, dateIndex).Exists() {
			if found := p.parseSimpleDate(dateIndex); found.end > 0 {
				return found
			}
		}
	}
	return match{date: p.resolveRelative(phrase.Class), end: phrase.End}
}

func (p parser) resolveRelative(class string) time.Time {
	year, month := p.today.Year(), int(p.today.Month())
	switch class {
	case "tomorrow":
		return p.today.AddDate(0, 0, 1)
	case "day after tomorrow":
		return p.today.AddDate(0, 0, 2)
	case "yesterday":
		return p.today.AddDate(0, 0, -1)
	case "end of week":
		return findNextWeekday(p.today, time.Friday)
	case "next week":
		return p.findInWeek(1, time.Monday)
	case "end of next week":
		return p.findInWeek(1, time.Friday)
	case "week after next":
		return p.findInWeek(2, time.Monday)
	case "weekend":
		if p.today.Weekday() == time.Sunday {
			return p.today
		}
		return p.findInWeek(0, time.Saturday)
	case "next weekend":
		return p.findInWeek(1, time.Saturday)
	case "end of month":
		return makeDate(year, month+1, 0)
	case "next month":
		return makeDate(year, month+1, 1)
	case "end of next month":
		return makeDate(year, month+2, 0)
	case "end of quarter":
		return makeDate(year, (month+2)/3*3+1, 0)
	case "end of year":
		return makeDate(year, 12, 31)
	}
	return p.today
}

// parseWeekday reads "Friday", "next Friday", "Friday next week" and "Friday the 14th".
func (p parser) parseWeekday(index int) match {
	modifier := weekModifiers.MatchAt(p.Words, index)
	if prefix := weekSuffixes.MatchAt(p.Words, index); prefix.End-prefix.Start > 1 {
		modifier = prefix
		if word := p.WordAt(modifier.End); word == "on" || word == "," {
			modifier.End++
		}
	}
	dayIndex := max(index, modifier.End)
	number, isWeekday := weekdays[p.WordAt(dayIndex)]
	if !isWeekday || (!modifier.Exists() && !p.isUsedAsWeekday(dayIndex)) {
		return match{}
	}
	weekday, end := time.Weekday(number), dayIndex+1
	if found := p.parseDateAfterWeekday(end, weekday); found.end > 0 {
		return found
	}
	if suffix := weekSuffixes.MatchAt(p.Words, dayParts.SkipForward(p.Words, end)); suffix.Exists() {
		modifier, end = suffix, suffix.End
	}
	if modifier.Class == "next" {
		return match{date: p.findInWeek(1, weekday), end: end}
	}
	return match{date: findNextWeekday(p.today, weekday), end: end}
}

// parseWeekdayOfMonth reads "the first Monday of next month" and "last Friday in March".
func (p parser) parseWeekdayOfMonth(index int) match {
	if p.WordAt(index) == "the" {
		index++
	}
	ordinal := ordinals[p.WordAt(index)]
	if p.WordAt(index) == "last" {
		ordinal = -1
	}
	weekday, isWeekday := weekdays[p.WordAt(index+1)]
	if link := p.WordAt(index + 2); ordinal == 0 || !isWeekday || (link != "of" && link != "in") {
		return match{}
	}
	if month := months[p.WordAt(index+3)]; month > 0 {
		return match{date: p.findOccurrence(0, func(year int) time.Time { return findWeekdayOfMonth(year, month, weekday, ordinal) }), end: index + 4}
	}
	if p.WordAt(index+4) != "month" {
		return match{}
	}
	month := int(p.today.Month())
	if p.WordAt(index+3) == "next" {
		month++
	}
	return match{date: findWeekdayOfMonth(p.today.Year(), month, weekday, ordinal), end: index + 5}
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
	if previous.Tag == "DT" || token.Text == "SAT" {
		return false
	}
	return isFinal || token.Word == "wed" || (index > 0 && token.IsCapitalized())
}

func (p parser) parseDateAfterWeekday(index int, weekday time.Weekday) match {
	if p.WordAt(index) == "," {
		index++
	}
	if found := p.parseMonthDate(index); found.end > 0 {
		return found
	}
	if found := p.parseCompactDate(index, true); found.end > 0 && found.date.Weekday() == weekday {
		return found
	}
	if p.WordAt(index) == "the" {
		index++
	}
	day := p.parseDayNumber(index)
	const lastClockHour = 12
	if day.end == 0 || (!day.isOrdinal && day.value <= lastClockHour) || !p.endsPhrase(day.end) {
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

// parseOffset reads "in two weeks", "3 days after January 12" and "a week on Friday".
func (p parser) parseOffset(index int) match {
	hasPreposition := p.Words[index] == "in" || p.Words[index] == "within"
	if hasPreposition {
		index++
		if p.WordAt(index) == "the" && p.WordAt(index+1) == "next" {
			index += 2
		}
	}
	count := p.parseCount(index)
	if count.end == 0 {
		return match{}
	}
	unit, end := p.WordAt(count.end), count.end+1
	anchor, direction := p.parseAnchor(end)
	switch {
	case anchor.end == 0 && !hasPreposition:
		return match{}
	case anchor.end == 0:
		anchor, direction = match{date: p.today, end: end}, 1
		if p.WordAt(end) == "time" {
			anchor.end++
		}
	}
	amount := count.value * direction
	if unitDays[unit] > 0 || unitMonths[unit] > 0 {
		return match{date: addMonths(anchor.date, amount*unitMonths[unit]).AddDate(0, 0, amount*unitDays[unit]), end: anchor.end}
	}
	if number, isWeekday := weekdays[unit[:max(len(unit)-1, 0)]]; isWeekday && amount > 0 {
		first := findNextWeekday(anchor.date.AddDate(0, 0, 1), time.Weekday(number))
		return match{date: first.AddDate(0, 0, (amount-1)*daysPerWeek), end: anchor.end}
	}
	return match{}
}

// parseAnchor reads what an offset counts from, and returns 1 to count forward or -1 to count back.
func (p parser) parseAnchor(index int) (match, int) {
	switch p.WordAt(index) {
	case "later":
		return match{date: p.today, end: index + 1}, 1
	case "before":
		return p.parseSimpleDate(index + 1), -1
	case "from", "after":
		if p.WordAt(index+1) == "now" {
			return match{date: p.today, end: index + 2}, 1
		}
		return p.parseSimpleDate(index + 1), 1
	case "on":
		if p.WordAt(index-1) == "week" {
			return p.parseWeekday(index + 1), 1
		}
	}
	return match{}, 0
}

// addMonths keeps the result in the target month: one month after January 31 is February's last day.
func addMonths(date time.Time, monthCount int) time.Time {
	month := int(date.Month()) + monthCount
	return makeDate(date.Year(), month, min(date.Day(), makeDate(date.Year(), month+1, 0).Day()))
}

// findNextWeekday returns the first weekday on or after start.
func findNextWeekday(start time.Time, weekday time.Weekday) time.Time {
	return start.AddDate(0, 0, int(weekday-start.Weekday()+daysPerWeek)%daysPerWeek)
}

// findInWeek returns weekday in the week that is weekOffset after today's. Weeks start on Monday.
func (p parser) findInWeek(weekOffset int, weekday time.Weekday) time.Time {
	monday := findNextWeekday(p.today.AddDate(0, 0, 1-daysPerWeek), time.Monday)
	return findNextWeekday(monday.AddDate(0, 0, weekOffset*daysPerWeek), weekday)
}
