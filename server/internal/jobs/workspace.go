package jobs

import "daymark/server/internal/deps"

func registerWorkspaceJobs(_ *Registry, _ deps.Dependencies) error {
	return nil
}
