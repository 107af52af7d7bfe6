package meeting

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/speech"
	"daymark/server/internal/storage"
	"daymark/server/internal/usage"
)

// Limits on one recording.
const (
	MaxAudioBytes    = 1 << 30
	MaxAudioDuration = 6 * time.Hour
)

// maxOverageMinutes is how far past its limit an account can be when it uploads a meeting that
// began under the limit. It covers a longest recording made at the same time on another
// device, and keeps meetings that were created in advance from lifting the limit.
const maxOverageMinutes = int(MaxAudioDuration/time.Minute) + 1

// StoreAudio keeps a meeting's recording, counts its minutes and queues its transcription.
// Once the meeting has audio, another upload changes nothing.
func (s *Service) StoreAudio(ctx context.Context, userID, id uuid.UUID, content io.Reader) (model.Meeting, error) {
	if _, err := s.find(ctx, userID, id); err != nil {
		return model.Meeting{}, err
	}
	// The body is read before any other refusal: a phone reports an early answer as a network failure.
	staged, err := s.Files.Stage(content, MaxAudioBytes)
	if err != nil {
		return model.Meeting{}, err
	}
	defer staged.Discard()

	audio, err := speech.MeasureAudio(ctx, staged.Path)
	switch {
	case errors.Is(err, speech.ErrNotAudio):
		return s.refuseAudio(ctx, userID, id, openapi.MeetingFailureNotAudio,
			apperror.Unsupported("the file has no audio in a supported format"))
	case errors.Is(err, speech.ErrUnavailable):
		return model.Meeting{}, errors.Join(apperror.Unavailable("the server cannot read audio: ffmpeg is not installed"), err)
	case err != nil:
		return model.Meeting{}, err
	case audio.Duration > MaxAudioDuration:
		return s.refuseAudio(ctx, userID, id, openapi.MeetingFailureTooLong,
			apperror.TooLarge("the audio is longer than %v hours", MaxAudioDuration.Hours()))
	}
	return s.modify(ctx, userID, id, func(tx *database.Tx, meeting *model.Meeting) error {
		if meeting.HasAudio() {
			return database.ErrNoChange
		}
		meeting.DurationSec = max(1, int(audio.Duration.Round(time.Second)/time.Second))
		if err := chargeMinutes(tx, *meeting, s.Now()); err != nil {
			return err
		}
		meeting.AudioContentType = audio.ContentType
		if err := s.queueProcessing(tx, meeting); err != nil {
			return err
		}
		return staged.Commit(userID, meeting.GetAudioName())
	})
}

// FindAudio returns the stored recording of a meeting.
func (s *Service) FindAudio(ctx context.Context, userID, id uuid.UUID) (storage.Download, error) {
	meeting, err := s.find(ctx, userID, id)
	if err != nil {
		return storage.Download{}, err
	}
	if !meeting.HasAudio() {
		return storage.Download{}, apperror.NotFound("audio")
	}
	return storage.Download{Path: s.Files.GetPath(userID, meeting.GetAudioName()), ContentType: meeting.AudioContentType}, nil
}

// refuseAudio returns refusal, and shows failure on the user's other devices.
func (s *Service) refuseAudio(
	ctx context.Context, userID, id uuid.UUID, failure openapi.MeetingFailure, refusal error,
) (model.Meeting, error) {
	meeting, err := s.modify(ctx, userID, id, func(_ *database.Tx, meeting *model.Meeting) error {
		if meeting.HasAudio() {
			return database.ErrNoChange
		}
		meeting.Status, meeting.Failure = openapi.MeetingStatusFailed, &failure
		return nil
	})
	if err != nil || meeting.HasAudio() {
		return meeting, err
	}
	return model.Meeting{}, refusal
}

// chargeMinutes counts every started minute. A recording is accepted whole or refused whole.
func chargeMinutes(tx *database.Tx, meeting model.Meeting, now time.Time) error {
	isCovered, err := hasMinutesLeft(tx, now, maxOverageMinutes)
	if err != nil {
		return err
	}
	if !isCovered || !meeting.HasBegunUnderLimit {
		if err := usage.CheckLimit(tx, openapi.LimitKindMeetingMinutes, now); err != nil {
			return err
		}
	}
	const secondsPerMinute = 60
	return usage.Add(tx, now, usage.Amount{MeetingMinutes: (meeting.DurationSec + secondsPerMinute - 1) / secondsPerMinute})
}

func hasMinutesLeft(tx *database.Tx, now time.Time, extraMinutes int) (bool, error) {
	current, err := usage.Get(tx.DB, tx.User, now)
	if err != nil {
		return false, err
	}
	limit := model.FromNullable(current.MeetingMinuteLimit)
	return limit == nil || current.MeetingMinutes < *limit+extraMinutes, nil
}
