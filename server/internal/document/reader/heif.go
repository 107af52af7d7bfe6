package reader

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
)

// heifImagePattern matches the line of heif-info that describes one top-level image.
var heifImagePattern = regexp.MustCompile(`(?m)^image: (\d+)x(\d+) \(id=\d+\)(, primary)?`)

// readHEIF reads a HEIC photo through libheif's optional programs. A failure of theirs does not
// mean a damaged file: releases before 1.18 refuse valid photos from iOS 18.
func readHEIF(ctx context.Context, path string) (Content, error) {
	data, err := convertHEIFToJPEG(ctx, path)
	if errors.Is(err, exec.ErrNotFound) || errors.Is(err, ErrUnreadable) {
		return Content{}, fmt.Errorf("%w: %s", ErrUnsupportedType, err.Error())
	}
	if err != nil {
		return Content{}, err
	}
	// heif-convert has applied the rotation, and may still copy the EXIF orientation.
	return readEncodedImage(ctx, data, uprightOrientation)
}

func convertHEIFToJPEG(ctx context.Context, path string) (_ []byte, err error) {
	primaryName, err := getPrimaryOutputName(ctx, path)
	if err != nil {
		return nil, err
	}
	outputDirectory, err := os.MkdirTemp("", "daymark-heif-")
	if err != nil {
		return nil, fmt.Errorf("create the output directory of heif-convert: %w", err)
	}
	defer func() { err = errors.Join(err, os.RemoveAll(outputDirectory)) }()
	if _, err := runProgram(ctx, nil, "heif-convert", path, filepath.Join(outputDirectory, "image.jpg")); err != nil {
		return nil, err
	}
	return os.ReadFile(filepath.Join(outputDirectory, primaryName))
}

// getPrimaryOutputName returns the file to which heif-convert writes the primary image. Since it
// decodes every image of the file, their pixels count towards MaxPixelCount together.
func getPrimaryOutputName(ctx context.Context, path string) (string, error) {
	info, err := runProgram(ctx, nil, "heif-info", path)
	if err != nil {
		return "", err
	}
	images := heifImagePattern.FindAllStringSubmatch(string(info), -1)
	name, pixelCount := "image.jpg", 0.0
	for index, image := range images {
		width, widthErr := strconv.ParseFloat(image[1], 64)
		height, heightErr := strconv.ParseFloat(image[2], 64)
		if pixelCount += width * height; widthErr != nil || heightErr != nil || pixelCount > MaxPixelCount {
			return "", ErrTooManyPixels
		}
		if isPrimary := image[3] != ""; isPrimary && len(images) > 1 {
			name = fmt.Sprintf("image-%d.jpg", index+1)
		}
	}
	return name, nil
}
