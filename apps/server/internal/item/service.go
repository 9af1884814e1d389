package item

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type Service struct {
	db    *gorm.DB
	clock clock.Clock
	hub   *realtime.Hub
}

func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub}
}

// SetEquipped equips an item in place of the one of its type, or unequips it.
func (s *Service) SetEquipped(ctx context.Context, userID uuid.UUID, itemID openapi.ItemID, equipped bool) error {
	if !isWearable(itemID) {
		return apperror.New(openapi.ErrorCodeInvalidRequest, "invalid itemId %s: expected a hat, outfit, weapon or eyes", itemID)
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := user.Lock(tx, userID); err != nil {
			return err
		}
		if equipped {
			return equipItem(tx, userID, itemID, s.clock.Now())
		}
		return unequipItem(tx, userID, itemID)
	})
	if err != nil {
		return err
	}
	s.hub.EmitResourceChange(userID, openapi.ResourceItems, openapi.ResourceUser)
	return nil
}

// MarkItemsSeen clears IsNew on those of itemIDs that the user owns.
func (s *Service) MarkItemsSeen(ctx context.Context, userID uuid.UUID, itemIDs []openapi.ItemID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := user.Lock(tx, userID); err != nil {
			return err
		}
		return queryItems(tx, userID).Where("item_id IN ? AND is_new", itemIDs).Update("is_new", false).Error
	})
	if err != nil {
		return fmt.Errorf("mark items as seen: %w", err)
	}
	s.hub.EmitResourceChange(userID, openapi.ResourceItems)
	return nil
}
