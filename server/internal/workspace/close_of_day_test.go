package workspace

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/deps"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

// closingTime is past midnight in Singapore, and the morning of the day before in Los Angeles.
var closingTime = time.Date(2027, 1, 11, 16, 5, 0, 0, time.UTC)

func newClosingDependencies(t *testing.T) deps.Dependencies {
	dependencies := testutil.NewDependencies(t)
	dependencies.Now = func() time.Time { return closingTime }
	return dependencies
}

func createUserWithNote(t *testing.T, dependencies deps.Dependencies, timeZone string, idleDuration time.Duration) uuid.UUID {
	user := testutil.CreateUser(t, dependencies.DB)
	require.NoError(t, dependencies.DB.WithContext(t.Context()).Model(&user).Update("time_zone", timeZone).Error)
	date := time.Date(2027, 1, 11, 0, 0, 0, 0, time.UTC)
	_, err := NewService(dependencies).SaveNote(t.Context(), user.ID, model.GetNoteID(user.ID, date), openapi.NoteEdit{
		Date: types.Date{Time: date}, ContentHTML: "<p>text</p>", UpdatedAt: closingTime.Add(-idleDuration), Sequence: 1,
	})
	require.NoError(t, err)
	return user.ID
}

func TestCloseOfDayFollowsEachUsersTimeZone(t *testing.T) {
	dependencies := newClosingDependencies(t)
	singaporeUserID := createUserWithNote(t, dependencies, "Asia/Singapore", time.Hour)
	createUserWithNote(t, dependencies, "America/Los_Angeles", time.Hour)

	require.NoError(t, NewService(dependencies).CloseDays(t.Context()))

	jobs := testutil.ListJobs(t, dependencies.DB)
	require.Len(t, jobs, 1)
	assert.Equal(t, singaporeUserID, jobs[0].UserID)
}

func TestCloseOfDayWaitsWhileTheUserIsTyping(t *testing.T) {
	dependencies := newClosingDependencies(t)
	createUserWithNote(t, dependencies, "Asia/Singapore", time.Second)

	require.NoError(t, NewService(dependencies).CloseDays(t.Context()))

	assert.Empty(t, testutil.ListJobs(t, dependencies.DB))
}

func TestCloseOfDayQueuesANoteOnceWithSeveralWorkers(t *testing.T) {
	dependencies := newClosingDependencies(t)
	createUserWithNote(t, dependencies, "Asia/Singapore", time.Hour)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, NewService(dependencies).CloseDays(t.Context())) })
	}
	group.Wait()

	var requestCounts []int
	require.NoError(t, dependencies.DB.WithContext(t.Context()).Table("jobs").Pluck("request_count", &requestCounts).Error)
	assert.Equal(t, []int{1}, requestCounts)
}
