package notehtml

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseMarkdownLosesNoText(t *testing.T) {
	cases := map[string]string{
		"if a<b and c>d":                  "<p>if a&lt;b and c&gt;d</p>",
		"Dear <placeholder>,":             "<p>Dear &lt;placeholder&gt;,</p>",
		"<placeholder>\n- item":           "<p>&lt;placeholder&gt;</p><ul><li><p>item</p></li></ul>",
		"select from <table> now":         "<p>select from &lt;table&gt; now</p>",
		"<script>run()</script>":          "<p>&lt;script&gt;run()&lt;/script&gt;</p>",
		"<div>a<b <name></div>":           "<p>a&lt;b &lt;name&gt;</p>",
		"<!-- remark -->":                 "<p>&lt;!-- remark --&gt;</p>",
		"![board](photo.png)":             "<p>![board](photo.png)</p>",
		"[plan](pages/plan.md) [[Ana]]":   "<p>[plan](pages/plan.md) [[Ana]]</p>",
		"[idea]: sailing":                 "<p>[idea]: sailing</p>",
		"<b>bold</b><br>[a](https://a.b)": `<p><strong>bold</strong><br><a href="https://a.b">a</a></p>`,
	}
	for source, expected := range cases {
		t.Run(source, func(t *testing.T) {
			blocks, err := ParseMarkdown(source)

			require.NoError(t, err)
			require.Equal(t, expected, removeIDs(Render(blocks)))
		})
	}
}

func TestMarkdownRoundTripKeepsTextAndStructure(t *testing.T) {
	for _, source := range []string{
		"<h1>Plan</h1><p>one<br>two</p><hr><blockquote><p>quoted</p></blockquote>",
		`<p><strong>a</strong> <em>b</em> <s>c</s> <code>d*</code> <a href="https://example.com/?a=1&amp;b=2">e</a></p>`,
		"<p># 1. *not* _marks_ [x](y) a&lt;b &lt;name&gt; &amp; \\ ~~z~~ `q` it's</p><p>- no list</p><p>1. no list</p>",
		`<ul><li><p>one</p><ol start="3"><li><p>nested</p></li></ol></li><li><p>two</p></li></ul>`,
		`<ul><li><p>plain</p></li></ul><ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>done</p></li>` +
			`<li data-type="taskItem" data-checked="false"><p><strong>open</strong></p></li></ul>`,
		"<table><tbody><tr><th><p>a|b</p></th><th><p></p></th></tr><tr><td><p>c</p></td><td><p>d<br>e</p></td></tr></tbody></table>",
		"<pre><code>a &lt; b\n```</code></pre>",
	} {
		t.Run(source, func(t *testing.T) {
			stored := Render(mustParse(t, source))

			markdown, err := RenderMarkdown(stored)
			require.NoError(t, err)
			blocks, err := ParseMarkdown(markdown)

			require.NoError(t, err)
			require.Equal(t, removeIDs(stored), removeIDs(Render(blocks)), markdown)
		})
	}
}

func TestParseMarkdownRefusesQuadraticInput(t *testing.T) {
	for name, source := range map[string]string{
		"padded table":   strings.Repeat("|a", 2000) + "\n" + strings.Repeat("|-", 2000) + strings.Repeat("\na", 2000),
		"unclosed links": strings.Repeat("[a](", 20_000),
		"nested quotes":  strings.Repeat(">", 50_000),
	} {
		_, err := ParseMarkdown(source)

		require.ErrorIs(t, err, errMarkdownTooComplex, name)
	}
}

func FuzzMarkdownRendersAndParses(f *testing.F) {
	f.Add("# a\n- [x] <b>b</b> ![c](d)\n\n<div>\n<e>\n</div>\n\n|a|\n|-|\n|b|")
	f.Fuzz(func(t *testing.T, source string) {
		blocks, err := ParseMarkdown(source)
		if err != nil {
			return
		}

		_, err = RenderMarkdown(Render(blocks))

		require.NoError(t, err)
	})
}
