package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
)

const (
	sessionIdleTimeout  = 180 * 24 * time.Hour
	socketTokenLifetime = time.Minute
	// lastSeenInterval is the precision of Session.LastSeenAt.
	lastSeenInterval  = 5 * time.Minute
	defaultDeviceName = "Unknown device"
)

// Sessions issues and checks tokens. It subscribes to the event bus to learn of revocations.
type Sessions struct {
	db     *database.DB
	events *events.Bus
	now    func() time.Time
	signer tokenSigner
	cache  sessionCache
}

// NewSessions returns a Sessions that signs its tokens with secret.
func NewSessions(db *database.DB, bus *events.Bus, secret string, now func() time.Time) *Sessions {
	return &Sessions{db: db, events: bus, now: now, signer: tokenSigner{secret: []byte(secret), now: now}}
}

// CreateSession stores a session for the user and returns its token.
func (s *Sessions) CreateSession(ctx context.Context, userID uuid.UUID, deviceName string) (string, error) {
	session := model.Session{
		ID:         uuid.New(),
		UserID:     userID,
		DeviceName: cmp.Or(deviceName, defaultDeviceName),
		CreatedAt:  s.now(),
		LastSeenAt: s.now(),
	}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return s.signer.signToken(Identity{UserID: userID, SessionID: session.ID}, sessionAudience, nil)
}

// CreateSocketToken returns a short-lived token that only opens a socket.
func (s *Sessions) CreateSocketToken(identity Identity) (string, error) {
	return s.signer.signToken(identity, socketAudience, jwt.NewNumericDate(s.now().Add(socketTokenLifetime)))
}

// AuthenticateRequest checks a session token and that its session is active.
func (s *Sessions) AuthenticateRequest(ctx context.Context, token string) (Identity, error) {
	return s.authenticate(ctx, token, sessionAudience)
}

// AuthenticateSocket checks a socket token and that its session is active.
func (s *Sessions) AuthenticateSocket(ctx context.Context, token string) (Identity, error) {
	return s.authenticate(ctx, token, socketAudience)
}

func (s *Sessions) authenticate(ctx context.Context, token, audience string) (Identity, error) {
	identity, err := s.signer.parseToken(token, audience)
	if err != nil {
		return Identity{}, err
	}
	isActive, generation := s.cache.get(identity.SessionID, s.now())
	if !isActive {
		if err := s.touchSession(ctx, identity); err != nil {
			return Identity{}, err
		}
		s.cache.add(identity.SessionID, generation)
	}
	return identity, nil
}

func (s *Sessions) touchSession(ctx context.Context, identity Identity) error {
	var session model.Session
	err := s.selectActive(ctx).Take(&session, "id = ? AND user_id = ?", identity.SessionID, identity.UserID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return s.DescribeEndedSession(ctx, identity.UserID)
	}
	if err == nil && s.now().Sub(session.LastSeenAt) > lastSeenInterval {
		err = s.db.WithContext(ctx).Model(&session).Update("last_seen_at", s.now()).Error
	}
	if err != nil {
		return fmt.Errorf("check session %s: %w", identity.SessionID, err)
	}
	return nil
}

// DescribeEndedSession returns the error for a valid token whose session no longer exists.
func (s *Sessions) DescribeEndedSession(ctx context.Context, userID uuid.UUID) error {
	var tombstoneCount int64
	err := s.db.WithContext(ctx).Model(&model.DeletedAccount{}).
		Where("user_id_sha256 = ?", model.NewDeletedAccount(userID).UserIDSHA256).Count(&tombstoneCount).Error
	if err != nil {
		return fmt.Errorf("find the tombstone of user %s: %w", userID, err)
	}
	if tombstoneCount > 0 {
		return apperror.AccountDeleted()
	}
	return apperror.Unauthorized("the session has ended")
}

func (s *Sessions) selectActive(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Where("last_seen_at > ?", s.now().Add(-sessionIdleTimeout))
}

// ListSessions returns the user's active sessions, most recently used first.
func (s *Sessions) ListSessions(ctx context.Context, userID uuid.UUID) ([]model.Session, error) {
	var sessions []model.Session
	if err := s.selectActive(ctx).Order("last_seen_at DESC").Find(&sessions, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", userID, err)
	}
	return sessions, nil
}

// FindRevokedSessions returns those of sessionIDs that no longer exist.
func (s *Sessions) FindRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var revokedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`SELECT candidate.id FROM unnest(?::uuid[]) AS candidate (id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = candidate.id)`,
		pq.Array(sessionIDs)).Scan(&revokedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find revoked sessions: %w", err)
	}
	return revokedIDs, nil
}

// RevokeSession ends one of the user's sessions. An unknown id changes nothing.
func (s *Sessions) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	result := s.db.WithContext(ctx).Delete(&model.Session{}, "id = ? AND user_id = ?", sessionID, userID)
	if result.Error != nil {
		return fmt.Errorf("revoke session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected > 0 {
		s.AnnounceRevocation(userID, []uuid.UUID{sessionID})
	}
	return nil
}

// AnnounceRevocation makes every instance drop the deleted sessions and close their sockets.
func (s *Sessions) AnnounceRevocation(userID uuid.UUID, sessionIDs []uuid.UUID) {
	s.cache.remove(sessionIDs)
	s.events.Publish(events.Event{UserID: userID, RevokedSessionIDs: sessionIDs})
}

// HandleEvent implements events.Subscriber.
func (s *Sessions) HandleEvent(event events.Event) {
	if len(event.RevokedSessionIDs) > 0 {
		s.cache.remove(event.RevokedSessionIDs)
	}
}

// HandleGap implements events.Subscriber.
func (s *Sessions) HandleGap() {
	s.cache.clear()
}

// DeleteExpiredCredentials removes idle sessions, and sign-in codes that no limit counts any more.
func DeleteExpiredCredentials(ctx context.Context, db *database.DB, now time.Time) error {
	return errors.Join(
		db.WithContext(ctx).Delete(&model.Session{}, "last_seen_at <= ?", now.Add(-sessionIdleTimeout)).Error,
		db.WithContext(ctx).Delete(&model.SignInCode{}, "created_at <= ?", now.Add(-attemptWindow)).Error,
	)
}
