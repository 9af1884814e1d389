package garden_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

func getGarden(owner *apitest.User) openapi.Garden {
	return apitest.Decode[openapi.Garden](owner.Get("/garden"))
}

func TestNewGardenHasFiveSeedsAndOneEmptyArea(t *testing.T) {
	t.Parallel()

	garden := getGarden(apitest.NewServer(t).CreateUser("Alice"))

	assert.Equal(t, 0, garden.Energy)
	assert.Equal(t, 5, garden.SeedCount)
	assert.Equal(t, openapi.FocusGrow, garden.Focus)
	assert.Equal(t, []openapi.Area{{Index: 0, Theme: "cottage"}}, garden.Areas)
	assert.Len(t, garden.Plots, 24)
	assert.Equal(t, openapi.Plot{ID: 23, X: 5, Y: 3}, garden.Plots[23])
}

func TestIngestAndReadingSpendNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	alice.PairDevice().Ingest(server.NewEvent("commit"), server.NewEvent("test_pass"), server.NewEvent("test_pass"))
	getGarden(alice)

	garden := getGarden(alice)

	assert.Equal(t, 41, garden.Energy)
	assert.Equal(t, 41, garden.EnergyToday.Earned)
	assert.Equal(t, 0, garden.EnergyToday.Spent)
}

func TestNothingWiltsInAWeekWithoutEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	for alice.TickGarden().Garden.PlantCount < 10 {
		alice.AddEnergy(10)
	}
	expected := getGarden(alice).Plots

	server.Clock.Advance(7 * 24 * time.Hour)
	server.RunJob(worker.GardenTickJob)
	actual := alice.TickGarden().Garden

	assert.Equal(t, 10, actual.PlantCount)
	assert.Equal(t, expected, actual.Plots)
}

func TestSeasonChangesAtMidnightInTheUsersTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("Alice").Patch("/me", apitest.JSON{"timeZone": "Asia/Seoul"}).RequireSuccess()
	cases := []struct {
		month         time.Month
		before, after openapi.Season
	}{
		{time.March, "winter", "spring"},
		{time.June, "spring", "summer"},
		{time.September, "summer", "autumn"},
		{time.December, "autumn", "winter"},
	}
	for _, testCase := range cases {
		midnightInSeoul := time.Date(2027, testCase.month, 1, -9, 0, 0, 0, time.UTC)

		server.Clock.Set(midnightInSeoul.Add(-time.Second))
		alice := server.SignIn("alice@example.com")
		assert.Equal(t, testCase.before, getGarden(alice).Season)

		server.Clock.Set(midnightInSeoul)
		assert.Equal(t, testCase.after, getGarden(alice).Season)
	}
}

func TestWeatherIsConstantThroughADayOfTicks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	expected := getGarden(alice).Weather

	for range 11 {
		server.Clock.Advance(time.Hour)
		alice.AddEnergy(10)

		assert.Equal(t, expected, alice.TickGarden().Garden.Weather)
	}
}

func TestFocusIsSaved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")

	alice.Patch("/garden", apitest.JSON{"focus": "harvest"}).RequireSuccess()

	assert.Equal(t, openapi.FocusHarvest, getGarden(alice).Focus)
	assert.Equal(t, openapi.FocusGrow, getGarden(bob).Focus)
}
