package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/api/openapi"
)

// RichText is block-structured HTML with the state that merging needs.
type RichText struct {
	HTML string
	// BlockTimes maps a block id to the Unix millisecond time of its last edit.
	BlockTimes IntegerMap
	// WriterSequences maps a writer id to the highest sequence number applied.
	WriterSequences IntegerMap
}

// Note is the daily note of one calendar date.
type Note struct {
	Record
	Date        time.Time
	Content     RichText  `gorm:"embedded;embeddedPrefix:content_"`
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
	ProcessedAt *time.Time
	// ProcessState returns to idle when the content changes after processing.
	ProcessState openapi.ProcessState
}

// GetNoteID returns the id that every device derives for the user's note of date.
func GetNoteID(userID uuid.UUID, date time.Time) uuid.UUID {
	return uuid.NewSHA1(userID, []byte(date.Format(time.DateOnly)))
}

// ToAPI returns the note as the API represents it.
func (n Note) ToAPI() openapi.Note {
	return openapi.Note{
		ID:           n.ID,
		Date:         types.Date{Time: n.Date},
		ContentHTML:  n.Content.HTML,
		UpdatedAt:    n.UpdatedAt,
		ProcessedAt:  ToNullable(n.ProcessedAt),
		ProcessState: n.ProcessState,
	}
}
