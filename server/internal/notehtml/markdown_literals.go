package notehtml

import (
	"regexp"
	"slices"
	"strings"

	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/parser"
	"github.com/yuin/goldmark/renderer"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
	"golang.org/x/net/html"
)

var (
	// tagPattern matches a tag whose attributes all have values, or else a single "<".
	tagPattern        = regexp.MustCompile(`<(/?)([A-Za-z][A-Za-z0-9]*)(?:\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+))*\s*/?>|<`)
	linkSchemePattern = regexp.MustCompile(`(?i)^(https?|mailto|tel):`)

	blockTags  = strings.Fields("p div h1 h2 h3 h4 h5 h6 ul ol blockquote pre table details")
	nestedTags = strings.Fields("li thead tbody tfoot tr th td summary a span strong b em i s del code u mark sub sup kbd font")
)

// literalRenderer keeps as text the Markdown that the sanitiser would remove: images, links that
// a note cannot open, and angle brackets that only look like HTML, as in "a<b" or "<placeholder>".
type literalRenderer struct {
	// isMarkup holds the known tags that the source both opens and closes.
	isMarkup map[string]bool
}

func newLiteralRenderer(source string) literalRenderer {
	isMarkup, isOpened := map[string]bool{"br": true, "hr": true}, map[string]bool{}
	for _, match := range tagPattern.FindAllStringSubmatch(source, -1) {
		name := strings.ToLower(match[2])
		if match[1] == "" {
			isOpened[name] = true
		} else if isOpened[name] && (slices.Contains(blockTags, name) || slices.Contains(nestedTags, name)) {
			isMarkup[name] = true
		}
	}
	return literalRenderer{isMarkup: isMarkup}
}

// RegisterFuncs implements renderer.NodeRenderer.
func (r literalRenderer) RegisterFuncs(registerer renderer.NodeRendererFuncRegisterer) {
	for _, kind := range []ast.NodeKind{ast.KindRawHTML, ast.KindHTMLBlock, ast.KindImage, ast.KindLink} {
		registerer.Register(kind, func(writer util.BufWriter, source []byte, node ast.Node, isEntering bool) (ast.WalkStatus, error) {
			opening, closing := r.renderNode(source, node)
			if !isEntering {
				opening = closing
			}
			_, err := writer.WriteString(opening)
			return ast.WalkContinue, err
		})
	}
}

// renderNode returns the HTML before and after the children of node.
func (r literalRenderer) renderNode(source []byte, node ast.Node) (opening, closing string) {
	switch typed := node.(type) {
	case *ast.RawHTML:
		return r.escapeText(string(typed.Segments.Value(source))), ""
	case *ast.HTMLBlock:
		content := string(typed.Lines().Value(source))
		if typed.HasClosure() {
			content += string(typed.ClosureLine.Value(source))
		}
		return r.escapeText(content), ""
	case *ast.Image:
		return "![", "](" + html.EscapeString(string(typed.Destination)) + ")"
	case *ast.Link:
		if linkSchemePattern.Match(typed.Destination) {
			return `<a href="` + html.EscapeString(string(util.URLEscape(typed.Destination, true))) + `">`, "</a>"
		}
		return "[", "](" + html.EscapeString(string(typed.Destination)) + ")"
	}
	return "", ""
}

// escapeText escapes each "<" of rawHTML that does not start markup.
func (r literalRenderer) escapeText(rawHTML string) string {
	return tagPattern.ReplaceAllStringFunc(rawHTML, func(tag string) string {
		if r.isMarkup[getTagName(tag)] {
			return tag
		}
		return "&lt;" + tag[1:]
	})
}

// getTagName returns the lower-case name of the first tag in source, or "".
func getTagName(source string) string {
	if match := tagPattern.FindStringSubmatch(source); match != nil {
		return strings.ToLower(match[2])
	}
	return ""
}

func (r literalRenderer) listBlockParsers() []util.PrioritizedValue {
	parsers := parser.DefaultBlockParsers()
	for index, entry := range parsers {
		if blockParser, ok := entry.Value.(parser.BlockParser); ok && string(blockParser.Trigger()) == "<" {
			parsers[index].Value = htmlBlockParser{BlockParser: blockParser, isMarkup: r.isMarkup}
		}
	}
	return parsers
}

// htmlBlockParser starts an HTML block, inside which Markdown is not read, only at block markup.
type htmlBlockParser struct {
	parser.BlockParser
	isMarkup map[string]bool
}

// Open implements parser.BlockParser.
func (p htmlBlockParser) Open(parent ast.Node, reader text.Reader, context parser.Context) (ast.Node, parser.State) {
	line, _ := reader.PeekLine()
	if name := getTagName(string(line)); !p.isMarkup[name] || !slices.Contains(blockTags, name) {
		return nil, parser.NoChildren
	}
	return p.BlockParser.Open(parent, reader, context)
}
