package activity

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	// MaxEventAge is the age beyond which ingest refuses an event.
	MaxEventAge = 48 * time.Hour

	eventRetention        = 30 * 24 * time.Hour
	activeMinuteRetention = MaxEventAge + time.Hour
	purgeBatchSize        = 10_000
)

// insertEventsSQL is raw because GORM's slice insert cannot report which rows were new.
const insertEventsSQL = `
	INSERT INTO activity_events
		(user_id, device_id, id, session_id, tool, kind, reason, project, language, files, at)
	SELECT ?, ?, id, "sessionId", tool, kind, COALESCE(reason, ''), project, COALESCE(language, ''), files, at
	FROM json_to_recordset(?) AS event
		(id uuid, "sessionId" text, tool text, kind text, reason text, project text, language text,
		 files integer, at timestamptz)
	ON CONFLICT DO NOTHING
	RETURNING id`

// StoreEvents inserts the events whose IDs the user has not used, and returns them.
func StoreEvents(tx *gorm.DB, userID, deviceID uuid.UUID, events []openapi.ActivityEvent) ([]openapi.ActivityEvent, error) {
	encoded, err := json.Marshal(events)
	if err != nil {
		return nil, fmt.Errorf("encode events: %w", err)
	}
	var insertedIDs []uuid.UUID
	if err := tx.Raw(insertEventsSQL, userID, deviceID, string(encoded)).Find(&insertedIDs).Error; err != nil {
		return nil, fmt.Errorf("insert events: %w", err)
	}
	return selectEventsByID(events, insertedIDs), nil
}

// selectEventsByID returns the first event with each of ids.
func selectEventsByID(events []openapi.ActivityEvent, ids []uuid.UUID) []openapi.ActivityEvent {
	remainingIDs := make(map[uuid.UUID]bool, len(ids))
	for _, id := range ids {
		remainingIDs[id] = true
	}
	selected := make([]openapi.ActivityEvent, 0, len(ids))
	for _, event := range events {
		if remainingIDs[event.ID] {
			delete(remainingIDs, event.ID)
			selected = append(selected, event)
		}
	}
	return selected
}

// PurgeExpired deletes the raw events and active minutes that are past retention. Aggregates stay.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := deleteEventsBefore(db, now.Add(-eventRetention)); err != nil {
		return fmt.Errorf("purge events: %w", err)
	}
	if err := db.Where("minute < ?", now.Add(-activeMinuteRetention)).Delete(&activeMinute{}).Error; err != nil {
		return fmt.Errorf("purge active minutes: %w", err)
	}
	return nil
}

// deleteEventsBefore works in batches, so that an interrupted purge keeps its progress.
// Selecting by ctid saves a lookup in the primary key for each row.
func deleteEventsBefore(db *gorm.DB, cutoff time.Time) error {
	for {
		deletion := db.Exec(`
			DELETE FROM activity_events
			WHERE ctid = ANY (ARRAY(SELECT ctid FROM activity_events WHERE at < ? ORDER BY at LIMIT ?))`,
			cutoff, purgeBatchSize)
		if deletion.Error != nil || deletion.RowsAffected < purgeBatchSize {
			return deletion.Error
		}
	}
}
