package agentsession

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Update is one session after a batch of events.
type Update struct {
	Session Session
	// previous is the zero Session if the batch created the session.
	previous Session
}

// HasNewestEvent reports whether the session's newest event is in the batch.
func (u Update) HasNewestEvent() bool {
	return compareRecency(u.Session, u.previous) > 0
}

// IsNewWait reports whether the session's newest event is a waiting event in the batch.
func (u Update) IsNewWait() bool {
	return u.HasNewestEvent() && u.Session.State == openapi.AgentSessionStateWaiting
}

// IsVisible reports whether the batch did more than advance LastEventAt within a counted minute.
func (u Update) IsVisible() bool {
	advanced := u.previous
	advanced.LastEventAt = u.Session.LastEventAt
	return u.IsNewWait() || u.Session.ActiveMinutes != advanced.ActiveMinutes || compareRecency(u.Session, advanced) != 0
}

// RecordEvents applies at least one newly stored event to storedByID, the result of LoadSessions
// for events. newMinutes holds the active minutes to add to each session.
func RecordEvents(
	tx *gorm.DB, sender device.Device, storedByID map[string]Session, events []openapi.ActivityEvent, newMinutes map[string]int,
) ([]Update, error) {
	partsByID := map[string][]Session{}
	for _, event := range events {
		partsByID[event.SessionID] = append(partsByID[event.SessionID], newSession(sender.UserID, sender.ID, event))
	}

	ids := listSessionIDs(events)
	sessions, updates := make([]Session, len(ids)), make([]Update, len(ids))
	for i, id := range ids {
		parts := partsByID[id]
		if stored, ok := storedByID[id]; ok {
			parts = append(parts, stored)
		}
		sessions[i] = mergeSessions(parts)
		sessions[i].ActiveMinutes += newMinutes[id]
		updates[i] = Update{Session: sessions[i], previous: storedByID[id]}
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&sessions).Error; err != nil {
		return nil, fmt.Errorf("save agent sessions: %w", err)
	}
	return updates, nil
}

// LoadSessions returns the stored sessions that events belong to, by ID. tx has locked the user.
func LoadSessions(tx *gorm.DB, userID uuid.UUID, events []openapi.ActivityEvent) (map[string]Session, error) {
	var sessions []Session
	if err := tx.Where("user_id = ? AND id IN ?", userID, listSessionIDs(events)).Find(&sessions).Error; err != nil {
		return nil, fmt.Errorf("read agent sessions: %w", err)
	}
	sessionsByID := make(map[string]Session, len(sessions))
	for _, session := range sessions {
		sessionsByID[session.ID] = session
	}
	return sessionsByID, nil
}

func listSessionIDs(events []openapi.ActivityEvent) []string {
	ids := make([]string, len(events))
	for i, event := range events {
		ids[i] = event.SessionID
	}
	slices.Sort(ids)
	return slices.Compact(ids)
}
