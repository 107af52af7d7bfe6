// Package billing verifies store receipts and derives each user's plan from them.
package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
)

// Report is a store's verified statement about one purchase.
type Report struct {
	// Purchase has every field but UserID set.
	Purchase model.Purchase
	// AccountToken is the user id that the app gave to the store, or uuid.Nil.
	AccountToken uuid.UUID
	// ReplacedID is the purchase that this one retires, if any.
	ReplacedID string
	// Acknowledge, if set, tells the store that the purchase has been granted.
	Acknowledge func(ctx context.Context) error
}

// Verifier checks one store's receipts.
type Verifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Report, error)
}

// Verifiers holds the Verifier of each configured store.
type Verifiers map[model.Store]Verifier

// Service records purchases and sets plans.
type Service struct {
	db        *database.DB
	verifiers Verifiers
	now       func() time.Time
}

var errOtherAccount = newReceiptError("the purchase belongs to another account")

// NewService returns a Service.
func NewService(db *database.DB, verifiers Verifiers, now func() time.Time) *Service {
	return &Service{db: db, verifiers: verifiers, now: now}
}

// GetProductPlan returns the plan that a store product sells.
func GetProductPlan(productID string) (model.Plan, error) {
	switch productID {
	case "app.daymark.pro.monthly":
		return model.PlanPro, nil
	case "app.daymark.unlimited.monthly":
		return model.PlanUnlimited, nil
	default:
		return "", newReceiptError("product %q is not a Daymark plan", productID)
	}
}

// RedeemReceipt verifies a receipt for the user. An expired or refunded one is recorded and grants nothing.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, store model.Store, receipt string) error {
	report, err := s.verifyReceipt(ctx, store, receipt)
	if err != nil {
		return err
	}
	ownerID, err := s.findOwner(ctx, report)
	if err != nil {
		return err
	}
	if ownerID != uuid.Nil && ownerID != userID {
		return errOtherAccount
	}
	return s.applyReport(ctx, userID, report)
}

// ApplyNotification records a report that a store sent by itself. It ignores one that no account owns.
func (s *Service) ApplyNotification(ctx context.Context, report Report) error {
	ownerID, err := s.findOwner(ctx, report)
	if err != nil || ownerID == uuid.Nil {
		return err
	}
	return s.applyReport(ctx, ownerID, report)
}

func (s *Service) verifyReceipt(ctx context.Context, store model.Store, receipt string) (Report, error) {
	verifier, ok := s.verifiers[store]
	if !ok {
		return Report{}, newNotConfiguredError(store)
	}
	return verifier.VerifyReceipt(ctx, receipt)
}

// findOwner returns the account named in the purchase or, failing that, the one that holds its subscription.
// It returns uuid.Nil for a purchase made outside the app or by a deleted account; the first claim gets it.
func (s *Service) findOwner(ctx context.Context, report Report) (uuid.UUID, error) {
	var owner uuid.NullUUID
	err := s.db.WithContext(ctx).Raw(`SELECT coalesce(
			(SELECT id FROM users WHERE id = ?),
			(SELECT user_id FROM purchases WHERE store = ? AND subscription_id = ? ORDER BY expires_at DESC LIMIT 1))`,
		report.AccountToken, report.Purchase.Store, report.Purchase.SubscriptionID).Row().Scan(&owner)
	if err != nil {
		return uuid.Nil, fmt.Errorf("find owner of purchase: %w", err)
	}
	return owner.UUID, nil
}

func (s *Service) applyReport(ctx context.Context, userID uuid.UUID, report Report) error {
	purchase := report.Purchase
	purchase.UserID = userID
	if err := s.changePurchases(ctx, userID, func(tx *database.Tx) error { return storePurchase(tx, purchase) }); err != nil {
		return err
	}
	if err := s.retirePurchase(ctx, purchase.Store, report.ReplacedID); err != nil {
		return err
	}
	if report.Acknowledge != nil {
		return report.Acknowledge(ctx)
	}
	return nil
}

func storePurchase(tx *database.Tx, purchase model.Purchase) error {
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "store"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"plan", "expires_at", "is_revoked", "reported_at", "check_at"}),
		Where: clause.Where{Exprs: []clause.Expression{clause.Expr{
			SQL: "purchases.user_id = excluded.user_id AND purchases.reported_at <= excluded.reported_at",
		}}},
	}).Create(&purchase).Error
	if err != nil {
		return err
	}
	var stored model.Purchase
	if err := tx.Take(&stored, "store = ? AND id = ?", purchase.Store, purchase.ID).Error; err != nil {
		return err
	}
	if stored.UserID != purchase.UserID {
		return errOtherAccount
	}
	return nil
}

func (s *Service) retirePurchase(ctx context.Context, store model.Store, id string) error {
	var replaced model.Purchase
	result := s.db.WithContext(ctx).Find(&replaced, "store = ? AND id = ? AND NOT is_replaced", store, id)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.changePurchases(ctx, replaced.UserID, func(tx *database.Tx) error {
		return tx.Model(&replaced).Updates(map[string]any{"is_replaced": true, "check_at": nil}).Error
	})
}

// changePurchases runs change, and sets the user's plan to the best purchase that is still valid.
func (s *Service) changePurchases(ctx context.Context, userID uuid.UUID, change func(tx *database.Tx) error) error {
	err := s.db.Write(ctx, userID, events.NewUserChange(userID), func(tx *database.Tx) error {
		if err := change(tx); err != nil {
			return err
		}
		var best model.Purchase
		result := tx.Where("user_id = ? AND NOT is_revoked AND NOT is_replaced AND expires_at > ?", userID, s.now()).
			Order("plan = 'unlimited' DESC, expires_at DESC").Limit(1).Find(&best)
		if result.Error != nil {
			return result.Error
		}
		user := model.User{ID: userID, Plan: model.PlanFree}
		if result.RowsAffected > 0 {
			user.Plan, user.PlanExpiresAt = best.Plan, &best.ExpiresAt
		}
		return tx.Select("plan", "plan_expires_at").Updates(&user).Error
	})
	if err != nil {
		return fmt.Errorf("update plan of user %s: %w", userID, err)
	}
	return nil
}

func newReceiptError(format string, args ...any) error {
	return apperror.New(apperror.CodeInvalidReceipt, format, args...)
}

func newNotConfiguredError(store model.Store) error {
	return apperror.Unavailable("%s purchases are not configured on this server", store)
}
