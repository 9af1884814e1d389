package simulation

import (
	"cmp"
	"slices"
)

// simulator changes its own copy of a State.
type simulator struct {
	State
	index plotIndex
}

// plotIndex lets the simulator select an action without scanning the plots. Most actions are
// waterings that leave it valid; the others call rebuildIndex.
type plotIndex struct {
	// growingPlotIDs holds the plants below matureStage, oldest first.
	growingPlotIDs []int
	maturePlotIDs  []int
	// harvestPlotID is the mature plant to harvest next. It is set if there is a mature plant.
	harvestPlotID   int
	builtDecorCount int
}

func newSimulator(state State) *simulator {
	s := &simulator{State: state.clone()}
	s.rebuildIndex()
	return s
}

// finalizeState returns the State with NextActionKind and NextActionCost up to date.
func (s *simulator) finalizeState() State {
	s.rebuildIndex()
	s.NextActionCost = s.EnergyDebt + s.selectTask().getCost()
	return s.State
}

// repayDebt returns the energy that it spent.
func (s *simulator) repayDebt() int {
	amount := min(s.Energy, s.EnergyDebt)
	s.Energy -= amount
	s.EnergyDebt -= amount
	return amount
}

func (s *simulator) rebuildIndex() {
	index := plotIndex{growingPlotIDs: s.index.growingPlotIDs[:0], maturePlotIDs: s.index.maturePlotIDs[:0]}
	for plotID, plot := range s.Plots {
		switch {
		case plot.Stage == matureStage:
			index.maturePlotIDs = append(index.maturePlotIDs, plotID)
		case plot.HasPlant():
			index.growingPlotIDs = append(index.growingPlotIDs, plotID)
		case plot.HasDecor() && !plot.IsFreeCopy:
			index.builtDecorCount++
		}
	}
	slices.SortFunc(index.growingPlotIDs, func(a, b int) int {
		return cmp.Compare(s.Plots[a].PlantNumber, s.Plots[b].PlantNumber)
	})
	if len(index.maturePlotIDs) > 0 {
		index.harvestPlotID = s.selectHarvestPlot(index.maturePlotIDs)
	}
	s.index = index
}

// selectHarvestPlot prefers a harvestable plant, then a partly watered one. Otherwise the mature
// plants rotate, so that gardeners visit the whole garden.
func (s *simulator) selectHarvestPlot(maturePlotIDs []int) int {
	selectedPlotID := maturePlotIDs[s.HarvestCount%len(maturePlotIDs)]
	for _, plotID := range maturePlotIDs {
		if s.Plots[plotID].IsHarvestable {
			return plotID
		}
		if s.Plots[plotID].WateringCount > 0 {
			selectedPlotID = plotID
		}
	}
	return selectedPlotID
}
