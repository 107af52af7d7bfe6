package document_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/testutil"
)

func createCanvas(t *testing.T) (*apitest.Client, string) {
	t.Helper()
	client := apitest.StartAPI(t, testutil.NewDependencies(t)).SignIn(t)
	return client, createDocument(t, client, openapi.DocumentKindCanvas, "")
}

func buildStroke() openapi.NewStroke {
	return openapi.NewStroke{
		ID: uuid.New(), Tool: openapi.StrokeToolPen, Color: openapi.StrokeColorInk,
		Width: 2, Points: []float32{1.1, 2, 0.5, 3, 4, 0.25}, CreatedAt: time.Now(),
	}
}

func buildAddition(strokes ...openapi.NewStroke) openapi.StrokeChange {
	return openapi.StrokeChange{Added: strokes, RemovedIds: []uuid.UUID{}}
}

func TestRepeatedStrokeIsStoredOnce(t *testing.T) {
	client, path := createCanvas(t)
	stroke := buildStroke()

	for range 2 {
		client.Do(t, http.MethodPost, path+"/strokes", buildAddition(stroke, stroke)).RequireSuccess(t)
	}

	strokes := getChanges(t, client).Strokes
	require.Len(t, strokes, 1)
	assert.Equal(t, stroke.Points, strokes[0].Points)
}

func TestRemovedStrokeStaysRemovedInAnyOrder(t *testing.T) {
	stroke := buildStroke()
	addition := buildAddition(stroke)
	removal := openapi.StrokeChange{Added: []openapi.NewStroke{}, RemovedIds: []uuid.UUID{stroke.ID}}
	cases := map[string][]openapi.StrokeChange{
		"replayed addition": {addition, removal, addition},
		"removal first":     {removal, addition},
	}
	for name, changes := range cases {
		t.Run(name, func(t *testing.T) {
			client, path := createCanvas(t)

			for _, change := range changes {
				client.Do(t, http.MethodPost, path+"/strokes", change).RequireSuccess(t)
			}

			assert.Empty(t, getChanges(t, client).Strokes)
		})
	}
}

func TestStrokeNeedsWholePoints(t *testing.T) {
	client, path := createCanvas(t)
	stroke := buildStroke()
	stroke.Points = stroke.Points[:4]

	response := client.Do(t, http.MethodPost, path+"/strokes", buildAddition(stroke))

	assert.Equal(t, openapi.ErrorCodeInvalidRequest, response.GetErrorCode(t))
}

func TestOnlyCanvasTakesStrokes(t *testing.T) {
	client, _ := createCanvas(t)
	photoPath := createDocument(t, client, openapi.DocumentKindPhoto, "")

	response := client.Do(t, http.MethodPost, photoPath+"/strokes", buildAddition(buildStroke()))

	assert.Equal(t, openapi.ErrorCodeConflict, response.GetErrorCode(t))
}

func TestDeletedCanvasLeavesNoStrokes(t *testing.T) {
	client, path := createCanvas(t)
	client.Do(t, http.MethodPost, path+"/strokes", buildAddition(buildStroke())).RequireSuccess(t)

	client.Do(t, http.MethodDelete, path, nil).RequireSuccess(t)

	assert.Empty(t, getChanges(t, client).Strokes)
}
