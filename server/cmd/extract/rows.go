package main

import (
	"fmt"
	"slices"
	"strconv"
	"time"

	"daymark/server/internal/corpus"
	"daymark/server/internal/extract"
)

type entity struct {
	Name    string             `json:"name"`
	Kind    extract.EntityKind `json:"kind"`
	Aliases []string           `json:"aliases,omitempty"`
}

type inputRow struct {
	ID            string   `json:"id"`
	Date          string   `json:"date"`
	KnownEntities []entity `json:"known_entities"`
	Markdown      string   `json:"markdown"`
	Turns         []struct {
		Text string `json:"text"`
	} `json:"turns"`
}

type task struct {
	Title     string          `json:"title"`
	DueDate   *string         `json:"due_date"`
	Urgency   extract.Urgency `json:"urgency"`
	People    []string        `json:"people"`
	Project   *string         `json:"project"`
	TurnIndex *int            `json:"turn_index"`
}

type statement struct {
	Text      string `json:"text"`
	TurnIndex *int   `json:"turn_index"`
}

type topic struct {
	Title  string      `json:"title"`
	Points []statement `json:"points"`
}

type outputRow struct {
	ID         string      `json:"id"`
	Entities   []entity    `json:"entities"`
	Tasks      []task      `json:"tasks"`
	Agreements []statement `json:"agreements"`
	Topics     []topic     `json:"topics,omitempty"`
}

func (r inputRow) buildInput() (extract.Input, error) {
	date, err := time.Parse(time.DateOnly, r.Date)
	if err != nil {
		return extract.Input{}, fmt.Errorf("date %q is not YYYY-MM-DD", r.Date)
	}
	noteBlocks, err := corpus.BuildNoteBlocks(r.Markdown)
	if err != nil {
		return extract.Input{}, err
	}
	turns := make([]string, len(r.Turns))
	for index, turn := range r.Turns {
		turns[index] = turn.Text
	}
	input := extract.Input{Date: date, Blocks: append(corpus.BuildSpeechBlocks(turns), noteBlocks...), IsMeeting: len(turns) > 0}
	for index, known := range r.KnownEntities {
		if !slices.Contains([]extract.EntityKind{extract.KindPerson, extract.KindProject, extract.KindOrganization}, known.Kind) {
			return extract.Input{}, fmt.Errorf("kind %q of %q is not person, project or organization", known.Kind, known.Name)
		}
		input.KnownEntities = append(input.KnownEntities, extract.Entity{ID: strconv.Itoa(index), Name: known.Name, Kind: known.Kind, Aliases: known.Aliases})
	}
	return input, nil
}

func buildOutputRow(row inputRow, result extract.Result) outputRow {
	output := outputRow{ID: row.ID, Entities: []entity{}, Tasks: []task{}, Agreements: row.convertStatements(result.Agreements)}
	isListed := map[[2]string]bool{}
	for _, mention := range result.Mentions {
		if key := [2]string{string(mention.Entity.Kind), mention.Entity.Name}; !isListed[key] {
			isListed[key] = true
			output.Entities = append(output.Entities, entity{Name: mention.Entity.Name, Kind: mention.Entity.Kind})
		}
	}
	for _, found := range result.Tasks {
		converted := task{Title: found.Title, Urgency: found.Urgency, People: []string{}, TurnIndex: row.findTurnIndex(found.BlockID)}
		if found.DueDate != "" {
			converted.DueDate = &found.DueDate
		}
		if found.Project != nil {
			converted.Project = &found.Project.Name
		}
		for _, person := range found.People {
			converted.People = append(converted.People, person.Name)
		}
		output.Tasks = append(output.Tasks, converted)
	}
	for _, found := range result.Topics {
		output.Topics = append(output.Topics, topic{Title: found.Title, Points: row.convertStatements(found.Points)})
	}
	return output
}

func (r inputRow) convertStatements(statements []extract.Statement) []statement {
	converted := make([]statement, len(statements))
	for index, found := range statements {
		converted[index] = statement{Text: found.Text, TurnIndex: r.findTurnIndex(found.BlockID)}
	}
	return converted
}

// findTurnIndex returns nil for a block of the Markdown.
func (r inputRow) findTurnIndex(blockID string) *int {
	if index, err := strconv.Atoi(blockID); err == nil && index < len(r.Turns) {
		return &index
	}
	return nil
}
