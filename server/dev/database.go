package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/migrations"
)

// localDatabaseURLs are the usual logins: Docker's and CI's, then Homebrew's and Debian's.
var localDatabaseURLs = []string{
	"postgres://postgres:postgres@localhost:5432/daymark_dev",
	"postgres:///daymark_dev",
}

// ensureDatabase returns the first URL that works, and creates its database if it is missing.
func ensureDatabase(ctx context.Context, configuredURL string) (url, name string, err error) {
	candidates := localDatabaseURLs
	if configuredURL != "" {
		candidates = []string{configuredURL}
	}
	var failures []error
	for _, candidate := range candidates {
		connConfig, err := pgx.ParseConfig(candidate)
		if err != nil {
			return "", "", fmt.Errorf("parse DATABASE_URL: %w", err)
		}
		connConfig.ConnectTimeout = 5 * time.Second
		if err = createMissingDatabase(ctx, connConfig); err == nil {
			return candidate, connConfig.Database, nil
		}
		failures = append(failures, err)
	}
	return "", "", fmt.Errorf("cannot use PostgreSQL: start it, or set DATABASE_URL to a login that may create databases\n%w",
		errors.Join(failures...))
}

func createMissingDatabase(ctx context.Context, connConfig *pgx.ConnConfig) error {
	const undefinedDatabase = "3D000"
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err == nil {
		return conn.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != undefinedDatabase {
		return err
	}
	adminConfig := connConfig.Copy()
	adminConfig.Database = "postgres"
	if conn, err = pgx.ConnectConfig(ctx, adminConfig); err != nil {
		return err
	}
	_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{connConfig.Database}.Sanitize())
	return errors.Join(err, conn.Close(ctx))
}

func migrateDatabase(ctx context.Context, settings config.Database) error {
	pool, err := database.OpenPool(ctx, settings)
	if err != nil {
		return err
	}
	return errors.Join(migrations.Apply(ctx, pool), pool.Close())
}
