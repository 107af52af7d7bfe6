package reader

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/gif" // Registers the decoder, as do the other blank imports.
	"image/jpeg"
	_ "image/png"
	"os"

	_ "golang.org/x/image/bmp"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
	"golang.org/x/image/tiff"
	_ "golang.org/x/image/webp"
)

const (
	// maxRecognitionPixels is an A4 page at 400 dpi; more only slows Tesseract down.
	maxRecognitionPixels = 16_000_000
	thumbnailQuality     = 80
)

func readImage(ctx context.Context, path string) (Content, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return Content{}, fmt.Errorf("read image: %w", err)
	}
	return readEncodedImage(ctx, data, readOrientation(data))
}

func readEncodedImage(ctx context.Context, data []byte, orientation uint16) (Content, error) {
	decoded, err := decodeImage(data)
	if err != nil {
		return Content{}, err
	}
	upright := drawUpright(decoded, orientation)
	thumbnail, err := encodeThumbnail(upright)
	if err != nil {
		return Content{}, err
	}
	var page bytes.Buffer
	if err := tiff.Encode(&page, convertToGray(straightenPage(upright)), nil); err != nil {
		return Content{}, fmt.Errorf("encode page: %w", err)
	}
	text, err := recognizeText(ctx, page.Bytes(), globalThreshold, localThreshold)
	return Content{Text: text, Thumbnail: thumbnail}, err
}

func decodeImage(data []byte) (image.Image, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(data))
	if errors.Is(err, image.ErrFormat) {
		return nil, ErrUnsupportedType
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	if float64(header.Width)*float64(header.Height) > MaxPixelCount {
		return nil, ErrTooManyPixels
	}
	decoded, _, err := image.Decode(bytes.NewReader(data))
	if _, isUnsupported := errors.AsType[tiff.UnsupportedError](err); isUnsupported {
		return nil, fmt.Errorf("%w: %w", ErrUnsupportedType, err)
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	if decoded.Bounds().Empty() {
		return nil, ErrUnreadable
	}
	return decoded, nil
}

// drawUpright applies an EXIF orientation to source, over white and within maxRecognitionPixels.
func drawUpright(source image.Image, orientation uint16) *image.RGBA {
	bounds := source.Bounds()
	scale := 1.0
	if bounds.Dx()*bounds.Dy() > maxRecognitionPixels {
		scale = 0.5 // MaxPixelCount is four times maxRecognitionPixels.
	}
	width, height := float64(bounds.Dx())*scale, float64(bounds.Dy())*scale
	matrices := map[uint16]f64.Aff3{
		1: {scale, 0, 0, 0, scale, 0},
		2: {-scale, 0, width, 0, scale, 0},
		3: {-scale, 0, width, 0, -scale, height},
		4: {scale, 0, 0, 0, -scale, height},
		5: {0, scale, 0, scale, 0, 0},
		6: {0, -scale, height, scale, 0, 0},
		7: {0, -scale, height, -scale, 0, width},
		8: {0, scale, 0, -scale, 0, width},
	}
	if orientation >= 5 {
		width, height = height, width
	}
	upright := image.NewRGBA(image.Rect(0, 0, max(int(width), 1), max(int(height), 1)))
	draw.Draw(upright, upright.Bounds(), image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Transform(upright, matrices[orientation], source, bounds, draw.Over, nil)
	return upright
}

func encodeThumbnail(source *image.RGBA) ([]byte, error) {
	size := source.Bounds().Size()
	if longSide := max(size.X, size.Y); longSide > thumbnailSidePixels {
		size = size.Mul(thumbnailSidePixels).Div(longSide)
	}
	thumbnail := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.BiLinear.Scale(thumbnail, thumbnail.Bounds(), source, source.Bounds(), draw.Src, nil)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, thumbnail, &jpeg.Options{Quality: thumbnailQuality}); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}

func convertToGray(source *image.RGBA) *image.Gray {
	gray := image.NewGray(source.Bounds())
	draw.Draw(gray, gray.Bounds(), source, image.Point{}, draw.Src)
	return gray
}
