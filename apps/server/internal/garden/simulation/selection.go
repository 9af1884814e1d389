package simulation

import (
	"math/rand/v2"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	maxGrowingPlants             = 3
	plantsPerDecor               = 5
	plantsPerDecorWithDecorFocus = 2
)

// task is an action that has been selected but not done.
type task struct {
	kind openapi.GardenActionKind
	// plotID is unset for planting and building, which allocate their plot when they are done.
	plotID int
}

// selectTask returns the task of NextActionKind, drawing a new kind until one is available. One
// always is: a garden has its initial seeds, a growing plant or a mature plant.
func (s *simulator) selectTask() task {
	for {
		if selected, isAvailable := s.findTask(s.NextActionKind); isAvailable {
			return selected
		}
		s.NextActionKind = s.drawActionKind()
	}
}

// drawActionKind returns the focus with probability 60%, and each other kind with 20%.
func (s *simulator) drawActionKind() openapi.Focus {
	outcomes := [...]openapi.Focus{s.Focus, s.Focus, openapi.FocusGrow, openapi.FocusDecor, openapi.FocusHarvest}
	s.SelectionCount++
	return outcomes[rand.NewPCG(s.RandomSeed, s.SelectionCount).Uint64()%uint64(len(outcomes))]
}

func (s *simulator) findTask(kind openapi.Focus) (task, bool) {
	switch kind {
	case openapi.FocusGrow:
		return s.findGrowTask()
	case openapi.FocusDecor:
		return s.findDecorTask()
	case openapi.FocusHarvest:
		return s.findHarvestTask()
	}
	return task{}, false
}

func (s *simulator) findGrowTask() (task, bool) {
	growingPlotIDs := s.index.growingPlotIDs
	if s.SeedCount > 0 && len(growingPlotIDs) < maxGrowingPlants {
		return task{kind: openapi.GardenActionKindPlant}, true
	}
	if len(growingPlotIDs) == 0 {
		return task{}, false
	}
	plotID := growingPlotIDs[0]
	if s.isFullyWatered(s.Plots[plotID]) {
		return task{kind: openapi.GardenActionKindPrune, plotID: plotID}, true
	}
	return task{kind: openapi.GardenActionKindWater, plotID: plotID}, true
}

func (s *simulator) findDecorTask() (task, bool) {
	limit := s.PlantCount / plantsPerDecor
	if s.Focus == openapi.FocusDecor {
		limit = s.PlantCount / plantsPerDecorWithDecorFocus
	}
	return task{kind: openapi.GardenActionKindBuild}, s.index.builtDecorCount < limit
}

func (s *simulator) findHarvestTask() (task, bool) {
	if len(s.index.maturePlotIDs) == 0 {
		return task{}, false
	}
	plotID := s.index.harvestPlotID
	if s.Plots[plotID].IsHarvestable {
		return task{kind: openapi.GardenActionKindHarvest, plotID: plotID}, true
	}
	return task{kind: openapi.GardenActionKindWater, plotID: plotID}, true
}

func (s *simulator) isFullyWatered(plot Plot) bool {
	return plot.WateringCount >= plot.CountRequiredWaterings(s.PlantCount)
}
