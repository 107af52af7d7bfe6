package archive

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/queue"
	"daymark/server/internal/record"
)

// A batch is one transaction. Its limits bound how long the user's other writes wait.
const (
	maxBatchEntryCount = 100
	maxBatchBytes      = 200_000
)

// ImportJob imports one uploaded archive.
var ImportJob = queue.Kind{Name: "import_notes", Queue: queue.Documents}

func getArchiveName(importID uuid.UUID) string {
	return "imports/" + importID.String()
}

// CreateImport checks and stores the zip in content and queues its import. Repeating an id changes
// nothing, except that it starts a failed import again.
func (s *Service) CreateImport(ctx context.Context, userID, id uuid.UUID, content io.Reader) (result model.Import, err error) {
	staged, err := s.files.Stage(content, MaxArchiveBytes)
	if err != nil {
		return result, err
	}
	defer staged.Discard()
	entryCount := 0
	if err := useEntries(staged.Path, func(entries []entry) error { entryCount = len(entries); return nil }); err != nil {
		return result, err
	}
	err = s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeImports, id), func(tx *database.Tx) error {
		var exists bool
		if result, exists, err = record.FindOptional[model.Import](tx.DB, openapi.RecordTypeImports, userID, id); err != nil {
			return err
		}
		if exists && result.ProcessState != openapi.ProcessStateFailed {
			return database.ErrNoChange
		}
		result = model.Import{
			Record: model.Record{ID: id}, ProcessState: openapi.ProcessStatePending,
			TotalCount: entryCount, CreatedAt: s.now().UTC().Truncate(time.Millisecond),
		}
		if err := record.Save(tx, &result); err != nil {
			return err
		}
		if err := s.queue.Enqueue(tx, ImportJob, id); err != nil {
			return err
		}
		return staged.Commit(userID, getArchiveName(id))
	})
	return result, err
}

// RunImport runs ImportJob. Each batch commits with its counts, so another attempt resumes after it.
func (s *Service) RunImport(ctx context.Context, extractor *extract.Extractor, userID, id uuid.UUID) error {
	progress, err := record.Find[model.Import](s.db.WithContext(ctx), openapi.RecordTypeImports, userID, id)
	if err == nil && progress.ProcessState == openapi.ProcessStatePending {
		err = useEntries(s.files.GetPath(userID, getArchiveName(id)), func(entries []entry) error {
			return s.importEntries(ctx, extractor, progress, entries)
		})
	}
	if err := record.IgnoreMissing(err); err != nil {
		return err
	}
	return s.files.Remove(userID, getArchiveName(id))
}

func (s *Service) importEntries(ctx context.Context, extractor *extract.Extractor, progress model.Import, entries []entry) (err error) {
	for err == nil && progress.ProcessState == openapi.ProcessStatePending {
		startIndex := progress.GetHandledCount()
		files := readBatch(entries[startIndex:])
		progress, err = record.Modify(ctx, s.db, openapi.RecordTypeImports, progress.UserID, progress.ID,
			func(tx *database.Tx, stored *model.Import) error {
				if stored.GetHandledCount() != startIndex {
					return database.ErrNoChange
				}
				if startIndex+len(files) == len(entries) {
					stored.ProcessState = openapi.ProcessStateDone
				}
				return importBatch(tx, extractor, stored, files, s.now())
			})
	}
	return err
}

func readBatch(entries []entry) []noteFile {
	var files []noteFile
	for byteCount := 0; len(files) < min(len(entries), maxBatchEntryCount) && byteCount < maxBatchBytes; {
		file := readNoteFile(entries[len(files)])
		files, byteCount = append(files, file), byteCount+len(file.html)
	}
	return files
}

// MarkImportFailed records that every attempt of ImportJob has failed. The notes imported so far stay.
func (s *Service) MarkImportFailed(ctx context.Context, userID, id uuid.UUID) error {
	_, err := record.Modify(ctx, s.db, openapi.RecordTypeImports, userID, id, func(_ *database.Tx, stored *model.Import) error {
		if stored.ProcessState != openapi.ProcessStatePending {
			return database.ErrNoChange
		}
		stored.ProcessState = openapi.ProcessStateFailed
		return s.files.Remove(userID, getArchiveName(id))
	})
	return record.IgnoreMissing(err)
}
