// Package workspace holds the rules of notes, tasks, entities and mentions.
package workspace

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// Source is a note, a meeting or a document, as extraction reads it.
type Source struct {
	Type openapi.SourceType
	ID   uuid.UUID
	// Date is the calendar date of the source, from which relative dates resolve.
	Date time.Time
	// OccurredAt is the position of new mentions in an entity's timeline.
	OccurredAt time.Time
	Blocks     []extract.Block
	// OffsetsMs maps the id of a speech block to its offset in the audio.
	OffsetsMs map[string]int
	// MinDueDate, unless zero, omits the tasks that have no due date or an earlier one.
	MinDueDate time.Time
}

// GetEvidence returns the audio offset of a speech block, or the id of any other block.
func (s Source) GetEvidence(blockID string) (sourceBlockID *string, offsetMs *int) {
	if offset, isSpeech := s.OffsetsMs[blockID]; isSpeech {
		return nil, &offset
	}
	return &blockID, nil
}

// ProcessSource runs extractor on source, and brings its entities, mentions and tasks up to date.
// It runs under the row lock of tx, so concurrent jobs that meet one new name create one entity.
func ProcessSource(tx *database.Tx, extractor *extract.Extractor, source Source, now time.Time) (extract.Result, error) {
	atlas, err := loadAtlas(tx, source)
	if err != nil {
		return extract.Result{}, err
	}
	result := atlas.extractSource(extractor, source, now)
	if err := saveEntities(tx, atlas.unsaved...); err != nil {
		return result, err
	}
	unmentionedIDs, err := storeMentions(tx, source, convertMentions(atlas, source, result.Mentions))
	if err != nil {
		return result, err
	}
	if err := storeTasks(tx, source, convertTasks(atlas, source, result.Tasks, now), now); err != nil {
		return result, err
	}
	return result, removeUnusedEntities(tx, unmentionedIDs)
}

// ProcessNewSources is ProcessSource for sources that were never processed, in a fixed number of statements.
func ProcessNewSources(tx *database.Tx, extractor *extract.Extractor, sources []Source, now time.Time) error {
	atlas, err := loadAtlas(tx, sources...)
	if err != nil {
		return err
	}
	var mentions []*model.Mention
	var tasks []*model.Task
	for _, source := range sources {
		result := atlas.extractSource(extractor, source, now)
		mentions = append(mentions, convertMentions(atlas, source, result.Mentions)...)
		tasks = append(tasks, convertTasks(atlas, source, result.Tasks, now)...)
	}
	if err := saveEntities(tx, atlas.unsaved...); err != nil {
		return err
	}
	if err := record.Save(tx, mentions...); err != nil {
		return err
	}
	return record.Save(tx, tasks...)
}

// RemoveSource deletes the mentions of a deleted source. Its tasks keep their quotation and lose their link.
func RemoveSource(tx *database.Tx, sourceType openapi.SourceType, sourceID uuid.UUID) error {
	err := record.DeleteWhere(tx, openapi.RecordTypeMentions, "source_id = ? AND source_type = ?", sourceID, sourceType)
	if err != nil {
		return err
	}
	err = selectBySource(tx, sourceType, sourceID).Model(&model.Task{}).Updates(map[string]any{
		"source_id": nil, "source_block_id": nil, "source_offset_ms": nil, "is_checkbox": false, "version": tx.Version,
	}).Error
	if err != nil {
		return fmt.Errorf("unlink tasks of %s %s: %w", sourceType, sourceID, err)
	}
	return nil
}

// selectBySource selects the tasks or the mentions of a source, deleted ones included.
func selectBySource(tx *database.Tx, sourceType openapi.SourceType, sourceID uuid.UUID) *gorm.DB {
	return tx.Unscoped().Where("user_id = ? AND source_id = ? AND source_type = ?", tx.User.ID, sourceID, sourceType)
}
