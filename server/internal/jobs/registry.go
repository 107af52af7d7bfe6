// Package jobs runs the background work that features request through package queue.
package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/extract"
	"daymark/server/internal/queue"
)

// RecordFunc does work on one record of one user.
type RecordFunc func(ctx context.Context, userID, recordID uuid.UUID) error

// Handler says how to run one kind of job.
type Handler struct {
	// Timeout bounds one attempt.
	Timeout     time.Duration
	MaxAttempts int
	// Run must be idempotent: a worker may stop between its commit and the job's completion.
	Run RecordFunc
	// Fail, if set, shows the user that all attempts have failed.
	Fail RecordFunc
}

type periodicTask struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// Registry lists a worker's handlers and periodic tasks. The zero value is empty.
type Registry struct {
	// extractor is shared by the handlers, because its models take tens of megabytes.
	extractor     *extract.Extractor
	handlers      map[string]Handler
	periodicTasks []periodicTask
}

// Handle registers the handler of a kind of job.
func (r *Registry) Handle(kind queue.Kind, handler Handler) {
	if r.handlers == nil {
		r.handlers = map[string]Handler{}
	}
	r.handlers[kind.Name] = handler
}

// Schedule runs an idempotent task at start-up and at each interval, on one worker at a time.
func (r *Registry) Schedule(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.periodicTasks = append(r.periodicTasks, periodicTask{name: name, interval: interval, run: run})
}
