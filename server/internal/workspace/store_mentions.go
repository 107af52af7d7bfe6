package workspace

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// maxExcerptLength is the limit, in characters, of a snippet, a task's quotation and a task's title.
const maxExcerptLength = 500

type mentionKey struct {
	entityID    uuid.UUID
	blockID     string
	offsetMs    int
	matchedText string
}

func getMentionKey(mention *model.Mention) mentionKey {
	key := mentionKey{entityID: mention.EntityID, matchedText: mention.MatchedText}
	if mention.SourceBlockID != nil {
		key.blockID = *mention.SourceBlockID
	}
	if mention.SourceOffsetMs != nil {
		key.offsetMs = *mention.SourceOffsetMs
	}
	return key
}

// storeMentions writes only the difference between the stored mentions of source and extracted.
// It returns the entities that lost a mention.
func storeMentions(tx *database.Tx, source Source, extracted []*model.Mention) (entityIDs []uuid.UUID, err error) {
	var stored, changed []*model.Mention
	if err := selectBySource(tx, source.Type, source.ID).Find(&stored).Error; err != nil {
		return nil, fmt.Errorf("list mentions of %s %s: %w", source.Type, source.ID, err)
	}
	storedByKey := make(map[mentionKey]*model.Mention, len(stored))
	for _, mention := range stored {
		storedByKey[getMentionKey(mention)] = mention
	}
	isKept := map[uuid.UUID]bool{}
	for _, mention := range extracted {
		previous := storedByKey[getMentionKey(mention)]
		if previous != nil {
			mention.ID, mention.OccurredAt, isKept[previous.ID] = previous.ID, previous.OccurredAt, true
		}
		if previous == nil || previous.Snippet != mention.Snippet {
			changed = append(changed, mention)
		}
	}
	var removedIDs []uuid.UUID
	for _, mention := range stored {
		if !isKept[mention.ID] {
			removedIDs, entityIDs = append(removedIDs, mention.ID), append(entityIDs, mention.EntityID)
		}
	}
	if err := record.Save(tx, changed...); err != nil || len(removedIDs) == 0 {
		return nil, err
	}
	return entityIDs, record.DeleteWhere(tx, openapi.RecordTypeMentions, "id = ANY(?)", record.NewIDArray(removedIDs))
}

// convertMentions returns one unsaved mention for each distinct occurrence of a live entity.
func convertMentions(atlas *atlas, source Source, found []extract.Mention) []*model.Mention {
	var mentions []*model.Mention
	isPresent := map[mentionKey]bool{}
	for _, occurrence := range found {
		entity, isLive := atlas.findEntity(occurrence.Entity)
		mention := newMention(source, entity.ID, occurrence)
		if key := getMentionKey(mention); isLive && !isPresent[key] {
			mentions, isPresent[key] = append(mentions, mention), true
		}
	}
	return mentions
}

func newMention(source Source, entityID uuid.UUID, occurrence extract.Mention) *model.Mention {
	blockID, offsetMs := source.GetEvidence(occurrence.BlockID)
	return &model.Mention{
		Record: model.Record{ID: uuid.New()}, EntityID: entityID,
		SourceType: source.Type, SourceID: source.ID, SourceDate: source.Date, SourceBlockID: blockID, SourceOffsetMs: offsetMs,
		MatchedText: occurrence.Text, Snippet: cutExcerpt(occurrence.Sentence, occurrence.Text), OccurredAt: source.OccurredAt,
	}
}

// cutExcerpt returns at most maxExcerptLength characters of text, around the first occurrence of keyword.
func cutExcerpt(text, keyword string) string {
	if utf8.RuneCountInString(text) <= maxExcerptLength {
		return text
	}
	characters := []rune(text)
	keywordIndex := utf8.RuneCountInString(text[:max(0, strings.Index(text, keyword))])
	start := min(max(0, keywordIndex-maxExcerptLength/2), len(characters)-maxExcerptLength)
	excerpt := characters[start : start+maxExcerptLength]
	if start > 0 {
		excerpt[0] = '…'
	}
	if start+maxExcerptLength < len(characters) {
		excerpt[maxExcerptLength-1] = '…'
	}
	return string(excerpt)
}
