package storage_test

import (
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"testing/iotest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/storage"
)

func createStore(t *testing.T) (*storage.Store, string) {
	t.Helper()
	rootDirectory := t.TempDir()
	store, err := storage.New(rootDirectory)
	require.NoError(t, err)
	return store, rootDirectory
}

func writeText(t *testing.T, store *storage.Store, userID uuid.UUID, name, text string) {
	t.Helper()
	_, err := store.Write(userID, name, strings.NewReader(text), int64(len(text)))
	require.NoError(t, err)
}

func readText(t *testing.T, store *storage.Store, userID uuid.UUID, name string) string {
	t.Helper()
	content, err := os.ReadFile(store.GetPath(userID, name))
	require.NoError(t, err)
	return string(content)
}

func TestFailedWriteKeepsPreviousContent(t *testing.T) {
	cases := map[string]struct {
		content       io.Reader
		expectedError error
	}{
		"over the limit":     {strings.NewReader("123456"), storage.ErrTooLarge},
		"interrupted upload": {io.MultiReader(strings.NewReader("12"), iotest.ErrReader(io.ErrUnexpectedEOF)), io.ErrUnexpectedEOF},
		"no space left":      {iotest.ErrReader(syscall.ENOSPC), storage.ErrFull},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			store, rootDirectory := createStore(t)
			userID := uuid.New()
			writeText(t, store, userID, "meetings/a", "first")

			_, err := store.Write(userID, "meetings/a", testCase.content, 5)

			require.ErrorIs(t, err, testCase.expectedError)
			assert.Equal(t, "first", readText(t, store, userID, "meetings/a"))
			stagedEntries, err := os.ReadDir(filepath.Join(rootDirectory, "staging"))
			require.NoError(t, err)
			assert.Empty(t, stagedEntries)
		})
	}
}

func TestNameCannotLeaveUserDirectory(t *testing.T) {
	store, _ := createStore(t)
	ownerID := uuid.New()
	writeText(t, store, ownerID, "file", "private")

	_, err := store.Open(uuid.New(), "../"+ownerID.String()+"/file")

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestRemoveUserKeepsOtherUsersFiles(t *testing.T) {
	store, _ := createStore(t)
	removedID, keptID := uuid.New(), uuid.New()
	writeText(t, store, removedID, "documents/a/file", "removed")
	writeText(t, store, keptID, "documents/a/file", "kept")

	require.NoError(t, store.RemoveUser(removedID))

	assert.NoDirExists(t, store.GetPath(removedID, "."))
	assert.Equal(t, "kept", readText(t, store, keptID, "documents/a/file"))
}

func TestRemoveStagedBeforeKeepsUploadsInProgress(t *testing.T) {
	store, _ := createStore(t)
	abandoned, err := store.Stage(strings.NewReader("old"), 10)
	require.NoError(t, err)
	require.NoError(t, os.Chtimes(abandoned.Path, time.Time{}, time.Now().Add(-2*time.Hour)))
	current, err := store.Stage(strings.NewReader("new"), 10)
	require.NoError(t, err)

	require.NoError(t, store.RemoveStagedBefore(time.Now().Add(-time.Hour)))

	assert.NoFileExists(t, abandoned.Path)
	assert.FileExists(t, current.Path)
}
