package model

import (
	"time"

	"github.com/google/uuid"
)

// Store is the app store that sold a subscription.
type Store string

// The stores.
const (
	StoreApple  Store = "apple"
	StoreGoogle Store = "google"
)

// Purchase is one App Store transaction or one Google Play purchase token.
type Purchase struct {
	Store  Store  `gorm:"primaryKey"`
	ID     string `gorm:"primaryKey"`
	UserID uuid.UUID
	// SubscriptionID is shared by the renewals of one subscription.
	SubscriptionID string
	Plan           Plan
	ExpiresAt      time.Time
	// IsRevoked marks a purchase that grants nothing before ExpiresAt: refunded, unpaid or paused.
	IsRevoked bool
	// IsReplaced marks a purchase that an upgrade or a downgrade has retired for good.
	IsReplaced bool
	// ReportedAt is when the store vouched for this state. An older report never overwrites it.
	ReportedAt time.Time
	// CheckAt is when to ask the store again, for a store that sends no notifications.
	CheckAt *time.Time
}
