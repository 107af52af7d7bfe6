package workspace

import (
	"sync"
	"time"

	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/extract/document"
	"daymark/server/internal/queue"
)

// Service applies a user's requests to notes, tasks and entities.
type Service struct {
	db    *database.DB
	queue *queue.Client
	now   func() time.Time
	// getParser loads its models on the first call, since few requests need them.
	getParser func() (*document.Parser, error)
}

// NewService returns a Service.
func NewService(dependencies deps.Dependencies) *Service {
	return &Service{db: dependencies.DB, queue: dependencies.Queue, now: dependencies.Now, getParser: sync.OnceValues(loadParser)}
}
