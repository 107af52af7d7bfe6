package model

import "time"

// FieldTimes maps a field name to the Unix millisecond time of the user's last edit of that field.
// A field that only the server has written has no entry, so any edit by the user replaces it.
type FieldTimes = IntegerMap

// ClampEditTime limits the updatedAt of a request to the range from the Unix epoch to now.
func ClampEditTime(updatedAt, now time.Time) time.Time {
	return time.UnixMilli(max(0, min(updatedAt.UnixMilli(), now.UnixMilli()))).UTC()
}

// FieldWriter applies one edit to the fields of a record, last write wins for each field.
type FieldWriter struct {
	times *FieldTimes
	// EditTime is the clamped time of the edit.
	EditTime time.Time
}

// NewFieldWriter returns a FieldWriter that reads and updates times.
func NewFieldWriter(times *FieldTimes, updatedAt, now time.Time) FieldWriter {
	return FieldWriter{times: times, EditTime: ClampEditTime(updatedAt, now)}
}

// ClaimField reports whether the edit is at least as recent as the last one of field.
// If so it records the edit time, and the caller must assign the field.
func (w FieldWriter) ClaimField(field string) bool {
	if w.EditTime.UnixMilli() < (*w.times)[field] {
		return false
	}
	w.times.Set(field, w.EditTime.UnixMilli())
	return true
}

// SetField copies value to target if value is not nil and the edit wins field.
func SetField[T any](writer FieldWriter, field string, target, value *T) (isSet bool) {
	if value == nil || !writer.ClaimField(field) {
		return false
	}
	*target = *value
	return true
}
