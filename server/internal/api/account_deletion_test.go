package api_test

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/account"
	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/auth"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

// recordingApple records revocations, and fails them while err is set.
type recordingApple struct {
	auth.AppleProvider
	err           error
	revokedTokens []string
}

func (a *recordingApple) RevokeToken(_ context.Context, token string) error {
	if a.err == nil {
		a.revokedTokens = append(a.revokedTokens, token)
	}
	return a.err
}

func finishDeletions(t *testing.T, server *apitest.Server, apple auth.AppleProvider) error {
	t.Helper()
	d := server.Dependencies
	return account.NewDeleter(d.DB, d.Files, apple, func() time.Time { return time.Now().Add(time.Hour) }).FinishDeletions(t.Context())
}

func TestAccountDeletionRemovesEveryRowAndFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartAPI(t, testutil.NewDependencies(t))
	owner := seedAccount(t, server)
	for table, rows := range dumpUserRows(t, server, owner.User) {
		if table != "account_deletions" && table != "deleted_accounts" {
			require.NotEmpty(t, rows, "seedAccount must store a row in %s", table)
		}
	}
	require.NotEmpty(t, readStoredFiles(t, server, "."))

	owner.Do(t, http.MethodDelete, "/me", nil).RequireSuccess(t)

	assert.Empty(t, readStoredFiles(t, server, "."))
	assert.Equal(t, http.StatusUnauthorized, owner.Do(t, http.MethodGet, "/tasks", nil).Status)
	require.NoError(t, finishDeletions(t, server, &recordingApple{}))
	for table, rows := range dumpUserRows(t, server, owner.User) {
		assert.Empty(t, rows, table)
	}
}

func readUnauthorizedError(t *testing.T, client *apitest.Client) (body openapi.Error) {
	t.Helper()
	response := client.Do(t, http.MethodGet, "/changes", nil)
	require.Equal(t, http.StatusUnauthorized, response.Status)
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

func TestTokenOfADeletedAccountIsToldOfTheDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.StartAPI(t, testutil.NewDependencies(t))
	client := server.SignIn(t)

	client.Do(t, http.MethodDelete, "/me", nil).RequireSuccess(t)
	require.NoError(t, finishDeletions(t, server, &recordingApple{}))

	assert.Equal(t, new(true), readUnauthorizedError(t, client).IsAccountDeleted)
}

func TestRevokedTokenIsNotToldOfADeletion(t *testing.T) {
	t.Parallel()
	client := apitest.StartAPI(t, testutil.NewDependencies(t)).SignIn(t)

	client.Do(t, http.MethodPost, "/auth/sign-out", nil).RequireSuccess(t)

	assert.Nil(t, readUnauthorizedError(t, client).IsAccountDeleted)
}

func TestAccountThatARestoredBackupLacksIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.StartAPI(t, testutil.NewDependencies(t))
	client := server.SignIn(t)

	require.NoError(t, server.Dependencies.DB.WithContext(t.Context()).Delete(&model.User{}, "id = ?", client.User.ID).Error)

	assert.Nil(t, readUnauthorizedError(t, client).IsAccountDeleted)
}

func signInWithCachedSession(t *testing.T, server *apitest.Server) *apitest.Client {
	t.Helper()
	server.WaitForSubscribers(t, 1) // Subscribing clears the session cache.
	client := server.SignIn(t)
	client.Do(t, http.MethodGet, "/me", nil).RequireSuccess(t)
	return client
}

func TestAccountLostInAFailoverIsNotReportedAsDeletedWhileItsSessionIsCached(t *testing.T) {
	t.Parallel()
	server := apitest.StartAPI(t, testutil.NewDependencies(t))
	client := signInWithCachedSession(t, server)

	require.NoError(t, server.Dependencies.DB.WithContext(t.Context()).Delete(&model.User{}, "id = ?", client.User.ID).Error)

	assert.Nil(t, readUnauthorizedError(t, client).IsAccountDeleted)
}

func TestDeletionIsReportedWhileTheSessionIsCached(t *testing.T) {
	t.Parallel()
	server := apitest.StartAPI(t, testutil.NewDependencies(t))
	client := signInWithCachedSession(t, server)
	dependencies := server.Dependencies

	_, err := account.NewDeleter(dependencies.DB, dependencies.Files, &recordingApple{}, time.Now).DeleteRows(t.Context(), client.User.ID)

	require.NoError(t, err)
	assert.Equal(t, new(true), readUnauthorizedError(t, client).IsAccountDeleted)
}

func TestFileWrittenByAJobAfterDeletionIsRemoved(t *testing.T) {
	t.Parallel()
	server := apitest.StartAPI(t, testutil.NewDependencies(t))
	client := server.SignIn(t)
	client.Do(t, http.MethodDelete, "/me", nil).RequireSuccess(t)
	_, err := server.Dependencies.Files.Write(client.User.ID, "thumbnail", strings.NewReader("late"), 100)
	require.NoError(t, err)

	require.NoError(t, finishDeletions(t, server, &recordingApple{}))

	assert.Empty(t, readStoredFiles(t, server, "."))
}

func TestAppleRevocationIsRetriedAfterAnOutage(t *testing.T) {
	t.Parallel()
	server := apitest.StartAPI(t, testutil.NewDependencies(t))
	client := server.SignIn(t)
	identity := model.AppleIdentity{Subject: "subject", UserID: client.User.ID, RefreshToken: "refresh"}
	require.NoError(t, server.Dependencies.DB.WithContext(t.Context()).Create(&identity).Error)
	client.Do(t, http.MethodDelete, "/me", nil).RequireSuccess(t)
	apple := &recordingApple{err: errors.New("outage")}
	require.Error(t, finishDeletions(t, server, apple))

	apple.err = nil
	require.NoError(t, finishDeletions(t, server, apple))

	assert.Equal(t, []string{"refresh"}, apple.revokedTokens)
}
