// Package document holds the extractor's input types and splits blocks into tagged sentences.
package document

// EntityKind is the category of a named entity.
type EntityKind string

// The kinds of entity.
const (
	KindPerson       EntityKind = "person"
	KindProject      EntityKind = "project"
	KindOrganization EntityKind = "organization"
)

// Entity is a named person, project or organization. ID is empty when the Atlas does not hold it.
type Entity struct {
	ID      string
	Name    string
	Kind    EntityKind
	Aliases []string
}

// BlockKind is the structural role of a block.
type BlockKind string

// The kinds of block. BlockCode is searched for known names only.
const (
	BlockParagraph BlockKind = "paragraph"
	BlockHeading   BlockKind = "heading"
	BlockListItem  BlockKind = "listItem"
	BlockCheckbox  BlockKind = "checkbox"
	BlockTableRow  BlockKind = "tableRow"
	BlockCode      BlockKind = "code"
	BlockSpeech    BlockKind = "speech"
)

// Block is one unit of a note, a document or a transcript.
type Block struct {
	ID   string
	Kind BlockKind
	// Text is plain text, with "\n" for a line break. A table row uses Cells instead.
	Text  string
	Cells []string
	// Level is 1 to 3 for a heading, and the nesting depth from 0 for a list item or a checkbox.
	Level     int
	IsChecked bool
	// IsHeader marks a table row of column titles.
	IsHeader bool
	// LinkedEntityIDs lists the entities that the user linked explicitly in this block.
	LinkedEntityIDs []string
}
