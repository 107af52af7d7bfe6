package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/deps"
	"daymark/server/internal/digest"
	"daymark/server/internal/document"
	"daymark/server/internal/meeting"
)

const (
	mediaAttemptCount = 3
	// stagedFileLifetime is far above the idle timeout of an upload, which touches its file as it arrives.
	stagedFileLifetime = time.Hour
)

func registerMediaJobs(registry *Registry, dependencies deps.Dependencies) {
	meetings, documents := meeting.NewService(dependencies), document.NewService(dependencies)

	registry.Handle(meeting.TranscribeJob, Handler{
		Timeout:     meeting.MaxAudioDuration,
		MaxAttempts: mediaAttemptCount,
		Run:         meetings.Transcribe,
		Fail:        meetings.MarkFailed,
	})
	registry.Handle(meeting.SummarizeJob, Handler{
		Timeout:     2 * time.Minute,
		MaxAttempts: mediaAttemptCount,
		Run: func(ctx context.Context, userID, id uuid.UUID) error {
			if err := meetings.Summarize(ctx, registry.extractor, userID, id); err != nil {
				return err
			}
			return digest.NewService(dependencies).UpdateMeeting(ctx, userID, id)
		},
		Fail: meetings.MarkFailed,
	})
	registry.Handle(document.ProcessJob, Handler{
		Timeout:     15 * time.Minute,
		MaxAttempts: mediaAttemptCount,
		Run: func(ctx context.Context, userID, id uuid.UUID) error {
			return documents.Process(ctx, registry.extractor, userID, id)
		},
		Fail: documents.MarkFailed,
	})
	registry.Schedule("remove_staged_files", stagedFileLifetime, func(context.Context) error {
		return dependencies.Files.RemoveStagedBefore(time.Now().Add(-stagedFileLifetime))
	})
}
