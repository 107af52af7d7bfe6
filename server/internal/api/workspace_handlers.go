package api

import "daymark/server/internal/deps"

type workspaceHandlers struct{}

func newWorkspaceHandlers(_ deps.Dependencies) (*workspaceHandlers, error) {
	return &workspaceHandlers{}, nil
}
