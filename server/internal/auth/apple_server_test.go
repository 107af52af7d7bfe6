package auth_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/auth"
	"daymark/server/internal/config"
)

const (
	bundleID = "app.daymark"
	nonce    = "device-nonce"
)

// appleServer is a local stand-in for Apple's key, token and revocation endpoints.
type appleServer struct {
	*httptest.Server
	client       *auth.AppleClient
	signingKey   *rsa.PrivateKey
	developerKey *ecdsa.PrivateKey
	// identityTokens maps each unused authorization code to its identity token.
	identityTokens sync.Map
	revokedTokens  chan string
}

func startAppleServer(t *testing.T) *appleServer {
	t.Helper()
	signingKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	developerKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	der, err := x509.MarshalPKCS8PrivateKey(developerKey)
	require.NoError(t, err)
	keyPath := filepath.Join(t.TempDir(), "AuthKey.p8")
	require.NoError(t, os.WriteFile(keyPath, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}), 0o600))

	server := &appleServer{signingKey: signingKey, developerKey: developerKey, revokedTokens: make(chan string, 1)}
	server.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		status, body := server.handleRequest(request)
		writer.WriteHeader(status)
		_ = json.NewEncoder(writer).Encode(body)
	}))
	t.Cleanup(server.Close)
	settings := config.Apple{BundleID: bundleID, TeamID: "TEAM", KeyID: "KEY", PrivateKeyPath: keyPath}
	server.client, err = auth.NewAppleClient(settings, server.URL, time.Now)
	require.NoError(t, err)
	return server
}

func (s *appleServer) handleRequest(request *http.Request) (int, map[string]any) {
	if request.URL.Path == "/auth/keys" {
		modulus := base64.RawURLEncoding.EncodeToString(s.signingKey.N.Bytes())
		key := map[string]string{"kty": "RSA", "kid": "apple", "use": "sig", "alg": "RS256", "n": modulus, "e": "AQAB"}
		return http.StatusOK, map[string]any{"keys": []any{key}}
	}
	secret, err := jwt.Parse(request.FormValue("client_secret"), func(*jwt.Token) (any, error) { return s.developerKey.Public(), nil },
		jwt.WithIssuer("TEAM"), jwt.WithSubject(bundleID), jwt.WithAudience(auth.AppleURL), jwt.WithExpirationRequired())
	if err != nil || secret.Header["kid"] != "KEY" || request.FormValue("client_id") != bundleID {
		return http.StatusBadRequest, map[string]any{"error": "invalid_client"}
	}
	if request.URL.Path == "/auth/revoke" {
		s.revokedTokens <- request.FormValue("token")
		return http.StatusOK, nil
	}
	identityToken, ok := s.identityTokens.LoadAndDelete(request.FormValue("code"))
	if !ok {
		return http.StatusBadRequest, map[string]any{"error": "invalid_grant"}
	}
	return http.StatusOK, map[string]any{"id_token": identityToken, "refresh_token": "refresh-" + request.FormValue("code")}
}

// authorize returns what a device receives, with overrides applied to the identity token's claims.
func (s *appleServer) authorize(t *testing.T, overrides jwt.MapClaims) openapi.AppleSignIn {
	t.Helper()
	nonceHash := sha256.Sum256([]byte(nonce))
	claims := jwt.MapClaims{
		"iss": auth.AppleURL, "aud": bundleID, "sub": "001234.ana", "exp": time.Now().Add(time.Hour).Unix(),
		"nonce": hex.EncodeToString(nonceHash[:]), "email": email, "email_verified": true,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "apple"
	signed, err := token.SignedString(s.signingKey)
	require.NoError(t, err)
	code := rand.Text()
	s.identityTokens.Store(code, signed)
	return openapi.AppleSignIn{IdentityToken: signed, AuthorizationCode: code, Nonce: nonce}
}
