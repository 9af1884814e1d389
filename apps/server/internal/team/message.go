package team

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/notification"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// Message is a kudos or a nudge.
type Message struct {
	// ClientID identifies the message among its sender's, so that a replay counts once.
	ClientID   uuid.UUID
	Kind       openapi.TeamMessageKind
	FromUserID uuid.UUID
	ToUserID   uuid.UUID
	TeamID     uuid.UUID
}

// teamMessage is a row of team_messages.
type teamMessage struct {
	ID uuid.UUID
	Message
	SenderDate calendar.Date
	At         time.Time
	IsRead     bool
}

// KudosCounts holds a user's lifetime totals.
type KudosCounts struct {
	Sent     int
	Received int
}

// SendMessage stores a kudos or nudge and alerts its recipient. A replay succeeds with no effect,
// even if the limits or the membership have changed since.
func (s *Service) SendMessage(ctx context.Context, message Message) error {
	var isReplay bool
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		sender, err := user.Lock(tx, message.FromUserID)
		if err != nil {
			return err
		}
		if isReplay, err = isMessageStored(tx, message); err != nil || isReplay {
			return err
		}
		return storeMessage(tx, sender, message, s.clock.Now())
	})
	if err != nil {
		return fmt.Errorf("send %s: %w", message.Kind, err)
	}
	if !isReplay {
		s.wakeAlertDispatcher()
		s.hub.EmitResourceChange(message.ToUserID, openapi.ResourceInbox)
		s.hub.EmitResourceChange(message.FromUserID, openapi.ResourceTeams)
	}
	return nil
}

// CountKudos returns the totals that unlock items. Each count stops at limit.
func CountKudos(db *gorm.DB, userID uuid.UUID, limit int) (KudosCounts, error) {
	var counts KudosCounts
	err := db.Raw(`SELECT
		(SELECT count(*) FROM (SELECT FROM team_messages WHERE from_user_id = @userID AND kind = @kind LIMIT @limit) kudos) AS sent,
		(SELECT count(*) FROM (SELECT FROM team_messages WHERE to_user_id = @userID AND kind = @kind LIMIT @limit) kudos) AS received`,
		map[string]any{"userID": userID, "kind": openapi.TeamMessageKindKudos, "limit": limit}).Find(&counts).Error
	if err != nil {
		return KudosCounts{}, fmt.Errorf("count kudos: %w", err)
	}
	return counts, nil
}

func isMessageStored(tx *gorm.DB, message Message) (bool, error) {
	var messageCount int64
	err := tx.Model(&teamMessage{}).
		Where("from_user_id = ? AND kind = ? AND client_id = ?", message.FromUserID, message.Kind, message.ClientID).
		Count(&messageCount).Error
	return messageCount > 0, err
}

func storeMessage(tx *gorm.DB, sender user.User, message Message, now time.Time) error {
	locked, err := lockRoster(tx, message.TeamID, sender.ID)
	if err != nil {
		return err
	}
	if err := checkMessage(tx, sender, message, now); err != nil {
		return err
	}
	if err := tx.Create(&teamMessage{ID: uuid.New(), Message: message, SenderDate: sender.Today(now), At: now}).Error; err != nil {
		return err
	}
	return notification.ScheduleTeamAlert(tx, notification.TeamMessage{
		Kind:       message.Kind,
		FromUserID: message.FromUserID,
		ToUserID:   message.ToUserID,
		TeamID:     message.TeamID,
		TeamName:   locked.team.Name,
	}, now)
}

func checkMessage(tx *gorm.DB, sender user.User, message Message, now time.Time) error {
	recipients, err := listMemberProfiles(tx.Where("team_id = ? AND team_members.user_id = ?", message.TeamID, message.ToUserID), now)
	if err != nil {
		return err
	}
	if len(recipients) == 0 {
		return errMemberNotFound
	}
	policy, err := loadMessagePolicy(tx, sender, collectUserIDs(recipients), now)
	if err != nil {
		return err
	}
	if violation := policy.findViolation(message.Kind, recipients[0]); violation != nil {
		return violation
	}
	return nil
}
