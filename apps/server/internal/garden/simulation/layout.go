package simulation

const (
	// ColumnCount is the width of an area. A plot's id is y*ColumnCount + x.
	ColumnCount = 6
	// PlotsPerArea is the size of an area, which has four rows.
	PlotsPerArea = 4 * ColumnCount
)

// The app draws an area's plots in id order from its landmark outward, so plants fill them in that
// order. A third of the plots, at the ends of rows, are reserved for decor. That is as much as any
// focus builds, so a late change of focus still spreads decor among the plants.
var (
	plantOffsets = []int{0, 1, 2, 3, 6, 7, 8, 9, 11, 12, 13, 16, 17, 18, 20, 21}
	decorOffsets = []int{5, 10, 19, 22, 15, 4, 23, 14}
)

// addToFreePlot puts content on a free plot for its kind and returns that plot's id. It opens an
// area if there is none.
func (s *simulator) addToFreePlot(content Plot) int {
	findPlot := s.findPlantPlot
	if content.HasDecor() {
		findPlot = s.findDecorPlot
	}
	plotID, isFound := findPlot()
	if !isFound {
		s.Plots = append(s.Plots, make([]Plot, PlotsPerArea)...)
		plotID, _ = findPlot()
	}
	s.Plots[plotID] = content
	s.rebuildIndex()
	return plotID
}

func (s *simulator) findPlantPlot() (int, bool) {
	for areaIndex := range s.CountAreas() {
		if plotID, isFound := s.findEmptyPlot(areaIndex, plantOffsets); isFound {
			return plotID, true
		}
	}
	return 0, false
}

// findDecorPlot selects the area with the most plants per decor item. If the user has filled every
// decor plot, it falls back to a plant plot.
func (s *simulator) findDecorPlot() (int, bool) {
	bestPlotID, isBestFound := s.findPlantPlot()
	bestRatio := -1.0
	for areaIndex := range s.CountAreas() {
		plotID, isFound := s.findEmptyPlot(areaIndex, decorOffsets)
		if ratio := s.calculatePlantsPerDecor(areaIndex); isFound && ratio > bestRatio {
			bestPlotID, bestRatio, isBestFound = plotID, ratio, true
		}
	}
	return bestPlotID, isBestFound
}

// calculatePlantsPerDecor returns the ratio that the area would have with one more decor item.
func (s *simulator) calculatePlantsPerDecor(areaIndex int) float64 {
	plantCount, decorCount := 0.0, 1.0
	for _, plot := range s.Plots[areaIndex*PlotsPerArea:][:PlotsPerArea] {
		if plot.HasPlant() {
			plantCount++
		}
		if plot.HasDecor() {
			decorCount++
		}
	}
	return plantCount / decorCount
}

func (s *simulator) findEmptyPlot(areaIndex int, offsets []int) (int, bool) {
	for _, offset := range offsets {
		if plotID := areaIndex*PlotsPerArea + offset; s.Plots[plotID].isEmpty() {
			return plotID, true
		}
	}
	return 0, false
}

// CountAreas returns the number of open areas.
func (s State) CountAreas() int {
	return len(s.Plots) / PlotsPerArea
}
