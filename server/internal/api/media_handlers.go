package api

import "daymark/server/internal/deps"

type mediaHandlers struct{}

func newMediaHandlers(_ deps.Dependencies) (*mediaHandlers, error) {
	return &mediaHandlers{}, nil
}
