// Command dev runs the API and the worker in one process, with a mail catcher and test sign-in.
// It needs no configuration. cmd/daymark links none of it.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"daymark/server/dev/mailcatcher"
	"daymark/server/internal/app"
	"daymark/server/internal/billing"
	"daymark/server/internal/deps"
	"daymark/server/internal/model"
	"daymark/server/internal/speech"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	if err := runCommand(ctx, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	stop()
}

// runCommand handles the transcribe subcommand, as which the worker starts its own executable.
func runCommand(ctx context.Context, args []string) error {
	if len(args) > 0 && args[0] == speech.CommandName {
		return speech.RunCommand(ctx, args[1:], os.Stdin, os.Stdout)
	}
	return runServer(ctx)
}

func runServer(ctx context.Context) (err error) {
	catcher, err := mailcatcher.Start()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, catcher.Close()) }()
	settings, err := loadConfig(ctx, catcher)
	if err != nil {
		return err
	}
	if err := migrateDatabase(ctx, settings.Database); err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	deps.SetLibraryLogger(logger)
	dependencies, err := deps.Open(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dependencies.Close()) }()
	dependencies.Providers.AppleSignIn = fakeAppleSignIn{}
	dependencies.Providers.ReceiptVerifiers = billing.Verifiers{model.StoreApple: fakeStore{}, model.StoreGoogle: fakeStore{}}
	if err := dependencies.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot reach Redis at %s: start it, or set REDIS_URL: %w", dependencies.Redis.Options().Addr, err)
	}
	if err := app.CheckWorkerPrerequisites(settings); err != nil {
		logger.Warn("some recordings or documents will fail to process", "error", err)
	}
	listener, err := net.Listen("tcp", settings.GetListenAddress())
	if err != nil {
		return fmt.Errorf("cannot listen on port %d: free it, or set PORT: %w", settings.Port, err)
	}
	fmt.Printf("API:   %s\nInbox: %[1]s/dev/inbox\n", settings.PublicURL)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.RunWorker(ctx, dependencies) })
	group.Go(func() error {
		return app.ServeAPI(ctx, dependencies, listener, app.Options{
			WrapHandler: func(api http.Handler) http.Handler { return newRouter(dependencies, catcher, api) },
		})
	})
	return group.Wait()
}
