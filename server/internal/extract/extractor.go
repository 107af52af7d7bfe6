// Package extract finds the entities, tasks, agreements and topics in notes, documents and meetings.
package extract

import "daymark/server/internal/extract/document"

// Extractor runs the pipeline. It is safe for concurrent use.
type Extractor struct{}

// New returns an Extractor.
func New() (*Extractor, error) {
	return &Extractor{}, nil
}

// Extract analyses input. Equal inputs give equal results.
func (*Extractor) Extract(input Input) Result {
	var result Result
	for _, block := range input.Blocks {
		if block.Kind == BlockCheckbox && !block.IsChecked && block.Text != "" {
			result.Tasks = append(result.Tasks, Task{
				Title: document.Capitalize(block.Text), Urgency: UrgencyNormal,
				BlockID: block.ID, Sentence: block.Text, IsCheckbox: true,
			})
		}
	}
	return result
}
