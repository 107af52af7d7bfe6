package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
)

func TestLastWriteWinsForEachTaskField(t *testing.T) {
	phone := startDevice(t)
	task := phone.createTask(jsonObject{"title": "Draft", "updatedAt": time.Now().Add(-time.Hour)})

	phone.updateTask(task.ID, jsonObject{"title": "Newer", "updatedAt": time.Now().Add(-time.Minute)})
	task = phone.updateTask(task.ID, jsonObject{"title": "Older", "urgency": "high", "updatedAt": time.Now().Add(-10 * time.Minute)})

	assert.Equal(t, "Newer", task.Title)
	assert.Equal(t, openapi.UrgencyHigh, task.Urgency)
}

func TestEditFromAFutureClockDoesNotBlockLaterEdits(t *testing.T) {
	phone := startDevice(t)
	task := phone.createTask(jsonObject{"title": "Future", "updatedAt": time.Now().Add(24 * time.Hour)})

	task = phone.updateTask(task.ID, jsonObject{"title": "Later"})

	assert.Equal(t, "Later", task.Title)
}

func TestNullClearsADueDateAndAnAbsentFieldKeepsIt(t *testing.T) {
	phone := startDevice(t)
	task := phone.createTask(jsonObject{"title": "Pay rent", "dueDate": "2027-02-01"})

	kept := phone.updateTask(task.ID, jsonObject{"urgency": "low"})
	cleared := phone.updateTask(task.ID, jsonObject{"dueDate": nil})

	assert.Equal(t, "2027-02-01", kept.DueDate.MustGet().String())
	assert.True(t, cleared.DueDate.IsNull())
}

func TestReplayedTaskCreationKeepsLaterEdits(t *testing.T) {
	phone := startDevice(t)
	task := phone.createTask(jsonObject{"title": "Draft"})
	phone.updateTask(task.ID, jsonObject{"title": "Final"})

	replayed := apitest.Decode[openapi.Task](t, phone.sendEdit(http.MethodPut, "/tasks/"+task.ID.String(), jsonObject{"title": "Draft"}))

	assert.Equal(t, "Final", replayed.Title)
}

func TestWritesToADeletedTaskAreRefused(t *testing.T) {
	phone := startDevice(t)
	task := phone.createTask(jsonObject{"title": "Draft"})
	phone.deleteRecord("tasks", task.ID)

	for _, method := range []string{http.MethodPut, http.MethodPatch} {
		response := phone.sendEdit(method, "/tasks/"+task.ID.String(), jsonObject{"title": "Again"})

		assert.Equal(t, openapi.ErrorCodeDeleted, response.GetErrorCode(t), method)
	}
}

func TestRestoredTaskIsNoLongerADeletion(t *testing.T) {
	phone := startDevice(t)
	task := phone.createTask(jsonObject{"title": "Draft"})
	phone.deleteRecord("tasks", task.ID)
	deleted := phone.pullChanges("")

	phone.Do(t, http.MethodPost, "/tasks/"+task.ID.String()+"/restore", nil).RequireSuccess(t)

	assert.Empty(t, deleted.Tasks)
	assert.Equal(t, []openapi.Deletion{{Type: openapi.RecordTypeTasks, ID: task.ID}}, deleted.Deletions)
	assert.Equal(t, []openapi.Task{task}, phone.pullChanges(deleted.Cursor).Tasks)
	assert.Empty(t, phone.pullChanges("").Deletions)
}

func TestBlankTaskTitleIsRefused(t *testing.T) {
	phone := startDevice(t)

	response := phone.sendEdit(http.MethodPut, "/tasks/"+uuid.NewString(), jsonObject{"title": " \n"})

	assert.Equal(t, openapi.ErrorCodeInvalidRequest, response.GetErrorCode(t))
}

func TestProcessingAgainWritesNoTaskOrMention(t *testing.T) {
	phone := startDevice(t)
	phone.createEntity("person", "Ana Ruiz")
	html := renderCheckbox("a", "Call Ana Ruiz by Friday", false) + renderCheckbox("b", "Buy stamps", false)
	first := phone.processNote(noteDate, html)

	phone.processNote(noteDate, html)

	second := phone.pullChanges(first.Cursor)
	assert.Len(t, first.Tasks, 2)
	assert.Empty(t, second.Tasks)
	assert.Empty(t, second.Mentions)
	assert.Empty(t, second.Deletions)
}

func TestRewordingUpdatesTheTask(t *testing.T) {
	phone := startDevice(t)
	original := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false)).Tasks[0]

	tasks := phone.processNote(noteDate, renderCheckbox("a", "Order envelopes", false)).Tasks

	require.Len(t, tasks, 1)
	assert.Equal(t, original.ID, tasks[0].ID)
	assert.Equal(t, "Order envelopes", tasks[0].Title)
}

func TestProcessingKeepsEvenABackdatedEdit(t *testing.T) {
	phone := startDevice(t)
	task := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false)).Tasks[0]
	phone.updateTask(task.ID, jsonObject{"title": "Post office", "updatedAt": time.Now().Add(-24 * time.Hour)})

	tasks := phone.processNote(noteDate, renderCheckbox("moved", "Buy stamps", false)).Tasks

	assert.Equal(t, []string{"Post office"}, listTaskTitles(tasks))
}

func TestProcessingDoesNotBringBackADeletedTask(t *testing.T) {
	phone := startDevice(t)
	phone.deleteRecord("tasks", phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false)).Tasks[0].ID)

	after := phone.processNote(noteDate, renderCheckbox("a", "Buy more stamps", false))

	assert.Empty(t, after.Tasks)
}

func TestOnlyAnUntouchedTaskGoesWithItsSentence(t *testing.T) {
	phone := startDevice(t)
	touched := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false)).Tasks[0]
	phone.updateTask(touched.ID, jsonObject{"urgency": "high"})
	phone.processNote(noteDate, renderCheckbox("b", "Water plants", false))

	after := phone.processNote(noteDate, "")

	assert.Equal(t, []string{"Buy stamps"}, listTaskTitles(after.Tasks))
	assert.Len(t, after.Deletions, 1)
}

func TestOfflineEditRevivesATaskThatLostItsSentence(t *testing.T) {
	phone := startDevice(t)
	task := phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false)).Tasks[0]
	phone.processNote(noteDate, "")

	phone.updateTask(task.ID, jsonObject{"urgency": "high"})

	after := phone.pullChanges("")
	assert.Len(t, after.Tasks, 1)
	assert.Empty(t, after.Deletions)
}

func TestCheckingABoxDoesNotRecreateItsTaskFromAnotherSentence(t *testing.T) {
	phone := startDevice(t)
	sentence := renderParagraph("a", "Need to buy stamps.")
	phone.processNote(noteDate, sentence+renderCheckbox("b", "Buy stamps", false))

	tasks := phone.processNote(noteDate, sentence+renderCheckbox("b", "Buy stamps", true)).Tasks

	require.Len(t, tasks, 1)
	assert.Equal(t, openapi.TaskStatusDone, tasks[0].Status)
}
