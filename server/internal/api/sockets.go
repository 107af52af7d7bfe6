package api

import (
	"context"
	"encoding/json"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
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
func newPomodoroHandler(dependencies deps.Dependencies, authenticator authenticator, schema *openapi3.Schema) realtime.PomodoroHandler {
	setPomodoro := func(ctx context.Context, userID uuid.UUID, payload json.RawMessage) (openapi.Pomodoro, error) {
		if err := authenticator.userLimiter.CountRequest(userID); err != nil {
			return openapi.Pomodoro{}, err
		}
		state, err := decodePomodoro(schema, payload, dependencies.Now())
		if err != nil {
			return state, err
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

// decodePomodoro validates payload against schema, as enforceContract does a request body. updatedAt defaults to now.
func decodePomodoro(schema *openapi3.Schema, payload json.RawMessage, now time.Time) (openapi.Pomodoro, error) {
	state := openapi.Pomodoro{UpdatedAt: now}
	fields := map[string]any{"updatedAt": now.Format(time.RFC3339)}
	if json.Unmarshal(payload, &fields) != nil || json.Unmarshal(payload, &state) != nil {
		return state, apperror.Invalid("payload is not a Pomodoro object")
	}
	if err := schema.VisitJSON(fields, validationOptions.SchemaValidationOptions...); err != nil {
		return state, describeValidationError("payload", err)
	}
	return state, nil
}
