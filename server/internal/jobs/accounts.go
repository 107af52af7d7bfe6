package jobs

import (
	"context"
	"time"

	"daymark/server/internal/account"
	"daymark/server/internal/auth"
	"daymark/server/internal/billing"
	"daymark/server/internal/deps"
)

func registerAccountJobs(registry *Registry, d deps.Dependencies) {
	deleter := account.NewDeleter(d.DB, d.Files, d.Providers.AppleSignIn, d.Now)
	registry.Schedule("finish_account_deletions", time.Minute, deleter.FinishDeletions)
	registry.Schedule("refresh_plans", 15*time.Second, billing.NewService(d.DB, d.Providers.ReceiptVerifiers, d.Now).RefreshPlans)
	registry.Schedule("delete_expired_credentials", time.Hour, func(ctx context.Context) error {
		return auth.DeleteExpiredCredentials(ctx, d.DB, d.Now())
	})
}
