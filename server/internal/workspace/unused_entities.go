package workspace

import (
	"fmt"

	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/record"
)

// deleteUnusedEntitiesSQL deletes the entities that only extraction has written and that nothing
// refers to. A link in a processed note has a mention, so only the other notes are searched.
const deleteUnusedEntitiesSQL = `WITH deleted AS (
	DELETE FROM entities AS entity
	WHERE user_id = @userID AND id = ANY(@ids) AND field_times = '{}' AND merged_ids = '[]'
		AND NOT EXISTS (SELECT FROM mentions WHERE user_id = @userID AND entity_id = entity.id)
		AND NOT EXISTS (SELECT FROM tasks WHERE user_id = @userID AND deleted_at IS NULL
			AND (project_id = entity.id OR person_ids <> '[]' AND person_ids @> jsonb_build_array(entity.id)))
		AND NOT EXISTS (SELECT FROM notes WHERE user_id = @userID AND process_state <> 'done'
			AND strpos(content_html, entity.id::text) > 0)
		AND NOT EXISTS (SELECT FROM meetings WHERE user_id = @userID AND strpos(notes_html, entity.id::text) > 0)
	RETURNING id
), deleted_words AS (
	DELETE FROM entity_words WHERE user_id = @userID AND entity_id IN (SELECT id FROM deleted)
)
SELECT id FROM deleted`

// removeUnusedEntities removes those of ids that have no use left, such as a misspelt name that was
// corrected. Unlike a deletion by the user it keeps no row, so extraction can add the name again.
func removeUnusedEntities(tx *database.Tx, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	var removedIDs []uuid.UUID
	err := tx.Raw(deleteUnusedEntitiesSQL, map[string]any{"userID": tx.User.ID, "ids": record.NewIDArray(ids)}).Scan(&removedIDs).Error
	if err != nil {
		return fmt.Errorf("delete unused entities: %w", err)
	}
	for _, id := range removedIDs {
		if err := replaceEntity(tx, id, nil); err != nil {
			return err
		}
	}
	return nil
}
