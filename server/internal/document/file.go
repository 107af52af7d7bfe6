package document

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"io"
	"net/url"
	"os"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/model"
	"daymark/server/internal/storage"
)

const (
	// MaxFileBytes is the size limit of a document's file.
	MaxFileBytes      = 50 << 20
	maxFileNameLength = 200
)

// StoreFile keeps a document's file and queues the reading of its text.
// Once the document has a file, another upload changes nothing.
func (s *Service) StoreFile(ctx context.Context, userID, id uuid.UUID, fileName string, content io.Reader) (model.Document, error) {
	if _, err := s.find(ctx, userID, id); err != nil {
		return model.Document{}, err
	}
	staged, err := s.Files.Stage(content, MaxFileBytes)
	if err != nil {
		return model.Document{}, err
	}
	defer staged.Discard()
	mimeType, err := reader.DetectMimeType(staged.Path)
	if err != nil {
		return model.Document{}, err
	}
	if strings.HasPrefix(mimeType, "image/") {
		if staged, err = s.stageWithoutLocation(staged.Path); err != nil {
			return model.Document{}, err
		}
		defer staged.Discard()
	}
	return s.modify(ctx, userID, id, func(tx *database.Tx, document *model.Document) error {
		if document.File != nil {
			return database.ErrNoChange
		}
		document.File = &openapi.DocumentFile{Name: cleanFileName(fileName), MimeType: mimeType, ByteCount: staged.ByteCount}
		if err := s.queueProcessing(tx, document); err != nil {
			return err
		}
		return staged.Commit(userID, document.GetFileName())
	})
}

// FindFile returns the stored file of a document.
func (s *Service) FindFile(ctx context.Context, userID, id uuid.UUID) (storage.Download, error) {
	document, err := s.find(ctx, userID, id)
	if err != nil {
		return storage.Download{}, err
	}
	if document.File == nil {
		return storage.Download{}, apperror.NotFound("file")
	}
	return storage.Download{
		Path:        s.Files.GetPath(userID, document.GetFileName()),
		ContentType: document.File.MimeType,
		FileName:    document.File.Name,
	}, nil
}

// FindThumbnail returns the thumbnail of a document's image or first page.
func (s *Service) FindThumbnail(ctx context.Context, userID, id uuid.UUID) (storage.Download, error) {
	document, err := s.find(ctx, userID, id)
	if err != nil {
		return storage.Download{}, err
	}
	if document.File == nil || !document.File.HasThumbnail {
		return storage.Download{}, apperror.NotFound("thumbnail")
	}
	return storage.Download{Path: s.Files.GetPath(userID, document.GetThumbnailName()), ContentType: "image/jpeg"}, nil
}

func (s *Service) stageWithoutLocation(imagePath string) (*storage.StagedFile, error) {
	data, err := os.ReadFile(imagePath)
	if err != nil {
		return nil, fmt.Errorf("read uploaded image: %w", err)
	}
	return s.Files.Stage(bytes.NewReader(reader.StripLocation(data)), MaxFileBytes)
}

// cleanFileName returns one path element. Devices percent-encode the name in the multipart header.
func cleanFileName(fileName string) string {
	if decoded, err := url.PathUnescape(fileName); err == nil {
		fileName = decoded
	}
	characters := []rune(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || character == '/' || character == '\\' {
			return '_'
		}
		return character
	}, fileName))
	// The end of a long name is kept, because it holds the extension.
	characters = characters[max(0, len(characters)-maxFileNameLength):]
	return cmp.Or(strings.Trim(string(characters), ". "), "file")
}
