package document

import (
	"slices"

	"github.com/kljensen/snowball/english"
)

// Stem returns the stem of a folded word.
func Stem(word string) string {
	return english.Stem(word, false)
}

// CollectStems returns the sorted, distinct stems of the content words in text.
func CollectStems(text string) []string {
	var stems []string
	for _, word := range SplitWords(text) {
		if !english.IsStopWord(word) {
			stems = append(stems, Stem(word))
		}
	}
	slices.Sort(stems)
	return slices.Compact(stems)
}

// CountSharedStems returns the size of the intersection of two CollectStems results.
func CountSharedStems(left, right []string) int {
	sharedCount := 0
	for _, stem := range left {
		if _, isShared := slices.BinarySearch(right, stem); isShared {
			sharedCount++
		}
	}
	return sharedCount
}

// CompareStems returns the Dice coefficient of two CollectStems results.
func CompareStems(left, right []string) float64 {
	if len(left)+len(right) == 0 {
		return 0
	}
	return 2 * float64(CountSharedStems(left, right)) / float64(len(left)+len(right))
}
