package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/api/openapi"
)

// Record holds the columns that every synced table has.
type Record struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	ID     uuid.UUID `gorm:"primaryKey"`
	// Version is the user's version in the transaction that last wrote the row.
	Version int64
}

// GetRecord gives generic code access to the embedded Record of a model.
func (r *Record) GetRecord() *Record {
	return r
}

// GetID returns ID, which generic code cannot read as a field.
func (r Record) GetID() uuid.UUID {
	return r.ID
}

// Tombstone tells devices that a record was deleted.
type Tombstone struct {
	Record
	RecordType openapi.RecordType `gorm:"primaryKey"`
}

// ToAPI returns the tombstone as the API represents it.
func (t Tombstone) ToAPI() openapi.Deletion {
	return openapi.Deletion{Type: t.RecordType, ID: t.ID}
}

// ConvertAll returns the API representation of each row. The result is never nil.
func ConvertAll[Result any, Row interface{ ToAPI() Result }](rows []Row) []Result {
	results := make([]Result, len(rows))
	for index, row := range rows {
		results[index] = row.ToAPI()
	}
	return results
}

// ToNullable returns an explicit null for a nil value.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// FromNullable returns nil for a null or unspecified value.
func FromNullable[T any](value nullable.Nullable[T]) *T {
	if !value.IsSpecified() || value.IsNull() {
		return nil
	}
	return new(value.MustGet())
}

// ToNullableDate is ToNullable for a calendar date.
func ToNullableDate(date *time.Time) nullable.Nullable[types.Date] {
	if date == nil {
		return nullable.NewNullNullable[types.Date]()
	}
	return nullable.NewNullableWithValue(types.Date{Time: *date})
}

// GetLocalDate returns the calendar date of instant in location. Models hold a date as UTC midnight.
func GetLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
