package duedate

import (
	"slices"
	"strings"
	"time"
)

// parseRelative reads a fixed phrase such as "tomorrow" or "end of week".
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
	found := match{date: p.resolveRelative(phrase.Class), end: phrase.End}
	if strings.HasPrefix(phrase.Class, "week") && slices.Contains(p.Words[index:phrase.End], "week") {
		return p.narrowToWeekday(found)
	}
	return found
}

// resolveRelative evaluates the rule of a relative phrase, whose format words.txt describes.
func (p parser) resolveRelative(rule string) time.Time {
	fields := strings.Fields(rule)
	offset := mustParseInt(fields[1])
	switch fields[0] {
	case "day":
		return p.today.AddDate(0, 0, offset)
	case "workday":
		return addWorkdays(p.today, offset)
	case "week":
		date := findInWeek(p.today.AddDate(0, 0, offset*daysPerWeek), time.Weekday(weekdays[fields[2]]))
		// On a Sunday, "this weekend" is today and "end of week" is the coming Friday.
		if date.Before(p.today) && date.Weekday() == time.Saturday {
			return p.today
		}
		if date.Before(p.today) {
			return date.AddDate(0, 0, daysPerWeek)
		}
		return date
	}
	// The last day of the period of offset months that contains today.
	return makeDate(p.today.Year(), (int(p.today.Month())+offset-1)/offset*offset+1, 0)
}
