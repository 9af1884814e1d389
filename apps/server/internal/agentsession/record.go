package agentsession

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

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

// RecordEvents applies at least one newly stored event to storedByID, the sessions that
// QueryAffected has selected. newMinutes holds the active minutes to add to each session.
func RecordEvents(
	tx *gorm.DB, sender device.Device, storedByID map[string]Session, events []openapi.ActivityEvent, newMinutes map[string]int,
) ([]Update, error) {
	partsByID := map[string][]Session{}
	for _, event := range events {
		partsByID[event.SessionID] = append(partsByID[event.SessionID], newSession(sender.UserID, sender.ID, event))
	}

	ids := listSessionIDs(events)
	updates := make([]Update, len(ids))
	for i, id := range ids {
		parts := partsByID[id]
		if stored, ok := storedByID[id]; ok {
			parts = append(parts, stored)
		}
		session := mergeSessions(parts)
		session.ActiveMinutes += newMinutes[id]
		if err := saveSession(tx, session); err != nil {
			return nil, fmt.Errorf("save agent session: %w", err)
		}
		updates[i] = Update{Session: session, previous: storedByID[id]}
	}
	return updates, nil
}

func saveSession(tx *gorm.DB, s Session) error {
	return tx.Exec(`
		INSERT INTO agent_sessions
			(user_id, id, device_id, tool, project, state, reason, started_at, last_event_at, active_minutes)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (user_id, id) DO UPDATE SET
			device_id = excluded.device_id, tool = excluded.tool, project = excluded.project,
			state = excluded.state, reason = excluded.reason, started_at = excluded.started_at,
			last_event_at = excluded.last_event_at, active_minutes = excluded.active_minutes`,
		s.UserID, s.ID, s.DeviceID, s.Tool, s.Project, s.State, s.Reason, s.StartedAt, s.LastEventAt, s.ActiveMinutes).Error
}

// QueryAffected selects the stored sessions that events belong to.
func QueryAffected(db *gorm.DB, userID uuid.UUID, events []openapi.ActivityEvent) *gorm.DB {
	return db.Raw("SELECT * FROM agent_sessions WHERE user_id = ? AND id IN ?", userID, listSessionIDs(events))
}

func IndexByID(sessions []Session) map[string]Session {
	sessionsByID := make(map[string]Session, len(sessions))
	for _, session := range sessions {
		sessionsByID[session.ID] = session
	}
	return sessionsByID
}

func listSessionIDs(events []openapi.ActivityEvent) []string {
	ids := make([]string, len(events))
	for i, event := range events {
		ids[i] = event.SessionID
	}
	slices.Sort(ids)
	return slices.Compact(ids)
}
