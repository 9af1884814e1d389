package simulation

import (
	"strings"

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

func listActionKinds(actions []Action) []openapi.GardenActionKind {
	var kinds []openapi.GardenActionKind
	for _, action := range actions {
		kinds = append(kinds, action.Kind)
	}
	return kinds
}

func countPlots(plots []Plot, matches func(Plot) bool) int {
	count := 0
	for _, plot := range plots {
		if matches(plot) {
			count++
		}
	}
	return count
}

// renderRows prints each row of plots, with P for a plant, D for decor and a dot for an empty plot.
func renderRows(state State) []string {
	var text strings.Builder
	for plotID, plot := range state.Plots {
		if plotID%ColumnCount == 0 {
			text.WriteByte(' ')
		}
		switch {
		case plot.HasPlant():
			text.WriteByte('P')
		case plot.HasDecor():
			text.WriteByte('D')
		default:
			text.WriteByte('.')
		}
	}
	return strings.Fields(text.String())
}
