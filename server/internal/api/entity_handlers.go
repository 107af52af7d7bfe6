package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

func (h *workspaceHandlers) ListEntities(
	ctx context.Context, request openapi.ListEntitiesRequestObject,
) (openapi.ListEntitiesResponseObject, error) {
	entities, err := h.workspace.ListEntities(ctx, getUserID(ctx), request.Params)
	return openapi.ListEntities200JSONResponse(model.ConvertAll(entities)), err
}

func (h *workspaceHandlers) CreateEntity(
	ctx context.Context, request openapi.CreateEntityRequestObject,
) (openapi.CreateEntityResponseObject, error) {
	entity, err := h.workspace.CreateEntity(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.CreateEntity200JSONResponse(entity.ToAPI()), err
}

func (h *workspaceHandlers) UpdateEntity(
	ctx context.Context, request openapi.UpdateEntityRequestObject,
) (openapi.UpdateEntityResponseObject, error) {
	entity, err := h.workspace.UpdateEntity(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.UpdateEntity200JSONResponse(entity.ToAPI()), err
}

func (h *workspaceHandlers) DeleteEntity(
	ctx context.Context, request openapi.DeleteEntityRequestObject,
) (openapi.DeleteEntityResponseObject, error) {
	return openapi.DeleteEntity204Response{}, h.workspace.DeleteEntity(ctx, getUserID(ctx), request.ID)
}

func (h *workspaceHandlers) MergeEntity(
	ctx context.Context, request openapi.MergeEntityRequestObject,
) (openapi.MergeEntityResponseObject, error) {
	survivor, err := h.workspace.MergeEntity(ctx, getUserID(ctx), request.ID, request.Body.TargetID)
	return openapi.MergeEntity200JSONResponse(survivor.ToAPI()), err
}

func (h *workspaceHandlers) ListMentions(
	ctx context.Context, request openapi.ListMentionsRequestObject,
) (openapi.ListMentionsResponseObject, error) {
	mentions, err := h.workspace.ListMentions(ctx, getUserID(ctx), request.ID, request.Params)
	return openapi.ListMentions200JSONResponse(model.ConvertAll(mentions)), err
}
