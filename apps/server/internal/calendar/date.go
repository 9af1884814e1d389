// Package calendar does arithmetic on calendar dates, which daylight saving time cannot affect.
package calendar

import (
	"cmp"
	"database/sql/driver"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	DaysPerWeek   = 7
	secondsPerDay = 24 * 60 * 60
)

// Date is a date without a time zone. It is comparable, maps to a date column,
// and encodes as yyyy-mm-dd.
type Date struct {
	daysSinceEpoch int
}

// NewDate normalizes out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	midnight := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	return Date{int(midnight.Unix() / secondsPerDay)}
}

// FromTime returns the date of t in t's own location.
func FromTime(t time.Time) Date {
	return NewDate(t.Date())
}

// ListDates returns every date from first to last, inclusive.
func ListDates(first, last Date) []Date {
	var dates []Date
	for date := first; !date.After(last); date = date.AddDays(1) {
		dates = append(dates, date)
	}
	return dates
}

func (d Date) AddDays(dayCount int) Date { return Date{d.daysSinceEpoch + dayCount} }
func (d Date) DaysSince(other Date) int  { return d.daysSinceEpoch - other.daysSinceEpoch }
func (d Date) Before(other Date) bool    { return d.daysSinceEpoch < other.daysSinceEpoch }
func (d Date) After(other Date) bool     { return d.daysSinceEpoch > other.daysSinceEpoch }
func (d Date) Compare(other Date) int    { return cmp.Compare(d.daysSinceEpoch, other.daysSinceEpoch) }

// StartOfWeek returns the Monday on or before d.
func (d Date) StartOfWeek() Date {
	daysSinceMonday := (int(d.Time().Weekday()-time.Monday) + DaysPerWeek) % DaysPerWeek
	return d.AddDays(-daysSinceMonday)
}

// EndOfWeek returns the Sunday on or after d.
func (d Date) EndOfWeek() Date {
	return d.StartOfWeek().AddDays(DaysPerWeek - 1)
}

func (d Date) StartOfMonth() Date {
	return NewDate(d.Time().Year(), d.Time().Month(), 1)
}

func (d Date) EndOfMonth() Date {
	return NewDate(d.Time().Year(), d.Time().Month()+1, 0)
}

// Season returns the season of d's month.
func (d Date) Season() openapi.Season {
	switch d.Time().Month() {
	case time.March, time.April, time.May:
		return openapi.SeasonSpring
	case time.June, time.July, time.August:
		return openapi.SeasonSummer
	case time.September, time.October, time.November:
		return openapi.SeasonAutumn
	default:
		return openapi.SeasonWinter
	}
}

// Time returns midnight UTC on d.
func (d Date) Time() time.Time {
	return time.Unix(int64(d.daysSinceEpoch)*secondsPerDay, 0).UTC()
}

// ToAPI converts d to the type of the generated API models.
func (d Date) ToAPI() types.Date { return types.Date{Time: d.Time()} }

func (d Date) String() string { return d.Time().Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.Time(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	t, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: expected time.Time, got %T", value)
	}
	*d = FromTime(t)
	return nil
}
