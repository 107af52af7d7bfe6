package workspace

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// minIdleDuration keeps close of day from processing a sentence that is still being typed.
const minIdleDuration = time.Minute

// CloseDays queues every changed note whose date has ended in its user's time zone.
// Concurrent calls queue a note once, because the state changes under the user's row lock.
func (s *Service) CloseDays(ctx context.Context) error {
	now := s.now()
	var candidates []struct {
		UserID     uuid.UUID
		TimeZone   string
		OldestDate time.Time
	}
	// No time zone is more than one calendar day ahead of UTC.
	latestToday := model.GetLocalDate(now, time.UTC).AddDate(0, 0, 1)
	err := selectChangedNotes(s.db.WithContext(ctx), latestToday, now).Joins("JOIN users ON users.id = user_id").
		Select("user_id, time_zone, min(date) AS oldest_date").Group("user_id, time_zone").Scan(&candidates).Error
	if err != nil {
		return fmt.Errorf("list users with changed notes: %w", err)
	}
	var failures []error
	for _, candidate := range candidates {
		location, err := model.User{ID: candidate.UserID, TimeZone: candidate.TimeZone}.GetLocation()
		if err == nil {
			if today := model.GetLocalDate(now, location); candidate.OldestDate.Before(today) {
				err = s.enqueueChangedNotes(ctx, candidate.UserID, today, now)
			}
		}
		if err != nil && !errors.Is(err, database.ErrUserNotFound) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

func (s *Service) enqueueChangedNotes(ctx context.Context, userID uuid.UUID, today, now time.Time) error {
	// The rest wait for the next run, so that one user's backlog does not fill the queue.
	const maxNoteCount = 200
	return s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeNotes, uuid.Nil), func(tx *database.Tx) error {
		var notes []*model.Note
		err := selectChangedNotes(tx.DB, today, now).Where("user_id = ?", userID).Order("date").Limit(maxNoteCount).Find(&notes).Error
		if err != nil {
			return fmt.Errorf("list changed notes of user %s: %w", userID, err)
		}
		if len(notes) == 0 {
			return database.ErrNoChange
		}
		for _, note := range notes {
			if err := s.enqueueNote(tx, note); err != nil {
				return err
			}
		}
		return record.Save(tx, notes...)
	})
}

func selectChangedNotes(db *gorm.DB, beforeDate, now time.Time) *gorm.DB {
	return db.Model(&model.Note{}).
		Where("process_state = 'idle' AND date < ? AND updated_at <= ?", beforeDate, now.Add(-minIdleDuration))
}
