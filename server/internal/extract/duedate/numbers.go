package duedate

import (
	"strconv"
	"strings"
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
	if phrase := counts.MatchAt(p.Words, index); phrase.Exists() {
		return number{value: mustParseInt(phrase.Class), end: phrase.End}
	}
	if count := p.parseNumber(index); !count.isOrdinal {
		return count
	}
	return number{}
}

// parseYear reads an optional year such as ", 2027", "'27", "twenty twenty-seven" or "of next year".
func (p parser) parseYear(index int) number {
	const century = 2000
	if word := p.WordAt(index); word == "," || word == "in" || word == "of" {
		index++
	}
	if year := p.parseNumber(index); isYear(year.value) {
		return year
	}
	if phrase := relativeYears.MatchAt(p.Words, index); phrase.Exists() {
		return number{value: p.today.Year() + mustParseInt(phrase.Class), end: phrase.End}
	}
	if prefix := centuryPrefixes.MatchAt(p.Words, index); prefix.Exists() {
		const minSpelledYear = 10
		if year := p.parseNumber(prefix.End); year.value >= minSpelledYear && isYear(century+year.value) && !year.isOrdinal {
			return number{value: century + year.value, end: year.end}
		}
	}
	return number{}
}

func isYear(value int) bool { return value >= 1970 && value < 2100 }
