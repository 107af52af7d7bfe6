package api

import (
	"context"
	"log/slog"
	"time"

	"github.com/oapi-codegen/nullable"

	"daymark/server/internal/account"
	"daymark/server/internal/api/openapi"
	"daymark/server/internal/auth"
	"daymark/server/internal/billing"
	"daymark/server/internal/deps"
	"daymark/server/internal/model"
)

type accountHandlers struct {
	accounts    *account.Service
	sessions    *auth.Sessions
	signInCodes *auth.SignInCodes
	deleter     *account.Deleter
	billing     *billing.Service
	providers   deps.Providers
	logger      *slog.Logger
	clock       func() time.Time
}

func newAccountHandlers(dependencies deps.Dependencies, sessions *auth.Sessions) *accountHandlers {
	return &accountHandlers{
		accounts:    account.NewService(dependencies.DB, dependencies.Now),
		sessions:    sessions,
		signInCodes: auth.NewSignInCodes(dependencies.DB, dependencies.Config, dependencies.Now),
		deleter:     account.NewDeleter(dependencies.DB, dependencies.Files, dependencies.Providers.AppleSignIn, dependencies.Now),
		billing:     billing.NewService(dependencies.DB, dependencies.Providers.ReceiptVerifiers, dependencies.Now),
		providers:   dependencies.Providers,
		logger:      dependencies.Logger,
		clock:       dependencies.Now,
	}
}

// ToUser returns the account as clients see it at now: an expired plan reads as free.
func ToUser(user model.User, now time.Time) openapi.User {
	plan := user.GetActivePlan(now)
	planExpiresAt := nullable.NewNullNullable[time.Time]()
	if plan != model.PlanFree && user.PlanExpiresAt != nil {
		planExpiresAt.Set(*user.PlanExpiresAt)
	}
	return openapi.User{
		ID:            user.ID,
		Email:         user.Email,
		Plan:          openapi.Plan(plan),
		PlanExpiresAt: planExpiresAt,
		BiometricLock: user.BiometricLock,
		TimeZone:      user.TimeZone,
		CreatedAt:     user.CreatedAt,
	}
}

func (h *accountHandlers) GetUser(ctx context.Context, _ openapi.GetUserRequestObject) (openapi.GetUserResponseObject, error) {
	user, err := h.accounts.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetUser200JSONResponse(ToUser(user, h.clock())), nil
}

func (h *accountHandlers) UpdateUser(
	ctx context.Context, request openapi.UpdateUserRequestObject,
) (openapi.UpdateUserResponseObject, error) {
	user, err := h.accounts.UpdateUser(ctx, getUserID(ctx), account.Patch(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateUser200JSONResponse(ToUser(user, h.clock())), nil
}

func (h *accountHandlers) DeleteUser(ctx context.Context, _ openapi.DeleteUserRequestObject) (openapi.DeleteUserResponseObject, error) {
	userID := getUserID(ctx)
	sessionIDs, err := h.deleter.DeleteRows(ctx, userID)
	if err != nil {
		return nil, err
	}
	h.sessions.AnnounceRevocation(userID, sessionIDs)
	if err := h.deleter.RemoveExternalData(ctx, userID); err != nil {
		h.logger.Warn("account cleanup left for the worker", "error", err)
	}
	return openapi.DeleteUser204Response{}, nil
}

func (h *accountHandlers) ListSessions(
	ctx context.Context, _ openapi.ListSessionsRequestObject,
) (openapi.ListSessionsResponseObject, error) {
	identity := getIdentity(ctx)
	sessions, err := h.sessions.ListSessions(ctx, identity.UserID)
	if err != nil {
		return nil, err
	}
	response := make(openapi.ListSessions200JSONResponse, len(sessions))
	for index, session := range sessions {
		response[index] = openapi.Session{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  session.CreatedAt,
			LastSeenAt: session.LastSeenAt,
			IsCurrent:  session.ID == identity.SessionID,
		}
	}
	return response, nil
}

func (h *accountHandlers) RevokeSession(
	ctx context.Context, request openapi.RevokeSessionRequestObject,
) (openapi.RevokeSessionResponseObject, error) {
	return openapi.RevokeSession204Response{}, h.sessions.RevokeSession(ctx, getUserID(ctx), request.ID)
}
