package notehtml

import (
	"strconv"
	"strings"
)

// Render returns the canonical HTML of blocks.
func Render(blocks []Block) string {
	var output strings.Builder
	writeBlocks(&output, blocks, false)
	return output.String()
}

func writeBlocks(output *strings.Builder, blocks []Block, isInsideQuote bool) {
	for len(blocks) > 0 {
		blocks = blocks[writeElement(output, blocks, isInsideQuote):]
	}
}

// writeElement writes the element that starts with the first block, and returns the number of blocks in it.
func writeElement(output *strings.Builder, blocks []Block, isInsideQuote bool) int {
	first, writtenCount := blocks[0], 1
	switch {
	case first.Layout.IsQuoted && !isInsideQuote:
		writtenCount = countRun(blocks, func(_, block Block) bool { return block.Layout.IsQuoted })
		output.WriteString("<blockquote>")
		writeBlocks(output, blocks[:writtenCount], true)
		output.WriteString("</blockquote>")
	case first.Layout.Tag == "li":
		writtenCount = countRun(blocks, continuesList(first))
		writeList(output, blocks[:writtenCount])
	case first.Layout.Tag == "tr":
		writtenCount = countRun(blocks, continuesTable)
		writeTable(output, blocks[:writtenCount])
	default:
		writeLeaf(output, first)
	}
	return writtenCount
}

// countRun counts the first block and those after it for which continuesRun holds.
func countRun(blocks []Block, continuesRun func(previous, block Block) bool) int {
	count := 1
	for count < len(blocks) && continuesRun(blocks[count-1], blocks[count]) {
		count++
	}
	return count
}

// continuesList accepts the siblings of first and the items nested in them.
func continuesList(first Block) func(previous, block Block) bool {
	return func(_, block Block) bool {
		isNested := block.Layout.Tag == "li" && block.Layout.IsQuoted == first.Layout.IsQuoted &&
			block.Layout.Depth > first.Layout.Depth
		return isNested || block.Layout == first.Layout
	}
}

// continuesTable ends a table before a header row that follows a body row.
func continuesTable(previous, block Block) bool {
	return block.Layout == previous.Layout && (previous.isHeaderRow() || !block.isHeaderRow())
}

func writeList(output *strings.Builder, blocks []Block) {
	layout := blocks[0].Layout
	openingTag, closingTag := getListTags(layout)
	output.WriteString(openingTag)
	for len(blocks) > 0 {
		item := blocks[0]
		output.WriteString(`<li data-id="` + item.ID + `"`)
		if layout.List == ListTask {
			output.WriteString(` data-type="taskItem" data-checked="` + strconv.FormatBool(item.IsChecked) + `"`)
		}
		output.WriteString(">" + renderParagraphs(item.Cells[0]))
		subtreeCount := countRun(blocks, func(_, block Block) bool { return block.Layout.Depth > layout.Depth })
		writeBlocks(output, blocks[1:subtreeCount], layout.IsQuoted)
		output.WriteString("</li>")
		blocks = blocks[subtreeCount:]
	}
	output.WriteString(closingTag)
}

func getListTags(layout Layout) (openingTag, closingTag string) {
	switch {
	case layout.List == ListTask:
		return `<ul data-type="taskList">`, "</ul>"
	case layout.List == ListBullet:
		return "<ul>", "</ul>"
	case layout.ListStart == 1:
		return "<ol>", "</ol>"
	default:
		return `<ol start="` + strconv.Itoa(layout.ListStart) + `">`, "</ol>"
	}
}

func writeTable(output *strings.Builder, rows []Block) {
	output.WriteString("<table><tbody>")
	for _, row := range rows {
		output.WriteString(`<tr data-id="` + row.ID + `">`)
		for _, cell := range row.Cells {
			tag := "td"
			if cell.IsHeader {
				tag = "th"
			}
			output.WriteString("<" + tag + ">" + renderParagraphs(cell) + "</" + tag + ">")
		}
		output.WriteString("</tr>")
	}
	output.WriteString("</tbody></table>")
}

func writeLeaf(output *strings.Builder, block Block) {
	tag := block.Layout.Tag
	content := strings.Join(block.Cells[0].Paragraphs, "<br>")
	output.WriteString("<" + tag + ` data-id="` + block.ID + `">`)
	switch tag {
	case "hr":
	case "pre":
		output.WriteString("<code>" + content + "</code></pre>")
	default:
		output.WriteString(content + "</" + tag + ">")
	}
}

func renderParagraphs(cell Cell) string {
	return "<p>" + strings.Join(cell.Paragraphs, "</p><p>") + "</p>"
}
