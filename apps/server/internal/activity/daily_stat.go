// Package activity owns coding events and their aggregates: daily stats, streak runs and lifetime
// totals. Reads use only the aggregates, so their cost does not grow with a user's history.
package activity

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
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

// listDailyStats returns a user's active days from first to last, oldest first.
func listDailyStats(db *gorm.DB, userID uuid.UUID, first, last calendar.Date) ([]DailyStat, error) {
	var stats []DailyStat
	err := db.Where("user_id = ? AND date BETWEEN ? AND ?", userID, first, last).Order("date").Find(&stats).Error
	if err != nil {
		return nil, fmt.Errorf("list daily stats: %w", err)
	}
	return stats, nil
}

// findDailyStat returns the element of stats for date, or an empty stat.
func findDailyStat(stats []DailyStat, userID uuid.UUID, date calendar.Date) DailyStat {
	if matches := filterByDate(stats, date, date); len(matches) > 0 {
		return matches[0]
	}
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
	return totals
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
