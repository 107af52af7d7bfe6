package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// List is a jsonb array column. A nil List is stored as an empty array.
type List[T any] []T

// Scan implements sql.Scanner.
func (l *List[T]) Scan(source any) error {
	if encoded, ok := source.([]byte); ok && string(encoded) == "[]" {
		*l = List[T]{}
		return nil
	}
	return scanJSON(source, (*[]T)(l))
}

// Value implements driver.Valuer.
func (l List[T]) Value() (driver.Value, error) {
	return json.Marshal(l.ToSlice())
}

// GormDataType keeps GORM from reading the column as an association.
func (List[T]) GormDataType() string {
	return "jsonb"
}

// ToSlice returns the elements as a slice that is never nil.
func (l List[T]) ToSlice() []T {
	if l == nil {
		return []T{}
	}
	return l
}

// IntegerMap is a jsonb object column with integer values. A nil map is stored as an empty object.
type IntegerMap map[string]int64

// Scan implements sql.Scanner.
func (m *IntegerMap) Scan(source any) error {
	return scanJSON(source, (*map[string]int64)(m))
}

// Value implements driver.Valuer.
func (m IntegerMap) Value() (driver.Value, error) {
	if m == nil {
		return []byte("{}"), nil
	}
	return json.Marshal(map[string]int64(m))
}

// Set stores value under key, and allocates the map if it is nil.
func (m *IntegerMap) Set(key string, value int64) {
	if *m == nil {
		*m = IntegerMap{}
	}
	(*m)[key] = value
}

// scanJSON decodes into a new value, because GORM reuses one scan target for all rows.
func scanJSON[T any](source any, target *T) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("scan jsonb: expected []byte, got %T", source)
	}
	var decoded T
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		return fmt.Errorf("scan jsonb: %w", err)
	}
	*target = decoded
	return nil
}
