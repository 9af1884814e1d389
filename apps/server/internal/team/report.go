package team

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// GetReport returns one of the viewer's weeks. Each member's days are that member's own dates.
// Without Pro, a week that starts before the free history is locked.
func (s *Service) GetReport(ctx context.Context, viewer user.User, teamID uuid.UUID, weeksAgo int) (openapi.TeamReport, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.TeamReport, error) {
		return loadReport(tx, viewer, teamID, weeksAgo, s.clock.Now())
	})
}

func loadReport(db *gorm.DB, viewer user.User, teamID uuid.UUID, weeksAgo int, now time.Time) (openapi.TeamReport, error) {
	members, err := listVisibleMembers(db, teamID, viewer.ID)
	if err != nil {
		return openapi.TeamReport{}, err
	}
	isPro, err := billing.IsPro(db, viewer.ID, now)
	if err != nil {
		return openapi.TeamReport{}, err
	}
	today := viewer.Today(now)
	isLocked := func(monday calendar.Date) bool { return !isPro && monday.Before(activity.GetFreeHistoryStart(today)) }
	monday := today.StartOfWeek().AddDays(-weeksAgo * calendar.DaysPerWeek)
	if isLocked(monday) {
		return openapi.TeamReport{}, apperror.New(openapi.ErrorCodeHistoryLocked, "week of %s requires Pro", monday)
	}

	previousMonday := monday.AddDays(-calendar.DaysPerWeek)
	stats, err := loadTeamStats(db, members, previousMonday, monday.EndOfWeek(), now)
	if err != nil {
		return openapi.TeamReport{}, err
	}
	lastElapsedDayIndex := min(today.DaysSince(monday), calendar.DaysPerWeek-1)
	hasEarlierWeek := findFirstVisibleDate(members).Before(monday)
	return openapi.TeamReport{
		Days:                buildReportDays(stats, monday),
		Totals:              stats.counts.sumTotals(monday, monday.EndOfWeek(), members...),
		PreviousTotals:      stats.counts.sumTotals(previousMonday, previousMonday.AddDays(lastElapsedDayIndex), members...),
		Members:             buildReportMembers(stats, monday),
		HasEarlierWeek:      hasEarlierWeek,
		IsEarlierWeekLocked: hasEarlierWeek && isLocked(previousMonday),
	}, nil
}

func buildReportDays(stats teamStats, monday calendar.Date) []openapi.DayMinutes {
	var days []openapi.DayMinutes
	for _, date := range calendar.ListDates(monday, monday.EndOfWeek()) {
		totals := stats.counts.sumTotals(date, date, stats.members...)
		days = append(days, openapi.DayMinutes{Date: date.ToAPI(), Minutes: totals.Minutes})
	}
	return days
}

// buildReportMembers leaves out the members who joined in a later week.
func buildReportMembers(stats teamStats, monday calendar.Date) []openapi.TeamReportMember {
	members := []openapi.TeamReportMember{}
	for _, member := range stats.members {
		if member.FirstVisibleDate.After(monday) {
			continue
		}
		members = append(members, openapi.TeamReportMember{
			UserID:      member.UserID,
			DisplayName: member.DisplayName,
			Slime:       stats.slimes[member.UserID],
			Totals:      stats.counts.sumTotals(monday, monday.EndOfWeek(), member),
		})
	}
	slices.SortStableFunc(members, func(a, b openapi.TeamReportMember) int {
		return cmp.Compare(b.Totals.Minutes, a.Totals.Minutes)
	})
	return members
}
