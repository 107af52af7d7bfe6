// Package migrations embeds the numbered SQL files and applies them with goose.
package migrations

import (
	"context"
	"database/sql"
	"embed"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS

// Apply runs the pending migrations. An advisory lock serialises concurrent callers.
func Apply(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// RequireApplied returns an error when the database lacks a migration of this binary.
func RequireApplied(ctx context.Context, pool *sql.DB) error {
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, Files, goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("check migrations: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations; run daymark migrate")
	}
	return nil
}
