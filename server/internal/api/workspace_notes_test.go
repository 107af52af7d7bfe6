package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
	"daymark/server/internal/testutil"
)

// noteDate is in the future, so that close of day leaves the note alone.
const noteDate = "2099-01-12"

func TestTwoOfflineDevicesStartingOneNoteKeepBothLines(t *testing.T) {
	phone := startDevice(t)
	tablet := newDevice(t, phone.Client)

	phone.saveNote(noteDate, "", renderParagraph("a", "alpha"), time.Now())
	note := tablet.saveNote(noteDate, "", renderParagraph("b", "beta"), time.Now())

	assert.Equal(t, renderParagraph("a", "alpha")+renderParagraph("b", "beta"), note.ContentHTML)
}

func TestOlderEditOfOneLineStaysBelowTheNewerOne(t *testing.T) {
	phone := startDevice(t)
	tablet := newDevice(t, phone.Client)
	base := phone.saveNote(noteDate, "", renderParagraph("a", "draft"), time.Now().Add(-time.Hour)).ContentHTML

	phone.saveNote(noteDate, base, renderParagraph("a", "newer"), time.Now().Add(-time.Minute))
	note := tablet.saveNote(noteDate, base, renderParagraph("a", "older"), time.Now().Add(-10*time.Minute))

	assert.Regexp(t, `^<p data-id="a">newer</p><p data-id="\w+">older</p>$`, note.ContentHTML)
}

func TestOfflineEditsOfSeveralDaysAllArrive(t *testing.T) {
	phone := startDevice(t)
	dates := []string{"2099-01-12", "2099-01-11", "2099-01-10", "2099-01-09"}
	for _, date := range dates {
		phone.saveNote(date, "", renderParagraph("a", date), time.Now().Add(-72*time.Hour))
	}

	notes := apitest.Decode[[]openapi.Note](t, phone.Do(t, http.MethodGet, "/notes?before=2099-01-13", nil))

	require.Len(t, notes, len(dates))
	for index, date := range dates {
		assert.Equal(t, renderParagraph("a", date), notes[index].ContentHTML)
	}
}

func TestReplayedNoteEditChangesNothing(t *testing.T) {
	phone := startDevice(t)
	edit := phone.newNoteEdit(noteDate, "", renderParagraph("a", "deleted later"), time.Now())
	phone.Do(t, http.MethodPut, phone.getNotePath(noteDate), edit).RequireSuccess(t)
	newDevice(t, phone.Client).replaceNote(noteDate, "")

	note := apitest.Decode[openapi.Note](t, phone.Do(t, http.MethodPut, phone.getNotePath(noteDate), edit))

	assert.Empty(t, note.ContentHTML)
}

func TestNoteIDMustDeriveFromItsDate(t *testing.T) {
	phone := startDevice(t)

	response := phone.Do(t, http.MethodPut, phone.getNotePath("2099-01-01"), phone.newNoteEdit(noteDate, "", "<p>a</p>", time.Now()))

	assert.Equal(t, openapi.ErrorCodeInvalidRequest, response.GetErrorCode(t))
}

func TestMergePastTheStoredSizeLimitIsRefused(t *testing.T) {
	phone := startDevice(t)
	text := strings.Repeat("x", 490_000)
	phone.saveNote(noteDate, "", renderParagraph("a", text), time.Now())
	stored := phone.saveNote(noteDate, "", renderParagraph("b", text), time.Now())

	response := phone.Do(t, http.MethodPut, phone.getNotePath(noteDate), phone.newNoteEdit(noteDate, "", renderParagraph("c", text), time.Now()))

	assert.Equal(t, openapi.ErrorCodeTooLarge, response.GetErrorCode(t))
	assert.Len(t, phone.getNote(noteDate).ContentHTML, len(stored.ContentHTML))
}

func TestNoteThatAMergeMadeLongerThanTheEditorLimitCanBeEdited(t *testing.T) {
	phone := startDevice(t)
	text := strings.Repeat("x", 300_000)
	phone.saveNote(noteDate, "", renderParagraph("a", text), time.Now())
	base := phone.saveNote(noteDate, "", renderParagraph("b", text)+renderParagraph("c", "tpyo"), time.Now()).ContentHTML

	note := phone.saveNote(noteDate, base, strings.Replace(base, "tpyo", "typo", 1), time.Now())

	assert.True(t, strings.HasSuffix(note.ContentHTML, renderParagraph("c", "typo")))
}

func TestNoteLimitCountsCharactersAndNotBytes(t *testing.T) {
	phone := startDevice(t)
	html := renderParagraph("a", strings.Repeat("漢", 490_000))

	note := phone.saveNote(noteDate, "", html, time.Now())

	assert.Len(t, note.ContentHTML, len(html))
}

func TestEditAfterProcessingMarksTheNoteAsChanged(t *testing.T) {
	phone := startDevice(t)
	phone.processNote(noteDate, renderParagraph("a", "first"))

	note := phone.replaceNote(noteDate, renderParagraph("a", "second"))

	assert.Equal(t, openapi.ProcessStateIdle, note.ProcessState)
}

func TestEditMadeDuringProcessingIsProcessedToo(t *testing.T) {
	phone := startDevice(t)
	editTime := time.Now()
	base := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false)).Notes[0].ContentHTML

	phone.saveNote(noteDate, base, base+renderCheckbox("b", "Water plants", false), editTime)
	testutil.WaitUntil(t, "the note is processed again", func() bool { return phone.getNote(noteDate).ProcessState == openapi.ProcessStateDone })

	assert.Equal(t, []string{"Buy stamps", "Water plants"}, listTaskTitles(phone.pullChanges("").Tasks))
}

func TestCheckboxSetsTheStatusOfItsTask(t *testing.T) {
	phone := startDevice(t)
	phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false))

	checked := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", true))
	phone.replaceNote(noteDate, renderCheckbox("a", "Buy stamps", false))

	require.Len(t, checked.Tasks, 1)
	assert.Equal(t, openapi.TaskStatusDone, checked.Tasks[0].Status)
	assert.Equal(t, openapi.TaskStatusOpen, phone.pullChanges(checked.Cursor).Tasks[0].Status)
}

func TestTaskStatusSetsItsCheckbox(t *testing.T) {
	phone := startDevice(t)
	before := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false))

	phone.updateTask(before.Tasks[0].ID, jsonObject{"status": "done"})

	notes := phone.pullChanges(before.Cursor).Notes
	require.Len(t, notes, 1)
	assert.Equal(t, renderCheckbox("a", "Buy stamps", true), notes[0].ContentHTML)
}

func TestCheckboxFollowsItsTaskWhenTheTaskChangedLater(t *testing.T) {
	phone := startDevice(t)
	before := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false))
	phone.updateTask(before.Tasks[0].ID, jsonObject{"status": "open"})

	note := phone.saveNote(noteDate, before.Notes[0].ContentHTML, renderCheckbox("a", "Buy stamps", true), time.Now().Add(-time.Hour))

	assert.Equal(t, renderCheckbox("a", "Buy stamps", false), note.ContentHTML)
}

func TestMeetingNotesCheckboxFollowsItsTask(t *testing.T) {
	t.Parallel()
	dependencies := testutil.NewDependencies(t)
	phone := newDevice(t, apitest.StartAPI(t, dependencies).SignIn(t))
	meetingID := uuid.New()
	path := "/meetings/" + meetingID.String()
	phone.sendEdit(http.MethodPut, path, jsonObject{"title": "Review", "startedAt": time.Now()}).RequireSuccess(t)
	phone.sendEdit(http.MethodPut, path+"/notes", jsonObject{
		"baseHtml": "", "contentHtml": renderCheckbox("a", "Buy stamps", false), "writerId": phone.writerID, "sequence": 1,
	}).RequireSuccess(t)
	task := model.Task{
		Record: model.Record{ID: uuid.New()}, Title: "Buy stamps", IsCheckbox: true,
		SourceType: openapi.SourceTypeMeeting, SourceID: &meetingID, SourceBlockID: new("a"),
	}
	require.NoError(t, dependencies.DB.Write(t.Context(), phone.User.ID, events.Change{}, func(tx *database.Tx) error {
		return record.Save(tx, &task)
	}))

	phone.updateTask(task.ID, jsonObject{"status": "done"})

	assert.Equal(t, renderCheckbox("a", "Buy stamps", true), phone.pullChanges("").Meetings[0].NotesHTML)
}
