package reader_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/png"
	"math"
	"math/rand/v2"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
	"golang.org/x/image/tiff"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"daymark/server/internal/document/documenttest"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/testutil/prerequisite"
)

const sentence = "I need to send Ana Ruiz the Harbor budget by Friday."

func readBytes(t *testing.T, data []byte) (reader.Content, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	mimeType, err := reader.DetectMimeType(path)
	require.NoError(t, err)
	return reader.ReadFile(t.Context(), path, mimeType)
}

func encodePNG(t *testing.T, picture image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, picture))
	return encoded.Bytes()
}

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) []byte {
	t.Helper()
	encoded, err := textEncoding.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return encoded
}

func TestReadsPrintedText(t *testing.T) {
	prerequisite.Require(t, reader.CheckPrerequisites())
	page := documenttest.DrawPage(t, sentence)
	cases := map[string][]byte{
		"PNG":           encodePNG(t, page),
		"rotated photo": documenttest.BuildRotatedPhoto(t, page),
		"PDF":           documenttest.BuildTextPDF(sentence),
		"scanned PDF":   documenttest.BuildScannedPDF(page),
	}
	for name, data := range cases {
		t.Run(name, func(t *testing.T) {
			content, err := readBytes(t, data)

			require.NoError(t, err)
			assert.Equal(t, sentence, content.Text)
			thumbnail, _, err := image.DecodeConfig(bytes.NewReader(content.Thumbnail))
			require.NoError(t, err)
			assert.Equal(t, 512, thumbnail.Width)
			assert.Less(t, thumbnail.Height, thumbnail.Width)
		})
	}
}

func TestReadsPagePhotographedAskew(t *testing.T) {
	prerequisite.Require(t, reader.CheckPrerequisites())
	lines := []string{sentence, "The roof of the passenger hall is three weeks late.", "Book the crane inspection."}
	page := documenttest.DrawPage(t, lines...)
	askew := documenttest.DrawPage(t)
	sin, cos := math.Sincos(8 * math.Pi / 180)
	draw.BiLinear.Transform(askew, f64.Aff3{cos, -sin, 0, sin, cos, 0}, page, page.Rect, draw.Src, nil)

	content, err := readBytes(t, encodePNG(t, askew))

	require.NoError(t, err)
	assert.Equal(t, strings.Fields(strings.Join(lines, " ")), strings.Fields(content.Text))
}

func TestPhotoWithoutTextGivesNoText(t *testing.T) {
	prerequisite.Require(t, reader.CheckPrerequisites())
	texture := image.NewGray(image.Rect(0, 0, 400, 300))
	_, err := rand.NewChaCha8([32]byte{}).Read(texture.Pix)
	require.NoError(t, err)

	content, err := readBytes(t, encodePNG(t, texture))

	require.NoError(t, err)
	assert.Empty(t, content.Text)
}

func TestTextFileGivesSameTextFromEveryEditor(t *testing.T) {
	const expected = "# Café visit\n\nCall Zoë – it’s urgent\n- Send the plan"
	windowsText := strings.ReplaceAll(expected, "\n", "\r\n") + "\r\n"
	cases := map[string][]byte{
		"clean":            []byte(expected),
		"CRLF":             []byte(windowsText),
		"CR":               []byte(strings.ReplaceAll(expected, "\n", "\r")),
		"byte order mark":  encodeText(t, unicode.UTF8BOM, windowsText),
		"UTF-16 LE":        encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), windowsText),
		"UTF-16 BE":        encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), expected),
		"Windows-1252":     encodeText(t, charmap.Windows1252, windowsText),
		"terminal colours": []byte("\x1b[32m" + expected + "\x1b[0m"),
		"decomposed":       []byte(norm.NFD.String(expected)),
		"trailing spaces":  []byte(strings.ReplaceAll(expected, "\n", " \t\n")),
		"no-break spaces":  []byte(strings.ReplaceAll(expected, " ", "\u00a0")),
	}
	for name, data := range cases {
		t.Run(name, func(t *testing.T) {
			content, err := readBytes(t, data)

			require.NoError(t, err)
			assert.Equal(t, expected, content.Text)
		})
	}
}

func TestRefusalNamesItsCause(t *testing.T) {
	prerequisite.Require(t, reader.CheckPrerequisites())
	photo := documenttest.BuildRotatedPhoto(t, documenttest.DrawPage(t, sentence))
	hugeGIF := binary.LittleEndian.AppendUint32([]byte("GIF89a"), 0xffffffff)
	var uncompressedTIFF bytes.Buffer
	require.NoError(t, tiff.Encode(&uncompressedTIFF, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	const compressionEntry = "\x03\x01\x03\x00\x01\x00\x00\x00"
	jpegTIFF := bytes.Replace(uncompressedTIFF.Bytes(), []byte(compressionEntry+"\x01"), []byte(compressionEntry+"\x07"), 1)
	cases := map[string]struct {
		data          []byte
		expectedError error
	}{
		"archive":             {[]byte("PK\x03\x04\x14\x00\x00\x00"), reader.ErrUnsupportedType},
		"rich text":           {[]byte(`{\rtf1\ansi Hello}`), reader.ErrUnsupportedType},
		"JPEG inside TIFF":    {jpegTIFF, reader.ErrUnsupportedType},
		"truncated photo":     {photo[:len(photo)/2], reader.ErrUnreadable},
		"truncated PDF":       {documenttest.BuildTextPDF(sentence)[:60], reader.ErrUnreadable},
		"too many pixels":     {append(hugeGIF, 0, 0, 0), reader.ErrTooManyPixels},
		"too many pages":      {documenttest.BuildTextPDF(slices.Repeat([]string{"page"}, reader.MaxPageCount+1)...), reader.ErrTooLong},
		"too many characters": {bytes.Repeat([]byte("a"), reader.MaxCharacterCount+1), reader.ErrTooLong},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := readBytes(t, testCase.data)

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestUnwrapLines(t *testing.T) {
	const longLine = "The steering group met on Monday morning with"
	cases := map[string]struct{ text, expected string }{
		"joins a name broken at the margin": {longLine + " Ana\nRuiz.", longLine + " Ana Ruiz."},
		"joins a hyphenated word":           {longLine + " every-\none.", longLine + " everyone."},
		"keeps short lines":                 {"Call Ana\nBook flights", "Call Ana\nBook flights"},
		"keeps list items":                  {longLine + "\n- Ana", longLine + "\n- Ana"},
		"keeps a heading":                   {"# " + longLine + "\nAna", "# " + longLine + "\nAna"},
		"keeps paragraphs":                  {longLine + "\n\nAna", longLine + "\n\nAna"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, reader.UnwrapLines(testCase.text))
		})
	}
}
