package api

import (
	"context"
	"encoding/json"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/deps"
	"daymark/server/internal/pomodoro"
	"daymark/server/internal/realtime"
)

// serveSocket authenticates before the upgrade, so a refusal has the usual status and error shape.
func serveSocket(hub *realtime.Hub, authenticator authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		identity, err := authenticator.sessions.AuthenticateSocket(c, c.Query("token"))
		if err == nil {
			c.Set(identityKey, identity)
			err = authenticator.userLimiter.CountRequest(identity.UserID)
		}
		if err == nil {
			err = hub.ServeSocket(c.Writer, c.Request, identity)
		}
		if err != nil {
			respondWithError(c, err)
		}
	}
}

// newPomodoroHandler acknowledges pomodoro:set with {pomodoro} or with {error}.
func newPomodoroHandler(dependencies deps.Dependencies, authenticator authenticator) realtime.PomodoroHandler {
	setPomodoro := func(ctx context.Context, userID uuid.UUID, payload json.RawMessage) (openapi.Pomodoro, error) {
		var state openapi.Pomodoro
		if err := authenticator.userLimiter.CountRequest(userID); err != nil {
			return state, err
		}
		if err := json.Unmarshal(payload, &state); err != nil {
			return state, apperror.Invalid("payload is not a Pomodoro object")
		}
		return pomodoro.Set(ctx, dependencies, userID, state)
	}
	return func(ctx context.Context, identity auth.Identity, payload json.RawMessage) any {
		stored, err := setPomodoro(ctx, identity.UserID, payload)
		if err == nil {
			return gin.H{"pomodoro": stored}
		}
		appError := classifyError(err)
		if appError.Code == apperror.CodeInternal {
			dependencies.Logger.Error("pomodoro:set failed", "userId", identity.UserID, "error", err)
		}
		return gin.H{"error": gin.H{"code": appError.Code, "message": appError.Message}}
	}
}
