package garden_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

func TestFirstCommitIsSpentOnAPlanting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	alice.TickGarden()
	alice.PairDevice().Ingest(server.NewEvent("commit"))

	result := alice.TickGarden()

	assert.Equal(t, openapi.GardenAction{Kind: "plant", Plot: openapi.Plot{
		PlantKind: new(openapi.PlantKindTulip), Progress: &openapi.PlantProgress{RequiredWateringCount: 1},
	}}, result.Actions[0])
	assert.Equal(t, 21, result.Garden.EnergyToday.Spent)
}

func TestTickStoresTheGardenThatItReturns(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")

	for _, energy := range []int{21, 300, 5000} {
		alice.AddEnergy(energy)
		expected := alice.TickGarden().Garden

		assert.Equal(t, expected, getGarden(alice))
	}
}

func TestConcurrentTicksSpendOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	laptop := alice.PairDevice()
	alice.AddEnergy(1000)

	var spent atomic.Int64
	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { spent.Add(int64(alice.TickGarden().Summary.EnergySpent)) })
		requests.Go(func() { server.RunJob(worker.GardenTickJob) })
		requests.Go(func() { laptop.Ingest(server.NewEvent("commit")) })
	}
	requests.Wait()

	last := alice.TickGarden()
	assert.Equal(t, 1201, int(spent.Load())+last.Summary.EnergySpent+last.Garden.Energy)
}

func TestLargeTickRunsNoMoreStatementsThanASmallOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, energy := range map[string]int{"Alice": 500, "Bob": 100_000} {
		owner := server.CreateUser(name)
		owner.AddEnergy(energy)

		statementCount := server.CountQueries(func() { assert.Len(t, owner.TickGarden().Actions, 100) })

		assert.Equal(t, 13, statementCount, "%d energy", energy)
	}
}

func TestScheduledTickEmitsItsActions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	socket := alice.ConnectSocket()
	alice.AddEnergy(10)

	server.RunJob(worker.GardenTickJob)

	emitted := apitest.WaitForEvent[openapi.GardenActionList](socket, realtime.EventGardenActions)
	assert.Len(t, emitted.Actions, 2)
	assert.Equal(t, emitted.Actions, alice.TickGarden().Actions)
}

func TestScheduledTickSkipsAGardenThatCannotAffordItsNextAction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")
	alice.AddEnergy(4)
	bob.AddEnergy(5)
	server.Clock.Advance(15 * time.Minute)

	server.RunJob(worker.GardenTickJob)

	assert.Equal(t, apitest.StartTime, getGarden(alice).LastTickAt)
	assert.Equal(t, server.Clock.Now(), getGarden(bob).LastTickAt)
}

func TestScheduledTicksAreReportedOnceByTheNextRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	for range 2 {
		alice.AddEnergy(11)
		server.Clock.Advance(15 * time.Minute)
		server.RunJob(worker.GardenTickJob)
	}

	first, second := alice.TickGarden(), alice.TickGarden()

	assert.Equal(t, openapi.TickSummary{
		ElapsedSeconds: 1800, EnergyEarned: 22, EnergySpent: 21,
		ActionCounts: openapi.ActionCounts{Plant: 3, Water: 3}, PreviousSproutLevel: 1,
	}, first.Summary)
	assert.Equal(t, openapi.TickSummary{PreviousSproutLevel: 1}, second.Summary)
	assert.Empty(t, second.Actions)
}

func TestNewSproutLevelReachesTheSlimeAndTheNextSummary(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	socket := alice.ConnectSocket()
	alice.AddEnergy(150)

	server.RunJob(worker.GardenTickJob)

	socket.WaitForResourceChange(openapi.ResourceUser)
	assert.Equal(t, 2, apitest.Decode[openapi.User](alice.Get("/me")).Slime.SproutLevel)
	assert.Equal(t, 1, alice.TickGarden().Summary.PreviousSproutLevel)
	assert.Equal(t, 2, alice.TickGarden().Summary.PreviousSproutLevel)
}
