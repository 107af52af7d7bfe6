// Package notehtml reads, writes and merges the HTML of daily notes and meeting notes.
package notehtml

import (
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strconv"
)

// ListKind is the kind of list that holds an item.
type ListKind string

// The kinds of list. A block outside a list has the empty kind.
const (
	ListBullet  ListKind = "bullet"
	ListOrdered ListKind = "ordered"
	ListTask    ListKind = "task"
)

// Block is the unit of merging: a paragraph, heading, list item, table row, code block or rule.
// A note is a flat list of blocks; Render derives the containers from their layouts.
type Block struct {
	ID        string
	Layout    Layout
	IsChecked bool
	// Cells has one element for each column of a table row, and exactly one in any other block.
	Cells []Cell
}

// Layout is the element of a block and its position in containers.
type Layout struct {
	// Tag is p, h1, h2, h3, li, tr, pre or hr.
	Tag      string
	IsQuoted bool
	List     ListKind
	// Depth is the nesting depth of a list item, from 0.
	Depth int
	// ListStart is the first number of an ordered list.
	ListStart int
}

// Cell is the text of a block, or of one column of a table row.
type Cell struct {
	IsHeader bool
	// Paragraphs holds sanitised inline HTML.
	Paragraphs []string
}

func (b Block) hasSameText(other Block) bool {
	return slices.EqualFunc(b.Cells, other.Cells, func(left, right Cell) bool {
		return left.IsHeader == right.IsHeader && slices.Equal(left.Paragraphs, right.Paragraphs)
	})
}

func (b Block) isEqual(other Block) bool {
	return b.Layout == other.Layout && b.IsChecked == other.IsChecked && b.hasSameText(other)
}

// HasText reports whether any cell has content.
func (b Block) HasText() bool {
	return slices.ContainsFunc(b.Cells, func(cell Cell) bool {
		return slices.ContainsFunc(cell.Paragraphs, func(paragraph string) bool { return paragraph != "" })
	})
}

func (b Block) isHeaderRow() bool {
	return !slices.ContainsFunc(b.Cells, func(cell Cell) bool { return !cell.IsHeader })
}

// deriveID returns a block id that depends only on seed and on the text of block.
func deriveID(seed string, block Block) string {
	input := []byte(seed)
	for _, cell := range block.Cells {
		for _, paragraph := range cell.Paragraphs {
			input = append(append(input, 0), paragraph...)
		}
	}
	digest := sha256.Sum256(input)
	return hex.EncodeToString(digest[:8])
}

// assignIDs replaces missing and repeated ids. The result is deterministic, so that HTML
// without ids still matches its stored form when it is later sent as the base of an edit.
func assignIDs(blocks []Block) {
	isUsed := make(map[string]bool, len(blocks))
	var unassignedIndexes []int
	for index, block := range blocks {
		if block.ID == "" || isUsed[block.ID] {
			unassignedIndexes = append(unassignedIndexes, index)
		}
		isUsed[block.ID] = true
	}
	occurrenceCounts := map[string]int{}
	for _, index := range unassignedIndexes {
		textID := deriveID("", blocks[index])
		id := textID
		for isUsed[id] {
			occurrenceCounts[textID]++
			id = textID + "-" + strconv.Itoa(occurrenceCounts[textID])
		}
		isUsed[id] = true
		blocks[index].ID = id
	}
}
