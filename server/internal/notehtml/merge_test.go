package notehtml

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// buildParagraphs reads "id:text id:text".
func buildParagraphs(description string) []Block {
	var blocks []Block
	for field := range strings.FieldsSeq(description) {
		id, text, _ := strings.Cut(field, ":")
		blocks = append(blocks, buildParagraph(id, text))
	}
	return blocks
}

func buildParagraph(id, text string) Block {
	return Block{ID: id, Layout: Layout{Tag: "p"}, Cells: []Cell{{Paragraphs: []string{text}}}}
}

func joinTexts(blocks []Block) string {
	var texts []string
	for _, block := range blocks {
		texts = append(texts, block.Cells[0].Paragraphs...)
	}
	return strings.Join(texts, " ")
}

func mergeAll(base []Block, edits ...Edit) []Block {
	version := Merge(Version{}, Edit{Blocks: base})
	for _, edit := range edits {
		version = Merge(version, edit)
	}
	return version.Blocks
}

func buildEdit(base, edited string, editTime int64) Edit {
	return Edit{Base: buildParagraphs(base), Blocks: buildParagraphs(edited), EditTime: editTime}
}

func TestMergeOfTwoEdits(t *testing.T) {
	cases := []struct{ name, base, older, newer, expected string }{
		{"both start the note", "", "a:alpha", "b:beta", "alpha beta"},
		{"different blocks change", "a:1 b:2", "a:one b:2", "a:1 b:two", "one two"},
		{"one block changes twice", "a:1 b:2", "a:old b:2", "a:new b:2", "new old 2"},
		{"one block changes identically", "a:1", "a:same", "a:same", "same"},
		{"an edit beats a later delete", "a:1 b:2", "a:one b:2", "b:2", "one 2"},
		{"an edit beats an earlier delete", "a:1 b:2", "b:2", "a:one b:2", "one 2"},
		{"an edit beats clearing the block", "a:1", "a:one", "a:", "one"},
		{"a delete is applied", "a:1 b:2", "b:2", "a:1 b:two", "two"},
		{"a move meets an edit", "a:1 b:2 c:3", "a:one b:2 c:3", "b:2 c:3 a:1", "2 3 one"},
		{"an insertion outlives its predecessor", "a:1 b:2 c:3", "a:1 c:3", "a:1 b:2 x:new c:3", "1 new 3"},
		{"insertions do not interleave", "a:1", "a:1 b:b1 c:b2", "a:1 d:c1 e:c2", "1 b1 b2 c1 c2"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			merged := mergeAll(buildParagraphs(testCase.base),
				buildEdit(testCase.base, testCase.older, 1), buildEdit(testCase.base, testCase.newer, 2))

			require.Equal(t, testCase.expected, joinTexts(merged))
		})
	}
}

func TestOlderEditThatArrivesLastStaysBelow(t *testing.T) {
	merged := mergeAll(buildParagraphs("a:1"), buildEdit("a:1", "a:new", 2), buildEdit("a:1", "a:old", 1))

	require.Equal(t, "new old", joinTexts(merged))
}

func TestFurtherEditsOfAConflictLeaveOneCopy(t *testing.T) {
	merged := mergeAll(buildParagraphs("a:1"),
		buildEdit("a:1", "a:x", 1), buildEdit("a:1", "a:y", 2), buildEdit("a:x", "a:xx", 3), buildEdit("a:y", "a:yy", 4))

	require.Equal(t, "yy xx", joinTexts(merged))
}

func TestCheckingABoxAndEditingItsTextIsNoConflict(t *testing.T) {
	const template = `<ul data-type="taskList"><li data-id="a" data-type="taskItem" data-checked="%t"><p>%s</p></li></ul>`
	base := mustParse(t, fmt.Sprintf(template, false, "Call"))

	merged := mergeAll(base,
		Edit{Base: base, Blocks: mustParse(t, fmt.Sprintf(template, true, "Call")), EditTime: 1},
		Edit{Base: base, Blocks: mustParse(t, fmt.Sprintf(template, false, "Call Ana")), EditTime: 2})

	require.Equal(t, fmt.Sprintf(template, true, "Call Ana"), Render(merged))
}

func TestNewItemStaysInItsList(t *testing.T) {
	base := mustParse(t, `<ul><li data-id="a">one</li></ul>`)

	merged := mergeAll(base,
		Edit{Base: base, Blocks: mustParse(t, `<ul><li data-id="a">one</li></ul><p data-id="b">after</p>`), EditTime: 1},
		Edit{Base: base, Blocks: mustParse(t, `<ul><li data-id="a">one</li><li data-id="c">two</li></ul>`), EditTime: 2})

	require.Equal(t, "one two after", joinTexts(merged))
}

// Each step writes a unique token. A token may vanish only when a device that saw it replaced or deleted it.
func TestConcurrentDevicesLoseAndDoubleNothing(t *testing.T) {
	for seed := range uint64(500) {
		random := rand.New(rand.NewPCG(seed, 0))
		var stored Version
		var devices [3][]Block
		isLive := map[string]bool{}
		for step := range 60 {
			device := random.IntN(len(devices))
			if random.IntN(4) == 0 {
				devices[device] = stored.Blocks
				continue
			}
			base := devices[device]
			devices[device] = editAtRandom(random, base, fmt.Sprint("t", step), isLive)
			stored = Merge(stored, Edit{Base: base, Blocks: devices[device], EditTime: random.Int64N(100)})
		}

		tokens := strings.Fields(joinTexts(stored.Blocks))
		for token := range isLive {
			index := slices.Index(tokens, token)
			require.GreaterOrEqual(t, index, 0, "seed %d lost %s", seed, token)
			require.NotContains(t, tokens[index+1:], token, "seed %d doubled %s", seed, token)
		}
	}
}

func editAtRandom(random *rand.Rand, base []Block, token string, isLive map[string]bool) []Block {
	blocks := slices.Clone(base)
	index := random.IntN(len(blocks) + 1)
	operation := random.IntN(5)
	if index == len(blocks) || operation == 0 {
		isLive[token] = true
		return slices.Insert(blocks, index, buildParagraph(token, token))
	}
	block := blocks[index]
	if operation == 1 {
		blocks = slices.Delete(blocks, index, index+1)
		return slices.Insert(blocks, random.IntN(len(blocks)+1), block)
	}
	delete(isLive, block.Cells[0].Paragraphs[0])
	if operation == 2 {
		return slices.Delete(blocks, index, index+1)
	}
	isLive[token] = true
	blocks[index] = buildParagraph(block.ID, token)
	return blocks
}
