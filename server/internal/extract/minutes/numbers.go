package minutes

import (
	"fmt"
	"strconv"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// maxSpelledNumber is the largest plain count that stays a word.
const maxSpelledNumber = 9

// numeral is a spoken number and the index after its last word. end is 0 when there is none.
type numeral struct {
	value, end int
	isOrdinal  bool
}

func readNumbers(section string) map[string]int {
	numbers := map[string]int{}
	for word, digits := range wordLists.Map(section) {
		value, err := strconv.Atoi(digits)
		if err != nil {
			panic(err)
		}
		numbers[word] = value
	}
	return numbers
}

// parseSmallNumber reads a number below 100: "nine", "forty one", "twenty-fourth".
func parseSmallNumber(text grammar.Text, index int) numeral {
	first, second, isCompound := strings.Cut(text.WordAt(index), "-")
	end := index + 1
	if !isCompound {
		second, end = text.WordAt(index+1), index+2
	}
	digit := max(numberValues[second], ordinalValues[second])
	switch {
	case numberValues[first] >= 20 && digit > 0 && digit < 10:
		return numeral{value: numberValues[first] + digit, end: end, isOrdinal: ordinalValues[second] > 0}
	case isCompound || numberValues[first]+ordinalValues[first] == 0:
		return numeral{}
	}
	return numeral{value: numberValues[first] + ordinalValues[first], end: index + 1, isOrdinal: ordinalValues[first] > 0}
}

// parseNumber reads a number up to the thousands: "a hundred and twelve", "thirty two hundred".
func parseNumber(text grammar.Text, index int) numeral {
	group := parseSmallNumber(text, index)
	if text.WordAt(index) == "a" && scaleValues[text.WordAt(index+1)] > 0 {
		group = numeral{value: 1, end: index + 1}
	}
	total := 0
	for group.end > 0 && !group.isOrdinal && scaleValues[text.WordAt(group.end)] > group.value%1000 {
		scale := scaleValues[text.WordAt(group.end)]
		if group.value, group.end = group.value*scale, group.end+1; scale > 100 {
			total, group.value = total+group.value, 0
		}
		next := group.end
		if text.WordAt(next) == "and" {
			next++
		}
		// In "nine hundred and two hundred", the second number is no remainder of the first.
		if rest := parseSmallNumber(text, next); rest.end > 0 && !rest.isOrdinal && scaleValues[text.WordAt(rest.end)] != scale {
			group.value, group.end = group.value+rest.value, rest.end
		}
	}
	group.value += total
	return group
}

func formatCardinal(value int) string {
	if value < 1000 {
		return strconv.Itoa(value)
	}
	return fmt.Sprintf("%s,%03d", formatCardinal(value/1000), value%1000)
}

func formatOrdinal(value int) string {
	if digit := value % 10; digit >= 1 && digit <= 3 && value/10 != 1 {
		return strconv.Itoa(value) + [...]string{"st", "nd", "rd"}[digit-1]
	}
	return strconv.Itoa(value) + "th"
}

// spellOrdinal returns the written form of a day of the month, or "" for "the first week" and "a third".
func spellOrdinal(text grammar.Text, index int, day numeral) string {
	const maxRank = 3
	previous := text.WordAt(index - 1)
	switch {
	case months.Has(previous) && !grammar.SubjectPronouns.Has(text.WordAt(index-2)):
		return strconv.Itoa(day.value)
	case day.value > maxSpelledNumber && previous != "a",
		previous == "the" && text.WordAt(day.end) == "of" && months.Has(text.WordAt(day.end+1)),
		previous == "the" && day.end == len(text) && (day.value > maxRank || text.WordAt(index-2) == "on"):
		return formatOrdinal(day.value)
	}
	return ""
}

// spellPair returns the written form of two numbers in a row that make a year or a time of day, or "".
func spellPair(text grammar.Text, index int, first, second numeral) string {
	previous := text.WordAt(index - 1)
	isQuarter := second.value == 15 || second.value == 30 || second.value == 45
	isTime := timePrepositions.Has(previous) && second.value%5 == 0 && (second.value != 50 || previous != "at") ||
		isQuarter && (isOneOf(previous, "to", "from", "", ",") || discourseMarkers.Has(previous))
	switch {
	case first.value == 20 && second.value >= 20 && second.value < 40:
		return strconv.Itoa(2000 + second.value)
	case first.value == 19 && second.value >= 50 && (isOneOf(previous, "in", "since", "from")):
		return strconv.Itoa(1900 + second.value)
	case second.value == 99 || second.value == 95:
		return fmt.Sprintf("%d.%d", first.value, second.value)
	case first.value <= 12 && second.value >= 10 && second.value < 60 && isTime && !currencies.Has(text.WordAt(second.end)):
		return fmt.Sprintf("%d:%d", first.value, second.value)
	}
	return ""
}

// spellNumber returns the written form of the number at index and the index after it.
// The form is "" for a number that stays in words, and the index is 0 where no number starts.
func spellNumber(text grammar.Text, index int) (spelling string, end int) {
	number := parseNumber(text, index)
	if number.end == 0 {
		return "", 0
	}
	if number.isOrdinal {
		return spellOrdinal(text, index, number), number.end
	}
	if second := parseSmallNumber(text, number.end); second.end > 0 && !second.isOrdinal && second.value >= 10 {
		return spellPair(text, index, number, second), second.end
	}
	spelling, end = formatCardinal(number.value), number.end
	if decimal := parseSmallNumber(text, end+1); text.WordAt(end) == "point" && decimal.end > 0 && !decimal.isOrdinal {
		spelling, end = spelling+"."+strconv.Itoa(decimal.value), decimal.end
	}
	switch next := text.WordAt(end); {
	case next == "percent":
		return spelling + "%", end + 1
	case text.WordAt(index-1) == "to" && text.WordAt(index-2) == "percent" && !isNoun(getPiece(text, end)):
		return spelling + "%", end
	case scaleValues[next] > 0 || text.WordAt(index-1) == "point" || next == "and" && text.WordAt(end+2) == "half":
		return "", end
	case number.value <= maxSpelledNumber && end == number.end && !units.Has(next) && !months.Has(text.WordAt(index-1)):
		return "", end
	}
	return spelling, end
}

// isMonth tells the month from the verbs "may" and "march".
func isMonth(text grammar.Text, index int) bool {
	word, previous := text[index].Word, text.WordAt(index-1)
	isDated := parseSmallNumber(text, index+1).end > 0 && !grammar.SubjectPronouns.Has(previous)
	return months.Has(word) && (word != "may" && word != "march" || isDated || grammar.Prepositions.Has(previous) && previous != "to" || previous == "until")
}

// writeNumbers turns spoken numbers, days and times into digits, and tags them.
func writeNumbers(text grammar.Text) grammar.Text {
	result := make(grammar.Text, 0, len(text))
	for index := 0; index < len(text); {
		spelling, end := spellNumber(text, index)
		if spelling != "" {
			piece := newPiece(spelling, "CD")
			piece.HasSpaceBefore = text[index].HasSpaceBefore
			result, index = append(result, piece), end
			continue
		}
		for end = max(end, index+1); index < end; index++ {
			piece := text[index]
			if numberValues[piece.Word] > 0 && piece.Word != "one" || scaleValues[piece.Word] > 0 && piece.Word != "grand" || piece.IsNumber() {
				piece.Tag = "CD"
			}
			if weekdays.Has(piece.Word) || piece.Entry.IsPlace() && !piece.Entry.IsWord() && grammar.Prepositions.Has(text.WordAt(index-1)) || isMonth(text, index) {
				piece.Text, piece.Tag = document.Capitalize(piece.Text), "NNP"
			}
			result = append(result, piece)
		}
	}
	return result
}
