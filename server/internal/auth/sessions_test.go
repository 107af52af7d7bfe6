package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/testutil"
)

func getStatus(t *testing.T, client *apitest.Client) int {
	t.Helper()
	return client.Do(t, http.MethodGet, "/me", nil).Status
}

func TestRevokingADeviceEndsOnlyItsSession(t *testing.T) {
	f := newSignInFixture(t)
	phone := f.SignIn(t)
	tablet := f.SignInAs(t, phone.User)
	require.Equal(t, http.StatusOK, getStatus(t, tablet))

	for _, session := range apitest.Decode[[]openapi.Session](t, phone.Do(t, http.MethodGet, "/sessions", nil)) {
		if !session.IsCurrent {
			phone.Do(t, http.MethodDelete, "/sessions/"+session.ID.String(), nil).RequireSuccess(t)
		}
	}

	assert.Equal(t, http.StatusUnauthorized, getStatus(t, tablet))
	assert.Equal(t, http.StatusOK, getStatus(t, phone))
}

func TestRevocationReachesAnotherInstanceBeforeItsCacheExpires(t *testing.T) {
	first := newSignInFixture(t)
	dependencies := testutil.OpenDependencies(t, first.Dependencies.Config)
	frozenTime := time.Now()
	dependencies.Now = func() time.Time { return frozenTime }
	second := apitest.StartAPI(t, dependencies)
	first.WaitForSubscribers(t, 2)
	client := first.SignIn(t)
	require.Equal(t, http.StatusOK, getStatus(t, second.NewClient(client.Token)))

	client.Do(t, http.MethodPost, "/auth/sign-out", nil).RequireSuccess(t)

	testutil.WaitUntil(t, "the second instance refuses the token", func() bool {
		return getStatus(t, second.NewClient(client.Token)) == http.StatusUnauthorized
	})
}

func TestUnannouncedRevocationTakesEffectWithinFiveSeconds(t *testing.T) {
	f := newSignInFixture(t)
	client := f.SignIn(t)
	require.Equal(t, http.StatusOK, getStatus(t, client))
	require.NoError(t, f.Dependencies.DB.WithContext(t.Context()).Exec("DELETE FROM sessions").Error)

	f.clock.Advance(5 * time.Second)

	assert.Equal(t, http.StatusUnauthorized, getStatus(t, client))
}

func TestSessionExpiresOnlyWhenIdle(t *testing.T) {
	f := newSignInFixture(t)
	active, idle := f.SignIn(t), f.SignIn(t)

	f.clock.Advance(100 * 24 * time.Hour)
	require.Equal(t, http.StatusOK, getStatus(t, active))
	f.clock.Advance(100 * 24 * time.Hour)

	assert.Equal(t, http.StatusOK, getStatus(t, active))
	assert.Equal(t, http.StatusUnauthorized, getStatus(t, idle))
}

func TestOnlyASignedSessionTokenAuthenticates(t *testing.T) {
	f := newSignInFixture(t)
	client := f.SignIn(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(client.Token, jwt.MapClaims{})
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, parsed.Claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	otherSecret, err := jwt.NewWithClaims(jwt.SigningMethodHS256, parsed.Claims).SignedString([]byte("another secret"))
	require.NoError(t, err)
	socketToken := apitest.Decode[openapi.SocketToken](t, client.Do(t, http.MethodPost, "/auth/socket-token", nil)).Token

	for name, token := range map[string]string{"unsigned": unsigned, "other secret": otherSecret, "socket token": socketToken} {
		assert.Equal(t, http.StatusUnauthorized, getStatus(t, f.NewClient(token)), name)
	}
}

func TestSocketTokenExpiresAfterAMinute(t *testing.T) {
	f := newSignInFixture(t)
	token := apitest.Decode[openapi.SocketToken](t, f.SignIn(t).Do(t, http.MethodPost, "/auth/socket-token", nil)).Token
	d := f.Dependencies

	f.clock.Advance(time.Minute)
	_, err := auth.NewSessions(d.DB, d.Events, d.Config.SessionSecret, d.Now).AuthenticateSocket(t.Context(), token)

	assert.True(t, apperror.HasCode(err, apperror.CodeUnauthorized))
}

func TestFindRevokedSessionsReturnsOnlyDeletedOnes(t *testing.T) {
	f := newSignInFixture(t)
	d := f.Dependencies
	sessions := auth.NewSessions(d.DB, d.Events, d.Config.SessionSecret, d.Now)
	active, err := sessions.AuthenticateRequest(t.Context(), f.SignIn(t).Token)
	require.NoError(t, err)
	deletedID := uuid.New()

	revokedIDs, err := sessions.FindRevokedSessions(t.Context(), []uuid.UUID{active.SessionID, deletedID})

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{deletedID}, revokedIDs)
}
