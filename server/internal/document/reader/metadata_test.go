package reader_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/document/documenttest"
	"daymark/server/internal/document/reader"
)

func buildPNGWithChunk(t *testing.T, chunkType string, payload []byte) []byte {
	t.Helper()
	const headerBytes = 33
	plain := encodePNG(t, documenttest.DrawPage(t))
	body := slices.Concat([]byte(chunkType), payload)
	length := binary.BigEndian.AppendUint32(nil, uint32(len(payload)))
	checksum := binary.BigEndian.AppendUint32(nil, crc32.ChecksumIEEE(body))
	return slices.Concat(plain[:headerBytes], length, body, checksum, plain[headerBytes:])
}

func TestStripLocationKeepsPixels(t *testing.T) {
	xmp := `<rdf:RDF><rdf:Description exif:GPSLatitude="` + documenttest.Latitude + `"/></rdf:RDF>`
	photo := documenttest.BuildRotatedPhoto(t, documenttest.DrawPage(t))
	cases := map[string][]byte{
		"JPEG with EXIF":      photo,
		"JPEG with later XMP": slices.Concat(photo, []byte(xmp)),
		"PNG with EXIF":       buildPNGWithChunk(t, "eXIf", documenttest.BuildExif(binary.LittleEndian)),
		"PNG with text":       buildPNGWithChunk(t, "tEXt", []byte("Location\x00"+documenttest.Latitude)),
	}
	for name, data := range cases {
		t.Run(name, func(t *testing.T) {
			expected, _, err := image.Decode(bytes.NewReader(data))
			require.NoError(t, err)

			stripped := reader.StripLocation(data)

			assert.False(t, bytes.Contains(stripped, []byte(documenttest.Latitude)))
			actual, _, err := image.Decode(bytes.NewReader(stripped))
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestStripLocationAcceptsTruncatedExif(t *testing.T) {
	exif := documenttest.BuildExif(binary.BigEndian)
	for length := range len(exif) {
		assert.Len(t, reader.StripLocation(slices.Clone(exif[:length])), length)
	}
}
