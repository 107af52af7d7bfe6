package meeting_test

import (
	"encoding/binary"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/events"
	"daymark/server/internal/speech/speechtest"
	"daymark/server/internal/testutil"
	"daymark/server/internal/usage"
)

func TestMain(m *testing.M) { speechtest.Main(m) }

// account is one signed-in user of an API without a worker.
type account struct {
	*apitest.Client
	dependencies deps.Dependencies
}

func createAccount(t *testing.T) account {
	t.Helper()
	dependencies := testutil.NewDependencies(t)
	return account{Client: apitest.StartAPI(t, dependencies).SignIn(t), dependencies: dependencies}
}

// createMeeting returns the meeting's path in the API.
func (a account) createMeeting(t *testing.T) string {
	t.Helper()
	path := "/meetings/" + uuid.NewString()
	now := time.Now()
	a.Do(t, http.MethodPut, path, openapi.NewMeeting{Title: "Weekly review", StartedAt: now, UpdatedAt: now}).RequireSuccess(t)
	return path
}

func (a account) saveNotes(t *testing.T, path, baseHTML, contentHTML string) openapi.Meeting {
	t.Helper()
	edit := openapi.RichTextEdit{BaseHTML: baseHTML, ContentHTML: contentHTML, UpdatedAt: time.Now(), WriterID: uuid.New(), Sequence: 1}
	return apitest.Decode[openapi.Meeting](t, a.Do(t, http.MethodPut, path+"/notes", edit))
}

func (a account) uploadAudio(t *testing.T, path string, audio []byte) apitest.Response {
	t.Helper()
	return a.Upload(t, path+"/audio", "recording.aac", audio)
}

func (a account) addUsedMinutes(t *testing.T, minutes int) {
	t.Helper()
	require.NoError(t, a.dependencies.DB.Write(t.Context(), a.User.ID, events.Change{}, func(tx *database.Tx) error {
		return usage.Add(tx, time.Now(), usage.Amount{MeetingMinutes: minutes})
	}))
}

func (a account) getUsedMinutes(t *testing.T) int {
	t.Helper()
	return apitest.Decode[openapi.Usage](t, a.Do(t, http.MethodGet, "/usage", nil)).MeetingMinutes
}

func (a account) getOnlyMeeting(t *testing.T) openapi.Meeting {
	t.Helper()
	meetings := apitest.Decode[[]openapi.Meeting](t, a.Do(t, http.MethodGet, "/meetings", nil))
	require.Len(t, meetings, 1)
	return meetings[0]
}

func (a account) getChanges(t *testing.T) openapi.Changes {
	t.Helper()
	return apitest.Decode[openapi.Changes](t, a.Do(t, http.MethodGet, "/changes", nil))
}

func (a account) waitUntilProcessed(t *testing.T) openapi.Meeting {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.NotEqual(collect, openapi.MeetingStatusProcessing, a.getOnlyMeeting(t).Status)
	}, 2*time.Minute, 50*time.Millisecond)
	return a.getOnlyMeeting(t)
}

func synthesizeAudio(t *testing.T, fileName string, sources ...string) []byte {
	t.Helper()
	audio, err := os.ReadFile(speechtest.WriteAudio(t, fileName, sources...))
	require.NoError(t, err)
	return audio
}

func synthesizeSilence(t *testing.T, seconds int) []byte {
	t.Helper()
	return synthesizeAudio(t, "silence.flac", speechtest.NewSilenceSource(seconds))
}

// buildSparseWAV returns hours of 8-bit audio in a few hundred kilobytes, at ten samples a second.
func buildSparseWAV(seconds float64) []byte {
	const sampleRate = 10
	sampleCount := uint32(seconds * sampleRate)
	file := binary.LittleEndian.AppendUint32([]byte("RIFF"), 36+sampleCount)
	file = append(file, "WAVEfmt \x10\x00\x00\x00\x01\x00\x01\x00"...)
	file = binary.LittleEndian.AppendUint32(binary.LittleEndian.AppendUint32(file, sampleRate), sampleRate)
	file = binary.LittleEndian.AppendUint32(append(file, "\x01\x00\x08\x00data"...), sampleCount)
	return append(file, make([]byte, sampleCount)...)
}
