package simulation

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

// measurePacing returns the day of the first mature plant, the days of 5, 15, 40 and 100 plants, and
// the plant count on day 500.
func measurePacing(randomSeed uint64, dailyEnergy int) []int {
	days := []State{NewState(randomSeed)}
	for day := range 600 {
		state, _ := tickWithEnergy(days[day], dailyEnergy)
		days = append(days, state)
	}
	pacing := []int{slices.IndexFunc(days, func(state State) bool {
		return slices.ContainsFunc(state.Plots, func(plot Plot) bool { return plot.Stage == 4 })
	})}
	for _, plantCount := range []int{5, 15, 40, 100} {
		pacing = append(pacing, slices.IndexFunc(days, func(state State) bool { return state.PlantCount >= plantCount }))
	}
	return append(pacing, days[500].PlantCount)
}

func TestPacingIsWithinAThirdOfTheDesign(t *testing.T) {
	expectedByDailyEnergy := map[int][]int{
		42:   {1, 2, 12, 72, 436, 107},
		300:  {1, 1, 2, 10, 61, 289},
		1290: {1, 1, 1, 3, 15, 601},
	}
	for dailyEnergy, expected := range expectedByDailyEnergy {
		for randomSeed := range uint64(5) {
			actual := measurePacing(randomSeed, dailyEnergy)

			t.Logf("%d energy a day, seed %d: %v", dailyEnergy, randomSeed, actual)
			assert.InEpsilonSlice(t, expected, actual, 1.0/3)
		}
	}
}
