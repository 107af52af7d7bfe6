package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":      "postgres://localhost/daymark",
		"REDIS_URL":         "redis://localhost",
		"PUBLIC_URL":        "https://daymark.example",
		"SESSION_SECRET":    "3f9a1c7e5b2d8046af13c97e5d2b8a60",
		"STORAGE_DIRECTORY": "/var/lib/daymark",
		"SMTP_HOST":         "mail.example",
		"SMTP_FROM":         "Daymark <sign-in@daymark.example>",
	}
}

func TestLoadAppliesDefaults(t *testing.T) {
	settings, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.GetListenAddress())
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range newEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	cases := []struct{ name, value string }{
		{"SESSION_SECRET", "too-short"},
		{"SESSION_SECRET", strings.Repeat("ab", 32)},
		{"PUBLIC_URL", "daymark.example"},
		{"SMTP_FROM", "Daymark"},
		{"SMTP_PORT", "submission"},
		{"LOG_LEVEL", "loud"},
		{"DATABASE_POOL_SIZE", "0"},
		{"APPLE_KEY_ID", "set-without-its-key"},
		{"GOOGLE_PLAY_PACKAGE_NAME", "app.daymark"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			environment := newEnvironment()
			environment[testCase.name] = testCase.value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}
