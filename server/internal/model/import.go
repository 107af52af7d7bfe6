package model

import (
	"time"

	"daymark/server/internal/api/openapi"
)

// Import is the progress and the report of reading one archive of daily notes.
type Import struct {
	Record
	ProcessState  openapi.ProcessState
	TotalCount    int
	ImportedCount int
	SkippedCount  int
	SkippedFiles  List[openapi.SkippedFile]
	CreatedAt     time.Time
}

// GetHandledCount returns the number of files that have been imported or skipped.
func (i Import) GetHandledCount() int {
	return i.ImportedCount + i.SkippedCount
}

// ToAPI returns the import as the API represents it.
func (i Import) ToAPI() openapi.Import {
	return openapi.Import{
		ID:            i.ID,
		ProcessState:  i.ProcessState,
		TotalCount:    i.TotalCount,
		ImportedCount: i.ImportedCount,
		SkippedCount:  i.SkippedCount,
		SkippedFiles:  i.SkippedFiles.ToSlice(),
		CreatedAt:     i.CreatedAt,
	}
}
