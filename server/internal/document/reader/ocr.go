package reader

import (
	"bytes"
	"context"
	"regexp"
	"strconv"
	"strings"
)

// minLineConfidence drops what Tesseract imagines in the textures of a photograph.
const minLineConfidence = 55

// Columns and row levels of Tesseract's TSV output.
const (
	levelColumn      = 0
	confidenceColumn = 10
	textColumn       = 11
	paragraphLevel   = "3"
	lineLevel        = "4"
	wordLevel        = "5"
)

// Tesseract's thresholding methods. A global threshold loses text in a shadow,
// and a local one breaks up light text on a dark ground.
const (
	globalThreshold = "0"
	localThreshold  = "2"
)

// pronounPattern finds the word "I", which Tesseract reads as a bar in sans-serif type.
var pronounPattern = regexp.MustCompile(`(^|\s)\|( [a-z]|['’](?:m|d|ll|ve)\b)`)

// recognizeText returns the text in an encoded image, by whichever threshold reads more of it.
func recognizeText(ctx context.Context, page []byte, thresholds ...string) (string, error) {
	best := ""
	for _, threshold := range thresholds {
		// Segmentation mode 1 also turns a page that lies on its side.
		table, err := runProgram(ctx, bytes.NewReader(page), "tesseract", "stdin", "stdout",
			"--psm", "1", "-c", "thresholding_method="+threshold, "tsv")
		if err != nil {
			return "", err
		}
		if text := joinConfidentLines(string(table)); len(strings.Fields(text)) > len(strings.Fields(best)) {
			best = text
		}
	}
	return UnwrapLines(pronounPattern.ReplaceAllString(best, "${1}I${2}")), nil
}

func joinConfidentLines(table string) string {
	var text strings.Builder
	var words []string
	confidenceSum := 0.0
	flushLine := func() {
		if len(words) > 0 && confidenceSum/float64(len(words)) >= minLineConfidence {
			text.WriteString(strings.Join(words, " ") + "\n")
		}
		words, confidenceSum = nil, 0
	}
	for row := range strings.Lines(table) {
		columns := strings.Split(row, "\t")
		switch columns[levelColumn] {
		case paragraphLevel:
			flushLine()
			text.WriteString("\n")
		case lineLevel:
			flushLine()
		case wordLevel:
			word := strings.TrimSpace(columns[textColumn])
			if confidence, err := strconv.ParseFloat(columns[confidenceColumn], 64); err == nil && word != "" {
				words, confidenceSum = append(words, word), confidenceSum+confidence
			}
		}
	}
	flushLine()
	return text.String()
}
