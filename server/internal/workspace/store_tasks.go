package workspace

import (
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// storeTasks updates the stored tasks of source that extracted matches, adds the others, and removes
// each stored task that has lost its sentence unless the user has touched it.
func storeTasks(tx *database.Tx, source Source, extracted []*model.Task, now time.Time) error {
	stored, isCheckedTitle, err := listMatchableTasks(tx, source)
	if err != nil {
		return err
	}
	matches, unmatched := matchTasks(stored, extracted)

	var changed []*model.Task
	var revivedIDs, removedIDs []uuid.UUID
	for _, task := range extracted {
		previous := matches[task]
		if previous == nil {
			if !isCheckedTitle[extract.NormalizeTitle(task.Title)] {
				changed = append(changed, task)
			}
			continue
		}
		updated := applyExtraction(*previous, *task)
		if previous.DeletedAt.Valid && !previous.IsDismissed {
			updated.DeletedAt, revivedIDs = gorm.DeletedAt{}, append(revivedIDs, previous.ID)
		}
		if !reflect.DeepEqual(updated, *previous) {
			changed = append(changed, &updated)
		}
	}
	for _, task := range unmatched {
		if len(task.FieldTimes) == 0 && !task.DeletedAt.Valid {
			task.DeletedAt = newDeletedAt(now)
			changed, removedIDs = append(changed, task), append(removedIDs, task.ID)
		}
	}
	if err := record.Save(tx, changed...); err != nil {
		return err
	}
	if err := record.RemoveTombstones(tx, openapi.RecordTypeTasks, revivedIDs...); err != nil {
		return err
	}
	return record.AddTombstones(tx, openapi.RecordTypeTasks, removedIDs...)
}

// listMatchableTasks omits the done tasks of checked boxes: the extractor reports none there, and they
// stay. isCheckedTitle holds their normalised titles, which another sentence must not add again.
func listMatchableTasks(tx *database.Tx, source Source) (matchable []*model.Task, isCheckedTitle map[string]bool, err error) {
	var tasks []*model.Task
	err = selectBySource(tx, source.Type, source.ID).Order("deleted_at NULLS FIRST, created_at, id").Find(&tasks).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list tasks of %s %s: %w", source.Type, source.ID, err)
	}
	isChecked := map[string]bool{}
	for _, block := range source.Blocks {
		isChecked[block.ID] = block.IsChecked
	}
	isCheckedTitle = map[string]bool{}
	for _, task := range tasks {
		if task.IsDone() && task.SourceBlockID != nil && isChecked[*task.SourceBlockID] {
			isCheckedTitle[extract.NormalizeTitle(task.ExtractedTitle)] = true
		} else {
			matchable = append(matchable, task)
		}
	}
	return matchable, isCheckedTitle, nil
}

// convertTasks returns one unsaved task for each normalised title. A checkbox takes precedence.
func convertTasks(atlas *atlas, source Source, found []extract.Task, now time.Time) []*model.Task {
	var tasks []*model.Task
	indexesByTitle := map[string]int{}
	for _, foundTask := range found {
		// Distinct creation times keep the tasks of one source in the order of its text.
		task := convertTask(atlas, source, foundTask, now.Add(time.Duration(len(tasks))*time.Millisecond))
		if !source.MinDueDate.IsZero() && (task.DueDate == nil || task.DueDate.Before(source.MinDueDate)) {
			continue
		}
		key := extract.NormalizeTitle(task.Title)
		if index, isRepeated := indexesByTitle[key]; !isRepeated {
			indexesByTitle[key], tasks = len(tasks), append(tasks, task)
		} else if task.IsCheckbox && !tasks[index].IsCheckbox {
			tasks[index] = task
		}
	}
	return tasks
}

func convertTask(atlas *atlas, source Source, found extract.Task, createdAt time.Time) *model.Task {
	title := cutExcerpt(found.Title, "")
	task := &model.Task{
		Record: model.Record{ID: uuid.New()}, Title: title, ExtractedTitle: title,
		Urgency: openapi.Urgency(found.Urgency), PersonIDs: model.List[uuid.UUID]{}, IsCheckbox: found.IsCheckbox,
		SourceType: source.Type, SourceID: &source.ID, SourceDate: &source.Date, SourceText: new(cutExcerpt(found.Sentence, "")),
		CreatedAt: createdAt,
	}
	task.SourceBlockID, task.SourceOffsetMs = source.GetEvidence(found.BlockID)
	if dueDate, err := time.Parse(time.DateOnly, found.DueDate); err == nil {
		task.DueDate = &dueDate
	}
	for _, person := range found.People {
		if entity, isLive := atlas.findEntity(person); isLive && entity.Kind != openapi.EntityKindProject {
			task.PersonIDs = appendUnique(task.PersonIDs, entity.ID)
		}
	}
	if found.Project != nil {
		if entity, isLive := atlas.findEntity(*found.Project); isLive && entity.Kind != openapi.EntityKindPerson {
			task.ProjectID = &entity.ID
		}
	}
	return task
}

// applyExtraction returns task with the evidence of extracted, and its fields that the user has not edited.
func applyExtraction(task, extracted model.Task) model.Task {
	copyUneditedField(task.FieldTimes, fieldTitle, &task.Title, extracted.Title)
	copyUneditedField(task.FieldTimes, fieldDueDate, &task.DueDate, extracted.DueDate)
	copyUneditedField(task.FieldTimes, fieldUrgency, &task.Urgency, extracted.Urgency)
	copyUneditedField(task.FieldTimes, fieldProjectID, &task.ProjectID, extracted.ProjectID)
	copyUneditedField(task.FieldTimes, fieldPersonIDs, &task.PersonIDs, extracted.PersonIDs)
	task.ExtractedTitle, task.IsCheckbox = extracted.ExtractedTitle, extracted.IsCheckbox
	task.SourceBlockID, task.SourceOffsetMs, task.SourceText = extracted.SourceBlockID, extracted.SourceOffsetMs, extracted.SourceText
	return task
}

func copyUneditedField[T any](times model.FieldTimes, field string, target *T, value T) {
	if _, isEdited := times[field]; !isEdited {
		*target = value
	}
}
