package meeting_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
)

func TestReplayedCreationKeepsLaterTitle(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)
	user.Do(t, http.MethodPatch, path, openapi.MeetingPatch{Title: new("Renamed"), UpdatedAt: time.Now()}).RequireSuccess(t)

	response := user.Do(t, http.MethodPut, path, openapi.NewMeeting{Title: "Original", StartedAt: time.Now(), UpdatedAt: time.Now()})

	assert.Equal(t, "Renamed", apitest.Decode[openapi.Meeting](t, response).Title)
}

func TestOlderRenameLoses(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)

	response := user.Do(t, http.MethodPatch, path, openapi.MeetingPatch{Title: new("Stale"), UpdatedAt: time.Now().Add(-time.Hour)})

	assert.Equal(t, "Weekly review", apitest.Decode[openapi.Meeting](t, response).Title)
}

func TestReportedDurationEndsRecording(t *testing.T) {
	user := createAccount(t)

	response := user.Do(t, http.MethodPatch, user.createMeeting(t), openapi.MeetingPatch{DurationSec: new(90), UpdatedAt: time.Now()})

	meeting := apitest.Decode[openapi.Meeting](t, response)
	assert.Equal(t, openapi.MeetingStatusUploading, meeting.Status)
	assert.Equal(t, 90, meeting.DurationSec)
}

func TestReportedDurationNeverReplacesMeasuredOne(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)
	user.uploadAudio(t, path, synthesizeSilence(t, 5)).RequireSuccess(t)

	response := user.Do(t, http.MethodPatch, path, openapi.MeetingPatch{DurationSec: new(90), UpdatedAt: time.Now()})

	meeting := apitest.Decode[openapi.Meeting](t, response)
	assert.Equal(t, openapi.MeetingStatusProcessing, meeting.Status)
	assert.Equal(t, 5, meeting.DurationSec)
}

func TestNotesFromTwoDevicesMerge(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)
	user.saveNotes(t, path, "", `<p data-id="a">alpha</p>`)

	meeting := user.saveNotes(t, path, "", `<p data-id="b">beta</p>`)

	assert.Contains(t, meeting.NotesHTML, "alpha")
	assert.Contains(t, meeting.NotesHTML, "beta")
}

func TestDeletionRemovesAudioAndKeepsMinutes(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)
	audio := synthesizeSilence(t, 5)
	user.uploadAudio(t, path, audio).RequireSuccess(t)

	user.Do(t, http.MethodDelete, path, nil).RequireSuccess(t)

	entries, err := os.ReadDir(filepath.Join(user.dependencies.Config.StorageDirectory, user.User.ID.String(), "meetings"))
	require.NoError(t, err)
	assert.Empty(t, entries)
	assert.Equal(t, http.StatusGone, user.Do(t, http.MethodGet, path+"/audio", nil).Status)
	assert.Equal(t, 1, user.getUsedMinutes(t))
}
