package activity

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestEnergyRates(t *testing.T) {
	for counts, expected := range map[Counts]int{
		{Minutes: 7}:               7,
		{Commits: 2}:               40,
		{TestsPassed: 3}:           30,
		{TestsFailed: 3, Files: 9}: 0,
		{Edits: 9}:                 0,
		{Edits: 10}:                1,
		{Edits: 299}:               29,
		{Edits: 310}:               30,
	} {
		assert.Equal(t, expected, counts.Energy(), "%+v", counts)
	}
}

func TestTreeSizeThresholds(t *testing.T) {
	for minutes, expected := range map[int]openapi.TreeSize{1: "S", 59: "S", 60: "M", 179: "M", 180: "L", 359: "L", 360: "XL"} {
		assert.Equal(t, expected, getTreeSize(minutes), minutes)
	}
}

func TestTiedLanguagesSelectTheAlphabeticallyFirst(t *testing.T) {
	tree := buildTree(DailyStat{ByLanguage: openapi.CountsByName{"Swift": 5, "Rust": 5, "Go": 4}})

	assert.Equal(t, openapi.TreeSpeciesMaple, tree.Species)
}

func TestFreeHistoryIs30DaysAndTheWholeCurrentMonth(t *testing.T) {
	for today, expected := range map[calendar.Date]string{
		calendar.NewDate(2027, time.January, 13): "2026-12-15",
		calendar.NewDate(2027, time.January, 30): "2027-01-01",
		calendar.NewDate(2027, time.January, 31): "2027-01-01",
		calendar.NewDate(2027, time.February, 1): "2027-01-03",
	} {
		assert.Equal(t, expected, GetFreeHistoryStart(today).String())
	}
}

func newJanuaryRun(startDay, endDay int) StreakRun {
	return StreakRun{StartDate: calendar.NewDate(2027, time.January, startDay), EndDate: calendar.NewDate(2027, time.January, endDay)}
}

func TestUncountedTodayBetweenCountedDatesBreaksNoStreak(t *testing.T) {
	runs := []StreakRun{newJanuaryRun(1, 5), newJanuaryRun(8, 9), newJanuaryRun(11, 11)}

	assert.Equal(t, 3, CalculateStreak(runs, calendar.NewDate(2027, time.January, 10)))
}

func TestMergeStreakRunsJoinsOverlappingAndAdjacentRuns(t *testing.T) {
	runs := []StreakRun{newJanuaryRun(9, 9), newJanuaryRun(6, 7), newJanuaryRun(1, 5), newJanuaryRun(2, 3)}

	assert.Equal(t, []StreakRun{newJanuaryRun(1, 7), newJanuaryRun(9, 9)}, MergeStreakRuns(runs))
}
