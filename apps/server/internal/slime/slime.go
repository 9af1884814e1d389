// Package slime assembles a user's avatar from the profile, the garden and the inventory.
package slime

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/garden/simulation"
	"github.com/mossbit/mossbit/apps/server/internal/item"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Load returns the slime of each existing user of userIDs, in three queries.
func Load(db *gorm.DB, userIDs []uuid.UUID, now time.Time) (map[uuid.UUID]openapi.Slime, error) {
	var owners []struct {
		ID         uuid.UUID
		SlimeColor int
		PlantCount int
	}
	err := db.Table("users").Select("users.id, users.slime_color, coalesce(gardens.plant_count, 0) AS plant_count").
		Joins("LEFT JOIN gardens ON gardens.user_id = users.id").Where("users.id IN ?", userIDs).Find(&owners).Error
	if err != nil {
		return nil, fmt.Errorf("read slimes: %w", err)
	}
	equipped, err := item.ListEquippedItems(db, userIDs, now)
	if err != nil {
		return nil, err
	}
	slimes := make(map[uuid.UUID]openapi.Slime, len(owners))
	for _, owner := range owners {
		itemsByType := map[openapi.ItemType]*openapi.ItemID{}
		for _, itemID := range equipped[owner.ID] {
			itemsByType[item.GetType(itemID)] = &itemID
		}
		slimes[owner.ID] = openapi.Slime{
			Color:       owner.SlimeColor,
			SproutLevel: simulation.GetSproutLevel(owner.PlantCount),
			Hat:         itemsByType[openapi.ItemTypeHat],
			Outfit:      itemsByType[openapi.ItemTypeOutfit],
			Weapon:      itemsByType[openapi.ItemTypeWeapon],
			Eyes:        itemsByType[openapi.ItemTypeEyes],
		}
	}
	return slimes, nil
}
