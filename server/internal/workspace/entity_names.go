package workspace

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"daymark/server/internal/database"
	"daymark/server/internal/extract/document"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// normalizeName returns the key under which names are equal: it ignores case, diacritics and spacing.
func normalizeName(name string) string {
	return strings.Join(strings.Fields(document.Fold(name)), " ")
}

func hasName(entity model.Entity, name string) bool {
	key := normalizeName(name)
	return slices.ContainsFunc(entity.ListNames(), func(other string) bool { return normalizeName(other) == key })
}

// addAliases appends each of names that entity does not have yet.
func addAliases(entity *model.Entity, names ...string) {
	isPresent := map[string]bool{}
	for _, name := range entity.ListNames() {
		isPresent[normalizeName(name)] = true
	}
	for _, name := range names {
		if key := normalizeName(name); !isPresent[key] {
			entity.Aliases, isPresent[key] = append(entity.Aliases, name), true
		}
	}
}

// listWords returns the distinct folded words of texts. A text without any has the empty word.
func listWords(texts []string) []string {
	isPresent := map[string]bool{}
	for _, text := range texts {
		words := document.SplitWords(text)
		if len(words) == 0 {
			isPresent[""] = true
		}
		for _, word := range words {
			isPresent[word] = true
		}
	}
	return slices.Collect(maps.Keys(isPresent))
}

// listEntitiesByWords returns the entities, deleted ones included, that have a name or an alias
// sharing a word with texts. The oldest comes first.
func listEntitiesByWords(tx *database.Tx, texts []string) ([]model.Entity, error) {
	var entities []model.Entity
	err := tx.Unscoped().
		Where("user_id = ? AND id = ANY(ARRAY(SELECT entity_id FROM entity_words WHERE user_id = ? AND word = ANY(?)))",
			tx.User.ID, tx.User.ID, pq.StringArray(listWords(texts))).
		Order("created_at, id").Find(&entities).Error
	if err != nil {
		return nil, fmt.Errorf("list entities by words: %w", err)
	}
	return entities, nil
}

// saveEntities saves entities and indexes their words. A merged entity has none: its survivor has its names.
func saveEntities(tx *database.Tx, entities ...*model.Entity) error {
	if len(entities) == 0 {
		return nil
	}
	if err := record.Save(tx, entities...); err != nil {
		return err
	}
	var savedIDs, wordEntityIDs []uuid.UUID
	var words pq.StringArray
	for _, entity := range entities {
		savedIDs = append(savedIDs, entity.ID)
		if entity.SurvivorID != nil {
			continue
		}
		for _, word := range listWords(entity.ListNames()) {
			words, wordEntityIDs = append(words, word), append(wordEntityIDs, entity.ID)
		}
	}
	err := tx.Exec("DELETE FROM entity_words WHERE user_id = ? AND entity_id = ANY(?)", tx.User.ID, record.NewIDArray(savedIDs)).Error
	if err == nil {
		err = tx.Exec("INSERT INTO entity_words (user_id, word, entity_id) SELECT ?, * FROM unnest(?::text[], ?::uuid[])",
			tx.User.ID, words, record.NewIDArray(wordEntityIDs)).Error
	}
	if err != nil {
		return fmt.Errorf("index the words of entity %s: %w", savedIDs[0], err)
	}
	return nil
}

// findLiveEntities maps each of ids to its entity, or to its survivor. It omits deleted and unknown ids.
func findLiveEntities(tx *database.Tx, ids []uuid.UUID) (map[uuid.UUID]model.Entity, error) {
	entitiesByID := map[uuid.UUID]model.Entity{}
	if len(ids) == 0 {
		return entitiesByID, nil
	}
	var entities []model.Entity
	err := tx.Where("user_id = ? AND id = ANY(ARRAY(SELECT coalesce(survivor_id, id) FROM entities WHERE user_id = ? AND id = ANY(?)))",
		tx.User.ID, tx.User.ID, record.NewIDArray(ids)).Find(&entities).Error
	if err != nil {
		return nil, fmt.Errorf("resolve entity ids: %w", err)
	}
	for _, entity := range entities {
		for _, id := range append([]uuid.UUID{entity.ID}, entity.MergedIDs...) {
			entitiesByID[id] = entity
		}
	}
	return entitiesByID, nil
}

// resolveEntityIDs returns ids with merged ones replaced, and without deleted, unknown and repeated ones.
func resolveEntityIDs(tx *database.Tx, ids []uuid.UUID) ([]uuid.UUID, error) {
	entitiesByID, err := findLiveEntities(tx, ids)
	if err != nil {
		return nil, err
	}
	var resolvedIDs []uuid.UUID
	for _, id := range ids {
		if entity, exists := entitiesByID[id]; exists {
			resolvedIDs = appendUnique(resolvedIDs, entity.ID)
		}
	}
	return resolvedIDs, nil
}

func appendUnique(ids []uuid.UUID, additionalIDs ...uuid.UUID) []uuid.UUID {
	for _, id := range additionalIDs {
		if !slices.Contains(ids, id) {
			ids = append(ids, id)
		}
	}
	return ids
}

func removeIDs(ids []uuid.UUID, removedIDs ...uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(ids, func(id uuid.UUID) bool { return slices.Contains(removedIDs, id) })
}
