package reader

import (
	"context"
	"regexp"
	"strconv"
	"strings"
)

const (
	// scanSidePixels renders an A4 page at about 260 dpi, whatever size the page claims.
	scanSidePixels = 3000
	// minTextLayerWordCount is more than a scanner's stamp or a page number.
	minTextLayerWordCount = 5
)

var pageCountPattern = regexp.MustCompile(`(?m)^Pages:\s+(\d+)$`)

func readPDF(ctx context.Context, path string) (Content, error) {
	pageCount, err := countPages(ctx, path)
	if err != nil {
		return Content{}, err
	}
	if pageCount > MaxPageCount {
		return Content{}, ErrTooLong
	}
	thumbnail, err := renderPage(ctx, path, 1, thumbnailSidePixels, "-jpeg")
	if err != nil {
		return Content{}, err
	}
	textLayer, err := runProgram(ctx, nil, "pdftotext", "-enc", "UTF-8", path, "-")
	if err != nil {
		return Content{}, err
	}
	pages := strings.Split(string(textLayer), "\f")
	for index := range min(pageCount, len(pages)) {
		if pages[index], err = readPage(ctx, path, index+1, pages[index]); err != nil {
			return Content{}, err
		}
	}
	return Content{Text: strings.Join(pages, "\n\n"), Thumbnail: thumbnail}, nil
}

func countPages(ctx context.Context, path string) (int, error) {
	info, err := runProgram(ctx, nil, "pdfinfo", path)
	if err != nil {
		return 0, err
	}
	// The last match, because the title and other fields from the file are printed first.
	matches := pageCountPattern.FindAllSubmatch(info, -1)
	if matches == nil {
		return 0, ErrUnreadable
	}
	return strconv.Atoi(string(matches[len(matches)-1][1]))
}

// readPage returns a page's text layer, or its recognised text if the page is a scan.
func readPage(ctx context.Context, path string, pageNumber int, textLayer string) (string, error) {
	wordCount := len(strings.Fields(textLayer))
	if wordCount >= minTextLayerWordCount {
		return UnwrapLines(textLayer), nil
	}
	scan, err := renderPage(ctx, path, pageNumber, scanSidePixels, "-gray")
	if err != nil {
		return "", err
	}
	recognized, err := recognizeText(ctx, scan, localThreshold)
	if len(strings.Fields(recognized)) <= wordCount {
		return textLayer, err
	}
	return recognized, err
}

func renderPage(ctx context.Context, path string, pageNumber, sidePixels int, formatFlag string) ([]byte, error) {
	page := strconv.Itoa(pageNumber)
	return runProgram(ctx, nil, "pdftoppm", formatFlag, "-f", page, "-l", page, "-scale-to", strconv.Itoa(sidePixels), path)
}
