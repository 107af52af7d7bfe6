package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

func (c Config) validate() error {
	failures := []error{
		validateSecret(c.SessionSecret),
		validatePublicURL(c.PublicURL),
		requireTogether("APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_PATH",
			c.Apple.TeamID, c.Apple.KeyID, c.Apple.PrivateKeyPath),
		requireTogether("GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_SERVICE_ACCOUNT_PATH",
			c.Google.PackageName, c.Google.ServiceAccountPath),
		requirePositive("DATABASE_POOL_SIZE", c.Database.PoolSize),
		requirePositive("RATE_LIMIT_USER_REQUESTS_PER_MINUTE", c.RateLimits.UserRequestsPerMinute),
		requirePositive("RATE_LIMIT_PUBLIC_REQUESTS_PER_MINUTE", c.RateLimits.PublicRequestsPerMinute),
		requirePositive("RATE_LIMIT_SIGN_IN_MAILS_PER_HOUR", c.RateLimits.SignInMailsPerHour),
		requirePositive("WORKER_CONCURRENCY", c.Worker.DefaultConcurrency),
		requirePositive("WORKER_DOCUMENTS_CONCURRENCY", c.Worker.DocumentsConcurrency),
		requirePositive("WORKER_SPEECH_CONCURRENCY", c.Worker.SpeechConcurrency),
	}
	if c.Apple.TeamID != "" && c.Apple.BundleID == "" {
		failures = append(failures, errors.New("APPLE_BUNDLE_ID is required with APPLE_TEAM_ID"))
	}
	return errors.Join(failures...)
}

func validateSecret(secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minSecretLength || len(distinctBytes) < minSecretDistinctBytes {
		return fmt.Errorf("SESSION_SECRET must be at least %d random characters (openssl rand -hex 32)", minSecretLength)
	}
	return nil
}

func validatePublicURL(value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return fmt.Errorf("PUBLIC_URL must be an absolute http or https URL, got %q", value)
	}
	return nil
}

func requirePositive(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s must be at least 1, got %d", name, value)
	}
	return nil
}

func requireTogether(names string, values ...string) error {
	if slices.Contains(values, "") && strings.Join(values, "") != "" {
		return fmt.Errorf("%s must be set together", names)
	}
	return nil
}

// nameVariables rewrites env's parse errors, which name a Go field, to name its variable.
func nameVariables[T any](err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	failures := slices.Clone(aggregate.Errors)
	for index, failure := range failures {
		if parseError, ok := errors.AsType[env.ParseError](failure); ok {
			names := findVariables(reflect.TypeFor[T](), parseError.Name)
			failures[index] = fmt.Errorf("%s: %w", strings.Join(names, " or "), parseError.Err)
		}
	}
	return errors.Join(failures...)
}

func findVariables(structType reflect.Type, fieldName string) []string {
	var names []string
	for field := range structType.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if name == "" {
			names = append(names, findVariables(field.Type, fieldName)...)
		} else if field.Name == fieldName {
			names = append(names, name)
		}
	}
	return names
}
