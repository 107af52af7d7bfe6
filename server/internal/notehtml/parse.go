package notehtml

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// Parse sanitises source and returns its blocks, each with a unique id.
// It fails only when elements are nested beyond the HTML parser's limit.
func Parse(source string) ([]Block, error) {
	return ParseStored(sanitizer.Sanitize(source))
}

// ParseStored is Parse for the output of Render, which needs no sanitising.
func ParseStored(source string) ([]Block, error) {
	nodes, err := parseFragment(source)
	if err != nil {
		return nil, err
	}
	blocks := readBlocks(nodes, Layout{})
	assignIDs(blocks)
	return blocks, nil
}

func parseFragment(source string) ([]*html.Node, error) {
	body := &html.Node{Type: html.ElementNode, Data: "body", DataAtom: atom.Body}
	nodes, err := html.ParseFragment(strings.NewReader(source), body)
	if err != nil {
		return nil, fmt.Errorf("parse note HTML: %w", err)
	}
	return nodes, nil
}

// readBlocks flattens nodes. parent gives the quotation state, and the depth of a list among nodes.
func readBlocks(nodes []*html.Node, parent Layout) []Block {
	var blocks []Block
	for _, node := range wrapInlineRuns(nodes) {
		blocks = append(blocks, readElement(node, parent)...)
	}
	return blocks
}

func readElement(node *html.Node, parent Layout) []Block {
	switch node.DataAtom {
	case atom.P, atom.H1, atom.H2, atom.H3, atom.Hr:
		return []Block{newBlock(node, node.Data, parent, renderInline(listChildren(node)))}
	case atom.H4, atom.H5, atom.H6:
		return []Block{newBlock(node, "h3", parent, renderInline(listChildren(node)))}
	case atom.Pre:
		return []Block{newBlock(node, "pre", parent, textEscaper.Replace(getText(node)))}
	case atom.Ul, atom.Ol:
		return readList(node, parent)
	case atom.Tr:
		return readRow(node, parent)
	case atom.Blockquote:
		parent.IsQuoted = true
	}
	return readBlocks(listChildren(node), parent)
}

func newBlock(node *html.Node, tag string, parent Layout, paragraphs ...string) Block {
	return Block{
		ID:     getAttribute(node, "data-id"),
		Layout: Layout{Tag: tag, IsQuoted: parent.IsQuoted},
		Cells:  []Cell{{Paragraphs: paragraphs}},
	}
}

func readList(list *html.Node, parent Layout) []Block {
	itemLayout := Layout{Tag: "li", IsQuoted: parent.IsQuoted, List: ListBullet, Depth: parent.Depth}
	if list.DataAtom == atom.Ol {
		itemLayout.List, itemLayout.ListStart = ListOrdered, 1
		if start, err := strconv.Atoi(getAttribute(list, "start")); err == nil {
			itemLayout.ListStart = start
		}
	}
	var blocks []Block
	for _, child := range wrapInlineRuns(listChildren(list)) {
		if child.DataAtom == atom.Li {
			blocks = append(blocks, readListItem(child, itemLayout)...)
		} else {
			blocks = append(blocks, readElement(child, Layout{IsQuoted: parent.IsQuoted, Depth: parent.Depth + 1})...)
		}
	}
	return blocks
}

// readListItem returns the item, made of its leading text blocks, and then the blocks nested in it.
func readListItem(node *html.Node, layout Layout) []Block {
	item := Block{ID: getAttribute(node, "data-id"), Layout: layout}
	if isCheckbox, isChecked := readCheckbox(node); isCheckbox {
		item.Layout.List, item.Layout.ListStart, item.IsChecked = ListTask, 0, isChecked
	}
	children := readBlocks(listChildren(node), Layout{IsQuoted: layout.IsQuoted, Depth: layout.Depth + 1})
	textCount := slices.IndexFunc(children, func(child Block) bool {
		return slices.Contains([]string{"li", "tr", "pre", "hr"}, child.Layout.Tag)
	})
	if textCount < 0 {
		textCount = len(children)
	}
	item.Cells = []Cell{{Paragraphs: listParagraphs(children[:textCount])}}
	return append([]Block{item}, children[textCount:]...)
}

// readCheckbox accepts the editor's attributes, and the leading input element that Markdown produces.
func readCheckbox(item *html.Node) (isCheckbox, isChecked bool) {
	if getAttribute(item, "data-type") == "taskItem" {
		return true, getAttribute(item, "data-checked") == "true"
	}
	for node := range item.Descendants() {
		if node.DataAtom == atom.Input && getAttribute(node, "type") == "checkbox" {
			return true, slices.ContainsFunc(node.Attr, func(attribute html.Attribute) bool { return attribute.Key == "checked" })
		}
		if node.DataAtom != atom.P && !isWhitespace(node) {
			break
		}
	}
	return false, false
}

func readRow(node *html.Node, parent Layout) []Block {
	row := newBlock(node, "tr", parent)
	row.Cells = nil
	for child := range node.ChildNodes() {
		if child.DataAtom == atom.Td || child.DataAtom == atom.Th {
			paragraphs := listParagraphs(readBlocks(listChildren(child), Layout{}))
			row.Cells = append(row.Cells, Cell{IsHeader: child.DataAtom == atom.Th, Paragraphs: paragraphs})
		}
	}
	if len(row.Cells) == 0 {
		return nil
	}
	return []Block{row}
}

// listParagraphs returns the text of blocks as at least one paragraph.
func listParagraphs(blocks []Block) []string {
	var paragraphs []string
	for _, block := range blocks {
		for _, cell := range block.Cells {
			for _, paragraph := range cell.Paragraphs {
				paragraphs = append(paragraphs, strings.ReplaceAll(paragraph, "\n", "<br>"))
			}
		}
	}
	if len(paragraphs) == 0 {
		return []string{""}
	}
	return paragraphs
}
