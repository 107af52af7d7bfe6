package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"daymark/server/internal/auth"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
	"daymark/server/internal/storage"
)

// jobStopTimeout is ample for a running job to notice that its row is gone and stop writing files.
const jobStopTimeout = time.Minute

// accountDeletion is the work that remains outside PostgreSQL. ID is the former user's.
type accountDeletion struct {
	ID                 uuid.UUID
	AppleRefreshTokens pq.StringArray `gorm:"type:text[]"`
	DeletedAt          time.Time
}

// Deleter deletes accounts.
type Deleter struct {
	db    *database.DB
	files *storage.Store
	apple auth.AppleProvider
	now   func() time.Time
}

// NewDeleter returns a Deleter.
func NewDeleter(db *database.DB, files *storage.Store, apple auth.AppleProvider, now func() time.Time) *Deleter {
	return &Deleter{db: db, files: files, apple: apple, now: now}
}

// DeleteRows deletes the user and, by cascade, its records, sessions and jobs.
// It returns the sessions that ended. FinishDeletions does the rest even if RemoveExternalData never runs.
func (d *Deleter) DeleteRows(ctx context.Context, userID uuid.UUID) (sessionIDs []uuid.UUID, err error) {
	err = d.db.Write(ctx, userID, events.NewUserChange(userID), func(tx *database.Tx) error {
		return errors.Join(
			tx.Model(&model.Session{}).Where("user_id = ?", userID).Pluck("id", &sessionIDs).Error,
			tx.Exec(`INSERT INTO account_deletions (id, apple_refresh_tokens, deleted_at)
				VALUES (?, ARRAY(SELECT refresh_token FROM apple_identities WHERE user_id = ?), ?)`,
				userID, userID, d.now()).Error,
			tx.Create(new(model.NewDeletedAccount(userID))).Error,
			tx.Delete(&model.SignInCode{}, "email = ?", tx.User.Email).Error,
			tx.Delete(&model.User{}, "id = ?", userID).Error,
		)
	})
	if err != nil {
		return nil, fmt.Errorf("delete user %s: %w", userID, err)
	}
	return sessionIDs, nil
}

// RemoveExternalData removes a deleted user's files and revokes its Apple tokens.
func (d *Deleter) RemoveExternalData(ctx context.Context, userID uuid.UUID) error {
	var deletion accountDeletion
	if err := d.db.WithContext(ctx).Take(&deletion, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("read deletion of user %s: %w", userID, err)
	}
	failures := []error{d.files.RemoveUser(userID)}
	for _, token := range deletion.AppleRefreshTokens {
		err := d.apple.RevokeToken(ctx, token)
		if err == nil {
			err = d.db.WithContext(ctx).Exec(
				"UPDATE account_deletions SET apple_refresh_tokens = array_remove(apple_refresh_tokens, ?) WHERE id = ?",
				token, userID).Error
		}
		failures = append(failures, err)
	}
	if err := errors.Join(failures...); err != nil {
		return fmt.Errorf("remove external data of user %s: %w", userID, err)
	}
	return nil
}

// FinishDeletions repeats RemoveExternalData once jobs have stopped, until it succeeds, and then forgets the user.
func (d *Deleter) FinishDeletions(ctx context.Context) error {
	var deletions []accountDeletion
	if err := d.db.WithContext(ctx).Find(&deletions, "deleted_at < ?", d.now().Add(-jobStopTimeout)).Error; err != nil {
		return fmt.Errorf("list account deletions: %w", err)
	}
	var failures []error
	for _, deletion := range deletions {
		err := d.RemoveExternalData(ctx, deletion.ID)
		if err == nil {
			err = d.db.WithContext(ctx).Delete(&deletion).Error
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}
