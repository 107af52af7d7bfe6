// Package auth signs users in, and issues, checks and revokes their sessions.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"daymark/server/internal/apperror"
)

// The audience keeps a socket token, which travels in a URL, from being accepted as a session token.
const (
	sessionAudience = "session"
	socketAudience  = "socket"
)

// Identity names the user and the session that made a request.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type tokenSigner struct {
	secret []byte
	now    func() time.Time
}

// signToken omits the expiry when expiresAt is nil; the session's row then decides.
func (s tokenSigner) signToken(identity Identity, audience string, expiresAt *jwt.NumericDate) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   identity.UserID.String(),
		ID:        identity.SessionID.String(),
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: expiresAt,
	}).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, nil
}

func (s tokenSigner) parseToken(token, audience string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, tokenErr := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithAudience(audience), jwt.WithTimeFunc(s.now))
	userID, userErr := uuid.Parse(claims.Subject)
	sessionID, sessionErr := uuid.Parse(claims.ID)
	if tokenErr != nil || userErr != nil || sessionErr != nil {
		return Identity{}, apperror.Unauthorized("the %s token is missing, invalid or expired", audience)
	}
	return Identity{UserID: userID, SessionID: sessionID}, nil
}
