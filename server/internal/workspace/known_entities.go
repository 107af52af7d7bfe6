package workspace

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/extract"
	"daymark/server/internal/extract/document"
	"daymark/server/internal/model"
)

// maxNamesakeCount is enough for the extractor to see that a first name alone is ambiguous.
const maxNamesakeCount = 2

// knownEntities selects the live entities that the extractor needs for one source.
type knownEntities struct {
	entities    []extract.Entity
	indexesByID map[uuid.UUID]int
	// indexesByFirstName holds the people with a longer name and no alias. indexesByWord holds every other word.
	indexesByFirstName map[string][]int
	indexesByWord      map[string][]int
}

func newKnownEntities() knownEntities {
	return knownEntities{indexesByID: map[uuid.UUID]int{}, indexesByFirstName: map[string][]int{}, indexesByWord: map[string][]int{}}
}

func (k *knownEntities) addEntity(entity *model.Entity) {
	index := len(k.entities)
	k.entities = append(k.entities, extract.Entity{
		ID: entity.ID.String(), Name: entity.Name, Kind: extract.EntityKind(entity.Kind), Aliases: entity.Aliases,
	})
	for _, id := range append([]uuid.UUID{entity.ID}, entity.MergedIDs...) {
		k.indexesByID[id] = index
	}
	words := document.SplitWords(entity.Name)
	if entity.Kind == openapi.EntityKindPerson && len(words) > 1 && len(entity.Aliases) == 0 {
		k.indexesByFirstName[words[0]] = append(k.indexesByFirstName[words[0]], index)
		words = words[1:]
	} else {
		words = listWords(entity.ListNames())
	}
	for _, word := range words {
		k.indexesByWord[word] = append(k.indexesByWord[word], index)
	}
}

// listRelevant returns the entities that source links to or shares a word with, in the order of addEntity.
func (k *knownEntities) listRelevant(source Source) []extract.Entity {
	if source.Type == openapi.SourceTypeMeeting {
		return k.entities
	}
	isRelevant := map[int]bool{}
	for _, word := range listWords(listTexts(source)) {
		namesakes := k.indexesByFirstName[word]
		for _, index := range slices.Concat(k.indexesByWord[word], namesakes[:min(len(namesakes), maxNamesakeCount)]) {
			isRelevant[index] = true
		}
	}
	for _, id := range ListLinkedIDs(source.Blocks...) {
		if index, exists := k.indexesByID[id]; exists {
			isRelevant[index] = true
		}
	}
	var relevant []extract.Entity
	for _, index := range slices.Sorted(maps.Keys(isRelevant)) {
		relevant = append(relevant, k.entities[index])
	}
	return relevant
}
