package activity

import (
	"hash/crc32"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// The minutes at which a tree reaches each size.
const (
	mediumTreeMinutes     = 60
	largeTreeMinutes      = 180
	extraLargeTreeMinutes = 360
)

// speciesByLanguage gives the most common languages distinct species.
var speciesByLanguage = map[string]openapi.TreeSpecies{
	"TypeScript": openapi.TreeSpeciesOak,
	"Go":         openapi.TreeSpeciesPine,
	"Swift":      openapi.TreeSpeciesCherry,
	"Rust":       openapi.TreeSpeciesMaple,
	"Markdown":   openapi.TreeSpeciesBirch,
	"JavaScript": openapi.TreeSpeciesGinkgo,
	"Python":     openapi.TreeSpeciesWillow,
	"Java":       openapi.TreeSpeciesCypress,
}

// allSpecies is indexed by the hash of any other language. Reordering it changes existing forests.
var allSpecies = []openapi.TreeSpecies{
	openapi.TreeSpeciesOak, openapi.TreeSpeciesPine, openapi.TreeSpeciesCherry, openapi.TreeSpeciesMaple,
	openapi.TreeSpeciesBirch, openapi.TreeSpeciesGinkgo, openapi.TreeSpeciesWillow, openapi.TreeSpeciesCypress,
}

func (c Counts) hasTree() bool {
	return c.Minutes > 0
}

func buildTrees(stats []DailyStat) []openapi.ForestTree {
	trees := []openapi.ForestTree{}
	for _, stat := range stats {
		if stat.hasTree() {
			trees = append(trees, buildTree(stat))
		}
	}
	return trees
}

func buildTree(stat DailyStat) openapi.ForestTree {
	language := findTopName(stat.ByLanguage)
	return openapi.ForestTree{
		Date:     stat.Date.ToAPI(),
		Minutes:  stat.Minutes,
		Size:     getTreeSize(stat.Minutes),
		Species:  getTreeSpecies(language),
		Season:   stat.Date.Season(),
		Language: language,
	}
}

func getTreeSize(minutes int) openapi.TreeSize {
	switch {
	case minutes < mediumTreeMinutes:
		return openapi.TreeSizeS
	case minutes < largeTreeMinutes:
		return openapi.TreeSizeM
	case minutes < extraLargeTreeMinutes:
		return openapi.TreeSizeL
	default:
		return openapi.TreeSizeXL
	}
}

func getTreeSpecies(language *string) openapi.TreeSpecies {
	if language == nil {
		return openapi.TreeSpeciesOak
	}
	if species, ok := speciesByLanguage[*language]; ok {
		return species
	}
	return allSpecies[crc32.ChecksumIEEE([]byte(*language))%uint32(len(allSpecies))]
}
