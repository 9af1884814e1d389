package garden_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func listDecorByPlot(garden openapi.Garden) map[int]openapi.ItemID {
	decor := map[int]openapi.ItemID{}
	for _, plot := range garden.Plots {
		if plot.DecorItemID != nil {
			decor[plot.ID] = *plot.DecorItemID
		}
	}
	return decor
}

func TestPlacingDecorTwiceMovesIt(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")

	alice.Put("/garden/plots/0/item", apitest.JSON{"itemId": "decor_bench"}).RequireSuccess()
	alice.Put("/garden/plots/7/item", apitest.JSON{"itemId": "decor_bench"}).RequireSuccess()

	assert.Equal(t, map[int]openapi.ItemID{7: "decor_bench"}, listDecorByPlot(getGarden(alice)))
}

func TestRemovingDecorEmptiesItsPlot(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.Put("/garden/plots/0/item", apitest.JSON{"itemId": "decor_bench"}).RequireSuccess()

	alice.Delete("/garden/plots/0/item").RequireSuccess()

	assert.Empty(t, listDecorByPlot(getGarden(alice)))
}

func TestPlacingASeedPlantsIt(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.AddEnergy(5)

	alice.Put("/garden/plots/9/item", apitest.JSON{"itemId": "seed_daisy"}).RequireSuccess()

	garden := getGarden(alice)
	assert.Equal(t, new(openapi.PlantKindDaisy), garden.Plots[9].PlantKind)
	assert.Equal(t, 0, garden.Energy)
}

func TestSeedPlacedWithTooLittleEnergyIsPaidFromTheNextEnergy(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.AddEnergy(1)

	planted := apitest.Decode[openapi.Garden](alice.Put("/garden/plots/9/item", apitest.JSON{"itemId": "seed_daisy"}))
	alice.AddEnergy(6)
	repaid := alice.TickGarden().Garden

	assert.Equal(t, 1, planted.PlantCount)
	assert.Equal(t, 9, planted.NextActionCost)
	assert.Equal(t, 2, repaid.Energy)
	assert.Equal(t, 5, repaid.NextActionCost)
}

func TestRefusedPlacementNamesItsCauseAndChangesNothing(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	expected := getGarden(alice)
	cases := []struct {
		plotID    string
		placement apitest.JSON
		status    int
		code      openapi.ErrorCode
	}{
		{"0", apitest.JSON{"itemId": "hat_straw"}, 400, "invalid_request"},
		{"0", apitest.JSON{"itemId": "decor_fountain"}, 403, "item_locked"},
		{"0", apitest.JSON{"itemId": "seed_lotus"}, 403, "pro_required"},
		{"0", apitest.JSON{"itemId": "decor_arcade", "fromPlotId": 1}, 404, "not_found"},
		{"24", apitest.JSON{"itemId": "decor_bench"}, 404, "not_found"},
	}
	for _, testCase := range cases {
		alice.Put("/garden/plots/"+testCase.plotID+"/item", testCase.placement).RequireError(testCase.status, testCase.code)
	}

	assert.Equal(t, expected, getGarden(alice))
}

func TestProDecorStaysAndCanBeMovedAfterExpiry(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.GrantPro()
	alice.Put("/garden/plots/0/item", apitest.JSON{"itemId": "decor_arcade"}).RequireSuccess()
	alice.ExpirePro()

	alice.Put("/garden/plots/3/item", apitest.JSON{"itemId": "decor_arcade", "fromPlotId": 0}).RequireSuccess()

	assert.Equal(t, map[int]openapi.ItemID{3: "decor_arcade"}, listDecorByPlot(getGarden(alice)))
}

func TestGardenersBuildNoProDecorAfterExpiry(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.GrantPro()
	alice.ExpirePro()
	alice.AddEnergy(5000)

	garden := alice.TickGarden().Garden

	assert.Equal(t, []openapi.ItemID{"decor_bench"}, slices.Compact(slices.Sorted(maps.Values(listDecorByPlot(garden)))))
}
