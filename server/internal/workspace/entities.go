package workspace

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// The keys of an entity's FieldTimes.
const (
	fieldKind        = "kind"
	fieldName        = "name"
	fieldAliases     = "aliases"
	fieldDistinctIDs = "distinctIds"
)

// ListEntities returns one page of entities in id order.
func (s *Service) ListEntities(ctx context.Context, userID uuid.UUID, params openapi.ListEntitiesParams) ([]model.Entity, error) {
	return record.ListPage[model.Entity](s.db.WithContext(ctx), userID, params.Limit, params.After)
}

// ListMentions returns one page of an entity's mentions in id order.
func (s *Service) ListMentions(ctx context.Context, userID, entityID uuid.UUID, params openapi.ListMentionsParams) ([]model.Mention, error) {
	if _, err := record.Find[model.Entity](s.db.WithContext(ctx), openapi.RecordTypeEntities, userID, entityID); err != nil {
		return nil, err
	}
	return record.ListPage[model.Mention](s.db.WithContext(ctx).Where("entity_id = ?", entityID), userID, params.Limit, params.After)
}

// CreateEntity adds an entity. If one of that kind has the name, id becomes one of its merged ids.
func (s *Service) CreateEntity(ctx context.Context, userID, id uuid.UUID, input openapi.NewEntity) (entity model.Entity, err error) {
	err = s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeEntities, id), func(tx *database.Tx) error {
		entity, err = AddEntity(tx, id, input, s.now())
		return err
	})
	return entity, err
}

// AddEntity is CreateEntity inside a transaction. It returns database.ErrNoChange if id is known.
func AddEntity(tx *database.Tx, id uuid.UUID, input openapi.NewEntity, now time.Time) (model.Entity, error) {
	if existing, err := findSurvivor(tx, id); !apperror.HasCode(err, apperror.CodeNotFound) {
		return existing, cmp.Or(err, database.ErrNoChange)
	}
	created := model.Entity{Record: model.Record{ID: id}}
	name, err := record.CleanLine(fieldName, input.Name)
	if err != nil {
		return created, err
	}
	writer := model.NewFieldWriter(&created.FieldTimes, input.UpdatedAt, now)
	model.SetField(writer, fieldKind, &created.Kind, &input.Kind)
	model.SetField(writer, fieldName, &created.Name, &name)
	created.CreatedAt = writer.EditTime

	candidates, err := listEntitiesByWords(tx, []string{name})
	if err != nil {
		return created, err
	}
	for _, candidate := range candidates {
		if !candidate.DeletedAt.Valid && candidate.Kind == input.Kind && hasName(candidate, name) {
			err := mergeEntities(tx, &created, &candidate, now)
			return candidate, err
		}
	}
	err = saveEntities(tx, &created)
	return created, err
}

// UpdateEntity applies patch to the entity id, or to its survivor. A rename keeps the old name as an alias.
func (s *Service) UpdateEntity(ctx context.Context, userID, id uuid.UUID, patch openapi.EntityPatch) (entity model.Entity, err error) {
	err = s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeEntities, id), func(tx *database.Tx) error {
		if entity, err = findSurvivor(tx, id); err != nil {
			return err
		}
		if entity.ID != id {
			patch = rebasePatch(patch, entity)
		}
		writer := model.NewFieldWriter(&entity.FieldTimes, patch.UpdatedAt, s.now())
		if err := applyNames(&entity, patch, writer); err != nil {
			return err
		}
		if patch.DistinctIds != nil && writer.ClaimField(fieldDistinctIDs) {
			distinctIDs, err := resolveEntityIDs(tx, *patch.DistinctIds)
			if err != nil {
				return err
			}
			entity.DistinctIDs = removeIDs(distinctIDs, entity.ID)
		}
		previousKind := entity.Kind
		if model.SetField(writer, fieldKind, &entity.Kind, patch.Kind) && entity.Kind != previousKind {
			if err := relinkTasks(tx, entity.ID, &entity); err != nil {
				return err
			}
		}
		return saveEntities(tx, &entity)
	})
	return entity, err
}

// DeleteEntity deletes an entity and its mentions, and unlinks it from tasks.
func (s *Service) DeleteEntity(ctx context.Context, userID, id uuid.UUID) error {
	return s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeEntities, id), func(tx *database.Tx) error {
		entity, err := record.Find[model.Entity](tx.DB, openapi.RecordTypeEntities, userID, id)
		if apperror.HasCode(err, apperror.CodeDeleted) {
			return database.ErrNoChange
		}
		if err != nil {
			return err
		}
		entity.DeletedAt = newDeletedAt(s.now())
		if err := record.Save(tx, &entity); err != nil {
			return err
		}
		if err := record.DeleteWhere(tx, openapi.RecordTypeMentions, "entity_id = ?", id); err != nil {
			return err
		}
		return replaceEntity(tx, id, nil)
	})
}
