package deps

import (
	"time"

	"daymark/server/internal/auth"
	"daymark/server/internal/billing"
	"daymark/server/internal/config"
	"daymark/server/internal/model"
)

// Providers holds the clients of Apple and Google. The development entry and tests replace them.
type Providers struct {
	AppleSignIn        auth.AppleProvider
	AppleNotifications *billing.AppleVerifier
	ReceiptVerifiers   billing.Verifiers
}

func newProviders(settings config.Config) (Providers, error) {
	appleSignIn, err := auth.NewAppleClient(settings.Apple, auth.AppleURL, time.Now)
	if err != nil {
		return Providers{}, err
	}
	appStore := billing.NewAppleVerifier(settings.Apple, billing.AppleRootFingerprint)
	verifiers := billing.Verifiers{model.StoreApple: appStore}
	if settings.Google.PackageName != "" {
		googlePlay, err := billing.NewGoogleVerifier(settings.Google, billing.GooglePlayURL, time.Now)
		if err != nil {
			return Providers{}, err
		}
		verifiers[model.StoreGoogle] = googlePlay
	}
	return Providers{AppleSignIn: appleSignIn, AppleNotifications: appStore, ReceiptVerifiers: verifiers}, nil
}
