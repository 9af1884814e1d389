package api_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var allEventKinds = []openapi.EventKind{
	openapi.EventKindEdit, openapi.EventKindCommit, openapi.EventKindTestPass, openapi.EventKindTestFail,
	openapi.EventKindPrompt, openapi.EventKindToolUse, openapi.EventKindWaiting,
	openapi.EventKindSessionStart, openapi.EventKindSessionEnd,
}

func TestAnyOrderBatchingAndRepetitionGivesTheSameResult(t *testing.T) {
	t.Parallel()
	for randomSeed, timeZone := range []string{"UTC", "Asia/Kathmandu", "America/Los_Angeles", "Pacific/Kiritimati"} {
		t.Run(fmt.Sprintf("seed %d in %s", randomSeed, timeZone), func(t *testing.T) {
			t.Parallel()
			random := rand.New(rand.NewPCG(uint64(randomSeed), 0))
			alice := newCoder(t)
			bob := addCoder(alice.server, "Bob")
			alice.setTimeZone(timeZone)
			bob.setTimeZone(timeZone)
			events := generateEvents(alice, random)

			for batch := range slices.Chunk(events, 500) {
				alice.device.Ingest(batch...)
			}
			for _, batch := range shuffleIntoBatches(events, random) {
				bob.device.Ingest(batch...)
			}

			require.GreaterOrEqual(t, alice.getActivity().BestStreak, 2)
			assert.Equal(t, alice.getActivity(), bob.getActivity())
			assert.Equal(t, alice.getForest("2027-01"), bob.getForest("2027-01"))
			assert.Equal(t, alice.listSessions(), bob.listSessions())
			assert.Equal(t, alice.getEnergy(), bob.getEnergy())
			assert.Equal(t, getLifetimeTotals(t, alice), getLifetimeTotals(t, bob))
		})
	}
}

func TestStoredRollupEqualsTheComputedOne(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 0))
	alice := newCoder(t)
	for _, batch := range shuffleIntoBatches(generateEvents(alice, random), random) {
		alice.device.Ingest(batch...)
	}
	expected := alice.getActivity()

	require.EqualValues(t, 1, alice.server.DB.Exec("DELETE FROM activity_rollups").RowsAffected)

	assert.Equal(t, expected, alice.getActivity())
}

// generateEvents returns events, oldest first, in three half hours on different dates. Many share
// a minute or an instant, and the edits of the last half hour exceed the daily cap.
func generateEvents(owner coder, random *rand.Rand) []openapi.ActivityEvent {
	kinds := append(slices.Repeat([]openapi.EventKind{openapi.EventKindEdit}, 20), allEventKinds...)
	events := make([]openapi.ActivityEvent, 900)
	for i := range events {
		age := pickRandom(random, 0, 0, 0, 24*time.Hour, 47*time.Hour) + time.Duration(random.IntN(60))*30*time.Second
		events[i] = owner.newEvent(pickRandom(random, kinds...),
			withOffset(-age),
			withSession(strconv.Itoa(random.IntN(6))),
			withTool(pickRandom(random, openapi.ToolClaudeCode, openapi.ToolCursor, openapi.ToolCodex)),
			withProject(pickRandom(random, "shop", "api", "docs")),
			withLanguage(pickRandom(random, "", "Go", "Rust")),
			withReason(pickRandom(random, openapi.WaitReasonPermission, openapi.WaitReasonTurnFinished)),
			withFiles(random.IntN(3)))
	}
	slices.SortFunc(events, func(a, b openapi.ActivityEvent) int { return a.At.Compare(b.At) })
	return events
}

// shuffleIntoBatches also repeats a third of the events.
func shuffleIntoBatches(events []openapi.ActivityEvent, random *rand.Rand) [][]openapi.ActivityEvent {
	remaining := slices.Clone(events)
	for range len(events) / 3 {
		remaining = append(remaining, pickRandom(random, events...))
	}
	random.Shuffle(len(remaining), func(i, j int) { remaining[i], remaining[j] = remaining[j], remaining[i] })

	var batches [][]openapi.ActivityEvent
	for len(remaining) > 0 {
		size := min(len(remaining), pickRandom(random, 1, 2, 7, 25, 90))
		batches, remaining = append(batches, remaining[:size]), remaining[size:]
	}
	return batches
}

func pickRandom[T any](random *rand.Rand, values ...T) T {
	return values[random.IntN(len(values))]
}

// getLifetimeTotals omits the user ID, so that two users' totals can be compared.
func getLifetimeTotals(t *testing.T, owner coder) activity.LifetimeTotals {
	t.Helper()
	totals, err := activity.GetLifetimeTotals(owner.server.DB, owner.ID)
	require.NoError(t, err)
	totals.UserID = uuid.Nil
	return totals
}
