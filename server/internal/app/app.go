// Package app runs the API and the worker, for every entry point.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"

	"daymark/server/internal/api"
	"daymark/server/internal/config"
	"daymark/server/internal/deps"
	"daymark/server/internal/document/reader"
	"daymark/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
	// heapBallastBytes spaces out garbage collections, which a live heap of a few megabytes would
	// trigger every few requests. A higher GOGC would multiply the memory of open sockets as well.
	heapBallastBytes = 16 << 20
)

// Options holds what differs between entry points.
type Options struct {
	// WrapHandler, if set, puts routes or middleware in front of the API.
	WrapHandler func(handler http.Handler) http.Handler
}

// ServeAPI serves on listener until ctx ends, then lets the requests in progress finish.
func ServeAPI(ctx context.Context, dependencies deps.Dependencies, listener net.Listener, options Options) error {
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	instance, err := api.New(dependencies)
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	server := &http.Server{
		Handler:           instance,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(dependencies.Logger.Handler(), slog.LevelWarn),
	}
	if options.WrapHandler != nil {
		server.Handler = options.WrapHandler(instance)
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			dependencies.Logger.Warn("closing requests that outlasted the shutdown timeout", "error", err)
			return server.Close()
		}
		return nil
	})
	dependencies.Logger.Info("serving API", "address", listener.Addr().String())
	return group.Wait()
}

// CheckWorkerPrerequisites names each program or model file that jobs need and the host lacks.
func CheckWorkerPrerequisites(settings config.Config) error {
	return errors.Join(settings.Speech.CheckPrerequisites(), reader.CheckPrerequisites())
}

// RunWorker runs jobs and periodic tasks until ctx ends.
func RunWorker(ctx context.Context, dependencies deps.Dependencies) error {
	registry, err := jobs.NewRegistry(dependencies)
	if err != nil {
		return err
	}
	dependencies.Logger.Info("running worker")
	return jobs.RunWorker(ctx, dependencies, registry)
}
