package garden

import (
	"time"

	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/garden/simulation"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// describeGarden converts a garden to its API model, adding what is computed on read.
func describeGarden(db *gorm.DB, g *garden, today calendar.Date) (openapi.Garden, error) {
	counts, err := activity.GetCounts(db, g.UserID, today)
	if err != nil {
		return openapi.Garden{}, err
	}
	areas := make([]openapi.Area, g.toState().CountAreas())
	for index := range areas {
		areas[index] = openapi.Area{Index: index, Theme: simulation.GetAreaTheme(index)}
	}
	plots := make([]openapi.Plot, len(g.Plots))
	for plotID, content := range g.Plots {
		plots[plotID] = describePlot(plotID, content, g.PlantCount)
	}
	return openapi.Garden{
		Energy: g.Energy,
		EnergyToday: openapi.EnergyToday{
			Earned:  counts.Energy(),
			Spent:   max(0, counts.Energy()-g.Energy),
			Sources: counts.EnergySources(),
		},
		Focus:                g.Focus,
		NextActionKind:       g.NextActionKind,
		NextActionCost:       g.NextActionCost,
		Season:               today.Season(),
		Weather:              simulation.GetWeather(g.RandomSeed, today),
		SproutLevel:          simulation.GetSproutLevel(g.PlantCount),
		NextSproutPlantCount: simulation.GetNextSproutPlantCount(g.PlantCount),
		PlantCount:           g.PlantCount,
		SeedCount:            g.SeedCount,
		HarvestCount:         g.HarvestCount,
		PlantingCost:         simulation.PlantingCost,
		LastTickAt:           g.LastTickAt,
		Areas:                areas,
		Plots:                plots,
		Creatures:            simulation.CountCreatures(g.Plots),
	}, nil
}

func describePlot(plotID int, content simulation.Plot, plantCount int) openapi.Plot {
	result := openapi.Plot{
		ID:            plotID,
		X:             plotID % simulation.ColumnCount,
		Y:             plotID / simulation.ColumnCount,
		AreaIndex:     plotID / simulation.PlotsPerArea,
		Stage:         content.Stage,
		IsHarvestable: content.IsHarvestable,
	}
	if content.HasDecor() {
		result.DecorItemID = &content.DecorItemID
	}
	if content.HasPlant() {
		result.PlantKind = &content.PlantKind
	}
	if content.HasPlant() && !content.IsHarvestable {
		result.Progress = &openapi.PlantProgress{
			WateringCount:         content.WateringCount,
			RequiredWateringCount: content.CountRequiredWaterings(plantCount),
			NeedsPruning:          content.NeedsPruning(),
		}
	}
	return result
}

func describeActions(report simulation.Report) []openapi.GardenAction {
	actions := make([]openapi.GardenAction, len(report.Actions))
	for index, action := range report.Actions {
		actions[index] = openapi.GardenAction{Kind: action.Kind, Plot: describePlot(action.PlotID, action.Plot, action.PlantCount)}
	}
	return actions
}

func describeSummary(accumulated summary, now time.Time) openapi.TickSummary {
	return openapi.TickSummary{
		ElapsedSeconds:      max(0, int(now.Sub(accumulated.StartedAt).Seconds())),
		EnergyEarned:        accumulated.EnergyEarned,
		EnergySpent:         accumulated.Report.EnergySpent,
		ActionCounts:        accumulated.Report.ActionCounts,
		PreviousSproutLevel: simulation.GetSproutLevel(accumulated.PreviousPlantCount),
	}
}
