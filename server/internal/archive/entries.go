package archive

import (
	"archive/zip"
	"cmp"
	"errors"
	"fmt"
	"io"
	"os"
	"path"
	"regexp"
	"slices"
	"strings"
	"time"

	"daymark/server/internal/apperror"
)

// MaxArchiveBytes is the size limit of an uploaded zip.
const MaxArchiveBytes = 500_000_000

const (
	maxEntryCount = 50_000
	// maxDirectoryBytes bounds the memory that the zip's list of entries takes before they can be counted.
	maxDirectoryBytes = 16 << 20
	maxTotalNoteBytes = 200_000_000
	maxPathLength     = 300
	encryptedFlag     = 0x1
)

var (
	dailyNotePattern = regexp.MustCompile(`(?i)^(\d{4})[-_.]?(\d{2})[-_.]?(\d{2})` +
		`([-_ ,]+(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)?\.(md|markdown|txt|md\.txt)$`)
	metadataPattern = regexp.MustCompile(`(?i)(^|/)(__MACOSX/|\.obsidian/|\.git/|\.[^/]*$|Thumbs\.db$|desktop\.ini$)`)
	// backupPattern matches the directories where editors keep deleted notes and old versions.
	backupPattern = regexp.MustCompile(`(?i)(^|/)(\.[^/.][^/]*|@Trash|logseq/(bak|version-files))/`)

	errTooManyEntries = apperror.TooLarge("the archive has more than %d entries", maxEntryCount)
)

// entry is a file of an archive.
type entry struct {
	path string
	file *zip.File
	// date is zero unless the file is a daily note.
	date time.Time
	// isRepeatedDate is set if an earlier entry has the same date.
	isRepeatedDate bool
	sidecarFile    *zip.File
}

// budgetedReader fails once it has read remainingBytes, until isUnlimited is set.
type budgetedReader struct {
	io.ReaderAt
	remainingBytes int
	isUnlimited    bool
}

func (r *budgetedReader) ReadAt(buffer []byte, offset int64) (int, error) {
	if r.remainingBytes -= len(buffer); r.remainingBytes < 0 && !r.isUnlimited {
		return 0, errTooManyEntries
	}
	return r.ReaderAt.ReadAt(buffer, offset)
}

// useEntries passes the entries of the zip at filePath to use, in an order that depends only on the zip.
func useEntries(filePath string, use func(entries []entry) error) error {
	file, err := os.Open(filePath)
	if err != nil {
		return fmt.Errorf("open archive: %w", err)
	}
	defer func() { _ = file.Close() }() // Closing a file that was only read loses nothing.
	info, err := file.Stat()
	if err != nil {
		return fmt.Errorf("read the size of the archive: %w", err)
	}
	source := &budgetedReader{ReaderAt: file, remainingBytes: maxDirectoryBytes}
	reader, err := zip.NewReader(source, info.Size())
	if errors.Is(err, errTooManyEntries) || err == nil && len(reader.File) > maxEntryCount {
		return errTooManyEntries
	}
	if err != nil {
		return apperror.Unsupported("the file is not a complete zip archive")
	}
	source.isUnlimited = true
	entries := listEntries(reader.File)
	if err := checkNotes(entries); err != nil {
		return err
	}
	return use(entries)
}

// listEntries sorts by date, and among equal dates puts the least nested file first.
func listEntries(files []*zip.File) []entry {
	var entries []entry
	filesByPath := map[string]*zip.File{}
	for _, file := range files {
		filePath := cleanPath(file.Name)
		if !strings.HasSuffix(filePath, "/") && !metadataPattern.MatchString(filePath) {
			entries, filesByPath[filePath] = append(entries, entry{path: filePath, file: file, date: parseNoteDate(filePath)}), file
		}
	}
	slices.SortStableFunc(entries, func(left, right entry) int {
		return cmp.Or(left.date.Compare(right.date),
			cmp.Compare(strings.Count(left.path, "/"), strings.Count(right.path, "/")), cmp.Compare(left.path, right.path))
	})
	isSidecar := map[*zip.File]bool{}
	for index := range entries {
		if current := &entries[index]; !current.date.IsZero() {
			current.isRepeatedDate = index > 0 && entries[index-1].date.Equal(current.date)
			current.sidecarFile = filesByPath[getSidecarPath(current.path)]
			isSidecar[current.sidecarFile] = true
		}
	}
	return slices.DeleteFunc(entries, func(candidate entry) bool {
		return isSidecar[candidate.file] || isExportData(candidate.path, filesByPath)
	})
}

// isExportData reports whether filePath is one of the data/*.json files of an export.
func isExportData(filePath string, filesByPath map[string]*zip.File) bool {
	exportDirectory, _ := path.Split(path.Dir(filePath))
	return path.Base(path.Dir(filePath)) == dataDirectory && path.Ext(filePath) == ".json" &&
		filesByPath[exportDirectory+accountPath] != nil
}

// cleanPath returns name with forward slashes, as text that PostgreSQL can store. It is never opened.
func cleanPath(name string) string {
	characters := []rune(strings.NewReplacer(`\`, "/", "\x00", "\uFFFD").Replace(name))
	return string(characters[max(0, len(characters)-maxPathLength):])
}

func parseNoteDate(filePath string) time.Time {
	match := dailyNotePattern.FindStringSubmatch(path.Base(filePath))
	if match == nil || backupPattern.MatchString(filePath) {
		return time.Time{}
	}
	date, err := time.Parse("20060102", match[1]+match[2]+match[3])
	// Eight digits outside these years are more likely a serial number than a date.
	if err != nil || date.Year() < 1900 || date.Year() > 2200 {
		return time.Time{}
	}
	return date
}

func checkNotes(entries []entry) error {
	var totalBytes uint64
	for _, candidate := range entries {
		if candidate.date.IsZero() {
			continue
		}
		if candidate.file.Flags&encryptedFlag != 0 {
			return apperror.Unsupported("the archive is protected by a password")
		}
		if method := candidate.file.Method; method != zip.Store && method != zip.Deflate {
			return apperror.Unsupported("the archive uses compression method %d; only deflate is supported", method)
		}
		for _, file := range []*zip.File{candidate.file, candidate.sidecarFile} {
			if file != nil && file.UncompressedSize64 <= maxSidecarBytes {
				totalBytes += file.UncompressedSize64
			}
		}
	}
	if totalBytes > maxTotalNoteBytes {
		return apperror.TooLarge("the notes in the archive hold %d bytes; the limit is %d", totalBytes, maxTotalNoteBytes)
	}
	return nil
}
