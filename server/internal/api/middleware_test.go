package api_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/testutil"
)

func sendRawJSON(t *testing.T, client *apitest.Client, method, path string, body io.Reader) apitest.Response {
	t.Helper()
	return client.Send(t, method, path, http.Header{"Content-Type": {"application/json"}}, body)
}

func TestEveryResponseHasServerTimeAndRequestID(t *testing.T) {
	dependencies := testutil.NewDependencies(t)
	now := time.Now().Add(time.Hour)
	dependencies.Now = func() time.Time { return now }
	client := apitest.StartAPI(t, dependencies).NewClient("")

	for _, path := range []string{"/healthz", "/me", "/unknown", "/auth/link"} {
		header := client.Do(t, http.MethodGet, path, nil).Header

		assert.Equal(t, strconv.FormatInt(now.UnixMilli(), 10), header.Get("X-Server-Time"), path)
		assert.NotEmpty(t, header.Get("X-Request-Id"), path)
	}
}

func TestInvalidRequestNamesItsFaultWithoutEchoingText(t *testing.T) {
	client := apitest.StartAPI(t, testutil.NewDependencies(t)).SignIn(t)
	cases := []struct{ method, path, body, expected string }{
		{http.MethodPatch, "/me", `{"biometricLock": "private"}`, "body.biometricLock"},
		{http.MethodPatch, "/me", `{"private`, "body: failed to decode"},
		{http.MethodPatch, "/me", `{"timeZone": "Mars/Olympus"}`, "timeZone"},
		{http.MethodPatch, "/me", ``, "body is missing"},
		{http.MethodPut, "/tasks/" + uuid.NewString(), `{"title": "private", "updatedAt": "9999-12-31T23:59:59Z"}`, "year from 1900"},
		{http.MethodGet, "/notes?before=0000-01-01", ``, "year from 1900"},
		{http.MethodGet, "/tasks?limit=0", ``, "query parameter limit"},
		{http.MethodDelete, "/sessions/7", ``, "parameter id"},
	}
	for _, testCase := range cases {
		response := sendRawJSON(t, client, testCase.method, testCase.path, strings.NewReader(testCase.body))

		assert.Equal(t, openapi.ErrorCodeInvalidRequest, response.GetErrorCode(t))
		assert.Contains(t, string(response.Body), testCase.expected)
		assert.NotContains(t, string(response.Body), "private")
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	client := apitest.StartAPI(t, testutil.NewDependencies(t)).NewClient("")
	content := bytes.Repeat([]byte(" "), 257<<10)
	bodies := map[string]io.Reader{"declared length": bytes.NewReader(content), "chunked": io.MultiReader(bytes.NewReader(content))}

	for name, body := range bodies {
		assert.Equal(t, openapi.ErrorCodeTooLarge, sendRawJSON(t, client, http.MethodPost, "/auth/link", body).GetErrorCode(t), name)
	}
}

func TestNULInTextIsReplaced(t *testing.T) {
	client := apitest.StartAPI(t, testutil.NewDependencies(t)).SignIn(t)

	response := client.Do(t, http.MethodPut, "/tasks/"+uuid.NewString(), openapi.NewTask{Title: "a\x00b", UpdatedAt: time.Now()})

	assert.Equal(t, "a\uFFFDb", apitest.Decode[openapi.Task](t, response).Title)
}

func TestRateLimitAppliesPerUserAndPerMinute(t *testing.T) {
	dependencies, clock := testutil.NewDependencies(t), &testutil.Clock{}
	dependencies.Now = clock.Now
	dependencies.Config.RateLimits.UserRequestsPerMinute = 1
	server := apitest.StartAPI(t, dependencies)
	client := server.SignIn(t)
	client.Do(t, http.MethodGet, "/me", nil).RequireSuccess(t)

	assert.Equal(t, openapi.ErrorCodeRateLimited, client.Do(t, http.MethodGet, "/me", nil).GetErrorCode(t))
	server.SignIn(t).Do(t, http.MethodGet, "/me", nil).RequireSuccess(t)
	clock.Advance(time.Minute)
	client.Do(t, http.MethodGet, "/me", nil).RequireSuccess(t)
}

func TestPublicRateLimitIgnoresAnUntrustedForwardedAddress(t *testing.T) {
	dependencies := testutil.NewDependencies(t)
	dependencies.Config.RateLimits.PublicRequestsPerMinute = 1
	client := apitest.StartAPI(t, dependencies).NewClient("")
	client.Do(t, http.MethodGet, "/auth/open?token=a", nil).RequireSuccess(t)

	response := client.Send(t, http.MethodGet, "/auth/open?token=a", http.Header{"X-Forwarded-For": {"192.0.2.1"}}, nil)

	assert.Equal(t, openapi.ErrorCodeRateLimited, response.GetErrorCode(t))
}

func TestLogHasRequestIDsAndNoTokensOrText(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, logFile.Close()) })
	dependencies := testutil.NewDependencies(t)
	dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, nil))
	client := apitest.StartAPI(t, dependencies).SignIn(t)

	client.Do(t, http.MethodGet, "/auth/open?token=private", nil)
	client.Do(t, http.MethodPatch, "/me", openapi.UserPatch{TimeZone: new("private")})
	response := client.Do(t, http.MethodPut, "/tasks/"+uuid.NewString(), openapi.NewTask{Title: "private", UpdatedAt: time.Now()})

	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(log), response.Header.Get("X-Request-Id"))
	assert.NotContains(t, string(log), "private")
	assert.NotContains(t, string(log), client.Token)
}

func TestRedisOutageFailsReadinessButNoWrite(t *testing.T) {
	settings := testutil.NewConfig(t)
	settings.RedisURL = "unix://" + filepath.Join(t.TempDir(), "missing.sock")
	client := apitest.StartAPI(t, testutil.OpenDependencies(t, settings)).SignIn(t)

	write := client.Do(t, http.MethodPatch, "/me", openapi.UserPatch{BiometricLock: new(true)})

	assert.True(t, apitest.Decode[openapi.User](t, write).BiometricLock)
	assert.Equal(t, openapi.ErrorCodeUnavailable, client.Do(t, http.MethodGet, "/readyz", nil).GetErrorCode(t))
}
