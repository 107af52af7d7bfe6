package notehtml

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"daymark/server/internal/extract/document"
)

// ConvertForExtraction returns blocks as the extractor's plain-text input. A line that is struck through counts as checked.
func ConvertForExtraction(blocks []Block) ([]document.Block, error) {
	converted := make([]document.Block, 0, len(blocks))
	for _, block := range blocks {
		result := document.Block{ID: block.ID, IsChecked: block.IsChecked}
		result.Kind, result.Level = getExtractionKind(block.Layout)
		for _, cell := range block.Cells {
			root, err := parseCell(cell)
			if err != nil {
				return nil, err
			}
			result.LinkedEntityIDs = append(result.LinkedEntityIDs, listEntityIDs(root)...)
			if result.Kind == document.BlockTableRow {
				result.Cells, result.IsHeader = append(result.Cells, getText(root)), block.isHeaderRow()
			} else {
				result.Text, result.IsChecked = getText(root), block.IsChecked || isStruckThrough(root)
			}
		}
		converted = append(converted, result)
	}
	return converted, nil
}

func getExtractionKind(layout Layout) (kind document.BlockKind, level int) {
	switch layout.Tag {
	case "h1", "h2", "h3":
		return document.BlockHeading, int(layout.Tag[1] - '0')
	case "li":
		if layout.List == ListTask {
			return document.BlockCheckbox, layout.Depth
		}
		return document.BlockListItem, layout.Depth
	case "tr":
		return document.BlockTableRow, 0
	case "pre":
		return document.BlockCode, 0
	default:
		return document.BlockParagraph, 0
	}
}

func parseCell(cell Cell) (*html.Node, error) {
	nodes, err := parseFragment(strings.Join(cell.Paragraphs, "<br>"))
	root := &html.Node{Type: html.DocumentNode}
	for _, node := range nodes {
		root.AppendChild(node)
	}
	return root, err
}

func listEntityIDs(root *html.Node) (entityIDs []string) {
	for node := range root.Descendants() {
		if entityID := getAttribute(node, "data-entity-id"); entityID != "" {
			entityIDs = append(entityIDs, entityID)
		}
	}
	return entityIDs
}

// isStruckThrough reports whether root has letters, and all of them are inside s elements.
func isStruckThrough(root *html.Node) bool {
	return hasLetter(getText(root)) && !hasUnstruckLetter(root)
}

func hasUnstruckLetter(node *html.Node) bool {
	if node.Type == html.TextNode {
		return hasLetter(node.Data)
	}
	return node.DataAtom != atom.S && slices.ContainsFunc(listChildren(node), hasUnstruckLetter)
}

func hasLetter(text string) bool {
	return strings.ContainsFunc(text, unicode.IsLetter)
}
