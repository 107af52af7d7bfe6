package training

import (
	"fmt"
	"os"
	"strings"
	"unicode"
	"unicode/utf8"
)

// iob2MarkLetters maps IOB2 entity types to mark letters. A location is a proper noun that is no entity.
var iob2MarkLetters = map[string]string{"B-PER": "p", "B-ORG": "o", "B-LOC": "x"}

// ReadIOB2 returns the sentences of a file with a token and its tag on each line.
func ReadIOB2(path string) ([]Sentence, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read IOB2 file: %w", err)
	}
	var sentences []Sentence
	for lines := range strings.SplitSeq(string(content), "\n\n") {
		sentence := Sentence{Text: joinTokens(parseTokens(lines)), VariantCount: webVariantCount}
		if strings.Contains(lines, "# sent_id = email") {
			sentence.VariantCount = emailVariantCount
		}
		if sentence.Text != "" {
			sentences = append(sentences, sentence)
		}
	}
	return sentences, nil
}

type taggedToken struct{ text, tag string }

func parseTokens(sentence string) []taggedToken {
	var tokens []taggedToken
	for line := range strings.Lines(sentence) {
		// The corpus format reserves braces and the equals sign.
		if text, tag, isToken := strings.Cut(strings.TrimSpace(line), "\t"); isToken && !strings.ContainsAny(text, "{}=") {
			tokens = append(tokens, taggedToken{text: text, tag: tag})
		}
	}
	return tokens
}

// isInnerHyphen reports whether tokens[index] is a hyphen inside a name or between two words, one in lower case.
func isInnerHyphen(tokens []taggedToken, index int) bool {
	if index == 0 || index+1 >= len(tokens) || tokens[index].text != "-" {
		return false
	}
	next, _ := utf8.DecodeRuneInString(tokens[index+1].text)
	return strings.HasPrefix(tokens[index].tag, "I-") || unicode.IsLower(next)
}

// hasSpaceBefore restores the spacing that the file's tokenization removed.
func hasSpaceBefore(tokens []taggedToken, index int) bool {
	if index == 0 || isInnerHyphen(tokens, index) || isInnerHyphen(tokens, index-1) {
		return false
	}
	text := tokens[index].text
	return !strings.Contains(".,;:!?)%/", text) && !strings.HasPrefix(text, "'") && text != "n't" && !strings.Contains("($/", tokens[index-1].text)
}

func joinTokens(tokens []taggedToken) string {
	var builder strings.Builder
	isInName := false
	for index, token := range tokens {
		if isInName && !strings.HasPrefix(token.tag, "I-") {
			builder.WriteByte('}')
			isInName = false
		}
		if hasSpaceBefore(tokens, index) {
			builder.WriteByte(' ')
		}
		if letter := iob2MarkLetters[token.tag]; letter != "" {
			builder.WriteString("{" + letter + " ")
			isInName = true
		}
		builder.WriteString(token.text)
	}
	if isInName {
		builder.WriteByte('}')
	}
	return builder.String()
}
