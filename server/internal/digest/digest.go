// Package digest builds the report of a range of days from a user's recorded activity.
package digest

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/model"
	"daymark/server/internal/queue"
	"daymark/server/internal/record"
	"daymark/server/internal/usage"
)

const maxDayCount = 92

// BuildJob builds the body of one digest.
var BuildJob = queue.Kind{Name: "build_digest", Queue: queue.Default}

// Service creates, builds and deletes digests.
type Service struct {
	db    *database.DB
	queue *queue.Client
	now   func() time.Time
}

// NewService returns a Service.
func NewService(dependencies deps.Dependencies) *Service {
	return &Service{db: dependencies.DB, queue: dependencies.Queue, now: dependencies.Now}
}

// ListDigests returns one page of digests in id order.
func (s *Service) ListDigests(ctx context.Context, userID uuid.UUID, params openapi.ListDigestsParams) ([]model.Digest, error) {
	return record.ListPage[model.Digest](s.db.WithContext(ctx), userID, params.Limit, params.After)
}

// CreateDigest counts and queues a new digest. It queues a failed one again without counting it.
func (s *Service) CreateDigest(ctx context.Context, userID uuid.UUID, input openapi.NewDigest) (digest model.Digest, err error) {
	if input.To.Before(input.From.Time) || !input.To.Before(input.From.AddDate(0, 0, maxDayCount)) {
		return digest, apperror.Invalid("from %s and to %s must span 1 to %d days", input.From, input.To, maxDayCount)
	}
	err = s.write(ctx, userID, input.ID, func(tx *database.Tx) error {
		var exists bool
		if digest, exists, err = record.FindOptional[model.Digest](tx.DB, openapi.RecordTypeDigests, userID, input.ID); err != nil {
			return err
		}
		if exists && digest.ProcessState != openapi.ProcessStateFailed {
			return database.ErrNoChange
		}
		if !exists {
			now := s.now().UTC().Truncate(time.Millisecond)
			if err := countDigest(tx, now); err != nil {
				return err
			}
			digest = model.Digest{Record: model.Record{ID: input.ID}, FromDate: input.From.Time, ToDate: input.To.Time, CreatedAt: now}
		}
		digest.ProcessState = openapi.ProcessStatePending
		if err := record.Save(tx, &digest); err != nil {
			return err
		}
		return s.queue.Enqueue(tx, BuildJob, digest.ID)
	})
	return digest, err
}

func countDigest(tx *database.Tx, now time.Time) error {
	if err := usage.CheckLimit(tx, openapi.LimitKindDigests, now); err != nil {
		return err
	}
	return usage.Add(tx, now, usage.Amount{Digests: 1})
}

// DeleteDigest deletes a digest. It still counts towards the month's limit.
func (s *Service) DeleteDigest(ctx context.Context, userID, id uuid.UUID) error {
	return s.write(ctx, userID, id, func(tx *database.Tx) error {
		return record.Delete(tx, openapi.RecordTypeDigests, id)
	})
}

// BuildDigest runs BuildJob.
func (s *Service) BuildDigest(ctx context.Context, userID, id uuid.UUID) error {
	return s.updatePendingDigest(ctx, userID, id, func(tx *database.Tx, digest *model.Digest) (err error) {
		digest.ProcessState = openapi.ProcessStateDone
		digest.Body, err = buildBody(tx.DB, tx.User, digest.FromDate, digest.ToDate)
		return err
	})
}

// MarkDigestFailed records that every attempt of BuildJob has failed.
func (s *Service) MarkDigestFailed(ctx context.Context, userID, id uuid.UUID) error {
	return s.updatePendingDigest(ctx, userID, id, func(_ *database.Tx, digest *model.Digest) error {
		digest.ProcessState = openapi.ProcessStateFailed
		return nil
	})
}

func (s *Service) updatePendingDigest(ctx context.Context, userID, id uuid.UUID, update func(*database.Tx, *model.Digest) error) error {
	_, err := record.Modify(ctx, s.db, openapi.RecordTypeDigests, userID, id, func(tx *database.Tx, digest *model.Digest) error {
		if digest.ProcessState != openapi.ProcessStatePending {
			return database.ErrNoChange
		}
		return update(tx, digest)
	})
	return record.IgnoreMissing(err)
}

func (s *Service) write(ctx context.Context, userID, id uuid.UUID, write func(*database.Tx) error) error {
	return s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeDigests, id), write)
}
