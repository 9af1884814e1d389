package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const maxBlocksPerUser = 1000

// block is a row of blocks.
type block struct {
	UserID        uuid.UUID
	BlockedUserID uuid.UUID
	CreatedAt     time.Time
}

// BlockSet holds blocks as pairs of the blocking and the blocked user's id.
type BlockSet map[[2]uuid.UUID]bool

// HasBlockBetween reports whether either user has blocked the other.
func (s BlockSet) HasBlockBetween(firstID, secondID uuid.UUID) bool {
	return s[[2]uuid.UUID{firstID, secondID}] || s[[2]uuid.UUID{secondID, firstID}]
}

// LoadBlocksBetween returns the blocks, in either direction, between two groups of users.
func LoadBlocksBetween(db *gorm.DB, firstIDs, secondIDs []uuid.UUID) (BlockSet, error) {
	const condition = "user_id IN ? AND blocked_user_id IN ?"
	var blocks []block
	if err := db.Where(condition, firstIDs, secondIDs).Or(condition, secondIDs, firstIDs).Find(&blocks).Error; err != nil {
		return nil, fmt.Errorf("load blocks: %w", err)
	}
	blockSet := make(BlockSet, len(blocks))
	for _, row := range blocks {
		blockSet[[2]uuid.UUID{row.UserID, row.BlockedUserID}] = true
	}
	return blockSet, nil
}

// BlockUser adds a block. Repeating it changes nothing.
func (s *Service) BlockUser(ctx context.Context, userID, blockedUserID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, _, err := lockUsers(tx, userID, blockedUserID); err != nil {
			return err
		}
		var blockCount int64
		err := tx.Model(&block{}).Where("user_id = ? AND blocked_user_id <> ?", userID, blockedUserID).Count(&blockCount).Error
		if err != nil {
			return err
		}
		if blockCount >= maxBlocksPerUser {
			return apperror.New(openapi.ErrorCodeInvalidRequest, "limit of %d blocked users reached", maxBlocksPerUser)
		}
		row := block{UserID: userID, BlockedUserID: blockedUserID, CreatedAt: s.clock.Now()}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
	})
	if err != nil {
		return fmt.Errorf("block user: %w", err)
	}
	return nil
}

// UnblockUser removes a block, if there is one.
func (s *Service) UnblockUser(ctx context.Context, userID, blockedUserID uuid.UUID) error {
	err := s.db.WithContext(ctx).Where("user_id = ? AND blocked_user_id = ?", userID, blockedUserID).Delete(&block{}).Error
	if err != nil {
		return fmt.Errorf("unblock user: %w", err)
	}
	return nil
}

// ListBlockedUsers returns the users whom a user has blocked, newest block first.
func (s *Service) ListBlockedUsers(ctx context.Context, userID uuid.UUID) ([]openapi.BlockedUser, error) {
	blockedUsers := []openapi.BlockedUser{}
	err := s.db.WithContext(ctx).Table("blocks").Select("users.id AS user_id, users.display_name").
		Joins("JOIN users ON users.id = blocks.blocked_user_id").
		Where("blocks.user_id = ?", userID).Order("blocks.created_at DESC, users.id").Find(&blockedUsers).Error
	if err != nil {
		return nil, fmt.Errorf("list blocked users: %w", err)
	}
	return blockedUsers, nil
}
