package training_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/training"
)

func TestReadIOB2MarksNamesAndRestoresSpacing(t *testing.T) {
	path := filepath.Join(t.TempDir(), "names.iob2")
	content := "# sent_id = 1\nAna\tB-PER\n-\tI-PER\nLi\tI-PER\n's\tO\nfirm\tO\n-\tO\nAcme\tB-ORG\n(\tO\nOslo\tB-LOC\n)\tO\n\n"
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

	sentences, err := training.ReadIOB2(path)

	require.NoError(t, err)
	require.Len(t, sentences, 1)
	assert.Equal(t, "{p Ana-Li}'s firm - {o Acme} ({x Oslo})", sentences[0].Text)
}
