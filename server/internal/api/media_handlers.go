package api

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"mime"
	"mime/multipart"
	"net/http"
	"os"
	"time"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/apperror"
	"daymark/server/internal/deps"
	"daymark/server/internal/document"
	"daymark/server/internal/meeting"
	"daymark/server/internal/storage"
)

// mediaHandlers serves meetings and documents.
type mediaHandlers struct {
	meetings  *meeting.Service
	documents *document.Service
}

func newMediaHandlers(dependencies deps.Dependencies) *mediaHandlers {
	return &mediaHandlers{
		meetings:  meeting.NewService(dependencies),
		documents: document.NewService(dependencies),
	}
}

// findFilePart advances body to the part named "file", which the caller streams.
func findFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, errors.Join(err, apperror.Invalid(`the body has no multipart part named "file"`))
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// downloadResponse sends a stored file, with support for range requests.
type downloadResponse struct {
	storage.Download
	request *http.Request
}

func newDownloadResponse(ctx context.Context, download storage.Download) downloadResponse {
	request, _ := ctx.Value(gin.ContextRequestKey).(*http.Request)
	return downloadResponse{Download: download, request: request}
}

func (r downloadResponse) VisitGetMeetingAudioResponse(writer http.ResponseWriter) error {
	return r.serveFile(writer)
}

func (r downloadResponse) VisitGetDocumentFileResponse(writer http.ResponseWriter) error {
	return r.serveFile(writer)
}

func (r downloadResponse) VisitGetDocumentThumbnailResponse(writer http.ResponseWriter) error {
	return r.serveFile(writer)
}

func (r downloadResponse) serveFile(writer http.ResponseWriter) error {
	file, err := os.Open(r.Path)
	if errors.Is(err, fs.ErrNotExist) {
		return apperror.NotFound("file")
	}
	if err != nil {
		return fmt.Errorf("open stored file: %w", err)
	}
	defer func() { _ = file.Close() }() // Closing a file that was only read loses nothing.
	writer.Header().Set("Content-Type", r.ContentType)
	if r.FileName != "" {
		writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.FileName}))
	}
	http.ServeContent(writer, r.request, "", time.Time{}, file)
	return nil
}
