package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
)

func TestCorrectingAMisspeltNameRemovesItsEntity(t *testing.T) {
	phone := startDevice(t)
	misspelt := phone.processNote(noteDate, renderParagraph("a", "Need to call Tom Breg.")).Entities[0]

	after := phone.processNote(noteDate, renderParagraph("a", "Need to call Ana Ruiz."))

	require.Len(t, after.Entities, 1)
	assert.Equal(t, "Ana Ruiz", after.Entities[0].Name)
	assert.Contains(t, after.Deletions, openapi.Deletion{Type: openapi.RecordTypeEntities, ID: misspelt.ID})
}

func TestEntityRemovedWithItsLastMentionReturnsWithItsName(t *testing.T) {
	phone := startDevice(t)
	html := renderParagraph("a", "Met Ana Ruiz.")
	phone.processNote(noteDate, html)
	phone.processNote(noteDate, "")

	assert.Len(t, phone.processNote(noteDate, html).Entities, 1)
}

func TestEntityInUseOutlivesItsMention(t *testing.T) {
	const otherDate = "2099-01-13"
	cases := map[string]func(phone *device, id uuid.UUID){
		"edited":      func(phone *device, id uuid.UUID) { phone.updateEntity(id, jsonObject{"aliases": []string{"AR"}}) },
		"merged into": func(phone *device, id uuid.UUID) { phone.mergeEntity(phone.createEntity("person", "Annie").ID, id) },
		"on a task": func(phone *device, id uuid.UUID) {
			phone.createTask(jsonObject{"title": "Call", "personIds": []uuid.UUID{id}})
		},
		"mentioned elsewhere": func(phone *device, _ uuid.UUID) { phone.processNote(otherDate, renderParagraph("a", "Met Ana Ruiz.")) },
		"linked in an unprocessed note": func(phone *device, id uuid.UUID) {
			phone.replaceNote(otherDate, renderParagraph("a", `<span data-type="mention" data-entity-id="`+id.String()+`">Ana</span>`))
		},
	}
	for name, useEntity := range cases {
		t.Run(name, func(t *testing.T) {
			phone := startDevice(t)
			useEntity(phone, phone.processNote(noteDate, renderParagraph("a", "Met Ana Ruiz.")).Entities[0].ID)

			assert.Len(t, phone.processNote(noteDate, "").Entities, 1)
		})
	}
}

func TestExportThatLinksARemovedEntityIsImported(t *testing.T) {
	phone := startDevice(t)
	entity := phone.processNote(noteDate, renderParagraph("a", "Met Ana Ruiz.")).Entities[0]
	html := renderParagraph("a", `Met <span data-type="mention" data-entity-id="`+entity.ID.String()+`">Ana Ruiz</span>.`)
	phone.processNote(noteDate, html)
	files := phone.exportWorkspace()
	require.Empty(t, phone.processNote(noteDate, "").Entities)

	state := phone.importFiles(files)

	assert.Equal(t, html, state.Notes[0].ContentHTML)
}
