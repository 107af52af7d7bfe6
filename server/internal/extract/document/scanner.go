package document

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// scanToken returns the end offset of the token that starts at text[start], which is not a space.
func scanToken(text string, start int) int {
	rest := text[start:]
	first, size := utf8.DecodeRuneInString(rest)
	switch {
	case strings.HasPrefix(rest, "http://") || strings.HasPrefix(rest, "https://") || strings.HasPrefix(rest, "www."):
		if spaceOffset := strings.IndexFunc(rest, unicode.IsSpace); spaceOffset >= 0 {
			rest = rest[:spaceOffset]
		}
		return start + len(strings.TrimRight(rest, ".,;:!?)"))
	case isWordRune(first):
		return start + scanWord(rest)
	case isApostrophe(first):
		if length := size + scanWord(rest[size:]); clitics[Fold(rest[:length])] != "" {
			return start + length
		}
	case first == '.' || first == '!' || first == '?':
		return start + len(rest) - len(strings.TrimLeft(rest, ".!?"))
	case first == '-' || first == '=':
		return start + len(rest) - len(strings.TrimPrefix(strings.TrimLeft(rest, "-="), ">"))
	}
	// A symbol keeps its variation selectors.
	return start + len(rest) - len(strings.TrimLeftFunc(rest[size:], unicode.IsMark))
}

// scanWord returns the length of the word that text starts with, inner punctuation included.
func scanWord(text string) int {
	for offset, character := range text {
		if isWordRune(character) || (offset > 0 && unicode.IsMark(character)) {
			continue
		}
		_, size := utf8.DecodeRuneInString(text[offset:])
		word, rest := text[:offset], text[offset+size:]
		if offset > 0 && isConnector(word, character, rest) {
			continue
		}
		if (character == '/' && strings.EqualFold(word, "w")) || (character == '.' && keepsPeriod(word, rest)) {
			return offset + 1
		}
		return offset
	}
	return len(text)
}

// isConnector reports whether character joins word and rest into one token, as in "3:30" or "O'Neil".
func isConnector(word string, character rune, rest string) bool {
	previous, _ := utf8.DecodeLastRuneInString(word)
	next, _ := utf8.DecodeRuneInString(rest)
	if !isWordRune(next) {
		return false
	}
	isBetweenDigits := unicode.IsDigit(previous) && unicode.IsDigit(next)
	switch character {
	case '-', '‑', '&', '_', '@', '\'', '’', 'ʼ':
		return true
	case ':', ',':
		return isBetweenDigits
	case '.':
		return !unicode.IsLower(previous) || !unicode.IsUpper(next) || isInAddress(word, rest)
	case '/':
		if strings.EqualFold(word, "w") {
			return len(rest)-len(strings.TrimLeftFunc(rest, isWordRune)) == 1 && (next == 'o' || next == 'c')
		}
		return len(word) == 1 || unicode.IsDigit(next) || unicode.IsDigit(previous)
	}
	return false
}

// isInAddress reports whether the period between word and rest is inside an email address.
func isInAddress(word, rest string) bool {
	return strings.Contains(word, "@") || strings.HasPrefix(strings.TrimLeftFunc(rest, isWordRune), "@")
}

// keepsPeriod reports whether the period between word and rest belongs to an abbreviation or an initial.
func keepsPeriod(word, rest string) bool {
	if strings.HasPrefix(rest, ".") {
		return false
	}
	folded := Fold(word)
	return titles.Has(folded) || abbreviations.Has(folded) || isInitial(word)
}

// isInitial reports whether word is one capital letter, or several joined by periods.
func isInitial(word string) bool {
	last, size := utf8.DecodeLastRuneInString(word)
	return unicode.IsUpper(last) && (len(word) == size || word[len(word)-size-1] == '.')
}

// isWordRune excludes the scripts that are written without spaces: each of their characters is a token.
func isWordRune(character rune) bool {
	if character < unicode.MaxLatin1 {
		return unicode.IsLetter(character) || unicode.IsDigit(character)
	}
	return (unicode.IsLetter(character) || unicode.IsDigit(character)) && !isApostrophe(character) &&
		!unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai)
}
