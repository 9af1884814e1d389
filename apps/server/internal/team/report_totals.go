package team

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// totalsColumns aggregates daily_stats into the fields of openapi.TeamTotals.
const totalsColumns = "sum(minutes) AS minutes, sum(commits) AS commits, sum(tests_passed) AS tests_passed"

// memberWeek holds a member's totals for one week.
type memberWeek struct {
	UserID           uuid.UUID
	DisplayName      string
	FirstVisibleDate calendar.Date
	openapi.TeamTotals
}

// listMemberWeeks returns every member's week that starts on monday, most minutes first.
func listMemberWeeks(db *gorm.DB, teamID uuid.UUID, monday calendar.Date) ([]memberWeek, error) {
	totals := selectVisibleDays(db, teamID, monday, monday.EndOfWeek()).Select("user_id, " + totalsColumns).Group("user_id")
	var members []memberWeek
	err := db.Table("team_members").Select("user_id, display_name, first_visible_date, minutes, commits, tests_passed").
		Joins("LEFT JOIN (?) totals USING (user_id)", totals).
		Joins("JOIN users ON users.id = user_id").
		Where("team_id = ?", teamID).Order("coalesce(minutes, 0) DESC, joined_at, team_members.id").Find(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list the members' weekly totals: %w", err)
	}
	return members, nil
}

// dailyTotals holds the whole team's totals by date.
type dailyTotals map[calendar.Date]openapi.TeamTotals

func loadDailyTotals(db *gorm.DB, teamID uuid.UUID, first, last calendar.Date) (dailyTotals, error) {
	var days []struct {
		Date calendar.Date
		openapi.TeamTotals
	}
	if err := selectVisibleDays(db, teamID, first, last).Select("date, " + totalsColumns).Group("date").Find(&days).Error; err != nil {
		return nil, fmt.Errorf("list the team's daily totals: %w", err)
	}
	totals := dailyTotals{}
	for _, day := range days {
		totals[day.Date] = day.TeamTotals
	}
	return totals, nil
}

func (t dailyTotals) sumRange(first, last calendar.Date) openapi.TeamTotals {
	var sum openapi.TeamTotals
	for _, date := range calendar.ListDates(first, last) {
		sum.Minutes += t[date].Minutes
		sum.Commits += t[date].Commits
		sum.TestsPassed += t[date].TestsPassed
	}
	return sum
}

func (t dailyTotals) listMinutes(first, last calendar.Date) []openapi.DayMinutes {
	var days []openapi.DayMinutes
	for _, date := range calendar.ListDates(first, last) {
		days = append(days, openapi.DayMinutes{Date: date.ToAPI(), Minutes: t[date].Minutes})
	}
	return days
}
