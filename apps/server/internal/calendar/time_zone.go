package calendar

import (
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The container image has no time zone database.

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// TimeZone is an IANA time zone name that ParseTimeZone has accepted.
type TimeZone string

const UTC TimeZone = "UTC"

// timeZonePattern excludes the file paths that time.LoadLocation also accepts, such as "./UTC".
var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)

// locations caches a *time.Location per TimeZone, because time.LoadLocation parses a file each time.
var locations sync.Map

// ParseTimeZone validates an IANA time zone name.
func ParseTimeZone(name string) (TimeZone, error) {
	if _, err := time.LoadLocation(name); err != nil || name == "Local" || !timeZonePattern.MatchString(name) {
		return "", apperror.New(openapi.ErrorCodeInvalidRequest, "invalid timeZone %q: expected an IANA name", name)
	}
	return TimeZone(name), nil
}

// Location returns the zone's rules, or UTC for a name that the time zone database has dropped.
func (z TimeZone) Location() *time.Location {
	if cached, ok := locations.Load(z); ok {
		return cached.(*time.Location)
	}
	location, err := time.LoadLocation(string(z))
	if err != nil {
		return time.UTC
	}
	locations.Store(z, location)
	return location
}

// DateAt returns the zone's date at the instant t.
func (z TimeZone) DateAt(t time.Time) Date {
	return FromTime(t.In(z.Location()))
}
