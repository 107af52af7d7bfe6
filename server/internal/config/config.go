// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"reflect"
	"strconv"

	"github.com/caarlos0/env/v11"

	"daymark/server/internal/speech"
)

// Config holds every setting. docs/operations.md describes the variables.
type Config struct {
	Host           string     `env:"HOST"`
	Port           int        `env:"PORT" envDefault:"8080"`
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SessionSecret  string     `env:"SESSION_SECRET,notEmpty"`

	Database         Database
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	RedisNamespace   string `env:"REDIS_NAMESPACE" envDefault:"daymark"`
	StorageDirectory string `env:"STORAGE_DIRECTORY,notEmpty"`

	RateLimits RateLimits
	Worker     Worker
	SMTP       SMTP
	Speech     speech.Config
	Apple      Apple
	Google     Google
}

// GetListenAddress returns the API's address. An empty Host means every interface.
func (c Config) GetListenAddress() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(c.Port))
}

// Database holds the PostgreSQL settings.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// RateLimits holds the request limits.
type RateLimits struct {
	UserRequestsPerMinute   int `env:"RATE_LIMIT_USER_REQUESTS_PER_MINUTE" envDefault:"3000"`
	PublicRequestsPerMinute int `env:"RATE_LIMIT_PUBLIC_REQUESTS_PER_MINUTE" envDefault:"60"`
	SignInMailsPerHour      int `env:"RATE_LIMIT_SIGN_IN_MAILS_PER_HOUR" envDefault:"5"`
}

// Worker holds the number of concurrent jobs for each queue.
type Worker struct {
	DefaultConcurrency   int `env:"WORKER_CONCURRENCY" envDefault:"8"`
	DocumentsConcurrency int `env:"WORKER_DOCUMENTS_CONCURRENCY" envDefault:"2"`
	SpeechConcurrency    int `env:"WORKER_SPEECH_CONCURRENCY" envDefault:"1"`
}

// SMTP holds the outgoing mail settings.
type SMTP struct {
	Host     string       `env:"SMTP_HOST,notEmpty"`
	Port     int          `env:"SMTP_PORT" envDefault:"587"`
	Username string       `env:"SMTP_USERNAME"`
	Password string       `env:"SMTP_PASSWORD"`
	From     mail.Address `env:"SMTP_FROM,notEmpty"`
}

// Apple holds the settings of Sign in with Apple and of App Store purchases.
type Apple struct {
	BundleID         string `env:"APPLE_BUNDLE_ID"`
	TeamID           string `env:"APPLE_TEAM_ID"`
	KeyID            string `env:"APPLE_KEY_ID"`
	PrivateKeyPath   string `env:"APPLE_PRIVATE_KEY_PATH"`
	IsSandboxAllowed bool   `env:"APPLE_ALLOW_SANDBOX"`
}

// Google holds the settings of Google Play purchases.
type Google struct {
	PackageName        string `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	ServiceAccountPath string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"`
}

// Load parses and validates the variables in environment. Its error names each variable at fault.
func Load(environment map[string]string) (Config, error) {
	config, err := parse[Config](environment)
	if err != nil {
		return Config{}, err
	}
	if err := config.validate(); err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	return config, nil
}

// LoadDatabase parses only the PostgreSQL variables, for commands that need nothing else.
func LoadDatabase(environment map[string]string) (Database, error) {
	return parse[Database](environment)
}

func parse[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[mail.Address](): parseMailAddress},
	})
	if err != nil {
		return settings, fmt.Errorf("invalid configuration: %w", nameVariables[T](err))
	}
	return settings, nil
}

func parseMailAddress(value string) (any, error) {
	address, err := mail.ParseAddress(value)
	if err != nil {
		return nil, err
	}
	return *address, nil
}
