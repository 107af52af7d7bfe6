package api_test

import (
	"net/http"
	"strings"
	"testing"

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

func TestCursorSkipsNothingWhenTransactionsInterleave(t *testing.T) {
	t.Parallel()
	dependencies := testutil.NewDependencies(t)
	phone := newDevice(t, apitest.StartAPI(t, dependencies).SignIn(t))
	results := make(chan error, 2)
	writeTask := func(title string, beforeCommit func()) {
		results <- dependencies.DB.Write(t.Context(), phone.User.ID, events.Change{}, func(tx *database.Tx) error {
			defer beforeCommit()
			return record.Save(tx, &model.Task{Record: model.Record{ID: uuid.New()}, Title: title})
		})
	}
	hasStarted, mayCommit := make(chan struct{}), make(chan struct{})
	go writeTask("Slow", func() { close(hasStarted); <-mayCommit })
	<-hasStarted
	go writeTask("Fast", func() {})
	testutil.WaitUntil(t, "the second write has started", func() bool {
		var waitingCount int
		require.NoError(t, dependencies.DB.WithContext(t.Context()).
			Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&waitingCount).Error)
		return waitingCount > 0 || len(results) > 0
	})

	during := phone.pullChanges("")
	close(mayCommit)
	require.NoError(t, <-results)
	require.NoError(t, <-results)
	after := phone.pullChanges(during.Cursor)

	assert.Equal(t, []string{"Fast", "Slow"}, listTaskTitles(append(during.Tasks, after.Tasks...)))
}

func TestPagesCoverEveryRecordOnce(t *testing.T) {
	phone := startDevice(t)
	expected := []string{"A", "B", "C", "D", "E"}
	for _, title := range expected {
		phone.createTask(jsonObject{"title": title})
	}

	var tasks []openapi.Task
	pageCount := 0
	for query, hasMore := "", true; hasMore; pageCount++ {
		page := apitest.Decode[openapi.Changes](t, phone.Do(t, http.MethodGet, "/changes?limit=2"+query, nil))
		tasks, query, hasMore = append(tasks, page.Tasks...), "&cursor="+page.Cursor, page.HasMore
	}

	assert.Equal(t, expected, listTaskTitles(tasks))
	assert.Equal(t, 3, pageCount)
}

func TestPageNeverSplitsATransaction(t *testing.T) {
	phone := startDevice(t)
	phone.processNote(noteDate, renderCheckbox("a", "Buy stamps", false)+renderCheckbox("b", "Water plants", false))

	page := apitest.Decode[openapi.Changes](t, phone.Do(t, http.MethodGet, "/changes?limit=1", nil))

	assert.Len(t, page.Notes, 1)
	assert.Len(t, page.Tasks, 2)
}

func TestPageOfLargeNotesEndsBeforeItsRowLimit(t *testing.T) {
	phone := startDevice(t)
	for _, day := range []string{"01", "02", "03", "04", "05", "06"} {
		phone.replaceNote("2099-01-"+day, renderParagraph("a", strings.Repeat("x", 490_000)))
	}

	page := phone.pullChanges("")

	assert.Len(t, page.Notes, 5)
	assert.True(t, page.HasMore)
}

func TestCursorFromAnotherHistoryIsReset(t *testing.T) {
	phone := startDevice(t)

	for _, cursor := range []string{phone.User.SyncEpoch.String() + ".99", uuid.NewString() + ".0"} {
		response := phone.Do(t, http.MethodGet, "/changes?cursor="+cursor, nil)

		assert.Equal(t, openapi.ErrorCodeCursorReset, response.GetErrorCode(t), cursor)
	}
}
