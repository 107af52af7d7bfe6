package api

import (
	"context"

	"gorm.io/gorm"

	"daymark/server/internal/account"
	"daymark/server/internal/api/openapi"
	"daymark/server/internal/archive"
	"daymark/server/internal/changes"
	"daymark/server/internal/deps"
	"daymark/server/internal/digest"
	"daymark/server/internal/pomodoro"
	"daymark/server/internal/usage"
	"daymark/server/internal/workspace"
)

type workspaceHandlers struct {
	dependencies deps.Dependencies
	users        *account.Service
	workspace    *workspace.Service
	digests      *digest.Service
	archives     *archive.Service
}

func newWorkspaceHandlers(dependencies deps.Dependencies) *workspaceHandlers {
	return &workspaceHandlers{
		dependencies: dependencies,
		users:        account.NewService(dependencies.DB, dependencies.Now),
		workspace:    workspace.NewService(dependencies),
		digests:      digest.NewService(dependencies),
		archives:     archive.NewService(dependencies),
	}
}

func (h *workspaceHandlers) GetChanges(
	ctx context.Context, request openapi.GetChangesRequestObject,
) (openapi.GetChangesResponseObject, error) {
	var page openapi.Changes
	err := h.dependencies.DB.ReadSnapshot(ctx, func(snapshot *gorm.DB) error {
		user, err := account.FindUser(snapshot, getUserID(ctx))
		if err != nil {
			return err
		}
		now := h.dependencies.Now()
		page, err = changes.Read(snapshot, user, request.Params, now)
		page.User = ToUser(user, now)
		return err
	})
	return openapi.GetChanges200JSONResponse(page), err
}

func (h *workspaceHandlers) GetUsage(ctx context.Context, _ openapi.GetUsageRequestObject) (openapi.GetUsageResponseObject, error) {
	user, err := h.users.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	current, err := usage.Get(h.dependencies.DB.WithContext(ctx), user, h.dependencies.Now())
	return openapi.GetUsage200JSONResponse(current), err
}

func (h *workspaceHandlers) GetPomodoro(ctx context.Context, _ openapi.GetPomodoroRequestObject) (openapi.GetPomodoroResponseObject, error) {
	state, err := pomodoro.Get(h.dependencies.DB.WithContext(ctx), getUserID(ctx))
	return openapi.GetPomodoro200JSONResponse(state), err
}

func (h *workspaceHandlers) SetPomodoro(
	ctx context.Context, request openapi.SetPomodoroRequestObject,
) (openapi.SetPomodoroResponseObject, error) {
	state, err := pomodoro.Set(ctx, h.dependencies, getUserID(ctx), *request.Body)
	return openapi.SetPomodoro200JSONResponse(state), err
}
