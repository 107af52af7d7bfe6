package extract

import (
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
	"daymark/server/internal/extract/minutes"
	"daymark/server/internal/extract/tasks"
)

func writeMinutes(parsed *document.Document, found []tasks.Task, model *linear.Model) ([]Statement, []Topic) {
	agreements := minutes.FindAgreements(parsed, model)
	taskLines := make([]minutes.Line, len(found))
	for index, task := range found {
		taskLines[index] = minutes.Line{Text: task.Title, Sentence: task.Sentence}
	}
	var topics []Topic
	for _, topic := range minutes.Summarize(parsed, agreements, taskLines) {
		topics = append(topics, Topic{Title: topic.Title, Points: convertLines(topic.Points)})
	}
	return convertLines(agreements), topics
}

func convertLines(lines []minutes.Line) []Statement {
	var statements []Statement
	for _, line := range lines {
		statements = append(statements, Statement{Text: line.Text, BlockID: line.Sentence.Block.ID})
	}
	return statements
}
