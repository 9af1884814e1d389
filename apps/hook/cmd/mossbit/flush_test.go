//go:build unix

package main

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func TestExpiredAndMalformedRecordsDoNotBlockFreshEvents(t *testing.T) {
	c := createPairedComputer(t)
	c.spoolEvents(25, time.Now().Add(-49*time.Hour))
	testutil.AppendToFile(t, c.paths.DataFile("spool.jsonl"), "not JSON\n")
	c.spoolEvents(5, time.Now())

	result := c.runMossbit("flush")

	assert.Contains(t, result.stdout, "Sent 5 events.\nDropped 25 events")
	assert.Len(t, c.server.listEvents(), 5)
	assert.Empty(t, testutil.ReadFile(t, c.paths.DataFile("spool.jsonl")))
}

func TestEventsOfConcurrentHooksArriveOnceAfterAnOutage(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(dropConnection)
	var writers sync.WaitGroup
	for range 8 {
		writers.Go(func() {
			for range 50 {
				assert.Equal(t, silentSuccess, c.sendPrompt())
			}
		})
	}
	writers.Wait()
	testutil.AppendToFile(t, c.paths.DataFile("spool.jsonl"), `{"at":"2027-01-08T0`)

	c.server.setOverride(nil)
	events := c.flushEvents()

	eventIDs := map[string]bool{}
	for _, event := range events {
		eventIDs[event.ID] = true
	}
	assert.Len(t, events, 400)
	assert.Len(t, eventIDs, 400)
}

func TestHookSpoolsAnEventWhileARequestHangs(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	c.sendPrompt()
	waitUntil(t, func() bool { return len(c.server.listIngestRequests()) > 0 })

	assert.Equal(t, silentSuccess, c.sendPrompt())
	assert.Equal(t, 2, c.countSpooledEvents())
}

func TestUploaderRetriesWithoutAnotherHookCall(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(dropConnection)
	c.sendPrompt()
	waitUntil(t, func() bool { return len(c.server.listIngestRequests()) > 0 })

	c.server.setOverride(nil)

	waitUntil(t, func() bool { return len(c.server.listEvents()) == 1 })
}

func TestManualFlushIgnoresRetryAfter(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(rejectAsRateLimited)
	c.spoolEvents(1, time.Now())
	c.runMossbit("flush")

	c.server.setOverride(nil)

	assert.Len(t, c.flushEvents(), 1)
}

func TestEventFromAFastClockArrivesAtTheServerTime(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setClockOffset(-20 * time.Minute)
	startTime := time.Now().Truncate(time.Millisecond)

	c.sendPrompt()

	eventTime := c.flushEvents()[0].At
	assert.WithinRange(t, eventTime.Add(20*time.Minute), startTime, time.Now())
}

func TestLargeSpoolIsSentInBatches(t *testing.T) {
	c := createPairedComputer(t)
	c.spoolEvents(1200, time.Now())

	assert.Len(t, c.flushEvents(), 1200)
	assert.Len(t, c.server.listIngestRequests(), 3)
}

func TestSpoolIsKeptUnlessTheServerAcceptsOrNamesTheEvents(t *testing.T) {
	c := createPairedComputer(t)
	c.spoolEvents(3, time.Now())

	for name, handler := range map[string]http.HandlerFunc{
		"captive portal":    createFixedHandler(http.StatusOK, "<html>Sign in to the network</html>"),
		"other JSON":        createFixedHandler(http.StatusOK, `{"status":"ok"}`),
		"redirect":          http.RedirectHandler("/portal", http.StatusTemporaryRedirect).ServeHTTP,
		"unauthorized":      createFixedHandler(http.StatusUnauthorized, `{"code":"unauthorized"}`),
		"422 without index": createFixedHandler(http.StatusUnprocessableEntity, `{"invalidEvents":[{"index":3}]}`),
		"rate limited":      rejectAsRateLimited,
		"bad gateway":       createFixedHandler(http.StatusBadGateway, "<html>"),
	} {
		c.server.setOverride(handler)

		assert.Equal(t, 1, c.runMossbit("flush").exitCode, name)
		assert.Equal(t, 3, c.countSpooledEvents(), name)
	}
}

func TestEventsAreNotSentToTheTargetOfARedirect(t *testing.T) {
	c, portal := createPairedComputer(t), startFakeServer(t)
	c.server.setOverride(http.RedirectHandler(portal.url+"/ingest", http.StatusTemporaryRedirect).ServeHTTP)
	c.spoolEvents(1, time.Now())

	c.runMossbit("flush")

	assert.Len(t, c.server.listIngestRequests(), 1)
	assert.Empty(t, portal.listIngestRequests())
}

func TestHookStartsNoUploaderAfterTheServerRefusedTheToken(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(createFixedHandler(http.StatusUnauthorized, `{"code":"unauthorized"}`))
	c.spoolEvents(1, time.Now())
	c.runMossbit("flush")

	c.sendPrompt()

	c.waitForUploaders()
	assert.Len(t, c.server.listIngestRequests(), 1)
}

func TestUploadsResumeAfterA401FromAProxy(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(createFixedHandler(http.StatusUnauthorized, "<html>Sign in to the network</html>"))
	c.spoolEvents(1, time.Now())
	c.runMossbit("flush")
	c.server.setOverride(nil)

	c.sendPrompt()

	waitUntil(t, func() bool { return len(c.server.listEvents()) == 2 })
}
