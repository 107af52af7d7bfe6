package notehtml

import (
	"fmt"
	"strings"

	"github.com/JohannesKaufmann/html-to-markdown/v2/converter"
	"github.com/JohannesKaufmann/html-to-markdown/v2/plugin/base"
	"github.com/JohannesKaufmann/html-to-markdown/v2/plugin/commonmark"
	"github.com/JohannesKaufmann/html-to-markdown/v2/plugin/strikethrough"
	"github.com/JohannesKaufmann/html-to-markdown/v2/plugin/table"
	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/parser"
	"github.com/yuin/goldmark/renderer"
	markdownhtml "github.com/yuin/goldmark/renderer/html"
	"github.com/yuin/goldmark/util"
	"golang.org/x/net/html"
)

// checkboxInserter gives each checkbox an element that renderCheckbox turns into its marker.
var checkboxInserter = strings.NewReplacer(
	`data-checked="true"><p>`, `><p><check-box state="x">-</check-box>`,
	`data-checked="false"><p>`, `><p><check-box state=" ">-</check-box>`,
)

// ParseMarkdown returns the blocks of GitHub-flavoured Markdown. A single newline is a line break.
// What a note cannot hold, such as an image or a link definition, stays as literal text.
func ParseMarkdown(source string) ([]Block, error) {
	if err := checkMarkdownComplexity(source); err != nil {
		return nil, err
	}
	literals := newLiteralRenderer(source)
	markdown := goldmark.New(
		// Without paragraph transformers, "[label]: text" is not consumed as a link definition.
		goldmark.WithParser(parser.NewParser(
			parser.WithBlockParsers(literals.listBlockParsers()...),
			parser.WithInlineParsers(parser.DefaultInlineParsers()...),
		)),
		goldmark.WithExtensions(extension.Table, extension.Strikethrough, extension.TaskList),
		goldmark.WithRendererOptions(markdownhtml.WithHardWraps(), renderer.WithNodeRenderers(util.Prioritized(literals, 0))),
	)
	var output strings.Builder
	if err := markdown.Convert([]byte(source), &output); err != nil {
		return nil, fmt.Errorf("convert Markdown: %w", err)
	}
	// The newline that ends the last line of a code block is not part of its text.
	return Parse(strings.ReplaceAll(output.String(), "\n</code></pre>", "</code></pre>"))
}

// RenderMarkdown converts the output of Render to GitHub-flavoured Markdown. Block ids, entity
// links, empty paragraphs and repeated spaces have no Markdown form and are left out.
func RenderMarkdown(storedHTML string) (string, error) {
	if hasOversizedTable(storedHTML, "</tr>", "</t") {
		return storedHTML + "\n", nil // HTML is valid Markdown.
	}
	markdown := converter.NewConverter(converter.WithPlugins(
		base.NewBasePlugin(),
		commonmark.NewCommonmarkPlugin(commonmark.WithListEndComment(false)),
		strikethrough.NewStrikethroughPlugin(),
		table.NewTablePlugin(
			table.WithHeaderPromotion(true),
			table.WithNewlineBehavior(table.NewlineBehaviorPreserve),
			table.WithCellPaddingBehavior(table.CellPaddingBehaviorMinimal),
		),
	))
	markdown.Register.RendererFor("check-box", converter.TagTypeInline, renderCheckbox, converter.PriorityStandard)
	output, err := markdown.ConvertString(checkboxInserter.Replace(storedHTML))
	if err != nil {
		return "", fmt.Errorf("render Markdown: %w", err)
	}
	// In a table cell, the converter keeps the spaces of a hard break before its br element.
	return strings.ReplaceAll(output, "  <br />", "<br>") + "\n", nil
}

func renderCheckbox(_ converter.Context, writer converter.Writer, node *html.Node) converter.RenderStatus {
	_, _ = writer.WriteString("[" + getAttribute(node, "state") + "] ") // The writer is an in-memory buffer.
	return converter.RenderSuccess
}
