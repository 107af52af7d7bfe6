package auth

import (
	"context"
	"crypto/ecdsa"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"

	"daymark/server/internal/apperror"
	"daymark/server/internal/config"
)

// AppleURL is the issuer of identity tokens and the origin of Apple's sign-in API.
const AppleURL = "https://appleid.apple.com"

// AppleCredential is what the device receives from Sign in with Apple.
type AppleCredential struct {
	IdentityToken     string
	AuthorizationCode string
	// Nonce is the value whose SHA-256 the device gave to Apple.
	Nonce string
}

// AppleUser is a verified Apple ID. Email is empty unless Apple has verified it.
type AppleUser struct {
	Subject      string
	Email        string
	RefreshToken string
}

// AppleProvider verifies and revokes Sign in with Apple credentials.
type AppleProvider interface {
	VerifyCredential(ctx context.Context, credential AppleCredential) (AppleUser, error)
	RevokeToken(ctx context.Context, refreshToken string) error
}

// AppleClient is the AppleProvider that calls Apple. Without a private key it refuses every call.
type AppleClient struct {
	settings   config.Apple
	baseURL    string
	privateKey *ecdsa.PrivateKey
	now        func() time.Time
}

type appleClaims struct {
	jwt.RegisteredClaims
	Nonce string `json:"nonce"`
	Email string `json:"email"`
	// EmailVerified is a boolean or a string.
	EmailVerified any `json:"email_verified"`
}

// NewAppleClient returns a client of the API at baseURL, which is AppleURL outside tests.
func NewAppleClient(settings config.Apple, baseURL string, now func() time.Time) (*AppleClient, error) {
	client := &AppleClient{settings: settings, baseURL: baseURL, now: now}
	if settings.PrivateKeyPath == "" {
		return client, nil
	}
	keyPEM, err := os.ReadFile(settings.PrivateKeyPath)
	if err == nil {
		client.privateKey, err = jwt.ParseECPrivateKeyFromPEM(keyPEM)
	}
	if err != nil {
		return nil, fmt.Errorf("read APPLE_PRIVATE_KEY_PATH: %w", err)
	}
	return client, nil
}

// VerifyCredential checks the identity token and redeems the code, which Apple accepts only once.
func (c *AppleClient) VerifyCredential(ctx context.Context, credential AppleCredential) (AppleUser, error) {
	if c.privateKey == nil {
		return AppleUser{}, errAppleNotConfigured
	}
	keys, err := c.fetchKeys(ctx)
	if err != nil {
		return AppleUser{}, err
	}
	claims, err := c.parseIdentityToken(credential.IdentityToken, keys)
	if err != nil {
		return AppleUser{}, err
	}
	if nonceHash := sha256.Sum256([]byte(credential.Nonce)); claims.Nonce != hex.EncodeToString(nonceHash[:]) {
		return AppleUser{}, apperror.New(apperror.CodeInvalidCode, "nonce does not match identityToken")
	}
	tokens, err := c.redeemAuthorizationCode(ctx, credential.AuthorizationCode)
	if err != nil {
		return AppleUser{}, err
	}
	codeClaims, err := c.parseIdentityToken(tokens.IDToken, keys)
	if err != nil {
		return AppleUser{}, err
	}
	if codeClaims.Subject != claims.Subject {
		return AppleUser{}, apperror.New(apperror.CodeInvalidCode, "authorizationCode belongs to another Apple ID")
	}
	user := AppleUser{Subject: claims.Subject, RefreshToken: tokens.RefreshToken}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		user.Email = claims.Email
	}
	return user, nil
}

func (c *AppleClient) parseIdentityToken(token string, keys keyfunc.Keyfunc) (appleClaims, error) {
	var claims appleClaims
	_, err := jwt.ParseWithClaims(token, &claims, keys.Keyfunc,
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Name}), jwt.WithIssuer(AppleURL),
		jwt.WithAudience(c.settings.BundleID), jwt.WithExpirationRequired(), jwt.WithTimeFunc(c.now))
	if err != nil || claims.Subject == "" {
		return claims, errors.Join(apperror.New(apperror.CodeInvalidCode, "identityToken is invalid or expired"), err)
	}
	return claims, nil
}
