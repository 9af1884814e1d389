package ratelimit

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const redisTimeout = 250 * time.Millisecond

// SharedLimiter counts in Redis, across replicas. It allows every request while Redis is down.
type SharedLimiter struct {
	limiter *redis_rate.Limiter
	logger  *slog.Logger
}

func NewSharedLimiter(redisClient *redis.Client, logger *slog.Logger) *SharedLimiter {
	return &SharedLimiter{limiter: redis_rate.NewLimiter(redisClient), logger: logger}
}

// Consume counts one request for key, or returns rate_limited. A burst may use all of perHour.
func (l *SharedLimiter) Consume(ctx context.Context, key string, perHour int) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, key, redis_rate.PerHour(perHour))
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not checked", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return errRateLimited.WithRetryAfter(result.RetryAfter)
	}
	return nil
}
