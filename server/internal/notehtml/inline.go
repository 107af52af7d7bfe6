package notehtml

import (
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const htmlWhitespace = " \t\r\n"

// textEscaper leaves quotation marks alone, as a browser's serialiser does.
var textEscaper = strings.NewReplacer("&", "&amp;", "<", "&lt;", ">", "&gt;", "\r", "&#13;")

// markTags maps each formatting element to the tag that the editor writes for it.
var markTags = map[atom.Atom]string{
	atom.Strong: "strong", atom.B: "strong",
	atom.Em: "em", atom.I: "em",
	atom.S: "s", atom.Del: "s",
	atom.Code: "code",
}

func isInline(node *html.Node) bool {
	_, isMark := markTags[node.DataAtom]
	return isMark || node.Type == html.TextNode ||
		slices.Contains([]atom.Atom{atom.A, atom.Span, atom.Br, atom.Input}, node.DataAtom)
}

func isWhitespace(node *html.Node) bool {
	return node.Type == html.TextNode && strings.Trim(node.Data, htmlWhitespace) == ""
}

// wrapInlineRuns moves each run of inline nodes into a paragraph, without its surrounding whitespace.
func wrapInlineRuns(nodes []*html.Node) []*html.Node {
	var elements []*html.Node
	var paragraph *html.Node
	for index, node := range nodes {
		if !isInline(node) {
			elements, paragraph = append(elements, node), nil
			continue
		}
		if paragraph == nil {
			if isWhitespace(node) {
				continue
			}
			paragraph = &html.Node{Type: html.ElementNode, Data: "p", DataAtom: atom.P}
			elements = append(elements, paragraph)
		}
		if isLastInRun := index+1 == len(nodes) || !isInline(nodes[index+1]); isLastInRun && node.Type == html.TextNode {
			node.Data = strings.TrimRight(node.Data, htmlWhitespace)
		}
		if node.Parent != nil {
			node.Parent.RemoveChild(node)
		}
		paragraph.AppendChild(node)
	}
	return elements
}

// renderInline returns the canonical inline HTML of nodes.
func renderInline(nodes []*html.Node) string {
	var output strings.Builder
	for _, node := range nodes {
		output.WriteString(renderInlineNode(node))
	}
	return output.String()
}

func renderInlineNode(node *html.Node) string {
	if node.Type == html.TextNode {
		return renderTextNode(node)
	}
	content := renderInline(listChildren(node))
	if tag, isMark := markTags[node.DataAtom]; isMark {
		return "<" + tag + ">" + content + "</" + tag + ">"
	}
	if href := getAttribute(node, "href"); href != "" {
		return `<a href="` + html.EscapeString(href) + `">` + content + "</a>"
	}
	if entityID := getAttribute(node, "data-entity-id"); entityID != "" {
		return `<span data-type="mention" data-entity-id="` + entityID + `">` + content + "</span>"
	}
	if node.DataAtom == atom.Br {
		return "<br>"
	}
	return content
}

// renderTextNode keeps spaces as typed, except the separator that Markdown puts after br and input.
func renderTextNode(node *html.Node) string {
	text := node.Data
	if previous := node.PrevSibling; previous != nil && previous.DataAtom == atom.Br {
		text = strings.TrimPrefix(text, "\n")
	} else if previous != nil && previous.DataAtom == atom.Input {
		text = strings.TrimPrefix(text, " ")
	}
	return textEscaper.Replace(strings.ReplaceAll(text, "\n", " "))
}

func listChildren(node *html.Node) []*html.Node {
	return slices.Collect(node.ChildNodes())
}

func getAttribute(node *html.Node, key string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == key {
			return attribute.Val
		}
	}
	return ""
}

// getText returns the plain text of node, with "\n" for a br element.
func getText(node *html.Node) string {
	if node.Type == html.TextNode {
		return node.Data
	}
	if node.DataAtom == atom.Br {
		return "\n"
	}
	var text strings.Builder
	for child := range node.ChildNodes() {
		text.WriteString(getText(child))
	}
	return text.String()
}
