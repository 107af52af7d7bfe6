package speech

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRemoveLoops(t *testing.T) {
	cases := map[string]struct{ text, expected string }{
		"looping phrase":    {"So we can, we can, we can, we can go.", "So we can, go."},
		"looping word":      {"It is the the the the the the the end", "It is the end"},
		"spoken emphasis":   {"No, no, no, that is very very late", "No, no, no, that is very very late"},
		"phrase said twice": {"thank you all thank you all", "thank you all thank you all"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, strings.Join(removeLoops(strings.Fields(testCase.text)), " "))
		})
	}
}

func TestSplitSentencesSharesTimeByLength(t *testing.T) {
	segments := splitSentences(strings.Fields("Ask Dr. Ruiz first. Then go."), 10, 39)

	assert.Equal(t, []Segment{
		{StartSeconds: 10, EndSeconds: 30, Text: "Ask Dr. Ruiz first."},
		{StartSeconds: 30, EndSeconds: 39, Text: "Then go."},
	}, segments)
}
