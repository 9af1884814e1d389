package unlock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestFirstCommitUnlocksAHatAtTheNextTick(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	socket := alice.ConnectSocket()

	alice.PairDevice().Ingest(server.NewEvent("commit"))

	assert.False(t, alice.ListItems()["hat_cap"].IsOwned)
	assert.Equal(t, []openapi.ItemID{"hat_cap"}, alice.TickGarden().UnlockedItemIds)
	assert.Empty(t, alice.TickGarden().UnlockedItemIds)
	socket.WaitForResourceChange(openapi.ResourceItems)
}

func TestUnlockedItemIsNewUntilItIsSeen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	alice.PairDevice().Ingest(server.NewEvent("commit"), server.NewEvent("test_pass"))
	alice.TickGarden()

	alice.Post("/items/seen", apitest.JSON{"itemIds": []string{}}).RequireSuccess()
	alice.Post("/items/seen", apitest.JSON{"itemIds": []string{"hat_cap", "hat_wizard"}}).RequireSuccess()

	items := alice.ListItems()
	assert.False(t, items["hat_cap"].IsNew)
	assert.True(t, items["eyes_wink"].IsNew)
}

func TestHarvestUnlocksASeedInTheSameTick(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.AddEnergy(200)

	assert.Contains(t, alice.TickGarden().UnlockedItemIds, openapi.ItemIDSeedSunflower)
}

func TestUnlockedSeedsAttractMoreCreatures(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.AddEnergy(200)
	before := alice.TickGarden().Garden.Creatures
	alice.AddEnergy(500)

	after := alice.TickGarden().Garden.Creatures

	assert.Equal(t, []openapi.Creature{{Kind: "butterfly", Count: 1}, {Kind: "bee"}, {Kind: "bird"}}, before)
	assert.Positive(t, after[1].Count)
}

func TestProgressFollowsLifetimeActivity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	laptop := alice.PairDevice()
	for _, language := range []string{"Go", "Rust", "Go"} {
		edit := server.NewEvent("edit")
		edit.Language.Set(language)
		laptop.Ingest(edit, server.NewEvent("commit"), server.NewEvent("test_pass"), server.NewEvent("test_pass"))
		laptop.IngestMinutes(90)
		server.Clock.Advance(24 * time.Hour)
	}
	server.Clock.Advance(7 * 24 * time.Hour)

	items := alice.ListItems()

	for itemID, expected := range map[openapi.ItemID]openapi.UnlockRule{
		"hat_cap":         {Metric: "commits", Progress: 1, Threshold: 1},
		"hat_builder":     {Metric: "commits", Progress: 3, Threshold: 100},
		"weapon_bug_net":  {Metric: "tests_passed", Progress: 6, Threshold: 25},
		"outfit_raincoat": {Metric: "streak", Progress: 3, Threshold: 14},
		"hat_headphones":  {Metric: "hours", Progress: 4, Threshold: 10},
		"outfit_bow_tie":  {Metric: "tools", Progress: 1, Threshold: 2},
		"eyes_glasses":    {Metric: "languages", Progress: 2, Threshold: 3},
	} {
		assert.Equal(t, &expected, items[itemID].UnlockRule, itemID)
	}
}

func TestKudosCountForTheSenderAndTheRecipient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")
	team := alice.CreateTeam(bob)

	for range 10 {
		alice.SendKudos(team, bob).RequireSuccess()
	}

	assert.Equal(t, []openapi.ItemID{"weapon_heart_wand"}, alice.TickGarden().UnlockedItemIds)
	assert.Equal(t, []openapi.ItemID{"hat_party"}, bob.TickGarden().UnlockedItemIds)
}
