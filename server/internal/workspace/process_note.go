package workspace

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/queue"
	"daymark/server/internal/record"
)

// ProcessNoteJob extracts the entities and tasks of one note.
var ProcessNoteJob = queue.Kind{Name: "process_note", Queue: queue.Default}

// ProcessNote runs ProcessNoteJob. It reads the note under the row lock, so it sees the latest text.
func (s *Service) ProcessNote(ctx context.Context, extractor *extract.Extractor, userID, id uuid.UUID) error {
	return s.updatePendingNote(ctx, userID, id, func(tx *database.Tx, note *model.Note) error {
		source, err := NewNoteSource(tx.User, *note, s.now())
		if err != nil {
			return err
		}
		if _, err := ProcessSource(tx, extractor, source, s.now()); err != nil {
			return err
		}
		note.ProcessState, note.ProcessedAt = openapi.ProcessStateDone, new(s.now())
		return nil
	})
}

// MarkNoteFailed records that every attempt of ProcessNoteJob has failed.
func (s *Service) MarkNoteFailed(ctx context.Context, userID, id uuid.UUID) error {
	return s.updatePendingNote(ctx, userID, id, func(_ *database.Tx, note *model.Note) error {
		note.ProcessState = openapi.ProcessStateFailed
		return nil
	})
}

func (s *Service) updatePendingNote(ctx context.Context, userID, id uuid.UUID, update func(*database.Tx, *model.Note) error) error {
	_, err := record.Modify(ctx, s.db, openapi.RecordTypeNotes, userID, id, func(tx *database.Tx, note *model.Note) error {
		if note.ProcessState != openapi.ProcessStatePending {
			return database.ErrNoChange
		}
		return update(tx, note)
	})
	return err
}

// NewNoteSource returns note as the input of ProcessSource. A note has no time of day, so its
// mentions occur now if it is today's, and otherwise at noon of its date.
func NewNoteSource(user model.User, note model.Note, now time.Time) (Source, error) {
	location, err := user.GetLocation()
	if err != nil {
		return Source{}, err
	}
	blocks, err := ReadBlocks(note.Content)
	if err != nil {
		return Source{}, err
	}
	occurredAt := now
	if !note.Date.Equal(model.GetLocalDate(now, location)) {
		occurredAt = time.Date(note.Date.Year(), note.Date.Month(), note.Date.Day(), 12, 0, 0, 0, location)
	}
	return Source{Type: openapi.SourceTypeNote, ID: note.ID, Date: note.Date, OccurredAt: occurredAt, Blocks: blocks}, nil
}
