package document

import (
	"strings"
	"unicode/utf8"

	"daymark/server/internal/document/reader"
)

func isTooLong(text string) bool {
	return utf8.RuneCountInString(text) > reader.MaxCharacterCount
}

// appendText returns text with addition below it, after an empty line.
func appendText(text, addition string) string {
	if text == "" || addition == "" {
		return text + addition
	}
	return text + "\n\n" + addition
}

// findUnseenLines returns the lines of stored that are in neither base nor edited: those that the
// file or another device added meanwhile. Counting edited too makes a replayed edit change nothing.
func findUnseenLines(stored, base, edited string) string {
	baseCounts, editedCounts, storedCounts := countLines(base), countLines(edited), map[string]int{}
	var unseen []string
	for line := range strings.SplitSeq(stored, "\n") {
		storedCounts[line]++
		isParagraphBreak := line == "" && len(unseen) > 0 && unseen[len(unseen)-1] != ""
		if isParagraphBreak || line != "" && storedCounts[line] > max(baseCounts[line], editedCounts[line]) {
			unseen = append(unseen, line)
		}
	}
	return strings.TrimSuffix(strings.Join(unseen, "\n"), "\n")
}

func countLines(text string) map[string]int {
	counts := map[string]int{}
	for line := range strings.SplitSeq(text, "\n") {
		counts[line]++
	}
	return counts
}
