// Package document stores photos, shared items and canvases, and passes their text to extraction.
package document

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
	"daymark/server/internal/workspace"
)

const recordType = openapi.RecordTypeDocuments

// Service applies users' requests to their documents.
type Service struct {
	deps.Dependencies
}

// NewService returns a Service.
func NewService(dependencies deps.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// List returns one page of documents in id order.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params openapi.ListDocumentsParams) ([]model.Document, error) {
	return record.ListPage[model.Document](s.DB.WithContext(ctx), userID, params.Limit, params.After)
}

// Create stores a document; an existing id changes nothing.
func (s *Service) Create(ctx context.Context, userID, id uuid.UUID, input openapi.NewDocument) (model.Document, error) {
	return record.Create(ctx, s.DB, recordType, userID, id, func(tx *database.Tx, document *model.Document) error {
		document.Kind, document.ProcessState = input.Kind, openapi.ProcessStateIdle
		document.CreatedAt = model.ClampEditTime(input.UpdatedAt, s.Now())
		return s.applyPatch(tx, document, openapi.DocumentPatch{Title: &input.Title, Text: input.Text, UpdatedAt: input.UpdatedAt})
	})
}

// Update changes the title or the text. Changed text goes through extraction again.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, patch openapi.DocumentPatch) (model.Document, error) {
	return s.modify(ctx, userID, id, func(tx *database.Tx, document *model.Document) error {
		return s.applyPatch(tx, document, patch)
	})
}

// Delete removes a document with its file, strokes and mentions.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	err := s.DB.Write(ctx, userID, record.NewChange(recordType, id), func(tx *database.Tx) error {
		if err := record.Delete(tx, recordType, id); err != nil {
			return err
		}
		if err := record.DeleteWhere(tx, openapi.RecordTypeStrokes, "document_id = ?", id); err != nil {
			return err
		}
		return workspace.RemoveSource(tx, openapi.SourceTypeDocument, id)
	})
	if err != nil {
		return err
	}
	// A replay also gets here, so a failed removal is repeated.
	return s.Files.Remove(userID, model.Document{Record: model.Record{ID: id}}.GetDirectoryName())
}

func (s *Service) applyPatch(tx *database.Tx, document *model.Document, patch openapi.DocumentPatch) error {
	title, err := record.CleanOptionalLine("title", patch.Title)
	if err != nil {
		return err
	}
	writer := model.NewFieldWriter(&document.FieldTimes, patch.UpdatedAt, s.Now())
	model.SetField(writer, "title", &document.Title, title)
	if patch.Text == nil || !writer.ClaimField("text") {
		return nil
	}
	text := *patch.Text
	if patch.BaseText != nil {
		text = appendText(text, findUnseenLines(document.Text, *patch.BaseText, text))
	}
	if text == document.Text {
		return nil
	}
	if isTooLong(text) {
		return apperror.TooLarge("text and the stored lines that baseText lacks have more than %d characters", reader.MaxCharacterCount)
	}
	document.Text = text
	return s.queueProcessing(tx, document)
}

func (s *Service) find(ctx context.Context, userID, id uuid.UUID) (model.Document, error) {
	return record.Find[model.Document](s.DB.WithContext(ctx), recordType, userID, id)
}

// modify saves the document as change leaves it, unless change returns an error.
func (s *Service) modify(
	ctx context.Context, userID, id uuid.UUID, change func(*database.Tx, *model.Document) error,
) (model.Document, error) {
	return record.Modify(ctx, s.DB, recordType, userID, id, change)
}
