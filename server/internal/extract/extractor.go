// Package extract finds the entities, tasks, agreements and topics in notes, documents and meetings.
// docs/extraction.md describes its stages.
package extract

import (
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/names"
	"daymark/server/internal/extract/tasks"
)

// Extractor runs the pipeline. It is safe for concurrent use.
type Extractor struct {
	parser *document.Parser
	models Models
}

// New returns an Extractor with the embedded models.
func New() (*Extractor, error) {
	models, err := LoadModels()
	if err != nil {
		return nil, err
	}
	dictionary, err := lexicon.LoadDictionary()
	if err != nil {
		return nil, err
	}
	parser, err := document.NewParser(dictionary)
	if err != nil {
		return nil, err
	}
	return NewWithModels(parser, models), nil
}

// NewWithModels returns an Extractor with other models than the embedded ones, for cross-validation.
func NewWithModels(parser *document.Parser, models Models) *Extractor {
	return &Extractor{parser: parser, models: models}
}

// Extract analyses input. Equal inputs give equal results.
func (e *Extractor) Extract(input Input) Result {
	parsed := e.parser.Parse(input.Blocks)
	names.Annotate(parsed, input.KnownEntities, e.models.Names)
	result := Result{Mentions: collectMentions(parsed, input.KnownEntities)}
	found := tasks.Find(parsed, input.Date, e.models.Tasks)
	for _, task := range found {
		result.Tasks = append(result.Tasks, convertTask(task))
	}
	if input.IsMeeting {
		result.Agreements, result.Topics = writeMinutes(parsed, found, e.models.Agreements)
	}
	return result
}

func convertTask(task tasks.Task) Task {
	converted := Task{
		Title: task.Title, DueDate: task.DueDate, Urgency: task.Urgency,
		BlockID: task.Sentence.Block.ID, Sentence: task.Sentence.GetSnippet(), IsCheckbox: task.IsCheckbox,
	}
	for _, person := range task.People {
		converted.People = append(converted.People, *person)
	}
	if task.Project != nil {
		converted.Project = new(*task.Project)
	}
	return converted
}
