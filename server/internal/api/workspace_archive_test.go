package api_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/testutil"
)

func createZip(t *testing.T, contentsByPath map[string]string) []byte {
	var output bytes.Buffer
	writer := zip.NewWriter(&output)
	for path, content := range contentsByPath {
		entry, err := writer.CreateHeader(&zip.FileHeader{Name: path})
		require.NoError(t, err)
		_, err = io.WriteString(entry, content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return output.Bytes()
}

func (d *device) exportWorkspace() map[string]string {
	response := d.Do(d.t, http.MethodGet, "/export", nil)
	response.RequireSuccess(d.t)
	reader, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(d.t, err)
	contentsByPath := map[string]string{}
	for _, file := range reader.File {
		content, err := fs.ReadFile(reader, file.Name)
		require.NoError(d.t, err)
		contentsByPath[file.Name] = string(content)
	}
	return contentsByPath
}

// importFiles waits for the import and returns the whole workspace.
func (d *device) importFiles(contentsByPath map[string]string) (state openapi.Changes) {
	d.Upload(d.t, "/imports/"+uuid.NewString(), "notes.zip", createZip(d.t, contentsByPath)).RequireSuccess(d.t)
	testutil.WaitUntil(d.t, "the import is done", func() bool {
		state = d.pullChanges("")
		return state.Imports[0].ProcessState == openapi.ProcessStateDone
	})
	return state
}

func removeBlockIDs(html string) string {
	return regexp.MustCompile(` data-id="[^"]*"`).ReplaceAllString(html, "")
}

func startTwoAccounts(t *testing.T) (first, second *device) {
	t.Parallel()
	server := apitest.NewServer(t)
	return newDevice(t, server.SignIn(t)), newDevice(t, server.SignIn(t))
}

func TestNoteSurvivesExportThenImportUnchanged(t *testing.T) {
	source, target := startTwoAccounts(t)
	entity := source.createEntity("project", "harbor")
	link := `<span data-type="mention" data-entity-id="` + entity.ID.String() + `">harbor</span>`
	html := renderParagraph("a", "two  spaces, *stars*, "+link+" ") + renderParagraph("b", "") + renderCheckbox("c", "a&lt;b", true)
	source.replaceNote(noteDate, html)

	state := target.importFiles(source.exportWorkspace())

	assert.Equal(t, html, target.getNote(noteDate).ContentHTML)
	require.Len(t, state.Entities, 1)
	assert.Equal(t, entity.ID, state.Entities[0].ID)
}

func TestNoteOfOverAMegabyteSurvivesExportThenImport(t *testing.T) {
	source, target := startTwoAccounts(t)
	html := renderParagraph("a", strings.Repeat("漢", 400_000))
	source.replaceNote(noteDate, html)

	target.importFiles(source.exportWorkspace())

	assert.Len(t, target.getNote(noteDate).ContentHTML, len(html))
}

func TestImportOfAnExportDoesNotListItsDataFiles(t *testing.T) {
	source, target := startTwoAccounts(t)
	source.replaceNote(noteDate, renderParagraph("a", "first"))
	files := map[string]string{"data/tasks.json": "[]"}
	for path, content := range source.exportWorkspace() {
		files["Daymark export/"+path] = content
	}

	state := target.importFiles(files)

	assert.Equal(t, []openapi.SkippedFile{{Path: "data/tasks.json", Reason: openapi.SkipReasonNotDailyNote}}, state.Imports[0].SkippedFiles)
}

func TestMarkdownEditedAfterExportIsImportedAsEdited(t *testing.T) {
	source, target := startTwoAccounts(t)
	source.replaceNote(noteDate, renderParagraph("a", "first"))
	files := source.exportWorkspace()
	files["notes/"+noteDate+".md"] += "\nsecond\n"

	target.importFiles(files)

	assert.Equal(t, "<p>first</p><p>second</p>", removeBlockIDs(target.getNote(noteDate).ContentHTML))
}

func TestExportHoldsRecordsAndOriginalFiles(t *testing.T) {
	phone := startDevice(t)
	phone.createTask(jsonObject{"title": "Pay rent"})
	id, createdAt := uuid.NewString(), "2020-03-04T10:00:00Z"
	phone.sendEdit(http.MethodPut, "/meetings/"+id, jsonObject{"title": "Kick-off", "startedAt": createdAt}).RequireSuccess(t)
	phone.sendEdit(http.MethodPut, "/documents/"+id, jsonObject{"title": "../Lease: 2", "kind": "shared", "updatedAt": createdAt}).RequireSuccess(t)
	phone.Upload(t, "/documents/"+id+"/file", "lease.txt", []byte("Signed.")).RequireSuccess(t)

	files := phone.exportWorkspace()

	assert.Contains(t, files["data/tasks.json"], `"title":"Pay rent"`)
	assert.JSONEq(t, "[]", files["data/digests.json"])
	assert.Equal(t, "# Kick-off\n\n2020-03-04 10:00 UTC\n\n", files["meetings/2020-03-04-Kick-off-"+id+".md"])
	assert.Equal(t, "Signed.", files["documents/2020-03-04-Lease-2-"+id+"-original.txt"])
}

func TestArchivesAsPeopleMakeThemGiveTheCleanResult(t *testing.T) {
	phone := startDevice(t)
	notes := map[string]string{
		"2020-01-01.md":                  "# Plan\n\n- one\n",
		"vault/journals/2020_01_02.MD":   "# Plan\r\n\r\n- one\r\n",
		`Calendar\20200103.txt`:          "\ufeff---\r\ntags: [daily]\r\n---\r\n# Plan\r\n- one",
		"./2020-01-04.markdown":          "# Plan\n- one\n  collapsed:: true\n",
		"2020-01-05.md":                  "\xff\xfe#\x00 \x00P\x00l\x00a\x00n\x00\n\x00-\x00 \x00o\x00n\x00e\x00",
		"2020-01-07 Tuesday.md":          "# Plan\n- one",
		"2020.01.08-wed.md":              "# Plan\n- one",
		"2020-01-09.md.txt":              "# Plan\n- one",
		"__MACOSX/vault/._2020-01-06.md": "\x00\x05",
		"vault/.DS_Store":                "\x00",
		"vault/":                         "",
	}

	state := phone.importFiles(notes)

	assert.Empty(t, state.Imports[0].SkippedFiles)
	require.Len(t, state.Notes, 8)
	for _, note := range state.Notes {
		assert.Equal(t, "<h1>Plan</h1><ul><li><p>one</p></li></ul>", removeBlockIDs(note.ContentHTML), note.Date)
	}
}

func TestImportListsWhatItSkippedAndWhy(t *testing.T) {
	phone := startDevice(t)
	existing := phone.replaceNote(noteDate, renderParagraph("a", "mine"))

	state := phone.importFiles(map[string]string{
		noteDate + ".md": "theirs", "2020-01-01.md": "kept", "copy/2020-01-01.md": "copy", "2020-02-30.md": "no such day",
		"2020-01-02.md": "- \n", "2020-01-03.md": "caf\xe9", "2020-01-04.md": strings.Repeat("x", 1_000_001), ".trash/2020-01-05.md": "old",
	})

	assert.ElementsMatch(t, []openapi.SkippedFile{
		{Path: noteDate + ".md", Reason: openapi.SkipReasonNoteExists},
		{Path: "copy/2020-01-01.md", Reason: openapi.SkipReasonDuplicateDate},
		{Path: "2020-02-30.md", Reason: openapi.SkipReasonNotDailyNote},
		{Path: ".trash/2020-01-05.md", Reason: openapi.SkipReasonNotDailyNote},
		{Path: "2020-01-02.md", Reason: openapi.SkipReasonEmpty},
		{Path: "2020-01-03.md", Reason: openapi.SkipReasonNotText},
		{Path: "2020-01-04.md", Reason: openapi.SkipReasonTooLarge},
	}, state.Imports[0].SkippedFiles)
	assert.Equal(t, existing, phone.getNote(noteDate))
}

func TestImportFillsAtlasWithoutOldTasks(t *testing.T) {
	phone := startDevice(t)
	files := map[string]string{time.Now().UTC().Format("2006-01-02.md"): "- [ ] Buy stamps"}
	const oldNoteCount = 120
	for index := range oldNoteCount {
		files[time.Date(2020, 1, 1+index, 0, 0, 0, 0, time.UTC).Format("2006-01-02.md")] = "Met Ana Ruiz.\n\n- [ ] Water plants"
	}

	state := phone.importFiles(files)

	assert.Equal(t, oldNoteCount+1, state.Imports[0].ImportedCount)
	assert.Len(t, state.Entities, 1)
	assert.Len(t, state.Mentions, oldNoteCount)
	assert.Equal(t, []string{"Buy stamps"}, listTaskTitles(state.Tasks))
}

func TestUnusableArchiveIsRefusedAtUpload(t *testing.T) {
	phone := startDevice(t)
	manyFiles := map[string]string{}
	for index := range 50_001 {
		manyFiles[strconv.Itoa(index)] = ""
	}
	complete := createZip(t, map[string]string{"2020-01-01.md": "text"})
	const bzip2Method = 12
	var bzip2Archive bytes.Buffer
	writer := zip.NewWriter(&bzip2Archive)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: "2020-01-01.md", Method: bzip2Method})
	require.NoError(t, errors.Join(err, writer.Close()))
	cases := map[string]struct {
		content  []byte
		expected openapi.ErrorCode
	}{
		"not a zip":         {[]byte("# Notes"), openapi.ErrorCodeUnsupportedFile},
		"truncated":         {complete[:len(complete)-10], openapi.ErrorCodeUnsupportedFile},
		"other compression": {bzip2Archive.Bytes(), openapi.ErrorCodeUnsupportedFile},
		"too many entries":  {createZip(t, manyFiles), openapi.ErrorCodeTooLarge},
	}
	for name, testCase := range cases {
		response := phone.Upload(t, "/imports/"+uuid.NewString(), "notes.zip", testCase.content)

		assert.Equal(t, testCase.expected, response.GetErrorCode(t), name)
	}
}
