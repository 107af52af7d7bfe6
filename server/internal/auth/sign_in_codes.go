package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"net/url"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

const (
	codeLifetime       = 15 * time.Minute
	maxAttemptsPerCode = 5
	// A six-digit code is guessable given enough mails, so failures are also capped per address.
	// Neither cap applies to the link, so guessing cannot lock the owner out.
	maxAttemptsPerWindow = 30
	attemptWindow        = 24 * time.Hour
)

// SignInCodes mails single-use links and codes, and exchanges them for the address that they prove.
type SignInCodes struct {
	db       *database.DB
	settings config.Config
	now      func() time.Time
}

// NewSignInCodes returns a SignInCodes that sends through settings.SMTP.
func NewSignInCodes(db *database.DB, settings config.Config, now func() time.Time) *SignInCodes {
	return &SignInCodes{db: db, settings: settings, now: now}
}

// SendCode mails a new link and code. It behaves the same whether or not the account exists.
func (s *SignInCodes) SendCode(ctx context.Context, address string) error {
	email, err := NormalizeEmail(address)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	token, code := rand.Text(), fmt.Sprintf("%06d", number)
	row := model.SignInCode{
		ID:        uuid.New(),
		Email:     email,
		TokenHash: s.hashSecret(token),
		CodeHash:  s.hashSecret(email + code),
		CreatedAt: s.now(),
	}
	if err := s.runLocked(ctx, email, func(tx *gorm.DB) error { return s.insertCode(tx, row) }); err != nil {
		return err
	}
	link := strings.TrimRight(s.settings.PublicURL, "/") + "/auth/open?token=" + url.QueryEscape(token)
	if err := sendSignInMail(s.settings.SMTP, email, signInMail{Link: link, Code: code}); err != nil {
		// A mail that was not sent does not count towards the limit.
		return errors.Join(err, s.db.WithContext(ctx).Delete(&row).Error)
	}
	return nil
}

func (s *SignInCodes) insertCode(tx *gorm.DB, row model.SignInCode) error {
	var sentTimes []time.Time
	err := tx.Model(&model.SignInCode{}).Where("email = ? AND created_at > ?", row.Email, row.CreatedAt.Add(-time.Hour)).
		Order("created_at").Pluck("created_at", &sentTimes).Error
	if err != nil {
		return fmt.Errorf("count sign-in mails: %w", err)
	}
	if limit := s.settings.RateLimits.SignInMailsPerHour; len(sentTimes) >= limit {
		return apperror.RateLimited(sentTimes[0].Add(time.Hour).Sub(row.CreatedAt),
			fmt.Sprintf("more than %d sign-in mails to this address in an hour", limit))
	}
	return tx.Create(&row).Error
}

// RedeemToken consumes a link token and returns the address that it was sent to.
func (s *SignInCodes) RedeemToken(ctx context.Context, token string) (string, error) {
	var email string
	err := s.db.WithContext(ctx).Raw(`UPDATE sign_in_codes SET is_used = true
		WHERE token_hash = ? AND NOT is_used AND created_at > ? RETURNING email`,
		s.hashSecret(token), s.now().Add(-codeLifetime)).Scan(&email).Error
	if err != nil {
		return "", fmt.Errorf("redeem sign-in token: %w", err)
	}
	if email == "" {
		return "", apperror.New(apperror.CodeInvalidCode, "the link is invalid, used or expired")
	}
	return email, nil
}

// RedeemCode consumes a typed code, ignoring spaces and dashes, and returns the normalised address.
func (s *SignInCodes) RedeemCode(ctx context.Context, address, code string) (string, error) {
	email, err := NormalizeEmail(address)
	if err != nil {
		return "", err
	}
	digits := strings.Join(strings.FieldsFunc(code, func(r rune) bool { return unicode.IsSpace(r) || r == '-' }), "")
	var isMatch bool
	err = s.runLocked(ctx, email, func(tx *gorm.DB) (err error) {
		isMatch, err = s.attemptCode(tx, email, s.hashSecret(email+digits))
		return err
	})
	if err != nil {
		return "", err
	}
	if !isMatch {
		return "", apperror.New(apperror.CodeInvalidCode, "the code is invalid, used or expired")
	}
	return email, nil
}

func (s *SignInCodes) attemptCode(tx *gorm.DB, email string, codeHash []byte) (isMatch bool, err error) {
	var attemptCount int
	err = tx.Raw("SELECT coalesce(sum(attempt_count), 0) FROM sign_in_codes WHERE email = ? AND created_at > ?",
		email, s.now().Add(-attemptWindow)).Scan(&attemptCount).Error
	if err != nil {
		return false, fmt.Errorf("count sign-in attempts: %w", err)
	}
	if attemptCount >= maxAttemptsPerWindow {
		return false, apperror.RateLimited(attemptWindow, "too many wrong codes for this address; use the link in the mail")
	}
	openCodes := tx.Model(&model.SignInCode{}).
		Where("email = ? AND NOT is_used AND created_at > ? AND attempt_count < ?",
			email, s.now().Add(-codeLifetime), maxAttemptsPerCode).
		Session(&gorm.Session{})
	match := openCodes.Where("code_hash = ?", codeHash).Update("is_used", true)
	if match.Error != nil || match.RowsAffected > 0 {
		return match.Error == nil, match.Error
	}
	return false, openCodes.Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
}

// runLocked serialises the transactions of one address, so that concurrent requests obey the limits.
func (s *SignInCodes) runLocked(ctx context.Context, email string, run func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", email).Error; err != nil {
			return fmt.Errorf("lock sign-in address: %w", err)
		}
		return run(tx)
	})
}

// hashSecret is keyed, because a plain hash of six digits is reversed in a moment.
func (s *SignInCodes) hashSecret(secret string) []byte {
	mac := hmac.New(sha256.New, []byte(s.settings.SessionSecret))
	mac.Write([]byte("sign-in:" + secret))
	return mac.Sum(nil)
}
