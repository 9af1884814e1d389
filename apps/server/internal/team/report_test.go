package team_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestReportSumsTheWeekByDayAndByMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.alice.PairDevice().IngestMinutes(10)
	laptop := f.bob.PairDevice()
	laptop.IngestMinutes(20)
	f.Clock.Advance(oneDay)
	laptop.Ingest(f.NewEvent(openapi.EventKindCommit), f.NewEvent(openapi.EventKindTestPass), f.NewEvent(openapi.EventKindTestPass))

	report := f.getReport(0)

	assert.Equal(t, "2027-01-11", report.Days[0].Date.String())
	assert.Equal(t, []int{0, 0, 30, 1, 0, 0, 0}, listDailyMinutes(report))
	assert.Equal(t, openapi.TeamTotals{Minutes: 31, Commits: 1, TestsPassed: 2}, report.Totals)
	slime := openapi.Slime{SproutLevel: 1}
	assert.Equal(t, []openapi.TeamReportMember{
		{UserID: f.bob.ID, DisplayName: "Bob", Slime: slime, Totals: openapi.TeamTotals{Minutes: 21, Commits: 1, TestsPassed: 2}},
		{UserID: f.alice.ID, DisplayName: "Alice", Slime: slime, Totals: openapi.TeamTotals{Minutes: 10}},
	}, report.Members)
	assert.False(t, report.HasEarlierWeek)
}

func TestReportComparesTheSameElapsedWeekdays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	laptop := f.bob.PairDevice()
	laptop.IngestMinutes(20)
	f.Clock.Advance(oneDay)
	laptop.IngestMinutes(30)

	f.Clock.Set(apitest.StartTime.AddDate(0, 0, 7))
	onWednesday := f.getReport(0)
	f.Clock.Set(apitest.StartTime.AddDate(0, 0, 14))
	afterTheWeek := f.getReport(1)

	assert.Equal(t, 20, onWednesday.PreviousTotals.Minutes)
	assert.Equal(t, 50, afterTheWeek.PreviousTotals.Minutes)
}

func TestReportBeyondTheFreeHistoryIsLocked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	// On a Tuesday, the last 30 days start with the Monday of four weeks ago.
	f.Clock.Set(apitest.StartTime.AddDate(0, 0, 41))

	assert.False(t, f.getReport(3).IsEarlierWeekLocked)
	assert.True(t, f.getReport(4).IsEarlierWeekLocked)
	f.alice.Get(f.team.Path+"/report?weeksAgo=5").RequireError(403, openapi.ErrorCodeHistoryLocked)
}

func TestProReadsReportsBackToTheTeamsFirstWeek(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bob.PairDevice().IngestMinutes(20)
	f.Clock.Set(apitest.StartTime.AddDate(0, 0, 42))

	f.alice.GrantPro()

	assert.True(t, f.getReport(5).HasEarlierWeek)
	assert.Equal(t, 20, f.getReport(6).Totals.Minutes)
	assert.False(t, f.getReport(6).HasEarlierWeek)
	assert.Empty(t, f.getReport(520).Members)
}

// getReport returns a report as Alice sees it.
func (f fixture) getReport(weeksAgo int) openapi.TeamReport {
	return apitest.Decode[openapi.TeamReport](f.alice.Get(fmt.Sprintf("%s/report?weeksAgo=%d", f.team.Path, weeksAgo)))
}

func listDailyMinutes(report openapi.TeamReport) []int {
	var minutes []int
	for _, day := range report.Days {
		minutes = append(minutes, day.Minutes)
	}
	return minutes
}
