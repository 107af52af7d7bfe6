package record

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
)

// Create passes a new record to initialize under the user's lock, and saves it.
// If id exists, it returns the stored record and changes nothing.
func Create[T any, Pointer interface {
	*T
	Row
}](
	ctx context.Context, db *database.DB, recordType openapi.RecordType, userID, id uuid.UUID,
	initialize func(tx *database.Tx, row Pointer) error,
) (T, error) {
	var row T
	err := db.Write(ctx, userID, NewChange(recordType, id), func(tx *database.Tx) (err error) {
		var exists bool
		if row, exists, err = FindOptional[T](tx.DB, recordType, userID, id); err != nil {
			return err
		}
		if exists {
			return database.ErrNoChange
		}
		Pointer(&row).GetRecord().ID = id
		if err := initialize(tx, &row); err != nil {
			return err
		}
		return Save(tx, Pointer(&row))
	})
	return row, err
}
