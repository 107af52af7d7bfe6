package training

import (
	"fmt"
	"os"
	"strings"

	"daymark/server/internal/corpus"
)

// iob2MarkLetters maps IOB2 entity types to mark letters. Locations are no entities here.
var iob2MarkLetters = map[string]string{"B-PER": "p", "B-ORG": "o"}

// ReadIOB2 returns one example for each sentence of a file with a token and its tag on each line.
// Each is read as speech, so that its punctuation is not taken for Markdown.
func ReadIOB2(path string) ([]corpus.Example, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read IOB2 file: %w", err)
	}
	var examples []corpus.Example
	for sentence := range strings.SplitSeq(string(content), "\n\n") {
		if text := joinTokens(sentence); text != "" {
			examples = append(examples, corpus.Example{Location: path, IsMeeting: true, Lines: []string{text}})
		}
	}
	return examples, nil
}

func joinTokens(sentence string) string {
	var builder strings.Builder
	previous, isInName := "(", false
	for line := range strings.Lines(sentence) {
		token, tag, isToken := strings.Cut(strings.TrimSpace(line), "\t")
		if !isToken || strings.ContainsAny(token, "{}=") {
			continue
		}
		if isInName && !strings.HasPrefix(tag, "I-") {
			builder.WriteByte('}')
			isInName = false
		}
		if !strings.Contains(".,;:!?)-%", token) && token != "'s" && token != "n't" && !strings.Contains("(-$", previous) {
			builder.WriteByte(' ')
		}
		if letter := iob2MarkLetters[tag]; letter != "" {
			builder.WriteString("{" + letter + " ")
			isInName = true
		}
		builder.WriteString(token)
		previous = token
	}
	if isInName {
		builder.WriteByte('}')
	}
	return builder.String()
}
