package model

import (
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
)

// PomodoroSession is the timer that a user's devices share.
type PomodoroSession struct {
	UserID             uuid.UUID `gorm:"primaryKey"`
	Phase              openapi.PomodoroPhase
	EndsAt             *time.Time
	PausedRemainingSec *int
	UpdatedAt          time.Time `gorm:"autoUpdateTime:false"`
}

// ToAPI returns the timer as the API represents it.
func (p PomodoroSession) ToAPI() openapi.Pomodoro {
	return openapi.Pomodoro{
		Phase:              p.Phase,
		EndsAt:             ToNullable(p.EndsAt),
		PausedRemainingSec: ToNullable(p.PausedRemainingSec),
		UpdatedAt:          p.UpdatedAt,
	}
}
