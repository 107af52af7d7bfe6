package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
)

func (f fixture) buyFromApple(t *testing.T, overrides jwt.MapClaims) (receipt string) {
	t.Helper()
	receipt = f.appStore.signTransaction(t, f.client.User.ID, overrides)
	sendReceipt(t, f.client, openapi.StoreApple, receipt).RequireSuccess(t)
	return receipt
}

func (f fixture) sendNotification(t *testing.T, signer appStore, transaction, renewal jwt.MapClaims) apitest.Response {
	t.Helper()
	payload := signer.signPayload(t, jwt.MapClaims{"data": map[string]string{
		"signedTransactionInfo": signer.signTransaction(t, f.client.User.ID, transaction),
		"signedRenewalInfo":     signer.signPayload(t, renewal),
	}})
	return f.NewClient("").Do(t, http.MethodPost, "/billing/apple-notifications", openapi.AppleNotification{SignedPayload: payload})
}

func TestApplePurchaseGrantsItsPlanUntilExpiry(t *testing.T) {
	f := newFixture(t, nil)

	f.buyFromApple(t, nil)

	assert.Equal(t, openapi.PlanPro, getPlan(t, f.client))
	f.clock.Advance(period)
	assert.Equal(t, openapi.PlanFree, getPlan(t, f.client))
}

func TestInvalidAppleTransactionGrantsNothing(t *testing.T) {
	f := newFixture(t, nil)
	userID, genuine := f.client.User.ID, f.appStore
	otherRoot := newAppStore(t)
	brokenChain := appStore{leaf: otherRoot.leaf, intermediate: otherRoot.intermediate, root: genuine.root}
	otherLeaf, otherIntermediate, otherKey := genuine, genuine, genuine
	otherLeaf.leaf = issueCertificate(t, &genuine.intermediate, otherOID)
	otherIntermediate.intermediate = issueCertificate(t, &genuine.root, otherOID)
	otherIntermediate.leaf = issueCertificate(t, &otherIntermediate.intermediate, leafOID)
	otherKey.leaf.key = otherRoot.leaf.key
	cases := map[string]string{
		"not a JWS":                      "receipt",
		"another root":                   otherRoot.signTransaction(t, userID, nil),
		"chain not issued by the root":   brokenChain.signTransaction(t, userID, nil),
		"leaf without extension":         otherLeaf.signTransaction(t, userID, nil),
		"intermediate without extension": otherIntermediate.signTransaction(t, userID, nil),
		"signed by another key":          otherKey.signTransaction(t, userID, nil),
		"signed after the chain expired": genuine.signTransaction(t, userID, jwt.MapClaims{"signedDate": time.Now().AddDate(2, 0, 0).UnixMilli()}),
		"another app":                    genuine.signTransaction(t, userID, jwt.MapClaims{"bundleId": "com.other"}),
		"Xcode environment":              genuine.signTransaction(t, userID, jwt.MapClaims{"environment": "Xcode"}),
		"sandbox not allowed":            genuine.signTransaction(t, userID, jwt.MapClaims{"environment": "Sandbox"}),
		"unknown product":                genuine.signTransaction(t, userID, jwt.MapClaims{"productId": "coins"}),
		"another account":                genuine.signTransaction(t, f.SignIn(t).User.ID, nil),
	}
	for name, receipt := range cases {
		assert.Equal(t, openapi.ErrorCodeInvalidReceipt, sendReceipt(t, f.client, openapi.StoreApple, receipt).GetErrorCode(t), name)
	}
	assert.Equal(t, openapi.PlanFree, getPlan(t, f.client))
}

func TestPurchaseWithoutAnAccountTokenBindsToItsFirstClaimant(t *testing.T) {
	f := newFixture(t, nil)
	f.buyFromApple(t, jwt.MapClaims{"appAccountToken": nil})
	renewal := f.appStore.signTransaction(t, f.client.User.ID, jwt.MapClaims{"appAccountToken": nil, "transactionId": "1001"})

	response := sendReceipt(t, f.SignIn(t), openapi.StoreApple, renewal)

	assert.Equal(t, openapi.ErrorCodeInvalidReceipt, response.GetErrorCode(t))
}

func TestPurchaseOfADeletedAccountCanBeRestored(t *testing.T) {
	f := newFixture(t, nil)
	receipt := f.buyFromApple(t, nil)
	f.client.Do(t, http.MethodDelete, "/me", nil).RequireSuccess(t)

	response := sendReceipt(t, f.SignIn(t), openapi.StoreApple, receipt)

	assert.Equal(t, openapi.PlanPro, apitest.Decode[openapi.User](t, response).Plan)
}

func TestNotificationExtendsThePlan(t *testing.T) {
	extendedDate := time.Now().Add(2 * period).UnixMilli()
	cases := map[string]struct{ transaction, renewal jwt.MapClaims }{
		"renewal":      {transaction: jwt.MapClaims{"transactionId": "1001", "expiresDate": extendedDate}},
		"grace period": {renewal: jwt.MapClaims{"gracePeriodExpiresDate": extendedDate}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, nil)
			f.buyFromApple(t, nil)

			f.sendNotification(t, f.appStore, testCase.transaction, testCase.renewal).RequireSuccess(t)

			f.refreshPlansAfter(t, period+time.Hour)
			assert.Equal(t, openapi.PlanPro, getPlan(t, f.client))
		})
	}
}

func TestRefundEndsThePlanEvenIfTheReceiptIsSentAgain(t *testing.T) {
	f := newFixture(t, nil)
	receipt := f.buyFromApple(t, jwt.MapClaims{"signedDate": time.Now().Add(-time.Hour).UnixMilli()})

	f.sendNotification(t, f.appStore, jwt.MapClaims{"revocationDate": time.Now().UnixMilli()}, nil).RequireSuccess(t)
	require.Equal(t, openapi.PlanFree, getPlan(t, f.client))
	sendReceipt(t, f.client, openapi.StoreApple, receipt).RequireSuccess(t)

	assert.Equal(t, openapi.PlanFree, getPlan(t, f.client))
}

func TestForgedNotificationIsRefused(t *testing.T) {
	f := newFixture(t, nil)

	response := f.sendNotification(t, newAppStore(t), nil, nil)

	assert.Equal(t, openapi.ErrorCodeInvalidReceipt, response.GetErrorCode(t))
}

func TestLowerPlanResumesWhenTheHigherOneExpires(t *testing.T) {
	f := newFixture(t, nil)
	f.buyFromApple(t, jwt.MapClaims{"productId": unlimitedProduct})
	f.buyFromApple(t, jwt.MapClaims{"transactionId": "2000", "expiresDate": time.Now().Add(2 * period).UnixMilli()})
	require.Equal(t, openapi.PlanUnlimited, getPlan(t, f.client))

	f.refreshPlansAfter(t, period)

	assert.Equal(t, openapi.PlanPro, getPlan(t, f.client))
}
