package model

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/api/openapi"
)

// Digest is a report of the calendar dates from FromDate to ToDate, inclusive.
type Digest struct {
	Record
	FromDate     time.Time
	ToDate       time.Time
	ProcessState openapi.ProcessState
	Body         *openapi.DigestBody `gorm:"serializer:json"`
	CreatedAt    time.Time
}

// ToAPI returns the digest as the API represents it.
func (d Digest) ToAPI() openapi.Digest {
	return openapi.Digest{
		ID:           d.ID,
		From:         types.Date{Time: d.FromDate},
		To:           types.Date{Time: d.ToDate},
		ProcessState: d.ProcessState,
		Body:         d.Body,
		CreatedAt:    d.CreatedAt,
	}
}
