package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"

	"daymark/server/internal/apperror"
)

const (
	appleTimeout          = 10 * time.Second
	maxAppleResponseBytes = 1 << 20
	clientSecretLifetime  = 5 * time.Minute
)

var (
	errAppleNotConfigured = apperror.Unavailable("Sign in with Apple is not configured on this server")
	errAppleUnavailable   = apperror.Unavailable("Apple's sign-in service did not answer")
	errInvalidGrant       = apperror.New(apperror.CodeInvalidCode, "authorizationCode is invalid, used or expired")
)

type appleTokens struct {
	IDToken      string `json:"id_token"`
	RefreshToken string `json:"refresh_token"`
}

// RevokeToken ends the app's access to an Apple ID. A token that is no longer valid counts as revoked.
func (c *AppleClient) RevokeToken(ctx context.Context, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	if errors.Is(err, errInvalidGrant) {
		return nil
	}
	return err
}

// fetchKeys is not cached: a sign-in is rare and calls Apple anyway, and a rotated key works at once.
func (c *AppleClient) fetchKeys(ctx context.Context) (keyfunc.Keyfunc, error) {
	body, err := c.sendRequest(ctx, http.MethodGet, "/auth/keys", nil)
	if err != nil {
		return nil, err
	}
	keys, err := keyfunc.NewJWKSetJSON(body)
	if err != nil {
		return nil, errors.Join(errAppleUnavailable, err)
	}
	return keys, nil
}

func (c *AppleClient) redeemAuthorizationCode(ctx context.Context, code string) (appleTokens, error) {
	var tokens appleTokens
	body, err := c.postForm(ctx, "/auth/token", url.Values{"code": {code}, "grant_type": {"authorization_code"}})
	if err != nil {
		return tokens, err
	}
	if err := json.Unmarshal(body, &tokens); err != nil {
		return tokens, errors.Join(errAppleUnavailable, err)
	}
	return tokens, nil
}

func (c *AppleClient) postForm(ctx context.Context, path string, form url.Values) ([]byte, error) {
	if c.privateKey == nil {
		return nil, errAppleNotConfigured
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.settings.TeamID,
		"sub": c.settings.BundleID,
		"aud": AppleURL,
		"iat": c.now().Unix(),
		"exp": c.now().Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.settings.KeyID
	clientSecret, err := token.SignedString(c.privateKey)
	if err != nil {
		return nil, fmt.Errorf("sign Apple client secret: %w", err)
	}
	form.Set("client_id", c.settings.BundleID)
	form.Set("client_secret", clientSecret)
	return c.sendRequest(ctx, http.MethodPost, path, form)
}

func (c *AppleClient) sendRequest(ctx context.Context, method, path string, form url.Values) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, appleTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, fmt.Errorf("build Apple request %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, errors.Join(errAppleUnavailable, err)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxAppleResponseBytes))
	if err = errors.Join(err, response.Body.Close()); err != nil {
		return nil, errors.Join(errAppleUnavailable, err)
	}
	if response.StatusCode == http.StatusOK {
		return body, nil
	}
	var failure struct{ Error string }
	if json.Unmarshal(body, &failure) == nil && failure.Error == "invalid_grant" {
		return nil, errInvalidGrant
	}
	return nil, fmt.Errorf("%w: %s answered %d %s", errAppleUnavailable, path, response.StatusCode, failure.Error)
}
