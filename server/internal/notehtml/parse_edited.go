package notehtml

import (
	"slices"
	"strings"
)

// ParseEdited is Parse for an edited copy of stored, which must come from ParseStored. It reuses the
// leading and trailing top-level elements that source repeats exactly, and sanitises only the rest.
func ParseEdited(source string, stored []Block) ([]Block, error) {
	elements := renderElements(stored)
	prefixCount, suffixStart := 0, len(stored)
	for len(elements) > 0 && strings.HasPrefix(source, elements[0].html) {
		source, prefixCount = source[len(elements[0].html):], prefixCount+elements[0].blockCount
		elements = elements[1:]
	}
	for _, last := range slices.Backward(elements) {
		remainder, isRepeated := strings.CutSuffix(source, last.html)
		// An element that closes the source is at the top level, unless the HTML is malformed.
		if !isRepeated {
			break
		}
		source, suffixStart = remainder, suffixStart-last.blockCount
	}
	nodes, err := parseFragment(sanitizer.Sanitize(source))
	if err != nil {
		return nil, err
	}
	blocks := slices.Concat(stored[:prefixCount], readBlocks(nodes, Layout{}), stored[suffixStart:])
	assignIDs(blocks)
	return blocks, nil
}

type renderedElement struct {
	html       string
	blockCount int
}

func renderElements(blocks []Block) []renderedElement {
	elements := make([]renderedElement, 0, len(blocks))
	for len(blocks) > 0 {
		var output strings.Builder
		blockCount := writeElement(&output, blocks, false)
		elements, blocks = append(elements, renderedElement{html: output.String(), blockCount: blockCount}), blocks[blockCount:]
	}
	return elements
}
