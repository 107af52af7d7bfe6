package notehtml

import (
	"strings"

	"golang.org/x/net/html"

	"daymark/server/internal/extract/document"
)

// ConvertForExtraction returns blocks as the extractor's plain-text input.
func ConvertForExtraction(blocks []Block) ([]document.Block, error) {
	converted := make([]document.Block, 0, len(blocks))
	for _, block := range blocks {
		result := document.Block{ID: block.ID, IsChecked: block.IsChecked}
		result.Kind, result.Level = getExtractionKind(block.Layout)
		for _, cell := range block.Cells {
			text, entityIDs, err := readCell(cell)
			if err != nil {
				return nil, err
			}
			result.LinkedEntityIDs = append(result.LinkedEntityIDs, entityIDs...)
			if result.Kind == document.BlockTableRow {
				result.Cells, result.IsHeader = append(result.Cells, text), block.isHeaderRow()
			} else {
				result.Text = text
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

func readCell(cell Cell) (text string, entityIDs []string, err error) {
	nodes, err := parseFragment(strings.Join(cell.Paragraphs, "<br>"))
	if err != nil {
		return "", nil, err
	}
	root := &html.Node{Type: html.DocumentNode}
	for _, node := range nodes {
		root.AppendChild(node)
	}
	for node := range root.Descendants() {
		if entityID := getAttribute(node, "data-entity-id"); entityID != "" {
			entityIDs = append(entityIDs, entityID)
		}
	}
	return getText(root), entityIDs, nil
}
