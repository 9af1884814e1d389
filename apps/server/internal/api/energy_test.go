package api_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestCommitAndTwoPassedTestRunsEarn40PlusTheMinute(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.Ingest(append(alice.newEvents(2, openapi.EventKindTestPass), alice.newEvent(openapi.EventKindCommit))...)

	assert.Equal(t, 41, alice.getEnergy())
}

func TestEditEnergyIsCappedAt30PerDay(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.Ingest(alice.newEvents(500, openapi.EventKindEdit)...)

	assert.Equal(t, 30+1, alice.getEnergy())
}

func TestEditEnergyCapResetsOnTheNextDate(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.Ingest(alice.newEvents(400, openapi.EventKindEdit, withOffset(-day))...)
	alice.device.Ingest(alice.newEvents(400, openapi.EventKindEdit)...)

	assert.Equal(t, 2*(30+1), alice.getEnergy())
}

func TestEditsAddUpAcrossBatches(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.Ingest(alice.newEvents(7, openapi.EventKindEdit)...)
	alice.device.Ingest(alice.newEvents(7, openapi.EventKindEdit)...)

	assert.Equal(t, 1+1, alice.getEnergy())
}

func TestEveryKindExceptWaitingAndSessionEndMakesAMinuteActive(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for _, kind := range allEventKinds {
		alice.server.Clock.Advance(time.Minute)
		alice.ingestEvent(kind)
	}

	assert.Equal(t, 7, alice.getActivity().Today.Minutes)
}

func TestOnlyWaitingEarnsNoMinuteEnergyOrTree(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for range 60 {
		alice.ingestEvent(openapi.EventKindWaiting)
		alice.server.Clock.Advance(time.Minute)
	}
	alice.ingestEvent(openapi.EventKindSessionEnd)

	assert.Zero(t, alice.getActivity().Today.Minutes)
	assert.Zero(t, alice.getEnergy())
	assert.Empty(t, alice.getForest("2027-01").Trees)
}

func TestParallelSessionsOnTwoDevicesEarnEachMinuteOnce(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	devices := []*apitest.Device{alice.device, alice.PairDevice()}
	alice.setClock("2027-01-13T10:00:00Z")

	for range 10 {
		for i := range 4 {
			devices[i%2].Ingest(alice.newEvent(openapi.EventKindPrompt, withSession(strconv.Itoa(i))))
		}
		alice.server.Clock.Advance(time.Minute)
	}

	today := alice.getActivity().Today
	assert.Equal(t, 10, today.Minutes)
	assert.Equal(t, 10, today.Hourly[10])
	assert.Equal(t, 10, alice.getEnergy())
}

func TestCommitPostedTenTimesAtOnceCountsOnce(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	batch := apitest.JSON{"events": alice.newEvents(1, openapi.EventKindCommit)}

	actual := apitest.SendConcurrently(10, func(int) apitest.Response { return alice.device.Post("/ingest", batch) })

	assert.Equal(t, map[int]int{200: 10}, actual)
	assert.Equal(t, 1, alice.getActivity().Today.Commits)
	assert.Equal(t, 21, alice.getEnergy())
}

func TestConcurrentBatchesLoseNoEvent(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	// A first batch updates the user's row, which would serialize the requests even without the lock.
	alice.ingestEvent(openapi.EventKindPrompt)

	apitest.SendConcurrently(10, func(int) apitest.Response {
		return alice.device.Post("/ingest", apitest.JSON{"events": alice.newEvents(2, openapi.EventKindCommit)})
	})

	assert.Equal(t, 20, alice.getActivity().Today.Commits)
	assert.Equal(t, 20*20+1, alice.getEnergy())
}
