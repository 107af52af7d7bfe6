package record

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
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
	err := db.Write(ctx, userID, NewChange(recordType, id), func(tx *database.Tx) (err error) {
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
