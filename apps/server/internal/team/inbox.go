package team

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/slime"
)

const inboxPageSize = 50

type inboxRow struct {
	ID              uuid.UUID
	Kind            openapi.TeamMessageKind
	FromUserID      uuid.UUID
	FromDisplayName string
	TeamID          *uuid.UUID
	TeamName        *string
	At              time.Time
	IsRead          bool
}

// GetInbox returns the newest kudos and nudges that a user received.
func (s *Service) GetInbox(ctx context.Context, userID uuid.UUID) (openapi.Inbox, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.Inbox, error) {
		return loadInbox(tx, userID, s.clock.Now())
	})
}

func loadInbox(db *gorm.DB, userID uuid.UUID, now time.Time) (openapi.Inbox, error) {
	var rows []inboxRow
	err := selectInbox(db, userID).
		Select("team_messages.id, kind, from_user_id, display_name AS from_display_name, teams.id AS team_id, teams.name AS team_name, at, is_read").
		Joins("JOIN users ON users.id = from_user_id").
		Joins("LEFT JOIN teams ON teams.id = team_id").
		Order("at DESC, team_messages.id").Limit(inboxPageSize).Find(&rows).Error
	if err != nil {
		return openapi.Inbox{}, fmt.Errorf("list inbox messages: %w", err)
	}
	var unreadCount int64
	if err := selectInbox(db, userID).Where("NOT is_read").Count(&unreadCount).Error; err != nil {
		return openapi.Inbox{}, fmt.Errorf("count unread messages: %w", err)
	}
	messages, err := attachSenderSlimes(db, rows, now)
	return openapi.Inbox{Messages: messages, UnreadCount: int(unreadCount)}, err
}

// MarkInboxRead marks everything that a user has received as read.
func (s *Service) MarkInboxRead(ctx context.Context, userID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	// A locked row is already being marked, or deleted with its sender. Waiting for it could deadlock.
	unreadIDs := db.Model(&teamMessage{}).Select("id").Where("to_user_id = ? AND NOT is_read", userID).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})
	result := db.Model(&teamMessage{}).Where("id IN (?)", unreadIDs).Update("is_read", true)
	if result.Error != nil {
		return fmt.Errorf("mark inbox read: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		s.hub.EmitResourceChange(userID, openapi.ResourceInbox)
	}
	return nil
}

// selectInbox hides the messages of senders whom the user has blocked.
func selectInbox(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("team_messages").
		Where("to_user_id = ? AND from_user_id NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = ?)", userID, userID)
}

func attachSenderSlimes(db *gorm.DB, rows []inboxRow, now time.Time) ([]openapi.TeamMessage, error) {
	senderIDs := make([]uuid.UUID, len(rows))
	for i, row := range rows {
		senderIDs[i] = row.FromUserID
	}
	slimes, err := slime.Load(db, senderIDs, now)
	if err != nil {
		return nil, err
	}
	messages := make([]openapi.TeamMessage, len(rows))
	for i, row := range rows {
		messages[i] = openapi.TeamMessage{
			ID:              row.ID,
			Kind:            row.Kind,
			FromUserID:      row.FromUserID,
			FromDisplayName: row.FromDisplayName,
			FromSlime:       slimes[row.FromUserID],
			TeamID:          row.TeamID,
			TeamName:        row.TeamName,
			At:              row.At,
			IsRead:          row.IsRead,
		}
	}
	return messages, nil
}
