package document_test

import (
	"bytes"
	"net/http"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/document"
	"daymark/server/internal/document/documenttest"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/testutil/prerequisite"
)

// createDocument returns the document's path in the API.
func createDocument(t *testing.T, client *apitest.Client, kind openapi.DocumentKind, text string) string {
	t.Helper()
	path := "/documents/" + uuid.NewString()
	client.Do(t, http.MethodPut, path, openapi.NewDocument{Title: "Page", Kind: kind, Text: &text, UpdatedAt: time.Now()}).RequireSuccess(t)
	return path
}

func getChanges(t *testing.T, client *apitest.Client) openapi.Changes {
	t.Helper()
	return apitest.Decode[openapi.Changes](t, client.Do(t, http.MethodGet, "/changes", nil))
}

// waitUntilProcessed returns the workspace once its only document is no longer pending.
func waitUntilProcessed(t *testing.T, client *apitest.Client) openapi.Changes {
	t.Helper()
	require.Eventually(t, func() bool {
		return getChanges(t, client).Documents[0].ProcessState != openapi.ProcessStatePending
	}, time.Minute, 25*time.Millisecond)
	return getChanges(t, client)
}

func listTaskTitles(changes openapi.Changes) []string {
	var titles []string
	for _, task := range changes.Tasks {
		titles = append(titles, task.Title)
	}
	return titles
}

func TestRotatedPhotoYieldsItsPeopleAndTasks(t *testing.T) {
	prerequisite.Require(t, reader.CheckPrerequisites())
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindPhoto, "")
	page := documenttest.DrawPage(t, "The site visit went well on Monday, when we met with Ana", "Ruiz.", "", "Need to order new signs.")

	client.Upload(t, path+"/file", "page.jpg", documenttest.BuildRotatedPhoto(t, page)).RequireSuccess(t)

	changes := waitUntilProcessed(t, client)
	require.Len(t, changes.Entities, 1)
	assert.Equal(t, "Ana Ruiz", changes.Entities[0].Name)
	assert.Equal(t, []string{"Order new signs"}, listTaskTitles(changes))
	assert.True(t, changes.Documents[0].File.HasThumbnail)
	assert.Equal(t, "image/jpeg", http.DetectContentType(client.Do(t, http.MethodGet, path+"/thumbnail", nil).Body))
}

func TestStoredPhotoHasNoLocation(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindPhoto, "")
	photo := documenttest.BuildRotatedPhoto(t, documenttest.DrawPage(t))

	client.Upload(t, path+"/file", "page.jpg", photo).RequireSuccess(t)

	stored := client.Do(t, http.MethodGet, path+"/file", nil).Body
	assert.Len(t, stored, len(photo))
	assert.False(t, bytes.Contains(stored, []byte(documenttest.Latitude)))
}

func TestTextYieldsTasksInEveryLayout(t *testing.T) {
	cases := map[string]string{
		"sentence": "Need to book the venue.",
		"indented": "Plan\n\n\tNeed to book the venue.",
		"bullet":   "• Need to book the venue",
		"checkbox": "# Plan\n- [ ] Book the venue\n- [x] Pay the deposit",
	}
	server := apitest.NewServer(t)
	for name, text := range cases {
		t.Run(name, func(t *testing.T) {
			client := server.SignIn(t)

			createDocument(t, client, openapi.DocumentKindShared, text)

			assert.Equal(t, []string{"Book the venue"}, listTaskTitles(waitUntilProcessed(t, client)))
		})
	}
}

func TestFileTextFollowsSharedCaption(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "Caption")

	client.Upload(t, path+"/file", "notes.txt", []byte("Body\r\n")).RequireSuccess(t)

	assert.Equal(t, "Caption\n\nBody", waitUntilProcessed(t, client).Documents[0].Text)
}

func TestCorrectedTextSurvivesReplayAndReprocessing(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "")
	original := []byte("Need to book the venue.")
	client.Upload(t, path+"/file", "notes.txt", original).RequireSuccess(t)
	waitUntilProcessed(t, client)
	patch := openapi.DocumentPatch{Text: new("Need to order the badges."), UpdatedAt: time.Now()}
	client.Do(t, http.MethodPatch, path, patch).RequireSuccess(t)

	client.Upload(t, path+"/file", "notes.txt", original).RequireSuccess(t)
	client.Do(t, http.MethodPost, path+"/process", nil).RequireSuccess(t)

	changes := waitUntilProcessed(t, client)
	assert.Equal(t, *patch.Text, changes.Documents[0].Text)
	assert.Contains(t, listTaskTitles(changes), "Order the badges")
}

func TestInsertingALineAboveAChecklistDuplicatesNoTask(t *testing.T) {
	const checklist = "- [x] Pay the deposit\n- [ ] Book the venue"
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, checklist)
	waitUntilProcessed(t, client)

	patch := openapi.DocumentPatch{Text: new("# Plan\n" + checklist), UpdatedAt: time.Now()}
	client.Do(t, http.MethodPatch, path, patch).RequireSuccess(t)

	assert.Equal(t, []string{"Book the venue"}, listTaskTitles(waitUntilProcessed(t, client)))
}

func TestDocumentsOfTwoUsersWithOneIDShareNoTask(t *testing.T) {
	server := apitest.NewServer(t)
	owner, otherUser := server.SignIn(t), server.SignIn(t)
	path := createDocument(t, owner, openapi.DocumentKindShared, "Need to book the venue.")
	expected := waitUntilProcessed(t, owner).Tasks
	input := openapi.NewDocument{Title: "Page", Kind: openapi.DocumentKindShared, UpdatedAt: time.Now()}
	otherUser.Do(t, http.MethodPut, path, input).RequireSuccess(t)

	otherUser.Do(t, http.MethodDelete, path, nil).RequireSuccess(t)

	require.Len(t, expected, 1)
	assert.Equal(t, expected, apitest.Decode[[]openapi.Task](t, owner.Do(t, http.MethodGet, "/tasks", nil)))
}

func TestUnsupportedFileIsKeptAndSaysSo(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "")
	archive := []byte("PK\x03\x04\x14\x00\x00\x00")

	client.Upload(t, path+"/file", "R%C3%A9sum%C3%A9.zip", archive).RequireSuccess(t)

	stored := waitUntilProcessed(t, client).Documents[0]
	assert.Equal(t, new(openapi.DocumentFailureUnsupportedType), stored.Failure)
	assert.Equal(t, "Résumé.zip", stored.File.Name)
	assert.Equal(t, archive, client.Do(t, http.MethodGet, path+"/file", nil).Body)
}

func TestUploadedPageIsServedAsPlainText(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "")
	client.Upload(t, path+"/file", "page.html", []byte("<html><script>alert(1)</script></html>")).RequireSuccess(t)

	response := client.Do(t, http.MethodGet, path+"/file", nil)

	assert.Equal(t, "text/plain", response.Header.Get("Content-Type"))
	assert.True(t, strings.HasPrefix(response.Header.Get("Content-Disposition"), "attachment"))
}

func TestOversizedFileIsRefused(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "")

	response := client.Upload(t, path+"/file", "large.bin", make([]byte, document.MaxFileBytes+1))

	assert.Equal(t, openapi.ErrorCodeTooLarge, response.GetErrorCode(t))
}

func TestDeletionRemovesFileAndMentions(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "")
	client.Upload(t, path+"/file", "notes.txt", []byte("Met Ana Ruiz today.")).RequireSuccess(t)
	require.NotEmpty(t, waitUntilProcessed(t, client).Mentions)

	client.Do(t, http.MethodDelete, path, nil).RequireSuccess(t)

	assert.Empty(t, getChanges(t, client).Mentions)
	assert.NoDirExists(t, filepath.Join(server.Dependencies.Config.StorageDirectory, client.User.ID.String(), path))
}
