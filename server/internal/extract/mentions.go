package extract

import (
	"slices"

	"daymark/server/internal/extract/document"
)

type mentionKey struct {
	blockIndex int
	entity     *Entity
	text       string
}

// collectMentions lists the names of parsed, and the explicit links whose text spells no name of their entity.
func collectMentions(parsed *document.Document, known []Entity) []Mention {
	var mentions []Mention
	isListed := map[mentionKey]bool{}
	blockStart := 0
	for _, sentence := range parsed.Sentences {
		for _, name := range sentence.Names {
			key := mentionKey{blockIndex: sentence.BlockIndex, entity: name.Entity, text: sentence.GetText(name.Span)}
			if !isListed[key] {
				isListed[key] = true
				mentions = append(mentions, Mention{Entity: *name.Entity, BlockID: sentence.Block.ID, Text: key.text, Sentence: sentence.GetSnippet()})
			}
		}
		if next := parsed.SentenceAt(sentence.Index + 1); next != nil && next.BlockIndex == sentence.BlockIndex {
			continue
		}
		for _, entityID := range sentence.Block.LinkedEntityIDs {
			if slices.ContainsFunc(mentions[blockStart:], func(mention Mention) bool { return mention.Entity.ID == entityID }) {
				continue
			}
			if index := slices.IndexFunc(known, func(entity Entity) bool { return entity.ID == entityID }); index >= 0 {
				mentions = append(mentions, Mention{Entity: known[index], BlockID: sentence.Block.ID, Text: known[index].Name, Sentence: sentence.GetSnippet()})
			}
		}
		blockStart = len(mentions)
	}
	return mentions
}
