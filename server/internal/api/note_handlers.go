package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

func (h *workspaceHandlers) ListNotes(
	ctx context.Context, request openapi.ListNotesRequestObject,
) (openapi.ListNotesResponseObject, error) {
	notes, err := h.workspace.ListNotes(ctx, getUserID(ctx), request.Params)
	return openapi.ListNotes200JSONResponse(model.ConvertAll(notes)), err
}

func (h *workspaceHandlers) GetNote(
	ctx context.Context, request openapi.GetNoteRequestObject,
) (openapi.GetNoteResponseObject, error) {
	note, err := h.workspace.GetNote(ctx, getUserID(ctx), request.ID)
	return openapi.GetNote200JSONResponse(note.ToAPI()), err
}

func (h *workspaceHandlers) SaveNote(
	ctx context.Context, request openapi.SaveNoteRequestObject,
) (openapi.SaveNoteResponseObject, error) {
	note, err := h.workspace.SaveNote(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.SaveNote200JSONResponse(note.ToAPI()), err
}

func (h *workspaceHandlers) ProcessNote(
	ctx context.Context, request openapi.ProcessNoteRequestObject,
) (openapi.ProcessNoteResponseObject, error) {
	note, err := h.workspace.RequestProcessing(ctx, getUserID(ctx), request.ID)
	return openapi.ProcessNote202JSONResponse(note.ToAPI()), err
}
