// Package api serves the routes of openapi.yaml.
package api

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/deps"
	"daymark/server/internal/ratelimit"
)

// API is the HTTP handler of one server instance.
type API struct {
	http.Handler
	dependencies deps.Dependencies
	sessions     *auth.Sessions
}

type unimplemented struct{ openapi.StrictServerInterface }

type unimplementedHandlers struct{ unimplemented }

// handlers implements openapi.StrictServerInterface.
type handlers struct {
	*accountHandlers
	*healthHandlers
	*workspaceHandlers
	*mediaHandlers
	unimplementedHandlers
}

// New builds the handler. Call Run beside serving it.
func New(dependencies deps.Dependencies) (*API, error) {
	settings := dependencies.Config
	sessions := auth.NewSessions(dependencies.DB, dependencies.Events, settings.SessionSecret, dependencies.Now)
	workspace, err := newWorkspaceHandlers(dependencies)
	if err != nil {
		return nil, err
	}
	media, err := newMediaHandlers(dependencies)
	if err != nil {
		return nil, err
	}
	router, err := newRouter(dependencies, authenticator{
		sessions:       sessions,
		userLimiter:    ratelimit.New[uuid.UUID](settings.RateLimits.UserRequestsPerMinute, dependencies.Now),
		addressLimiter: ratelimit.New[netip.Prefix](settings.RateLimits.PublicRequestsPerMinute, dependencies.Now),
	}, handlers{
		accountHandlers:   newAccountHandlers(dependencies, sessions),
		healthHandlers:    &healthHandlers{db: dependencies.DB, redis: dependencies.Redis},
		workspaceHandlers: workspace,
		mediaHandlers:     media,
	})
	if err != nil {
		return nil, err
	}
	return &API{Handler: router, dependencies: dependencies, sessions: sessions}, nil
}

// Run receives the events of all instances until ctx ends.
func (a *API) Run(ctx context.Context) error {
	return a.dependencies.Events.Subscribe(ctx, a.sessions)
}

func newRouter(
	dependencies deps.Dependencies, authenticator authenticator, server openapi.StrictServerInterface,
) (*gin.Engine, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	gin.SetMode(gin.ReleaseMode)
	// ContextWithFallback stays off, so a handler's context is never cancelled. With it on, database/sql
	// reads the pooled gin.Context from a goroutine after the request, and each disconnect costs a connection.
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(dependencies.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(setResponseHeaders(dependencies.Now), logRequests(dependencies.Logger), recoverPanics)
	router.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.NotFound("route")) })
	router.NoMethod(respondWithMethodNotAllowed)

	strictHandler := openapi.NewStrictHandlerWithOptions(server, nil, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondWithDecodeError,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	contract := router.Group("", enforceContract(indexOperations(spec), authenticator))
	openapi.RegisterHandlersWithOptions(contract, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondWithDecodeError(c, err) },
	})
	return router, nil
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
