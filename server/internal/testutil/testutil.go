// Package testutil gives each test its own database, Redis namespace and storage directory.
package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/model"
	"daymark/server/internal/queue"
)

// NewConfig returns valid settings that point at a new, migrated database.
func NewConfig(t testing.TB) config.Config {
	t.Helper()
	settings, err := config.Load(map[string]string{
		"DATABASE_URL":              createDatabase(t),
		"DATABASE_POOL_SIZE":        "8",
		"REDIS_URL":                 getVariable("REDIS_URL", "redis://localhost:6379"),
		"REDIS_NAMESPACE":           "test-" + rand.Text(),
		"STORAGE_DIRECTORY":         t.TempDir(),
		"SESSION_SECRET":            rand.Text() + rand.Text(),
		"PUBLIC_URL":                "https://daymark.example",
		"SMTP_HOST":                 "localhost",
		"SMTP_FROM":                 "Daymark <sign-in@daymark.example>",
		"SPEECH_LIBRARY_PATH":       os.Getenv("SPEECH_LIBRARY_PATH"),
		"SPEECH_MODEL_DIRECTORY":    os.Getenv("SPEECH_MODEL_DIRECTORY"),
		"SPEECH_MODEL_ARCHITECTURE": os.Getenv("SPEECH_MODEL_ARCHITECTURE"),
	})
	require.NoError(t, err)
	return settings
}

// NewDependencies opens the connections of NewConfig until the test ends.
func NewDependencies(t testing.TB) deps.Dependencies {
	t.Helper()
	return OpenDependencies(t, NewConfig(t))
}

// OpenDependencies opens the connections of settings until the test ends.
func OpenDependencies(t testing.TB, settings config.Config) deps.Dependencies {
	t.Helper()
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	dependencies, err := deps.Open(t.Context(), settings, logger)
	require.NoError(t, err)
	t.Cleanup(func() {
		deleteRedisKeys(t, dependencies)
		require.NoError(t, dependencies.Close())
	})
	return dependencies
}

// CreateUser stores a new account on the free plan, in UTC.
func CreateUser(t testing.TB, db *database.DB) model.User {
	t.Helper()
	user := model.NewUser(uuid.NewString()+"@example.com", "UTC", time.Now().UTC().Truncate(time.Microsecond))
	require.NoError(t, db.WithContext(t.Context()).Create(&user).Error)
	return user
}

// ListJobs returns the jobs that have been requested and have not finished, oldest first.
func ListJobs(t testing.TB, db *database.DB) []queue.Job {
	t.Helper()
	var jobs []queue.Job
	require.NoError(t, db.WithContext(t.Context()).Order("available_at").Find(&jobs).Error)
	return jobs
}

// deleteRedisKeys only logs a failure, because some tests point REDIS_URL at a stopped server.
func deleteRedisKeys(t testing.TB, dependencies deps.Dependencies) {
	ctx := context.Background()
	keys, err := dependencies.Redis.Keys(ctx, "*"+dependencies.Config.RedisNamespace+"*").Result()
	if err == nil {
		pipeline := dependencies.Redis.Pipeline()
		for _, key := range keys {
			pipeline.Del(ctx, key)
		}
		for _, name := range []queue.Name{queue.Default, queue.Documents, queue.Speech} {
			pipeline.SRem(ctx, "asynq:queues", dependencies.Queue.GetTaskQueue(name))
		}
		_, err = pipeline.Exec(ctx)
	}
	if err != nil {
		t.Logf("delete Redis keys: %v", err)
	}
}

func getVariable(name, defaultValue string) string {
	return cmp.Or(os.Getenv(name), defaultValue)
}
