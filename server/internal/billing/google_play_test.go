package billing_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/config"
)

const purchasesPath = "/androidpublisher/v3/applications/" + bundleID + "/purchases"

type object = map[string]any

// googlePlay is a local stand-in for Google's token endpoint and the Play Developer API.
type googlePlay struct {
	*httptest.Server
	settings config.Google
	// subscriptions maps a purchase token to its resource.
	subscriptions    sync.Map
	acknowledgements chan string
}

func startGooglePlay(t *testing.T) *googlePlay {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	play := &googlePlay{acknowledgements: make(chan string, 1)}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", func(writer http.ResponseWriter, request *http.Request) {
		_, err := jwt.Parse(request.FormValue("assertion"), func(*jwt.Token) (any, error) { return key.Public(), nil })
		writeObject(writer, object{"access_token": "access", "expires_in": 3600}, err == nil)
	})
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", func(writer http.ResponseWriter, request *http.Request) {
		subscription, ok := play.subscriptions.Load(request.PathValue("token"))
		writeObject(writer, subscription, ok && request.Header.Get("Authorization") == "Bearer access")
	})
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/{product}/tokens/{action}", func(_ http.ResponseWriter, request *http.Request) {
		play.acknowledgements <- request.PathValue("product") + " " + request.PathValue("action")
	})
	play.Server = httptest.NewServer(mux)
	t.Cleanup(play.Close)

	account, err := json.Marshal(object{
		"client_email": "billing@daymark.example",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		"token_uri":    play.URL + "/token",
	})
	require.NoError(t, err)
	play.settings = config.Google{PackageName: bundleID, ServiceAccountPath: filepath.Join(t.TempDir(), "account.json")}
	require.NoError(t, os.WriteFile(play.settings.ServiceAccountPath, account, 0o600))
	return play
}

func writeObject(writer http.ResponseWriter, body any, isFound bool) {
	if !isFound {
		writer.WriteHeader(http.StatusBadRequest)
	}
	_ = json.NewEncoder(writer).Encode(body)
}

func newLineItems(productID string, duration time.Duration) []object {
	return []object{{"productId": productID, "expiryTime": time.Now().Add(duration)}}
}

// setSubscription stores one active period of Pro for the user, with overrides applied.
func (p *googlePlay) setSubscription(token string, userID uuid.UUID, overrides object) {
	subscription := object{
		"subscriptionState":          "SUBSCRIPTION_STATE_ACTIVE",
		"acknowledgementState":       "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
		"externalAccountIdentifiers": object{"obfuscatedExternalAccountId": userID},
		"lineItems":                  newLineItems(proProduct, period),
	}
	maps.Copy(subscription, overrides)
	p.subscriptions.Store(token, subscription)
}
