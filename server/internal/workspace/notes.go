package workspace

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// GetNote returns one note.
func (s *Service) GetNote(ctx context.Context, userID, id uuid.UUID) (model.Note, error) {
	return record.Find[model.Note](s.db.WithContext(ctx), openapi.RecordTypeNotes, userID, id)
}

// ListNotes returns one page of notes, newest first, without their merge state.
func (s *Service) ListNotes(ctx context.Context, userID uuid.UUID, params openapi.ListNotesParams) ([]model.Note, error) {
	query := s.db.WithContext(ctx).Select("id, date, content_html, updated_at, processed_at, process_state").
		Where("user_id = ?", userID).Order("date DESC").Limit(record.GetPageSize(params.Limit))
	if params.Before != nil {
		query = query.Where("date < ?", params.Before.Time)
	}
	var notes []model.Note
	if err := query.Find(&notes).Error; err != nil {
		return nil, fmt.Errorf("list notes: %w", err)
	}
	return notes, nil
}

// SaveNote creates the note or merges edit into it.
func (s *Service) SaveNote(ctx context.Context, userID, id uuid.UUID, edit openapi.NoteEdit) (note model.Note, err error) {
	if id != model.GetNoteID(userID, edit.Date.Time) {
		return note, apperror.Invalid("id must be the version 5 UUID of date %s in the namespace of the user's id", edit.Date)
	}
	err = s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeNotes, id), func(tx *database.Tx) error {
		var exists bool
		if note, exists, err = record.FindOptional[model.Note](tx.DB, openapi.RecordTypeNotes, userID, id); err != nil {
			return err
		}
		if !exists {
			note = model.Note{Record: model.Record{ID: id}, Date: edit.Date.Time, ProcessState: openapi.ProcessStateIdle}
		}
		if err := s.editNote(tx, &note, edit); err != nil {
			return err
		}
		if !exists {
			return record.Save(tx, &note)
		}
		return updateNoteContent(tx, note)
	})
	return note, err
}

// updateNoteContent replaces record.Save on the path of every autosave, where an upsert costs more.
func updateNoteContent(tx *database.Tx, note model.Note) error {
	err := tx.Exec(`UPDATE notes SET version = ?, content_html = ?, content_block_times = ?, content_writer_sequences = ?,
		updated_at = ?, process_state = ? WHERE user_id = ? AND id = ?`,
		tx.Version, note.Content.HTML, note.Content.BlockTimes, note.Content.WriterSequences,
		note.UpdatedAt, note.ProcessState, tx.User.ID, note.ID).Error
	if err != nil {
		return fmt.Errorf("update note %s: %w", note.ID, err)
	}
	return nil
}

func (s *Service) editNote(tx *database.Tx, note *model.Note, edit openapi.NoteEdit) error {
	now, previousHTML := s.now(), note.Content.HTML
	err := EditRichText(tx, openapi.SourceTypeNote, note.ID, &note.Content, openapi.RichTextEdit{
		BaseHTML: edit.BaseHTML, ContentHTML: edit.ContentHTML,
		UpdatedAt: edit.UpdatedAt, WriterID: edit.WriterID, Sequence: edit.Sequence,
	}, now)
	if err != nil {
		return err
	}
	editTime := model.ClampEditTime(edit.UpdatedAt, now)
	if editTime.After(note.UpdatedAt) {
		note.UpdatedAt = editTime
	}
	if note.Content.HTML != previousHTML && note.ProcessState != openapi.ProcessStatePending {
		// The job missed an edit that was made before it ended, so it runs again.
		if note.ProcessedAt != nil && editTime.Before(note.ProcessedAt.Truncate(time.Millisecond)) {
			return s.enqueueNote(tx, note)
		}
		note.ProcessState = openapi.ProcessStateIdle
	}
	return nil
}

// RequestProcessing queues the extraction of a note.
func (s *Service) RequestProcessing(ctx context.Context, userID, id uuid.UUID) (model.Note, error) {
	return record.Modify(ctx, s.db, openapi.RecordTypeNotes, userID, id, s.enqueueNote)
}

// enqueueNote leaves saving note to the caller.
func (s *Service) enqueueNote(tx *database.Tx, note *model.Note) error {
	note.ProcessState = openapi.ProcessStatePending
	return s.queue.Enqueue(tx, ProcessNoteJob, note.ID)
}
