package archive

import (
	"crypto/sha256"
	"encoding/hex"
	"path"
	"strings"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
)

// sidecar is the JSON file beside an exported note. It holds what Markdown cannot express, and
// import uses it for as long as the Markdown file is unchanged.
type sidecar struct {
	Note           openapi.Note   `json:"note"`
	MarkdownSHA256 string         `json:"markdownSha256"`
	LinkedEntities []linkedEntity `json:"linkedEntities"`
}

type linkedEntity struct {
	ID   uuid.UUID          `json:"id"`
	Kind openapi.EntityKind `json:"kind"`
	Name string             `json:"name"`
}

func getSidecarPath(markdownPath string) string {
	return strings.TrimSuffix(markdownPath, path.Ext(markdownPath)) + ".json"
}

func hashMarkdown(markdown string) string {
	digest := sha256.Sum256([]byte(normalizeText(markdown)))
	return hex.EncodeToString(digest[:])
}
