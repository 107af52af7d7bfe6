package api_test

import (
	"archive/zip"
	"bytes"
	"context"
	"io/fs"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/app"
	"daymark/server/internal/deps"
	"daymark/server/internal/document/documenttest"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/model"
	"daymark/server/internal/speech/speechtest"
	"daymark/server/internal/testutil"
	"daymark/server/internal/testutil/prerequisite"
)

const (
	// privateText appears in every record of a seeded account.
	privateText = "Confidential"
	seededDate  = "2026-03-02"
)

// seededAccount has a row in every table that belongs to a user, and a file of every kind.
type seededAccount struct {
	*device
	// ids holds one id for each first path segment, such as "tasks".
	ids                               map[string]uuid.UUID
	personID, strokeID, deletedTaskID uuid.UUID
}

func seedAccount(t *testing.T, server *apitest.Server) seededAccount {
	t.Helper()
	prerequisite.Require(t, reader.CheckPrerequisites())
	_, err := exec.LookPath("ffmpeg")
	prerequisite.Require(t, err)
	a := seededAccount{device: newDevice(t, server.SignIn(t)), strokeID: uuid.New()}
	a.personID = a.createEntity("person", "Ana "+privateText).ID
	a.deletedTaskID = a.createTask(jsonObject{"title": privateText}).ID
	a.deleteRecord("tasks", a.deletedTaskID)
	a.ids = map[string]uuid.UUID{
		"sessions": apitest.Decode[[]openapi.Session](t, a.Do(t, http.MethodGet, "/sessions", nil))[0].ID,
		"notes":    a.replaceNote(seededDate, renderParagraph("a", "Met Ana "+privateText+" today.")).ID,
		"tasks":    a.createTask(jsonObject{"title": privateText}).ID,
		"entities": a.personID,
		"meetings": uuid.New(), "documents": uuid.New(), "canvases": uuid.New(), "digests": uuid.New(), "imports": uuid.New(),
	}
	canvasPath := "/documents/" + a.ids["canvases"].String()
	for _, response := range []apitest.Response{
		a.Do(t, http.MethodPost, a.getPath("notes")+"/process", nil),
		a.sendEdit(http.MethodPut, a.getPath("documents"), jsonObject{"title": privateText, "kind": "photo"}),
		a.Upload(t, a.getPath("documents")+"/file", "photo.jpg", documenttest.BuildRotatedPhoto(t, documenttest.DrawPage(t, privateText))),
		a.sendEdit(http.MethodPut, canvasPath, jsonObject{"title": privateText, "kind": "canvas"}),
		a.Do(t, http.MethodPost, canvasPath+"/strokes", jsonObject{"added": []any{newStrokeBody(a.strokeID)}, "removedIds": []any{}}),
		a.Do(t, http.MethodPost, "/digests", jsonObject{"id": a.ids["digests"], "from": seededDate, "to": seededDate}),
		a.Upload(t, a.getPath("imports"), "notes.zip", buildNoteArchive(t, privateText)),
		a.sendEdit(http.MethodPut, "/pomodoro", jsonObject{"phase": "work", "endsAt": nil, "pausedRemainingSec": 60}),
		a.sendEdit(http.MethodPut, a.getPath("meetings"), jsonObject{"title": privateText, "startedAt": time.Now()}),
	} {
		response.RequireSuccess(t)
	}
	runPendingJobs(t, server.Dependencies)

	// No worker runs from here on, so the transcription stays pending and the account stays unchanged.
	audio, err := os.ReadFile(speechtest.WriteAudio(t, "audio.aac", speechtest.NewSilenceSource(1)))
	require.NoError(t, err)
	a.Upload(t, a.getPath("meetings")+"/audio", "audio.aac", audio).RequireSuccess(t)
	db, userID := server.Dependencies.DB.WithContext(t.Context()), a.User.ID
	for _, row := range []any{
		&model.Transcript{Record: model.Record{UserID: userID, ID: a.ids["meetings"], Version: 1}},
		&model.AppleIdentity{Subject: uuid.NewString(), UserID: userID, RefreshToken: privateText},
		&model.Purchase{Store: model.StoreApple, ID: uuid.NewString(), UserID: userID, Plan: model.PlanPro},
		&model.SignInCode{ID: uuid.New(), Email: a.User.Email, TokenHash: userID[:], CodeHash: userID[:]},
	} {
		require.NoError(t, db.Create(row).Error)
	}
	return a
}

func (a seededAccount) getPath(collection string) string {
	return "/" + collection + "/" + a.ids[collection].String()
}

func newStrokeBody(id uuid.UUID) jsonObject {
	return jsonObject{"id": id, "tool": "pen", "color": "ink", "width": 2, "points": []int{1, 2, 1}, "createdAt": time.Now()}
}

func buildNoteArchive(t *testing.T, text string) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create("2026-03-01.md")
	require.NoError(t, err)
	_, err = entry.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func runPendingJobs(t *testing.T, dependencies deps.Dependencies) {
	t.Helper()
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	result := make(chan error, 1)
	go func() { result <- app.RunWorker(ctx, dependencies) }()
	testutil.WaitUntil(t, "no job is pending", func() bool { return len(testutil.ListJobs(t, dependencies.DB)) == 0 })
	stop()
	require.NoError(t, <-result)
}

// dumpUserRows returns, for every table in the schema, the rows that contain the user's id or email.
func dumpUserRows(t *testing.T, server *apitest.Server, user model.User) map[string][]string {
	t.Helper()
	db := server.Dependencies.DB.WithContext(t.Context())
	var tables []string
	require.NoError(t, db.Raw(`SELECT quote_ident(tablename) FROM pg_tables
		WHERE schemaname = 'public' AND tablename <> 'goose_db_version'`).Scan(&tables).Error)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(t, db.Raw("SELECT t::text FROM "+table+" t WHERE strpos(t::text, ?) > 0 OR strpos(t::text, ?) > 0 ORDER BY 1",
			user.ID.String(), user.Email).Scan(&rows).Error)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

// readStoredFiles returns the content of every file under a directory of the storage, by path.
func readStoredFiles(t *testing.T, server *apitest.Server, directory string) map[string]string {
	t.Helper()
	contentByPath := map[string]string{}
	root := filepath.Join(server.Dependencies.Config.StorageDirectory, directory)
	require.NoError(t, filepath.WalkDir(root, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := os.ReadFile(path)
		contentByPath[path] = string(content)
		return err
	}))
	return contentByPath
}
