package activity

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
)

// StreakGoalMinutes is the number of minutes at which a day counts toward the streak.
const StreakGoalMinutes = 15

// StreakRun is a row of streak_runs: an inclusive range of dates that all met the goal.
type StreakRun struct {
	UserID    uuid.UUID
	StartDate calendar.Date
	EndDate   calendar.Date
}

func (r StreakRun) countDays() int {
	return r.EndDate.DaysSince(r.StartDate) + 1
}

// CalculateStreak returns the current streak, given disjoint runs that include all those ending on
// or after yesterday. Today breaks no streak until it ends, and dates after today, which exist
// after a move to a western time zone, count too.
func CalculateStreak(runs []StreakRun, today calendar.Date) int {
	streak := 0
	for _, run := range runs {
		if !run.EndDate.Before(today.AddDays(-1)) {
			streak += run.countDays()
		}
	}
	return streak
}

// calculatePastStreak returns the streak at the end of a past date.
func calculatePastStreak(runs []StreakRun, date calendar.Date) int {
	for _, run := range runs {
		if !date.Before(run.StartDate) && !date.After(run.EndDate) {
			return date.DaysSince(run.StartDate) + 1
		}
	}
	return 0
}

// MergeStreakRuns joins overlapping and adjacent runs, and returns the result oldest first.
func MergeStreakRuns(runs []StreakRun) []StreakRun {
	sorted := slices.SortedFunc(slices.Values(runs), func(a, b StreakRun) int {
		return a.StartDate.Compare(b.StartDate)
	})
	var merged []StreakRun
	for _, run := range sorted {
		lastIndex := len(merged) - 1
		if lastIndex < 0 || run.StartDate.DaysSince(merged[lastIndex].EndDate) > 1 {
			merged = append(merged, run)
		} else if run.EndDate.After(merged[lastIndex].EndDate) {
			merged[lastIndex].EndDate = run.EndDate
		}
	}
	return merged
}

// ListStreakRuns returns each user's runs that end on or after minEndDate.
func ListStreakRuns(db *gorm.DB, userIDs []uuid.UUID, minEndDate calendar.Date) (map[uuid.UUID][]StreakRun, error) {
	var runs []StreakRun
	if err := queryStreakRuns(db, userIDs, minEndDate).Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list streak runs: %w", err)
	}
	runsByUser := map[uuid.UUID][]StreakRun{}
	for _, run := range runs {
		runsByUser[run.UserID] = append(runsByUser[run.UserID], run)
	}
	return runsByUser, nil
}

func queryStreakRuns(db *gorm.DB, userIDs []uuid.UUID, minEndDate calendar.Date) *gorm.DB {
	return db.Where("user_id IN ? AND end_date >= ?", userIDs, minEndDate)
}

func listUserStreakRuns(db *gorm.DB, userID uuid.UUID, minEndDate calendar.Date) ([]StreakRun, error) {
	runsByUser, err := ListStreakRuns(db, []uuid.UUID{userID}, minEndDate)
	return runsByUser[userID], err
}

// addStreakDate records a date that has just met the goal, and returns the run that now holds it.
func addStreakDate(tx *gorm.DB, userID uuid.UUID, date calendar.Date) (StreakRun, error) {
	var adjacentRuns []StreakRun
	err := tx.Clauses(clause.Returning{}).
		Where("user_id = ? AND end_date >= ? AND start_date <= ?", userID, date.AddDays(-1), date.AddDays(1)).
		Delete(&adjacentRuns).Error
	if err != nil {
		return StreakRun{}, fmt.Errorf("delete adjacent streak runs: %w", err)
	}
	run := MergeStreakRuns(append(adjacentRuns, StreakRun{UserID: userID, StartDate: date, EndDate: date}))[0]
	if err := tx.Create(&run).Error; err != nil {
		return StreakRun{}, fmt.Errorf("create streak run: %w", err)
	}
	return run, nil
}
