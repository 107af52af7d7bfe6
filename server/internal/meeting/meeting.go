// Package meeting stores recordings and turns them into transcripts and minutes.
package meeting

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
	"daymark/server/internal/workspace"
)

const recordType = openapi.RecordTypeMeetings

// Service applies users' requests to their meetings.
type Service struct {
	deps.Dependencies
}

// NewService returns a Service.
func NewService(dependencies deps.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// List returns one page of meetings in id order.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params openapi.ListMeetingsParams) ([]model.Meeting, error) {
	return record.ListPage[model.Meeting](s.DB.WithContext(ctx), userID, params.Limit, params.After)
}

// Create stores a meeting that has just begun; an existing id changes nothing.
// It succeeds past the plan's limit too, so that typed notes are never refused.
func (s *Service) Create(ctx context.Context, userID, id uuid.UUID, input openapi.NewMeeting) (model.Meeting, error) {
	title, err := record.CleanLine("title", input.Title)
	if err != nil {
		return model.Meeting{}, err
	}
	return record.Create(ctx, s.DB, recordType, userID, id, func(tx *database.Tx, meeting *model.Meeting) (err error) {
		meeting.Status, meeting.StartedAt = openapi.MeetingStatusRecording, model.ClampEditTime(input.StartedAt, s.Now())
		model.SetField(model.NewFieldWriter(&meeting.FieldTimes, input.UpdatedAt, s.Now()), "title", &meeting.Title, &title)
		meeting.HasBegunUnderLimit, err = hasMinutesLeft(tx, s.Now(), 0)
		return err
	})
}

// Update renames a meeting or reports the end of its recording.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, patch openapi.MeetingPatch) (model.Meeting, error) {
	title, err := record.CleanOptionalLine("title", patch.Title)
	if err != nil {
		return model.Meeting{}, err
	}
	return s.modify(ctx, userID, id, func(_ *database.Tx, meeting *model.Meeting) error {
		writer := model.NewFieldWriter(&meeting.FieldTimes, patch.UpdatedAt, s.Now())
		model.SetField(writer, "title", &meeting.Title, title)
		if patch.DurationSec != nil && meeting.Status == openapi.MeetingStatusRecording {
			meeting.DurationSec, meeting.Status = *patch.DurationSec, openapi.MeetingStatusUploading
		}
		return nil
	})
}

// SaveNotes merges edit into the meeting's notes.
func (s *Service) SaveNotes(ctx context.Context, userID, id uuid.UUID, edit openapi.RichTextEdit) (model.Meeting, error) {
	return s.modify(ctx, userID, id, func(tx *database.Tx, meeting *model.Meeting) error {
		return workspace.EditRichText(tx, openapi.SourceTypeMeeting, id, &meeting.Notes, edit, s.Now())
	})
}

// Delete removes a meeting with its audio, transcript and mentions. Its minutes stay counted.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	err := s.DB.Write(ctx, userID, record.NewChange(recordType, id), func(tx *database.Tx) error {
		if err := record.Delete(tx, recordType, id); err != nil {
			return err
		}
		if err := record.DeleteWhere(tx, openapi.RecordTypeTranscripts, "id = ?", id); err != nil {
			return err
		}
		return workspace.RemoveSource(tx, openapi.SourceTypeMeeting, id)
	})
	if err != nil {
		return err
	}
	// A replay also gets here, so a failed removal is repeated.
	return s.Files.Remove(userID, model.Meeting{Record: model.Record{ID: id}}.GetDirectoryName())
}

func (s *Service) find(ctx context.Context, userID, id uuid.UUID) (model.Meeting, error) {
	return record.Find[model.Meeting](s.DB.WithContext(ctx), recordType, userID, id)
}

// modify saves the meeting as change leaves it, unless change returns an error.
func (s *Service) modify(
	ctx context.Context, userID, id uuid.UUID, change func(*database.Tx, *model.Meeting) error,
) (model.Meeting, error) {
	return record.Modify(ctx, s.DB, recordType, userID, id, change)
}
