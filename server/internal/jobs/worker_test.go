package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/apitest"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/events"
	"daymark/server/internal/jobs"
	"daymark/server/internal/queue"
	"daymark/server/internal/testutil"
)

var testKind = queue.Kind{Name: "test", Queue: queue.Default}

// workerFixture counts the runs and reported failures of one job.
type workerFixture struct {
	deps.Dependencies
	userID, recordID       uuid.UUID
	runCount, failureCount atomic.Int32
}

func newWorkerFixture(t *testing.T) *workerFixture {
	t.Helper()
	t.Parallel()
	dependencies := testutil.NewDependencies(t)
	return &workerFixture{Dependencies: dependencies, userID: testutil.CreateUser(t, dependencies.DB).ID, recordID: uuid.New()}
}

func (f *workerFixture) newRegistry(run func(ctx context.Context) error) *jobs.Registry {
	registry := &jobs.Registry{}
	registry.Handle(testKind, jobs.Handler{
		Timeout:     time.Minute,
		MaxAttempts: 2,
		Run: func(ctx context.Context, _, _ uuid.UUID) error {
			f.runCount.Add(1)
			return run(ctx)
		},
		Fail: func(context.Context, uuid.UUID, uuid.UUID) error {
			f.failureCount.Add(1)
			return nil
		},
	})
	return registry
}

func (f *workerFixture) startWorker(t *testing.T, run func(ctx context.Context) error) {
	apitest.RunInBackground(t, func(ctx context.Context) error { return jobs.RunWorker(ctx, f.Dependencies, f.newRegistry(run)) })
}

func (f *workerFixture) enqueueJob(t *testing.T) {
	t.Helper()
	require.NoError(t, f.DB.Write(t.Context(), f.userID, events.Change{}, func(tx *database.Tx) error {
		return f.Queue.Enqueue(tx, testKind, f.recordID)
	}))
}

func (f *workerFixture) waitForStart(t *testing.T) {
	t.Helper()
	testutil.WaitUntil(t, "the job has started", func() bool { return f.runCount.Load() > 0 })
}

func (f *workerFixture) assertOutcome(t *testing.T, expectedRuns, expectedFailures int32) {
	t.Helper()
	testutil.WaitUntil(t, "no job is pending", func() bool { return len(testutil.ListJobs(t, f.DB)) == 0 })
	assert.Equal(t, expectedRuns, f.runCount.Load(), "runs")
	assert.Equal(t, expectedFailures, f.failureCount.Load(), "reported failures")
}

func succeed(context.Context) error { return nil }

func waitForCancellation(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func TestRepeatedRequestsRunOnceOnTwoWorkers(t *testing.T) {
	f := newWorkerFixture(t)
	for range 5 {
		f.enqueueJob(t)
	}

	f.startWorker(t, succeed)
	f.startWorker(t, succeed)

	f.assertOutcome(t, 1, 0)
}

func TestRequestDuringARunCausesOneMoreRun(t *testing.T) {
	f := newWorkerFixture(t)
	release := make(chan struct{})
	f.startWorker(t, func(context.Context) error { <-release; return nil })
	f.enqueueJob(t)
	f.waitForStart(t)

	f.enqueueJob(t)
	close(release)

	f.assertOutcome(t, 2, 0)
}

func TestJobRequestedWhileRedisIsDownRunsLater(t *testing.T) {
	f := newWorkerFixture(t)
	closedRedis := redis.NewClient(f.Redis.Options())
	require.NoError(t, closedRedis.Close())
	workingQueue := f.Queue
	f.Queue = queue.NewClient(closedRedis, f.Config.RedisNamespace, f.Logger)
	f.enqueueJob(t)

	f.Queue = workingQueue
	f.startWorker(t, succeed)

	f.assertOutcome(t, 1, 0)
}

func TestFailureIsReportedAfterTheLastAttempt(t *testing.T) {
	cases := map[string]func(context.Context) error{
		"error": func(context.Context) error { return errors.New("broken") },
		"panic": func(context.Context) error { panic("broken") },
	}
	for name, run := range cases {
		t.Run(name, func(t *testing.T) {
			f := newWorkerFixture(t)
			f.enqueueJob(t)

			f.startWorker(t, run)

			f.assertOutcome(t, 2, 1)
		})
	}
}

func TestJobOfAKilledWorkerIsTakenOver(t *testing.T) {
	cases := map[string]struct{ attemptCount, expectedRuns, expectedFailures int32 }{
		"with attempts left":  {1, 1, 0},
		"on its last attempt": {2, 0, 1},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newWorkerFixture(t)
			f.enqueueJob(t)
			require.NoError(t, f.DB.WithContext(t.Context()).Exec(
				"UPDATE jobs SET attempt_count = ?, lease_id = ?, lease_expires_at = now()", testCase.attemptCount, uuid.New()).Error)

			f.startWorker(t, succeed)

			f.assertOutcome(t, testCase.expectedRuns, testCase.expectedFailures)
		})
	}
}

func TestShutdownReturnsTheJobWithoutCountingAnAttempt(t *testing.T) {
	f := newWorkerFixture(t)
	f.enqueueJob(t)
	ctx, stop := context.WithCancel(t.Context())

	require.NoError(t, jobs.RunWorker(ctx, f.Dependencies, f.newRegistry(func(ctx context.Context) error {
		stop()
		return waitForCancellation(ctx)
	})))

	expected := queue.Job{Kind: testKind.Name, Queue: testKind.Queue, UserID: f.userID, RecordID: f.recordID}
	assert.Equal(t, []queue.Job{expected}, testutil.ListJobs(t, f.DB))
}

func TestDeletingTheUserCancelsItsRunningJob(t *testing.T) {
	f := newWorkerFixture(t)
	var isCancelled atomic.Bool
	f.startWorker(t, func(ctx context.Context) error {
		defer isCancelled.Store(true)
		return waitForCancellation(ctx)
	})
	f.enqueueJob(t)
	f.waitForStart(t)

	require.NoError(t, f.DB.WithContext(t.Context()).Exec("DELETE FROM users").Error)

	testutil.WaitUntil(t, "the job is cancelled", isCancelled.Load)
}

func TestPeriodicTaskNeverOverlapsAcrossWorkers(t *testing.T) {
	f := newWorkerFixture(t)
	var activeCount atomic.Int32
	registry := &jobs.Registry{}
	registry.Schedule("test", time.Millisecond, func(context.Context) error {
		assert.Equal(t, int32(1), activeCount.Add(1))
		time.Sleep(10 * time.Millisecond)
		activeCount.Add(-1)
		f.runCount.Add(1)
		return nil
	})

	for range 2 {
		apitest.RunInBackground(t, func(ctx context.Context) error { return jobs.RunWorker(ctx, f.Dependencies, registry) })
	}

	testutil.WaitUntil(t, "the task has run ten times", func() bool { return f.runCount.Load() >= 10 })
}
