// Package clock abstracts the current time, so that development and tests can set it.
package clock

import "time"

// Clock returns the current time. An operation reads it once and passes the value on.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so that a stored value reads back equal.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
