package billing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/config"
	"daymark/server/internal/model"
)

// AppleVerifier checks the App Store's signed transactions and notifications. It calls no server.
type AppleVerifier struct {
	settings        config.Apple
	rootFingerprint string
}

type appleTransaction struct {
	signedClaims
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
	IsUpgraded            bool   `json:"isUpgraded"`
}

type appleNotification struct {
	signedClaims
	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

type appleRenewal struct {
	signedClaims
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

// NewAppleVerifier trusts the root with rootFingerprint, which is AppleRootFingerprint outside tests.
func NewAppleVerifier(settings config.Apple, rootFingerprint string) *AppleVerifier {
	return &AppleVerifier{settings: settings, rootFingerprint: rootFingerprint}
}

// VerifyReceipt checks a signed transaction.
func (v *AppleVerifier) VerifyReceipt(_ context.Context, receipt string) (Report, error) {
	if v.settings.BundleID == "" {
		return Report{}, newNotConfiguredError(model.StoreApple)
	}
	var transaction appleTransaction
	if err := v.parseSignedPayload(receipt, &transaction); err != nil {
		return Report{}, err
	}
	if transaction.BundleID != v.settings.BundleID {
		return Report{}, newReceiptError("the purchase is for the app %q", transaction.BundleID)
	}
	isAllowedSandbox := transaction.Environment == "Sandbox" && v.settings.IsSandboxAllowed
	if transaction.Environment != "Production" && !isAllowedSandbox {
		return Report{}, newReceiptError("purchases from the %q environment are not accepted", transaction.Environment)
	}
	plan, err := GetProductPlan(transaction.ProductID)
	if err != nil {
		return Report{}, err
	}
	return Report{
		AccountToken: parseAccountToken(transaction.AppAccountToken),
		Purchase: model.Purchase{
			Store:          model.StoreApple,
			ID:             transaction.TransactionID,
			SubscriptionID: transaction.OriginalTransactionID,
			Plan:           plan,
			ExpiresAt:      time.UnixMilli(transaction.ExpiresDate),
			IsRevoked:      transaction.RevocationDate != 0 || transaction.IsUpgraded,
			ReportedAt:     transaction.getSignedTime(),
		},
	}, nil
}

// VerifyNotification checks an App Store Server Notification V2 and returns what it reports.
// The transaction states the outcome of every notification type, so the type is not read.
func (v *AppleVerifier) VerifyNotification(ctx context.Context, signedPayload string) ([]Report, error) {
	var notification appleNotification
	if err := v.parseSignedPayload(signedPayload, &notification); err != nil {
		return nil, err
	}
	if notification.Data.SignedTransactionInfo == "" {
		return nil, nil
	}
	report, err := v.VerifyReceipt(ctx, notification.Data.SignedTransactionInfo)
	if err != nil {
		return nil, err
	}
	var renewal appleRenewal
	if signed := notification.Data.SignedRenewalInfo; signed != "" {
		if err := v.parseSignedPayload(signed, &renewal); err != nil {
			return nil, err
		}
	}
	if renewal.GracePeriodExpiresDate == 0 && !report.Purchase.IsRevoked {
		return []Report{report}, nil
	}
	// A billing grace period is a purchase of its own, so a later copy of the transaction cannot shorten it.
	// A refund revokes both.
	grace := report
	grace.Purchase.ID += ":grace"
	grace.Purchase.ExpiresAt = time.UnixMilli(renewal.GracePeriodExpiresDate)
	return []Report{report, grace}, nil
}

// parseAccountToken returns uuid.Nil for a purchase that names no account.
func parseAccountToken(token string) uuid.UUID {
	userID, err := uuid.Parse(token)
	if err != nil {
		return uuid.Nil
	}
	return userID
}
