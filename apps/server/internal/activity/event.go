package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/database"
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
	SELECT ?, ?, * FROM unnest(
		?::uuid[], ?::text[], ?::text[], ?::text[], ?::text[], ?::text[], ?::text[], ?::integer[], ?::timestamptz[])
	ON CONFLICT DO NOTHING
	RETURNING id`

// BuildEventInsert returns the statement that inserts the events whose IDs the user has not used,
// and selects those IDs.
func BuildEventInsert(tx *gorm.DB, userID, deviceID uuid.UUID, events []openapi.ActivityEvent) *gorm.DB {
	type event = openapi.ActivityEvent
	return tx.Raw(insertEventsSQL, userID, deviceID,
		database.MapToArray(events, func(e event) uuid.UUID { return e.ID }),
		database.MapToArray(events, func(e event) string { return e.SessionID }),
		database.MapToArray(events, func(e event) string { return string(e.Tool) }),
		database.MapToArray(events, func(e event) string { return string(e.Kind) }),
		database.MapToArray(events, getStoredReason),
		database.MapToArray(events, func(e event) string { return e.Project }),
		database.MapToArray(events, func(e event) string { return e.Language.GetOrEmpty() }),
		database.MapToArray(events, func(e event) int { return e.Files }),
		database.MapToArray(events, func(e event) time.Time { return e.At }))
}

func getStoredReason(event openapi.ActivityEvent) string {
	if event.Reason == nil {
		return ""
	}
	return string(*event.Reason)
}

// SelectEventsByID returns the first event with each of ids.
func SelectEventsByID(events []openapi.ActivityEvent, ids []uuid.UUID) []openapi.ActivityEvent {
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
