package notehtml

import (
	"fmt"
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/renderer/html"
)

// markdownConverter passes raw HTML through, because Parse sanitises its output.
var markdownConverter = goldmark.New(
	goldmark.WithExtensions(extension.Table, extension.Strikethrough, extension.TaskList),
	goldmark.WithRendererOptions(html.WithHardWraps(), html.WithUnsafe()),
)

// ParseMarkdown returns the blocks of GitHub-flavoured Markdown. A single newline is a line break.
func ParseMarkdown(source string) ([]Block, error) {
	var output strings.Builder
	if err := markdownConverter.Convert([]byte(source), &output); err != nil {
		return nil, fmt.Errorf("convert Markdown: %w", err)
	}
	return Parse(output.String())
}
