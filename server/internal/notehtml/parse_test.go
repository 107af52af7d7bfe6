package notehtml

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract/document"
)

const canonicalNote = `<h2 data-id="a">Plan</h2>` +
	`<p data-id="b"><strong>Two</strong>  spaces &amp; <a href="https://example.com/?a=1&amp;b=2">a link</a><br>next </p>` +
	`<ul><li data-id="c"><p>one</p><ol start="3"><li data-id="d"><p>nested</p></li></ol></li><li data-id="e"><p>two</p></li></ul>` +
	`<ul data-type="taskList"><li data-id="f" data-type="taskItem" data-checked="true"><p>Call ` +
	`<span data-type="mention" data-entity-id="6f1c0b9e-52d4-4c59-9a39-0e2f6f1c0b9e">Ana</span></p></li></ul>` +
	`<table><tbody><tr data-id="g"><th><p>Item</p></th></tr><tr data-id="h"><td><p>x</p><p>y</p></td></tr></tbody></table>` +
	`<blockquote><p data-id="i">quoted</p></blockquote><pre data-id="j"><code>a &lt; b` + "\n" + `c</code></pre><hr data-id="k"><p data-id="l"></p>`

func mustParse(t require.TestingT, source string) []Block {
	blocks, err := Parse(source)
	require.NoError(t, err)
	return blocks
}

func removeIDs(source string) string {
	return regexp.MustCompile(` data-id="[^"]*"`).ReplaceAllString(source, "")
}

func TestCanonicalHTMLIsUnchanged(t *testing.T) {
	require.Equal(t, canonicalNote, Render(mustParse(t, canonicalNote)))
}

func TestParseRemovesActiveContent(t *testing.T) {
	source := `<p onclick="run()" style="color:red">a<script>run()</script><img src=x onerror=run()><a href="javascript:run()">b</a></p>`

	require.Equal(t, "<p>ab</p>", removeIDs(Render(mustParse(t, source))))
}

func TestParseKeepsTextOutsideBlocks(t *testing.T) {
	source := "loose <b>text</b><div>in a div</div><ul>stray<li>item</li></ul>"

	require.Equal(t, "<p>loose <strong>text</strong></p><p>in a div</p><p>stray</p><ul><li><p>item</p></li></ul>",
		removeIDs(Render(mustParse(t, source))))
}

func TestParseGivesEveryBlockAUniqueID(t *testing.T) {
	blocks := mustParse(t, `<p data-id="a">x</p><p data-id="a">x</p><p>x</p><p data-id="not valid">x</p>`)

	require.Len(t, indexByID(blocks), 4)
}

func TestParseRefusesExcessiveNesting(t *testing.T) {
	_, err := Parse(strings.Repeat("<blockquote>", 10_000))

	require.Error(t, err)
}

func TestParseMarkdown(t *testing.T) {
	cases := map[string]string{
		"#### Deep":           "<h3>Deep</h3>",
		"one\ntwo":            "<p>one<br>two</p>",
		"- a\n  - b":          "<ul><li><p>a</p><ul><li><p>b</p></li></ul></li></ul>",
		"- a\n\n- [x] b":      `<ul><li><p>a</p></li></ul><ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>b</p></li></ul>`,
		"- a\n  - [ ] b":      `<ul><li><p>a</p><ul data-type="taskList"><li data-type="taskItem" data-checked="false"><p>b</p></li></ul></li></ul>`,
		"| a |\n| - |\n| b |": "<table><tbody><tr><th><p>a</p></th></tr><tr><td><p>b</p></td></tr></tbody></table>",
	}
	for source, expected := range cases {
		t.Run(source, func(t *testing.T) {
			blocks, err := ParseMarkdown(source)

			require.NoError(t, err)
			require.Equal(t, expected, removeIDs(Render(blocks)))
		})
	}
}

func TestConvertForExtractionGivesPlainTextAndLinks(t *testing.T) {
	converted, err := ConvertForExtraction(mustParse(t, canonicalNote))

	require.NoError(t, err)
	require.Equal(t, "Two  spaces & a link\nnext ", converted[1].Text)
	require.Equal(t, document.Block{
		ID: "f", Kind: document.BlockCheckbox, Text: "Call Ana", IsChecked: true,
		LinkedEntityIDs: []string{"6f1c0b9e-52d4-4c59-9a39-0e2f6f1c0b9e"},
	}, converted[5])
	require.Equal(t, []string{"x\ny"}, converted[7].Cells)
}

func FuzzRenderedHTMLKeepsItsBlocks(f *testing.F) {
	f.Add(canonicalNote)
	f.Add("<ul><ul><li>a<table><tr><td><pre>b</pre></table>c</ul><li>d")
	f.Fuzz(func(t *testing.T, source string) {
		blocks, err := Parse(source)
		if err != nil {
			return
		}

		reparsed := mustParse(t, Render(blocks))

		require.Len(t, reparsed, len(blocks))
		for index, block := range blocks {
			require.Equal(t, block.ID, reparsed[index].ID)
		}
	})
}

func TestParseEditedEqualsParse(t *testing.T) {
	stored := mustParse(t, canonicalNote)
	for name, source := range map[string]string{
		"unchanged":         canonicalNote,
		"emptied":           "",
		"text changed":      strings.Replace(canonicalNote, "nested", "edited <script>run()</script>", 1),
		"element removed":   strings.Replace(canonicalNote, `<hr data-id="k">`, "", 1),
		"elements repeated": canonicalNote + canonicalNote,
		"text prepended":    "loose" + canonicalNote,
		"all quoted":        "<blockquote>" + canonicalNote + "</blockquote>",
	} {
		blocks, err := ParseEdited(source, stored)

		require.NoError(t, err)
		require.Equal(t, Render(mustParse(t, source)), Render(blocks), name)
	}
}
