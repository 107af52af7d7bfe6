package extract

import (
	"time"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/tasks"
)

// The input types are declared in package document, which every stage imports.
type (
	// Entity is a named person, project or organization. ID is empty for a new name.
	Entity = document.Entity
	// EntityKind is the category of an entity.
	EntityKind = document.EntityKind
	// Block is one unit of a note, a document or a transcript.
	Block = document.Block
	// BlockKind is the structural role of a block.
	BlockKind = document.BlockKind
)

// The kinds of entity.
const (
	KindPerson       = document.KindPerson
	KindProject      = document.KindProject
	KindOrganization = document.KindOrganization
)

// The kinds of block.
const (
	BlockParagraph = document.BlockParagraph
	BlockHeading   = document.BlockHeading
	BlockListItem  = document.BlockListItem
	BlockCheckbox  = document.BlockCheckbox
	BlockTableRow  = document.BlockTableRow
	BlockCode      = document.BlockCode
	BlockSpeech    = document.BlockSpeech
)

// Urgency is the priority that a task's wording states.
type Urgency = tasks.Urgency

// The levels of urgency.
const (
	UrgencyLow    = tasks.UrgencyLow
	UrgencyNormal = tasks.UrgencyNormal
	UrgencyHigh   = tasks.UrgencyHigh
)

// Input is one note, document or meeting.
type Input struct {
	// Date is the calendar day that relative dates resolve from. Its clock time is ignored.
	Date          time.Time
	KnownEntities []Entity
	Blocks        []Block
	// IsMeeting enables Result.Agreements and Result.Topics.
	IsMeeting bool
}

// Result lists what an Input contains, in block order.
type Result struct {
	Mentions   []Mention
	Tasks      []Task
	Agreements []Statement
	Topics     []Topic
}

// Mention is an occurrence of an entity. It is unique by block, entity and Text.
type Mention struct {
	Entity  Entity
	BlockID string
	// Text is the name as the block spells it.
	Text     string
	Sentence string
}

// Task is an action that is still to be done.
type Task struct {
	Title string
	// DueDate is a YYYY-MM-DD date, or empty.
	DueDate  string
	Urgency  Urgency
	People   []Entity
	Project  *Entity
	BlockID  string
	Sentence string
	// IsCheckbox marks the task that stands for an open checkbox. A block has at most one.
	IsCheckbox bool
}

// Statement is a line of the minutes, with the block that supports it.
type Statement struct {
	Text    string
	BlockID string
}

// Topic is one section of a meeting's summary.
type Topic struct {
	Title  string
	Points []Statement
}
