// Package record reads, writes and deletes the rows of synced tables.
// The name of such a table equals its openapi.RecordType.
package record

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
)

const (
	defaultPageSize = 50
	// saveBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
	saveBatchSize = 500
)

// Row is a pointer to a model that embeds model.Record.
type Row interface {
	GetRecord() *model.Record
}

// Find returns the user's record, a CodeDeleted error if it has a tombstone, or a CodeNotFound error.
func Find[T any](db *gorm.DB, recordType openapi.RecordType, userID, id uuid.UUID) (T, error) {
	row, exists, err := FindOptional[T](db, recordType, userID, id)
	if err == nil && !exists {
		err = apperror.NotFound(fmt.Sprintf("record %s in %s", id, recordType))
	}
	return row, err
}

// FindOptional is Find without the CodeNotFound error.
func FindOptional[T any](db *gorm.DB, recordType openapi.RecordType, userID, id uuid.UUID) (row T, exists bool, err error) {
	result := db.Where("user_id = ? AND id = ?", userID, id).Find(&row)
	if result.Error != nil {
		return row, false, fmt.Errorf("find record %s in %s: %w", id, recordType, result.Error)
	}
	if result.RowsAffected > 0 {
		return row, true, nil
	}
	var tombstoneCount int64
	if err := selectTombstones(db, recordType, userID, id).Count(&tombstoneCount).Error; err != nil {
		return row, false, fmt.Errorf("find tombstone %s in %s: %w", id, recordType, err)
	}
	if tombstoneCount > 0 {
		return row, false, apperror.New(apperror.CodeDeleted, "record %s in %s was deleted", id, recordType)
	}
	return row, false, nil
}

// IgnoreMissing returns nil for the CodeDeleted and CodeNotFound errors of Find: the job of a deleted record has nothing to do.
func IgnoreMissing(err error) error {
	if apperror.HasCode(err, apperror.CodeDeleted) || apperror.HasCode(err, apperror.CodeNotFound) {
		return nil
	}
	return err
}

// GetPageSize returns the value of a limit parameter, or its default.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// ListPage returns the user's records in id order, starting after the id after if it is not nil.
func ListPage[T any](db *gorm.DB, userID uuid.UUID, limit *int, after *uuid.UUID) ([]T, error) {
	query := db.Where("user_id = ?", userID).Order("id").Limit(GetPageSize(limit))
	if after != nil {
		query = query.Where("id > ?", *after)
	}
	var rows []T
	if err := query.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list %T: %w", rows, err)
	}
	return rows, nil
}

// Save inserts or replaces rows, stamped with the user and the version of tx.
func Save[T Row](tx *database.Tx, rows ...T) error {
	if len(rows) == 0 {
		return nil
	}
	for _, row := range rows {
		row.GetRecord().UserID, row.GetRecord().Version = tx.User.ID, tx.Version
	}
	for start := 0; start < len(rows); start += saveBatchSize {
		batch := rows[start:min(start+saveBatchSize, len(rows))]
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(batch).Error; err != nil {
			return fmt.Errorf("save %T %s: %w", batch[0], batch[0].GetRecord().ID, err)
		}
	}
	return nil
}

// NewChange returns the event that announces a write to one record.
func NewChange(recordType openapi.RecordType, id uuid.UUID) events.Change {
	return events.Change{Type: string(recordType), ID: id}
}

// NewIDArray returns ids as one parameter, for a condition such as "id = ANY(?)".
func NewIDArray(ids []uuid.UUID) any {
	return pq.Array(ids)
}
