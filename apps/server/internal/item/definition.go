// Package item owns the catalog of collectible items and each user's inventory.
package item

import (
	"slices"
	"strings"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Definition is a catalog entry. An item without a Rule is granted at the start or, if ProOnly, with Pro.
type Definition struct {
	ID      openapi.ItemID
	ProOnly bool
	Rule    *Rule
}

// Rule unlocks an item once the user's lifetime total of Metric reaches Threshold.
type Rule struct {
	Metric    openapi.UnlockMetric
	Threshold int
}

// Progress holds a user's lifetime total of each metric.
type Progress map[openapi.UnlockMetric]int

// GetType returns an item's type, which is the prefix of its id.
func GetType(itemID openapi.ItemID) openapi.ItemType {
	prefix, _, _ := strings.Cut(string(itemID), "_")
	return openapi.ItemType(prefix)
}

// GetPlantKind returns the kind that a seed item grows into, and false for any other item.
func GetPlantKind(itemID openapi.ItemID) (openapi.PlantKind, bool) {
	kind, isSeed := strings.CutPrefix(string(itemID), "seed_")
	return openapi.PlantKind(kind), isSeed
}

// GetMaxThreshold returns the total beyond which none of metrics unlocks anything.
func GetMaxThreshold(metrics ...openapi.UnlockMetric) int {
	maxThreshold := 0
	for _, definition := range catalog {
		if rule := definition.Rule; rule != nil && slices.Contains(metrics, rule.Metric) {
			maxThreshold = max(maxThreshold, rule.Threshold)
		}
	}
	return maxThreshold
}

func isWearable(itemID openapi.ItemID) bool {
	itemType := GetType(itemID)
	return itemType != openapi.ItemTypeDecor && itemType != openapi.ItemTypeSeed
}

func isProOnly(itemID openapi.ItemID) bool {
	return slices.ContainsFunc(catalog, func(definition Definition) bool {
		return definition.ID == itemID && definition.ProOnly
	})
}

func (d Definition) isEarned(progress Progress, isPro bool) bool {
	if d.ProOnly && !isPro {
		return false
	}
	return d.Rule == nil || progress[d.Rule.Metric] >= d.Rule.Threshold
}
