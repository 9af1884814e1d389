package item

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func listEnumValues(t *testing.T, schemaName string) []any {
	t.Helper()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	return spec.Components.Schemas[schemaName].Value.Enum
}

func TestCatalogHoldsEveryItemIDOnce(t *testing.T) {
	var actual []string
	for _, definition := range catalog {
		actual = append(actual, string(definition.ID))
	}

	assert.ElementsMatch(t, listEnumValues(t, "ItemId"), actual)
}

func TestEveryItemIDStartsWithAType(t *testing.T) {
	for _, definition := range catalog {
		assert.True(t, GetType(definition.ID).Valid(), definition.ID)
	}
}

func TestEveryPlantKindHasOneSeed(t *testing.T) {
	var actual []string
	for _, definition := range catalog {
		if kind, isSeed := GetPlantKind(definition.ID); isSeed {
			actual = append(actual, string(kind))
		}
	}

	assert.ElementsMatch(t, listEnumValues(t, "PlantKind"), actual)
}

func TestEveryMetricUnlocksAnItem(t *testing.T) {
	metrics := map[string]bool{}
	for _, definition := range catalog {
		if definition.Rule != nil {
			metrics[string(definition.Rule.Metric)] = true
		}
	}

	assert.ElementsMatch(t, listEnumValues(t, "UnlockMetric"), slices.Collect(maps.Keys(metrics)))
}
