package jobs

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/archive"
	"daymark/server/internal/deps"
	"daymark/server/internal/digest"
	"daymark/server/internal/workspace"
)

func registerWorkspaceJobs(registry *Registry, dependencies deps.Dependencies) {
	notes := workspace.NewService(dependencies)
	registry.Handle(workspace.ProcessNoteJob, Handler{
		Timeout: time.Minute, MaxAttempts: 3,
		Run: func(ctx context.Context, userID, noteID uuid.UUID) error {
			return notes.ProcessNote(ctx, registry.extractor, userID, noteID)
		},
		Fail: notes.MarkNoteFailed,
	})
	registry.Schedule("close_of_day", time.Minute, notes.CloseDays)

	digests := digest.NewService(dependencies)
	registry.Handle(digest.BuildJob, Handler{
		Timeout: time.Minute, MaxAttempts: 3, Run: digests.BuildDigest, Fail: digests.MarkDigestFailed,
	})

	archives := archive.NewService(dependencies)
	registry.Handle(archive.ImportJob, Handler{
		Timeout: 15 * time.Minute, MaxAttempts: 3,
		Run: func(ctx context.Context, userID, importID uuid.UUID) error {
			return archives.RunImport(ctx, registry.extractor, userID, importID)
		},
		Fail: archives.MarkImportFailed,
	})
}
