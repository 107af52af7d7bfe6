package api_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

type jsonObject = map[string]any

// device sends workspace requests with an outbox of its own.
type device struct {
	*apitest.Client
	t        *testing.T
	writerID uuid.UUID
	sequence int64
}

func newDevice(t *testing.T, client *apitest.Client) *device {
	return &device{Client: client, t: t, writerID: uuid.New()}
}

func startDevice(t *testing.T) *device {
	t.Parallel()
	return newDevice(t, apitest.NewServer(t).SignIn(t))
}

func (d *device) getNotePath(date string) string {
	parsed, err := time.Parse(time.DateOnly, date)
	require.NoError(d.t, err)
	return "/notes/" + model.GetNoteID(d.User.ID, parsed).String()
}

func (d *device) newNoteEdit(date, baseHTML, contentHTML string, updatedAt time.Time) jsonObject {
	d.sequence++
	return jsonObject{
		"date": date, "baseHtml": baseHTML, "contentHtml": contentHTML,
		"updatedAt": updatedAt, "writerId": d.writerID, "sequence": d.sequence,
	}
}

func (d *device) saveNote(date, baseHTML, contentHTML string, updatedAt time.Time) openapi.Note {
	edit := d.newNoteEdit(date, baseHTML, contentHTML, updatedAt)
	return apitest.Decode[openapi.Note](d.t, d.Do(d.t, http.MethodPut, d.getNotePath(date), edit))
}

func (d *device) getNote(date string) openapi.Note {
	return apitest.Decode[openapi.Note](d.t, d.Do(d.t, http.MethodGet, d.getNotePath(date), nil))
}

// replaceNote saves contentHTML on top of the stored note.
func (d *device) replaceNote(date, contentHTML string) openapi.Note {
	baseHTML := ""
	if response := d.Do(d.t, http.MethodGet, d.getNotePath(date), nil); response.Status == http.StatusOK {
		baseHTML = apitest.Decode[openapi.Note](d.t, response).ContentHTML
	}
	return d.saveNote(date, baseHTML, contentHTML, time.Now())
}

// processNote replaces the note, processes it, and returns the whole workspace.
func (d *device) processNote(date, contentHTML string) openapi.Changes {
	d.replaceNote(date, contentHTML)
	d.Do(d.t, http.MethodPost, d.getNotePath(date)+"/process", nil).RequireSuccess(d.t)
	testutil.WaitUntil(d.t, "the note is processed", func() bool { return d.getNote(date).ProcessState == openapi.ProcessStateDone })
	return d.pullChanges("")
}

func (d *device) pullChanges(cursor string) openapi.Changes {
	path := "/changes"
	if cursor != "" {
		path += "?cursor=" + url.QueryEscape(cursor)
	}
	return apitest.Decode[openapi.Changes](d.t, d.Do(d.t, http.MethodGet, path, nil))
}

// sendEdit adds the current time as updatedAt unless fields has one.
func (d *device) sendEdit(method, path string, fields jsonObject) apitest.Response {
	if _, exists := fields["updatedAt"]; !exists {
		fields["updatedAt"] = time.Now()
	}
	return d.Do(d.t, method, path, fields)
}

func (d *device) createTask(fields jsonObject) openapi.Task {
	return apitest.Decode[openapi.Task](d.t, d.sendEdit(http.MethodPut, "/tasks/"+uuid.NewString(), fields))
}

func (d *device) updateTask(id uuid.UUID, fields jsonObject) openapi.Task {
	return apitest.Decode[openapi.Task](d.t, d.sendEdit(http.MethodPatch, "/tasks/"+id.String(), fields))
}

func (d *device) createEntity(kind, name string) openapi.Entity {
	return apitest.Decode[openapi.Entity](d.t, d.sendEdit(http.MethodPut, "/entities/"+uuid.NewString(), jsonObject{"kind": kind, "name": name}))
}

func (d *device) updateEntity(id uuid.UUID, fields jsonObject) openapi.Entity {
	return apitest.Decode[openapi.Entity](d.t, d.sendEdit(http.MethodPatch, "/entities/"+id.String(), fields))
}

func (d *device) mergeEntity(id, targetID uuid.UUID) openapi.Entity {
	return apitest.Decode[openapi.Entity](d.t, d.Do(d.t, http.MethodPost, "/entities/"+id.String()+"/merge", jsonObject{"targetId": targetID}))
}

func (d *device) deleteRecord(collection string, id uuid.UUID) {
	d.Do(d.t, http.MethodDelete, "/"+collection+"/"+id.String(), nil).RequireSuccess(d.t)
}

func renderParagraph(id, text string) string {
	return `<p data-id="` + id + `">` + text + `</p>`
}

func renderCheckbox(id, text string, isChecked bool) string {
	state := "false"
	if isChecked {
		state = "true"
	}
	return `<ul data-type="taskList"><li data-id="` + id + `" data-type="taskItem" data-checked="` + state + `"><p>` + text + `</p></li></ul>`
}

func listTaskTitles(tasks []openapi.Task) []string {
	var titles []string
	for _, task := range tasks {
		titles = append(titles, task.Title)
	}
	slices.Sort(titles)
	return titles
}
