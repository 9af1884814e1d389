package agentsession

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	maxLiveSessions = 10_000
	limitRetryDelay = time.Minute
)

// CheckLiveLimit refuses events that start a session while the user has maxLiveSessions that are
// active or waiting. storedByID holds the sessions that QueryAffected has selected.
func CheckLiveLimit(tx *gorm.DB, userID uuid.UUID, storedByID map[string]Session, events []openapi.ActivityEvent, now time.Time) error {
	if len(storedByID) == len(listSessionIDs(events)) {
		return nil
	}
	var liveCount int64
	err := tx.Model(&Session{}).
		Where("user_id = ? AND last_event_at > ? AND state <> ?", userID, now.Add(-IdleTimeout), openapi.AgentSessionStateEnded).
		Count(&liveCount).Error
	if err != nil {
		return fmt.Errorf("count live agent sessions: %w", err)
	}
	if liveCount >= maxLiveSessions {
		return apperror.New(openapi.ErrorCodeRateLimited, "the account has reached the limit of %d live agent sessions", maxLiveSessions).
			WithRetryAfter(limitRetryDelay)
	}
	return nil
}
