package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
)

// Entity is a person, project or organization.
type Entity struct {
	Record
	Kind        openapi.EntityKind
	Name        string
	Aliases     List[string]
	MergedIDs   List[uuid.UUID] `gorm:"column:merged_ids"`
	DistinctIDs List[uuid.UUID] `gorm:"column:distinct_ids"`
	// SurvivorID is set on a merged entity. It never names another merged entity.
	SurvivorID *uuid.UUID
	FieldTimes FieldTimes
	CreatedAt  time.Time
	DeletedAt  gorm.DeletedAt
}

// ListNames returns the name followed by the aliases.
func (e Entity) ListNames() []string {
	return append([]string{e.Name}, e.Aliases...)
}

// ToAPI returns the entity as the API represents it.
func (e Entity) ToAPI() openapi.Entity {
	return openapi.Entity{
		ID:          e.ID,
		Kind:        e.Kind,
		Name:        e.Name,
		Aliases:     e.Aliases.ToSlice(),
		MergedIds:   e.MergedIDs.ToSlice(),
		DistinctIds: e.DistinctIDs.ToSlice(),
		CreatedAt:   e.CreatedAt,
	}
}

// Mention is an occurrence of an entity in a note, a meeting or a document.
type Mention struct {
	Record
	EntityID       uuid.UUID
	SourceType     openapi.SourceType
	SourceID       uuid.UUID
	SourceDate     time.Time
	SourceBlockID  *string
	SourceOffsetMs *int
	MatchedText    string
	Snippet        string
	OccurredAt     time.Time
}

// ToAPI returns the mention as the API represents it.
func (m Mention) ToAPI() openapi.Mention {
	return openapi.Mention{
		ID:             m.ID,
		EntityID:       m.EntityID,
		SourceType:     m.SourceType,
		SourceID:       m.SourceID,
		SourceDate:     types.Date{Time: m.SourceDate},
		SourceBlockID:  ToNullable(m.SourceBlockID),
		SourceOffsetMs: ToNullable(m.SourceOffsetMs),
		MatchedText:    m.MatchedText,
		Snippet:        m.Snippet,
		OccurredAt:     m.OccurredAt,
	}
}
