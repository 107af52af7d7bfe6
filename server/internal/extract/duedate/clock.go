package duedate

import (
	"strings"

	"daymark/server/internal/extract/document"
)

// isClockTime reports whether word is a time such as "9am", "8.30pm" or "14:00".
func isClockTime(word string) bool {
	if word == "" || word[0] < '0' || word[0] > '9' || word == "1:1" {
		return false
	}
	switch strings.TrimLeft(word, "0123456789:.-") {
	case "am", "pm", "a", "p", "a.m", "p.m", "ish":
		return true
	case "":
		return strings.Contains(word, ":")
	}
	return false
}

// isHour reports whether word is a bare number that can be an hour.
func isHour(word string) bool {
	value, isOrdinal := parseNumberWord(word)
	return value > 0 && value <= 12 && !isOrdinal
}

// maxTimeLength bounds the tokens of a time of day such as "in the afternoon between 1 pm and 4 pm".
const maxTimeLength = 14

// skipTimeForward returns the index after the time of day that starts at index.
func (p parser) skipTimeForward(index int) int {
	for limit := index + maxTimeLength; index < limit; {
		next := index
		if timeConnectors.Has(p.WordAt(next)) {
			next++
		}
		dayPart := dayParts.MatchAt(p.Words, index)
		switch {
		case dayPart.Exists():
			index = dayPart.End
		case isClockTime(p.WordAt(next)) || (next > index && dayParts.Has(p.WordAt(next))):
			index = next + 1
		case isHour(p.WordAt(next)) && (dayParts.Has(p.WordAt(next+1)) || (next > index && p.endsPhrase(next+1))):
			index = next + 1
		default:
			return index
		}
	}
	return index
}

// skipTimeBackward returns the start of the time of day that ends before index, as in "5pm on Friday".
func (p parser) skipTimeBackward(index int) int {
	start := index
	if part := dayParts.MatchBefore(p.Words, index-1); part.Exists() && p.Words[index-1] == "of" {
		return part.Start
	}
	if word := p.WordAt(start - 1); word == "on" || word == "," || word == "of" {
		start--
	}
	switch word := p.WordAt(start - 1); {
	case isClockTime(word) || word == "noon" || word == "midday" || word == "midnight" || word == "lunchtime" || (word == "lunch" && p.WordAt(start-2) == "before"):
		return start - 1
	case (word == "am" || word == "pm") && p.TokenAt(start-2).IsNumber():
		return start - 2
	case isHour(word) && (timeConnectors.Has(p.WordAt(start-2)) && p.WordAt(start-2) != "and"):
		return start - 1
	}
	return index
}

// findTimeLimit reads a deadline that gives only a time of day, such as "by noon", as today.
func (p parser) findTimeLimit() []Expression {
	for index, word := range p.Words {
		if next := p.WordAt(index + 1); (word == "by" || word == "before") && (isClockTime(next) || next == "noon" || next == "midday" || next == "midnight") {
			return []Expression{{Span: document.Span{Start: index, End: p.skipTimeForward(index + 2)}, Date: p.today, Role: RoleDeadline}}
		}
	}
	return nil
}
