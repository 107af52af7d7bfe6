package model

import (
	"crypto/sha256"

	"github.com/google/uuid"
)

// DeletedAccount is the tombstone of a user. It holds nothing from which the user can be identified.
type DeletedAccount struct {
	UserIDSHA256 []byte `gorm:"column:user_id_sha256"`
}

// NewDeletedAccount returns the tombstone of userID.
func NewDeletedAccount(userID uuid.UUID) DeletedAccount {
	digest := sha256.Sum256(userID[:])
	return DeletedAccount{UserIDSHA256: digest[:]}
}
