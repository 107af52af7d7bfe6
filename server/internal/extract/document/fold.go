package document

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// Fold returns text in lower case, without diacritics and with straight apostrophes.
func Fold(text string) string {
	if isASCII(text) {
		return strings.ToLower(text)
	}
	return strings.Map(foldRune, norm.NFKD.String(text))
}

func foldRune(character rune) rune {
	switch {
	case unicode.Is(unicode.Mn, character):
		return -1
	case isApostrophe(character):
		return '\''
	}
	// These letters have no Unicode decomposition.
	switch character = unicode.ToLower(character); character {
	case 'ø':
		return 'o'
	case 'ł':
		return 'l'
	case 'đ':
		return 'd'
	case 'ı':
		return 'i'
	}
	return character
}

func isApostrophe(character rune) bool {
	return character == '\'' || character == '’' || character == 'ʼ'
}

func isASCII(text string) bool {
	for index := range len(text) {
		if text[index] >= utf8.RuneSelf {
			return false
		}
	}
	return true
}

// SplitWords returns the folded runs of letters and digits in text.
func SplitWords(text string) []string {
	return strings.FieldsFunc(Fold(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// Capitalize returns text with its first letter in upper case.
func Capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if !unicode.IsLower(first) {
		return text
	}
	return string(unicode.ToTitle(first)) + text[size:]
}

// HashLeadingWord hashes the folded letters and digits that text starts with, or its first character.
// It runs for every name in the Atlas, so it allocates only for text outside ASCII.
func HashLeadingWord(text string) uint16 {
	const multiplier = 251
	var hash uint16
	for offset, character := range text {
		// Setting this bit puts an ASCII letter in lower case, and leaves a digit as it is.
		const caseBit = 0x20
		if lower := character | caseBit; 'a' <= lower && lower <= 'z' || '0' <= character && character <= '9' {
			hash = hash*multiplier + uint16(lower)
			continue
		}
		if offset > 0 && !isWordRune(character) && !unicode.IsMark(character) {
			break
		}
		for _, folded := range Fold(string(character)) {
			hash = hash*multiplier + uint16(folded)
		}
	}
	return hash
}
