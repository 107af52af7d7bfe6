// Package reader reads the text and draws the thumbnail of a document's file:
// images through Tesseract, PDFs through Poppler, and plain text or Markdown.
package reader

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"strings"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
)

// Limits on what is read. A file over one of them is refused before any recognition.
const (
	MaxPixelCount     = 64_000_000
	MaxPageCount      = 100
	MaxCharacterCount = 500_000
)

const thumbnailSidePixels = 512

// Reasons why a file's text is not read.
var (
	ErrUnsupportedType = errors.New("file type is not supported")
	ErrUnreadable      = errors.New("file is damaged or encrypted")
	ErrTooManyPixels   = fmt.Errorf("image has more than %d pixels", MaxPixelCount)
	ErrTooLong         = fmt.Errorf("file has more than %d pages or %d characters", MaxPageCount, MaxCharacterCount)
)

// Content is what a file yields.
type Content struct {
	Text string
	// Thumbnail is a JPEG, or nil for a text file.
	Thumbnail []byte
}

// CheckPrerequisites names every required program that is missing.
func CheckPrerequisites() error {
	var failures []error
	for _, program := range []string{"tesseract", "pdfinfo", "pdftotext", "pdftoppm"} {
		_, err := exec.LookPath(program)
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// DetectMimeType identifies the file at path by its content, since the type that
// a device declares is often wrong. Every kind of text counts as text/plain, so
// that a stored file is never served as a page or a script.
func DetectMimeType(path string) (string, error) {
	detected, err := mimetype.DetectFile(path)
	if err != nil {
		return "", fmt.Errorf("detect file type: %w", err)
	}
	for ancestor := detected; ancestor != nil && !detected.Is("text/rtf"); ancestor = ancestor.Parent() {
		if ancestor.Is("text/plain") {
			return "text/plain", nil
		}
	}
	return detected.String(), nil
}

// ReadFile reads the file at the absolute path, whose type DetectMimeType gave.
func ReadFile(ctx context.Context, path, mimeType string) (Content, error) {
	var content Content
	var err error
	switch {
	case mimeType == "application/pdf":
		content, err = readPDF(ctx, path)
	case mimeType == "text/plain":
		content, err = readTextFile(path)
	case mimeType == "image/heic", mimeType == "image/heif":
		content, err = readHEIF(ctx, path)
	case strings.HasPrefix(mimeType, "image/"):
		content, err = readImage(ctx, path)
	default:
		err = fmt.Errorf("%w: %s", ErrUnsupportedType, mimeType)
	}
	if err != nil {
		return Content{}, err
	}
	content.Text = cleanText(content.Text)
	if utf8.RuneCountInString(content.Text) > MaxCharacterCount {
		return Content{}, ErrTooLong
	}
	return content, nil
}

// maxOutputBytes holds a rendered page, and stops a small PDF that expands to endless text.
const maxOutputBytes = 64 << 20

// runProgram returns a program's output. A failing exit status means that the file is at fault.
func runProgram(ctx context.Context, input io.Reader, program string, arguments ...string) ([]byte, error) {
	command := exec.CommandContext(ctx, program, arguments...)
	// Tesseract's OpenMP threads spin while they wait, which slows every other job.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	var output boundedBuffer
	command.Stdin, command.Stdout = input, &output
	err := command.Run()
	exitError, isExit := errors.AsType[*exec.ExitError](err)
	switch {
	case err == nil:
		return output.content.Bytes(), nil
	case ctx.Err() != nil:
		return nil, fmt.Errorf("run %s: %w", program, ctx.Err())
	case output.isFull:
		return nil, ErrTooLong
	case isExit && exitError.Exited():
		return nil, fmt.Errorf("%w: %s: %w", ErrUnreadable, program, err)
	default:
		return nil, fmt.Errorf("run %s: %w", program, err)
	}
}

type boundedBuffer struct {
	content bytes.Buffer
	isFull  bool
}

func (buffer *boundedBuffer) Write(data []byte) (int, error) {
	if buffer.content.Len()+len(data) > maxOutputBytes {
		buffer.isFull = true
		return 0, io.ErrShortWrite
	}
	return buffer.content.Write(data)
}
