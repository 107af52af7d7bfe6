package jobs

import "daymark/server/internal/deps"

func registerMediaJobs(_ *Registry, _ deps.Dependencies) error {
	return nil
}
