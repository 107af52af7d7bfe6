package duedate

import (
	"strings"
	"time"
	"unicode"
)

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

// parseTimestamp reads "20270305", "2027-03-05T14:00" and "2027 03 05".
func (p parser) parseTimestamp(index int) match {
	if !p.TokenAt(index).IsNumber() {
		return match{}
	}
	day, _, _ := strings.Cut(p.Words[index], "t")
	for _, layout := range []string{time.DateOnly, "20060102"} {
		if date, err := time.Parse(layout, day); err == nil && isYear(date.Year()) {
			return match{date: date, end: index + 1}
		}
	}
	const partCount = 3
	parts := strings.Join(p.Words[index:min(index+partCount, len(p.Words))], " ")
	for _, layout := range []string{"2006 1 2", "1 2 2006", "2 1 2006"} {
		if date, err := time.Parse(layout, parts); err == nil && isYear(date.Year()) {
			return match{date: date, end: index + partCount}
		}
	}
	return match{}
}
