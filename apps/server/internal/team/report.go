package team

import (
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
	"github.com/mossbit/mossbit/apps/server/internal/slime"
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
	today := viewer.Today(now)
	monday := today.StartOfWeek().AddDays(-weeksAgo * calendar.DaysPerWeek)
	previousMonday := monday.AddDays(-calendar.DaysPerWeek)
	members, err := listMemberWeeks(db, teamID, monday)
	if err != nil {
		return openapi.TeamReport{}, err
	}
	if !slices.ContainsFunc(members, func(member memberWeek) bool { return member.UserID == viewer.ID }) {
		return openapi.TeamReport{}, errTeamNotFound
	}
	isPro, err := billing.IsPro(db, viewer.ID, now)
	if err != nil {
		return openapi.TeamReport{}, err
	}
	isLocked := func(weekStart calendar.Date) bool {
		return !isPro && weekStart.Before(activity.GetFreeHistoryStart(today))
	}
	if isLocked(monday) {
		return openapi.TeamReport{}, apperror.New(openapi.ErrorCodeHistoryLocked, "week of %s requires Pro", monday)
	}

	totals, err := loadDailyTotals(db, teamID, previousMonday, monday.EndOfWeek())
	if err != nil {
		return openapi.TeamReport{}, err
	}
	reportMembers, err := loadReportMembers(db, members, monday, now)
	if err != nil {
		return openapi.TeamReport{}, err
	}
	lastElapsedDayIndex := min(today.DaysSince(monday), calendar.DaysPerWeek-1)
	hasEarlierWeek := slices.ContainsFunc(members, func(member memberWeek) bool { return member.FirstVisibleDate.Before(monday) })
	return openapi.TeamReport{
		Days:                totals.listMinutes(monday, monday.EndOfWeek()),
		Totals:              totals.sumRange(monday, monday.EndOfWeek()),
		PreviousTotals:      totals.sumRange(previousMonday, previousMonday.AddDays(lastElapsedDayIndex)),
		Members:             reportMembers,
		HasEarlierWeek:      hasEarlierWeek,
		IsEarlierWeekLocked: hasEarlierWeek && isLocked(previousMonday),
	}, nil
}

// loadReportMembers adds each member's slime, and leaves out those who joined in a later week.
func loadReportMembers(db *gorm.DB, members []memberWeek, monday calendar.Date, now time.Time) ([]openapi.TeamReportMember, error) {
	memberIDs := make([]uuid.UUID, len(members))
	for i, member := range members {
		memberIDs[i] = member.UserID
	}
	slimes, err := slime.Load(db, memberIDs, now)
	if err != nil {
		return nil, err
	}
	reportMembers := []openapi.TeamReportMember{}
	for _, member := range members {
		if member.FirstVisibleDate.After(monday) {
			continue
		}
		reportMembers = append(reportMembers, openapi.TeamReportMember{
			UserID:      member.UserID,
			DisplayName: member.DisplayName,
			Slime:       slimes[member.UserID],
			Totals:      member.TeamTotals,
		})
	}
	return reportMembers, nil
}
