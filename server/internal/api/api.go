// Package api serves the routes of openapi.yaml.
package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/events"
	"daymark/server/internal/ratelimit"
	"daymark/server/internal/realtime"
)

// setGinMode runs once, because the mode is a global that running routers read.
var setGinMode = sync.OnceFunc(func() { gin.SetMode(gin.ReleaseMode) })

// API is the HTTP handler of one server instance.
type API struct {
	http.Handler
	events   *events.Bus
	sessions *auth.Sessions
	hub      *realtime.Hub
}

// handlers implements openapi.StrictServerInterface.
type handlers struct {
	*accountHandlers
	*healthHandlers
	*workspaceHandlers
	*mediaHandlers
}

// New builds the handler. Call Run beside serving it.
func New(dependencies deps.Dependencies) (*API, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	settings := dependencies.Config
	sessions := auth.NewSessions(dependencies.DB, dependencies.Events, settings.SessionSecret, dependencies.Now)
	authenticator := authenticator{
		sessions:       sessions,
		userLimiter:    ratelimit.New[uuid.UUID](settings.RateLimits.UserRequestsPerMinute, dependencies.Now),
		addressLimiter: ratelimit.New[netip.Prefix](settings.RateLimits.PublicRequestsPerMinute, dependencies.Now),
	}
	routeHandlers := newHandlers(dependencies, sessions)
	setPomodoro := newPomodoroHandler(dependencies, authenticator, spec.Components.Schemas["Pomodoro"].Value)
	hub := realtime.NewHub(sessions, setPomodoro, dependencies.Logger)

	router, err := newRouter(dependencies)
	if err != nil {
		return nil, err
	}
	router.GET("/socket.io/", serveSocket(hub, authenticator))
	registerOperations(router.Group("", enforceContract(indexOperations(spec), authenticator)), routeHandlers, sessions)
	return &API{Handler: router, events: dependencies.Events, sessions: sessions, hub: hub}, nil
}

// Run receives the events of all instances until ctx ends, and then closes the sockets.
func (a *API) Run(ctx context.Context) error {
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() { a.hub.Run(ctx) })
	return a.events.Subscribe(ctx, a.sessions, a.hub)
}

func newHandlers(dependencies deps.Dependencies, sessions *auth.Sessions) *handlers {
	return &handlers{
		accountHandlers:   newAccountHandlers(dependencies, sessions),
		healthHandlers:    &healthHandlers{db: dependencies.DB, redis: dependencies.Redis},
		workspaceHandlers: newWorkspaceHandlers(dependencies),
		mediaHandlers:     newMediaHandlers(dependencies),
	}
}

func newRouter(dependencies deps.Dependencies) (*gin.Engine, error) {
	setGinMode()
	// ContextWithFallback stays off: cancelling a query when its client disconnects costs a connection.
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(dependencies.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(setResponseHeaders(dependencies.Now), logRequests(dependencies.Logger), recoverPanics)
	router.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.NotFound("route")) })
	router.NoMethod(respondWithMethodNotAllowed)
	return router, nil
}

func registerOperations(router gin.IRouter, server openapi.StrictServerInterface, sessions *auth.Sessions) {
	middlewares := []openapi.StrictMiddlewareFunc{describeMissingUser(sessions), copyContext}
	strictHandler := openapi.NewStrictHandlerWithOptions(server, middlewares, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondWithDecodeError,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	openapi.RegisterHandlersWithOptions(router, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondWithDecodeError(c, err) },
	})
}

// describeMissingUser covers a request whose cached session has outlived its user's row. Only the
// tombstone tells a deleted account, which devices wipe, from one that a failover has lost.
func describeMissingUser(sessions *auth.Sessions) openapi.StrictMiddlewareFunc {
	return func(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
		return func(c *gin.Context, request any) (any, error) {
			response, err := next(c, request)
			if identity, isAuthenticated := findIdentity(c); isAuthenticated && errors.Is(err, database.ErrUserNotFound) {
				return nil, sessions.DescribeEndedSession(c, identity.UserID)
			}
			return response, err
		}
	}
}

// copyContext gives the handler its own gin.Context. Gin reuses the original for the next request,
// while goroutines of database/sql and net/http may still read a context after their call has returned.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// enforceContract authenticates before it validates, because validation reads the whole body.
func enforceContract(operations map[route]operation, authenticator authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[route{method: c.Request.Method, path: c.FullPath()}]
		err := authenticator.admitRequest(c, operation)
		if err == nil {
			err = validateRequest(c, operation)
		}
		if err != nil {
			respondWithError(c, err)
		}
	}
}
