package notehtml

import "slices"

// Version is a stored note: its blocks, and the Unix millisecond time of each block's last edit.
type Version struct {
	Blocks    []Block
	EditTimes map[string]int64
}

// Edit is a change that a device made from Base to Blocks, at the Unix millisecond time EditTime.
type Edit struct {
	Base     []Block
	Blocks   []Block
	EditTime int64
}

// Merge applies edit to stored, three-way by block id. An edit beats a delete. When both sides
// changed the text of a block, the later one keeps the block and the other becomes a copy below it.
func Merge(stored Version, edit Edit) Version {
	baseBlocks, editedBlocks := indexByID(edit.Base), indexByID(edit.Blocks)
	merger := merger{
		stored: stored, edit: edit, baseBlocks: baseBlocks, blocks: indexByID(stored.Blocks),
		editTimes: map[string]int64{}, copyIDs: map[string]string{},
	}
	for _, base := range edit.Base {
		if _, isKept := editedBlocks[base.ID]; !isKept {
			merger.deleteBlock(base)
		}
	}
	for _, edited := range edit.Blocks {
		if base, isInBase := baseBlocks[edited.ID]; !isInBase || !base.isEqual(edited) {
			merger.changeBlock(base, edited)
		}
	}
	return merger.buildVersion()
}

type merger struct {
	stored     Version
	edit       Edit
	baseBlocks map[string]Block
	// blocks holds the blocks of the result by id.
	blocks map[string]Block
	// editTimes holds the times that differ from stored.EditTimes.
	editTimes map[string]int64
	// copyIDs maps the id of a block in conflict to the id of its new copy.
	copyIDs map[string]string
}

func indexByID(blocks []Block) map[string]Block {
	index := make(map[string]Block, len(blocks))
	for _, block := range blocks {
		index[block.ID] = block
	}
	return index
}

func (m *merger) deleteBlock(base Block) {
	if current, exists := m.blocks[base.ID]; exists && current.hasSameText(base) {
		delete(m.blocks, base.ID)
		return
	}
	m.removeCopy(base)
}

// removeCopy removes the conflict copy of base. A device that has not yet seen a conflict goes on
// editing its text under the original id, and that edit supersedes the copy.
func (m *merger) removeCopy(base Block) {
	copyID := deriveID(base.ID, base)
	if _, isKnownToDevice := m.baseBlocks[copyID]; !isKnownToDevice && m.blocks[copyID].hasSameText(base) {
		delete(m.blocks, copyID)
	}
}

// changeBlock applies a new or changed block. base is the zero Block for a new one.
func (m *merger) changeBlock(base, edited Block) {
	current, exists := m.blocks[edited.ID]
	if !exists || !current.hasSameText(base) && !edited.hasSameText(base) {
		m.removeCopy(base)
	}
	if !exists {
		m.setBlock(edited, m.edit.EditTime)
		return
	}
	storedTime := m.stored.EditTimes[edited.ID]
	switch {
	case edited.hasSameText(base) || edited.hasSameText(current):
		m.setBlock(mergeAttributes(base, current, edited, current), storedTime)
	case current.hasSameText(base) || !current.HasText():
		m.setBlock(mergeAttributes(base, current, edited, edited), m.edit.EditTime)
	case m.edit.EditTime >= storedTime && edited.HasText():
		m.setBlock(mergeAttributes(base, current, edited, edited), m.edit.EditTime)
		m.addCopy(current, storedTime)
	default:
		m.addCopy(edited, m.edit.EditTime)
	}
}

// mergeAttributes returns the text of textSource with the layout and the checkbox merged three-way.
func mergeAttributes(base, current, edited, textSource Block) Block {
	merged := Block{ID: current.ID, Layout: current.Layout, IsChecked: current.IsChecked, Cells: textSource.Cells}
	if edited.Layout != base.Layout {
		merged.Layout = edited.Layout
	}
	if edited.IsChecked != base.IsChecked {
		merged.IsChecked = edited.IsChecked
	}
	if !canShareText(merged.Layout.Tag, textSource.Layout.Tag) {
		merged.Layout = textSource.Layout
	}
	merged.IsChecked = merged.IsChecked && merged.Layout.List == ListTask
	return merged
}

// canShareText reports whether text written for one tag is valid in the other.
func canShareText(leftTag, rightTag string) bool {
	specialTags := []string{"tr", "pre", "hr"}
	return leftTag == rightTag || !slices.Contains(specialTags, leftTag) && !slices.Contains(specialTags, rightTag)
}

func (m *merger) setBlock(block Block, editTime int64) {
	m.blocks[block.ID], m.editTimes[block.ID] = block, editTime
}

func (m *merger) addCopy(block Block, editTime int64) {
	if !block.HasText() {
		return
	}
	originalID := block.ID
	block.ID = deriveID(originalID, block)
	for existing, exists := m.blocks[block.ID]; exists; existing, exists = m.blocks[block.ID] {
		if existing.hasSameText(block) {
			return
		}
		block.ID = deriveID(block.ID, block)
	}
	m.setBlock(block, editTime)
	m.copyIDs[originalID] = block.ID
}

func (m *merger) buildVersion() Version {
	version := Version{EditTimes: make(map[string]int64, len(m.blocks))}
	appendBlock := func(id string) {
		block, exists := m.blocks[id]
		if _, isAppended := version.EditTimes[id]; !exists || isAppended {
			return
		}
		editTime, isChanged := m.editTimes[id]
		if !isChanged {
			editTime = m.stored.EditTimes[id]
		}
		version.Blocks, version.EditTimes[id] = append(version.Blocks, block), editTime
	}
	for _, id := range mergeOrder(m.stored.Blocks, m.edit) {
		appendBlock(id)
		appendBlock(m.copyIDs[id])
	}
	return version
}
