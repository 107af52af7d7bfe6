package reader

import (
	"fmt"
	"os"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// minWrappedLineLength is the length from which a line may have ended at the margin.
const minWrappedLineLength = 45

var (
	colorCodePattern    = regexp.MustCompile(`\x1b\[[0-9;]*m`)
	lineEndPattern      = regexp.MustCompile(`\r+\n|[\r\f\x{85}\x{2028}\x{2029}]`)
	trailingPattern     = regexp.MustCompile(`(?m)[ \t]+$`)
	blankLinesPattern   = regexp.MustCompile(`\n{3,}`)
	blockMarkerPattern  = regexp.MustCompile("^\\s*([-*+•◦▪☐>#|]|\\d+[.)]\\s|\\[[ xX]\\]|```)")
	completeLinePattern = regexp.MustCompile("^(#|\\||```)|[.!?:]$")
)

func readTextFile(path string) (Content, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return Content{}, fmt.Errorf("read text file: %w", err)
	}
	if len(data) > MaxCharacterCount*utf8.UTFMax {
		return Content{}, ErrTooLong
	}
	// Without a byte order mark, Windows saves either UTF-8 or its "ANSI" code page.
	var unmarked encoding.Encoding = charmap.Windows1252
	if utf8.Valid(data) {
		unmarked = textunicode.UTF8
	}
	text, _, err := transform.Bytes(textunicode.BOMOverride(unmarked.NewDecoder()), data)
	if err != nil {
		return Content{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	return Content{Text: string(text)}, nil
}

// cleanText removes the differences between editors: line ends, trailing and
// no-break spaces, control characters and Unicode composition.
func cleanText(text string) string {
	text = colorCodePattern.ReplaceAllString(text, "")
	text = strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || character == '\t':
			return character
		case unicode.IsControl(character) || strings.ContainsRune("\u00ad\u200b\ufeff", character):
			return -1
		case unicode.IsSpace(character):
			return ' '
		default:
			return character
		}
	}, lineEndPattern.ReplaceAllString(norm.NFC.String(text), "\n"))
	text = blankLinesPattern.ReplaceAllString(trailingPattern.ReplaceAllString(text, ""), "\n\n")
	return strings.Trim(text, "\n")
}

// UnwrapLines joins the lines that a margin broke, so that a name or a sentence
// stays whole. Headings, list items and short lines keep their breaks.
func UnwrapLines(text string) string {
	lines := strings.Split(text, "\n")
	var unwrapped strings.Builder
	for index, line := range lines {
		if index > 0 && isWrapped(lines[index-1], line) {
			line = strings.TrimSpace(line)
		}
		switch {
		case index == len(lines)-1:
		case !isWrapped(lines[index], lines[index+1]):
			line += "\n"
		case endsInSplitWord(line, lines[index+1]):
			line = strings.TrimSuffix(line, "-")
		default:
			line += " "
		}
		unwrapped.WriteString(line)
	}
	return unwrapped.String()
}

func isWrapped(line, nextLine string) bool {
	if line == "" || strings.TrimSpace(nextLine) == "" || blockMarkerPattern.MatchString(nextLine) {
		return false
	}
	return utf8.RuneCountInString(line) >= minWrappedLineLength && !completeLinePattern.MatchString(line)
}

func endsInSplitWord(line, nextLine string) bool {
	stem, hasHyphen := strings.CutSuffix(line, "-")
	last, _ := utf8.DecodeLastRuneInString(stem)
	first, _ := utf8.DecodeRuneInString(nextLine)
	return hasHyphen && unicode.IsLetter(last) && unicode.IsLower(first)
}
