package team

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
)

// selectVisibleDays selects the members' daily_stats from first to last, leaving out the dates
// before each member's week of joining.
func selectVisibleDays(db *gorm.DB, teamID uuid.UUID, first, last calendar.Date) *gorm.DB {
	return db.Table("team_members").Joins("JOIN daily_stats USING (user_id)").
		Where("team_id = ? AND date BETWEEN ? AND ? AND date >= first_visible_date", teamID, first, last)
}

// listVisibleRuns returns the members' streak runs from their first visible dates on. Of the runs
// that start on one date it returns only the longest, so more members add no rows.
func listVisibleRuns(db *gorm.DB, teamID uuid.UUID) ([]activity.StreakRun, error) {
	var runs []activity.StreakRun
	err := db.Raw(`
		SELECT GREATEST(start_date, first_visible_date) AS start_date, max(end_date) AS end_date
		FROM team_members JOIN streak_runs USING (user_id)
		WHERE team_id = ? AND end_date >= first_visible_date
		GROUP BY 1`, teamID).Find(&runs).Error
	if err != nil {
		return nil, fmt.Errorf("list the members' streak runs: %w", err)
	}
	return runs, nil
}
