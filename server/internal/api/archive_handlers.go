package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/archive"
)

// multipartOverheadBytes allows for the boundaries and headers around an uploaded file.
const multipartOverheadBytes = 64 << 10

// exportResponse writes the zip while it is being built.
type exportResponse func(writer http.ResponseWriter) error

func (write exportResponse) VisitExportWorkspaceResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", `attachment; filename="daymark-export.zip"`)
	return write(writer)
}

func (h *workspaceHandlers) ExportWorkspace(
	ctx context.Context, _ openapi.ExportWorkspaceRequestObject,
) (openapi.ExportWorkspaceResponseObject, error) {
	user, err := h.users.GetUser(ctx, getUserID(ctx))
	return exportResponse(func(writer http.ResponseWriter) error {
		return h.archives.WriteExport(ctx, user, ToUser(user, h.dependencies.Now()), writer)
	}), err
}

func (h *workspaceHandlers) ImportNotes(
	ctx context.Context, request openapi.ImportNotesRequestObject,
) (openapi.ImportNotesResponseObject, error) {
	httpRequest, ok := ctx.Value(gin.ContextRequestKey).(*http.Request)
	if ok && httpRequest.ContentLength > archive.MaxArchiveBytes+multipartOverheadBytes {
		return nil, newBodyTooLargeError(archive.MaxArchiveBytes)
	}
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.archives.CreateImport(ctx, getUserID(ctx), request.ID, part)
	return openapi.ImportNotes202JSONResponse(result.ToAPI()), err
}
