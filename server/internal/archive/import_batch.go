package archive

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/notehtml"
	"daymark/server/internal/record"
	"daymark/server/internal/workspace"
)

const (
	maxSkippedFileCount = 1000
	// recentDayCount is the age up to which a note gives all of its tasks. An older one gives only those not yet due.
	recentDayCount = 7
)

// importBatch stores and processes the notes of files, and counts every file in progress.
func importBatch(tx *database.Tx, extractor *extract.Extractor, progress *model.Import, files []noteFile, now time.Time) error {
	notesByID, err := findNotes(tx, files)
	if err != nil {
		return err
	}
	var imported []*model.Note
	var links []linkedEntity
	for _, file := range files {
		id := model.GetNoteID(tx.User.ID, file.date)
		note := notesByID[id]
		if note == nil {
			note = &model.Note{Record: model.Record{ID: id}, Date: file.date}
			notesByID[id] = note
		}
		if reason := getSkipReason(file, note); reason != "" {
			if progress.SkippedCount++; progress.SkippedCount <= maxSkippedFileCount {
				progress.SkippedFiles = append(progress.SkippedFiles, openapi.SkippedFile{Path: file.path, Reason: reason})
			}
			continue
		}
		note.Content.HTML, note.UpdatedAt = file.html, now
		imported, links = append(imported, note), append(links, file.linkedEntities...)
		progress.ImportedCount++
	}
	if err := addLinkedEntities(tx, links, now); err != nil {
		return err
	}
	if err := processNotes(tx, extractor, imported, now); err != nil {
		return err
	}
	return record.Save(tx, imported...)
}

func findNotes(tx *database.Tx, files []noteFile) (map[uuid.UUID]*model.Note, error) {
	ids := make([]uuid.UUID, len(files))
	for index, file := range files {
		ids[index] = model.GetNoteID(tx.User.ID, file.date)
	}
	var notes []*model.Note
	if err := tx.Where("user_id = ? AND id = ANY(?)", tx.User.ID, record.NewIDArray(ids)).Find(&notes).Error; err != nil {
		return nil, fmt.Errorf("find existing notes: %w", err)
	}
	notesByID := make(map[uuid.UUID]*model.Note, len(files))
	for _, note := range notes {
		notesByID[note.ID] = note
	}
	return notesByID, nil
}

// getSkipReason returns "" if file can become the content of note, which must have no text.
func getSkipReason(file noteFile, note *model.Note) openapi.SkipReason {
	if file.skipReason != "" {
		return file.skipReason
	}
	if blocks, err := notehtml.ParseStored(note.Content.HTML); err == nil && !slices.ContainsFunc(blocks, notehtml.Block.HasText) {
		return ""
	}
	if file.isRepeatedDate {
		return openapi.SkipReasonDuplicateDate
	}
	return openapi.SkipReasonNoteExists
}

// addLinkedEntities creates the targets of the entity links in exported notes, under their original ids.
func addLinkedEntities(tx *database.Tx, links []linkedEntity, now time.Time) error {
	if len(links) == 0 {
		return nil
	}
	ids := make([]uuid.UUID, len(links))
	for index, link := range links {
		ids[index] = link.ID
	}
	var knownIDs []uuid.UUID
	err := tx.Unscoped().Model(&model.Entity{}).Where("user_id = ? AND id = ANY(?)", tx.User.ID, record.NewIDArray(ids)).Pluck("id", &knownIDs).Error
	if err != nil {
		return fmt.Errorf("find linked entities: %w", err)
	}
	for _, link := range links {
		if slices.Contains(knownIDs, link.ID) || !link.isValid() {
			continue
		}
		knownIDs = append(knownIDs, link.ID)
		_, err := workspace.AddEntity(tx, link.ID, openapi.NewEntity{Kind: link.Kind, Name: link.Name, UpdatedAt: now}, now)
		if err != nil && !errors.Is(err, database.ErrNoChange) && !apperror.HasCode(err, apperror.CodeDeleted) {
			return err
		}
	}
	return nil
}

func (l linkedEntity) isValid() bool {
	return l.Kind.Valid() && strings.TrimSpace(l.Name) != "" && !strings.ContainsRune(l.Name, 0) &&
		utf8.RuneCountInString(l.Name) <= workspace.MaxNameLength
}

func processNotes(tx *database.Tx, extractor *extract.Extractor, notes []*model.Note, now time.Time) error {
	location, err := tx.User.GetLocation()
	if err != nil {
		return err
	}
	today := model.GetLocalDate(now, location)
	var newSources []workspace.Source
	for _, note := range notes {
		source, err := workspace.NewNoteSource(tx.User, *note, now)
		if err != nil {
			return err
		}
		if note.Date.Before(today.AddDate(0, 0, -recentDayCount)) {
			source.MinDueDate = today
		}
		if note.ProcessedAt == nil {
			newSources = append(newSources, source)
		} else if _, err := workspace.ProcessSource(tx, extractor, source, now); err != nil {
			return err
		}
		note.ProcessState, note.ProcessedAt = openapi.ProcessStateDone, &now
	}
	return workspace.ProcessNewSources(tx, extractor, newSources, now)
}
