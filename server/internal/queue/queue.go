// Package queue records requested jobs in PostgreSQL and dispatches them through asynq.
// The row is the job; the asynq task only wakes a worker, so losing Redis loses no work.
package queue

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"daymark/server/internal/database"
)

// Name identifies a queue. Each has its own concurrency, so slow jobs do not delay fast ones.
type Name string

// The queues.
const (
	Default   Name = "default"
	Documents Name = "documents"
	Speech    Name = "speech"
)

const (
	dispatchTimeout = 250 * time.Millisecond
	// taskTimeout exceeds every handler's own timeout, which is the one that applies.
	taskTimeout = 24 * time.Hour
	// redispatchInterval limits how often the sweep adds a task for a job that is still waiting.
	redispatchInterval = time.Minute
)

// Kind is a type of job.
type Kind struct {
	Name  string
	Queue Name
}

// Job is one kind of work on one record.
type Job struct {
	Kind     string    `json:"kind"`
	Queue    Name      `json:"queue"`
	UserID   uuid.UUID `json:"userId"`
	RecordID uuid.UUID `json:"recordId"`
	// AttemptCount is the number of runs started. It makes each attempt's task unique.
	AttemptCount int `json:"attemptCount"`
}

// Client enqueues jobs.
type Client struct {
	tasks     *asynq.Client
	namespace string
	logger    *slog.Logger
}

// NewClient returns a Client whose asynq queues are prefixed with namespace.
func NewClient(client *redis.Client, namespace string, logger *slog.Logger) *Client {
	return &Client{tasks: asynq.NewClientFromRedisClient(client), namespace: namespace, logger: logger}
}

// Enqueue requests the job as part of tx. A job that is running runs once more afterwards.
func (c *Client) Enqueue(tx *database.Tx, kind Kind, recordID uuid.UUID) error {
	err := tx.Exec(`INSERT INTO jobs (user_id, kind, record_id, queue) VALUES (?, ?, ?, ?)
		ON CONFLICT (user_id, kind, record_id)
		DO UPDATE SET request_count = jobs.request_count + 1, attempt_count = 0, available_at = now()`,
		tx.User.ID, kind.Name, recordID, kind.Queue).Error
	if err != nil {
		return fmt.Errorf("enqueue %s for record %s: %w", kind.Name, recordID, err)
	}
	job := Job{Kind: kind.Name, Queue: kind.Queue, UserID: tx.User.ID, RecordID: recordID}
	tx.AfterCommit(func() { c.Dispatch(job) })
	return nil
}

// Dispatch wakes a worker for the job. On failure the job waits for the next sweep.
func (c *Client) Dispatch(job Job) {
	ctx, cancel := context.WithTimeout(context.Background(), dispatchTimeout)
	defer cancel()
	if err := c.addTask(ctx, job); err != nil {
		c.logger.Warn("job left for the sweep", "kind", job.Kind, "recordId", job.RecordID, "error", err)
	}
}

// Redispatch wakes a worker for the job, unless a recent Redispatch is still waiting in Redis.
func (c *Client) Redispatch(ctx context.Context, job Job) error {
	if err := c.addTask(ctx, job, asynq.Unique(redispatchInterval)); !errors.Is(err, asynq.ErrDuplicateTask) {
		return err
	}
	return nil
}

// GetTaskQueue returns the name of the asynq queue that carries the named queue.
func (c *Client) GetTaskQueue(name Name) string {
	return c.namespace + ":" + string(name)
}

func (c *Client) addTask(ctx context.Context, job Job, options ...asynq.Option) error {
	payload, err := json.Marshal(job)
	if err != nil {
		return fmt.Errorf("encode job %s: %w", job.Kind, err)
	}
	task := asynq.NewTask(job.Kind, payload,
		asynq.Queue(c.GetTaskQueue(job.Queue)), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := c.tasks.EnqueueContext(ctx, task, options...); err != nil {
		return fmt.Errorf("dispatch job %s: %w", job.Kind, err)
	}
	return nil
}
