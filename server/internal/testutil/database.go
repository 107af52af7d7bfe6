package testutil

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"io/fs"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"daymark/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres:postgres@localhost:5432/postgres"

// createDatabase clones a migrated template on the server at DATABASE_URL, and returns its URL.
func createDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(getVariable("DATABASE_URL", defaultDatabaseURL))
	require.NoError(t, err, "parse DATABASE_URL")
	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       "localhost",
		Port:       strconv.Itoa(int(server.Port)),
		User:       url.QueryEscape(server.User),
		Password:   url.QueryEscape(server.Password),
		Database:   "postgres",
		// The host goes in the query, where it may also be a Unix socket directory.
		Options:                   url.Values{"host": {server.Host}, "synchronous_commit": {"off"}}.Encode(),
		ForceTerminateConnections: true,
	}, migrator{})
	return instance.URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}
