// Package documenttest builds the files that tests upload as documents.
package documenttest

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/image/draw"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

// Latitude is the content of the GPS field that BuildExif writes.
const Latitude = "latitude-of-the-home-24B"

// DrawPage prints lines on a landscape page that darkens to the right, as under a lamp.
func DrawPage(t *testing.T, lines ...string) *image.Gray {
	t.Helper()
	typeface, err := opentype.Parse(goregular.TTF)
	require.NoError(t, err)
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: 36, DPI: 72})
	require.NoError(t, err)
	page := image.NewGray(image.Rect(0, 0, 1400, 600))
	for x := range page.Rect.Dx() {
		paper := image.NewUniform(color.Gray{Y: uint8(245 - x/10)})
		draw.Draw(page, image.Rect(x, 0, x+1, page.Rect.Dy()), paper, image.Point{}, draw.Src)
	}
	for index, line := range lines {
		drawer := font.Drawer{Dst: page, Src: image.Black, Face: face, Dot: fixed.P(80, 120+54*index)}
		drawer.DrawString(line)
	}
	return page
}

// BuildRotatedPhoto returns page as a camera held upright saves it: a JPEG whose
// pixels lie on their side, with an EXIF orientation and a GPS position.
func BuildRotatedPhoto(t *testing.T, page *image.Gray) []byte {
	t.Helper()
	width, height := page.Rect.Dx(), page.Rect.Dy()
	rotated := image.NewGray(image.Rect(0, 0, height, width))
	for x := range width {
		for y := range height {
			rotated.SetGray(y, width-1-x, page.GrayAt(x, y))
		}
	}
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, rotated, nil))
	payload := slices.Concat([]byte("Exif\x00\x00"), BuildExif(binary.BigEndian))
	marker := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(encoded.Bytes()[:2], marker, payload, encoded.Bytes()[2:])
}

// BuildExif returns a TIFF structure with orientation 6 (turn clockwise) and Latitude.
func BuildExif(order binary.ByteOrder) []byte {
	var exif bytes.Buffer
	exif.WriteString(map[binary.ByteOrder]string{binary.BigEndian: "MM", binary.LittleEndian: "II"}[order])
	for _, fields := range [][]any{
		{uint16(42), uint32(8), uint16(2)},
		{uint16(0x0112), uint16(3), uint32(1), uint16(6), uint16(0)},
		{uint16(0x8825), uint16(4), uint32(1), uint32(38), uint32(0)},
		{uint16(1), uint16(2), uint16(5), uint32(3), uint32(56), uint32(0)},
	} {
		for _, field := range fields {
			_ = binary.Write(&exif, order, field) // A bytes.Buffer accepts every write.
		}
	}
	exif.WriteString(Latitude)
	return exif.Bytes()
}

// BuildTextPDF returns a PDF with one line of text on each page.
func BuildTextPDF(pageTexts ...string) []byte {
	var contents []string
	for _, text := range pageTexts {
		contents = append(contents, fmt.Sprintf("BT /F 12 Tf 40 250 Td (%s) Tj ET", text))
	}
	return buildPDF(contents)
}

// BuildScannedPDF returns a PDF whose only page is a picture without a text layer.
func BuildScannedPDF(page *image.Gray) []byte {
	return buildPDF([]string{fmt.Sprintf("700 0 0 300 0 0 cm BI /W %d /H %d /BPC 8 /CS /G /F /AHx ID %x> EI",
		page.Rect.Dx(), page.Rect.Dy(), page.Pix)})
}

func buildPDF(pageContents []string) []byte {
	objects := []string{"<</Type/Catalog/Pages 2 0 R>>", ""}
	var pageReferences []string
	for _, content := range pageContents {
		pageReferences = append(pageReferences, fmt.Sprintf("%d 0 R", len(objects)+1))
		objects = append(objects,
			fmt.Sprintf("<</Type/Page/Parent 2 0 R/MediaBox[0 0 700 300]/Contents %d 0 R"+
				"/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>", len(objects)+2),
			fmt.Sprintf("<</Length %d>>\nstream\n%s\nendstream", len(content), content))
	}
	objects[1] = fmt.Sprintf("<</Type/Pages/Count %d/Kids[%s]>>", len(pageContents), strings.Join(pageReferences, " "))
	file := []byte("%PDF-1.4\n")
	table := fmt.Sprintf("xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		table += fmt.Sprintf("%010d 00000 n \n", len(file))
		file = fmt.Appendf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(file, "%strailer\n<</Size %d/Root 1 0 R>>\nstartxref\n%d\n%%%%EOF\n", table, len(objects)+1, len(file))
}
