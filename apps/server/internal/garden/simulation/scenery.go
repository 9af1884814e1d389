package simulation

import (
	"math/rand/v2"

	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// sproutThresholds holds the plant counts at which the sprout reaches levels 2 to 5.
var sproutThresholds = []int{5, 15, 40, 100}

var creatureKinds = []openapi.CreatureKind{
	openapi.CreatureKindButterfly, openapi.CreatureKindBee, openapi.CreatureKindBird,
}

var rotatingAreaThemes = []openapi.AreaTheme{
	openapi.AreaThemePond, openapi.AreaThemeOrchard, openapi.AreaThemeWindmill, openapi.AreaThemeTeaHouse,
}

// weatherPercentages holds the chance of each weather. The remainder of 100 is the chance of sun.
var weatherPercentages = map[openapi.Season]struct{ snow, rain, cloud uint64 }{
	openapi.SeasonSpring: {rain: 25, cloud: 20},
	openapi.SeasonSummer: {rain: 15, cloud: 15},
	openapi.SeasonAutumn: {rain: 25, cloud: 30},
	openapi.SeasonWinter: {snow: 40, cloud: 20},
}

// GetSproutLevel returns the level, 1 to 5, of the slime's sprout.
func GetSproutLevel(plantCount int) int {
	level := 1
	for _, threshold := range sproutThresholds {
		if plantCount >= threshold {
			level++
		}
	}
	return level
}

// GetNextSproutPlantCount returns the plant count of the next sprout level, or nil at the last level.
func GetNextSproutPlantCount(plantCount int) *int {
	for _, threshold := range sproutThresholds {
		if plantCount < threshold {
			return &threshold
		}
	}
	return nil
}

// GetWeather returns a garden's weather on a date.
func GetWeather(randomSeed uint64, date calendar.Date) openapi.Weather {
	sample := rand.NewPCG(uint64(date.Time().Unix()), randomSeed).Uint64() % 100
	switch percentages := weatherPercentages[date.Season()]; {
	case sample < percentages.snow:
		return openapi.WeatherSnow
	case sample < percentages.snow+percentages.rain:
		return openapi.WeatherRain
	case sample < percentages.snow+percentages.rain+percentages.cloud:
		return openapi.WeatherCloud
	default:
		return openapi.WeatherSun
	}
}

// CountCreatures returns one creature per two distinct plant kinds, spread evenly over all kinds.
func CountCreatures(plots []Plot) []openapi.Creature {
	plantKinds := map[openapi.PlantKind]bool{}
	for _, plot := range plots {
		if plot.HasPlant() {
			plantKinds[plot.PlantKind] = true
		}
	}
	creatures := make([]openapi.Creature, len(creatureKinds))
	for index, kind := range creatureKinds {
		creatures[index].Kind = kind
	}
	for index := range len(plantKinds) / 2 {
		creatures[index%len(creatures)].Count++
	}
	return creatures
}

// GetAreaTheme returns the cottage for the first area, and the other themes in rotation after it.
func GetAreaTheme(areaIndex int) openapi.AreaTheme {
	if areaIndex == 0 {
		return openapi.AreaThemeCottage
	}
	return rotatingAreaThemes[(areaIndex-1)%len(rotatingAreaThemes)]
}
