package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/extract"
)

func TestNormalizeTitleIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	assert.Equal(t, extract.NormalizeTitle("call noemie"), extract.NormalizeTitle("  Call Noémie! "))
}

func TestCompareTitlesTellsARewordingFromAnotherTask(t *testing.T) {
	assert.GreaterOrEqual(t, extract.CompareTitles("Send budget to Ana", "Send the revised budgets to Ana"), extract.RewordingSimilarity)
	assert.Less(t, extract.CompareTitles("Send budget to Ana", "Book the flights"), extract.RewordingSimilarity)
}
