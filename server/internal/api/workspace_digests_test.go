package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/digest"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func (d *device) requestDigest(id uuid.UUID, from, to string) apitest.Response {
	return d.Do(d.t, http.MethodPost, "/digests", jsonObject{"id": id, "from": from, "to": to})
}

func (d *device) buildDigest(from, to string) (body *openapi.DigestBody) {
	d.requestDigest(uuid.New(), from, to).RequireSuccess(d.t)
	testutil.WaitUntil(d.t, "the digest is built", func() bool {
		body = d.pullChanges("").Digests[0].Body
		return body != nil
	})
	return body
}

func (d *device) completeNewTask(title, completedAt string) {
	task := d.createTask(jsonObject{"title": title, "updatedAt": completedAt})
	d.updateTask(task.ID, jsonObject{"status": "done", "updatedAt": completedAt})
}

func TestDigestListsTheActivityOfItsRange(t *testing.T) {
	phone := startDevice(t)
	phone.createEntity("person", "Ana Ruiz")
	phone.processNote("2020-03-03", renderCheckbox("a", "Call Ana Ruiz", false))
	phone.completeNewTask("Inside", "2020-03-08T23:59:00Z")
	phone.completeNewTask("Outside", "2020-03-09T00:00:00Z")
	phone.sendEdit(http.MethodPut, "/meetings/"+uuid.NewString(), jsonObject{"title": "Kick-off", "startedAt": "2020-03-02T09:00:00Z"}).RequireSuccess(t)

	body := phone.buildDigest("2020-03-02", "2020-03-08")

	require.Equal(t, []int{1, 1, 1, 1}, []int{body.NoteCount, body.DoneCount, body.MeetingCount, body.OpenCount})
	assert.Len(t, body.Days, 7)
	assert.Equal(t, "Inside", body.DoneTasks[0].Title)
	assert.Equal(t, "Kick-off", body.Meetings[0].Title)
	assert.Equal(t, "Call Ana Ruiz", body.OpenTasks[0].Title)
	assert.Equal(t, "Ana Ruiz", body.KeyEntities[0].Name)
}

func TestDigestGainsTheResultOfAMeetingThatWasStillBeingProcessed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, id := newDevice(t, server.SignIn(t)), uuid.New()
	path := "/meetings/" + id.String()
	phone.sendEdit(http.MethodPut, path, jsonObject{"title": "Kick-off", "startedAt": "2020-03-02T09:00:00Z"}).RequireSuccess(t)
	phone.buildDigest("2020-03-02", "2020-03-08")
	before := phone.pullChanges("")
	require.NoError(t, server.Dependencies.DB.WithContext(t.Context()).Model(&model.Meeting{}).Where("id = ?", id).
		Updates(map[string]any{"audio_content_type": "audio/aac", "duration_sec": 600, "progress": 1}).Error)
	require.NoError(t, server.Dependencies.DB.WithContext(t.Context()).
		Create(&model.Transcript{Record: model.Record{UserID: phone.User.ID, ID: id}, Segments: []openapi.TranscriptSegment{
			{EndMs: 4000, Text: "We agreed to move the launch to March."},
		}}).Error)

	phone.Do(t, http.MethodPost, path+"/process", nil).RequireSuccess(t)

	testutil.WaitUntil(t, "the digest has changed", func() bool { return len(phone.pullChanges(before.Cursor).Digests) > 0 })
	after := phone.pullChanges("")
	assert.Equal(t, 600, after.Digests[0].Body.Meetings[0].DurationSec)
	assert.Equal(t, after.Meetings[0].Agreements, after.Digests[0].Body.Meetings[0].Agreements)
}

func TestDigestGainsTheResultOfAMeetingWhoseUTCDateIsOutsideItsRange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, id := newDevice(t, server.SignIn(t)), uuid.New()
	phone.Do(t, http.MethodPatch, "/me", jsonObject{"timeZone": "Asia/Tokyo"}).RequireSuccess(t)
	phone.sendEdit(http.MethodPut, "/meetings/"+id.String(), jsonObject{"title": "Kick-off", "startedAt": "2020-03-01T23:00:00Z"}).RequireSuccess(t)
	phone.buildDigest("2020-03-02", "2020-03-02")
	phone.sendEdit(http.MethodPatch, "/meetings/"+id.String(), jsonObject{"durationSec": 600}).RequireSuccess(t)

	require.NoError(t, digest.NewService(server.Dependencies).UpdateMeeting(t.Context(), phone.User.ID, id))

	assert.Equal(t, 600, phone.pullChanges("").Digests[0].Body.Meetings[0].DurationSec)
}

func TestDigestHasNothingOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, otherPhone := newDevice(t, server.SignIn(t)), newDevice(t, server.SignIn(t))
	otherPhone.processNote("2020-03-03", renderCheckbox("a", "Call Ana Ruiz", false))
	otherPhone.completeNewTask("Pay rent", "2020-03-03T09:00:00Z")

	body := phone.buildDigest("2020-03-02", "2020-03-08")

	assert.Equal(t, []int{0, 0, 0}, []int{body.NoteCount, body.DoneCount, body.OpenCount})
	assert.Empty(t, body.KeyEntities)
}

func TestDigestUsesTheLocalDay(t *testing.T) {
	for timeZone, completedAt := range map[string]string{
		"Asia/Singapore":      "2020-03-04T07:00:00+08:00",
		"America/Los_Angeles": "2020-03-04T23:30:00-08:00",
	} {
		t.Run(timeZone, func(t *testing.T) {
			phone := startDevice(t)
			phone.Do(t, http.MethodPatch, "/me", jsonObject{"timeZone": timeZone}).RequireSuccess(t)
			phone.replaceNote("2020-03-04", renderParagraph("a", "text"))
			phone.completeNewTask("Pay rent", completedAt)

			day := phone.buildDigest("2020-03-04", "2020-03-04").Days[0]

			assert.Equal(t, []int{1, 1}, []int{day.NoteCount, day.DoneCount})
		})
	}
}

func TestDigestRangeIsOneTo92Days(t *testing.T) {
	phone := startDevice(t)
	for to, expected := range map[string]int{
		"2019-12-31": http.StatusBadRequest, "2020-01-01": http.StatusAccepted,
		"2020-04-01": http.StatusAccepted, "2020-04-02": http.StatusBadRequest,
	} {
		assert.Equal(t, expected, phone.requestDigest(uuid.New(), "2020-01-01", to).Status, to)
	}
}

func TestConcurrentDigestsStopAtTheLimit(t *testing.T) {
	phone := startDevice(t)
	statuses := make([]int, 5)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = phone.requestDigest(uuid.New(), "2020-01-01", "2020-01-07").Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{202, 202, 402, 402, 402}, statuses)
}

func TestRetriedDigestIsCountedOnce(t *testing.T) {
	t.Parallel()
	dependencies := testutil.NewDependencies(t)
	phone, id := newDevice(t, apitest.StartAPI(t, dependencies).SignIn(t)), uuid.New()
	phone.requestDigest(id, "2020-01-01", "2020-01-07").RequireSuccess(t)
	require.NoError(t, digest.NewService(dependencies).MarkDigestFailed(t.Context(), phone.User.ID, id))

	retried := apitest.Decode[openapi.Digest](t, phone.requestDigest(id, "2020-01-01", "2020-01-07"))

	assert.Equal(t, openapi.ProcessStatePending, retried.ProcessState)
	assert.Equal(t, 1, apitest.Decode[openapi.Usage](t, phone.Do(t, http.MethodGet, "/usage", nil)).Digests)
}

func TestDeletedDigestStillCounts(t *testing.T) {
	phone, id := startDevice(t), uuid.New()
	phone.requestDigest(id, "2020-01-01", "2020-01-07").RequireSuccess(t)

	phone.deleteRecord("digests", id)

	state := phone.pullChanges("")
	assert.Empty(t, state.Digests)
	assert.Equal(t, 1, state.Usage.Digests)
}

func TestOlderPomodoroStateLoses(t *testing.T) {
	phone := startDevice(t)
	phone.sendEdit(http.MethodPut, "/pomodoro", jsonObject{"phase": "work", "endsAt": nil, "pausedRemainingSec": 90}).RequireSuccess(t)

	state := apitest.Decode[openapi.Pomodoro](t, phone.sendEdit(http.MethodPut, "/pomodoro",
		jsonObject{"phase": "idle", "endsAt": nil, "pausedRemainingSec": nil, "updatedAt": time.Now().Add(-time.Minute)}))

	assert.Equal(t, 90, state.PausedRemainingSec.MustGet())
}

func TestPomodoroCannotBeBothRunningAndPaused(t *testing.T) {
	phone := startDevice(t)

	response := phone.sendEdit(http.MethodPut, "/pomodoro", jsonObject{"phase": "work", "endsAt": time.Now(), "pausedRemainingSec": 90})

	assert.Equal(t, openapi.ErrorCodeInvalidRequest, response.GetErrorCode(t))
}
