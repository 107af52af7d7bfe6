package notehtml

import "sort"

// mergeOrder returns the ids of both sides: the stored order, with the blocks that edit added or
// moved inserted after their predecessor in edit.
func mergeOrder(stored []Block, edit Edit) []string {
	storedBlocks, editedBlocks := indexByID(stored), indexByID(edit.Blocks)
	isUnmoved := findUnmovedIDs(edit)

	// insertions maps an anchor id, or "" for the start of the note, to the blocks that follow it.
	insertions := map[string][]Block{}
	isAnchor := map[string]bool{}
	anchorID := ""
	for _, block := range edit.Blocks {
		if _, isStored := storedBlocks[block.ID]; isStored && isUnmoved[block.ID] {
			anchorID, isAnchor[block.ID] = block.ID, true
		} else {
			insertions[anchorID] = append(insertions[anchorID], block)
		}
	}

	var ids []string
	pending := insertions[""]
	flushPending := func() {
		for _, block := range pending {
			ids = append(ids, block.ID)
		}
		pending = nil
	}
	for _, block := range stored {
		_, isInEdit := editedBlocks[block.ID]
		switch {
		case isAnchor[block.ID]:
			flushPending()
			ids, pending = append(ids, block.ID), insertions[block.ID]
		case !isInEdit:
			// An insertion follows what other devices added at the same anchor, unless that
			// would separate it from its list or table.
			if len(pending) > 0 && isInContainer(pending[0]) && pending[0].Layout.Tag != block.Layout.Tag {
				flushPending()
			}
			ids = append(ids, block.ID)
		}
	}
	flushPending()
	return ids
}

func isInContainer(block Block) bool {
	return block.Layout.Tag == "li" || block.Layout.Tag == "tr"
}

// findUnmovedIDs returns the largest set of blocks whose relative order edit kept: the longest
// increasing subsequence of their indexes in edit.Base.
func findUnmovedIDs(edit Edit) map[string]bool {
	baseIndexes := make(map[string]int, len(edit.Base))
	for index, block := range edit.Base {
		baseIndexes[block.ID] = index
	}
	// tailIDs[n] ends the increasing subsequence of length n+1 that has the lowest last index.
	var tailIDs []string
	predecessorIDs := make(map[string]string, len(edit.Blocks))
	for _, block := range edit.Blocks {
		baseIndex, isInBase := baseIndexes[block.ID]
		if !isInBase {
			continue
		}
		length := sort.Search(len(tailIDs), func(index int) bool { return baseIndexes[tailIDs[index]] > baseIndex })
		if length > 0 {
			predecessorIDs[block.ID] = tailIDs[length-1]
		}
		if length == len(tailIDs) {
			tailIDs = append(tailIDs, "")
		}
		tailIDs[length] = block.ID
	}
	isUnmoved := make(map[string]bool, len(tailIDs))
	if len(tailIDs) > 0 {
		for id := tailIDs[len(tailIDs)-1]; id != ""; id = predecessorIDs[id] {
			isUnmoved[id] = true
		}
	}
	return isUnmoved
}
