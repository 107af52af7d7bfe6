package api

import (
	"context"
	"errors"
	"time"

	"github.com/redis/go-redis/v9"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
)

const readinessTimeout = 2 * time.Second

type healthHandlers struct {
	db    *database.DB
	redis *redis.Client
}

func (*healthHandlers) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, nil
}

func (h *healthHandlers) GetReadiness(
	ctx context.Context, _ openapi.GetReadinessRequestObject,
) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.db.Ping(ctx); err != nil {
		return nil, errors.Join(apperror.Unavailable("PostgreSQL does not answer"), err)
	}
	if err := h.redis.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(apperror.Unavailable("Redis does not answer"), err)
	}
	return openapi.GetReadiness204Response{}, nil
}
