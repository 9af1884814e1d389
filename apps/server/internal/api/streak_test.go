package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestStreakSurvivesUntilTodayEnds(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-01-10T12:00:00Z", 10)
	alice.ingestMinutesUntil("2027-01-11T12:00:00Z", 20)
	alice.ingestMinutesUntil("2027-01-12T12:00:00Z", 20)

	alice.setClock("2027-01-13T23:59:59Z")
	assert.Equal(t, 2, alice.getActivity().Streak)

	alice.setClock("2027-01-14T00:00:00Z")
	assert.Zero(t, alice.getActivity().Streak)
}

func TestTodayJoinsTheStreakAt15Minutes(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.IngestMinutes(14)
	assert.False(t, alice.getActivity().IsStreakGoalMet)
	assert.Zero(t, alice.getActivity().Streak)

	alice.device.IngestMinutes(15)
	assert.True(t, alice.getActivity().IsStreakGoalMet)
	assert.Equal(t, 1, alice.getActivity().Streak)
}

func TestLateDayJoinsTwoStreaks(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-01-11T12:00:00Z", 15)
	alice.ingestMinutesUntil("2027-01-13T12:00:00Z", 15)

	for minute := range time.Duration(15) {
		alice.ingestEvent(openapi.EventKindEdit, withOffset(minute*time.Minute-day))
	}

	assert.Equal(t, 3, alice.getActivity().Streak)
	assert.Equal(t, 3, alice.getActivity().BestStreak)
}

func TestLastWeeksRecapHasTheStreakOfItsSunday(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	for _, date := range []string{"2027-01-09", "2027-01-10", "2027-01-11"} {
		alice.ingestMinutesUntil(date+"T12:00:00Z", 15)
	}

	recaps := apitest.Decode[openapi.WeeklyRecaps](alice.Get("/recaps"))

	assert.Equal(t, 2, recaps.LastWeek.Streak)
	assert.Equal(t, 3, recaps.ThisWeek.Streak)
}

func TestEventsAreDatedInTheUsersTimeZoneOnEveryScreen(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.setTimeZone("Asia/Seoul")

	alice.ingestMinutesUntil("2027-01-11T00:09:00Z", 20)

	stat := alice.getDay("2027-01-11")
	assert.Equal(t, []int{8: 10, 9: 10, 23: 0}, stat.Hourly)
	assert.Equal(t, stat, alice.getActivity().Today)
	assert.Equal(t, 1, alice.getActivity().Streak)
	assert.Equal(t, []openapi.ForestTree{*stat.Tree}, alice.getForest("2027-01").Trees)
	assert.Equal(t, 20, apitest.Decode[openapi.WeeklyRecaps](alice.Get("/recaps")).ThisWeek.Days[0].Minutes)
	assert.Equal(t, 20, apitest.Decode[openapi.Summary](alice.Get("/summary")).Entries[0].Days[6].Minutes)
}

func TestMovingWestRepeatsADateWithOneRowAndOneEditCap(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.setTimeZone("America/New_York")
	alice.ingestMinutesUntil("2027-01-11T20:00:00-05:00", 20)
	alice.device.Ingest(alice.newEvents(300, openapi.EventKindEdit)...)

	alice.setClock("2027-01-12T00:30:00-05:00")
	alice.setTimeZone("America/Los_Angeles")
	alice.device.Ingest(alice.newEvents(300, openapi.EventKindEdit)...)

	assert.Equal(t, 1, alice.getActivity().Streak)
	assert.Equal(t, 600, alice.getDay("2027-01-11").Edits)
	assert.Len(t, alice.getForest("2027-01").Trees, 1)
	assert.Equal(t, 21+30, alice.getEnergy())
}

func TestCountedDateAfterTodayStaysInTheStreak(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.setTimeZone("Asia/Seoul")
	alice.ingestMinutesUntil("2027-01-11T09:00:00+09:00", 20)
	alice.ingestMinutesUntil("2027-01-12T09:00:00+09:00", 20)

	alice.setTimeZone("America/Los_Angeles")

	assert.Equal(t, "2027-01-11", alice.getActivity().Today.Date.String())
	assert.Equal(t, 2, alice.getActivity().Streak)
}

func TestTimeZoneChangeDoesNotCountAMinuteTwice(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.device.IngestMinutes(10)

	alice.setTimeZone("Pacific/Kiritimati")
	alice.device.IngestMinutes(10)

	assert.Equal(t, 10, alice.getEnergy())
}

func TestStreakSpansADateWithoutMidnight(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.setTimeZone("America/Santiago")

	for _, date := range []string{"2024-09-07", "2024-09-08", "2024-09-09"} {
		alice.ingestMinutesUntil(date+"T16:00:00Z", 20)
	}

	assert.Equal(t, 3, alice.getActivity().Streak)
}

func TestHourRepeatedByDaylightSavingTimeCountsTwice(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.setTimeZone("America/New_York")

	alice.ingestMinutesUntil("2027-11-07T01:59:00-05:00", 120)

	assert.Equal(t, 120, alice.getDay("2027-11-07").Hourly[1])
}
