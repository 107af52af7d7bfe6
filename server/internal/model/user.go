package model

import (
	"fmt"
	"time"
	_ "time/tzdata" // Time zones must resolve on hosts without a zone database.

	"github.com/google/uuid"
)

// Plan is a subscription tier.
type Plan string

// The plans, from the lowest limits to none.
const (
	PlanFree      Plan = "free"
	PlanPro       Plan = "pro"
	PlanUnlimited Plan = "unlimited"
)

// User is an account. Version counts its write transactions.
type User struct {
	ID            uuid.UUID
	Email         string
	Version       int64
	SyncEpoch     uuid.UUID
	TimeZone      string
	Plan          Plan
	PlanExpiresAt *time.Time
	BiometricLock bool
	CreatedAt     time.Time
}

// NewUser returns an unsaved account on the free plan.
func NewUser(email, timeZone string, now time.Time) User {
	return User{
		ID:        uuid.New(),
		Email:     email,
		SyncEpoch: uuid.New(),
		TimeZone:  timeZone,
		Plan:      PlanFree,
		CreatedAt: now,
	}
}

// GetActivePlan returns Plan, or PlanFree once PlanExpiresAt has passed.
func (u User) GetActivePlan(now time.Time) Plan {
	if u.PlanExpiresAt != nil && !now.Before(*u.PlanExpiresAt) {
		return PlanFree
	}
	return u.Plan
}

// GetLocation returns the user's time zone.
func (u User) GetLocation() (*time.Location, error) {
	location, err := time.LoadLocation(u.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone of user %s: %w", u.ID, err)
	}
	return location, nil
}
