package document

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

const (
	// MaxStrokeCount is the limit of one canvas.
	MaxStrokeCount = 20_000
	valuesPerPoint = 3
)

// ChangeStrokes adds and removes strokes of a canvas. Removal is final, so
// changes from several devices give one result in any order.
func (s *Service) ChangeStrokes(ctx context.Context, userID, documentID uuid.UUID, change openapi.StrokeChange) error {
	for _, stroke := range change.Added {
		if len(stroke.Points) == 0 || len(stroke.Points)%valuesPerPoint != 0 {
			return apperror.Invalid("points of stroke %s has %d values, expected x, y and pressure triples", stroke.ID, len(stroke.Points))
		}
	}
	return s.DB.Write(ctx, userID, record.NewChange(recordType, documentID), func(tx *database.Tx) error {
		document, err := record.Find[model.Document](tx.DB, recordType, userID, documentID)
		if err != nil {
			return err
		}
		if document.Kind != openapi.DocumentKindCanvas {
			return apperror.Conflict("document %s is not a canvas", documentID)
		}
		if err := removeStrokes(tx, change.RemovedIds); err != nil {
			return err
		}
		return s.addStrokes(tx, documentID, change.Added)
	})
}

// removeStrokes also leaves a tombstone for a stroke that has not arrived yet.
func removeStrokes(tx *database.Tx, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	if err := record.DeleteWhere(tx, openapi.RecordTypeStrokes, "id = ANY(?)", record.NewIDArray(ids)); err != nil {
		return err
	}
	return record.AddTombstones(tx, openapi.RecordTypeStrokes, ids...)
}

func (s *Service) addStrokes(tx *database.Tx, documentID uuid.UUID, added []openapi.NewStroke) error {
	knownIDs, err := findKnownStrokeIDs(tx, added)
	if err != nil {
		return err
	}
	var strokes []*model.Stroke
	for _, stroke := range added {
		if slices.Contains(knownIDs, stroke.ID) {
			continue
		}
		knownIDs = append(knownIDs, stroke.ID)
		strokes = append(strokes, &model.Stroke{
			Record:     model.Record{ID: stroke.ID},
			DocumentID: documentID,
			Tool:       stroke.Tool,
			Color:      stroke.Color,
			Width:      stroke.Width,
			Points:     stroke.Points,
			CreatedAt:  model.ClampEditTime(stroke.CreatedAt, s.Now()),
		})
	}
	var storedCount int64
	err = tx.Model(&model.Stroke{}).Where("user_id = ? AND document_id = ?", tx.User.ID, documentID).Count(&storedCount).Error
	if err != nil {
		return fmt.Errorf("count strokes of document %s: %w", documentID, err)
	}
	if int(storedCount)+len(strokes) > MaxStrokeCount {
		return apperror.TooLarge("a canvas holds at most %d strokes", MaxStrokeCount)
	}
	return record.Save(tx, strokes...)
}

// findKnownStrokeIDs returns the ids of the strokes that are already stored or removed.
func findKnownStrokeIDs(tx *database.Tx, strokes []openapi.NewStroke) ([]uuid.UUID, error) {
	ids := make([]uuid.UUID, len(strokes))
	for index, stroke := range strokes {
		ids[index] = stroke.ID
	}
	var knownIDs []uuid.UUID
	err := tx.Raw(`SELECT id FROM strokes WHERE user_id = @userID AND id = ANY(@ids)
		UNION SELECT id FROM tombstones WHERE user_id = @userID AND id = ANY(@ids) AND record_type = @recordType`,
		map[string]any{"userID": tx.User.ID, "ids": record.NewIDArray(ids), "recordType": openapi.RecordTypeStrokes},
	).Scan(&knownIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find known strokes: %w", err)
	}
	return knownIDs, nil
}
