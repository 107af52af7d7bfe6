package notehtml

import (
	"errors"
	"strings"
)

// The Markdown libraries cannot be interrupted, and some of their work is quadratic.
// These limits keep that work to about a second, and are far above what a written note reaches.
const (
	// maxTableCellCount bounds tables after short rows have been padded to the widest one.
	maxTableCellCount = 500_000
	// maxScanCost bounds the sum, over all lines, of a line's length times its opening markers.
	maxScanCost     = 200_000_000
	maxBracketCount = 50_000
)

var errMarkdownTooComplex = errors.New("the Markdown has too many markers or table cells")

func checkMarkdownComplexity(source string) error {
	scanCost := 0
	for line := range strings.Lines(source) {
		for _, marker := range []string{"[", "<", ">", "`", "*", "- ", "+ "} {
			scanCost += strings.Count(line, marker) * len(line)
		}
	}
	if scanCost > maxScanCost || strings.Count(source, "[") > maxBracketCount || hasOversizedTable(source, "\n", "|") {
		return errMarkdownTooComplex
	}
	return nil
}

func hasOversizedTable(source, rowSeparator, cellSeparator string) bool {
	rowCount, columnCount := 0, 0
	for row := range strings.SplitSeq(source, rowSeparator) {
		rowCount, columnCount = rowCount+1, max(columnCount, strings.Count(row, cellSeparator))
	}
	return rowCount*columnCount > maxTableCellCount
}
