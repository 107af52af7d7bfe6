package reader_test

import (
	"image"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/document/documenttest"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/testutil/prerequisite"
)

// encodeHEIC returns a file with one image for each of pages. The first is the primary one.
func encodeHEIC(t *testing.T, pages ...image.Image) []byte {
	t.Helper()
	_, err := exec.LookPath("heif-enc")
	prerequisite.Require(t, err)
	prerequisite.Require(t, reader.CheckPrerequisites())
	directory := t.TempDir()
	outputPath := filepath.Join(directory, "photo.heic")
	arguments := []string{"-p", "preset=ultrafast", "-o", outputPath}
	for index, page := range pages {
		inputPath := filepath.Join(directory, strconv.Itoa(index)+".png")
		require.NoError(t, os.WriteFile(inputPath, encodePNG(t, page), 0o600))
		arguments = append(arguments, inputPath)
	}
	require.NoError(t, exec.CommandContext(t.Context(), "heif-enc", arguments...).Run())
	encoded, err := os.ReadFile(outputPath)
	require.NoError(t, err)
	return encoded
}

func TestReadsThePrimaryImageOfAHEICPhoto(t *testing.T) {
	page, blankPage := documenttest.DrawPage(t, sentence), documenttest.DrawPage(t)
	for name, pages := range map[string][]image.Image{"one image": {page}, "two images": {page, blankPage}} {
		t.Run(name, func(t *testing.T) {
			content, err := readBytes(t, encodeHEIC(t, pages...))

			require.NoError(t, err)
			assert.Equal(t, sentence, content.Text)
			assert.NotEmpty(t, content.Thumbnail)
		})
	}
}

func TestHEICPhotoIsUnsupportedWithoutLibheif(t *testing.T) {
	photo := encodeHEIC(t, documenttest.DrawPage(t))
	t.Setenv("PATH", t.TempDir())

	_, err := readBytes(t, photo)

	assert.ErrorIs(t, err, reader.ErrUnsupportedType)
}
