package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/model"
)

// Version 1.0.0 of the app sends no baseAliases, baseText or readDateFromTitleOn.

func TestAliasEditWithoutABaseReplacesTheAliases(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")
	phone.updateEntity(entity.ID, jsonObject{"aliases": []string{"HB", "Typo"}})

	edited := phone.updateEntity(entity.ID, jsonObject{"aliases": []string{"HB", "Port"}})

	assert.Equal(t, []string{"HB", "Port"}, edited.Aliases)
}

func TestAliasEditOfAMergedEntityWithoutABaseKeepsTheAliasesOfItsSurvivor(t *testing.T) {
	phone := startDevice(t)
	merged, survivor := phone.createEntity("person", "Annie"), phone.createEntity("person", "Ana Ruiz")
	phone.updateEntity(survivor.ID, jsonObject{"aliases": []string{"AR"}})
	phone.mergeEntity(merged.ID, survivor.ID)

	edited := phone.updateEntity(merged.ID, jsonObject{"aliases": []string{"Anita"}})

	assert.Equal(t, []string{"AR", "Annie", "Anita"}, edited.Aliases)
}

func TestOlderAliasEditWithoutABaseKeepsAliasesStoredBeforeTheUpgrade(t *testing.T) {
	for _, field := range []string{"aliases", "name"} {
		t.Run("after an edit of "+field, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			phone := newDevice(t, server.SignIn(t))
			entity := phone.createEntity("project", "Harbor")
			require.NoError(t, server.Dependencies.DB.WithContext(t.Context()).Model(&model.Entity{}).Where("id = ?", entity.ID).
				Updates(model.Entity{Aliases: []string{"Port"}, FieldTimes: model.FieldTimes{field: time.Now().UnixMilli()}}).Error)

			edited := phone.updateEntity(entity.ID, jsonObject{"aliases": []string{"HB"}, "updatedAt": time.Now().Add(-time.Hour)})

			assert.Equal(t, []string{"Port", "HB"}, edited.Aliases)
		})
	}
}

func TestTextEditWithoutABaseReplacesTheText(t *testing.T) {
	phone := startDevice(t)
	path := "/documents/" + uuid.NewString()
	phone.sendEdit(http.MethodPut, path, jsonObject{"kind": "shared", "title": "Lease", "text": "one\ntwo"}).RequireSuccess(t)

	edited := apitest.Decode[openapi.Document](t, phone.sendEdit(http.MethodPatch, path, jsonObject{"text": "one"}))

	assert.Equal(t, "one", edited.Text)
}

func TestTaskWithoutReadDateFromTitleOnGetsNoDueDate(t *testing.T) {
	task := startDevice(t).createTask(jsonObject{"title": "Pay rent friday", "dueDate": nil})

	assert.True(t, task.DueDate.IsNull())
}
