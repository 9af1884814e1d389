package simulation

import (
	"slices"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var startItems = UnlockedItems{
	PlantKinds:   []openapi.PlantKind{"tulip", "daisy", "strawberry"},
	DecorItemIDs: []openapi.ItemID{"decor_bench"},
}

var allFocuses = []openapi.Focus{"grow", "decor", "harvest"}

func addEnergy(state State, energy int) State {
	state.Energy += energy
	return state
}

func tickWithEnergy(state State, energy int) (State, Report) {
	return Tick(addEnergy(state, energy), startItems)
}

// createGarden returns a garden that gardeners have grown to exactly plantCount plants.
func createGarden(plantCount int) State {
	state := NewState(1)
	for state.PlantCount < plantCount {
		state, _ = tickWithEnergy(state, 1+state.PlantCount/4)
	}
	return state
}

// listPlants returns the plants in planting order.
func listPlants(state State) []Plot {
	plants := slices.DeleteFunc(slices.Clone(state.Plots), func(plot Plot) bool { return !plot.HasPlant() })
	slices.SortFunc(plants, func(a, b Plot) int { return a.PlantNumber - b.PlantNumber })
	return plants
}

func listActionKinds(actions []Action) []openapi.GardenActionKind {
	var kinds []openapi.GardenActionKind
	for _, action := range actions {
		kinds = append(kinds, action.Kind)
	}
	return kinds
}

func listPlotIDs(plots []Plot, matches func(Plot) bool) []int {
	var plotIDs []int
	for plotID, plot := range plots {
		if matches(plot) {
			plotIDs = append(plotIDs, plotID)
		}
	}
	return plotIDs
}
