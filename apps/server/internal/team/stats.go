package team

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/slime"
)

// teamStats is the data behind a team screen. It loads in the same number of queries for any team size.
type teamStats struct {
	members []memberProfile
	counts  dailyCountsByUser
	slimes  map[uuid.UUID]openapi.Slime
}

func loadTeamStats(db *gorm.DB, members []memberProfile, first, last calendar.Date, now time.Time) (teamStats, error) {
	counts, err := loadDailyCounts(db, members, first, last)
	if err != nil {
		return teamStats{}, err
	}
	slimes, err := slime.Load(db, collectUserIDs(members), now)
	return teamStats{members: members, counts: counts, slimes: slimes}, err
}

// dailyCountsByUser holds members' daily counts for a range of dates.
type dailyCountsByUser map[uuid.UUID][]activity.DailyCounts

func loadDailyCounts(db *gorm.DB, members []memberProfile, first, last calendar.Date) (dailyCountsByUser, error) {
	days, err := activity.ListDailyCounts(db, collectUserIDs(members), first, last)
	counts := dailyCountsByUser{}
	for _, day := range days {
		counts[day.UserID] = append(counts[day.UserID], day)
	}
	return counts, err
}

// sumTotals adds the days from first to last, leaving out those before a member's week of joining.
func (c dailyCountsByUser) sumTotals(first, last calendar.Date, members ...memberProfile) openapi.TeamTotals {
	var totals openapi.TeamTotals
	for _, member := range members {
		for _, day := range c[member.UserID] {
			if day.Date.Before(first) || day.Date.After(last) || day.Date.Before(member.FirstVisibleDate) {
				continue
			}
			totals.Minutes += day.Minutes
			totals.Commits += day.Commits
			totals.TestsPassed += day.TestsPassed
		}
	}
	return totals
}

// sumTodayMinutes adds each member's minutes on the current date of that member's time zone.
func (c dailyCountsByUser) sumTodayMinutes(now time.Time, members ...memberProfile) int {
	minutes := 0
	for _, member := range members {
		today := member.TimeZone.DateAt(now)
		minutes += c.sumTotals(today, today, member).Minutes
	}
	return minutes
}
