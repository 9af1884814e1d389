package simulation

const (
	// ColumnCount is the width of an area. A plot's id is y*ColumnCount + x.
	ColumnCount = 6
	// PlotsPerArea is the size of an area, which has four rows.
	PlotsPerArea = 4 * ColumnCount
)

// An area fills in a fixed order, shown here with numbers for plants and letters for decor:
//
//	 B   4   1   2   5   E
//	 8   6   3   A   7   9
//	13   F  10  11  12   C
//	 H  15   D  14   G  16
//
// Plants spread from the top center, where the area's landmark is. A third of the plots are reserved
// for decor, which is as much as any focus builds, so a late change of focus still spreads decor among
// the plants.
var (
	plantOffsets = []int{2, 3, 8, 1, 4, 7, 10, 6, 11, 14, 15, 16, 12, 21, 19, 23}
	decorOffsets = []int{9, 0, 17, 20, 5, 13, 22, 18}
)

// addToFreePlot puts content on the free plot that suits it best and returns that plot's id. It opens
// an area if none suits.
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
		if plotID := getPlotID(areaIndex, offset); s.Plots[plotID].isEmpty() {
			return plotID, true
		}
	}
	return 0, false
}

// getPlotID mirrors every second area, so that adjacent areas do not repeat one pattern.
func getPlotID(areaIndex, offset int) int {
	row, column := offset/ColumnCount, offset%ColumnCount
	if areaIndex%2 == 1 {
		column = ColumnCount - 1 - column
	}
	return areaIndex*PlotsPerArea + row*ColumnCount + column
}

// CountAreas returns the number of open areas.
func (s State) CountAreas() int {
	return len(s.Plots) / PlotsPerArea
}
