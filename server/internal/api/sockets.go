package api

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/deps"
	"daymark/server/internal/events"
	"daymark/server/internal/realtime"
)

// serveSocket authenticates before the upgrade, so a refusal has the usual status and error shape.
func serveSocket(hub *realtime.Hub, authenticator authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		identity, err := authenticator.sessions.AuthenticateSocket(c, c.Query("token"))
		if err == nil {
			c.Set(identityKey{}, identity)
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

// pomodoroBroadcaster adds the pomodoro:set event to SetPomodoro, in both directions.
type pomodoroBroadcaster struct {
	openapi.StrictServerInterface
	dependencies  deps.Dependencies
	authenticator authenticator
	schema        *openapi3.Schema
}

// SetPomodoro stores the state, and sends the one that won to all of the user's sockets.
func (b pomodoroBroadcaster) SetPomodoro(
	ctx context.Context, request openapi.SetPomodoroRequestObject,
) (openapi.SetPomodoroResponseObject, error) {
	response, err := b.StrictServerInterface.SetPomodoro(ctx, request)
	if err != nil {
		return nil, err
	}
	state, err := json.Marshal(response)
	if err != nil {
		return nil, fmt.Errorf("encode pomodoro: %w", err)
	}
	b.dependencies.Events.Publish(events.Event{UserID: getUserID(ctx), Pomodoro: state})
	return response, nil
}

// handleEvent implements realtime.PomodoroHandler.
func (b pomodoroBroadcaster) handleEvent(ctx context.Context, identity auth.Identity, payload json.RawMessage) any {
	response, err := b.applyEvent(withIdentity(ctx, identity), payload)
	if err == nil {
		return gin.H{"pomodoro": response}
	}
	appError := classifyError(err)
	if appError.Code == apperror.CodeInternal {
		b.dependencies.Logger.Error("pomodoro:set failed", "userId", identity.UserID, "error", err)
	}
	return gin.H{"error": gin.H{"code": appError.Code, "message": appError.Message}}
}

func (b pomodoroBroadcaster) applyEvent(ctx context.Context, payload json.RawMessage) (openapi.SetPomodoroResponseObject, error) {
	if err := b.authenticator.userLimiter.CountRequest(getUserID(ctx)); err != nil {
		return nil, err
	}
	var fields map[string]any
	// updatedAt is optional in the event, which is never queued on the device.
	state := openapi.Pomodoro{UpdatedAt: b.dependencies.Now()}
	if json.Unmarshal(payload, &fields) != nil || fields == nil || json.Unmarshal(payload, &state) != nil {
		return nil, apperror.Invalid("payload is not a Pomodoro object")
	}
	fields["updatedAt"] = state.UpdatedAt.Format(time.RFC3339Nano)
	if err := b.schema.VisitJSON(fields); err != nil {
		return nil, describeValidationError("payload", err)
	}
	return b.SetPomodoro(ctx, openapi.SetPomodoroRequestObject{Body: &state})
}
