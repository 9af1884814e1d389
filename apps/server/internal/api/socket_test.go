package api_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

const sentinelEvent realtime.Event = "test:sentinel"

// recordSocketEvents returns the names of the events that listener receives because of action.
func recordSocketEvents(listener coder, action func()) []realtime.Event {
	socket := listener.ConnectSocket()
	action()
	listener.server.Hub.Emit(listener.ID, sentinelEvent, true)

	var events []realtime.Event
	for event, _ := socket.ReadEvent(); event != sentinelEvent; event, _ = socket.ReadEvent() {
		events = append(events, event)
	}
	return events
}

func TestFirstEventIsAnnouncedWithItsTool(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	socket := alice.ConnectSocket()

	alice.ingestEvent(openapi.EventKindSessionStart, withTool(openapi.ToolCodex))

	assert.Equal(t, openapi.ToolCodex, apitest.WaitForEvent[openapi.FirstEvent](socket, realtime.EventFirst).Tool)
	assert.True(t, getProfile(alice.User).HasActivity)
}

func TestWaitingEventCarriesTheSession(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	socket := alice.ConnectSocket()

	alice.ingestEvent(openapi.EventKindWaiting, withReason(openapi.WaitReasonTurnFinished))

	expected := alice.listSessions()[0]
	assert.Equal(t, expected, apitest.WaitForEvent[openapi.AgentSession](socket, realtime.EventSessionUpdate))
	assert.Equal(t, expected, apitest.WaitForEvent[openapi.AgentSession](socket, realtime.EventSessionWaiting))
}

func TestIngestEmitsOnlyVisibleChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for i, testCase := range []struct {
		kind     openapi.EventKind
		offset   time.Duration
		expected []realtime.Event
	}{
		{openapi.EventKindToolUse, time.Second, nil},
		{openapi.EventKindWaiting, -time.Second, nil},
		{openapi.EventKindCommit, time.Second, []realtime.Event{"resource:change"}},
		{openapi.EventKindToolUse, time.Minute, []realtime.Event{"session:update", "resource:change"}},
		{openapi.EventKindWaiting, time.Second, []realtime.Event{"session:update", "session:waiting"}},
		{openapi.EventKindSessionEnd, time.Second, []realtime.Event{"session:update"}},
	} {
		user := addCoder(server, fmt.Sprintf("User %d", i))
		user.ingestEvent(openapi.EventKindPrompt)

		actual := recordSocketEvents(user, func() { user.ingestEvent(testCase.kind, withOffset(testCase.offset)) })

		assert.Equal(t, testCase.expected, actual, "%s after %s", testCase.kind, testCase.offset)
	}
}

func TestWaitThatHasAlreadyTimedOutIsNotAnnounced(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	actual := recordSocketEvents(alice, func() { alice.ingestEvent(openapi.EventKindWaiting, withOffset(-11*time.Minute)) })

	assert.NotContains(t, actual, realtime.EventSessionWaiting)
}

func TestSocketReceivesNoEventOfAnotherUser(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	bob := addCoder(alice.server, "Bob")

	assert.Empty(t, recordSocketEvents(bob, func() { alice.ingestEvent(openapi.EventKindCommit) }))
}

func TestEmitToNoUsersReachesNobody(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	assert.Empty(t, recordSocketEvents(alice, func() { alice.server.Hub.EmitResourceChangeToUsers(nil, openapi.ResourceTeams) }))
}

func TestPairingAndRevokingEmitAResourceChange(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	socket := alice.ConnectSocket()

	desktop := alice.PairDevice()
	socket.WaitForResourceChange(openapi.ResourceDevices)

	desktop.Delete("/device").RequireSuccess()
	socket.WaitForResourceChange(openapi.ResourceDevices)
}

func TestProfileUpdateEmitsAResourceChange(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	socket := alice.ConnectSocket()

	alice.Patch("/me", apitest.JSON{"slimeColor": 3}).RequireSuccess()

	socket.WaitForResourceChange(openapi.ResourceUser)
}

func TestEventsAndSignOutReachASocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	socket := alice.server.StartReplica().WithToken(alice.Token).ConnectSocket()

	alice.ingestEvent(openapi.EventKindWaiting)
	expected := alice.listSessions()[0]
	alice.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, expected, apitest.WaitForEvent[openapi.AgentSession](socket, realtime.EventSessionWaiting))
	socket.WaitForDisconnect()
}

func TestSignInIngestReadsAndLocalSocketsWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Redis.Close()
	alice := addCoder(server, "Alice")
	socket := alice.ConnectSocket()

	alice.ingestEvent(openapi.EventKindCommit)

	socket.WaitForResourceChange(openapi.ResourceActivity)
	assert.Equal(t, 1, alice.getActivity().Today.Commits)
}
