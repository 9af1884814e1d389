// Package activity owns coding events and their aggregates: daily stats, streak runs and lifetime
// totals. Reads use only the aggregates, so their cost does not grow with a user's history.
package activity

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const hoursPerDay = 24

// DailyStat is a row of daily_stats.
type DailyStat struct {
	UserID uuid.UUID     `gorm:"primaryKey"`
	Date   calendar.Date `gorm:"primaryKey"`
	Counts
	// ByTool and ByProject hold minutes, and ByLanguage holds edits.
	ByTool     openapi.CountsByName `gorm:"serializer:json"`
	ByLanguage openapi.CountsByName `gorm:"serializer:json"`
	ByProject  openapi.CountsByName `gorm:"serializer:json"`
	Hourly     [hoursPerDay]int     `gorm:"serializer:json"`
}

// DailyCounts is a DailyStat without its breakdowns, which are slower to read.
type DailyCounts struct {
	UserID uuid.UUID
	Date   calendar.Date
	Counts
}

// ListDailyCounts returns the users' active days from first to last, oldest first.
func ListDailyCounts(db *gorm.DB, userIDs []uuid.UUID, first, last calendar.Date) ([]DailyCounts, error) {
	var days []DailyCounts
	err := db.Model(&DailyStat{}).
		Where("user_id IN ? AND date BETWEEN ? AND ?", userIDs, first, last).
		Order("date").
		Find(&days).Error
	if err != nil {
		return nil, fmt.Errorf("list daily counts: %w", err)
	}
	return days, nil
}

// GetCounts returns the counts of one date, all zero if it has no activity.
func GetCounts(db *gorm.DB, userID uuid.UUID, date calendar.Date) (Counts, error) {
	days, err := ListDailyCounts(db, []uuid.UUID{userID}, date, date)
	if err != nil || len(days) == 0 {
		return Counts{}, err
	}
	return days[0].Counts, nil
}

// queryDailyStats selects a user's active days from first to last.
func queryDailyStats(db *gorm.DB, userID uuid.UUID, first, last calendar.Date) *gorm.DB {
	return db.Model(&DailyStat{}).Where("user_id = ? AND date BETWEEN ? AND ?", userID, first, last)
}

// listDailyStats returns a user's active days from first to last, oldest first.
func listDailyStats(db *gorm.DB, userID uuid.UUID, first, last calendar.Date) ([]DailyStat, error) {
	var stats []DailyStat
	if err := queryDailyStats(db, userID, first, last).Order("date").Find(&stats).Error; err != nil {
		return nil, fmt.Errorf("list daily stats: %w", err)
	}
	return stats, nil
}

func saveDailyStat(tx *gorm.DB, s DailyStat) error {
	return tx.Exec(`
		INSERT INTO daily_stats
			(user_id, date, minutes, commits, tests_passed, tests_failed, edits, files, by_tool, by_language, by_project, hourly)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (user_id, date) DO UPDATE SET
			minutes = excluded.minutes, commits = excluded.commits, tests_passed = excluded.tests_passed,
			tests_failed = excluded.tests_failed, edits = excluded.edits, files = excluded.files, by_tool = excluded.by_tool,
			by_language = excluded.by_language, by_project = excluded.by_project, hourly = excluded.hourly`,
		s.UserID, s.Date, s.Minutes, s.Commits, s.TestsPassed, s.TestsFailed, s.Edits, s.Files, database.ToJSON(s.ByTool),
		database.ToJSON(s.ByLanguage), database.ToJSON(s.ByProject), database.ToJSON(s.Hourly)).Error
}

// findDailyStat returns the element of stats for date, or an empty stat.
func findDailyStat(stats []DailyStat, userID uuid.UUID, date calendar.Date) DailyStat {
	if matches := filterByDate(stats, date, date); len(matches) > 0 {
		return matches[0]
	}
	return newDailyStat(userID, date)
}

func newDailyStat(userID uuid.UUID, date calendar.Date) DailyStat {
	return DailyStat{
		UserID:     userID,
		Date:       date,
		ByTool:     openapi.CountsByName{},
		ByLanguage: openapi.CountsByName{},
		ByProject:  openapi.CountsByName{},
	}
}

func filterByDate(stats []DailyStat, first, last calendar.Date) []DailyStat {
	var matches []DailyStat
	for _, stat := range stats {
		if !stat.Date.Before(first) && !stat.Date.After(last) {
			matches = append(matches, stat)
		}
	}
	return matches
}

func sumDailyStats(stats []DailyStat) openapi.PeriodTotals {
	totals := openapi.PeriodTotals{
		ByTool:     openapi.CountsByName{},
		ByLanguage: openapi.CountsByName{},
		ByProject:  openapi.CountsByName{},
	}
	for _, stat := range stats {
		addDailyStat(&totals, stat)
	}
	return totals
}

func addDailyStat(totals *openapi.PeriodTotals, stat DailyStat) {
	totals.Minutes += stat.Minutes
	totals.Commits += stat.Commits
	totals.TestsPassed += stat.TestsPassed
	totals.TestsFailed += stat.TestsFailed
	totals.Edits += stat.Edits
	totals.Files += stat.Files
	addCountsByName(totals.ByTool, stat.ByTool)
	addCountsByName(totals.ByLanguage, stat.ByLanguage)
	addCountsByName(totals.ByProject, stat.ByProject)
}

func addCountsByName(target, source openapi.CountsByName) {
	for name, count := range source {
		target[name] += count
	}
}

// findTopName returns the name with the highest count, the alphabetically first on a tie,
// or nil if counts is empty.
func findTopName(counts openapi.CountsByName) *string {
	var top *string
	for name, count := range counts {
		if top == nil || count > counts[*top] || (count == counts[*top] && name < *top) {
			top = &name
		}
	}
	return top
}

func (s DailyStat) toAPI() openapi.DailyStat {
	result := openapi.DailyStat{
		Date:        s.Date.ToAPI(),
		Minutes:     s.Minutes,
		Commits:     s.Commits,
		TestsPassed: s.TestsPassed,
		TestsFailed: s.TestsFailed,
		Edits:       s.Edits,
		Files:       s.Files,
		Energy:      s.Energy(),
		ByTool:      s.ByTool,
		ByLanguage:  s.ByLanguage,
		ByProject:   s.ByProject,
		Hourly:      s.Hourly[:],
	}
	if s.hasTree() {
		result.Tree = new(buildTree(s))
	}
	return result
}
