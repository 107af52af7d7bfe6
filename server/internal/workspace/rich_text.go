package workspace

import (
	"fmt"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/notehtml"
	"daymark/server/internal/record"
)

// MaxRichTextLength is the limit, in characters, of stored HTML. It is twice the editor's, which leaves room for merges.
const MaxRichTextLength = 1_000_000

// EditRichText merges edit into text, which the caller then saves, and updates the tasks of the
// checkboxes that the edit toggled. It returns database.ErrNoChange for a replayed edit.
func EditRichText(tx *database.Tx, sourceType openapi.SourceType, sourceID uuid.UUID,
	text *model.RichText, edit openapi.RichTextEdit, now time.Time,
) error {
	writerID := edit.WriterID.String()
	if edit.Sequence <= text.WriterSequences[writerID] {
		return database.ErrNoChange
	}
	editTime := model.ClampEditTime(edit.UpdatedAt, now)
	stored, merged, err := mergeEdit(*text, edit, editTime)
	if err != nil {
		return err
	}
	if err := applyCheckboxes(tx, sourceType, sourceID, listToggledBlocks(stored, merged.Blocks), editTime); err != nil {
		return err
	}
	html := notehtml.Render(merged.Blocks)
	if length := utf8.RuneCountInString(html); length > MaxRichTextLength {
		return apperror.TooLarge("the merged HTML has %d characters; the limit is %d", length, MaxRichTextLength)
	}
	text.HTML, text.BlockTimes = html, merged.EditTimes
	text.WriterSequences.Set(writerID, edit.Sequence)
	return nil
}

func mergeEdit(text model.RichText, edit openapi.RichTextEdit, editTime time.Time) (stored []notehtml.Block, merged notehtml.Version, err error) {
	if stored, err = notehtml.ParseStored(text.HTML); err != nil {
		return nil, merged, err
	}
	change := notehtml.Edit{Base: stored, EditTime: editTime.UnixMilli()}
	if edit.BaseHTML != text.HTML {
		if change.Base, err = notehtml.ParseEdited(edit.BaseHTML, stored); err != nil {
			return nil, merged, apperror.Invalid("baseHtml: %v", err)
		}
	}
	if change.Blocks, err = notehtml.ParseEdited(edit.ContentHTML, stored); err != nil {
		return nil, merged, apperror.Invalid("contentHtml: %v", err)
	}
	return stored, notehtml.Merge(notehtml.Version{Blocks: stored, EditTimes: text.BlockTimes}, change), nil
}

// ReadBlocks returns text as the input of extraction.
func ReadBlocks(text model.RichText) ([]extract.Block, error) {
	blocks, err := notehtml.ParseStored(text.HTML)
	if err != nil {
		return nil, err
	}
	return notehtml.ConvertForExtraction(blocks)
}

// listToggledBlocks maps an id to each checkbox of merged whose block had the other state in stored.
func listToggledBlocks(stored, merged []notehtml.Block) map[string]*notehtml.Block {
	wasChecked := make(map[string]bool, len(stored))
	for _, block := range stored {
		wasChecked[block.ID] = block.IsChecked
	}
	toggled := map[string]*notehtml.Block{}
	for index, block := range merged {
		if previous, exists := wasChecked[block.ID]; exists && block.Layout.List == notehtml.ListTask && block.IsChecked != previous {
			toggled[block.ID] = &merged[index]
		}
	}
	return toggled
}

// applyCheckboxes gives the tasks of each toggled block its state. If the checkbox's own task has a
// more recent status, the block takes that status instead.
func applyCheckboxes(tx *database.Tx, sourceType openapi.SourceType, sourceID uuid.UUID,
	toggled map[string]*notehtml.Block, editTime time.Time,
) error {
	if len(toggled) == 0 {
		return nil
	}
	var tasks, changedTasks []*model.Task
	err := selectBySource(tx, sourceType, sourceID).Where("source_block_id IS NOT NULL").
		Order("deleted_at NULLS FIRST, is_checkbox DESC, id").Find(&tasks).Error
	if err != nil {
		return fmt.Errorf("list tasks of %s %s: %w", sourceType, sourceID, err)
	}
	hasCheckboxTask := map[string]bool{}
	for _, task := range tasks {
		block := toggled[*task.SourceBlockID]
		if block == nil {
			continue
		}
		setStatus(task, model.NewFieldWriter(&task.FieldTimes, editTime, editTime), block.IsChecked)
		if !hasCheckboxTask[block.ID] && !task.DeletedAt.Valid {
			task.IsCheckbox, block.IsChecked, hasCheckboxTask[block.ID] = true, task.IsDone(), true
		}
		changedTasks = append(changedTasks, task)
	}
	return record.Save(tx, changedTasks...)
}

// updateCheckbox makes the checkbox that task came from show its status.
func updateCheckbox(tx *database.Tx, task model.Task) error {
	if !task.IsCheckbox || task.SourceID == nil || task.SourceBlockID == nil {
		return nil
	}
	table, column := "notes", "content_html"
	if task.SourceType == openapi.SourceTypeMeeting {
		table, column = "meetings", "notes_html"
	} else if task.SourceType != openapi.SourceTypeNote {
		return nil
	}
	const condition = "user_id = ? AND id = ?"
	var html string
	if err := tx.Table(table).Select(column).Where(condition, tx.User.ID, task.SourceID).Scan(&html).Error; err != nil {
		return fmt.Errorf("read the source of task %s: %w", task.ID, err)
	}
	blocks, err := notehtml.ParseStored(html)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(blocks, func(block notehtml.Block) bool { return block.ID == *task.SourceBlockID })
	if index < 0 || blocks[index].Layout.List != notehtml.ListTask || blocks[index].IsChecked == task.IsDone() {
		return nil
	}
	blocks[index].IsChecked = task.IsDone()
	err = tx.Table(table).Where(condition, tx.User.ID, task.SourceID).
		Updates(map[string]any{column: notehtml.Render(blocks), "version": tx.Version}).Error
	if err != nil {
		return fmt.Errorf("update the checkbox of task %s: %w", task.ID, err)
	}
	return nil
}
