package notification

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const claimBatchSize = 50

// dueAlert is an Alert with the current state that decides whether to send it, and its text.
type dueAlert struct {
	Alert
	Locale             openapi.Locale
	Settings           openapi.AlertSettings `gorm:"embedded;embeddedPrefix:alert_"`
	SessionState       openapi.AgentSessionState
	SessionLastEventAt time.Time
	Tool               openapi.Tool
	Project            string
	DeviceName         string
	SenderName         string
	// Tokens leaves out CompletedTokenIDs.
	Tokens []pushToken `gorm:"-"`
}

const dueAlertsQuery = `
	SELECT alerts.*,
		users.locale, users.alert_permission, users.alert_turn_finished, users.alert_kudos, users.alert_nudge,
		sessions.state AS session_state, sessions.last_event_at AS session_last_event_at,
		sessions.tool, sessions.project, devices.name AS device_name, senders.display_name AS sender_name
	FROM alerts
	JOIN users ON users.id = alerts.user_id
	LEFT JOIN agent_sessions sessions ON sessions.user_id = alerts.user_id AND sessions.id = alerts.agent_session_id
	LEFT JOIN devices ON devices.id = sessions.device_id
	LEFT JOIN users senders ON senders.id = alerts.sender_id
	WHERE alerts.id IN ?
	ORDER BY alerts.due_at`

// lockDueAlerts returns one batch, skipping the alerts that another transaction holds.
func lockDueAlerts(tx *gorm.DB, now time.Time) ([]dueAlert, error) {
	// Locking is a statement of its own. In a join, an alert that ingest has just replaced
	// would be paired with the session's state from before that ingest.
	var alertIDs []uuid.UUID
	err := tx.Raw("SELECT id FROM alerts WHERE due_at <= ? ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED",
		now, claimBatchSize).Find(&alertIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock due alerts: %w", err)
	}
	if len(alertIDs) == 0 {
		return nil, nil
	}
	var alerts []dueAlert
	if err := tx.Raw(dueAlertsQuery, alertIDs).Find(&alerts).Error; err != nil {
		return nil, fmt.Errorf("read due alerts: %w", err)
	}
	return alerts, attachTokens(tx, alerts, now)
}

func attachTokens(tx *gorm.DB, alerts []dueAlert, now time.Time) error {
	userIDs := make([]uuid.UUID, len(alerts))
	for i, alert := range alerts {
		userIDs[i] = alert.UserID
	}
	tokens, err := listPushTokens(tx, userIDs, now)
	if err != nil {
		return err
	}
	for i, alert := range alerts {
		for _, token := range tokens {
			if token.UserID == alert.UserID && !slices.Contains(alert.CompletedTokenIDs, token.ID) {
				alerts[i].Tokens = append(alerts[i].Tokens, token)
			}
		}
	}
	return nil
}

// claimAlert cancels or postpones a locked alert, or reports that the caller must send it.
// A claim schedules the retry in advance, so the send needs no lock and a crash loses nothing.
func claimAlert(tx *gorm.DB, alert dueAlert, now time.Time) (isClaimed bool, err error) {
	if alert.isCanceled(now) {
		return false, finishAlert(tx, alert.Alert)
	}
	if limitEnd := alert.getRateLimitEnd(); limitEnd.After(now) {
		alert.DueAt = &limitEnd
		return false, updateAlert(tx, alert.Alert, "due_at")
	}
	alert.AttemptCount++
	alert.LastSentAt = &now
	alert.DueAt = new(now.Add(calculateRetryDelay(alert.AttemptCount)))
	return true, updateAlert(tx, alert.Alert, "attempt_count", "last_sent_at", "due_at")
}
