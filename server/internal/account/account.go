// Package account creates, changes and deletes users.
package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
)

// Service reads and changes accounts.
type Service struct {
	db  *database.DB
	now func() time.Time
}

// Patch lists the settings to change; a nil field is kept.
type Patch struct {
	BiometricLock *bool
	TimeZone      *string
}

// NewService returns a Service.
func NewService(db *database.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// FindOrCreateUser returns the account of a verified, normalised email. A new account gets timeZone,
// or UTC if that zone is unknown: a device's zone must not keep its user from signing in.
func (s *Service) FindOrCreateUser(ctx context.Context, email, timeZone string) (model.User, error) {
	if !isTimeZone(timeZone) {
		timeZone = time.UTC.String()
	}
	user := model.NewUser(email, timeZone, s.now())
	// The update changes nothing; it makes RETURNING yield the existing row.
	err := s.db.WithContext(ctx).Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})},
		clause.Returning{},
	).Create(&user).Error
	if err != nil {
		return model.User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

// GetUser returns the account, or database.ErrUserNotFound.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return FindUser(s.db.WithContext(ctx), userID)
}

// FindUser is GetUser on db, which may be a snapshot.
func FindUser(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := db.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = database.ErrUserNotFound
	}
	if err != nil {
		return model.User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user, nil
}

// UpdateUser applies patch and returns the account.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch Patch) (model.User, error) {
	if patch.TimeZone != nil && !isTimeZone(*patch.TimeZone) {
		return model.User{}, apperror.Invalid("timeZone %q is not an IANA time zone", *patch.TimeZone)
	}
	var user model.User
	err := s.db.Write(ctx, userID, events.NewUserChange(userID), func(tx *database.Tx) error {
		user = tx.User
		if patch.BiometricLock != nil {
			user.BiometricLock = *patch.BiometricLock
		}
		if patch.TimeZone != nil {
			user.TimeZone = *patch.TimeZone
		}
		if user == tx.User {
			return database.ErrNoChange
		}
		return tx.Select("biometric_lock", "time_zone").Updates(&user).Error
	})
	if err != nil {
		return model.User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return user, nil
}

// isTimeZone excludes "" and "Local", which time.LoadLocation accepts.
func isTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}

// MarkRestored replaces every user's sync epoch, so that devices discard their cursors.
// It returns the number of users.
func MarkRestored(ctx context.Context, pool *sql.DB) (int64, error) {
	result, err := pool.ExecContext(ctx, "UPDATE users SET sync_epoch = gen_random_uuid()")
	if err != nil {
		return 0, fmt.Errorf("replace sync epochs: %w", err)
	}
	return result.RowsAffected()
}
