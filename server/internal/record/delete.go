package record

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

const updateTombstoneSQL = ` ON CONFLICT (user_id, id, record_type) DO UPDATE SET version = excluded.version`

// Delete replaces one record with a tombstone. It returns database.ErrNoChange if the record
// was already deleted, and a CodeNotFound error if it never existed.
func Delete(tx *database.Tx, recordType openapi.RecordType, id uuid.UUID) error {
	_, err := Find[model.Record](tx.Table(string(recordType)).Session(&gorm.Session{}), recordType, tx.User.ID, id)
	if apperror.HasCode(err, apperror.CodeDeleted) {
		return database.ErrNoChange
	}
	if err != nil {
		return err
	}
	return DeleteWhere(tx, recordType, "id = ?", id)
}

// DeleteWhere replaces the user's records that satisfy the SQL condition with tombstones.
func DeleteWhere(tx *database.Tx, recordType openapi.RecordType, condition string, args ...any) error {
	err := tx.Exec(`WITH deleted AS (DELETE FROM `+string(recordType)+` WHERE user_id = ? AND (?) RETURNING user_id, id)
		INSERT INTO tombstones (user_id, id, version, record_type) SELECT user_id, id, ?, ? FROM deleted`+updateTombstoneSQL,
		tx.User.ID, gorm.Expr(condition, args...), tx.Version, recordType).Error
	if err != nil {
		return fmt.Errorf("delete from %s: %w", recordType, err)
	}
	return nil
}

// AddTombstones reports ids as deleted without deleting any row.
func AddTombstones(tx *database.Tx, recordType openapi.RecordType, ids ...uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	err := tx.Exec(`INSERT INTO tombstones (user_id, id, version, record_type)
		SELECT ?, id, ?, ? FROM (SELECT DISTINCT unnest(?::uuid[]) AS id) AS ids`+updateTombstoneSQL,
		tx.User.ID, tx.Version, recordType, NewIDArray(ids)).Error
	if err != nil {
		return fmt.Errorf("add tombstones in %s: %w", recordType, err)
	}
	return nil
}

// RemoveTombstones undoes AddTombstones. The caller must save the records in the same transaction.
func RemoveTombstones(tx *database.Tx, recordType openapi.RecordType, ids ...uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	if err := selectTombstones(tx.DB, recordType, tx.User.ID, ids...).Delete(&model.Tombstone{}).Error; err != nil {
		return fmt.Errorf("remove tombstones in %s: %w", recordType, err)
	}
	return nil
}

func selectTombstones(db *gorm.DB, recordType openapi.RecordType, userID uuid.UUID, ids ...uuid.UUID) *gorm.DB {
	return db.Session(&gorm.Session{NewDB: true}).Model(&model.Tombstone{}).
		Where("user_id = ? AND id = ANY(?) AND record_type = ?", userID, NewIDArray(ids), recordType)
}
