package activity

import (
	"time"

	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const freeHistoryDays = 30

// GetFreeHistoryStart returns the oldest date that a user without Pro can read.
// Free history is the last 30 days and the whole current month.
func GetFreeHistoryStart(today calendar.Date) calendar.Date {
	start := today.AddDays(1 - freeHistoryDays)
	if today.StartOfMonth().Before(start) {
		return today.StartOfMonth()
	}
	return start
}

// historyAccess tells which dates a user can read.
type historyAccess struct {
	isPro     bool
	freeStart calendar.Date
}

func loadHistoryAccess(db *gorm.DB, owner user.User, now time.Time) (historyAccess, error) {
	isPro, err := billing.IsPro(db, owner.ID, now)
	return historyAccess{isPro: isPro, freeStart: GetFreeHistoryStart(owner.Today(now))}, err
}

func (a historyAccess) isLocked(date calendar.Date) bool {
	return !a.isPro && date.Before(a.freeStart)
}
