package duedate

import (
	"strconv"
	"strings"

	"daymark/server/internal/extract/document"
)

// number is a parsed numeral and the index after its last token. The zero number means none.
type number struct {
	value     int
	isOrdinal bool
	end       int
}

// parseNumberWord reads "21", "21st", "twenty-one" or "twenty-first".
func parseNumberWord(word string) (value int, isOrdinal bool) {
	const maxDigitCount = 4
	if digits := strings.TrimRight(word, "stndrh"); digits != "" && digits[0] >= '0' && digits[0] <= '9' {
		value, err := strconv.Atoi(digits)
		suffix := word[len(digits):]
		isOrdinal = suffix == "st" || suffix == "nd" || suffix == "rd" || suffix == "th"
		if err != nil || len(digits) > maxDigitCount || (suffix != "" && !isOrdinal) {
			return 0, false
		}
		return value, isOrdinal
	}
	tens := 0
	if first, rest, isCompound := strings.Cut(word, "-"); isCompound && cardinals[first] >= 20 {
		tens, word = cardinals[first], rest
	}
	if value := ordinals[word]; value > 0 {
		return tens + value, true
	}
	if value := cardinals[word]; value > 0 {
		return tens + value, false
	}
	return 0, false
}

func (p parser) parseNumber(index int) number {
	value, isOrdinal := parseNumberWord(p.WordAt(index))
	if value == 0 {
		return number{}
	}
	if cardinals[p.Words[index]] >= 20 && !p.TokenAt(index+1).IsNumber() {
		if units, isUnitOrdinal := parseNumberWord(p.WordAt(index + 1)); units > 0 && units < 10 {
			return number{value: value + units, isOrdinal: isUnitOrdinal, end: index + 2}
		}
	}
	return number{value: value, isOrdinal: isOrdinal, end: index + 1}
}

func (p parser) parseDayNumber(index int) number {
	const maxDay = 31
	if day := p.parseNumber(index); day.value <= maxDay {
		return day
	}
	return number{}
}

// parseCount reads the amount of an offset: "3", "three", "a" or "a couple of".
func (p parser) parseCount(index int) number {
	switch {
	case p.WordAt(index) == "a" && p.WordAt(index+1) == "couple" && p.WordAt(index+2) == "of":
		return number{value: 2, end: index + 3}
	case p.WordAt(index) == "a" && p.WordAt(index+1) == "couple":
		return number{value: 2, end: index + 2}
	case p.WordAt(index) == "a":
		return number{value: 1, end: index + 1}
	}
	if count := p.parseNumber(index); !count.isOrdinal {
		return count
	}
	return number{}
}

// parseYear reads an optional year such as ", 2027" or "in 2027".
func (p parser) parseYear(index int) number {
	if word := p.WordAt(index); word == "," || word == "in" || word == "of" {
		index++
	}
	if year := p.parseNumber(index); isYear(year.value) {
		return year
	}
	return number{}
}

func isYear(value int) bool { return value >= 1970 && value < 2100 }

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
	if word := p.WordAt(start - 1); word == "on" || word == "," || word == "of" {
		start--
	}
	switch word := p.WordAt(start - 1); {
	case isClockTime(word) || word == "noon" || word == "midday" || word == "midnight" || word == "lunchtime" || (word == "lunch" && p.WordAt(start-2) == "before"):
		return start - 1
	case (word == "am" || word == "pm") && p.TokenAt(start-2).IsNumber():
		return start - 2
	case isHour(word) && (p.WordAt(start-2) == "at" || p.WordAt(start-2) == "by" || p.WordAt(start-2) == "before"):
		return start - 1
	}
	return index
}

// ReadSpelledDay returns the day that words spells as an ordinal at index, after a month's name,
// and the number of words that it takes. The length is 0 when there is none.
func ReadSpelledDay(words []string, index int) (day, length int) {
	if index == 0 || months[words[index-1]] == 0 || (words[index-1] == "may" && words[index] == "first") {
		return 0, 0
	}
	p := parser{Sentence: &document.Sentence{Words: words}}
	if found := p.parseDayNumber(index); found.isOrdinal {
		return found.value, found.end - index
	}
	return 0, 0
}

// IsDateWord reports whether word is the name of a month or a weekday, or a spelled number.
func IsDateWord(word string) bool {
	_, isWeekday := weekdays[strings.TrimSuffix(word, "s")]
	value, _ := parseNumberWord(word)
	return isWeekday || months[word] > 0 || value > 0
}
