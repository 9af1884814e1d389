package item

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// ListEquippedItems returns what each user wears at now, in two queries.
func ListEquippedItems(db *gorm.DB, userIDs []uuid.UUID, now time.Time) (map[uuid.UUID][]openapi.ItemID, error) {
	var rows []inventoryItem
	if err := db.Where("user_id IN ? AND equipped", userIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read equipped items: %w", err)
	}
	// Pro can end by time alone, before a job has called ApplyEntitlement.
	proUserIDs, err := billing.FilterProUsers(db, userIDs, now)
	if err != nil {
		return nil, err
	}
	equipped := map[uuid.UUID][]openapi.ItemID{}
	for _, row := range rows {
		if !isProOnly(row.ItemID) || slices.Contains(proUserIDs, row.UserID) {
			equipped[row.UserID] = append(equipped[row.UserID], row.ItemID)
		}
	}
	return equipped, nil
}

// ApplyEntitlement grants the Pro items to a user who has Pro, and unequips them from one who does
// not. It is a billing.EntitlementListener.
func ApplyEntitlement(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	inventory, err := LoadInventory(tx, userID, now)
	if err != nil {
		return err
	}
	for itemID, row := range inventory.items {
		if row.Equipped && inventory.needsPro(itemID) {
			if err := unequipItem(tx, userID, itemID); err != nil {
				return err
			}
		}
	}
	_, err = inventory.GrantEarnedItems(tx, Progress{}, now)
	return err
}

// equipItem replaces the equipped item of the same type.
func equipItem(tx *gorm.DB, userID uuid.UUID, itemID openapi.ItemID, now time.Time) error {
	if err := RequireUnlockedItem(tx, userID, itemID, now); err != nil {
		return err
	}
	// The unique index is checked row by row, so one statement cannot swap the two items.
	err := queryItems(tx, userID).Where("item_type = ? AND equipped", GetType(itemID)).Update("equipped", false).Error
	if err != nil {
		return fmt.Errorf("unequip %s: %w", GetType(itemID), err)
	}
	if err := queryItems(tx, userID).Where("item_id = ?", itemID).Update("equipped", true).Error; err != nil {
		return fmt.Errorf("equip %s: %w", itemID, err)
	}
	return nil
}

func unequipItem(tx *gorm.DB, userID uuid.UUID, itemID openapi.ItemID) error {
	if err := queryItems(tx, userID).Where("item_id = ?", itemID).Update("equipped", false).Error; err != nil {
		return fmt.Errorf("unequip %s: %w", itemID, err)
	}
	return nil
}

func queryItems(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&inventoryItem{}).Where("user_id = ?", userID)
}
