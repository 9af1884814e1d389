package simulation

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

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

func listWeather(randomSeed uint64, season openapi.Season, hour int) []openapi.Weather {
	var weather []openapi.Weather
	for day := range 90 {
		weather = append(weather, GetWeather(randomSeed, time.Date(2027, 1, 1+day, hour, 0, 0, 0, time.UTC), season))
	}
	return weather
}

func TestWeatherIsConstantWithinADay(t *testing.T) {
	assert.Equal(t, listWeather(1, "spring", 0), listWeather(1, "spring", 23))
}

func TestWeatherDiffersBetweenGardens(t *testing.T) {
	assert.NotEqual(t, listWeather(1, "spring", 0), listWeather(2, "spring", 0))
}

func TestSnowFallsOnlyInWinter(t *testing.T) {
	expectedBySeason := map[openapi.Season][]openapi.Weather{
		"spring": {"cloud", "rain", "sun"},
		"summer": {"cloud", "rain", "sun"},
		"autumn": {"cloud", "rain", "sun"},
		"winter": {"cloud", "snow", "sun"},
	}
	for season, expected := range expectedBySeason {
		actual := slices.Compact(slices.Sorted(slices.Values(listWeather(1, season, 12))))

		assert.Equal(t, expected, actual, season)
	}
}

func TestAreaThemesRotateAfterTheCottage(t *testing.T) {
	for areaIndex, expected := range []openapi.AreaTheme{"cottage", "pond", "orchard", "windmill", "tea_house", "pond"} {
		assert.Equal(t, expected, GetAreaTheme(areaIndex))
	}
}
