// Package archive exports a workspace as a zip, and imports a zip of Markdown daily notes.
package archive

import (
	"time"

	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/queue"
	"daymark/server/internal/storage"
)

// Service exports and imports archives.
type Service struct {
	db    *database.DB
	queue *queue.Client
	files *storage.Store
	now   func() time.Time
}

// NewService returns a Service.
func NewService(dependencies deps.Dependencies) *Service {
	return &Service{db: dependencies.DB, queue: dependencies.Queue, files: dependencies.Files, now: dependencies.Now}
}
