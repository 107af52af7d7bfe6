package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
)

func TestCreatingAKnownNameReturnsTheExistingEntity(t *testing.T) {
	phone := startDevice(t)
	existing := phone.createEntity("person", "José Pérez")

	created := phone.createEntity("person", "jose  perez")

	assert.Equal(t, existing.ID, created.ID)
	assert.Len(t, created.MergedIds, 1)
	assert.Len(t, phone.pullChanges("").Entities, 1)
}

func TestRenameKeepsTheOldNameAsAnAlias(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")

	renamed := phone.updateEntity(entity.ID, jsonObject{"name": "Lighthouse"})
	after := phone.processNote(noteDate, renderParagraph("a", "Spent the morning on Harbor."))

	assert.Equal(t, []string{"Harbor"}, renamed.Aliases)
	require.Len(t, after.Mentions, 1)
	assert.Equal(t, entity.ID, after.Mentions[0].EntityID)
}

func TestRenamedEntityIsLinkedByItsNewName(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")
	phone.updateEntity(entity.ID, jsonObject{"name": "Lighthouse"})

	after := phone.processNote(noteDate, renderParagraph("a", "Spent the morning on Lighthouse."))

	require.Len(t, after.Mentions, 1)
	assert.Equal(t, entity.ID, after.Mentions[0].EntityID)
}

func TestAliasEditMadeBeforeARenameKeepsTheOldName(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")
	phone.updateEntity(entity.ID, jsonObject{"name": "Lighthouse"})

	edited := phone.updateEntity(entity.ID, jsonObject{"aliases": []string{"HB"}, "updatedAt": time.Now().Add(-time.Minute)})

	assert.ElementsMatch(t, []string{"Harbor", "HB"}, edited.Aliases)
}

func TestAliasEditMadeAfterARenameRemovesTheOldName(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")
	phone.updateEntity(entity.ID, jsonObject{"name": "Lighthouse"})

	edited := phone.updateEntity(entity.ID, jsonObject{"aliases": []string{"HB"}})

	assert.Equal(t, []string{"HB"}, edited.Aliases)
}

func TestOfflineAliasEditKeepsTheAliasesThatItsDeviceHadNotSeen(t *testing.T) {
	phone := startDevice(t)
	survivor := phone.createEntity("person", "Ana Ruiz")
	phone.updateEntity(survivor.ID, jsonObject{"aliases": []string{"AR", "Typo"}})
	phone.mergeEntity(phone.createEntity("person", "Annie").ID, survivor.ID)
	phone.updateEntity(survivor.ID, jsonObject{"name": "Ana Berg"})

	edited := phone.updateEntity(survivor.ID, jsonObject{"baseAliases": []string{"AR", "Typo"}, "aliases": []string{"AR", "Anita"}})

	assert.Equal(t, []string{"AR", "Annie", "Ana Ruiz", "Anita"}, edited.Aliases)
}

func TestAliasesAddedOnTwoDevicesAreBothKept(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")
	phone.updateEntity(entity.ID, jsonObject{"baseAliases": []string{}, "aliases": []string{"HB"}})

	edited := phone.updateEntity(entity.ID, jsonObject{
		"baseAliases": []string{}, "aliases": []string{"Port"}, "updatedAt": time.Now().Add(-time.Hour),
	})

	assert.Equal(t, []string{"HB", "Port"}, edited.Aliases)
}

func TestReplayedAliasEditDoesNotUndoALaterRemoval(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")
	addition := jsonObject{"baseAliases": []string{}, "aliases": []string{"HB"}, "updatedAt": time.Now().Add(-time.Minute)}
	phone.updateEntity(entity.ID, addition)
	phone.updateEntity(entity.ID, jsonObject{"baseAliases": []string{"HB"}, "aliases": []string{}})

	assert.Empty(t, phone.updateEntity(entity.ID, addition).Aliases)
}

func TestAliasCanBeRespelled(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("person", "Pepe")
	phone.updateEntity(entity.ID, jsonObject{"aliases": []string{"jose"}})

	edited := phone.updateEntity(entity.ID, jsonObject{"baseAliases": []string{"jose"}, "aliases": []string{"José"}})

	assert.Equal(t, []string{"José"}, edited.Aliases)
}

func TestRenameThatLosesToALaterOneBecomesAnAlias(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("project", "Harbor")
	phone.updateEntity(entity.ID, jsonObject{"name": "Lighthouse"})

	edited := phone.updateEntity(entity.ID, jsonObject{"name": "Beacon", "updatedAt": time.Now().Add(-time.Minute)})

	assert.Equal(t, []string{"Lighthouse", "Harbor", "Beacon"}, append([]string{edited.Name}, edited.Aliases...))
}

func TestOfflineEditOfAMergedEntityReachesItsSurvivor(t *testing.T) {
	phone := startDevice(t)
	merged, survivor := phone.createEntity("person", "Annie"), phone.createEntity("person", "Ana Ruiz")
	phone.mergeEntity(merged.ID, survivor.ID)

	edited := phone.updateEntity(merged.ID, jsonObject{"baseAliases": []string{}, "aliases": []string{"Anita"}})

	assert.Equal(t, survivor.ID, edited.ID)
	assert.Equal(t, []string{"Annie", "Anita"}, edited.Aliases)
}

func TestEditOfAMergedEntityKeepsWhatItsSurvivorIsDistinctFrom(t *testing.T) {
	phone := startDevice(t)
	merged, survivor := phone.createEntity("person", "Annie"), phone.createEntity("person", "Ana Ruiz")
	first, second := phone.createEntity("person", "Ana Berg"), phone.createEntity("person", "Annie Lee")
	phone.updateEntity(survivor.ID, jsonObject{"distinctIds": []uuid.UUID{first.ID}})
	phone.mergeEntity(merged.ID, survivor.ID)

	edited := phone.updateEntity(merged.ID, jsonObject{"distinctIds": []uuid.UUID{second.ID}})

	assert.Equal(t, []uuid.UUID{first.ID, second.ID}, edited.DistinctIds)
}

func TestMergeMovesMentionsAliasesAndTasksToTheSurvivor(t *testing.T) {
	phone := startDevice(t)
	merged, survivor := phone.createEntity("person", "Annie"), phone.createEntity("person", "Ana Ruiz")
	phone.createTask(jsonObject{"title": "Call", "personIds": []uuid.UUID{merged.ID, survivor.ID}})
	before := phone.processNote(noteDate, renderParagraph("a", "Had lunch with Annie."))

	survivor = phone.mergeEntity(merged.ID, survivor.ID)

	after := phone.pullChanges(before.Cursor)
	assert.Equal(t, []string{"Annie"}, survivor.Aliases)
	assert.Equal(t, []uuid.UUID{survivor.ID}, after.Tasks[0].PersonIds)
	assert.Equal(t, []openapi.Deletion{{Type: openapi.RecordTypeEntities, ID: merged.ID}}, after.Deletions)
	assert.Len(t, apitest.Decode[[]openapi.Mention](t, phone.Do(t, http.MethodGet, "/entities/"+survivor.ID.String()+"/mentions", nil)), 1)
}

func TestMergeSendsTheMovedMentionsToOtherDevices(t *testing.T) {
	phone := startDevice(t)
	merged, survivor := phone.createEntity("person", "Annie"), phone.createEntity("person", "Ana Ruiz")
	before := phone.processNote(noteDate, renderParagraph("a", "Had lunch with Annie."))

	phone.mergeEntity(merged.ID, survivor.ID)

	mentions := phone.pullChanges(before.Cursor).Mentions
	require.Len(t, mentions, 1)
	assert.Equal(t, survivor.ID, mentions[0].EntityID)
}

func TestOfflineLinkFollowsAChainOfMerges(t *testing.T) {
	phone := startDevice(t)
	first, second, third := phone.createEntity("person", "A"), phone.createEntity("person", "B"), phone.createEntity("person", "C")
	phone.mergeEntity(first.ID, second.ID)
	phone.mergeEntity(second.ID, third.ID)

	task := phone.createTask(jsonObject{"title": "Call", "personIds": []uuid.UUID{first.ID, uuid.New()}})

	assert.Equal(t, []uuid.UUID{third.ID}, task.PersonIds)
}

func TestOppositeMergesFromTwoDevicesLeaveOneEntity(t *testing.T) {
	phone := startDevice(t)
	first, second := phone.createEntity("person", "Ana"), phone.createEntity("person", "Ana Ruiz")
	phone.mergeEntity(first.ID, second.ID)

	survivor := phone.mergeEntity(second.ID, first.ID)

	assert.Equal(t, []openapi.Entity{survivor}, phone.pullChanges("").Entities)
}

func TestKindChangeMovesTheLinkToTheFittingTaskField(t *testing.T) {
	phone := startDevice(t)
	entity := phone.createEntity("person", "Harbor")
	phone.createTask(jsonObject{"title": "Plan", "personIds": []uuid.UUID{entity.ID}})

	phone.updateEntity(entity.ID, jsonObject{"kind": "project"})

	task := phone.pullChanges("").Tasks[0]
	assert.Empty(t, task.PersonIds)
	assert.Equal(t, entity.ID, task.ProjectID.MustGet())
}

func TestDeletedEntityLosesItsLinksAndIsNotRecreated(t *testing.T) {
	phone := startDevice(t)
	html := renderCheckbox("a", "Call Ana Ruiz", false)
	phone.deleteRecord("entities", phone.processNote(noteDate, html).Entities[0].ID)
	deleted := phone.pullChanges("")

	processed := phone.processNote(noteDate, html)

	for _, state := range []openapi.Changes{deleted, processed} {
		assert.Empty(t, state.Entities)
		assert.Empty(t, state.Mentions)
		assert.Empty(t, state.Tasks[0].PersonIds)
	}
}

func TestDeletedPersonIsNotRecreatedByFirstName(t *testing.T) {
	phone := startDevice(t)
	phone.deleteRecord("entities", phone.createEntity("person", "Ana Ruiz").ID)

	processed := phone.processNote(noteDate, renderParagraph("a", "Met Ana for lunch."))

	assert.Empty(t, processed.Entities)
}

func TestDeletingASentenceRemovesItsMentions(t *testing.T) {
	phone := startDevice(t)
	phone.createEntity("person", "Ana Ruiz")
	before := phone.processNote(noteDate, renderParagraph("a", "Met Ana Ruiz."))

	after := phone.processNote(noteDate, "")

	require.Len(t, before.Mentions, 1)
	assert.Equal(t, []openapi.Deletion{{Type: openapi.RecordTypeMentions, ID: before.Mentions[0].ID}}, after.Deletions)
}

func TestConcurrentJobsThatMeetOneNewNameCreateOneEntity(t *testing.T) {
	phone := startDevice(t)
	dates := []string{"2099-01-01", "2099-01-02", "2099-01-03", "2099-01-04"}

	var group sync.WaitGroup
	for _, date := range dates {
		group.Go(func() { newDevice(t, phone.Client).processNote(date, renderParagraph("a", "Met Ana Ruiz.")) })
	}
	group.Wait()

	after := phone.pullChanges("")
	assert.Len(t, after.Entities, 1)
	assert.Len(t, after.Mentions, len(dates))
}

func TestRenamingAPersonDoesNotReopenTheirTask(t *testing.T) {
	phone := startDevice(t)
	person := phone.createEntity("person", "Bob Stone")
	html := renderParagraph("a", "Met Bob Stone. I need to call him tomorrow.")
	task := phone.processNote(noteDate, html).Tasks[0]
	phone.updateTask(task.ID, jsonObject{"status": "done"})
	phone.updateEntity(person.ID, jsonObject{"name": "Robert Alan Winterbourne"})

	tasks := phone.processNote(noteDate, html).Tasks

	require.Len(t, tasks, 1)
	assert.Equal(t, openapi.TaskStatusDone, tasks[0].Status)
}
