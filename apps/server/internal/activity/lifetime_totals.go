package activity

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/database"
)

// LifetimeTotals is a row of lifetime_totals. It includes locked history.
type LifetimeTotals struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Minutes     int
	Commits     int
	TestsPassed int
	BestStreak  int
	Tools       map[string]bool `gorm:"serializer:json"`
	Languages   map[string]bool `gorm:"serializer:json"`
	// LastActiveAt is the start of the newest active minute, or nil if there is none.
	LastActiveAt *time.Time
}

// GetLifetimeTotals returns a user's totals, all zero if there is no activity.
func GetLifetimeTotals(db *gorm.DB, userID uuid.UUID) (LifetimeTotals, error) {
	var totals LifetimeTotals
	if err := db.Where("user_id = ?", userID).Find(&totals).Error; err != nil {
		return LifetimeTotals{}, fmt.Errorf("read lifetime totals: %w", err)
	}
	return totals, nil
}

func (t LifetimeTotals) isZero() bool {
	return t.Minutes+t.Commits+t.TestsPassed+len(t.Tools)+len(t.Languages) == 0
}

// addLifetimeTotals merges one batch's totals into the stored ones.
func addLifetimeTotals(tx *gorm.DB, increment LifetimeTotals) error {
	if increment.isZero() {
		return nil
	}
	err := tx.Exec(`
		INSERT INTO lifetime_totals AS stored
			(user_id, minutes, commits, tests_passed, best_streak, tools, languages, last_active_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET
			minutes = stored.minutes + excluded.minutes,
			commits = stored.commits + excluded.commits,
			tests_passed = stored.tests_passed + excluded.tests_passed,
			best_streak = GREATEST(stored.best_streak, excluded.best_streak),
			tools = stored.tools || excluded.tools,
			languages = stored.languages || excluded.languages,
			last_active_at = GREATEST(stored.last_active_at, excluded.last_active_at)`,
		increment.UserID, increment.Minutes, increment.Commits, increment.TestsPassed, increment.BestStreak,
		database.ToJSON(increment.Tools), database.ToJSON(increment.Languages), increment.LastActiveAt).Error
	if err != nil {
		return fmt.Errorf("add lifetime totals: %w", err)
	}
	return nil
}
