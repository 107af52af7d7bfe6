package model

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
)

// Task is an action that the user added, or that extraction found in a source.
type Task struct {
	Record
	Title     string
	DueDate   *time.Time
	Urgency   openapi.Urgency
	ProjectID *uuid.UUID
	PersonIDs List[uuid.UUID] `gorm:"column:person_ids"`
	// CompletedAt is nil while the task is open.
	CompletedAt    *time.Time
	SourceType     openapi.SourceType
	SourceID       *uuid.UUID
	SourceDate     *time.Time
	SourceBlockID  *string
	SourceOffsetMs *int
	SourceText     *string
	// ExtractedTitle is the title that extraction last gave. It identifies a task that the user renamed.
	ExtractedTitle string
	// IsCheckbox marks the task whose status the checkbox of its block shows.
	IsCheckbox bool
	// IsDismissed distinguishes a deletion by the user, which is final, from one by extraction.
	IsDismissed bool
	FieldTimes  FieldTimes
	CreatedAt   time.Time
	DeletedAt   gorm.DeletedAt
}

// IsDone reports whether the task is completed.
func (t Task) IsDone() bool {
	return t.CompletedAt != nil
}

// ToAPI returns the task as the API represents it.
func (t Task) ToAPI() openapi.Task {
	status := openapi.TaskStatusOpen
	if t.IsDone() {
		status = openapi.TaskStatusDone
	}
	return openapi.Task{
		ID:             t.ID,
		Title:          t.Title,
		DueDate:        ToNullableDate(t.DueDate),
		Urgency:        t.Urgency,
		ProjectID:      ToNullable(t.ProjectID),
		PersonIds:      t.PersonIDs.ToSlice(),
		Status:         status,
		CompletedAt:    ToNullable(t.CompletedAt),
		SourceType:     t.SourceType,
		SourceID:       ToNullable(t.SourceID),
		SourceDate:     ToNullableDate(t.SourceDate),
		SourceBlockID:  ToNullable(t.SourceBlockID),
		SourceOffsetMs: ToNullable(t.SourceOffsetMs),
		SourceText:     ToNullable(t.SourceText),
		CreatedAt:      t.CreatedAt,
	}
}
