package tasks

import "daymark/server/internal/extract/document"

// listNeighbors returns the sentences without a task of their own that may add details to c.
func (c *candidate) listNeighbors() []*passage {
	var neighbors []*passage
	isRow := c.Block.Kind == document.BlockTableRow
	tasks := c.listTasks()
	for next := c.next; next != nil && len(next.listTasks()) == 0 && (tasks[len(tasks)-1] == c || isRow); next = next.next {
		isContinuation := c.isSameBlock(next) && (isRow || next == c.next && !next.StartsLine)
		if !isContinuation && !(c.IsSpeech() && next.IsSpeech() && len(neighbors) < replyWindow && next.BlockIndex <= c.BlockIndex+2) {
			break
		}
		neighbors = append(neighbors, next)
	}
	for previous := c.previous; c.isSameBlock(previous) && len(previous.listTasks()) == 0; previous = previous.previous {
		belongsToEarlierTask := c.isSameBlock(previous.previous) && len(previous.previous.listTasks()) > 0 && len(previous.skeleton) <= maxLabelLength/2
		if !isRow && (previous != c.previous || c.StartsLine || tasks[0] != c || belongsToEarlierTask) {
			break
		}
		neighbors = append(neighbors, previous)
	}
	return neighbors
}

// findSpokenLeadIn returns the remark before c's turn that it reacts to, as in "That's critical." "I'll call them."
func (c *candidate) findSpokenLeadIn() *passage {
	remark := c.previous
	if !c.IsSpeech() || remark == nil || len(remark.listTasks()) > 0 || (remark.previous != nil && len(remark.previous.listTasks()) > 0) {
		return nil
	}
	return remark
}
