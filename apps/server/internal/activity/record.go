package activity

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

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
	first, last := activeEvents[0].At, activeEvents[len(activeEvents)-1].At

	storedStats, err := listDailyStats(tx, owner.ID, owner.TimeZone.DateAt(first), owner.TimeZone.DateAt(last))
	if err != nil {
		return Change{}, err
	}
	countedMinutes, err := loadMinuteSet(tx, owner.ID, first, last)
	if err != nil {
		return Change{}, err
	}
	aggregates := newAggregator(owner, storedStats, countedMinutes)
	for _, event := range activeEvents {
		aggregates.addEvent(event)
	}
	return saveAggregates(tx, aggregates)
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
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&day.DailyStat).Error; err != nil {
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
		if err := tx.Create(&aggregates.newMinutes).Error; err != nil {
			return Change{}, fmt.Errorf("save active minutes: %w", err)
		}
	}
	return change, addLifetimeTotals(tx, lifetime)
}
