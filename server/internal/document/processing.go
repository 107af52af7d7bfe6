package document

import (
	"bytes"
	"context"
	"errors"
	"regexp"
	"strconv"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/notehtml"
	"daymark/server/internal/queue"
	"daymark/server/internal/record"
	"daymark/server/internal/workspace"
)

// ProcessJob reads a document's file, if it has an unread one, and extracts from its text.
var ProcessJob = queue.Kind{Name: "process_document", Queue: queue.Documents}

var (
	// A document is not always Markdown: plain text indents paragraphs, which Markdown reads as code.
	indentationPattern = regexp.MustCompile(`(?m)^[ \t]+`)
	bulletPattern      = regexp.MustCompile(`(?m)^[•◦▪] ?`)
)

// RequestProcessing runs ProcessJob again, and tries again to read a file that failed.
func (s *Service) RequestProcessing(ctx context.Context, userID, id uuid.UUID) (model.Document, error) {
	return s.modify(ctx, userID, id, func(tx *database.Tx, document *model.Document) error {
		document.Failure = nil
		return s.queueProcessing(tx, document)
	})
}

func (s *Service) queueProcessing(tx *database.Tx, document *model.Document) error {
	document.ProcessState = openapi.ProcessStatePending
	return s.Queue.Enqueue(tx, ProcessJob, document.ID)
}

// Process runs ProcessJob.
func (s *Service) Process(ctx context.Context, extractor *extract.Extractor, userID, id uuid.UUID) error {
	document, err := s.find(ctx, userID, id)
	if err == nil && hasUnreadFile(document) {
		err = s.readFile(ctx, document)
	}
	if err != nil {
		return record.IgnoreMissing(err)
	}
	_, err = s.modify(ctx, userID, id, func(tx *database.Tx, document *model.Document) error {
		if hasUnreadFile(*document) {
			return database.ErrNoChange // The file arrived meanwhile, and has queued another run.
		}
		source, err := buildSource(tx, *document)
		if err != nil {
			return err
		}
		document.ProcessState = openapi.ProcessStateDone
		if document.Failure != nil {
			document.ProcessState = openapi.ProcessStateFailed
		}
		_, err = workspace.ProcessSource(tx, extractor, source, s.Now())
		return err
	})
	return record.IgnoreMissing(err)
}

// MarkFailed shows the user that the last attempt of ProcessJob has failed.
func (s *Service) MarkFailed(ctx context.Context, userID, id uuid.UUID) error {
	_, err := s.modify(ctx, userID, id, func(_ *database.Tx, document *model.Document) error {
		document.ProcessState = openapi.ProcessStateFailed
		if hasUnreadFile(*document) {
			document.Failure = new(openapi.DocumentFailureProcessingError)
		}
		return nil
	})
	return record.IgnoreMissing(err)
}

func hasUnreadFile(document model.Document) bool {
	return document.File != nil && !document.IsFileRead && document.Failure == nil
}

// readFile puts the file's text below any text that the user has already given the document.
func (s *Service) readFile(ctx context.Context, unread model.Document) error {
	content, err := reader.ReadFile(ctx, s.Files.GetPath(unread.UserID, unread.GetFileName()), unread.File.MimeType)
	failure := classifyFailure(err)
	if err != nil && failure == nil {
		return err
	}
	_, err = s.modify(ctx, unread.UserID, unread.ID, func(_ *database.Tx, document *model.Document) error {
		if document.IsFileRead {
			return database.ErrNoChange
		}
		if text := appendText(document.Text, content.Text); isTooLong(text) {
			failure = new(openapi.DocumentFailureTooManyPages)
		} else {
			document.Text = text
		}
		document.IsFileRead, document.Failure = failure == nil, failure
		if content.Thumbnail == nil {
			return nil
		}
		document.File.HasThumbnail = true
		_, err := s.Files.Write(document.UserID, document.GetThumbnailName(), bytes.NewReader(content.Thumbnail), MaxFileBytes)
		return err
	})
	return err
}

// classifyFailure returns nil unless the file itself is the cause of err.
func classifyFailure(err error) *openapi.DocumentFailure {
	switch {
	case errors.Is(err, reader.ErrUnsupportedType):
		return new(openapi.DocumentFailureUnsupportedType)
	case errors.Is(err, reader.ErrUnreadable):
		return new(openapi.DocumentFailureUnreadable)
	case errors.Is(err, reader.ErrTooManyPixels):
		return new(openapi.DocumentFailureTooManyPixels)
	case errors.Is(err, reader.ErrTooLong):
		return new(openapi.DocumentFailureTooManyPages)
	default:
		return nil
	}
}

func buildSource(tx *database.Tx, document model.Document) (workspace.Source, error) {
	location, err := tx.User.GetLocation()
	if err != nil {
		return workspace.Source{}, err
	}
	markdown := bulletPattern.ReplaceAllString(indentationPattern.ReplaceAllString(document.Text, ""), "- ")
	parsed, err := notehtml.ParseMarkdown(reader.UnwrapLines(markdown))
	if err != nil {
		return workspace.Source{}, err
	}
	blocks, err := notehtml.ConvertForExtraction(parsed)
	if err != nil {
		return workspace.Source{}, err
	}
	// Text has no block ids of its own; positions are the same in every run.
	for index := range blocks {
		blocks[index].ID = "block-" + strconv.Itoa(index)
	}
	return workspace.Source{
		Type:       openapi.SourceTypeDocument,
		ID:         document.ID,
		Date:       model.GetLocalDate(document.CreatedAt, location),
		OccurredAt: document.CreatedAt,
		Blocks:     blocks,
	}, nil
}
