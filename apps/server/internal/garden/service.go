package garden

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/garden/simulation"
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

// Get reads the garden from one snapshot, without spending energy.
func (s *Service) Get(ctx context.Context, owner user.User) (openapi.Garden, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.Garden, error) {
		found, err := loadGarden(tx, owner.ID)
		if err != nil {
			return openapi.Garden{}, err
		}
		return describeGarden(tx, found, owner.Today(s.clock.Now()))
	})
}

// SetFocus changes the kind of work that gardeners prefer.
func (s *Service) SetFocus(ctx context.Context, userID uuid.UUID, focus openapi.Focus) (openapi.Garden, error) {
	return s.runCommand(ctx, userID, func(_ *gorm.DB, state simulation.State, _ time.Time) (simulation.State, error) {
		return simulation.SetFocus(state, focus), nil
	})
}

// PlaceItem plants a seed, or places or moves a decor item.
func (s *Service) PlaceItem(ctx context.Context, userID uuid.UUID, plotID int, placement openapi.Placement) (openapi.Garden, error) {
	itemID := placement.ItemID
	plantKind, isSeed := item.GetPlantKind(itemID)
	if !isSeed && item.GetType(itemID) != openapi.ItemTypeDecor {
		return openapi.Garden{}, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid itemId %s: expected a seed or decor", itemID)
	}
	return s.runCommand(ctx, userID, func(tx *gorm.DB, state simulation.State, now time.Time) (simulation.State, error) {
		if placement.FromPlotID != nil {
			// What stands in the garden stays movable after Pro has expired.
			return simulation.MoveDecor(state, itemID, *placement.FromPlotID, plotID)
		}
		if err := item.RequireUnlockedItem(tx, userID, itemID, now); err != nil {
			return simulation.State{}, err
		}
		if isSeed {
			return simulation.PlantSeed(state, plantKind, plotID)
		}
		return simulation.PlaceDecor(state, itemID, plotID)
	})
}

// RemoveDecor empties a plot that holds decor.
func (s *Service) RemoveDecor(ctx context.Context, userID uuid.UUID, plotID int) (openapi.Garden, error) {
	return s.runCommand(ctx, userID, func(_ *gorm.DB, state simulation.State, _ time.Time) (simulation.State, error) {
		return simulation.RemoveDecor(state, plotID)
	})
}

// command is a user's change to a garden.
type command func(tx *gorm.DB, state simulation.State, now time.Time) (simulation.State, error)

func (s *Service) runCommand(ctx context.Context, userID uuid.UUID, applyCommand command) (openapi.Garden, error) {
	now := s.clock.Now()
	var result openapi.Garden
	var previousPlantCount int
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := user.Lock(tx, userID)
		if err != nil {
			return err
		}
		found, err := loadGarden(tx, userID)
		if err != nil {
			return err
		}
		previousPlantCount = found.PlantCount
		state, err := applyCommand(tx, found.toState(), now)
		if err != nil {
			return err
		}
		if err := found.storeState(tx, state); err != nil {
			return err
		}
		result, err = describeGarden(tx, found, owner.Today(now))
		return err
	})
	if err != nil {
		return openapi.Garden{}, err
	}
	s.emitSproutChange(userID, previousPlantCount, result.PlantCount)
	return result, nil
}

// emitSproutChange tells the user's apps to fetch the slime again if its sprout has grown.
func (s *Service) emitSproutChange(userID uuid.UUID, previousPlantCount, plantCount int) {
	if simulation.GetSproutLevel(plantCount) != simulation.GetSproutLevel(previousPlantCount) {
		s.hub.EmitResourceChange(userID, openapi.ResourceUser)
	}
}
