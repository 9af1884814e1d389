package agentsession

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	listWindow        = 24 * time.Hour
	maxListedSessions = 100
)

type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// List returns the sessions with an event in the last 24 hours: waiting first, then newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]openapi.AgentSession, error) {
	now := s.clock.Now()
	var rows []struct {
		Session
		DeviceName string
	}
	err := s.db.WithContext(ctx).Model(&Session{}).
		Select("agent_sessions.*, devices.name AS device_name").
		Joins("JOIN devices ON devices.id = agent_sessions.device_id").
		Where("agent_sessions.user_id = ? AND last_event_at > ?", userID, now.Add(-listWindow)).
		Order(clause.OrderBy{Expression: gorm.Expr(
			"(state = ? AND last_event_at > ?) DESC, last_event_at DESC, agent_sessions.id",
			openapi.AgentSessionStateWaiting, now.Add(-IdleTimeout))}).
		Limit(maxListedSessions).
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list agent sessions: %w", err)
	}
	sessions := make([]openapi.AgentSession, len(rows))
	for i, row := range rows {
		sessions[i] = row.ToAPI(row.DeviceName, now)
	}
	return sessions, nil
}
