package tasks

import (
	"slices"
	"strings"

	"daymark/server/internal/extract/document"
)

const (
	// mergeWindow is the number of earlier tasks that a new one is compared with.
	mergeWindow = 40
	// minSpokenSimilarity is the title similarity from which a meeting repeats a task, as in a recap.
	minSpokenSimilarity = 0.65
)

// addTask appends task, or completes the earlier task that it repeats.
func addTask(tasks []Task, task Task) []Task {
	task.stems = document.CollectStems(task.Title)
	for index := len(tasks) - 1; index >= max(0, len(tasks)-mergeWindow) && !task.IsCheckbox; index-- {
		earlier := &tasks[index]
		if isRestatement(*earlier, task) {
			earlier.isImplied = task.isImplied
			// "Ana needs the deck, send it" already has the better title, with its recipient.
			if !strings.HasPrefix(task.Title, "Send ") || strings.Contains(task.Title, " to ") || !strings.Contains(earlier.Title, " to ") {
				earlier.Title = task.Title
				if len(task.People) > 0 {
					earlier.People = task.People
				} else if len(earlier.People) > 0 {
					earlier.Title += " for " + earlier.People[0].Name
				}
			}
		} else if !isRepeat(*earlier, task) {
			continue
		}
		if task.DueDate != "" {
			earlier.DueDate = task.DueDate
		}
		if task.Urgency != UrgencyNormal {
			earlier.Urgency = task.Urgency
		}
		if earlier.Project == nil {
			earlier.Project = task.Project
		}
		if len(earlier.People) == 0 {
			earlier.Assignee, earlier.People = task.Assignee, task.People
		}
		return tasks
	}
	return append(tasks, task)
}

// isRestatement reports whether task gives the verb for an implied one: "the report is due, write it tonight".
func isRestatement(earlier, task Task) bool {
	if !earlier.isImplied || earlier.IsCheckbox || earlier.Sentence.BlockIndex != task.Sentence.BlockIndex || task.Sentence.Index-earlier.Sentence.Index > 1 {
		return false
	}
	_, earlierObject, _ := strings.Cut(earlier.Title, " ")
	_, object, _ := strings.Cut(task.Title, " ")
	return document.CountSharedStems(document.CollectStems(earlierObject), document.CollectStems(object)) > 0
}

func isRepeat(earlier, task Task) bool {
	if !earlier.Sentence.IsSpeech() {
		return earlier.Title == task.Title && earlier.Project == task.Project && (earlier.DueDate == task.DueDate || task.DueDate == "")
	}
	hasOtherPeople := len(earlier.People) > 0 && len(task.People) > 0 && !slices.ContainsFunc(task.People, func(person *document.Entity) bool {
		return slices.Contains(earlier.People, person)
	})
	return !hasOtherPeople && document.CompareStems(earlier.stems, task.stems) >= minSpokenSimilarity
}
