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

func TestRewordingAnEditedTaskForTheSamePersonAddsNoTask(t *testing.T) {
	phone := startDevice(t)
	phone.createEntity("person", "Farid")
	task := phone.processNote(noteDate, renderParagraph("a", "Need to brief Farid on the discount.")).Tasks[0]
	phone.updateTask(task.ID, jsonObject{"urgency": "high"})

	tasks := phone.processNote(noteDate, renderParagraph("a", "Need to ask Farid whether 10% off is OK.")).Tasks

	require.Len(t, tasks, 1)
	assert.Contains(t, tasks[0].Title, "Ask Farid")
	assert.Equal(t, openapi.UrgencyHigh, tasks[0].Urgency)
}

func TestNewActionForThePersonOfADoneTaskIsANewTask(t *testing.T) {
	phone := startDevice(t)
	phone.createEntity("person", "Farid")
	task := phone.processNote(noteDate, renderParagraph("a", "Need to brief Farid on the discount.")).Tasks[0]
	phone.updateTask(task.ID, jsonObject{"status": "done"})

	tasks := phone.processNote(noteDate, renderParagraph("a", "Need to ask Farid whether 10% off is OK.")).Tasks

	assert.Len(t, tasks, 2)
}

func TestLineThatIsStruckThroughGivesNoTask(t *testing.T) {
	phone := startDevice(t)

	state := phone.processNote(noteDate, renderParagraph("a", "<s>Need to <em>call</em> the plumber</s>.")+
		renderParagraph("b", "<s>Maybe.</s> Need to book the venue."))

	assert.Equal(t, []string{"Book the venue"}, listTaskTitles(state.Tasks))
}

func TestDueDateIsReadFromTheTitleOfANewTask(t *testing.T) {
	phone := startDevice(t)
	const monday = "2027-01-11"
	for title, expected := range map[string]string{
		"Pay rent friday":               "2027-01-15",
		"Tomorrow call Ana":             "2027-01-12",
		"Dentist on 3 March at 3pm":     "2027-03-03",
		"Send the report by Wed":        "2027-01-13",
		"Read Friday's report":          "",
		"File last Friday's receipts":   "",
		"Choose Tuesday or Thursday":    "",
		"Call April":                    "",
		"Ask May about the sun cream":   "",
		"Sit in the sun":                "",
		"Book SAT tutor":                "",
		"Buy 1/2 kg flour":              "",
		"Upgrade to version 2.3":        "",
		"Prepare the Monday newsletter": "",
	} {
		task := phone.createTask(jsonObject{"title": title, "dueDate": nil, "readDateFromTitleOn": monday})

		dueDate := ""
		if !task.DueDate.IsNull() {
			dueDate = task.DueDate.MustGet().String()
		}
		assert.Equal(t, []string{title, expected}, []string{task.Title, dueDate})
	}
}

func TestChosenDueDateBeatsTheOneInTheTitle(t *testing.T) {
	phone := startDevice(t)

	task := phone.createTask(jsonObject{"title": "Pay rent friday", "dueDate": "2027-02-01", "readDateFromTitleOn": "2027-01-11"})

	assert.Equal(t, "2027-02-01", task.DueDate.MustGet().String())
}

func TestReplayedCreationKeepsTheRemovalOfTheDateFromTheTitle(t *testing.T) {
	phone := startDevice(t)
	id := uuid.New()
	creation := jsonObject{"title": "Pay rent friday", "readDateFromTitleOn": "2027-01-11"}
	phone.sendEdit(http.MethodPut, "/tasks/"+id.String(), creation).RequireSuccess(t)
	phone.updateTask(id, jsonObject{"dueDate": nil})

	phone.sendEdit(http.MethodPut, "/tasks/"+id.String(), creation).RequireSuccess(t)

	assert.True(t, phone.pullChanges("").Tasks[0].DueDate.IsNull())
}
