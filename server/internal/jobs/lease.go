package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/queue"
)

const (
	// leaseDuration is how long the job of a killed worker waits before another takes it.
	leaseDuration      = 15 * time.Second
	leaseRenewInterval = 2 * time.Second
	// isRunnableSQL matches a job that is due and that no live worker holds.
	isRunnableSQL = "available_at <= now() AND (lease_id IS NULL OR lease_expires_at < now())"
)

// lease is a worker's exclusive hold on a row of the jobs table. All its times are PostgreSQL's.
type lease struct {
	db           *database.DB
	id           uuid.UUID
	job          queue.Job
	requestCount int
}

// acquireLease counts an attempt. It returns nil when the job is finished, held or not due.
func acquireLease(ctx context.Context, db *database.DB, job queue.Job) (*lease, error) {
	id := uuid.New()
	var counts struct{ RequestCount, AttemptCount int }
	result := db.WithContext(ctx).Raw(`UPDATE jobs
		SET attempt_count = attempt_count + 1, lease_id = ?, lease_expires_at = now() + make_interval(secs => ?)
		WHERE user_id = ? AND kind = ? AND record_id = ? AND `+isRunnableSQL+`
		RETURNING request_count, attempt_count`,
		id, leaseDuration.Seconds(), job.UserID, job.Kind, job.RecordID).Scan(&counts)
	if result.Error != nil {
		return nil, fmt.Errorf("acquire lease: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	job.AttemptCount = counts.AttemptCount
	return &lease{db: db, id: id, job: job, requestCount: counts.RequestCount}, nil
}

func (l *lease) selectRow(ctx context.Context) *gorm.DB {
	return l.db.WithContext(ctx).Model(&queue.Job{}).Where("user_id = ? AND lease_id = ?", l.job.UserID, l.id)
}

// renewUntilLost returns when ctx ends, the row is deleted, or the lease could have expired.
func (l *lease) renewUntilLost(ctx context.Context) {
	ticker := time.NewTicker(leaseRenewInterval)
	defer ticker.Stop()
	expiresAt := time.Now().Add(leaseDuration)
	for time.Until(expiresAt) > leaseRenewInterval {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		startedAt := time.Now()
		renewCtx, cancel := context.WithDeadline(ctx, expiresAt)
		result := l.selectRow(renewCtx).Update("lease_expires_at", addToNow(leaseDuration))
		cancel()
		if result.Error != nil {
			continue // Retried at the next tick, while the lease lasts.
		}
		if result.RowsAffected == 0 {
			return
		}
		expiresAt = startedAt.Add(leaseDuration)
	}
}

// completeJob deletes the row, unless the job was requested again during the run.
func (l *lease) completeJob(ctx context.Context) (isRequestedAgain bool, err error) {
	result := l.selectRow(ctx).Where("request_count = ?", l.requestCount).Delete(&queue.Job{})
	if result.Error != nil || result.RowsAffected > 0 {
		return false, result.Error
	}
	result = l.selectRow(ctx).Update("lease_id", nil)
	return result.RowsAffected > 0, result.Error
}

// postponeJob releases the row for another attempt after delay.
func (l *lease) postponeJob(ctx context.Context, delay time.Duration) error {
	return l.selectRow(ctx).Updates(map[string]any{"lease_id": nil, "available_at": addToNow(delay)}).Error
}

// returnJob releases the row without counting the attempt.
func (l *lease) returnJob(ctx context.Context) error {
	return l.selectRow(ctx).Updates(map[string]any{
		"lease_id":      nil,
		"attempt_count": gorm.Expr("greatest(attempt_count - 1, 0)"),
	}).Error
}

func addToNow(duration time.Duration) any {
	return gorm.Expr("now() + make_interval(secs => ?)", duration.Seconds())
}
