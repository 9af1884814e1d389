package api_test

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

// newRawEvent returns a valid event in which one field is replaced.
func newRawEvent(field string, value any) apitest.JSON {
	event := apitest.JSON{
		"id": uuid.New(), "sessionId": "session-1", "tool": "codex", "kind": "edit",
		"project": "shop", "files": 1, "at": apitest.StartTime,
	}
	event[field] = value
	return event
}

func TestDuplicatesWithinAndAcrossBatchesAreIgnored(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	events := alice.newEvents(2, openapi.EventKindCommit)
	alice.device.Ingest(events[0])

	result := alice.device.Ingest(events[0], events[1], events[1])

	assert.Equal(t, openapi.IngestResult{AcceptedCount: 1, DuplicateCount: 2}, result)
	assert.Equal(t, 2, alice.getActivity().Today.Commits)
}

func TestEventIDsAreUniquePerUser(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	bob := addCoder(alice.server, "Bob")
	event := alice.newEvent(openapi.EventKindCommit)

	alice.device.Ingest(event)
	bob.device.Ingest(event)

	assert.Equal(t, 1, alice.getActivity().Today.Commits)
	assert.Equal(t, 1, bob.getActivity().Today.Commits)
}

func TestBatchOfAnAccountDeletedAfterAuthenticationIsRefused(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	sender, err := alice.server.Devices.Authenticate(t.Context(), alice.device.Token)
	require.NoError(t, err)
	alice.Delete("/me").RequireSuccess()

	_, err = alice.server.Ingest.Ingest(t.Context(), sender, openapi.IngestRequest{Events: alice.newEvents(1, openapi.EventKindEdit)})

	assert.ErrorIs(t, err, user.ErrNotFound)
}

func TestInvalidBatchStoresNothingAndNamesEachInvalidEvent(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	body := alice.device.Post("/ingest", apitest.JSON{"events": []any{
		newRawEvent("at", apitest.StartTime.Add(-49*time.Hour)),
		newRawEvent("kind", "commit"),
		newRawEvent("kind", "deploy"),
		newRawEvent("at", apitest.StartTime.Add(6*time.Minute)),
		newRawEvent("id", "42"),
	}}).RequireError(422, openapi.ErrorCodeInvalidEvents)

	assert.Equal(t, &[]openapi.InvalidEvent{
		{Index: 0, Code: openapi.InvalidEventCodeEventTooOld},
		{Index: 2, Code: openapi.InvalidEventCodeInvalidEvent},
		{Index: 3, Code: openapi.InvalidEventCodeEventInFuture},
		{Index: 4, Code: openapi.InvalidEventCodeInvalidEvent},
	}, body.InvalidEvents)
	assert.Zero(t, alice.getActivity().Today.Commits)
}

func TestMalformedEventIsNamedByItsIndex(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for _, event := range []any{
		nil,
		"edit",
		apitest.JSON{},
		newRawEvent("tool", "vim"),
		newRawEvent("sessionId", ""),
		newRawEvent("files", -1),
		newRawEvent("files", 1.5),
		newRawEvent("files", 10_001),
		newRawEvent("at", "yesterday"),
		newRawEvent("at", "2027-02-30T12:00:00Z"),
		newRawEvent("language", strings.Repeat("x", 41)),
	} {
		body := alice.device.Post("/ingest", apitest.JSON{"events": []any{newRawEvent("files", 10_000), event}}).
			RequireError(422, openapi.ErrorCodeInvalidEvents)

		assert.Equal(t, &[]openapi.InvalidEvent{{Index: 1, Code: openapi.InvalidEventCodeInvalidEvent}}, body.InvalidEvents, event)
	}
}

func TestEventTimeRangeIs48HoursBackTo5MinutesAhead(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for offset, expectedStatus := range map[time.Duration]int{
		-48*time.Hour - time.Second: 422,
		-48 * time.Hour:             200,
		5 * time.Minute:             200,
		5*time.Minute + time.Second: 422,
	} {
		response := alice.device.Post("/ingest", apitest.JSON{"events": alice.newEvents(1, openapi.EventKindEdit, withOffset(offset))})

		assert.Equal(t, expectedStatus, response.Status, offset)
	}
}

func TestBatchHolds1To500Events(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for _, eventCount := range []int{0, 501} {
		alice.device.Post("/ingest", apitest.JSON{"events": alice.newEvents(eventCount, openapi.EventKindEdit)}).
			RequireError(400, openapi.ErrorCodeInvalidRequest)
	}
}

func TestSentAtCorrectsAClockThatIsOverAMinuteOff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for skew, expectedOffset := range map[time.Duration]time.Duration{20 * time.Minute: 0, -3 * day: 0, time.Minute: time.Minute} {
		alice := addCoder(server, "Alice "+skew.String())

		alice.device.Post("/ingest", apitest.JSON{
			"sentAt": apitest.StartTime.Add(skew),
			"events": alice.newEvents(1, openapi.EventKindEdit, withOffset(skew)),
		}).RequireSuccess()

		assert.Equal(t, apitest.StartTime.Add(expectedOffset), alice.listSessions()[0].LastEventAt, skew)
	}
}

func TestSentAtCorrectsAClockThatIsCenturiesOff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, year := range []int{1, 9999} {
		alice := addCoder(server, "Alice "+strconv.Itoa(year))
		sentAt := time.Date(year, time.June, 1, 0, 0, 0, 0, time.UTC)
		events := alice.newEvents(1, openapi.EventKindEdit)
		events[0].At = sentAt.Add(-time.Hour)

		alice.device.Post("/ingest", apitest.JSON{"sentAt": sentAt, "events": events}).RequireSuccess()

		assert.Equal(t, apitest.StartTime.Add(-time.Hour), alice.listSessions()[0].LastEventAt, year)
	}
}

func TestProjectIsNormalizedAndCutTo80Characters(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	name := strings.Repeat("정", 100)

	alice.ingestEvent(openapi.EventKindEdit, withProject(name))
	alice.ingestEvent(openapi.EventKindEdit, withProject(norm.NFD.String(name)), withOffset(-time.Minute))

	assert.Equal(t, openapi.CountsByName{strings.Repeat("정", 80): 2}, alice.getActivity().Today.ByProject)
}

func TestEventTextWithNULAndSQLSyntaxIsStoredAsText(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	const input = "a\x00'); --?@b"

	alice.ingestEvent(openapi.EventKindEdit, withSession(input), withProject(input), withLanguage(input))

	today := alice.getActivity().Today
	assert.Equal(t, openapi.CountsByName{"a'); --?@b": 1}, today.ByProject)
	assert.Equal(t, openapi.CountsByName{"a'); --?@b": 1}, today.ByLanguage)
}

func TestProjectsBeyond50ADayCountAsOther(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for i := range 53 {
		alice.server.Clock.Advance(time.Minute)
		alice.ingestEvent(openapi.EventKindEdit, withProject(strconv.Itoa(i)))
	}

	byProject := alice.getActivity().Today.ByProject
	assert.Len(t, byProject, 51)
	assert.Equal(t, 3, byProject[""])
}

func TestLanguagesBeyond50ADayCountOnlyAsEdits(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for i := range 53 {
		alice.ingestEvent(openapi.EventKindEdit, withLanguage(strconv.Itoa(i)))
	}

	today := alice.getActivity().Today
	assert.Len(t, today.ByLanguage, 50)
	assert.Equal(t, 53, today.Edits)
}

func TestPurgeDeletesRawEventsAfter30DaysAndKeepsTheirTotals(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestMinutesUntil("2027-01-01T12:00:00Z", 20)
	alice.ingestMinutesUntil("2027-01-02T12:00:00Z", 5)
	alice.setClock("2027-01-31T13:00:00Z")

	alice.server.RunJob(worker.PurgeJob)

	assert.Equal(t, 5, countRows(t, alice.server, "activity_events"))
	assert.Zero(t, countRows(t, alice.server, "active_minutes"))
	assert.Equal(t, 20, alice.getDay("2027-01-01").Minutes)
}

func TestPurgeKeepsTheMinutesThatALateEventCanStillFallInto(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindEdit)
	alice.server.Clock.Advance(48 * time.Hour)

	alice.server.RunJob(worker.PurgeJob)
	alice.ingestEvent(openapi.EventKindEdit, withOffset(-48*time.Hour))

	assert.Equal(t, 1, alice.getDay("2027-01-13").Minutes)
}

func TestPurgeDeletesExpiredCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("Alice").CreatePairingToken()
	server.Clock.Advance(366 * day)

	server.RunJob(worker.PurgeJob)

	for _, table := range []string{"sign_in_codes", "auth_sessions", "pairing_tokens"} {
		assert.Zero(t, countRows(t, server, table), table)
	}
}
