package item

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// inventoryItem is a row of inventory_items.
type inventoryItem struct {
	UserID     uuid.UUID
	ItemID     openapi.ItemID
	ItemType   openapi.ItemType
	Equipped   bool
	IsNew      bool
	UnlockedAt time.Time
}

// Inventory is what one user owns.
type Inventory struct {
	userID uuid.UUID
	isPro  bool
	items  map[openapi.ItemID]inventoryItem
}

// LoadInventory reads the user's items and whether the user has Pro at now.
func LoadInventory(db *gorm.DB, userID uuid.UUID, now time.Time) (*Inventory, error) {
	isPro, err := billing.IsPro(db, userID, now)
	if err != nil {
		return nil, err
	}
	var rows []inventoryItem
	if err := db.Where("user_id = ?", userID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read inventory: %w", err)
	}
	return newInventory(userID, isPro, rows), nil
}

func newInventory(userID uuid.UUID, isPro bool, rows []inventoryItem) *Inventory {
	items := make(map[openapi.ItemID]inventoryItem, len(rows))
	for _, row := range rows {
		items[row.ItemID] = row
	}
	return &Inventory{userID: userID, isPro: isPro, items: items}
}

// GrantStartItems fills a new user's inventory.
func GrantStartItems(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	_, err := newInventory(userID, false, nil).GrantEarnedItems(tx, Progress{}, now)
	return err
}

// GrantEarnedItems adds the items that the user has earned but does not own, and returns their ids.
func (i *Inventory) GrantEarnedItems(tx *gorm.DB, progress Progress, now time.Time) ([]openapi.ItemID, error) {
	var rows []inventoryItem
	for _, definition := range catalog {
		if !i.isOwned(definition.ID) && definition.isEarned(progress, i.isPro) {
			rows = append(rows, inventoryItem{
				UserID:     i.userID,
				ItemID:     definition.ID,
				ItemType:   GetType(definition.ID),
				IsNew:      definition.Rule != nil,
				UnlockedAt: now,
			})
		}
	}
	if len(rows) == 0 {
		return nil, nil
	}
	if err := tx.Create(&rows).Error; err != nil {
		return nil, fmt.Errorf("grant items: %w", err)
	}
	itemIDs := make([]openapi.ItemID, len(rows))
	for index, row := range rows {
		i.items[row.ItemID] = row
		itemIDs[index] = row.ItemID
	}
	return itemIDs, nil
}

// ListUnlockedItems returns the items that the user can use, in catalog order.
func (i *Inventory) ListUnlockedItems() []openapi.ItemID {
	var itemIDs []openapi.ItemID
	for _, definition := range catalog {
		if !i.isLocked(definition.ID) {
			itemIDs = append(itemIDs, definition.ID)
		}
	}
	return itemIDs
}

// RequireUnlockedItem returns pro_required or item_locked unless the user can use the item.
func RequireUnlockedItem(db *gorm.DB, userID uuid.UUID, itemID openapi.ItemID, now time.Time) error {
	inventory, err := LoadInventory(db, userID, now)
	switch {
	case err != nil:
		return err
	case inventory.needsPro(itemID):
		return apperror.New(openapi.ErrorCodeProRequired, "item %s requires Pro", itemID)
	case !inventory.isOwned(itemID):
		return apperror.New(openapi.ErrorCodeItemLocked, "item %s is not unlocked", itemID)
	default:
		return nil
	}
}

// DescribeItems returns the whole catalog with the user's ownership and progress.
func (i *Inventory) DescribeItems(progress Progress) []openapi.Item {
	items := make([]openapi.Item, len(catalog))
	for index, definition := range catalog {
		items[index] = i.describeItem(definition, progress)
	}
	return items
}

func (i *Inventory) describeItem(definition Definition, progress Progress) openapi.Item {
	row, isOwned := i.items[definition.ID]
	isLocked := i.isLocked(definition.ID)
	result := openapi.Item{
		ID:       definition.ID,
		Type:     GetType(definition.ID),
		ProOnly:  definition.ProOnly,
		IsOwned:  isOwned,
		IsLocked: isLocked,
		IsNew:    row.IsNew,
		Equipped: row.Equipped && !isLocked,
	}
	if kind, isSeed := GetPlantKind(definition.ID); isSeed {
		result.PlantKind = &kind
	}
	if rule := definition.Rule; rule != nil {
		result.UnlockRule = &openapi.UnlockRule{Metric: rule.Metric, Threshold: rule.Threshold, Progress: rule.Threshold}
		if !isOwned {
			result.UnlockRule.Progress = min(progress[rule.Metric], rule.Threshold)
		}
	}
	return result
}

func (i *Inventory) isOwned(itemID openapi.ItemID) bool {
	_, isOwned := i.items[itemID]
	return isOwned
}

func (i *Inventory) needsPro(itemID openapi.ItemID) bool {
	return !i.isPro && isProOnly(itemID)
}

func (i *Inventory) isLocked(itemID openapi.ItemID) bool {
	return !i.isOwned(itemID) || i.needsPro(itemID)
}
