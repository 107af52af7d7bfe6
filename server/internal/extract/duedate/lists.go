package duedate

import (
	_ "embed"
	"strconv"
	"strings"

	"daymark/server/internal/extract/lexicon"
)

//go:embed words.txt
var wordsFile string

var (
	lists             = lexicon.ParseLists(wordsFile)
	months            = readNumbers("months")
	weekdays          = readNumbers("weekdays")
	cardinals         = readNumbers("cardinals")
	ordinals          = readNumbers("ordinals")
	counts            = lists.Group("count")
	units             = lists.Group("unit")
	offsetPrefixes    = lists.Set("offset prefixes")
	offsetSuffixes    = lists.Set("offset suffixes")
	relativeMonths    = lists.Group("month")
	relativeYears     = lists.Group("year")
	centuryPrefixes   = lists.Set("century prefixes")
	monthParts        = lists.Group("month part")
	dayLinks          = lists.Set("day links")
	weekdayLinks      = lists.Set("weekday links")
	ambiguousWeekdays = lists.Set("ambiguous weekdays")
	relativePhrases   = lists.Group("relative")
	holidays          = readHolidays()
	leadIns           = lists.Group("lead-in")
	weekModifiers     = lists.Group("week modifiers")
	weekSuffixes      = lists.Group("week suffixes")
	dayParts          = lists.Set("day parts", "time zones")
	timeConnectors    = lists.Set("time connectors")
	weatherLinks      = lists.Set("weather links")
	measures          = lists.Set("measures")
	firstWords        = collectFirstWords()
	followers         = lists.Set("followers")
)

func readNumbers(section string) map[string]int {
	numbers := map[string]int{}
	for word, value := range lists.Map(section) {
		numbers[word] = mustParseInt(value)
	}
	return numbers
}

// mustParseInt parses a number from the embedded word list.
func mustParseInt(text string) int {
	number, err := strconv.Atoi(text)
	if err != nil {
		panic(err)
	}
	return number
}

// collectFirstWords returns the first word of each item in the word list, also with the "s" of "mothers day".
func collectFirstWords() map[string]bool {
	words := map[string]bool{}
	for _, items := range lists {
		for _, item := range items {
			first, _, _ := strings.Cut(item, " ")
			words[first], words[first+"s"] = true, true
		}
	}
	return words
}
