package extract

import (
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
	"daymark/server/internal/extract/minutes"
	"daymark/server/internal/extract/tasks"
)

func writeMinutes(parsed *document.Document, found []tasks.Task, model *linear.Model) ([]Statement, []Topic) {
	written := minutes.Write(parsed, found, model)
	var topics []Topic
	for _, topic := range written.Topics {
		topics = append(topics, Topic{Title: topic.Title, Points: convertLines(topic.Points)})
	}
	return convertLines(written.Agreements), topics
}

func convertLines(lines []minutes.Line) []Statement {
	var statements []Statement
	for _, line := range lines {
		statements = append(statements, Statement{Text: line.Text, BlockID: line.Sentence.Block.ID})
	}
	return statements
}
