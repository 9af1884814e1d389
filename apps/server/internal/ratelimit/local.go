package ratelimit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

const maxTrackedUsers = 50_000

// LocalLimiter keeps a token bucket per user in this replica's memory. It costs no round trip,
// so it suits limits that apply to every request.
type LocalLimiter struct {
	buckets   *lru.Cache[uuid.UUID, *rate.Limiter]
	perSecond rate.Limit
	burst     int
}

func NewLocalLimiter(perSecond, burst int) (*LocalLimiter, error) {
	buckets, err := lru.New[uuid.UUID, *rate.Limiter](maxTrackedUsers)
	if err != nil {
		return nil, fmt.Errorf("create rate limiter: %w", err)
	}
	return &LocalLimiter{buckets: buckets, perSecond: rate.Limit(perSecond), burst: burst}, nil
}

// Consume takes count tokens from a user's bucket, or takes none and returns rate_limited.
func (l *LocalLimiter) Consume(userID uuid.UUID, count int) error {
	bucket, ok := l.buckets.Get(userID)
	if !ok {
		bucket = rate.NewLimiter(l.perSecond, l.burst)
		l.buckets.Add(userID, bucket)
	}
	now := time.Now()
	reservation := bucket.ReserveN(now, count)
	if delay := reservation.DelayFrom(now); delay > 0 {
		reservation.CancelAt(now)
		return errRateLimited.WithRetryAfter(delay)
	}
	return nil
}
