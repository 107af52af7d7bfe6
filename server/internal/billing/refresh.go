package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

const (
	refreshBatchSize = 500
	failedCheckDelay = 5 * time.Minute
)

// RefreshPlans asks the store about the purchases that are due, then ends the plans that have expired.
func (s *Service) RefreshPlans(ctx context.Context) error {
	var purchases []model.Purchase
	err := s.db.WithContext(ctx).Order("check_at").Limit(refreshBatchSize).Find(&purchases, "check_at <= ?", s.now()).Error
	if err != nil {
		return fmt.Errorf("list purchases to check: %w", err)
	}
	var failures []error
	for _, purchase := range purchases {
		failures = append(failures, s.checkPurchase(ctx, purchase))
	}

	var userIDs []uuid.UUID
	err = s.db.WithContext(ctx).Model(&model.User{}).Where("plan_expires_at <= ?", s.now()).
		Limit(refreshBatchSize).Pluck("id", &userIDs).Error
	failures = append(failures, err)
	for _, userID := range userIDs {
		failures = append(failures, s.changePurchases(ctx, userID, func(*database.Tx) error { return nil }))
	}
	return errors.Join(failures...)
}

func (s *Service) checkPurchase(ctx context.Context, purchase model.Purchase) error {
	report, err := s.verifyReceipt(ctx, purchase.Store, purchase.ID)
	if err == nil {
		err = s.applyReport(ctx, purchase.UserID, report)
	}
	if err == nil {
		return nil
	}
	checkAt := new(s.now().Add(failedCheckDelay))
	if apperror.HasCode(err, apperror.CodeInvalidReceipt) {
		checkAt = nil
	}
	return errors.Join(
		fmt.Errorf("check purchase of user %s: %w", purchase.UserID, err),
		s.db.WithContext(ctx).Model(&purchase).Update("check_at", checkAt).Error,
	)
}
