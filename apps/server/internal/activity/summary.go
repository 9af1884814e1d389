package activity

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const summaryFutureDays = 14

// ListSummaryEntries returns what a widget shows today and on each of the next 14 dates if no
// further event arrives, so that it stays right while the app is closed.
func ListSummaryEntries(db *gorm.DB, userID uuid.UUID, today calendar.Date) ([]openapi.SummaryEntry, error) {
	last := today.AddDays(summaryFutureDays)

	minutesByDate, err := loadMinutesByDate(db, userID, today.AddDays(1-shortPeriodDays), last)
	if err != nil {
		return nil, err
	}
	runs, err := listUserStreakRuns(db, userID, today.AddDays(-1))
	if err != nil {
		return nil, err
	}

	var entries []openapi.SummaryEntry
	for _, date := range calendar.ListDates(today, last) {
		entries = append(entries, openapi.SummaryEntry{
			Date:   date.ToAPI(),
			Streak: CalculateStreak(runs, date),
			Days:   listDayMinutes(minutesByDate, date.AddDays(1-shortPeriodDays), date),
		})
	}
	return entries, nil
}

func loadMinutesByDate(db *gorm.DB, userID uuid.UUID, first, last calendar.Date) (map[calendar.Date]int, error) {
	days, err := listDailyStats(db.Select("date", "minutes"), userID, first, last)
	if err != nil {
		return nil, err
	}
	minutesByDate := make(map[calendar.Date]int, len(days))
	for _, day := range days {
		minutesByDate[day.Date] = day.Minutes
	}
	return minutesByDate, nil
}
