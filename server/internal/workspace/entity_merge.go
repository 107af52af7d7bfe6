package workspace

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// MergeEntity merges the entity id into targetID and returns the survivor. Either id may be a merged one.
func (s *Service) MergeEntity(ctx context.Context, userID, id, targetID uuid.UUID) (survivor model.Entity, err error) {
	err = s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeEntities, id), func(tx *database.Tx) error {
		merged, err := findSurvivor(tx, id)
		if err != nil {
			return err
		}
		if survivor, err = findSurvivor(tx, targetID); err != nil {
			return err
		}
		if id == targetID {
			return apperror.Invalid("targetId must differ from id")
		}
		if merged.ID == survivor.ID {
			return database.ErrNoChange
		}
		return mergeEntities(tx, &merged, &survivor, s.now())
	})
	return survivor, err
}

// findSurvivor is record.Find for an id that may have been merged.
func findSurvivor(tx *database.Tx, id uuid.UUID) (model.Entity, error) {
	entitiesByID, err := findLiveEntities(tx, []uuid.UUID{id})
	if entity, exists := entitiesByID[id]; exists || err != nil {
		return entity, err
	}
	return record.Find[model.Entity](tx.DB, openapi.RecordTypeEntities, tx.User.ID, id)
}

// rebasePatch keeps the lists in a patch of a merged entity from replacing those of survivor, which its device had not seen.
func rebasePatch(patch openapi.EntityPatch, survivor model.Entity) openapi.EntityPatch {
	if patch.BaseAliases == nil {
		patch.BaseAliases = &[]string{}
	}
	if patch.DistinctIds != nil {
		patch.DistinctIds = new(slices.Concat([]uuid.UUID(survivor.DistinctIDs), *patch.DistinctIds))
	}
	return patch
}

func mergeEntities(tx *database.Tx, merged, survivor *model.Entity, now time.Time) error {
	addAliases(survivor, merged.ListNames()...)
	survivor.MergedIDs = append(append(survivor.MergedIDs, merged.ID), merged.MergedIDs...)
	survivor.DistinctIDs = removeIDs(appendUnique(survivor.DistinctIDs, merged.DistinctIDs...), merged.ID, survivor.ID)
	merged.SurvivorID, merged.DeletedAt = &survivor.ID, newDeletedAt(now)
	if err := saveEntities(tx, merged, survivor); err != nil {
		return err
	}
	err := tx.Exec("UPDATE entities SET survivor_id = ? WHERE user_id = ? AND id = ANY(?)",
		survivor.ID, tx.User.ID, record.NewIDArray(merged.MergedIDs)).Error
	if err == nil {
		err = tx.Exec("UPDATE mentions SET entity_id = ?, version = ? WHERE user_id = ? AND entity_id = ?",
			survivor.ID, tx.Version, tx.User.ID, merged.ID).Error
	}
	if err != nil {
		return fmt.Errorf("merge entity %s into %s: %w", merged.ID, survivor.ID, err)
	}
	return replaceEntity(tx, merged.ID, survivor)
}

// replaceEntity reports id as deleted, and points every link to it at replacement, which may be nil.
func replaceEntity(tx *database.Tx, id uuid.UUID, replacement *model.Entity) error {
	if err := record.AddTombstones(tx, openapi.RecordTypeEntities, id); err != nil {
		return err
	}
	var entities []*model.Entity
	if err := tx.Where("user_id = ? AND distinct_ids @> ?", tx.User.ID, model.List[uuid.UUID]{id}).Find(&entities).Error; err != nil {
		return fmt.Errorf("list entities distinct from %s: %w", id, err)
	}
	for _, entity := range entities {
		entity.DistinctIDs = removeIDs(entity.DistinctIDs, id)
		if replacement != nil {
			entity.DistinctIDs = appendUnique(entity.DistinctIDs, replacement.ID)
		}
	}
	if err := record.Save(tx, entities...); err != nil {
		return err
	}
	return relinkTasks(tx, id, replacement)
}

// relinkTasks covers deleted tasks too, because they can be restored.
func relinkTasks(tx *database.Tx, id uuid.UUID, replacement *model.Entity) error {
	var tasks []*model.Task
	err := tx.Unscoped().Where("user_id = ? AND (project_id = ? OR person_ids <> '[]' AND person_ids @> ?)",
		tx.User.ID, id, model.List[uuid.UUID]{id}).Find(&tasks).Error
	if err != nil {
		return fmt.Errorf("list tasks of entity %s: %w", id, err)
	}
	for _, task := range tasks {
		relinkTask(task, id, replacement)
	}
	return record.Save(tx, tasks...)
}

// relinkTask puts replacement in the field that fits its kind. An organization takes the field that id had.
func relinkTask(task *model.Task, id uuid.UUID, replacement *model.Entity) {
	wasPerson := slices.Contains(task.PersonIDs, id)
	task.PersonIDs = removeIDs(task.PersonIDs, id)
	if task.ProjectID != nil && *task.ProjectID == id {
		task.ProjectID = nil
	}
	switch {
	case replacement == nil:
	case replacement.Kind == openapi.EntityKindPerson, replacement.Kind == openapi.EntityKindOrganization && wasPerson:
		task.PersonIDs = appendUnique(task.PersonIDs, replacement.ID)
	case task.ProjectID == nil:
		task.ProjectID = &replacement.ID
	}
}
