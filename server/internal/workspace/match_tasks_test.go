package workspace

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
)

func newExtractedTask(blockID, title string) *model.Task {
	return &model.Task{Title: title, ExtractedTitle: title, SourceText: &title, SourceBlockID: &blockID}
}

func TestMatchTasks(t *testing.T) {
	stored := newExtractedTask("a", "Send budget to Ana Ruiz")
	cases := map[string]struct {
		extracted *model.Task
		expected  *model.Task
	}{
		"same title in another block":    {newExtractedTask("b", "send budget to Ana Ruiz!"), stored},
		"reworded in the same block":     {newExtractedTask("a", "Email final budget to Ana Ruiz"), stored},
		"similar title in another block": {newExtractedTask("b", "Send slides to Ana Ruiz"), nil},
		"other action in the same block": {newExtractedTask("a", "Book the venue"), nil},
	}
	for name, testCase := range cases {
		matches, _ := matchTasks([]*model.Task{stored}, []*model.Task{testCase.extracted})

		assert.Equal(t, testCase.expected, matches[testCase.extracted], name)
	}
}

func TestExcerptOfALongSentenceKeepsItsKeyword(t *testing.T) {
	filler := strings.Repeat("é ", 1000)

	excerpt := cutExcerpt(filler+"Harbor"+filler, "Harbor")

	assert.Equal(t, maxExcerptLength, utf8.RuneCountInString(excerpt))
	assert.Contains(t, excerpt, "Harbor")
}
