package billing

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"
	oauthjwt "golang.org/x/oauth2/jwt"

	"daymark/server/internal/apperror"
	"daymark/server/internal/config"
	"daymark/server/internal/model"
)

// GooglePlayURL is the origin of the Google Play Developer API.
const GooglePlayURL = "https://androidpublisher.googleapis.com"

const (
	googleTimeout = 10 * time.Second
	// Google sends this server no notifications, so a purchase is checked at expiry, and daily for refunds.
	minCheckInterval = 5 * time.Minute
	maxCheckInterval = 24 * time.Hour
)

var errGoogleUnavailable = apperror.Unavailable("Google Play did not answer")

// GoogleVerifier checks purchase tokens with the Google Play Developer API.
type GoogleVerifier struct {
	purchasesURL string
	client       *http.Client
	now          func() time.Time
}

type googleSubscription struct {
	SubscriptionState          string
	AcknowledgementState       string
	LinkedPurchaseToken        string
	ExternalAccountIdentifiers struct{ ObfuscatedExternalAccountID string }
	LineItems                  []googleLineItem
}

type googleLineItem struct {
	ProductID  string
	ExpiryTime time.Time
}

// NewGoogleVerifier returns a client of the API at baseURL, which is GooglePlayURL outside tests.
func NewGoogleVerifier(settings config.Google, baseURL string, now func() time.Time) (*GoogleVerifier, error) {
	var account struct {
		Email      string `json:"client_email"`
		PrivateKey string `json:"private_key"`
		TokenURL   string `json:"token_uri"`
	}
	content, err := os.ReadFile(settings.ServiceAccountPath)
	if err == nil {
		err = json.Unmarshal(content, &account)
	}
	if err == nil && slices.Contains([]string{account.Email, account.PrivateKey, account.TokenURL}, "") {
		err = errors.New("client_email, private_key or token_uri is missing")
	}
	if err != nil {
		return nil, fmt.Errorf("read GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: %w", err)
	}
	credentials := oauthjwt.Config{
		Email:      account.Email,
		PrivateKey: []byte(account.PrivateKey),
		TokenURL:   account.TokenURL,
		Scopes:     []string{"https://www.googleapis.com/auth/androidpublisher"},
	}
	client := credentials.Client(context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: googleTimeout}))
	client.Timeout = googleTimeout
	return &GoogleVerifier{
		purchasesURL: baseURL + "/androidpublisher/v3/applications/" + url.PathEscape(settings.PackageName) + "/purchases",
		client:       client,
		now:          now,
	}, nil
}

// VerifyReceipt reads the current state of a purchase token.
func (v *GoogleVerifier) VerifyReceipt(ctx context.Context, token string) (Report, error) {
	reportedAt := v.now()
	body, err := v.sendRequest(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+url.PathEscape(token), "")
	if err != nil {
		return Report{}, err
	}
	var subscription googleSubscription
	if err := json.Unmarshal(body, &subscription); err != nil {
		return Report{}, errors.Join(errGoogleUnavailable, err)
	}
	if len(subscription.LineItems) == 0 {
		return Report{}, newReceiptError("the purchase has no product")
	}
	// During a deferred plan change, only the item in force has an expiry that is still ahead.
	item := slices.MaxFunc(subscription.LineItems, func(a, b googleLineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) })
	plan, err := GetProductPlan(item.ProductID)
	if err != nil {
		return Report{}, err
	}
	state := strings.TrimPrefix(subscription.SubscriptionState, "SUBSCRIPTION_STATE_")
	isPaid := state == "ACTIVE" || state == "IN_GRACE_PERIOD" || state == "CANCELED"
	report := Report{
		AccountToken: parseAccountToken(subscription.ExternalAccountIdentifiers.ObfuscatedExternalAccountID),
		Purchase: model.Purchase{
			Store:          model.StoreGoogle,
			ID:             token,
			SubscriptionID: cmp.Or(subscription.LinkedPurchaseToken, token),
			Plan:           plan,
			ExpiresAt:      item.ExpiryTime,
			IsRevoked:      !isPaid,
			ReportedAt:     reportedAt,
			CheckAt:        getCheckTime(state, item.ExpiryTime, reportedAt),
		},
	}
	if isPaid {
		report.ReplacedID = subscription.LinkedPurchaseToken
	}
	if isPaid && subscription.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING" {
		report.Acknowledge = func(ctx context.Context) error {
			path := "/subscriptions/" + item.ProductID + "/tokens/" + url.PathEscape(token) + ":acknowledge"
			_, err := v.sendRequest(ctx, http.MethodPost, path, "{}")
			return err
		}
	}
	return report, nil
}

// getCheckTime returns nil for a state that is final.
func getCheckTime(state string, expiresAt, now time.Time) *time.Time {
	switch state {
	case "EXPIRED", "PENDING_PURCHASE_CANCELED":
		return nil
	case "ON_HOLD", "PAUSED":
		return new(now.Add(time.Hour))
	}
	if !expiresAt.After(now) {
		return new(now.Add(minCheckInterval))
	}
	return new(now.Add(min(expiresAt.Sub(now), maxCheckInterval)))
}

func (v *GoogleVerifier) sendRequest(ctx context.Context, method, path, body string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, v.purchasesURL+path, strings.NewReader(body))
	if err != nil {
		return nil, newReceiptError("the purchase token is malformed")
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := v.client.Do(request)
	if err != nil {
		// The outer error quotes the URL, which holds the purchase token.
		return nil, errors.Join(errGoogleUnavailable, errors.Unwrap(err))
	}
	content, err := io.ReadAll(response.Body)
	if err = errors.Join(err, response.Body.Close()); err != nil {
		return nil, errors.Join(errGoogleUnavailable, err)
	}
	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		return content, nil
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return nil, newReceiptError("Google Play does not know the purchase token")
	default:
		return nil, fmt.Errorf("%w: status %d", errGoogleUnavailable, response.StatusCode)
	}
}
