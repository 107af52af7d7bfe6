package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/billing"
	"daymark/server/internal/config"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

const (
	bundleID         = "app.daymark"
	proProduct       = "app.daymark.pro.monthly"
	unlimitedProduct = "app.daymark.unlimited.monthly"
	period           = 30 * 24 * time.Hour
)

type fixture struct {
	*apitest.Server
	client   *apitest.Client
	clock    *testutil.Clock
	appStore appStore
}

// newFixture serves the API with a generated App Store root, and with Google Play at googlePlay if set.
func newFixture(t *testing.T, googlePlay *googlePlay) fixture {
	t.Helper()
	store, clock := newAppStore(t), &testutil.Clock{}
	dependencies := testutil.NewDependencies(t)
	dependencies.Now = clock.Now
	apple := billing.NewAppleVerifier(config.Apple{BundleID: bundleID}, store.getRootFingerprint())
	dependencies.Providers.AppleNotifications = apple
	dependencies.Providers.ReceiptVerifiers[model.StoreApple] = apple
	if googlePlay != nil {
		google, err := billing.NewGoogleVerifier(googlePlay.settings, googlePlay.URL, clock.Now)
		require.NoError(t, err)
		dependencies.Providers.ReceiptVerifiers[model.StoreGoogle] = google
	}
	server := apitest.StartAPI(t, dependencies)
	return fixture{Server: server, client: server.SignIn(t), clock: clock, appStore: store}
}

func (f fixture) refreshPlansAfter(t *testing.T, delay time.Duration) {
	t.Helper()
	f.clock.Advance(delay)
	d := f.Dependencies
	require.NoError(t, billing.NewService(d.DB, d.Providers.ReceiptVerifiers, d.Now).RefreshPlans(t.Context()))
}

func sendReceipt(t *testing.T, client *apitest.Client, store openapi.Store, receipt string) apitest.Response {
	t.Helper()
	return client.Do(t, http.MethodPost, "/billing/verify", openapi.Receipt{Store: store, Receipt: receipt})
}

func getPlan(t *testing.T, client *apitest.Client) openapi.Plan {
	t.Helper()
	return apitest.Decode[openapi.User](t, client.Do(t, http.MethodGet, "/me", nil)).Plan
}

func TestUnconfiguredStoreGrantsNothing(t *testing.T) {
	client := apitest.StartAPI(t, testutil.NewDependencies(t)).SignIn(t)

	for _, store := range []openapi.Store{openapi.StoreApple, openapi.StoreGoogle} {
		assert.Contains(t, string(sendReceipt(t, client, store, "receipt").Body), "not configured")
	}

	assert.Equal(t, openapi.PlanFree, getPlan(t, client))
}
