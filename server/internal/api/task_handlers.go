package api

import (
	"context"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

func (h *workspaceHandlers) ListTasks(
	ctx context.Context, request openapi.ListTasksRequestObject,
) (openapi.ListTasksResponseObject, error) {
	tasks, err := h.workspace.ListTasks(ctx, getUserID(ctx), request.Params)
	return openapi.ListTasks200JSONResponse(model.ConvertAll(tasks)), err
}

func (h *workspaceHandlers) CreateTask(
	ctx context.Context, request openapi.CreateTaskRequestObject,
) (openapi.CreateTaskResponseObject, error) {
	task, err := h.workspace.CreateTask(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.CreateTask200JSONResponse(task.ToAPI()), err
}

func (h *workspaceHandlers) UpdateTask(
	ctx context.Context, request openapi.UpdateTaskRequestObject,
) (openapi.UpdateTaskResponseObject, error) {
	task, err := h.workspace.UpdateTask(ctx, getUserID(ctx), request.ID, *request.Body)
	return openapi.UpdateTask200JSONResponse(task.ToAPI()), err
}

func (h *workspaceHandlers) DeleteTask(
	ctx context.Context, request openapi.DeleteTaskRequestObject,
) (openapi.DeleteTaskResponseObject, error) {
	return openapi.DeleteTask204Response{}, h.workspace.DeleteTask(ctx, getUserID(ctx), request.ID)
}

func (h *workspaceHandlers) RestoreTask(
	ctx context.Context, request openapi.RestoreTaskRequestObject,
) (openapi.RestoreTaskResponseObject, error) {
	task, err := h.workspace.RestoreTask(ctx, getUserID(ctx), request.ID)
	return openapi.RestoreTask200JSONResponse(task.ToAPI()), err
}
