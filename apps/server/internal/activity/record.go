package activity

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// Change describes what RecordEvents added.
type Change struct {
	HasModifiedStats bool
	EarnedEnergy     int
	// MinutesBySession holds the new active minutes of each agent session.
	MinutesBySession map[string]int
}

// RecordEvents adds newly stored events to the aggregates of owner, whom tx has locked.
// The result is the same for any order and batching of the events.
func RecordEvents(tx *gorm.DB, owner user.User, events []openapi.ActivityEvent) (Change, error) {
	activeEvents := slices.DeleteFunc(slices.Clone(events), isInactive)
	if len(activeEvents) == 0 {
		return Change{}, nil
	}
	slices.SortFunc(activeEvents, func(a, b openapi.ActivityEvent) int { return a.At.Compare(b.At) })
	aggregates, err := loadAggregator(tx, owner, activeEvents[0].At, activeEvents[len(activeEvents)-1].At)
	if err != nil {
		return Change{}, err
	}
	for _, event := range activeEvents {
		aggregates.addEvent(event)
	}
	return saveAggregates(tx, aggregates)
}

// loadAggregator reads the rows that events from first to last can affect. It includes the later
// days, because the rollup belongs to the newest one.
func loadAggregator(tx *gorm.DB, owner user.User, first, last time.Time) (*aggregator, error) {
	firstDate := owner.TimeZone.DateAt(first)
	// Given no capacity, GORM would allocate 20 rows.
	stats, minutes := make([]DailyStat, 0, 1), make([]activeMinute, 0, 1)
	batch := database.NewBatch(tx)
	err := database.RunBatch(
		batch.Raw("SELECT * FROM daily_stats WHERE user_id = ? AND date BETWEEN ? AND ? ORDER BY date",
			owner.ID, firstDate, firstDate.AddDays(maxCalendarDays)).Find(&stats),
		queryActiveMinutes(batch, owner.ID, first, last).Find(&minutes),
	)
	if err != nil {
		return nil, fmt.Errorf("read aggregates: %w", err)
	}
	return newAggregator(owner, stats, newMinuteSet(minutes)), nil
}

// CountsOnlyItsMinute reports whether event adds nothing to the aggregates but its active minute.
func CountsOnlyItsMinute(event openapi.ActivityEvent) bool {
	return event.Files == 0 && (event.Kind == openapi.EventKindToolUse || event.Kind == openapi.EventKindPrompt)
}

func isInactive(event openapi.ActivityEvent) bool {
	return event.Kind == openapi.EventKindWaiting || event.Kind == openapi.EventKindSessionEnd
}

// saveAggregates writes only the rows that changed.
func saveAggregates(tx *gorm.DB, aggregates *aggregator) (Change, error) {
	change := Change{MinutesBySession: aggregates.minutesBySession}
	lifetime := aggregates.lifetime
	for _, day := range aggregates.days {
		if !day.isModified() {
			continue
		}
		if err := saveDailyStat(tx, day.DailyStat); err != nil {
			return Change{}, fmt.Errorf("save daily stat: %w", err)
		}
		if day.hasReachedStreakGoal() {
			run, err := addStreakDate(tx, day.UserID, day.Date)
			if err != nil {
				return Change{}, err
			}
			lifetime.BestStreak = max(lifetime.BestStreak, run.countDays())
		}
		change.HasModifiedStats = true
		change.EarnedEnergy += day.Energy() - day.previous.Energy()
	}
	if len(aggregates.newMinutes) > 0 {
		if err := insertActiveMinutes(tx, aggregates.owner.ID, aggregates.newMinutes); err != nil {
			return Change{}, fmt.Errorf("save active minutes: %w", err)
		}
	}
	if err := addLifetimeTotals(tx, lifetime); err != nil {
		return Change{}, err
	}
	if !aggregates.isRollupStale() {
		return change, nil
	}
	return change, refreshRollup(tx, aggregates.owner.ID, aggregates.getNewestDate())
}
