package api_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestSessionSummarizesItsEvents(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.device.IngestMinutes(3)
	alice.ingestEvent(openapi.EventKindEdit)

	assert.Equal(t, []openapi.AgentSession{{
		ID: "session-1", Tool: openapi.ToolClaudeCode, Project: "shop", DeviceName: "Laptop",
		State:                 openapi.AgentSessionStateActive,
		StartedAt:             apitest.StartTime.Add(-2 * time.Minute),
		LastEventAt:           apitest.StartTime,
		ActiveMinutes:         3,
		StateChangesInSeconds: new(600),
	}}, alice.listSessions())
}

func TestWaitWithoutAReasonIsForPermission(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.ingestEvent(openapi.EventKindWaiting)

	session := alice.listSessions()[0]
	assert.Equal(t, openapi.AgentSessionStateWaiting, session.State)
	assert.Equal(t, new(openapi.WaitReasonPermission), session.Reason)
}

func TestEventAMillisecondLaterEndsTheWait(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindWaiting, withReason(openapi.WaitReasonTurnFinished))

	alice.ingestEvent(openapi.EventKindPrompt, withOffset(time.Millisecond))

	session := alice.listSessions()[0]
	assert.Equal(t, openapi.AgentSessionStateActive, session.State)
	assert.Nil(t, session.Reason)
}

func TestLateEventAddsToTheTotalsAndKeepsTheState(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindWaiting)

	alice.ingestEvent(openapi.EventKindEdit, withOffset(-time.Millisecond))

	session := alice.listSessions()[0]
	assert.Equal(t, openapi.AgentSessionStateWaiting, session.State)
	assert.Equal(t, 1, session.ActiveMinutes)
}

func TestNewerEventReopensAnEndedSession(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindSessionEnd)
	require.Equal(t, openapi.AgentSessionStateEnded, alice.listSessions()[0].State)

	alice.ingestEvent(openapi.EventKindPrompt, withOffset(time.Second))

	assert.Equal(t, openapi.AgentSessionStateActive, alice.listSessions()[0].State)
}

func TestSessionWithoutEventsBecomesIdleAndThenEnded(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindWaiting)

	for _, testCase := range []struct {
		elapsed          time.Duration
		state            openapi.AgentSessionState
		changesInSeconds *int
	}{
		{10*time.Minute - time.Millisecond, openapi.AgentSessionStateWaiting, new(1)},
		{10 * time.Minute, openapi.AgentSessionStateIdle, new(110 * 60)},
		{2 * time.Hour, openapi.AgentSessionStateEnded, nil},
	} {
		alice.server.Clock.Set(apitest.StartTime.Add(testCase.elapsed))

		session := alice.listSessions()[0]

		assert.Equal(t, testCase.state, session.State)
		assert.Equal(t, testCase.changesInSeconds, session.StateChangesInSeconds)
	}
}

func TestSessionsOfTheLast24HoursAreListedWaitingFirstThenNewestFirst(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindEdit, withSession("yesterday"), withOffset(-day))
	alice.ingestEvent(openapi.EventKindWaiting, withSession("idle"), withOffset(-time.Hour))
	alice.ingestEvent(openapi.EventKindWaiting, withSession("waiting"), withOffset(-time.Minute))
	alice.ingestEvent(openapi.EventKindEdit, withSession("active"))

	var ids []string
	for _, session := range alice.listSessions() {
		ids = append(ids, session.ID)
	}

	assert.Equal(t, []string{"waiting", "active", "idle"}, ids)
}

func TestSessionsBeyond100AreCountedButNotListed(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	events := alice.newEvents(101, openapi.EventKindCommit)
	for i := range events {
		events[i].SessionID = strconv.Itoa(i)
	}

	alice.device.Ingest(events...)

	assert.Len(t, alice.listSessions(), 100)
	assert.Equal(t, 101, alice.getActivity().Today.Commits)
}
