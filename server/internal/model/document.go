package model

import (
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
)

// Document is a photo, a shared item or a canvas.
type Document struct {
	Record
	FieldTimes FieldTimes
	Title      string
	Kind       openapi.DocumentKind
	Text       string
	File       *openapi.DocumentFile `gorm:"serializer:json"`
	// IsFileRead keeps a later job from reading File again over the user's corrections.
	IsFileRead   bool
	ProcessState openapi.ProcessState
	Failure      *openapi.DocumentFailure
	CreatedAt    time.Time
}

// GetFileName returns the name of the file in the user's storage.
func (d Document) GetFileName() string {
	return d.GetDirectoryName() + "/file"
}

// GetThumbnailName returns the name of the thumbnail in the user's storage.
func (d Document) GetThumbnailName() string {
	return d.GetDirectoryName() + "/thumbnail"
}

// GetDirectoryName returns the directory of the document's files in the user's storage.
func (d Document) GetDirectoryName() string {
	return "documents/" + d.ID.String()
}

// ToAPI returns the document as devices receive it.
func (d Document) ToAPI() openapi.Document {
	return openapi.Document{
		ID:           d.ID,
		Title:        d.Title,
		Kind:         d.Kind,
		Text:         d.Text,
		File:         d.File,
		ProcessState: d.ProcessState,
		Failure:      d.Failure,
		CreatedAt:    d.CreatedAt,
	}
}

// Stroke is one line on a canvas. It never changes; an edit removes it and adds another.
type Stroke struct {
	Record
	DocumentID uuid.UUID
	Tool       openapi.StrokeTool
	Color      openapi.StrokeColor
	Width      float32
	Points     []float32 `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// ToAPI returns the stroke as devices receive it.
func (s Stroke) ToAPI() openapi.Stroke {
	return openapi.Stroke{
		ID:         s.ID,
		DocumentID: s.DocumentID,
		Tool:       s.Tool,
		Color:      s.Color,
		Width:      s.Width,
		Points:     s.Points,
		CreatedAt:  s.CreatedAt,
	}
}
