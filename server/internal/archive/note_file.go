package archive

import (
	"archive/zip"
	"encoding/json"
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/notehtml"
	"daymark/server/internal/workspace"
)

const (
	// maxParsedMarkdownBytes bounds the parser's work. Only an exported note, which is not parsed, may be larger.
	maxParsedMarkdownBytes = 1_000_000
	maxMarkdownBytes       = utf8.UTFMax * workspace.MaxRichTextLength
	maxSidecarBytes        = 2 * maxMarkdownBytes
	// maxEditorHTMLLength is the length up to which the editor lets a note grow.
	maxEditorHTMLLength = 500_000
)

var (
	lineEndPattern = regexp.MustCompile(`\r+\n?`)
	// frontMatterPattern needs a key on the first line, so that text between two rules is kept.
	frontMatterPattern = regexp.MustCompile(`(?s)\A\s*---[ \t]*\n(?:[\w-][\w -]*:.*?\n)??(?:---|\.\.\.)[ \t]*(?:\n|\z)`)
	// logseqPropertyPattern matches the properties that Logseq adds by itself and never shows.
	logseqPropertyPattern = regexp.MustCompile(`(?m)^[ \t]*(?:id:: [0-9a-f-]{36}|collapsed:: true)[ \t]*(?:\n|\z)`)

	errNotText = errors.New("not UTF-8, or UTF-16 with a byte order mark")
)

// noteFile is an entry that has been read. It has either html or a skipReason.
type noteFile struct {
	entry
	html           string
	linkedEntities []linkedEntity
	skipReason     openapi.SkipReason
}

func readNoteFile(source entry) noteFile {
	result := noteFile{entry: source}
	result.skipReason = result.readContent()
	return result
}

func (f *noteFile) readContent() openapi.SkipReason {
	if f.date.IsZero() {
		return openapi.SkipReasonNotDailyNote
	}
	if f.file.UncompressedSize64 > maxMarkdownBytes {
		return openapi.SkipReasonTooLarge
	}
	markdown, err := readText(f.file)
	if err != nil {
		return openapi.SkipReasonNotText
	}
	var blocks []notehtml.Block
	exported, isExact := f.readSidecar(markdown)
	switch {
	case isExact:
		blocks, err = notehtml.Parse(exported.Note.ContentHTML)
		f.linkedEntities = exported.LinkedEntities
	case len(markdown) > maxParsedMarkdownBytes:
		return openapi.SkipReasonTooLarge
	default:
		blocks, err = notehtml.ParseMarkdown(removeMetadata(normalizeText(markdown)))
	}
	f.html = notehtml.Render(blocks)
	switch length := utf8.RuneCountInString(f.html); {
	case err != nil, length > workspace.MaxRichTextLength, !isExact && length > maxEditorHTMLLength:
		return openapi.SkipReasonTooLarge
	case !slices.ContainsFunc(blocks, notehtml.Block.HasText):
		return openapi.SkipReasonEmpty
	}
	return ""
}

// readSidecar reports isExact if the entry has a readable sidecar that was exported with markdown.
func (f *noteFile) readSidecar(markdown string) (exported sidecar, isExact bool) {
	if f.sidecarFile == nil || f.sidecarFile.UncompressedSize64 > maxSidecarBytes {
		return exported, false
	}
	encoded, err := readText(f.sidecarFile)
	isReadable := err == nil && json.Unmarshal([]byte(encoded), &exported) == nil
	return exported, isReadable && exported.MarkdownSHA256 == hashMarkdown(markdown)
}

// readText reads no more than the declared size of file, which archive/zip enforces.
func readText(file *zip.File) (string, error) {
	reader, err := file.Open()
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(transform.NewReader(reader, unicode.BOMOverride(transform.Nop)))
	if err == nil && (!utf8.Valid(content) || slices.Contains(content, 0)) {
		err = errNotText
	}
	return string(content), errors.Join(err, reader.Close())
}

func normalizeText(text string) string {
	return strings.TrimRight(lineEndPattern.ReplaceAllString(norm.NFC.String(text), "\n"), "\n") + "\n"
}

func removeMetadata(markdown string) string {
	return logseqPropertyPattern.ReplaceAllString(frontMatterPattern.ReplaceAllString(markdown, ""), "")
}
