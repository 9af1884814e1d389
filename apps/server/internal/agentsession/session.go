// Package agentsession owns the coding sessions of AI agents and their states.
package agentsession

import (
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Both timeouts run from a session's newest event.
const (
	IdleTimeout = 10 * time.Minute
	endTimeout  = 2 * time.Hour
)

// Session is a row of agent_sessions. DeviceID, Tool, Project, State and Reason follow its newest event.
type Session struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	ID       string    `gorm:"primaryKey"`
	DeviceID uuid.UUID
	Tool     openapi.Tool
	Project  string
	// State ignores the timeouts. StateAt applies them.
	State openapi.AgentSessionState
	// Reason is empty unless State is waiting.
	Reason        openapi.WaitReason
	StartedAt     time.Time
	LastEventAt   time.Time
	ActiveMinutes int
}

func (Session) TableName() string { return "agent_sessions" }

// StateAt returns the session's state at now.
func (s Session) StateAt(now time.Time) openapi.AgentSessionState {
	elapsed := now.Sub(s.LastEventAt)
	switch {
	case s.State == openapi.AgentSessionStateEnded || elapsed >= endTimeout:
		return openapi.AgentSessionStateEnded
	case elapsed >= IdleTimeout:
		return openapi.AgentSessionStateIdle
	default:
		return s.State
	}
}

// HasCountedMinuteOf reports whether the session's newest event was an active one with the minute,
// tool and project of event.
func (s Session) HasCountedMinuteOf(event openapi.ActivityEvent) bool {
	return s.State == openapi.AgentSessionStateActive && s.Tool == event.Tool && s.Project == event.Project &&
		s.LastEventAt.Truncate(time.Minute).Equal(event.At.Truncate(time.Minute))
}

// ToAPI returns the session as it reads at now.
func (s Session) ToAPI(deviceName string, now time.Time) openapi.AgentSession {
	result := openapi.AgentSession{
		ID:            s.ID,
		Tool:          s.Tool,
		Project:       s.Project,
		DeviceName:    deviceName,
		State:         s.StateAt(now),
		StartedAt:     s.StartedAt,
		LastEventAt:   s.LastEventAt,
		ActiveMinutes: s.ActiveMinutes,
	}
	switch result.State {
	case openapi.AgentSessionStateActive:
		result.StateChangesInSeconds = new(s.countSecondsUntil(IdleTimeout, now))
	case openapi.AgentSessionStateWaiting:
		result.StateChangesInSeconds = new(s.countSecondsUntil(IdleTimeout, now))
		result.Reason = &s.Reason
	case openapi.AgentSessionStateIdle:
		result.StateChangesInSeconds = new(s.countSecondsUntil(endTimeout, now))
	}
	return result
}

// countSecondsUntil rounds up, so that a client that waits this long finds the timeout elapsed.
func (s Session) countSecondsUntil(timeout time.Duration, now time.Time) int {
	return int(math.Ceil(s.LastEventAt.Add(timeout).Sub(now).Seconds()))
}

// newSession returns the session that consists of one event.
func newSession(userID, deviceID uuid.UUID, event openapi.ActivityEvent) Session {
	session := Session{
		UserID:      userID,
		ID:          event.SessionID,
		DeviceID:    deviceID,
		Tool:        event.Tool,
		Project:     event.Project,
		State:       openapi.AgentSessionStateActive,
		StartedAt:   event.At,
		LastEventAt: event.At,
	}
	switch event.Kind {
	case openapi.EventKindWaiting:
		session.State = openapi.AgentSessionStateWaiting
		session.Reason = *cmp.Or(event.Reason, new(openapi.WaitReasonPermission))
	case openapi.EventKindSessionEnd:
		session.State = openapi.AgentSessionStateEnded
	}
	return session
}

// mergeSessions combines parts of one session. The order of parts does not affect the result.
func mergeSessions(parts []Session) Session {
	merged := slices.MaxFunc(parts, compareRecency)
	merged.ActiveMinutes = 0
	for _, part := range parts {
		merged.ActiveMinutes += part.ActiveMinutes
		if part.StartedAt.Before(merged.StartedAt) {
			merged.StartedAt = part.StartedAt
		}
	}
	return merged
}

// stateSequence is the order in which an agent passes through the states within one millisecond.
var stateSequence = []openapi.AgentSessionState{
	openapi.AgentSessionStateActive, openapi.AgentSessionStateWaiting, openapi.AgentSessionStateEnded,
}

// compareRecency orders by the newest event. It breaks every tie, so arrival order never decides.
func compareRecency(a, b Session) int {
	return cmp.Or(
		a.LastEventAt.Compare(b.LastEventAt),
		cmp.Compare(slices.Index(stateSequence, a.State), slices.Index(stateSequence, b.State)),
		cmp.Compare(a.Reason, b.Reason),
		cmp.Compare(a.Tool, b.Tool),
		cmp.Compare(a.Project, b.Project),
		slices.Compare(a.DeviceID[:], b.DeviceID[:]),
	)
}
