package workspace

import (
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
)

// MaxNameLength is the limit, in characters, of the name of an entity.
const MaxNameLength = 200

// atlas holds the entities that some sources can name, deleted ones included.
type atlas struct {
	known knownEntities
	// entitiesByID also has the merged ids of linked entities.
	entitiesByID   map[uuid.UUID]*model.Entity
	entitiesByName map[string]*model.Entity
	// unsaved holds the entities that extraction has added.
	unsaved []*model.Entity
}

func loadAtlas(tx *database.Tx, sources ...Source) (*atlas, error) {
	entities, err := listCandidateEntities(tx, sources)
	if err != nil {
		return nil, err
	}
	result := &atlas{known: newKnownEntities(), entitiesByID: map[uuid.UUID]*model.Entity{}, entitiesByName: map[string]*model.Entity{}}
	for index := range entities {
		result.addEntity(&entities[index])
	}
	var linkedIDs []uuid.UUID
	for _, source := range sources {
		linkedIDs = append(linkedIDs, ListLinkedIDs(source.Blocks...)...)
	}
	linkedEntities, err := findLiveEntities(tx, linkedIDs)
	for _, id := range linkedIDs {
		if entity, exists := linkedEntities[id]; exists {
			result.addEntity(&entity)
			result.entitiesByID[id] = &entity
		}
	}
	return result, err
}

// listCandidateEntities returns every entity for a meeting, because speech recognition misspells names.
func listCandidateEntities(tx *database.Tx, sources []Source) ([]model.Entity, error) {
	var texts []string
	for _, source := range sources {
		if source.Type == openapi.SourceTypeMeeting {
			return listAllEntities(tx)
		}
		texts = append(texts, listTexts(source)...)
	}
	return listEntitiesByWords(tx, texts)
}

// listTexts includes the empty text, which selects the names that have no word.
func listTexts(source Source) []string {
	texts := []string{""}
	for _, block := range source.Blocks {
		texts = append(append(texts, block.Text), block.Cells...)
	}
	return texts
}

func listAllEntities(tx *database.Tx) ([]model.Entity, error) {
	var entities []model.Entity
	err := tx.Unscoped().Where("user_id = ? AND survivor_id IS NULL", tx.User.ID).Order("created_at, id").Find(&entities).Error
	if err != nil {
		return nil, fmt.Errorf("list entities: %w", err)
	}
	return entities, nil
}

// ListLinkedIDs returns the ids of the entity links in blocks.
func ListLinkedIDs(blocks ...extract.Block) []uuid.UUID {
	var ids []uuid.UUID
	for _, block := range blocks {
		for _, value := range block.LinkedEntityIDs {
			if id, err := uuid.Parse(value); err == nil {
				ids = append(ids, id)
			}
		}
	}
	return ids
}

// extractSource runs extractor with the links of source resolved, and adds the new names that it finds.
func (a *atlas) extractSource(extractor *extract.Extractor, source Source, now time.Time) extract.Result {
	blocks := slices.Clone(source.Blocks)
	for index, block := range source.Blocks {
		blocks[index].LinkedEntityIDs = nil
		for _, id := range ListLinkedIDs(block) {
			if entity, exists := a.entitiesByID[id]; exists && !entity.DeletedAt.Valid {
				blocks[index].LinkedEntityIDs = append(blocks[index].LinkedEntityIDs, entity.ID.String())
			}
		}
	}
	result := extractor.Extract(extract.Input{
		Date: source.Date, KnownEntities: a.known.listRelevant(source), Blocks: blocks, IsMeeting: source.Type == openapi.SourceTypeMeeting,
	})
	for _, mention := range result.Mentions {
		a.addNewName(mention.Entity, now)
	}
	return result
}

// addEntity gives a name to the first live entity that has it, or else to a deleted one.
func (a *atlas) addEntity(entity *model.Entity) {
	if _, exists := a.entitiesByID[entity.ID]; exists {
		return
	}
	a.entitiesByID[entity.ID] = entity
	names := entity.ListNames()
	if entity.DeletedAt.Valid && entity.Kind == openapi.EntityKindPerson {
		// Notes that named the person by first name would otherwise bring them back under that name.
		firstName, _, _ := strings.Cut(entity.Name, " ")
		names = append(names, firstName)
	}
	for _, name := range names {
		key := normalizeName(name)
		if current, exists := a.entitiesByName[key]; !exists || current.DeletedAt.Valid {
			a.entitiesByName[key] = entity
		}
	}
	if !entity.DeletedAt.Valid {
		a.known.addEntity(entity)
	}
}

// addNewName does nothing for a known name, which includes the name of an entity that the user deleted.
func (a *atlas) addNewName(found extract.Entity, now time.Time) {
	_, isKnown := a.entitiesByName[normalizeName(found.Name)]
	if isKnown || found.ID != "" || utf8.RuneCountInString(found.Name) > MaxNameLength {
		return
	}
	entity := model.Entity{Record: model.Record{ID: uuid.New()}, Kind: openapi.EntityKind(found.Kind), Name: found.Name, CreatedAt: now}
	a.addEntity(&entity)
	a.unsaved = append(a.unsaved, &entity)
}

// findEntity returns the live entity that the extractor's entity stands for.
func (a *atlas) findEntity(found extract.Entity) (entity model.Entity, isLive bool) {
	stored := a.entitiesByName[normalizeName(found.Name)]
	if id, err := uuid.Parse(found.ID); err == nil {
		stored = a.entitiesByID[id]
	}
	if stored == nil {
		return entity, false
	}
	return *stored, !stored.DeletedAt.Valid
}
