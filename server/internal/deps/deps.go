// Package deps opens the connections that the API and the worker share.
package deps

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"

	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/events"
	"daymark/server/internal/queue"
	"daymark/server/internal/storage"
)

// Dependencies is what handlers and jobs build their services from.
type Dependencies struct {
	Config    config.Config
	DB        *database.DB
	Redis     *redis.Client
	Events    *events.Bus
	Queue     *queue.Client
	Files     *storage.Store
	Providers Providers
	Logger    *slog.Logger
	Now       func() time.Time
}

// Open requires PostgreSQL to be reachable. Redis may be down; its client connects on use.
func Open(ctx context.Context, settings config.Config, logger *slog.Logger) (Dependencies, error) {
	files, err := storage.New(settings.StorageDirectory)
	if err != nil {
		return Dependencies{}, fmt.Errorf("open STORAGE_DIRECTORY: %w", err)
	}
	providers, err := newProviders(settings)
	if err != nil {
		return Dependencies{}, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parse error quotes the URL, which may hold a password.
		return Dependencies{}, errors.New("REDIS_URL is not a valid redis:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)
	bus := events.NewBus(redisClient, settings.RedisNamespace, logger)
	db, err := database.Open(ctx, settings.Database, bus)
	if err != nil {
		bus.Close()
		return Dependencies{}, errors.Join(err, redisClient.Close())
	}
	return Dependencies{
		Config:    settings,
		DB:        db,
		Redis:     redisClient,
		Events:    bus,
		Queue:     queue.NewClient(redisClient, settings.RedisNamespace, logger),
		Files:     files,
		Providers: providers,
		Logger:    logger,
		Now:       time.Now,
	}, nil
}

// Close publishes the buffered events and closes the connections.
func (d Dependencies) Close() error {
	d.Events.Close()
	return errors.Join(d.Redis.Close(), d.DB.Close())
}
