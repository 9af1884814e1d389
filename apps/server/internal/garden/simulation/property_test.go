package simulation

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// checkRandomTicks calls check for each tick of seeded histories that mix ticks with user commands.
func checkRandomTicks(t *testing.T, check func(t *testing.T, before, after State, report Report)) {
	t.Helper()
	for randomSeed := range uint64(20) {
		t.Run(fmt.Sprint("seed ", randomSeed), func(t *testing.T) {
			random := rand.New(rand.NewPCG(randomSeed, 0))
			state := NewState(randomSeed)
			for range 100 {
				before := applyRandomCommand(addEnergy(state, random.IntN(1<<random.IntN(11))), random)
				after, report := Tick(before, startItems)
				check(t, before, after, report)
				state = after
			}
		})
	}
}

// applyRandomCommand returns state unchanged if the command that it draws is refused.
func applyRandomCommand(state State, random *rand.Rand) State {
	plotID, otherPlotID := random.IntN(len(state.Plots)), random.IntN(len(state.Plots))
	commands := []func() (State, error){
		func() (State, error) { return SetFocus(state, allFocuses[random.IntN(len(allFocuses))]), nil },
		func() (State, error) { return PlantSeed(state, "rose", plotID) },
		func() (State, error) { return PlaceDecor(state, "decor_lantern", plotID) },
		func() (State, error) { return MoveDecor(state, "decor_bench", otherPlotID, plotID) },
		func() (State, error) { return RemoveDecor(state, plotID) },
	}
	changed, err := commands[random.IntN(len(commands))]()
	if err != nil {
		return state
	}
	return changed
}

func TestEnergyIsConservedAndNeverNegative(t *testing.T) {
	checkRandomTicks(t, func(t *testing.T, before, after State, report Report) {
		counts := report.ActionCounts
		repaid := before.EnergyDebt - after.EnergyDebt
		require.Equal(t, repaid+5*counts.Plant+2*counts.Water+3*counts.Prune+25*counts.Build, report.EnergySpent)
		require.Equal(t, before.Energy, after.Energy+report.EnergySpent)
		require.GreaterOrEqual(t, after.Energy, 0)
	})
}

func TestSeedsAreConservedAndNeverNegative(t *testing.T) {
	checkRandomTicks(t, func(t *testing.T, _, after State, _ Report) {
		require.Len(t, listPlants(after), after.PlantCount)
		require.Equal(t, 5+after.HarvestCount, after.SeedCount+after.PlantCount)
		require.GreaterOrEqual(t, after.SeedCount, 0)
	})
}

func TestTickNeverMovesRemovesOrRegressesAnything(t *testing.T) {
	checkRandomTicks(t, func(t *testing.T, before, after State, _ Report) {
		for plotID, plot := range before.Plots {
			actual := after.Plots[plotID]
			isSameContent := actual.PlantKind == plot.PlantKind && actual.PlantNumber == plot.PlantNumber &&
				actual.DecorItemID == plot.DecorItemID
			require.True(t, plot.isEmpty() || isSameContent, "plot %d changed its content", plotID)
			require.GreaterOrEqual(t, actual.Stage, plot.Stage)
		}
	})
}

func TestCommandsNeverChangeOrLoseAPlant(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	checkRandomTicks(t, func(t *testing.T, before, _ State, _ Report) {
		after := applyRandomCommand(before, random)

		require.Equal(t, listPlants(before), listPlants(after)[:before.PlantCount])
	})
}

func TestCommandsCostOnlyTheirPlantings(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	checkRandomTicks(t, func(t *testing.T, before, _ State, _ Report) {
		after := applyRandomCommand(before, random)

		cost := before.Energy - after.Energy + after.EnergyDebt - before.EnergyDebt
		require.Equal(t, 5*(after.PlantCount-before.PlantCount), cost)
		require.GreaterOrEqual(t, after.Energy, 0)
	})
}

func TestNoGardenStalls(t *testing.T) {
	checkRandomTicks(t, func(t *testing.T, _, after State, _ Report) {
		require.Less(t, after.Energy, after.NextActionCost)

		_, report := tickWithEnergy(after, after.NextActionCost-after.Energy)

		require.Equal(t, after.NextActionCost, report.EnergySpent)
	})
}

func TestEveryFocusKeepsAddingPlants(t *testing.T) {
	for _, focus := range allFocuses {
		state, _ := tickWithEnergy(SetFocus(createGarden(100), focus), 10_000)

		assert.Greater(t, state.PlantCount, 105, focus)
	}
}

func TestOutcomeDoesNotDependOnHowEnergyIsDividedAmongTicks(t *testing.T) {
	expectedState, expectedReport := tickWithEnergy(NewState(7), 3000)

	actualState, actualReport := NewState(7), Report{}
	for range 1000 {
		state, report := tickWithEnergy(actualState, 3)
		actualState, actualReport = state, MergeReports(actualReport, report)
	}

	assert.Equal(t, expectedState, actualState)
	assert.Equal(t, expectedReport, actualReport)
}

func TestSelectionIsWeighted602020WhenAllWorkIsAvailable(t *testing.T) {
	const sampleCount = 5000
	expectedShares := map[openapi.Focus]map[openapi.Focus]float64{
		"grow":    {"grow": 0.6, "decor": 0.2, "harvest": 0.2},
		"decor":   {"grow": 0.2, "decor": 0.6, "harvest": 0.2},
		"harvest": {"grow": 0.2, "decor": 0.2, "harvest": 0.6},
	}
	state := NewState(1)
	state.SeedCount, state.PlantCount = 0, 30
	state.Plots[2] = Plot{PlantKind: "tulip", Stage: 4}
	state.Plots[3] = Plot{PlantKind: "daisy", PlantNumber: 29}

	for focus, expected := range expectedShares {
		actual := map[openapi.Focus]float64{}
		for selectionCount := range uint64(sampleCount) {
			state.Focus, state.SelectionCount = focus, selectionCount
			afterOneWatering, _ := tickWithEnergy(state, 2)
			actual[afterOneWatering.NextActionKind] += 1.0 / sampleCount
		}

		assert.InDeltaMapValues(t, expected, actual, 0.02, focus)
	}
}
