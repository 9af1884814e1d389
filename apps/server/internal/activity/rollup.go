package activity

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	shortPeriodDays   = 7
	longPeriodDays    = 30
	calendarWeekCount = 15
	maxCalendarDays   = calendarWeekCount * calendar.DaysPerWeek
)

// rollup holds the figures of the Activity screen on Date, less that date's own DailyStat. They
// change about twice a day, so activity_rollups stores them for each user's newest active date.
type rollup struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Date        calendar.Date
	Streak      int
	BestStreak  int
	ShortPeriod openapi.PeriodTotals `gorm:"serializer:json"`
	LongPeriod  openapi.PeriodTotals `gorm:"serializer:json"`
	// CalendarMinutes has an element for each date from getCalendarStart(Date) to the day before Date.
	CalendarMinutes []int `gorm:"serializer:json"`
}

func (rollup) TableName() string { return "activity_rollups" }

func getCalendarStart(today calendar.Date) calendar.Date {
	return today.StartOfWeek().AddDays((1 - calendarWeekCount) * calendar.DaysPerWeek)
}

func computeRollup(db *gorm.DB, userID uuid.UUID, date calendar.Date) (rollup, error) {
	calendarStart, last := getCalendarStart(date), date.AddDays(-1)
	var periodStats []DailyStat
	var calendarDays []DailyCounts
	var runs []StreakRun
	var lifetime LifetimeTotals
	batch := database.NewBatch(db)
	err := database.RunBatch(
		queryDailyStats(batch, userID, date.AddDays(1-longPeriodDays), last).Omit("hourly").Find(&periodStats),
		queryDailyStats(batch, userID, calendarStart, last).Select("date", "minutes").Find(&calendarDays),
		queryStreakRuns(batch, []uuid.UUID{userID}, last).Find(&runs),
		batch.Select("best_streak").Where("user_id = ?", userID).Find(&lifetime),
	)
	if err != nil {
		return rollup{}, fmt.Errorf("compute rollup for %s: %w", date, err)
	}
	calendarMinutes := make([]int, date.DaysSince(calendarStart))
	for _, day := range calendarDays {
		calendarMinutes[day.Date.DaysSince(calendarStart)] = day.Minutes
	}
	return rollup{
		UserID:          userID,
		Date:            date,
		Streak:          CalculateStreak(runs, date),
		BestStreak:      lifetime.BestStreak,
		ShortPeriod:     sumDailyStats(filterByDate(periodStats, date.AddDays(1-shortPeriodDays), last)),
		LongPeriod:      sumDailyStats(periodStats),
		CalendarMinutes: calendarMinutes,
	}, nil
}

// refreshRollup replaces the stored rollup of a user whom tx has locked.
func refreshRollup(tx *gorm.DB, userID uuid.UUID, newestDate calendar.Date) error {
	computed, err := computeRollup(tx, userID, newestDate)
	if err != nil {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&computed).Error; err != nil {
		return fmt.Errorf("save rollup: %w", err)
	}
	return nil
}
