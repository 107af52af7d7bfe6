package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	CreatedAt  time.Time
	LastSeenAt time.Time
}

// SignInCode is one sign-in mail: the hashes of its link token and of its typed code.
type SignInCode struct {
	ID           uuid.UUID
	Email        string
	TokenHash    []byte
	CodeHash     []byte
	AttemptCount int
	IsUsed       bool
	CreatedAt    time.Time
}

// AppleIdentity links an Apple ID to an account.
type AppleIdentity struct {
	Subject      string `gorm:"primaryKey"`
	UserID       uuid.UUID
	RefreshToken string
}
