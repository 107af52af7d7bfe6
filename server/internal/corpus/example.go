// Package corpus reads labelled notes and meetings, and scores the extractor on them.
// data/README.md describes the format.
package corpus

import (
	"fmt"
	"os"
	"strings"
	"time"

	"daymark/server/internal/extract"
)

// Example is a labelled note or meeting.
type Example struct {
	// Location is the file and line where the example starts.
	Location  string
	IsMeeting bool
	Date      time.Time
	Known     []extract.Entity
	// Lines holds Markdown, or one turn a line, with each name marked as {p text=Full Name}.
	Lines      []string
	Tasks      []extract.Task
	Agreements []string
}

// ReadFiles returns the examples in the files at paths.
func ReadFiles(paths []string) ([]Example, error) {
	var examples []Example
	for _, path := range paths {
		content, err := os.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read corpus: %w", err)
		}
		first := len(examples)
		for index, line := range strings.Split(string(content), "\n") {
			location := fmt.Sprintf("%s:%d", path, index+1)
			if strings.HasPrefix(line, "=== ") {
				examples = append(examples, Example{Location: location})
			}
			if len(examples) == first {
				continue
			}
			if err := examples[len(examples)-1].addLine(line); err != nil {
				return nil, fmt.Errorf("%s: %w", location, err)
			}
		}
	}
	return examples, nil
}

func (e *Example) addLine(line string) error {
	marker, rest, _ := strings.Cut(line, " ")
	switch marker {
	case "===":
		kind, dateText, _ := strings.Cut(rest, " ")
		date, err := time.Parse(time.DateOnly, dateText)
		e.IsMeeting, e.Date = kind == "meeting", date
		return err
	case "known:":
		for _, entry := range splitList(rest, ";") {
			kind, names, _ := strings.Cut(entry, " ")
			name, aliases, _ := strings.Cut(strings.TrimSuffix(names, ")"), " (")
			e.Known = append(e.Known, extract.Entity{ID: name, Name: name, Kind: extract.EntityKind(kind), Aliases: splitList(aliases, ",")})
		}
	case ">":
		return e.addTask(rest)
	case "!":
		e.Agreements = append(e.Agreements, rest)
	default:
		e.Lines = append(e.Lines, line)
	}
	return nil
}

// addTask parses "title | due date | urgency | people | project". Trailing fields are optional.
func (e *Example) addTask(line string) error {
	var fields [5]string
	copy(fields[:], strings.Split(line, "|"))
	for index := range fields {
		fields[index] = strings.TrimSpace(fields[index])
	}
	task := extract.Task{Title: fields[0], DueDate: fields[1], Urgency: extract.Urgency(fields[2])}
	if task.Urgency == "" {
		task.Urgency = extract.UrgencyNormal
	}
	if _, err := time.Parse(time.DateOnly, task.DueDate); err != nil && task.DueDate != "" {
		return fmt.Errorf("parse due date: %w", err)
	}
	for _, name := range splitList(fields[3], ",") {
		task.People = append(task.People, extract.Entity{Name: name, Kind: extract.KindPerson})
	}
	if fields[4] != "" {
		task.Project = &extract.Entity{Name: fields[4], Kind: extract.KindProject}
	}
	e.Tasks = append(e.Tasks, task)
	return nil
}

func splitList(text, separator string) []string {
	var items []string
	for item := range strings.SplitSeq(text, separator) {
		if item = strings.TrimSpace(item); item != "" {
			items = append(items, item)
		}
	}
	return items
}
