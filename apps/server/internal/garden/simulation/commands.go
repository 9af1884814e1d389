package simulation

import (
	"slices"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// The reasons why a user's command is refused.
var (
	errPlotNotFound  = apperror.New(openapi.ErrorCodeNotFound, "plotId is not in an open area")
	errDecorNotFound = apperror.New(openapi.ErrorCodeNotFound, "the plot does not hold the decor item")
	errNoSeeds       = apperror.New(openapi.ErrorCodeNoSeeds, "seedCount is 0: planting takes 1")
)

// SetFocus changes the weights of later selections. NextActionKind stays if it is still available.
func SetFocus(state State, focus openapi.Focus) State {
	state.Focus = focus
	return newSimulator(state).finalizeState()
}

// PlantSeed plants kind on the plot at the usual cost. Ticks keep the balance near 0, so what it
// cannot pay becomes EnergyDebt.
func PlantSeed(state State, kind openapi.PlantKind, plotID int) (State, error) {
	switch {
	case !state.hasPlot(plotID):
		return State{}, errPlotNotFound
	case state.SeedCount == 0:
		return State{}, errNoSeeds
	}
	s := newSimulator(state)
	s.EnergyDebt += PlantingCost
	s.repayDebt()
	s.replacePlot(plotID, s.createPlant(kind))
	return s.finalizeState(), nil
}

// PlaceDecor puts the user's free copy of itemID on the plot, moving it if it is already placed.
func PlaceDecor(state State, itemID openapi.ItemID, plotID int) (State, error) {
	freeCopy := Plot{DecorItemID: itemID, IsFreeCopy: true}
	if fromPlotID := slices.Index(state.Plots, freeCopy); fromPlotID >= 0 {
		return MoveDecor(state, itemID, fromPlotID, plotID)
	}
	if !state.hasPlot(plotID) {
		return State{}, errPlotNotFound
	}
	s := newSimulator(state)
	s.replacePlot(plotID, freeCopy)
	return s.finalizeState(), nil
}

// MoveDecor moves the copy of itemID that stands on fromPlotID.
func MoveDecor(state State, itemID openapi.ItemID, fromPlotID, toPlotID int) (State, error) {
	switch {
	case !state.hasPlot(fromPlotID) || !state.hasPlot(toPlotID):
		return State{}, errPlotNotFound
	case state.Plots[fromPlotID].DecorItemID != itemID:
		return State{}, errDecorNotFound
	}
	s := newSimulator(state)
	s.Plots[fromPlotID] = Plot{}
	s.replacePlot(toPlotID, state.Plots[fromPlotID])
	return s.finalizeState(), nil
}

// RemoveDecor empties a plot that holds decor. The energy that built it is not refunded.
func RemoveDecor(state State, plotID int) (State, error) {
	switch {
	case !state.hasPlot(plotID):
		return State{}, errPlotNotFound
	case !state.Plots[plotID].HasDecor():
		return State{}, errDecorNotFound
	}
	s := newSimulator(state)
	s.Plots[plotID] = Plot{}
	return s.finalizeState(), nil
}

// replacePlot puts content on the plot, and moves what stood there to a free plot unchanged.
func (s *simulator) replacePlot(plotID int, content Plot) {
	displaced := s.Plots[plotID]
	s.Plots[plotID] = content
	if !displaced.isEmpty() {
		s.addToFreePlot(displaced)
	}
}
