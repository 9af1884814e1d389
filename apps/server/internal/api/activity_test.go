package api_test

import (
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestDailyStatBreaksDownTheDay(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.Ingest(
		alice.newEvent(openapi.EventKindEdit, withLanguage("Go"), withFiles(2), withOffset(-time.Minute)),
		alice.newEvent(openapi.EventKindEdit, withLanguage("Go")),
		alice.newEvent(openapi.EventKindEdit, withLanguage("SQL"), withFiles(1), withTool(openapi.ToolCursor), withProject("api")),
		alice.newEvent(openapi.EventKindTestFail),
		alice.newEvent(openapi.EventKindTestPass),
		alice.newEvent(openapi.EventKindCommit),
	)

	date := calendar.NewDate(2027, time.January, 13).ToAPI()
	assert.Equal(t, openapi.DailyStat{
		Date: date, Minutes: 2, Commits: 1, TestsPassed: 1, TestsFailed: 1, Edits: 3, Files: 3, Energy: 32,
		ByTool:     openapi.CountsByName{"claude_code": 2, "cursor": 1},
		ByProject:  openapi.CountsByName{"shop": 2, "api": 1},
		ByLanguage: openapi.CountsByName{"Go": 2, "SQL": 1},
		Hourly:     []int{11: 1, 12: 1, 23: 0},
		Tree: &openapi.ForestTree{
			Date: date, Minutes: 2, Size: openapi.TreeSizeS, Season: openapi.SeasonWinter,
			Species: openapi.TreeSpeciesPine, Language: new("Go"),
		},
	}, alice.getDay("2027-01-13"))
}

func TestPeriodTotalsCover7And30DatesEndingToday(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.ingestMinutesUntil("2026-12-14T12:00:00Z", 16)
	alice.ingestMinutesUntil("2026-12-15T12:00:00Z", 8)
	alice.ingestMinutesUntil("2027-01-06T12:00:00Z", 4)
	alice.ingestMinutesUntil("2027-01-07T12:00:00Z", 2)
	alice.ingestMinutesUntil("2027-01-13T12:00:00Z", 1)

	actual := alice.getActivity()
	assert.Equal(t, 3, actual.Last7Days.Minutes)
	assert.Equal(t, 15, actual.Last30Days.Minutes)
	assert.Equal(t, openapi.CountsByName{"shop": 15}, actual.Last30Days.ByProject)
}

func TestPeriodTotalsMoveOnADayWithoutEvents(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-01-07T12:00:00Z", 2)
	alice.ingestMinutesUntil("2027-01-13T12:00:00Z", 1)

	alice.setClock("2027-01-14T12:00:00Z")

	assert.Equal(t, 1, alice.getActivity().Last7Days.Minutes)
}

func TestLateEventForYesterdayReachesThePeriodTotals(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-01-12T12:00:00Z", 1)
	alice.ingestMinutesUntil("2027-01-13T12:00:00Z", 1)

	alice.ingestEvent(openapi.EventKindCommit, withOffset(-day))

	assert.Equal(t, 1, alice.getActivity().Last7Days.Commits)
}

func TestEventAfterAFlightWestReachesTheNextDatesPeriodTotals(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-01-13T00:30:00Z", 60)
	alice.setTimeZone("America/Los_Angeles")

	alice.ingestEvent(openapi.EventKindCommit)
	alice.setClock("2027-01-13T12:00:00Z")

	assert.Equal(t, 1, alice.getActivity().Last7Days.Commits)
}

func TestCalendarRunsFromAMondayToTodayOver15Weeks(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.device.IngestMinutes(60)

	days := alice.getActivity().Calendar

	require.Len(t, days, 14*7+3)
	assert.Equal(t, "2026-10-05", days[0].Date)
	assert.Equal(t, 60, days[len(days)-1].Minutes)
	assert.Equal(t, new(openapi.TreeSizeM), days[len(days)-1].Size)
}

func TestDayOf200MinutesIsALargeTree(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.IngestMinutes(200)

	trees := alice.getForest("2027-01").Trees
	require.Len(t, trees, 1)
	assert.Equal(t, "2027-01-13", trees[0].Date.String())
	assert.Equal(t, openapi.TreeSizeL, trees[0].Size)
}

func TestForestTotalsItsOwnMonth(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-02-28T12:00:00Z", 50)
	alice.ingestMinutesUntil("2027-03-01T12:00:00Z", 10)
	alice.ingestMinutesUntil("2027-03-31T12:00:00Z", 30)
	alice.ingestEvent(openapi.EventKindCommit)

	forest := alice.getForest("2027-03")

	assert.Len(t, forest.Trees, 2)
	assert.Equal(t, openapi.SeasonSpring, forest.Season)
	assert.Equal(t, 40, forest.Minutes)
	assert.Equal(t, 30, forest.BestDayMinutes)
	assert.Equal(t, 1, forest.Commits)
}

func TestForestReportsWhetherAnEarlierMonthHasActivity(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.IngestMinutes(1)

	assert.False(t, alice.getForest("2027-01").HasEarlierMonth)
	assert.True(t, alice.getForest("2027-03").HasEarlierMonth)
}

// newCoderWithOldHistory has activity on the last locked date, 14 December, and the first free one.
func newCoderWithOldHistory(t *testing.T) coder {
	t.Helper()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2026-12-14T12:00:00Z", 40)
	alice.ingestMinutesUntil("2026-12-15T12:00:00Z", 20)
	alice.server.Clock.Set(apitest.StartTime)
	return alice
}

func TestHistoryBeyond30DaysIsLockedOnEveryScreen(t *testing.T) {
	t.Parallel()
	alice := newCoderWithOldHistory(t)
	lockedDate := calendar.NewDate(2026, time.December, 14).ToAPI()

	forest := alice.getForest("2026-12")

	assert.Equal(t, []types.Date{lockedDate}, forest.LockedDates)
	assert.Equal(t, 20, forest.Minutes)
	assert.Contains(t, alice.getActivity().Calendar, openapi.CalendarDay{Date: "2026-12-14", IsLocked: true})
	alice.Get("/days/2026-12-14").RequireError(403, openapi.ErrorCodeHistoryLocked)
}

func TestLockedHistoryCountsTowardTheBestStreak(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 2, newCoderWithOldHistory(t).getActivity().BestStreak)
}

func TestProUnlocksHistory(t *testing.T) {
	t.Parallel()
	alice := newCoderWithOldHistory(t)

	alice.GrantPro()

	assert.Equal(t, 40, alice.getDay("2026-12-14").Minutes)
	assert.Equal(t, 60, alice.getForest("2026-12").Minutes)
}

func TestOldDayWithoutActivityIsNotLocked(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	assert.Zero(t, alice.getDay("2020-01-01").Minutes)
}

func TestRecapComparesTheSameElapsedWeekdays(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2026-12-28T12:00:00Z", 5)
	alice.ingestMinutesUntil("2027-01-06T12:00:00Z", 10)
	alice.ingestMinutesUntil("2027-01-07T12:00:00Z", 20)
	alice.ingestMinutesUntil("2027-01-13T12:00:00Z", 40)

	recaps := apitest.Decode[openapi.WeeklyRecaps](alice.Get("/recaps"))

	assert.Equal(t, 40, recaps.ThisWeek.Minutes)
	assert.Equal(t, 10, recaps.ThisWeek.PreviousMinutes)
	assert.Equal(t, 30, recaps.LastWeek.Minutes)
	assert.Equal(t, 5, recaps.LastWeek.PreviousMinutes)
}

func TestRecapSummarizesMondayToSundayWithoutProjectNames(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.device.IngestMinutes(20)
	alice.ingestEvent(openapi.EventKindCommit)
	alice.ingestEvent(openapi.EventKindEdit, withLanguage("Go"), withTool(openapi.ToolCodex))

	response := alice.Get("/recaps")

	recap := apitest.Decode[openapi.WeeklyRecaps](response).ThisWeek
	assert.Equal(t, []int{0, 0, 20, 0, 0, 0, 0}, listMinutes(recap.Days))
	assert.Equal(t, 40, recap.Energy)
	assert.Equal(t, new(openapi.ToolClaudeCode), recap.TopTool)
	assert.Equal(t, new("Go"), recap.TopLanguage)
	assert.NotContains(t, string(response.Body), "shop")
}

func TestSummaryIsRightOnLaterDatesWithoutARefresh(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-01-11T23:00:00Z", 95)

	entries := apitest.Decode[openapi.Summary](alice.Get("/summary")).Entries

	require.Len(t, entries, 15)
	assert.Equal(t, []int{0, 0, 0, 0, 0, 95, 0}, listMinutes(entries[1].Days))
	assert.Equal(t, []int{1, 1, 0}, []int{entries[0].Streak, entries[1].Streak, entries[2].Streak})
}

func TestLifetimeTotalsAccumulateAcrossDays(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.ingestEvent(openapi.EventKindEdit, withLanguage("Go"))
	alice.ingestEvent(openapi.EventKindEdit, withLanguage("Rust"))
	alice.ingestEvent(openapi.EventKindTestPass)
	alice.ingestEvent(openapi.EventKindCommit, withTool(openapi.ToolCodex), withOffset(-day))

	assert.Equal(t, activity.LifetimeTotals{
		Minutes: 2, Commits: 1, TestsPassed: 1,
		Tools:        map[string]bool{"claude_code": true, "codex": true},
		Languages:    map[string]bool{"Go": true, "Rust": true},
		LastActiveAt: &apitest.StartTime,
	}, getLifetimeTotals(t, alice))
}

func listMinutes(days []openapi.DayMinutes) []int {
	minutes := make([]int, len(days))
	for i, entry := range days {
		minutes[i] = entry.Minutes
	}
	return minutes
}
