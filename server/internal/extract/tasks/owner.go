package tasks

import (
	"slices"

	"daymark/server/internal/extract/document"
)

// maxCellCount bounds the search of a table row for an owner or a status.
const maxCellCount = 12

// hasOtherOwner reports whether "by the clerk", a label or an owner column gives the action to someone else.
func (c *candidate) hasOtherOwner() bool {
	own := c.Words[c.head:c.findClauseEnd()]
	if c.subject.class == "i" || slices.Contains(own, "her") || slices.Contains(own, "him") || slices.Contains(own, "his") {
		return false
	}
	if c.form == formParticiple && len(own) > 2 && own[1] == "by" && c.findDateAt(c.head+1) == nil {
		return !selfSubjects.Has(own[2])
	}
	if c.Block.Kind != document.BlockTableRow {
		return c.getSection(c.head) == string(document.KindPerson) && c.frame != frameRequest
	}
	cell := c.passage
	for c.isSameBlock(cell.previous) && c.Index-cell.Index < maxCellCount {
		cell = cell.previous
	}
	for ; c.isSameBlock(cell) && cell.Index-c.Index <= maxCellCount; cell = cell.next {
		if cell.introduction != nil && ownerColumns.Find(cell.introduction.Words).Exists() {
			isObject := slices.ContainsFunc(c.Names, func(name document.Name) bool { return len(cell.Names) > 0 && name.Entity == cell.Names[0].Entity })
			return cell != c.passage && !isObject && !selfWords.Find(cell.Words).Exists()
		}
	}
	return false
}
