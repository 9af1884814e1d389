package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestWeekRunsFromMondayToSunday(t *testing.T) {
	monday, sunday := calendar.NewDate(2026, time.December, 28), calendar.NewDate(2027, time.January, 3)

	dates := calendar.ListDates(monday, sunday)

	require.Len(t, dates, 7)
	for _, date := range dates {
		assert.Equal(t, monday, date.StartOfWeek())
		assert.Equal(t, sunday, date.EndOfWeek())
	}
}

func TestMonthBoundsInALeapYear(t *testing.T) {
	date := calendar.NewDate(2028, time.February, 10)

	assert.Equal(t, "2028-02-01", date.StartOfMonth().String())
	assert.Equal(t, "2028-02-29", date.EndOfMonth().String())
}

func TestSeasonFollowsTheMonth(t *testing.T) {
	var actual []openapi.Season
	for month := time.January; month <= time.December; month++ {
		actual = append(actual, calendar.NewDate(2027, month, 1).Season())
	}

	assert.Equal(t, []openapi.Season{
		"winter", "winter", "spring", "spring", "spring", "summer", "summer", "summer", "autumn", "autumn", "autumn", "winter",
	}, actual)
}

func TestParseTimeZoneAcceptsIANANamesAndTheirAliases(t *testing.T) {
	for _, name := range []string{"UTC", "Asia/Seoul", "Asia/Calcutta", "America/Port-au-Prince", "America/Argentina/Buenos_Aires", "Etc/GMT+9"} {
		_, err := calendar.ParseTimeZone(name)

		assert.NoError(t, err, name)
	}
}

func TestParseTimeZoneRefusesOtherNames(t *testing.T) {
	for _, name := range []string{"", "Local", "./UTC", "Asia", "Asia//Seoul", "+09:00", "UTC\x00"} {
		_, err := calendar.ParseTimeZone(name)

		assert.Error(t, err, name)
	}
}
