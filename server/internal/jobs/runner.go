package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/hibiken/asynq"

	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/queue"
)

const (
	firstRetryDelay = time.Second
	maxRetryShift   = 8
	// cleanupTimeout bounds the bookkeeping after an attempt, which also runs during shutdown.
	cleanupTimeout = 10 * time.Second
)

var errAttemptsExhausted = errors.New("the last attempt did not finish")

// runner runs one attempt of a job for each asynq task.
type runner struct {
	dependencies deps.Dependencies
	handlers     map[string]Handler
}

// processTask always returns nil: retries are driven by the job's row, not by asynq.
func (r runner) processTask(ctx context.Context, task *asynq.Task) error {
	var job queue.Job
	err := json.Unmarshal(task.Payload(), &job)
	logger := r.dependencies.Logger.With("kind", task.Type(), "userId", job.UserID, "recordId", job.RecordID)
	if err == nil {
		err = r.runJob(ctx, job, logger)
	}
	if err != nil && ctx.Err() == nil {
		logger.Error("job left for the sweep", "error", err)
	}
	return nil
}

func (r runner) runJob(ctx context.Context, job queue.Job, logger *slog.Logger) error {
	handler, ok := r.handlers[job.Kind]
	if !ok {
		return errors.New("no handler is registered")
	}
	lease, err := acquireLease(ctx, r.dependencies.DB, job)
	if lease == nil {
		return err
	}
	startedAt := time.Now()
	runErr := runAttempt(ctx, handler, lease)
	logger = logger.With("attempt", lease.job.AttemptCount, "durationMs", time.Since(startedAt).Milliseconds())

	cleanupCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	switch {
	case runErr == nil || errors.Is(runErr, database.ErrUserNotFound):
		logger.Info("job finished")
	case ctx.Err() != nil:
		return lease.returnJob(cleanupCtx)
	case lease.job.AttemptCount < handler.MaxAttempts:
		logger.Warn("job attempt failed", "error", runErr)
		return lease.postponeJob(cleanupCtx, firstRetryDelay<<min(2*(lease.job.AttemptCount-1), maxRetryShift))
	default:
		logger.Error("job failed", "error", runErr)
		if err := reportFailure(cleanupCtx, handler, lease); err != nil {
			return fmt.Errorf("report failure: %w", err)
		}
	}
	isRequestedAgain, err := lease.completeJob(cleanupCtx)
	if isRequestedAgain {
		r.dependencies.Queue.Dispatch(job)
	}
	return err
}

func runAttempt(ctx context.Context, handler Handler, lease *lease) error {
	if lease.job.AttemptCount > max(handler.MaxAttempts, 1) {
		return errAttemptsExhausted
	}
	ctx, cancel := context.WithTimeout(ctx, handler.Timeout)
	defer cancel()
	go func() {
		lease.renewUntilLost(ctx)
		cancel()
	}()
	return convertPanic(func() error { return handler.Run(ctx, lease.job.UserID, lease.job.RecordID) })
}

// reportFailure does nothing when the job has since been requested again, taken over or deleted.
func reportFailure(ctx context.Context, handler Handler, lease *lease) error {
	var rowCount int64
	err := lease.selectRow(ctx).Where("request_count = ?", lease.requestCount).Count(&rowCount).Error
	if err != nil || rowCount == 0 || handler.Fail == nil {
		return err
	}
	return convertPanic(func() error { return handler.Fail(ctx, lease.job.UserID, lease.job.RecordID) })
}

func convertPanic(run func() error) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return run()
}
