package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
)

// scope divides a sentence among its tasks.
type scope struct {
	// title is the action itself; before and after are the words up to the neighbouring tasks.
	before, title, after document.Span
}

// findScope returns the parts of the sentence that belong to c, which must be a task.
func (c *candidate) findScope() scope {
	tasks := c.listTasks()
	position, limit, start := slices.Index(tasks, c), len(c.Words), 0
	if position+1 < len(tasks) {
		limit = max(c.head+1, tasks[position+1].getLeadStart())
	}
	if position > 0 {
		start = tasks[position-1].findTitleEnd(max(tasks[position-1].head+1, c.getLeadStart()))
		// A parenthesis after a task belongs to that task.
		if closing := slices.Index(c.Words[start:c.head], ")"); closing > 0 && c.Words[start] == "(" {
			start += closing + 1
		}
	}
	if lead := c.getLeadStart(); position > 0 && grammar.Coordinators.Has(c.Words[lead]) {
		start = lead
	}
	end := c.findTitleEnd(limit)
	if c.form == formFragment && c.Block.Kind == document.BlockCheckbox {
		end = limit
	}
	afterEnd := limit
	// A date or a cue directly before the next task belongs to that task, unless "and" separates them.
	for afterEnd > end && limit < len(c.Words) && !grammar.Coordinators.Has(c.Words[limit]) && !slices.Contains(c.tokenIndexes, afterEnd-1) {
		afterEnd--
	}
	return scope{before: document.Span{Start: start, End: c.head}, title: document.Span{Start: c.head, End: end}, after: document.Span{Start: end, End: afterEnd}}
}
