// Package notification owns push tokens and alerts. An alert is stored in the transaction that
// causes it, and the Dispatcher pushes it from PostgreSQL, so it survives the loss of Redis or
// of the process.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// alertKind is an openapi.WaitReason or an openapi.TeamMessageKind.
type alertKind string

const (
	kindPermission   = alertKind(openapi.WaitReasonPermission)
	kindTurnFinished = alertKind(openapi.WaitReasonTurnFinished)
	kindKudos        = alertKind(openapi.TeamMessageKindKudos)
	kindNudge        = alertKind(openapi.TeamMessageKindNudge)
)

// Alert is a row of alerts.
type Alert struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	Kind              alertKind
	AgentSessionID    *string
	SenderID          *uuid.UUID
	TeamID            *uuid.UUID
	TeamName          string
	OccurredAt        time.Time
	DueAt             *time.Time
	LastSentAt        *time.Time
	AttemptCount      int
	CompletedTokenIDs []uuid.UUID `gorm:"serializer:json"`
}

// Wait is a waiting event that is the newest event of its agent session.
type Wait struct {
	UserID         uuid.UUID
	AgentSessionID string
	Reason         openapi.WaitReason
	At             time.Time
}

// TeamMessage is a kudos or a nudge.
type TeamMessage struct {
	Kind       openapi.TeamMessageKind
	FromUserID uuid.UUID
	ToUserID   uuid.UUID
	TeamID     uuid.UUID
	TeamName   string
}

// ScheduleWaitingAlert replaces the alert of a stored agent session. Call Dispatcher.Wake after
// the commit. A later event needs no call to cancel the alert: the Dispatcher reads the session
// before it sends.
func ScheduleWaitingAlert(tx *gorm.DB, wait Wait, now time.Time) error {
	if now.Sub(wait.At) > maxWaitAgeOnArrival {
		return nil
	}
	// The new id keeps the result of a send that is still in flight from completing this alert.
	replaceAlert := clause.OnConflict{
		Columns: []clause.Column{{Name: "user_id"}, {Name: "agent_session_id"}},
		DoUpdates: clause.AssignmentColumns(
			[]string{"id", "kind", "occurred_at", "due_at", "attempt_count", "completed_token_ids"}),
	}
	return insertAlert(tx.Clauses(replaceAlert), Alert{
		UserID:         wait.UserID,
		Kind:           alertKind(wait.Reason),
		AgentSessionID: &wait.AgentSessionID,
		OccurredAt:     wait.At,
		DueAt:          new(calculateDueTime(wait, now)),
	})
}

// ScheduleTeamAlert stores the alert of a kudos or nudge. Call Dispatcher.Wake after the commit.
func ScheduleTeamAlert(tx *gorm.DB, message TeamMessage, now time.Time) error {
	return insertAlert(tx, Alert{
		UserID:     message.ToUserID,
		Kind:       alertKind(message.Kind),
		SenderID:   &message.FromUserID,
		TeamID:     &message.TeamID,
		TeamName:   message.TeamName,
		OccurredAt: now,
		DueAt:      &now,
	})
}

func (a Alert) isWaitingAlert() bool {
	return a.AgentSessionID != nil
}

func insertAlert(tx *gorm.DB, alert Alert) error {
	alert.ID = uuid.New()
	if err := tx.Create(&alert).Error; err != nil {
		return fmt.Errorf("schedule %s alert: %w", alert.Kind, err)
	}
	return nil
}

// updateAlert stores the named columns, unless a newer wait has replaced the alert.
func updateAlert(db *gorm.DB, alert Alert, columns ...string) error {
	return db.Select(columns).Updates(&alert).Error
}

// finishAlert removes a sent or canceled alert from the schedule.
func finishAlert(db *gorm.DB, alert Alert) error {
	if !alert.isWaitingAlert() {
		return db.Delete(&alert).Error
	}
	alert.DueAt = nil
	return updateAlert(db, alert, "due_at")
}
