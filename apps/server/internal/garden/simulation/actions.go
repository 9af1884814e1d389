package simulation

import (
	"cmp"
	"slices"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// PlantingCost is the energy that a planting takes, by a gardener or by the user.
const PlantingCost = 5

var actionCosts = map[openapi.GardenActionKind]int{
	openapi.GardenActionKindPlant:   PlantingCost,
	openapi.GardenActionKindWater:   2,
	openapi.GardenActionKindPrune:   3,
	openapi.GardenActionKindHarvest: 0,
	openapi.GardenActionKindBuild:   25,
}

func (t task) getCost() int {
	return actionCosts[t.kind]
}

// performTask pays for the task, applies it and draws the kind of the next one.
func (s *simulator) performTask(selected task, unlocked UnlockedItems) Action {
	plotID := selected.plotID
	switch selected.kind {
	case openapi.GardenActionKindPlant:
		kind := selectLeastUsed(unlocked.PlantKinds, s.Plots, func(plot Plot) openapi.PlantKind { return plot.PlantKind })
		plotID = s.addToFreePlot(s.createPlant(kind))
	case openapi.GardenActionKindBuild:
		itemID := selectLeastUsed(unlocked.DecorItemIDs, s.Plots, func(plot Plot) openapi.ItemID { return plot.DecorItemID })
		plotID = s.addToFreePlot(Plot{DecorItemID: itemID})
	case openapi.GardenActionKindWater:
		s.waterPlant(&s.Plots[plotID])
	case openapi.GardenActionKindPrune:
		s.advancePlant(&s.Plots[plotID])
	case openapi.GardenActionKindHarvest:
		s.harvestPlant(&s.Plots[plotID])
	}
	s.Energy -= selected.getCost()
	s.NextActionKind = s.drawActionKind()
	return Action{Kind: selected.kind, PlotID: plotID, Plot: s.Plots[plotID], PlantCount: s.PlantCount}
}

// createPlant turns a seed into a plant that is not yet on a plot.
func (s *simulator) createPlant(kind openapi.PlantKind) Plot {
	plant := Plot{PlantKind: kind, PlantNumber: s.PlantCount}
	s.SeedCount--
	s.PlantCount++
	return plant
}

func (s *simulator) waterPlant(plot *Plot) {
	plot.WateringCount++
	if s.isFullyWatered(*plot) && !plot.NeedsPruning() {
		s.advancePlant(plot)
	}
}

// advancePlant moves a growing plant to its next stage, and makes a mature one harvestable.
func (s *simulator) advancePlant(plot *Plot) {
	plot.WateringCount = 0
	plot.Stage = min(plot.Stage+1, matureStage)
	plot.IsHarvestable = plot.Stage == matureStage
	s.rebuildIndex()
}

func (s *simulator) harvestPlant(plot *Plot) {
	plot.IsHarvestable = false
	s.SeedCount++
	s.HarvestCount++
	s.rebuildIndex()
}

// selectLeastUsed returns the first of the candidates that the fewest plots hold.
func selectLeastUsed[T comparable](candidates []T, plots []Plot, getValue func(Plot) T) T {
	counts := map[T]int{}
	for _, plot := range plots {
		counts[getValue(plot)]++
	}
	return slices.MinFunc(candidates, func(a, b T) int { return cmp.Compare(counts[a], counts[b]) })
}
