package corpus

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"daymark/server/internal/extract"
	"daymark/server/internal/extract/document"
	"daymark/server/internal/notehtml"
)

var (
	markPattern   = regexp.MustCompile(`\{([pjox]) ([^{}=]+)(?:=([^{}]+))?\}`)
	kindsByLetter = map[string]extract.EntityKind{"p": extract.KindPerson, "j": extract.KindProject, "o": extract.KindOrganization, "x": KindOther}
)

// KindOther marks a proper noun that is no entity. Only training adds such marks.
const KindOther extract.EntityKind = "other"

// Mark is a labelled name.
type Mark struct {
	// Text is the name as written, and Entity what it refers to.
	Text   string
	Entity extract.Entity
	// Start is the byte offset in the text of the block or cell.
	BlockIndex, CellIndex, Start int
}

func parseMark(source string) Mark {
	groups := markPattern.FindStringSubmatch(source)
	mark := Mark{Text: groups[2], Entity: extract.Entity{Name: groups[3], Kind: kindsByLetter[groups[1]]}}
	if mark.Entity.Name == "" {
		mark.Entity.Name = mark.Text
	}
	return mark
}

// String returns the mark in the corpus format.
func (m Mark) String() string {
	for letter, kind := range kindsByLetter {
		if kind == m.Entity.Kind {
			return fmt.Sprintf("{%s %s=%s}", letter, m.Text, m.Entity.Name)
		}
	}
	return m.Text
}

// Rewrite returns a copy of e in which rewriteMark has changed each name, and rewriteText the text between names.
func (e Example) Rewrite(rewriteMark func(Mark) Mark, rewriteText func(string) string) Example {
	e.Lines = slices.Clone(e.Lines)
	for index, line := range e.Lines {
		var builder strings.Builder
		end := 0
		for _, bounds := range markPattern.FindAllStringIndex(line, -1) {
			builder.WriteString(rewriteText(line[end:bounds[0]]) + rewriteMark(parseMark(line[bounds[0]:bounds[1]])).String())
			end = bounds[1]
		}
		e.Lines[index] = builder.String() + rewriteText(line[end:])
	}
	return e
}

// BuildInput returns the extractor's input, without labels, and the names in it.
func (e Example) BuildInput() (extract.Input, []Mark, error) {
	input := extract.Input{Date: e.Date, KnownEntities: e.Known, IsMeeting: e.IsMeeting, Blocks: BuildSpeechBlocks(e.Lines)}
	if !e.IsMeeting {
		var err error
		if input.Blocks, err = BuildNoteBlocks(strings.Join(e.Lines, "\n")); err != nil {
			return extract.Input{}, nil, fmt.Errorf("%s: %w", e.Location, err)
		}
	}
	var marks []Mark
	removeMarks := func(text string, blockIndex, cellIndex int) string {
		for bounds := markPattern.FindStringIndex(text); bounds != nil; bounds = markPattern.FindStringIndex(text) {
			mark := parseMark(text[bounds[0]:bounds[1]])
			mark.BlockIndex, mark.CellIndex, mark.Start = blockIndex, cellIndex, bounds[0]
			marks, text = append(marks, mark), text[:bounds[0]]+mark.Text+text[bounds[1]:]
		}
		return text
	}
	for blockIndex := range input.Blocks {
		block := &input.Blocks[blockIndex]
		block.Text = removeMarks(block.Text, blockIndex, 0)
		for cellIndex, cell := range block.Cells {
			block.Cells[cellIndex] = removeMarks(cell, blockIndex, cellIndex)
		}
	}
	return input, marks, nil
}

// BuildNoteBlocks converts markdown by the route that a stored note takes.
func BuildNoteBlocks(markdown string) ([]extract.Block, error) {
	blocks, err := notehtml.ParseMarkdown(markdown)
	if err != nil {
		return nil, err
	}
	return notehtml.ConvertForExtraction(blocks)
}

// BuildSpeechBlocks returns a block for each turn. Its ID is the turn's index.
func BuildSpeechBlocks(turns []string) []extract.Block {
	blocks := make([]extract.Block, len(turns))
	for index, turn := range turns {
		blocks[index] = extract.Block{ID: strconv.Itoa(index), Kind: extract.BlockSpeech, Text: turn}
	}
	return blocks
}

// ApplyMarks sets the Names of the sentences of parsed from marks.
func ApplyMarks(parsed *document.Document, marks []Mark) {
	entities := map[string]*extract.Entity{}
	for _, mark := range marks {
		key := document.Fold(mark.Entity.Name)
		if entities[key] == nil {
			entities[key] = &mark.Entity
		}
		for _, sentence := range parsed.Sentences {
			if sentence.BlockIndex != mark.BlockIndex || sentence.CellIndex != mark.CellIndex {
				continue
			}
			isMarked := func(token document.Token) bool {
				return token.Start >= mark.Start && token.Start < mark.Start+len(mark.Text)
			}
			if start := slices.IndexFunc(sentence.Tokens, isMarked); start >= 0 {
				end := start + 1
				for end < len(sentence.Tokens) && isMarked(sentence.Tokens[end]) {
					end++
				}
				sentence.Names = append(sentence.Names, document.Name{Span: document.Span{Start: start, End: end}, Entity: entities[key]})
			}
		}
	}
}
