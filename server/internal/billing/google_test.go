package billing_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
)

var unacknowledged = object{"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}

func buyFromGoogle(t *testing.T, play *googlePlay, client *apitest.Client, token string, overrides object) {
	t.Helper()
	play.setSubscription(token, client.User.ID, overrides)
	sendReceipt(t, client, openapi.StoreGoogle, token).RequireSuccess(t)
}

func TestGoogleStateDecidesThePlan(t *testing.T) {
	expectedByState := map[string]openapi.Plan{
		"ACTIVE": openapi.PlanPro, "IN_GRACE_PERIOD": openapi.PlanPro, "CANCELED": openapi.PlanPro,
		"PENDING": openapi.PlanFree, "ON_HOLD": openapi.PlanFree, "PAUSED": openapi.PlanFree, "EXPIRED": openapi.PlanFree,
	}
	play := startGooglePlay(t)
	f := newFixture(t, play)
	for state, expected := range expectedByState {
		client := f.SignIn(t)

		buyFromGoogle(t, play, client, state, object{"subscriptionState": "SUBSCRIPTION_STATE_" + state})

		assert.Equal(t, expected, getPlan(t, client), state)
	}
}

func TestGrantedGooglePurchaseIsAcknowledged(t *testing.T) {
	play := startGooglePlay(t)

	buyFromGoogle(t, play, newFixture(t, play).client, "token", unacknowledged)

	require.Len(t, play.acknowledgements, 1)
	assert.Equal(t, proProduct+" token:acknowledge", <-play.acknowledgements)
}

func TestUnknownOrForeignGoogleTokenIsRefused(t *testing.T) {
	play := startGooglePlay(t)
	f := newFixture(t, play)
	play.setSubscription("foreign", f.SignIn(t).User.ID, unacknowledged)

	for _, token := range []string{"foreign", "unknown", "../../token?x"} {
		assert.Equal(t, openapi.ErrorCodeInvalidReceipt, sendReceipt(t, f.client, openapi.StoreGoogle, token).GetErrorCode(t), token)
	}

	assert.Empty(t, play.acknowledgements)
}

func TestGoogleRenewalIsFoundAtExpiry(t *testing.T) {
	play := startGooglePlay(t)
	f := newFixture(t, play)
	buyFromGoogle(t, play, f.client, "token", nil)
	play.setSubscription("token", f.client.User.ID, object{"lineItems": newLineItems(proProduct, 2*period)})

	f.refreshPlansAfter(t, period)

	assert.Equal(t, openapi.PlanPro, getPlan(t, f.client))
}

func TestGoogleRefundIsFoundWithinADay(t *testing.T) {
	play := startGooglePlay(t)
	f := newFixture(t, play)
	buyFromGoogle(t, play, f.client, "token", nil)
	play.setSubscription("token", f.client.User.ID, object{"subscriptionState": "SUBSCRIPTION_STATE_EXPIRED"})

	f.refreshPlansAfter(t, 24*time.Hour)

	assert.Equal(t, openapi.PlanFree, getPlan(t, f.client))
}

func TestLinkedGoogleTokenStaysRetired(t *testing.T) {
	play := startGooglePlay(t)
	f := newFixture(t, play)
	buyFromGoogle(t, play, f.client, "old", object{"lineItems": newLineItems(unlimitedProduct, period)})
	buyFromGoogle(t, play, f.client, "new", object{"linkedPurchaseToken": "old"})

	sendReceipt(t, f.client, openapi.StoreGoogle, "old").RequireSuccess(t)

	assert.Equal(t, openapi.PlanPro, getPlan(t, f.client))
}

func TestGoogleOutageIsReportedAsUnavailable(t *testing.T) {
	play := startGooglePlay(t)
	f := newFixture(t, play)
	play.Close()

	assert.Equal(t, openapi.ErrorCodeUnavailable, sendReceipt(t, f.client, openapi.StoreGoogle, "token").GetErrorCode(t))
}
