package main

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/billing"
	"daymark/server/internal/model"
)

// fakeStore accepts the preview's receipts, "test:<product id>:<user id>", as a month's subscription.
type fakeStore struct{}

func (fakeStore) VerifyReceipt(_ context.Context, receipt string) (billing.Report, error) {
	fields, isTestReceipt := strings.CutPrefix(receipt, "test:")
	productID, accountToken, _ := strings.Cut(fields, ":")
	userID, err := uuid.Parse(accountToken)
	if !isTestReceipt || err != nil {
		return billing.Report{}, apperror.New(apperror.CodeInvalidReceipt, "expected test:<product id>:<user id>")
	}
	plan, err := billing.GetProductPlan(productID)
	return billing.Report{AccountToken: userID, Purchase: model.Purchase{
		Store:          model.StoreApple,
		ID:             receipt,
		SubscriptionID: receipt,
		Plan:           plan,
		ExpiresAt:      time.Now().AddDate(0, 1, 0),
		ReportedAt:     time.Now(),
	}}, err
}

// fakeAppleSignIn accepts any identity token that starts with "test-" as its own subject.
type fakeAppleSignIn struct{}

func (fakeAppleSignIn) VerifyCredential(_ context.Context, credential auth.AppleCredential) (auth.AppleUser, error) {
	subject := credential.IdentityToken
	if !strings.HasPrefix(subject, "test-") {
		return auth.AppleUser{}, apperror.New(apperror.CodeInvalidCode, "expected an identityToken that starts with test-")
	}
	return auth.AppleUser{Subject: subject, Email: subject + "@apple.example", RefreshToken: subject}, nil
}

func (fakeAppleSignIn) RevokeToken(context.Context, string) error {
	return nil
}
