package main

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"daymark/server/internal/account"
	"daymark/server/internal/app"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/migrations"
)

func runWithDependencies(ctx context.Context, run func(context.Context, deps.Dependencies) error) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	deps.SetLibraryLogger(logger)
	if err := runWithDatabase(ctx, migrations.RequireApplied); err != nil {
		return err
	}
	dependencies, err := deps.Open(ctx, settings, logger)
	if err != nil {
		return err
	}
	return errors.Join(run(ctx, dependencies), dependencies.Close())
}

func runWithDatabase(ctx context.Context, run func(context.Context, *sql.DB) error) error {
	settings, err := config.LoadDatabase(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	pool, err := database.OpenPool(ctx, settings)
	if err != nil {
		return err
	}
	return errors.Join(run(ctx, pool), pool.Close())
}

func serveAPI(ctx context.Context, dependencies deps.Dependencies) error {
	listener, err := net.Listen("tcp", dependencies.Config.GetListenAddress())
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	return app.ServeAPI(ctx, dependencies, listener, app.Options{})
}

func runWorker(ctx context.Context, dependencies deps.Dependencies) error {
	if err := app.CheckWorkerPrerequisites(dependencies.Config); err != nil {
		return err
	}
	return app.RunWorker(ctx, dependencies)
}

func applyMigrations(ctx context.Context, pool *sql.DB) error {
	if err := migrations.Apply(ctx, pool); err != nil {
		return err
	}
	fmt.Println("The database is up to date.")
	return nil
}

func markRestored(ctx context.Context, pool *sql.DB) error {
	userCount, err := account.MarkRestored(ctx, pool)
	if err != nil {
		return err
	}
	fmt.Printf("Accounts whose devices will sync again: %d\n", userCount)
	return nil
}
