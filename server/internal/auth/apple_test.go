package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/testutil"
)

func startWithApple(t *testing.T) (*apitest.Server, *appleServer) {
	t.Helper()
	apple := startAppleServer(t)
	dependencies := testutil.NewDependencies(t)
	dependencies.Providers.AppleSignIn = apple.client
	return apitest.StartAPI(t, dependencies), apple
}

func signInWithApple(t *testing.T, server *apitest.Server, body openapi.AppleSignIn) apitest.Response {
	t.Helper()
	return server.NewClient("").Do(t, http.MethodPost, "/auth/apple", body)
}

func TestAppleAccountIsKeyedOnTheSubject(t *testing.T) {
	server, apple := startWithApple(t)

	first := signInWithApple(t, server, apple.authorize(t, nil))
	second := signInWithApple(t, server, apple.authorize(t, jwt.MapClaims{"email": "changed@example.com"}))

	assert.Equal(t, apitest.Decode[openapi.SignInResult](t, first).User, apitest.Decode[openapi.SignInResult](t, second).User)
}

func TestAppleIDJoinsTheAccountOfItsVerifiedEmail(t *testing.T) {
	server, apple := startWithApple(t)
	user := testutil.CreateUser(t, server.Dependencies.DB)

	response := signInWithApple(t, server, apple.authorize(t, jwt.MapClaims{"email": user.Email, "email_verified": "true"}))

	assert.Equal(t, user.ID, apitest.Decode[openapi.SignInResult](t, response).User.ID)
}

func TestAppleIDWithAnUnverifiedEmailReachesNoAccount(t *testing.T) {
	server, apple := startWithApple(t)
	user := testutil.CreateUser(t, server.Dependencies.DB)

	for _, isVerified := range []any{false, "false", nil} {
		response := signInWithApple(t, server, apple.authorize(t, jwt.MapClaims{"email": user.Email, "email_verified": isVerified}))

		assert.Equal(t, openapi.ErrorCodeInvalidRequest, response.GetErrorCode(t))
	}
}

func TestInvalidAppleCredentialIsRefused(t *testing.T) {
	server, apple := startWithApple(t)
	replayed := apple.authorize(t, nil)
	signInWithApple(t, server, replayed).RequireSuccess(t)
	forged := apple.authorize(t, nil)
	forged.IdentityToken = startAppleServer(t).authorize(t, nil).IdentityToken
	mismatched := apple.authorize(t, nil)
	mismatched.AuthorizationCode = apple.authorize(t, jwt.MapClaims{"sub": "someone.else"}).AuthorizationCode
	cases := map[string]openapi.AppleSignIn{
		"another issuer":          apple.authorize(t, jwt.MapClaims{"iss": "https://other.example"}),
		"another app":             apple.authorize(t, jwt.MapClaims{"aud": "com.other"}),
		"expired":                 apple.authorize(t, jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"no expiry":               apple.authorize(t, jwt.MapClaims{"exp": nil}),
		"unhashed nonce":          apple.authorize(t, jwt.MapClaims{"nonce": nonce}),
		"another signing key":     forged,
		"used code":               replayed,
		"code of another subject": mismatched,
	}
	for name, body := range cases {
		assert.Equal(t, openapi.ErrorCodeInvalidCode, signInWithApple(t, server, body).GetErrorCode(t), name)
	}
}

func TestAppleOutageIsReportedAsUnavailable(t *testing.T) {
	server, apple := startWithApple(t)
	apple.Close()

	assert.Equal(t, openapi.ErrorCodeUnavailable, signInWithApple(t, server, apple.authorize(t, nil)).GetErrorCode(t))
}

func TestAppleSignInWithoutConfigurationIsRefused(t *testing.T) {
	server := apitest.StartAPI(t, testutil.NewDependencies(t))

	response := signInWithApple(t, server, openapi.AppleSignIn{IdentityToken: "token", AuthorizationCode: "code", Nonce: nonce})

	assert.Contains(t, string(response.Body), "not configured")
}

func TestAccountDeletionRevokesTheAppleToken(t *testing.T) {
	server, apple := startWithApple(t)
	credential := apple.authorize(t, nil)
	result := apitest.Decode[openapi.SignInResult](t, signInWithApple(t, server, credential))

	server.NewClient(result.Token).Do(t, http.MethodDelete, "/me", nil).RequireSuccess(t)

	require.Len(t, apple.revokedTokens, 1)
	assert.Equal(t, "refresh-"+credential.AuthorizationCode, <-apple.revokedTokens)
}
