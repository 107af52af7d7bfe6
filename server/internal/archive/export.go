package archive

import (
	"archive/zip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
	"daymark/server/internal/storage"
)

const (
	exportPageSize = 200
	dataDirectory  = "data"
	accountPath    = dataDirectory + "/account.json"
)

// exporter reads page by page without a transaction, so a slow download holds no connection.
type exporter struct {
	db       *gorm.DB
	files    *storage.Store
	userID   uuid.UUID
	location *time.Location
	now      time.Time
	output   *zip.Writer
}

// WriteExport streams the workspace of user to output as a zip. account becomes data/account.json.
func (s *Service) WriteExport(ctx context.Context, user model.User, account openapi.User, output io.Writer) error {
	location, err := user.GetLocation()
	if err != nil {
		return err
	}
	e := &exporter{db: s.db.WithContext(ctx), files: s.files, userID: user.ID, location: location, now: s.now().In(location), output: zip.NewWriter(output)}
	if err := e.writeJSON(accountPath, account); err != nil {
		return err
	}
	for _, writeSection := range []func(*exporter) error{
		(*exporter).writeNotes, (*exporter).writeMeetings, (*exporter).writeDocuments,
		newTableWriter[model.Task](openapi.RecordTypeTasks),
		newTableWriter[model.Entity](openapi.RecordTypeEntities),
		newTableWriter[model.Mention](openapi.RecordTypeMentions),
		newTableWriter[model.Meeting](openapi.RecordTypeMeetings),
		newTableWriter[model.Transcript](openapi.RecordTypeTranscripts),
		newTableWriter[model.Document](openapi.RecordTypeDocuments),
		newTableWriter[model.Stroke](openapi.RecordTypeStrokes),
		newTableWriter[model.Digest](openapi.RecordTypeDigests),
	} {
		if err := writeSection(e); err != nil {
			return fmt.Errorf("export the workspace of user %s: %w", user.ID, err)
		}
	}
	return e.output.Close()
}

type exportedRow interface{ GetID() uuid.UUID }

func visitPages[Row exportedRow](e *exporter, visit func(rows []Row) error) error {
	for afterID := (*uuid.UUID)(nil); ; {
		rows, err := record.ListPage[Row](e.db, e.userID, new(exportPageSize), afterID)
		if err != nil || len(rows) == 0 {
			return err
		}
		if err := visit(rows); err != nil || len(rows) < exportPageSize {
			return err
		}
		afterID = new(rows[len(rows)-1].GetID())
	}
}

func visitRows[Row exportedRow](e *exporter, visit func(row Row) error) error {
	return visitPages(e, func(rows []Row) error {
		for _, row := range rows {
			if err := visit(row); err != nil {
				return err
			}
		}
		return nil
	})
}

// newTableWriter returns a function that writes a table as a JSON array, one record on each line.
func newTableWriter[Row interface {
	exportedRow
	ToAPI() Result
}, Result any](table openapi.RecordType) func(*exporter) error {
	return func(e *exporter) error {
		writer, err := e.createEntry(dataDirectory+"/"+string(table)+".json", zip.Deflate)
		if err != nil {
			return err
		}
		if _, err := io.WriteString(writer, "["); err != nil {
			return err
		}
		separator := "\n"
		err = visitRows(e, func(row Row) error {
			encoded, err := json.Marshal(row.ToAPI())
			if err == nil {
				_, err = fmt.Fprintf(writer, "%s%s", separator, encoded)
			}
			separator = ",\n"
			return err
		})
		if err == nil {
			_, err = io.WriteString(writer, "\n]\n")
		}
		return err
	}
}

func (e *exporter) createEntry(name string, method uint16) (io.Writer, error) {
	return e.output.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: e.now})
}

func (e *exporter) writeText(name, text string) error {
	writer, err := e.createEntry(name, zip.Deflate)
	if err == nil {
		_, err = io.WriteString(writer, text)
	}
	return err
}

func (e *exporter) writeJSON(name string, value any) error {
	writer, err := e.createEntry(name, zip.Deflate)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(writer)
	encoder.SetEscapeHTML(false)
	encoder.SetIndent("", "  ")
	return encoder.Encode(value)
}

// copyStoredFile leaves out a file whose record was deleted during the export.
func (e *exporter) copyStoredFile(name, storedName string) error {
	file, err := e.files.Open(e.userID, storedName)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	writer, err := e.createEntry(name, zip.Store)
	if err == nil {
		_, err = io.Copy(writer, file)
	}
	return errors.Join(err, file.Close())
}
