package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

func (h *workspaceHandlers) ListDigests(
	ctx context.Context, request openapi.ListDigestsRequestObject,
) (openapi.ListDigestsResponseObject, error) {
	digests, err := h.digests.ListDigests(ctx, getUserID(ctx), request.Params)
	return openapi.ListDigests200JSONResponse(model.ConvertAll(digests)), err
}

func (h *workspaceHandlers) CreateDigest(
	ctx context.Context, request openapi.CreateDigestRequestObject,
) (openapi.CreateDigestResponseObject, error) {
	digest, err := h.digests.CreateDigest(ctx, getUserID(ctx), *request.Body)
	return openapi.CreateDigest202JSONResponse(digest.ToAPI()), err
}

func (h *workspaceHandlers) DeleteDigest(
	ctx context.Context, request openapi.DeleteDigestRequestObject,
) (openapi.DeleteDigestResponseObject, error) {
	return openapi.DeleteDigest204Response{}, h.digests.DeleteDigest(ctx, getUserID(ctx), request.ID)
}
