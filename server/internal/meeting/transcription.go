package meeting

import (
	"context"
	"errors"
	"math"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/queue"
	"daymark/server/internal/record"
	"daymark/server/internal/speech"
)

// progressInterval limits how often progress makes every device pull.
const progressInterval = 2 * time.Second

// TranscribeJob has its own queue, so that an hour of audio never delays a note.
var TranscribeJob = queue.Kind{Name: "transcribe_meeting", Queue: queue.Speech}

// RequestProcessing retries a failed meeting, or writes the minutes of a ready one again from its current notes.
func (s *Service) RequestProcessing(ctx context.Context, userID, id uuid.UUID) (model.Meeting, error) {
	return s.modify(ctx, userID, id, func(tx *database.Tx, meeting *model.Meeting) error {
		if !meeting.HasAudio() {
			return apperror.Conflict("meeting %s has no audio", id)
		}
		if meeting.Status == openapi.MeetingStatusProcessing {
			return database.ErrNoChange
		}
		return s.queueProcessing(tx, meeting)
	})
}

// queueProcessing queues the first step that the meeting still needs.
func (s *Service) queueProcessing(tx *database.Tx, meeting *model.Meeting) error {
	meeting.Status, meeting.Failure = openapi.MeetingStatusProcessing, nil
	if isTranscribed(*meeting) {
		return s.Queue.Enqueue(tx, SummarizeJob, meeting.ID)
	}
	meeting.Progress = 0
	return s.Queue.Enqueue(tx, TranscribeJob, meeting.ID)
}

// Transcribe runs TranscribeJob.
func (s *Service) Transcribe(ctx context.Context, userID, id uuid.UUID) error {
	meeting, err := s.find(ctx, userID, id)
	if err != nil || isTranscribed(meeting) {
		return record.IgnoreMissing(err)
	}
	segments, err := s.recognizeSpeech(ctx, meeting)
	switch {
	case errors.Is(err, speech.ErrUnavailable):
		s.Logger.WarnContext(ctx, "meeting not transcribed", "meetingId", id, "error", err)
		return s.markFailed(ctx, userID, id, openapi.MeetingFailureEngineUnavailable)
	case errors.Is(err, speech.ErrNotAudio):
		return s.markFailed(ctx, userID, id, openapi.MeetingFailureNotAudio)
	case err != nil:
		return record.IgnoreMissing(err)
	}
	_, err = s.modify(ctx, userID, id, func(tx *database.Tx, meeting *model.Meeting) error {
		meeting.Progress, meeting.HasSpeech = 1, len(segments) > 0
		if err := record.Save(tx, &model.Transcript{Record: model.Record{ID: id}, Segments: segments}); err != nil {
			return err
		}
		return s.queueProcessing(tx, meeting)
	})
	return record.IgnoreMissing(err)
}

// MarkFailed shows the user that the last attempt of a job has failed. The audio stays for a retry.
func (s *Service) MarkFailed(ctx context.Context, userID, id uuid.UUID) error {
	return s.markFailed(ctx, userID, id, openapi.MeetingFailureProcessingError)
}

func (s *Service) markFailed(ctx context.Context, userID, id uuid.UUID, failure openapi.MeetingFailure) error {
	_, err := s.modify(ctx, userID, id, func(_ *database.Tx, meeting *model.Meeting) error {
		if meeting.Status != openapi.MeetingStatusProcessing {
			return database.ErrNoChange
		}
		meeting.Status, meeting.Failure = openapi.MeetingStatusFailed, &failure
		return nil
	})
	return record.IgnoreMissing(err)
}

// recognizeSpeech stops with the error of record.Find if the meeting is deleted meanwhile.
func (s *Service) recognizeSpeech(ctx context.Context, meeting model.Meeting) ([]openapi.TranscriptSegment, error) {
	var segments []openapi.TranscriptSegment
	reportedAt := time.Now()
	paths := []string{s.Files.GetPath(meeting.UserID, meeting.GetAudioName())}
	err := speech.NewTranscriber(s.Config.Speech).Transcribe(ctx, paths, func(result speech.Result) error {
		for _, segment := range result.Segments {
			segments = append(segments, openapi.TranscriptSegment{
				StartMs: convertToMs(segment.StartSeconds),
				EndMs:   convertToMs(segment.EndSeconds),
				Text:    segment.Text,
			})
		}
		if time.Since(reportedAt) < progressInterval {
			return nil
		}
		reportedAt = time.Now()
		_, err := s.modify(ctx, meeting.UserID, meeting.ID, func(_ *database.Tx, current *model.Meeting) error {
			const maxPartialProgress = 0.99
			current.Progress = float32(min(result.EndSeconds/float64(current.DurationSec), maxPartialProgress))
			return nil
		})
		return err
	})
	return segments, err
}

// isTranscribed holds because Progress reaches 1 only in the transaction that stores the transcript.
func isTranscribed(meeting model.Meeting) bool {
	return meeting.Progress == 1
}

func convertToMs(seconds float64) int {
	return int(math.Round(seconds * float64(time.Second/time.Millisecond)))
}
