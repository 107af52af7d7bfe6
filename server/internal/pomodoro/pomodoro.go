// Package pomodoro stores the timer that a user's devices share.
package pomodoro

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
)

// maxEndDelay leaves room for a device that has not yet measured its clock offset.
const maxEndDelay = 48 * time.Hour

// Get returns the user's timer. One that was never set is idle since the Unix epoch.
func Get(db *gorm.DB, userID uuid.UUID) (openapi.Pomodoro, error) {
	session := model.PomodoroSession{Phase: openapi.PomodoroPhaseIdle, UpdatedAt: time.Unix(0, 0).UTC()}
	if err := db.Where("user_id = ?", userID).Find(&session).Error; err != nil {
		return openapi.Pomodoro{}, fmt.Errorf("read pomodoro of user %s: %w", userID, err)
	}
	return session.ToAPI(), nil
}

// Set stores state unless the stored timer is more recent, then broadcasts and returns the stored timer.
func Set(ctx context.Context, dependencies deps.Dependencies, userID uuid.UUID, state openapi.Pomodoro) (openapi.Pomodoro, error) {
	session, err := newSession(userID, state, dependencies.Now())
	if err != nil {
		return openapi.Pomodoro{}, err
	}
	var stored openapi.Pomodoro
	err = dependencies.DB.Write(ctx, userID, events.Change{Type: "pomodoro", ID: userID}, func(tx *database.Tx) error {
		isMoreRecent := clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.updated_at >= pomodoro_sessions.updated_at")}}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: isMoreRecent}).Create(&session).Error; err != nil {
			return fmt.Errorf("save pomodoro of user %s: %w", userID, err)
		}
		stored, err = Get(tx.DB, userID)
		return err
	})
	if err != nil {
		return stored, err
	}
	payload, err := json.Marshal(stored)
	if err != nil {
		return stored, fmt.Errorf("encode pomodoro of user %s: %w", userID, err)
	}
	dependencies.Events.Publish(events.Event{UserID: userID, Pomodoro: payload})
	return stored, nil
}

func newSession(userID uuid.UUID, state openapi.Pomodoro, now time.Time) (model.PomodoroSession, error) {
	session := model.PomodoroSession{UserID: userID, Phase: state.Phase, UpdatedAt: model.ClampEditTime(state.UpdatedAt, now)}
	endsAt, remainingSec := model.FromNullable(state.EndsAt), model.FromNullable(state.PausedRemainingSec)
	switch {
	case state.Phase == openapi.PomodoroPhaseIdle:
		return session, nil
	case (endsAt == nil) == (remainingSec == nil):
		return session, apperror.Invalid("phase %s needs exactly one of endsAt and pausedRemainingSec", state.Phase)
	case endsAt != nil && (endsAt.Unix() < 0 || endsAt.After(now.Add(maxEndDelay))):
		return session, apperror.Invalid("endsAt must be after 1970 and at most %s from now", maxEndDelay)
	}
	session.EndsAt, session.PausedRemainingSec = endsAt, remainingSec
	return session, nil
}
