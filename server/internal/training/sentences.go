package training

import (
	"fmt"
	"os"
	"strings"
)

// The values of Sentence.VariantCount. Text that resembles notes, or follows their label rules, weighs more.
const (
	webVariantCount    = 1
	emailVariantCount  = 3
	corpusVariantCount = 8
)

// Sentence is a line of text in which only the names are labelled.
type Sentence struct {
	// Text marks each name as the corpus does.
	Text string
	// VariantCount is the number of copies with other names that training makes.
	VariantCount int
}

// ReadSentences returns the lines of the file at path. A line starting with "#" is a comment.
func ReadSentences(path string) ([]Sentence, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read sentences: %w", err)
	}
	var sentences []Sentence
	for line := range strings.Lines(string(content)) {
		if line = strings.TrimSpace(line); line != "" && !strings.HasPrefix(line, "#") {
			sentences = append(sentences, Sentence{Text: line, VariantCount: corpusVariantCount})
		}
	}
	return sentences, nil
}
