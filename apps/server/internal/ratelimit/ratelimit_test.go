package ratelimit_test

import (
	"log/slog"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/ratelimit"
)

func requireRetryAfter(t *testing.T, err error) {
	t.Helper()
	var appErr *apperror.Error
	require.ErrorAs(t, err, &appErr)
	assert.Equal(t, openapi.ErrorCodeRateLimited, appErr.Code)
	assert.Positive(t, appErr.RetryAfter)
}

func TestLocalLimiterKeepsABucketPerUser(t *testing.T) {
	limiter, err := ratelimit.NewLocalLimiter(1, 1000)
	require.NoError(t, err)
	userID := uuid.New()
	require.NoError(t, limiter.Consume(userID, 1000))

	requireRetryAfter(t, limiter.Consume(userID, 500))
	assert.NoError(t, limiter.Consume(uuid.New(), 500))
}

func TestLocalLimiterTakesNothingFromARefusedRequest(t *testing.T) {
	limiter, err := ratelimit.NewLocalLimiter(1, 1000)
	require.NoError(t, err)
	userID := uuid.New()
	require.NoError(t, limiter.Consume(userID, 600))

	requireRetryAfter(t, limiter.Consume(userID, 900))

	assert.NoError(t, limiter.Consume(userID, 400))
}

func TestSharedLimiterCountsAcrossInstances(t *testing.T) {
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	defer client.Close()
	first, second := ratelimit.NewSharedLimiter(client, slog.Default()), ratelimit.NewSharedLimiter(client, slog.Default())
	require.NoError(t, first.Consume(t.Context(), "key", 1))

	requireRetryAfter(t, second.Consume(t.Context(), "key", 1))
	assert.NoError(t, second.Consume(t.Context(), "other key", 1))
}
