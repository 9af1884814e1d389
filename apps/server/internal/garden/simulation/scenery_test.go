package simulation

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestSproutLevelRisesAtItsThresholds(t *testing.T) {
	for plantCount, expected := range map[int]int{0: 1, 4: 1, 5: 2, 14: 2, 15: 3, 39: 3, 40: 4, 99: 4, 100: 5, 600: 5} {
		assert.Equal(t, expected, GetSproutLevel(plantCount), "%d plants", plantCount)
	}
}

func TestNextSproutPlantCountIsAbsentAtTheLastLevel(t *testing.T) {
	for plantCount, expected := range map[int]*int{0: new(5), 5: new(15), 99: new(100), 100: nil} {
		assert.Equal(t, expected, GetNextSproutPlantCount(plantCount), "%d plants", plantCount)
	}
}

func TestCreaturesAreHalfThePlantKindsSpreadEvenly(t *testing.T) {
	for kindCount, counts := range map[int][3]int{0: {0, 0, 0}, 1: {0, 0, 0}, 3: {1, 0, 0}, 4: {1, 1, 0}, 26: {5, 4, 4}} {
		plots := []Plot{{}, {DecorItemID: "decor_bench"}}
		for index := range kindCount {
			plant := Plot{PlantKind: openapi.PlantKind(fmt.Sprint("kind ", index))}
			plots = append(plots, plant, plant)
		}

		expected := []openapi.Creature{
			{Kind: "butterfly", Count: counts[0]}, {Kind: "bee", Count: counts[1]}, {Kind: "bird", Count: counts[2]},
		}
		assert.Equal(t, expected, CountCreatures(plots), "%d kinds", kindCount)
	}
}

// listSeasonWeather returns the weather on each date of the three months from firstMonth.
func listSeasonWeather(randomSeed uint64, firstMonth time.Month) []openapi.Weather {
	var weather []openapi.Weather
	for _, date := range calendar.ListDates(calendar.NewDate(2027, firstMonth, 1), calendar.NewDate(2027, firstMonth+3, 0)) {
		weather = append(weather, GetWeather(randomSeed, date))
	}
	return weather
}

func TestWeatherDiffersBetweenGardens(t *testing.T) {
	assert.NotEqual(t, listSeasonWeather(1, time.March), listSeasonWeather(2, time.March))
}

func TestSnowFallsOnlyInWinter(t *testing.T) {
	expectedByFirstMonth := map[time.Month][]openapi.Weather{
		time.March:     {"cloud", "rain", "sun"},
		time.June:      {"cloud", "rain", "sun"},
		time.September: {"cloud", "rain", "sun"},
		time.December:  {"cloud", "snow", "sun"},
	}
	for firstMonth, expected := range expectedByFirstMonth {
		actual := slices.Compact(slices.Sorted(slices.Values(listSeasonWeather(1, firstMonth))))

		assert.Equal(t, expected, actual, firstMonth)
	}
}

func TestAreaThemesRotateAfterTheCottage(t *testing.T) {
	for areaIndex, expected := range []openapi.AreaTheme{"cottage", "pond", "orchard", "windmill", "tea_house", "pond"} {
		assert.Equal(t, expected, GetAreaTheme(areaIndex))
	}
}
