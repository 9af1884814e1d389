package activity

import (
	"context"
	"fmt"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// GetActivity returns the figures of the Activity screen.
func (s *Service) GetActivity(ctx context.Context, owner user.User) (openapi.Activity, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	today := owner.Today(now)

	todayStat := newDailyStat(owner.ID, today)
	var figures rollup
	access := historyAccess{freeStart: GetFreeHistoryStart(today)}
	batch := database.NewBatch(db)
	err := database.RunBatch(
		batch.Raw("SELECT * FROM daily_stats WHERE user_id = ? AND date = ?", owner.ID, today).Find(&todayStat),
		batch.Raw("SELECT * FROM activity_rollups WHERE user_id = ? AND date = ?", owner.ID, today).Find(&figures),
		billing.QueryIsPro(batch, owner.ID, now).Find(&access.isPro),
	)
	if err != nil {
		return openapi.Activity{}, fmt.Errorf("read activity: %w", err)
	}
	if figures.Date != today {
		if figures, err = computeRollup(db, owner.ID, today); err != nil {
			return openapi.Activity{}, err
		}
	}

	addDailyStat(&figures.ShortPeriod, todayStat)
	addDailyStat(&figures.LongPeriod, todayStat)
	return openapi.Activity{
		Today:             todayStat.toAPI(),
		Streak:            figures.Streak,
		BestStreak:        figures.BestStreak,
		StreakGoalMinutes: StreakGoalMinutes,
		IsStreakGoalMet:   todayStat.Minutes >= StreakGoalMinutes,
		Last7Days:         figures.ShortPeriod,
		Last30Days:        figures.LongPeriod,
		Calendar:          buildCalendar(getCalendarStart(today), append(figures.CalendarMinutes, todayStat.Minutes), access),
	}, nil
}

func buildCalendar(first calendar.Date, dailyMinutes []int, access historyAccess) []openapi.CalendarDay {
	days := make([]openapi.CalendarDay, len(dailyMinutes))
	for i, minutes := range dailyMinutes {
		days[i] = buildCalendarDay(first.AddDays(i), minutes, access)
	}
	return days
}

func buildCalendarDay(date calendar.Date, minutes int, access historyAccess) openapi.CalendarDay {
	switch {
	case minutes == 0:
		return openapi.CalendarDay{Date: date.String()}
	case access.isLocked(date):
		return openapi.CalendarDay{Date: date.String(), IsLocked: true}
	default:
		return openapi.CalendarDay{Date: date.String(), Minutes: minutes, Size: new(getTreeSize(minutes))}
	}
}
