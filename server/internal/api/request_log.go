package api

import (
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
)

const requestIDHeader = "X-Request-Id"

func getRequestID(c *gin.Context) string {
	return c.Writer.Header().Get(requestIDHeader)
}

// serverTimeWriter stamps X-Server-Time when the response starts, so slow work does not skew it.
type serverTimeWriter struct {
	gin.ResponseWriter
	now func() time.Time
}

func (w serverTimeWriter) WriteHeader(status int) {
	w.Header().Set("X-Server-Time", strconv.FormatInt(w.now().UnixMilli(), 10))
	w.ResponseWriter.WriteHeader(status)
}

// Unwrap lets http.ResponseController reach the connection.
func (w serverTimeWriter) Unwrap() http.ResponseWriter {
	return w.ResponseWriter
}

func setResponseHeaders(now func() time.Time) gin.HandlerFunc {
	return func(c *gin.Context) {
		header := c.Writer.Header()
		header.Set(requestIDHeader, rand.Text())
		header.Set("Cache-Control", "no-store")
		header.Set("X-Content-Type-Options", "nosniff")
		c.Writer = serverTimeWriter{ResponseWriter: c.Writer, now: now}
	}
}

// logRequests logs the route pattern and never the URL or body, which hold tokens and note text.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		defer logRequest(logger, c, time.Now())
		c.Next()
	}
}

func logRequest(logger *slog.Logger, c *gin.Context, startedAt time.Time) {
	status, failure := c.Writer.Status(), c.Errors.Last()
	isServerFault := failure != nil && (status >= http.StatusInternalServerError || status < http.StatusBadRequest)
	level := slog.LevelInfo
	if isServerFault {
		level = slog.LevelError
	}
	if !logger.Enabled(c.Request.Context(), level) {
		return
	}
	attributes := []slog.Attr{
		slog.String("requestId", getRequestID(c)),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", status),
		slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
	}
	if identity, isAuthenticated := findIdentity(c); isAuthenticated {
		attributes = append(attributes, slog.String("userId", identity.UserID.String()))
	}
	if isServerFault {
		attributes = append(attributes, slog.String("error", failure.Error()))
	} else if failure != nil {
		// The message of a client error may quote its input.
		attributes = append(attributes, slog.String("code", string(classifyError(failure.Err).Code)))
	}
	logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanics replaces gin.Recovery, which logs the request's URL and swallows http.ErrAbortHandler.
func recoverPanics(c *gin.Context) {
	defer func() {
		recovered := recover()
		if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
			panic(err)
		}
		if recovered != nil {
			respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
