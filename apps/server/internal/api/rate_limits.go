package api

import (
	"errors"
	"net/netip"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/config"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/ratelimit"
)

const (
	userRequestBurst = 600
	userEventBurst   = 20_000
	// ipv6NetworkBits is the prefix length that one subscriber controls entirely.
	ipv6NetworkBits = 64
)

// hourlyLimits covers the routes that guess a code, send mail or are expensive.
// A public route is limited per address, and any other per user.
var hourlyLimits = map[string]int{
	"POST /auth/request": 500,
	"POST /auth/verify":  1000,
	"POST /devices":      500,
	"POST /teams/join":   100,
	"POST /reports":      100,
	"POST /subscription": 100,
	"GET /me/export":     100,
}

// RateLimits holds the limiters of every operation.
type RateLimits struct {
	requests *ratelimit.LocalLimiter
	events   *ratelimit.LocalLimiter
	hourly   *ratelimit.SharedLimiter
}

func NewRateLimits(config config.Config, hourly *ratelimit.SharedLimiter) (*RateLimits, error) {
	requests, requestsErr := ratelimit.NewLocalLimiter(config.UserRequestsPerSecond, userRequestBurst)
	events, eventsErr := ratelimit.NewLocalLimiter(config.UserEventsPerSecond, userEventBurst)
	return &RateLimits{requests: requests, events: events, hourly: hourly}, errors.Join(requestsErr, eventsErr)
}

func (l *RateLimits) limitRequest(c *gin.Context, _ *routers.Route) error {
	switch caller := c.Value(callerKey).(type) {
	case device.Device:
		// Every request costs one event, so invalid ones are limited too. limitBatch adds the rest.
		return l.events.Consume(caller.UserID, 1)
	case auth.Identity:
		if err := l.requests.Consume(caller.User.ID, 1); err != nil {
			return err
		}
		return l.limitHourly(c, caller.User.ID.String())
	default:
		return l.limitHourly(c, getClientNetwork(c))
	}
}

func (l *RateLimits) limitBatch(sender device.Device, eventCount int) error {
	return l.events.Consume(sender.UserID, eventCount-1)
}

func (l *RateLimits) limitHourly(c *gin.Context, subject string) error {
	routeKey := getRouteKey(c)
	limit, ok := hourlyLimits[routeKey]
	if !ok {
		return nil
	}
	return l.hourly.Consume(c.Request.Context(), routeKey+" "+subject, limit)
}

func getClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}
