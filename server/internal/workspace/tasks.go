package workspace

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// The keys of a task's FieldTimes.
const (
	fieldTitle     = "title"
	fieldDueDate   = "dueDate"
	fieldUrgency   = "urgency"
	fieldProjectID = "projectId"
	fieldPersonIDs = "personIds"
	fieldStatus    = "status"
	// fieldRestored only marks a restored task as one that the user has touched.
	fieldRestored = "restored"
)

// ListTasks returns one page of tasks in id order.
func (s *Service) ListTasks(ctx context.Context, userID uuid.UUID, params openapi.ListTasksParams) ([]model.Task, error) {
	const columns = `id, title, due_date, urgency, project_id, person_ids, completed_at, source_type,
		source_id, source_date, source_block_id, source_offset_ms, source_text, created_at`
	return record.ListPage[model.Task](s.db.WithContext(ctx).Select(columns), userID, params.Limit, params.After)
}

// CreateTask adds a manual task, or returns the task that already has id.
func (s *Service) CreateTask(ctx context.Context, userID, id uuid.UUID, input openapi.NewTask) (task model.Task, err error) {
	if input.ReadDateFromTitleOn != nil && model.FromNullable(input.DueDate) == nil {
		parser, err := s.getParser()
		if err != nil {
			return task, err
		}
		input.DueDate = model.ToNullable(findDueDate(parser, input.Title, input.ReadDateFromTitleOn.Time))
	}
	err = s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeTasks, id), func(tx *database.Tx) error {
		now := s.now()
		task = model.Task{
			Record:  model.Record{UserID: userID, ID: id, Version: tx.Version},
			Urgency: openapi.UrgencyNormal, SourceType: openapi.SourceTypeManual,
			CreatedAt: model.ClampEditTime(input.UpdatedAt, now),
		}
		err := applyTaskPatch(tx, &task, openapi.TaskPatch{
			Title: &input.Title, DueDate: input.DueDate, Urgency: input.Urgency,
			ProjectID: input.ProjectID, PersonIds: input.PersonIds, UpdatedAt: input.UpdatedAt,
		}, now)
		if err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&task)
		if result.Error != nil {
			return fmt.Errorf("create task %s: %w", id, result.Error)
		}
		if result.RowsAffected > 0 {
			return nil
		}
		if task, err = record.Find[model.Task](tx.DB, openapi.RecordTypeTasks, userID, id); err != nil {
			return err
		}
		return database.ErrNoChange
	})
	return task, err
}

// UpdateTask applies patch. It revives a task that extraction removed: an edit beats that delete.
func (s *Service) UpdateTask(ctx context.Context, userID, id uuid.UUID, patch openapi.TaskPatch) (model.Task, error) {
	return s.changeTask(ctx, userID, id, func(tx *database.Tx, task *model.Task) error {
		if task.IsDismissed {
			return apperror.Deleted("task")
		}
		wasDone := task.IsDone()
		if err := applyTaskPatch(tx, task, patch, s.now()); err != nil {
			return err
		}
		if task.IsDone() != wasDone {
			if err := updateCheckbox(tx, *task); err != nil {
				return err
			}
		}
		return reviveTask(tx, task)
	})
}

// DeleteTask deletes a task, which extraction then does not recreate.
func (s *Service) DeleteTask(ctx context.Context, userID, id uuid.UUID) error {
	_, err := s.changeTask(ctx, userID, id, func(tx *database.Tx, task *model.Task) error {
		if task.IsDismissed {
			return database.ErrNoChange
		}
		task.IsDismissed, task.DeletedAt = true, newDeletedAt(s.now())
		return record.AddTombstones(tx, openapi.RecordTypeTasks, id)
	})
	return err
}

// RestoreTask undoes DeleteTask.
func (s *Service) RestoreTask(ctx context.Context, userID, id uuid.UUID) (model.Task, error) {
	return s.changeTask(ctx, userID, id, func(tx *database.Tx, task *model.Task) error {
		if !task.DeletedAt.Valid {
			return database.ErrNoChange
		}
		task.FieldTimes.Set(fieldRestored, s.now().UnixMilli())
		return reviveTask(tx, task)
	})
}

// changeTask loads a task, deleted or not, and saves it after change.
func (s *Service) changeTask(ctx context.Context, userID, id uuid.UUID, change func(*database.Tx, *model.Task) error) (task model.Task, err error) {
	err = s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeTasks, id), func(tx *database.Tx) error {
		if task, err = record.Find[model.Task](tx.Unscoped(), openapi.RecordTypeTasks, userID, id); err != nil {
			return err
		}
		if err := change(tx, &task); err != nil {
			return err
		}
		return updateEditableColumns(tx, task)
	})
	return task, err
}

// updateEditableColumns replaces record.Save on the path of every task edit, where an upsert costs more.
func updateEditableColumns(tx *database.Tx, task model.Task) error {
	err := tx.Exec(`UPDATE tasks SET version = ?, title = ?, due_date = ?, urgency = ?, project_id = ?, person_ids = ?,
		completed_at = ?, is_dismissed = ?, deleted_at = ?, field_times = ? WHERE user_id = ? AND id = ?`,
		tx.Version, task.Title, task.DueDate, task.Urgency, task.ProjectID, task.PersonIDs,
		task.CompletedAt, task.IsDismissed, task.DeletedAt, task.FieldTimes, tx.User.ID, task.ID).Error
	if err != nil {
		return fmt.Errorf("update task %s: %w", task.ID, err)
	}
	return nil
}

func reviveTask(tx *database.Tx, task *model.Task) error {
	if !task.DeletedAt.Valid {
		return nil
	}
	task.IsDismissed, task.DeletedAt = false, gorm.DeletedAt{}
	return record.RemoveTombstones(tx, openapi.RecordTypeTasks, task.ID)
}

func applyTaskPatch(tx *database.Tx, task *model.Task, patch openapi.TaskPatch, now time.Time) error {
	writer := model.NewFieldWriter(&task.FieldTimes, patch.UpdatedAt, now)
	if patch.Title != nil {
		title, err := record.CleanLine(fieldTitle, *patch.Title)
		if err != nil {
			return err
		}
		model.SetField(writer, fieldTitle, &task.Title, &title)
	}
	model.SetField(writer, fieldUrgency, &task.Urgency, patch.Urgency)
	if patch.DueDate.IsSpecified() && writer.ClaimField(fieldDueDate) {
		task.DueDate = nil
		if dueDate := model.FromNullable(patch.DueDate); dueDate != nil {
			task.DueDate = &dueDate.Time
		}
	}
	if patch.Status != nil {
		setStatus(task, writer, *patch.Status == openapi.TaskStatusDone)
	}
	return applyTaskLinks(tx, task, patch, writer)
}

func applyTaskLinks(tx *database.Tx, task *model.Task, patch openapi.TaskPatch, writer model.FieldWriter) (err error) {
	if patch.PersonIds != nil && writer.ClaimField(fieldPersonIDs) {
		if task.PersonIDs, err = resolveEntityIDs(tx, *patch.PersonIds); err != nil {
			return err
		}
	}
	if !patch.ProjectID.IsSpecified() || !writer.ClaimField(fieldProjectID) {
		return nil
	}
	task.ProjectID = nil
	if patch.ProjectID.IsNull() {
		return nil
	}
	projectIDs, err := resolveEntityIDs(tx, []uuid.UUID{patch.ProjectID.MustGet()})
	if len(projectIDs) > 0 {
		task.ProjectID = &projectIDs[0]
	}
	return err
}

func setStatus(task *model.Task, writer model.FieldWriter, isDone bool) {
	if !writer.ClaimField(fieldStatus) || isDone == task.IsDone() {
		return
	}
	task.CompletedAt = nil
	if isDone {
		task.CompletedAt = &writer.EditTime
	}
}

func newDeletedAt(now time.Time) gorm.DeletedAt {
	return gorm.DeletedAt{Time: now, Valid: true}
}
