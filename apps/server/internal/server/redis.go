package server

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// NewRedisClient returns a client that fails fast, so that a Redis outage does not stall requests.
// It connects on first use.
func NewRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The cause would quote the URL with its password.
		return nil, errors.New("invalid REDIS_URL: expected redis://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	options.DialerRetries = 1
	return redis.NewClient(options), nil
}
