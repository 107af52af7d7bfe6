package meeting_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/meeting"
	"daymark/server/internal/speech/speechtest"
)

func createAccountWithWorker(t *testing.T) account {
	t.Helper()
	speechtest.RequireEngine(t)
	user := createAccount(t)
	apitest.StartWorker(t, user.dependencies)
	return user
}

func TestSpokenMeetingYieldsMinutesThatCiteTheAudio(t *testing.T) {
	user := createAccountWithWorker(t)
	audio := synthesizeAudio(t, "meeting.aac",
		speechtest.NewSpeechSource("Today we need to talk about the launch of the new website."), speechtest.NewSilenceSource(5),
		speechtest.NewSpeechSource("We agreed to launch the website next month."), speechtest.NewSilenceSource(5),
		speechtest.NewSpeechSource("I will send the budget to Sarah by Friday."))

	user.uploadAudio(t, user.createMeeting(t), audio).RequireSuccess(t)

	processed := user.waitUntilProcessed(t)
	require.Equal(t, openapi.MeetingStatusReady, processed.Status)
	assert.NotEmpty(t, processed.Summary)
	require.Len(t, processed.Agreements, 1)
	assert.InDelta(t, 8500, processed.Agreements[0].OffsetMs.MustGet(), 2000)
	changes := user.getChanges(t)
	require.Len(t, changes.Transcripts, 1)
	assert.Len(t, changes.Transcripts[0].Segments, 3)
	taskIndex := slices.IndexFunc(changes.Tasks, func(task openapi.Task) bool { return strings.Contains(task.Title, "budget") })
	require.NotEqual(t, -1, taskIndex)
	assert.InDelta(t, 16500, changes.Tasks[taskIndex].SourceOffsetMs.MustGet(), 2000)
	assert.NotEmpty(t, changes.Mentions)
}

func TestSilentMeetingIsReadyWithoutSpeech(t *testing.T) {
	user := createAccountWithWorker(t)

	user.uploadAudio(t, user.createMeeting(t), synthesizeSilence(t, 30)).RequireSuccess(t)

	processed := user.waitUntilProcessed(t)
	assert.Equal(t, openapi.MeetingStatusReady, processed.Status)
	assert.False(t, processed.HasSpeech)
	assert.Empty(t, processed.Summary)
}

func TestTypedNotesSurviveProcessingAndYieldTasks(t *testing.T) {
	user := createAccountWithWorker(t)
	path := user.createMeeting(t)
	const notes = `<p data-id="a">Need to book the venue</p><p data-id="b">and then the cate</p>`
	user.saveNotes(t, path, "", notes)

	user.uploadAudio(t, path, synthesizeSilence(t, 2)).RequireSuccess(t)

	assert.Equal(t, notes, user.waitUntilProcessed(t).NotesHTML)
	tasks := user.getChanges(t).Tasks
	require.Len(t, tasks, 1)
	assert.Equal(t, "a", tasks[0].SourceBlockID.MustGet())
}

func TestProcessingAgainReadsLaterNotesWithoutDuplicates(t *testing.T) {
	user := createAccountWithWorker(t)
	path := user.createMeeting(t)
	const notes = `<p data-id="a">Need to book the venue</p>`
	user.saveNotes(t, path, "", notes)
	user.uploadAudio(t, path, synthesizeSilence(t, 2)).RequireSuccess(t)
	user.waitUntilProcessed(t)
	user.saveNotes(t, path, notes, notes+`<p data-id="b">Need to order the badges</p>`)

	user.Do(t, http.MethodPost, path+"/process", nil).RequireSuccess(t)

	user.waitUntilProcessed(t)
	assert.Len(t, user.getChanges(t).Tasks, 2)
	assert.Equal(t, 1, user.getUsedMinutes(t))
}

func TestMissingEngineKeepsAudioForRetry(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)
	uploaded := apitest.Decode[openapi.Meeting](t, user.uploadAudio(t, path, synthesizeSilence(t, 2)))
	withoutEngine := user.dependencies
	withoutEngine.Config.Speech.LibraryPath = ""

	require.NoError(t, meeting.NewService(withoutEngine).Transcribe(t.Context(), user.User.ID, uploaded.ID))

	assert.Equal(t, new(openapi.MeetingFailureEngineUnavailable), user.getOnlyMeeting(t).Failure)
	user.Do(t, http.MethodGet, path+"/audio", nil).RequireSuccess(t)
	retried := apitest.Decode[openapi.Meeting](t, user.Do(t, http.MethodPost, path+"/process", nil))
	assert.Equal(t, openapi.MeetingStatusProcessing, retried.Status)
	assert.Nil(t, retried.Failure)
}

func TestMeetingWithoutAudioCannotBeProcessed(t *testing.T) {
	user := createAccount(t)

	response := user.Do(t, http.MethodPost, user.createMeeting(t)+"/process", nil)

	assert.Equal(t, openapi.ErrorCodeConflict, response.GetErrorCode(t))
}
