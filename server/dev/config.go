package main

import (
	"cmp"
	"context"
	"os"
	"path/filepath"
	"strconv"

	"github.com/caarlos0/env/v11"

	"daymark/server/dev/mailcatcher"
	"daymark/server/internal/config"
)

// loadConfig reads the production variables, with a development default for each required one.
func loadConfig(ctx context.Context, catcher *mailcatcher.Catcher) (config.Config, error) {
	environment := env.ToMap(os.Environ())
	databaseURL, databaseName, err := ensureDatabase(ctx, environment["DATABASE_URL"])
	if err != nil {
		return config.Config{}, err
	}
	// Files and queues are per database, so that two development servers stay apart.
	storageDirectory, err := filepath.Abs(filepath.Join(".data", databaseName))
	if err != nil {
		return config.Config{}, err
	}
	const unlimited = "1000000000"
	defaults := map[string]string{
		// Loopback only: anyone who reaches this server can sign in as any user.
		"HOST":                                  "127.0.0.1",
		"PUBLIC_URL":                            "http://localhost:" + cmp.Or(environment["PORT"], "8080"),
		"LOG_LEVEL":                             "warn",
		"SESSION_SECRET":                        "development-only-secret-0123456789",
		"DATABASE_URL":                          databaseURL,
		"REDIS_URL":                             "redis://localhost:6379",
		"REDIS_NAMESPACE":                       databaseName,
		"STORAGE_DIRECTORY":                     storageDirectory,
		"SMTP_FROM":                             "Daymark <sign-in@daymark.example>",
		"RATE_LIMIT_USER_REQUESTS_PER_MINUTE":   unlimited,
		"RATE_LIMIT_PUBLIC_REQUESTS_PER_MINUTE": unlimited,
		"RATE_LIMIT_SIGN_IN_MAILS_PER_HOUR":     unlimited,
	}
	for name, value := range defaults {
		environment[name] = cmp.Or(environment[name], value)
	}
	if environment["SMTP_HOST"] == "" {
		environment["SMTP_HOST"], environment["SMTP_PORT"] = catcher.Host, strconv.Itoa(catcher.Port)
	}
	return config.Load(environment)
}
