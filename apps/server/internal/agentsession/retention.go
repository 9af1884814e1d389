package agentsession

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"
)

// retention runs from a session's newest event. A session that is resumed within it keeps its
// StartedAt and ActiveMinutes.
const retention = 30 * 24 * time.Hour

// PurgeExpired deletes the sessions past retention. The deletion cascades to their alerts.
// It scans the table, because an index on last_event_at would cost each ingest a write.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	// A locked row is being resumed, or deleted with its user. Waiting for it could deadlock.
	expiredKeys := db.Model(&Session{}).Select("user_id", "id").Where("last_event_at < ?", s.clock.Now().Add(-retention)).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})
	if err := db.Where("(user_id, id) IN (?)", expiredKeys).Delete(&Session{}).Error; err != nil {
		return fmt.Errorf("purge agent sessions: %w", err)
	}
	return nil
}
