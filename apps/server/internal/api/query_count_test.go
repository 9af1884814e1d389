package api_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestScreensTakeAFixedNumberOfQueries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// Each count includes the one query of authentication.
	expected := map[string]int{
		"/me": 5, "/devices": 2, "/sessions": 2, "/activity": 4,
		"/days/2027-01-14": 3, "/forest/2027-01": 4, "/recaps": 3, "/summary": 6,
	}
	for _, dayCount := range []int{1, 20} {
		alice := addCoder(server, "Alice "+strconv.Itoa(dayCount))
		for i := range dayCount {
			alice.server.Clock.Advance(day)
			alice.PairDevice().IngestMinutes(15)
			alice.ingestEvent(openapi.EventKindEdit, withSession(strconv.Itoa(i)))
		}

		actual := map[string]int{}
		for path := range expected {
			actual[path] = alice.server.CountQueries(func() { alice.Get(path).RequireSuccess() })
		}

		assert.Equal(t, expected, actual, "with %d days", dayCount)
	}
}

func TestIngestQueryCountDoesNotDependOnTheBatchSize(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindPrompt)

	for _, eventCount := range []int{1, 500} {
		events := alice.newEvents(eventCount, openapi.EventKindCommit)

		assert.Equal(t, 10, alice.server.CountQueries(func() { alice.device.Ingest(events...) }))
	}
}

func TestToolUseInACountedMinuteReadsNoAggregate(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindPrompt)

	assert.Equal(t, 5, alice.server.CountQueries(func() { alice.ingestEvent(openapi.EventKindToolUse) }))
}
