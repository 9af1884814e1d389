// Package unlock grants items for a user's totals, which it gathers from several domains.
package unlock

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/item"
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

// ListItems returns the catalog with the user's progress. It grants nothing.
func (s *Service) ListItems(ctx context.Context, userID uuid.UUID) ([]openapi.Item, error) {
	db := s.db.WithContext(ctx)
	inventory, err := item.LoadInventory(db, userID, s.clock.Now())
	if err != nil {
		return nil, err
	}
	progress, err := loadProgress(db, userID)
	if err != nil {
		return nil, err
	}
	return inventory.DescribeItems(progress), nil
}

// TickGarden grants the items that the user has earned and spends the garden's energy.
func (s *Service) TickGarden(ctx context.Context, userID uuid.UUID) (openapi.TickResult, error) {
	var result openapi.TickResult
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := user.Lock(tx, userID)
		if err != nil {
			return err
		}
		result, err = grantItemsAndTick(tx, owner, s.clock.Now())
		return err
	})
	if err != nil {
		return openapi.TickResult{}, err
	}
	if len(result.UnlockedItemIds) > 0 {
		s.hub.EmitResourceChange(userID, openapi.ResourceItems)
	}
	if result.Garden.SproutLevel != result.Summary.PreviousSproutLevel {
		s.hub.EmitResourceChange(userID, openapi.ResourceUser)
	}
	return result, nil
}

// grantItemsAndTick grants before the tick, so that gardeners use the new items, and after it, for
// the tick's own harvests.
func grantItemsAndTick(tx *gorm.DB, owner user.User, now time.Time) (openapi.TickResult, error) {
	progress, err := loadProgress(tx, owner.ID)
	if err != nil {
		return openapi.TickResult{}, err
	}
	inventory, err := item.LoadInventory(tx, owner.ID, now)
	if err != nil {
		return openapi.TickResult{}, err
	}
	grantedBefore, err := inventory.GrantEarnedItems(tx, progress, now)
	if err != nil {
		return openapi.TickResult{}, err
	}
	result, err := garden.Tick(tx, owner, inventory, now)
	if err != nil {
		return openapi.TickResult{}, err
	}
	progress[openapi.UnlockMetricHarvests] = result.Garden.HarvestCount
	grantedAfter, err := inventory.GrantEarnedItems(tx, progress, now)
	// A nil slice would be encoded as null.
	result.UnlockedItemIds = append([]openapi.ItemID{}, slices.Concat(grantedBefore, grantedAfter)...)
	return result, err
}
