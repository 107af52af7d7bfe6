package jobs

import (
	"context"
	"fmt"
	"time"

	"daymark/server/internal/deps"
	"daymark/server/internal/queue"
)

const sweepInterval = 2 * time.Second

// sweepJobs dispatches retries that are due, and jobs that Redis or a killed worker lost.
func sweepJobs(ctx context.Context, dependencies deps.Dependencies) error {
	const maxJobsPerQueue = 200
	var jobs []queue.Job
	err := dependencies.DB.WithContext(ctx).Raw(`SELECT * FROM (
			SELECT *, row_number() OVER (PARTITION BY queue ORDER BY available_at) AS position
			FROM jobs WHERE `+isRunnableSQL+`
		) AS runnable WHERE position <= ? ORDER BY available_at`, maxJobsPerQueue).Scan(&jobs).Error
	if err != nil {
		return fmt.Errorf("list runnable jobs: %w", err)
	}
	for _, job := range jobs {
		if err := dependencies.Queue.Redispatch(ctx, job); err != nil {
			return err
		}
	}
	return nil
}

func repeatTask(ctx context.Context, dependencies deps.Dependencies, task periodicTask) {
	ticker := time.NewTicker(task.interval)
	defer ticker.Stop()
	for {
		err := dependencies.DB.RunExclusively(ctx, task.name, func() error {
			return convertPanic(func() error { return task.run(ctx) })
		})
		if err != nil && ctx.Err() == nil {
			dependencies.Logger.Error("periodic task failed", "task", task.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
