package api_test

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/apitest"
	"daymark/server/internal/archive"
	"daymark/server/internal/digest"
	"daymark/server/internal/extract"
	"daymark/server/internal/testutil"
)

// countStatements returns the number of SQL statements of each bulk operation on dayCount days of data.
func countStatements(t *testing.T, dayCount int) map[string]int64 {
	dependencies := testutil.NewDependencies(t)
	var statementCount atomic.Int64
	callbacks := dependencies.DB.WithContext(t.Context()).Callback()
	for _, register := range []func(string, func(*gorm.DB)) error{
		callbacks.Query().Register, callbacks.Row().Register, callbacks.Raw().Register,
		callbacks.Create().Register, callbacks.Update().Register, callbacks.Delete().Register,
	} {
		require.NoError(t, register("count", func(db *gorm.DB) {
			// Whether a request reads its session depends on the timing of the session cache.
			if db.Statement.Table != "sessions" {
				statementCount.Add(1)
			}
		}))
	}
	extractor, err := extract.New()
	require.NoError(t, err)
	phone, id := newDevice(t, apitest.StartAPI(t, dependencies).SignIn(t)), uuid.New()
	files := map[string]string{}
	for day := 1; day <= dayCount; day++ {
		date := fmt.Sprintf("2020-01-%02d", day)
		files[date+".md"] = "Met Ana Ruiz."
		phone.completeNewTask("Pay rent", date+"T10:00:00Z")
		phone.sendEdit(http.MethodPut, "/meetings/"+uuid.NewString(), jsonObject{"title": "Review", "startedAt": date + "T10:00:00Z"}).RequireSuccess(t)
	}
	phone.Upload(t, "/imports/"+id.String(), "notes.zip", createZip(t, files)).RequireSuccess(t)
	phone.requestDigest(id, "2020-01-01", "2020-01-31").RequireSuccess(t)

	counts := map[string]int64{}
	statementCount.Store(0)
	require.NoError(t, archive.NewService(dependencies).RunImport(t.Context(), extractor, phone.User.ID, id))
	counts["import"] = statementCount.Swap(0)
	require.NoError(t, digest.NewService(dependencies).BuildDigest(t.Context(), phone.User.ID, id))
	counts["digest"] = statementCount.Swap(0)
	phone.pullChanges("")
	counts["first sync"] = statementCount.Swap(0)
	phone.exportWorkspace()
	counts["export"] = statementCount.Swap(0)
	return counts
}

func TestStatementCountDoesNotGrowWithTheRecordsOfAPage(t *testing.T) {
	t.Parallel()

	small, large := countStatements(t, 2), countStatements(t, 20)

	assert.Equal(t, small, large)
	assert.Positive(t, small["import"])
}
