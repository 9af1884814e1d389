package simulation

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func countDecorPerArea(state State) []int {
	var counts []int
	for plots := range slices.Chunk(state.Plots, PlotsPerArea) {
		counts = append(counts, len(listPlotIDs(plots, Plot.HasDecor)))
	}
	return counts
}

func TestFillOrdersCoverEachPlotOfAnAreaOnce(t *testing.T) {
	expected := []int{0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23}

	assert.ElementsMatch(t, expected, slices.Concat(plantOffsets, decorOffsets))
}

func TestFirstPlantsTakeTheLowestPlantPlots(t *testing.T) {
	assert.Equal(t, []int{0, 1, 2, 3, 6}, listPlotIDs(createGarden(5).Plots, Plot.HasPlant))
}

func TestAreaOpensWithItsFirstPlant(t *testing.T) {
	assert.Equal(t, 1, createGarden(16).CountAreas())
	assert.Equal(t, 2, createGarden(17).CountAreas())
}

func TestDecorIsSpreadOverAllAreas(t *testing.T) {
	assert.Equal(t, []int{4, 3, 3, 3, 3, 3}, countDecorPerArea(createGarden(96)))
}

func TestLateDecorFocusAddsDecorAmongExistingPlants(t *testing.T) {
	state, _ := tickWithEnergy(SetFocus(createGarden(90), openapi.FocusDecor), 800)

	assert.Equal(t, []int{8, 8, 8, 8, 8, 5}, countDecorPerArea(state))
}
