package activity

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const (
	shortPeriodDays   = 7
	longPeriodDays    = 30
	calendarWeekCount = 15
)

// periodColumns includes hourly, the slowest column to decode, only for the date that is its parameter.
const periodColumns = `date, minutes, commits, tests_passed, tests_failed, edits, files,
	by_tool, by_language, by_project, CASE WHEN date = ? THEN hourly END AS hourly`

// GetActivity returns the figures of the Activity screen.
func (s *Service) GetActivity(ctx context.Context, owner user.User) (openapi.Activity, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	today := owner.Today(now)

	stats, err := listDailyStats(db.Select(periodColumns, today), owner.ID, today.AddDays(1-longPeriodDays), today)
	if err != nil {
		return openapi.Activity{}, err
	}
	runs, err := listUserStreakRuns(db, owner.ID, today.AddDays(-1))
	if err != nil {
		return openapi.Activity{}, err
	}
	lifetime, err := GetLifetimeTotals(db, owner.ID)
	if err != nil {
		return openapi.Activity{}, err
	}
	calendarDays, err := loadCalendar(db, owner, stats, now)
	if err != nil {
		return openapi.Activity{}, err
	}

	todayStat := findDailyStat(stats, owner.ID, today)
	return openapi.Activity{
		Today:             todayStat.toAPI(),
		Streak:            CalculateStreak(runs, today),
		BestStreak:        lifetime.BestStreak,
		StreakGoalMinutes: StreakGoalMinutes,
		IsStreakGoalMet:   todayStat.Minutes >= StreakGoalMinutes,
		Last7Days:         sumDailyStats(filterByDate(stats, today.AddDays(1-shortPeriodDays), today)),
		Last30Days:        sumDailyStats(stats),
		Calendar:          calendarDays,
	}, nil
}

// loadCalendar reads only the days before recentStats, which covers the last longPeriodDays.
func loadCalendar(db *gorm.DB, owner user.User, recentStats []DailyStat, now time.Time) ([]openapi.CalendarDay, error) {
	today := owner.Today(now)
	first := today.StartOfWeek().AddDays((1 - calendarWeekCount) * calendar.DaysPerWeek)

	access, err := loadHistoryAccess(db, owner, now)
	if err != nil {
		return nil, err
	}
	minutesByDate, err := loadMinutesByDate(db, owner.ID, first, today.AddDays(-longPeriodDays))
	if err != nil {
		return nil, err
	}
	for _, stat := range recentStats {
		minutesByDate[stat.Date] = stat.Minutes
	}

	dates := calendar.ListDates(first, today)
	days := make([]openapi.CalendarDay, len(dates))
	for i, date := range dates {
		days[i] = buildCalendarDay(date, minutesByDate[date], access)
	}
	return days, nil
}

func buildCalendarDay(date calendar.Date, minutes int, access historyAccess) openapi.CalendarDay {
	switch {
	case minutes == 0:
		return openapi.CalendarDay{Date: date.ToAPI()}
	case access.isLocked(date):
		return openapi.CalendarDay{Date: date.ToAPI(), IsLocked: true}
	default:
		return openapi.CalendarDay{Date: date.ToAPI(), Minutes: minutes, Size: new(getTreeSize(minutes))}
	}
}

func loadMinutesByDate(db *gorm.DB, userID uuid.UUID, first, last calendar.Date) (map[calendar.Date]int, error) {
	days, err := ListDailyCounts(db.Select("date", "minutes"), []uuid.UUID{userID}, first, last)
	if err != nil {
		return nil, err
	}
	minutesByDate := make(map[calendar.Date]int, len(days))
	for _, day := range days {
		minutesByDate[day.Date] = day.Minutes
	}
	return minutesByDate, nil
}
