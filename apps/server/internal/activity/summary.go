package activity

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const summaryFutureDays = 14

// ListSummaryEntries returns what a widget shows today and on each of the next 14 dates if no
// further event arrives, so that it stays right while the app is closed.
func (s *Service) ListSummaryEntries(ctx context.Context, owner user.User) ([]openapi.SummaryEntry, error) {
	db, today := s.db.WithContext(ctx), owner.Today(s.clock.Now())
	last := today.AddDays(summaryFutureDays)

	minutesByDate, err := loadMinutesByDate(db, owner.ID, today.AddDays(1-shortPeriodDays), last)
	if err != nil {
		return nil, err
	}
	runs, err := listUserStreakRuns(db, owner.ID, today.AddDays(-1))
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
