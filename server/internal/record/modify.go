package record

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
)

// Modify finds one record under the user's lock, passes it to change, and saves it.
// If change returns database.ErrNoChange, nothing is saved and Modify succeeds.
func Modify[T any, Pointer interface {
	*T
	Row
}](
	ctx context.Context, db *database.DB, recordType openapi.RecordType, userID, id uuid.UUID,
	change func(tx *database.Tx, row Pointer) error,
) (T, error) {
	var row T
	err := db.Write(ctx, userID, events.Change{Type: string(recordType), ID: id}, func(tx *database.Tx) (err error) {
		if row, err = Find[T](tx.DB, recordType, userID, id); err != nil {
			return err
		}
		if err := change(tx, &row); err != nil {
			return err
		}
		return Save(tx, Pointer(&row))
	})
	return row, err
}

// IgnoreMissing returns nil if err reports a missing record: the job of a deleted record has nothing to do.
func IgnoreMissing(err error) error {
	if IsMissing(err) {
		return nil
	}
	return err
}

// CleanOptionalLine is CleanLine for a field of a patch, where nil means no change.
func CleanOptionalLine(field string, text *string) (*string, error) {
	if text == nil {
		return nil, nil
	}
	cleaned, err := CleanLine(field, *text)
	return &cleaned, err
}
