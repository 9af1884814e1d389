package notification

import (
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	maxWaitAgeOnArrival = 10 * time.Minute
	turnFinishedDelay   = time.Minute
	// minWaitingAlertInterval applies per agent session.
	minWaitingAlertInterval = 5 * time.Minute

	// An alert that an outage has delayed for this long is no longer sent.
	maxWaitingAlertAge = 2 * time.Hour
	maxTeamAlertAge    = 24 * time.Hour

	// retryDelayStep exceeds the longest attempt: sendTimeout for a free sender, and sendTimeout to send.
	retryDelayStep = 3 * sendTimeout
	maxRetryDelay  = 5 * time.Minute
)

// IsDueImmediately reports whether the alert of a wait has no delay.
func IsDueImmediately(reason openapi.WaitReason) bool {
	return reason != openapi.WaitReasonTurnFinished
}

func calculateDueTime(wait Wait, now time.Time) time.Time {
	if IsDueImmediately(wait.Reason) {
		return now
	}
	elapsed := max(now.Sub(wait.At), 0)
	return now.Add(turnFinishedDelay - elapsed)
}

func calculateRetryDelay(attemptCount int) time.Duration {
	return min(time.Duration(attemptCount)*retryDelayStep, maxRetryDelay)
}

func (a dueAlert) isCanceled(now time.Time) bool {
	if len(a.Tokens) == 0 || !a.isEnabled() {
		return true
	}
	age := now.Sub(a.OccurredAt)
	if !a.isWaitingAlert() {
		return age > maxTeamAlertAge
	}
	isAnswered := a.SessionState != openapi.AgentSessionStateWaiting || a.SessionLastEventAt.After(a.OccurredAt)
	return isAnswered || age > maxWaitingAlertAge
}

func (a dueAlert) isEnabled() bool {
	return map[alertKind]bool{
		kindPermission:   a.Settings.Permission,
		kindTurnFinished: a.Settings.TurnFinished,
		kindKudos:        a.Settings.Kudos,
		kindNudge:        a.Settings.Nudge,
	}[a.Kind]
}

// getRateLimitEnd returns when the agent session may push again. A retry is not limited, because
// LastSentAt is then the time of its own previous attempt.
func (a Alert) getRateLimitEnd() time.Time {
	if a.LastSentAt == nil || a.AttemptCount > 0 {
		return time.Time{}
	}
	return a.LastSentAt.Add(minWaitingAlertInterval)
}
