package api_test

import (
	"archive/zip"
	"bytes"
	"context"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/billing"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

// publicRoutes is listed apart from the contract, so that opening a route takes two deliberate edits.
var publicRoutes = []string{
	"GET /healthz", "GET /readyz", "POST /auth/link", "GET /auth/open", "POST /auth/verify", "POST /auth/apple",
	"POST /billing/apple-notifications",
}

// foreignRequest is one request by a stranger, aimed at the owner's records.
type foreignRequest struct {
	expectedStatus int
	// body is JSON, or the content of a file upload if it is []byte.
	body any
	// getID returns the path's id. By default that is the owner's record in the route's collection.
	getID func(stranger *device) uuid.UUID
}

// listForeignRequests covers every private route. A create with a foreign id succeeds,
// because ids are scoped to their user: it makes a separate record.
func listForeignRequests(t *testing.T, owner seededAccount) map[string][]foreignRequest {
	now := time.Now()
	edit := jsonObject{"date": seededDate, "contentHtml": "<p>x</p>", "baseHtml": "", "updatedAt": now, "writerId": owner.writerID, "sequence": 99}
	fields := jsonObject{"title": "x", "name": "x", "startedAt": now, "updatedAt": now}
	with := func(extra jsonObject) jsonObject {
		merged := maps.Clone(fields)
		maps.Copy(merged, extra)
		return merged
	}
	foreignLinks := with(jsonObject{"projectId": owner.personID, "personIds": []any{owner.personID}})
	foreignMention := with(edit)
	foreignMention["contentHtml"] = `<p><span data-type="mention" data-entity-id="` + owner.personID.String() + `">x</span></p>`
	foreignStrokes := jsonObject{"added": []any{newStrokeBody(owner.strokeID)}, "removedIds": []any{owner.strokeID}}

	useID := func(id uuid.UUID) func(*device) uuid.UUID { return func(*device) uuid.UUID { return id } }
	ownNote := func(d *device) uuid.UUID { return d.replaceNote(seededDate, "").ID }
	ownTask := func(d *device) uuid.UUID { return d.createTask(with(nil)).ID }
	ownEntity := func(d *device) uuid.UUID { return d.createEntity("person", "Bo").ID }
	ownCanvas := func(d *device) uuid.UUID {
		response := d.Do(d.t, http.MethodPut, "/documents/"+uuid.NewString(), with(jsonObject{"kind": "canvas"}))
		return apitest.Decode[openapi.Document](d.t, response).ID
	}
	ok, noContent, notFound := []foreignRequest{{200, nil, nil}}, []foreignRequest{{204, nil, nil}}, []foreignRequest{{404, nil, nil}}
	return map[string][]foreignRequest{
		"POST /auth/sign-out":           noContent,
		"POST /auth/socket-token":       ok,
		"GET /sessions":                 ok,
		"DELETE /sessions/{id}":         noContent,
		"GET /me":                       ok,
		"PATCH /me":                     {{200, jsonObject{"id": owner.User.ID, "biometricLock": true}, nil}},
		"DELETE /me":                    noContent,
		"GET /usage":                    ok,
		"POST /billing/verify":          {{400, jsonObject{"store": "apple", "receipt": owner.User.ID}, nil}},
		"GET /changes":                  ok,
		"GET /notes":                    ok,
		"GET /notes/{id}":               notFound,
		"PUT /notes/{id}":               {{400, edit, nil}, {200, foreignMention, ownNote}},
		"POST /notes/{id}/process":      notFound,
		"GET /tasks":                    ok,
		"PUT /tasks/{id}":               {{200, foreignLinks, nil}},
		"PATCH /tasks/{id}":             {{404, fields, nil}, {200, foreignLinks, ownTask}},
		"DELETE /tasks/{id}":            notFound,
		"POST /tasks/{id}/restore":      {{404, nil, useID(owner.deletedTaskID)}},
		"GET /entities":                 ok,
		"PUT /entities/{id}":            {{200, with(jsonObject{"kind": "person"}), nil}},
		"PATCH /entities/{id}":          {{404, fields, nil}, {200, with(jsonObject{"distinctIds": []any{owner.personID}}), ownEntity}},
		"DELETE /entities/{id}":         notFound,
		"POST /entities/{id}/merge":     {{404, jsonObject{"targetId": uuid.New()}, nil}, {404, jsonObject{"targetId": owner.personID}, ownEntity}},
		"GET /entities/{id}/mentions":   notFound,
		"GET /meetings":                 ok,
		"PUT /meetings/{id}":            {{200, fields, nil}},
		"PATCH /meetings/{id}":          {{404, fields, nil}},
		"DELETE /meetings/{id}":         notFound,
		"PUT /meetings/{id}/notes":      {{404, edit, nil}},
		"PUT /meetings/{id}/audio":      {{404, []byte("audio"), nil}},
		"GET /meetings/{id}/audio":      notFound,
		"POST /meetings/{id}/process":   notFound,
		"GET /documents":                ok,
		"PUT /documents/{id}":           {{200, with(jsonObject{"kind": "photo"}), nil}},
		"PATCH /documents/{id}":         {{404, fields, nil}},
		"DELETE /documents/{id}":        notFound,
		"PUT /documents/{id}/file":      {{404, []byte("text"), nil}},
		"GET /documents/{id}/file":      notFound,
		"GET /documents/{id}/thumbnail": notFound,
		"POST /documents/{id}/process":  notFound,
		"POST /documents/{id}/strokes":  {{404, foreignStrokes, useID(owner.ids["canvases"])}, {204, foreignStrokes, ownCanvas}},
		"GET /digests":                  ok,
		"POST /digests":                 {{202, jsonObject{"id": owner.ids["digests"], "from": seededDate, "to": seededDate}, nil}},
		"DELETE /digests/{id}":          notFound,
		"GET /pomodoro":                 ok,
		"PUT /pomodoro":                 {{200, with(jsonObject{"phase": "idle", "endsAt": nil, "pausedRemainingSec": nil}), nil}},
		"GET /export":                   ok,
		"PUT /imports/{id}":             {{202, buildNoteArchive(t, "x"), nil}},
	}
}

func listPrivateRoutes(t *testing.T) []string {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	var routes []string
	for path, item := range spec.Paths.Map() {
		for method := range item.Operations() {
			routes = append(routes, method+" "+path)
		}
	}
	return slices.DeleteFunc(routes, func(route string) bool { return slices.Contains(publicRoutes, route) })
}

func sendForeignRequest(client *device, route string, id uuid.UUID, body any) apitest.Response {
	method, path, _ := strings.Cut(strings.Replace(route, "{id}", id.String(), 1), " ")
	if content, isUpload := body.([]byte); isUpload {
		return client.Upload(client.t, path, "file", content)
	}
	return client.Do(client.t, method, path, body)
}

// readText returns the body, or the contents of its entries if it is a zip.
func readText(t *testing.T, response apitest.Response) string {
	if response.Header.Get("Content-Type") != "application/zip" {
		return string(response.Body)
	}
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	var text strings.Builder
	for _, entry := range archive.File {
		content, err := entry.Open()
		require.NoError(t, err)
		_, err = io.Copy(&text, content)
		require.NoError(t, err)
	}
	return text.String()
}

func TestEveryRouteNeedsATokenAndReachesNothingOfAnotherUser(t *testing.T) {
	t.Parallel()
	dependencies := testutil.NewDependencies(t)
	dependencies.Providers.ReceiptVerifiers[model.StoreApple] = accountTokenVerifier{}
	server := apitest.StartAPI(t, dependencies)
	owner := seedAccount(t, server)
	expectedRows, expectedFiles := dumpUserRows(t, server, owner.User), readStoredFiles(t, server, owner.User.ID.String())
	requestsByRoute := listForeignRequests(t, owner)
	require.ElementsMatch(t, listPrivateRoutes(t), slices.Collect(maps.Keys(requestsByRoute)))

	for route, requests := range requestsByRoute {
		for _, request := range requests {
			t.Run(route, func(t *testing.T) {
				stranger, id := newDevice(t, server.SignIn(t)), owner.ids[strings.Split(route, "/")[1]]
				if request.getID != nil {
					id = request.getID(stranger)
				}

				anonymous := sendForeignRequest(newDevice(t, server.NewClient("")), route, id, request.body)
				response := sendForeignRequest(stranger, route, id, request.body)

				assert.Equal(t, http.StatusUnauthorized, anonymous.Status)
				assert.Equal(t, request.expectedStatus, response.Status, "%s", response.Body)
				visibleText := readText(t, response) + string(stranger.Do(t, http.MethodGet, "/changes", nil).Body)
				for _, secret := range []string{privateText, owner.User.Email, owner.User.ID.String()} {
					assert.NotContains(t, visibleText, secret)
				}
				assert.Equal(t, expectedRows, dumpUserRows(t, server, owner.User))
				assert.Equal(t, expectedFiles, readStoredFiles(t, server, owner.User.ID.String()))
			})
		}
	}
}

// accountTokenVerifier takes a receipt to be the id of the account that bought it.
type accountTokenVerifier struct{}

func (accountTokenVerifier) VerifyReceipt(_ context.Context, receipt string) (billing.Report, error) {
	userID, err := uuid.Parse(receipt)
	return billing.Report{AccountToken: userID, Purchase: model.Purchase{Store: model.StoreApple, ID: receipt}}, err
}
