package simulation

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestSetFocusKeepsAnAvailableNextAction(t *testing.T) {
	state := createGarden(10)

	actual := SetFocus(state, openapi.FocusHarvest)

	assert.Equal(t, state.NextActionKind, actual.NextActionKind)
}

func TestSetFocusDropsDecorThatTheNewLimitForbids(t *testing.T) {
	state := createGarden(3)
	state.Focus, state.NextActionKind, state.NextActionCost = "decor", "decor", 25

	actual := SetFocus(state, openapi.FocusGrow)

	assert.Equal(t, openapi.FocusGrow, actual.NextActionKind)
	assert.Equal(t, 2, actual.NextActionCost)
}

func TestPlantSeedCostsASeedAndFiveEnergy(t *testing.T) {
	actual, err := PlantSeed(addEnergy(NewState(1), 6), "rose", 20)

	require.NoError(t, err)
	assert.Equal(t, Plot{PlantKind: "rose"}, actual.Plots[20])
	assert.Equal(t, 1, actual.Energy)
	assert.Equal(t, 4, actual.SeedCount)
}

func TestPlantSeedRequiresASeedAndAnOpenPlot(t *testing.T) {
	cases := []struct {
		seedCount, plotID int
		expected          error
	}{
		{seedCount: 0, plotID: 0, expected: errNoSeeds},
		{seedCount: 1, plotID: 24, expected: errPlotNotFound},
	}
	for _, testCase := range cases {
		state := NewState(1)
		state.SeedCount = testCase.seedCount

		_, err := PlantSeed(state, "rose", testCase.plotID)

		require.ErrorIs(t, err, testCase.expected)
	}
}

func TestPlacingDecorAgainMovesTheFreeCopy(t *testing.T) {
	state := NewState(1)
	state.Plots[0] = Plot{DecorItemID: "decor_bench"}
	state.Plots[1] = Plot{DecorItemID: "decor_bench", IsFreeCopy: true}

	actual, err := PlaceDecor(state, "decor_bench", 23)

	require.NoError(t, err)
	assert.Equal(t, []int{0, 23}, listPlotIDs(actual.Plots, Plot.HasDecor))
}

func TestPlacingDecorOnAPlantMovesThePlantUnchanged(t *testing.T) {
	state := createGarden(3)

	actual, err := PlaceDecor(state, "decor_bench", 2)

	require.NoError(t, err)
	assert.Equal(t, openapi.ItemIDDecorBench, actual.Plots[2].DecorItemID)
	assert.Equal(t, listPlants(state), listPlants(actual))
}

func TestPlacingInAFullGardenOpensAnArea(t *testing.T) {
	state := NewState(1)
	for plotID := range state.Plots {
		state.Plots[plotID] = Plot{PlantKind: "tulip", PlantNumber: plotID}
	}

	actual, err := PlaceDecor(state, "decor_bench", 2)

	require.NoError(t, err)
	assert.Equal(t, 2, actual.CountAreas())
	assert.Equal(t, listPlants(state), listPlants(actual))
}

func TestMovingDecorOntoItsOwnPlotChangesNothing(t *testing.T) {
	state := NewState(1)
	state.Plots[9] = Plot{DecorItemID: "decor_bench"}

	actual, err := MoveDecor(state, "decor_bench", 9, 9)

	require.NoError(t, err)
	assert.Equal(t, state, actual)
}

func TestMoveDecorRefusesAPlotWithAnotherItem(t *testing.T) {
	state := NewState(1)
	state.Plots[9] = Plot{DecorItemID: "decor_bench"}

	_, err := MoveDecor(state, "decor_arcade", 9, 10)

	require.ErrorIs(t, err, errDecorNotFound)
}

func TestRemoveDecorRefusesAPlant(t *testing.T) {
	_, err := RemoveDecor(createGarden(1), 2)

	require.ErrorIs(t, err, errDecorNotFound)
}
