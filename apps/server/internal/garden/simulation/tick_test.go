package simulation

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestFirstCommitStartsWithThreePlantings(t *testing.T) {
	for randomSeed := range uint64(50) {
		_, report := tickWithEnergy(NewState(randomSeed), 21)

		expected := []openapi.GardenActionKind{"plant", "plant", "plant", "water", "water", "water"}
		assert.Equal(t, expected, listActionKinds(report.Actions))
	}
}

func TestTickWithoutEnergyChangesNothing(t *testing.T) {
	for _, state := range []State{NewState(1), createGarden(10)} {
		actual, report := Tick(state, startItems)

		assert.Equal(t, state, actual)
		assert.Zero(t, report)
	}
}

func TestTickDoesNotModifyItsArgument(t *testing.T) {
	state := createGarden(10)

	tickWithEnergy(state, 1000)

	assert.Equal(t, createGarden(10), state)
}

func TestPlantIsPrunedOnceBeforeItMatures(t *testing.T) {
	state := NewState(1)
	state.SeedCount = 1

	_, report := tickWithEnergy(state, 16)

	expected := []openapi.GardenActionKind{"plant", "water", "water", "water", "water", "prune"}
	assert.Equal(t, expected, listActionKinds(report.Actions[:6]))
	assert.Equal(t, Plot{PlantKind: "tulip", Stage: 3, WateringCount: 1}, report.Actions[4].Plot)
	assert.Equal(t, Plot{PlantKind: "tulip", Stage: 4, IsHarvestable: true}, report.Actions[5].Plot)
}

func TestRequiredWateringsRiseWithTheGarden(t *testing.T) {
	cases := []struct {
		plot       Plot
		plantCount int
		expected   int
	}{
		{Plot{PlantNumber: 2}, 50, 1},
		{Plot{PlantNumber: 3}, 50, 2},
		{Plot{PlantNumber: 99}, 100, 34},
		{Plot{Stage: 4}, 2, 3},
		{Plot{Stage: 4}, 30, 13},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, testCase.plot.CountRequiredWaterings(testCase.plantCount), "%+v", testCase)
	}
}

func TestHarvestIsFreeYieldsASeedAndKeepsTheStage(t *testing.T) {
	state := NewState(1)
	state.SeedCount, state.PlantCount = 0, 1
	state.Plots[2] = Plot{PlantKind: "tulip", Stage: 4, IsHarvestable: true}

	actual, _ := Tick(state, startItems)

	assert.Equal(t, 1, actual.SeedCount)
	assert.Equal(t, 1, actual.HarvestCount)
	assert.Equal(t, Plot{PlantKind: "tulip", Stage: 4}, actual.Plots[2])
}

func TestGardenWithoutSeedsWatersAMaturePlantUntilItYieldsOne(t *testing.T) {
	state := NewState(1)
	state.SeedCount, state.PlantCount = 0, 1
	state.Plots[2] = Plot{PlantKind: "tulip", Stage: 4}

	_, report := tickWithEnergy(state, 6)

	assert.Equal(t, []openapi.GardenActionKind{"water", "water", "water", "harvest"}, listActionKinds(report.Actions))
}

func TestGardenersPlantTheLeastPlantedKind(t *testing.T) {
	state := NewState(1)
	state.PlantCount = 2
	state.Plots[2] = Plot{PlantKind: "tulip"}
	state.Plots[3] = Plot{PlantKind: "strawberry", PlantNumber: 1}

	_, report := tickWithEnergy(state, 5)

	assert.Equal(t, openapi.PlantKindDaisy, report.Actions[0].Plot.PlantKind)
}

func TestGardenersWaterTheOldestGrowingPlant(t *testing.T) {
	state := NewState(1)
	state.SeedCount, state.PlantCount = 0, 2
	state.Plots[2] = Plot{PlantKind: "tulip", PlantNumber: 1}
	state.Plots[3] = Plot{PlantKind: "daisy", PlantNumber: 0}

	_, report := tickWithEnergy(state, 2)

	assert.Equal(t, 3, report.Actions[0].PlotID)
}

func TestGardenersBuildTheLeastUsedDecor(t *testing.T) {
	state := NewState(1)
	state.Energy, state.PlantCount, state.NextActionKind = 25, 10, openapi.FocusDecor
	state.Plots[5] = Plot{DecorItemID: "decor_bench"}

	_, report := Tick(state, UnlockedItems{DecorItemIDs: []openapi.ItemID{"decor_bench", "decor_lantern"}})

	assert.Equal(t, openapi.ItemIDDecorLantern, report.Actions[0].Plot.DecorItemID)
}

func TestPlacedDecorDoesNotCountTowardTheLimitOfBuiltDecor(t *testing.T) {
	state := NewState(1)
	state.PlantCount, state.NextActionKind = 5, openapi.FocusDecor
	state.Plots[5] = Plot{DecorItemID: "decor_bench", IsFreeCopy: true}

	_, report := tickWithEnergy(state, 25)

	assert.Equal(t, 1, report.ActionCounts.Build)
}

func TestGardenSavesUpForSelectedDecor(t *testing.T) {
	state := createGarden(5)
	state.Energy, state.NextActionKind = 0, openapi.FocusDecor

	saving, savingReport := tickWithEnergy(state, 24)
	_, buildingReport := tickWithEnergy(saving, 1)

	assert.Zero(t, savingReport)
	assert.Equal(t, 25, saving.NextActionCost)
	assert.Equal(t, openapi.GardenActionKindBuild, buildingReport.Actions[0].Kind)
}

func TestBuiltDecorIsLimitedByPlantCount(t *testing.T) {
	for focus, plantsPerItem := range map[openapi.Focus]int{"grow": 5, "harvest": 5, "decor": 2} {
		state, _ := tickWithEnergy(SetFocus(NewState(1), focus), 20_000)

		assert.Len(t, listPlotIDs(state.Plots, Plot.HasDecor), state.PlantCount/plantsPerItem, focus)
	}
}

func TestTickStopsAfter100000Actions(t *testing.T) {
	state, report := tickWithEnergy(NewState(1), 1_000_000)

	counts := report.ActionCounts
	assert.Equal(t, 100_000, counts.Plant+counts.Water+counts.Prune+counts.Harvest+counts.Build)
	assert.Greater(t, state.Energy, state.NextActionCost)
	assert.Len(t, report.Actions, 100)
}

func BenchmarkTickWith100000Energy(b *testing.B) {
	for name, state := range map[string]State{"new garden": NewState(1), "600 plants": createGarden(600)} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				tickWithEnergy(state, 100_000)
			}
		})
	}
}
