package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

func (h *mediaHandlers) ListDocuments(
	ctx context.Context, request openapi.ListDocumentsRequestObject,
) (openapi.ListDocumentsResponseObject, error) {
	documents, err := h.documents.List(ctx, getUserID(ctx), request.Params)
	return openapi.ListDocuments200JSONResponse(model.ConvertAll(documents)), err
}

func (h *mediaHandlers) CreateDocument(
	ctx context.Context, request openapi.CreateDocumentRequestObject,
) (openapi.CreateDocumentResponseObject, error) {
	document, err := h.documents.Create(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.CreateDocument200JSONResponse(document.ToAPI()), err
}

func (h *mediaHandlers) UpdateDocument(
	ctx context.Context, request openapi.UpdateDocumentRequestObject,
) (openapi.UpdateDocumentResponseObject, error) {
	document, err := h.documents.Update(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.UpdateDocument200JSONResponse(document.ToAPI()), err
}

func (h *mediaHandlers) DeleteDocument(
	ctx context.Context, request openapi.DeleteDocumentRequestObject,
) (openapi.DeleteDocumentResponseObject, error) {
	return openapi.DeleteDocument204Response{}, h.documents.Delete(ctx, getUserID(ctx), request.ID)
}

func (h *mediaHandlers) UploadDocumentFile(
	ctx context.Context, request openapi.UploadDocumentFileRequestObject,
) (openapi.UploadDocumentFileResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	document, err := h.documents.StoreFile(ctx, getUserID(ctx), request.ID, part.FileName(), part)
	return openapi.UploadDocumentFile202JSONResponse(document.ToAPI()), err
}

func (h *mediaHandlers) GetDocumentFile(
	ctx context.Context, request openapi.GetDocumentFileRequestObject,
) (openapi.GetDocumentFileResponseObject, error) {
	download, err := h.documents.FindFile(ctx, getUserID(ctx), request.ID)
	return newDownloadResponse(ctx, download), err
}

func (h *mediaHandlers) GetDocumentThumbnail(
	ctx context.Context, request openapi.GetDocumentThumbnailRequestObject,
) (openapi.GetDocumentThumbnailResponseObject, error) {
	download, err := h.documents.FindThumbnail(ctx, getUserID(ctx), request.ID)
	return newDownloadResponse(ctx, download), err
}

func (h *mediaHandlers) ProcessDocument(
	ctx context.Context, request openapi.ProcessDocumentRequestObject,
) (openapi.ProcessDocumentResponseObject, error) {
	document, err := h.documents.RequestProcessing(ctx, getUserID(ctx), request.ID)
	return openapi.ProcessDocument202JSONResponse(document.ToAPI()), err
}

func (h *mediaHandlers) ChangeStrokes(
	ctx context.Context, request openapi.ChangeStrokesRequestObject,
) (openapi.ChangeStrokesResponseObject, error) {
	return openapi.ChangeStrokes204Response{}, h.documents.ChangeStrokes(ctx, getUserID(ctx), request.ID, *request.Body)
}
