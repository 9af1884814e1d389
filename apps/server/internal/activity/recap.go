package activity

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// GetWeeklyRecaps returns this week and last week. Both lie within the free history.
func (s *Service) GetWeeklyRecaps(ctx context.Context, owner user.User) (openapi.WeeklyRecaps, error) {
	db, today := s.db.WithContext(ctx), owner.Today(s.clock.Now())
	lastSunday := today.StartOfWeek().AddDays(-1)

	first := lastSunday.StartOfWeek().AddDays(-calendar.DaysPerWeek)
	stats, err := listDailyStats(db.Omit("hourly", "by_project"), owner.ID, first, today.EndOfWeek())
	if err != nil {
		return openapi.WeeklyRecaps{}, err
	}
	runs, err := listUserStreakRuns(db, owner.ID, lastSunday)
	if err != nil {
		return openapi.WeeklyRecaps{}, err
	}
	return openapi.WeeklyRecaps{
		ThisWeek: buildWeeklyRecap(stats, today, CalculateStreak(runs, today)),
		LastWeek: buildWeeklyRecap(stats, lastSunday, calculatePastStreak(runs, lastSunday)),
	}, nil
}

// buildWeeklyRecap summarizes the week of lastElapsedDate. stats also covers the week before it.
func buildWeeklyRecap(stats []DailyStat, lastElapsedDate calendar.Date, streak int) openapi.WeeklyRecap {
	monday, sunday := lastElapsedDate.StartOfWeek(), lastElapsedDate.EndOfWeek()
	week := filterByDate(stats, monday, sunday)
	previousWeek := filterByDate(stats, monday.AddDays(-calendar.DaysPerWeek), lastElapsedDate.AddDays(-calendar.DaysPerWeek))

	energy, minutesByDate := 0, map[calendar.Date]int{}
	for _, stat := range week {
		energy += stat.Energy()
		minutesByDate[stat.Date] = stat.Minutes
	}
	totals := sumDailyStats(week)
	return openapi.WeeklyRecap{
		Days:            listDayMinutes(minutesByDate, monday, sunday),
		Trees:           buildTrees(week),
		Season:          lastElapsedDate.Season(),
		Minutes:         totals.Minutes,
		PreviousMinutes: sumDailyStats(previousWeek).Minutes,
		Commits:         totals.Commits,
		TestsPassed:     totals.TestsPassed,
		Files:           totals.Files,
		Energy:          energy,
		Streak:          streak,
		TopTool:         (*openapi.Tool)(findTopName(totals.ByTool)),
		TopLanguage:     findTopName(totals.ByLanguage),
	}
}

func listDayMinutes(minutesByDate map[calendar.Date]int, first, last calendar.Date) []openapi.DayMinutes {
	var days []openapi.DayMinutes
	for _, date := range calendar.ListDates(first, last) {
		days = append(days, openapi.DayMinutes{Date: date.ToAPI(), Minutes: minutesByDate[date]})
	}
	return days
}
