// Package fakeclock provides a clock that can be set.
package fakeclock

import (
	"sync/atomic"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/clock"
)

// Clock is safe for concurrent use.
type Clock struct {
	getBaseTime func() time.Time
	offset      atomic.Int64
}

// NewRunning returns a clock that starts at the system's time, and runs on after it is set.
func NewRunning() *Clock {
	return &Clock{getBaseTime: clock.System{}.Now}
}

// NewFrozen returns a clock that moves only when it is set or advanced.
func NewFrozen(now time.Time) *Clock {
	return &Clock{getBaseTime: now.UTC}
}

func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offset.Load()))
}

func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(now.Sub(c.getBaseTime())))
}

func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
