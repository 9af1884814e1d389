package api_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestBodyOverOneMegabyteIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Post("/auth/request", apitest.JSON{"email": strings.Repeat("a", 1<<20)}).RequireError(413, openapi.ErrorCodeBodyTooLarge)
}

func TestEventFieldLengthsAreLimited(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for maxLength, withField := range map[int]func(string) eventOption{200: withSession, 40: withLanguage, 4096: withProject} {
		longest := alice.newEvent(openapi.EventKindEdit, withField(strings.Repeat("정", maxLength)))
		tooLong := alice.newEvent(openapi.EventKindEdit, withField(strings.Repeat("a", maxLength+1)))

		body := alice.device.Post("/ingest", apitest.JSON{"events": []any{longest, tooLong}}).RequireError(422, openapi.ErrorCodeInvalidEvents)

		assert.Equal(t, &[]openapi.InvalidEvent{{Index: 1, Code: "invalid_event"}}, body.InvalidEvents)
	}
}

func TestSignInAndPairingAreRateLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for path, burst := range map[string]int{"/auth/request": 500, "/auth/verify": 1000, "/devices": 500} {
		requireRateLimit(t, burst, func() apitest.Response { return server.Post(path, nil) })
	}
}

func TestJoiningIsRateLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")

	requireRateLimit(t, 100, func() apitest.Response { return alice.JoinTeam("ABCD2345") })

	bob.JoinTeam("ABCD2345").RequireError(404, openapi.ErrorCodeInvalidInviteCode)
}

func TestRequestsAreRateLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithSettings(t, map[string]string{"USER_REQUESTS_PER_SECOND": "1"})
	alice, bob := server.SignIn("alice@example.com"), server.SignIn("bob@example.com")

	requireRateLimit(t, 600, func() apitest.Response { return alice.Get("/devices") })

	bob.Get("/devices").RequireSuccess()
}

func TestIngestIsRateLimitedByEventCountPerUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithSettings(t, map[string]string{"USER_EVENTS_PER_SECOND": "1"})
	alice, bob := addCoder(server, "Alice"), addCoder(server, "Bob")
	batch := openapi.IngestRequest{Events: alice.newEvents(500, openapi.EventKindEdit)}

	requireRateLimit(t, 40, func() apitest.Response { return alice.device.Post("/ingest", batch) })

	bob.device.Post("/ingest", batch).RequireSuccess()
}

func newCoderWith10000LiveSessions(t *testing.T) coder {
	t.Helper()
	alice := newCoder(t)
	events := make([]openapi.ActivityEvent, 10_000)
	for i := range events {
		events[i] = alice.newEvent(openapi.EventKindPrompt, withSession(strconv.Itoa(i)))
	}
	for batch := range slices.Chunk(events, 500) {
		alice.device.Ingest(batch...)
	}
	return alice
}

func TestLiveSessionsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	alice := newCoderWith10000LiveSessions(t)
	batch := openapi.IngestRequest{Events: alice.newEvents(1, openapi.EventKindCommit, withSession("further"))}

	t.Run("a further session is refused", func(t *testing.T) {
		response := alice.device.Post("/ingest", batch)

		response.RequireError(429, openapi.ErrorCodeRateLimited)
		assert.Equal(t, "60", response.Header.Get("Retry-After"))
	})
	t.Run("a live session continues", func(t *testing.T) {
		assert.Equal(t, 1, alice.device.Ingest(alice.newEvent(openapi.EventKindEdit, withSession("0"))).AcceptedCount)
	})
	t.Run("the refused event counts once the sessions are idle", func(t *testing.T) {
		alice.server.Clock.Advance(10 * time.Minute)

		assert.Equal(t, 1, alice.device.Ingest(batch.Events...).AcceptedCount)
	})
}

// requireRateLimit sends until a request is refused. Limits refill in real time, so a slow run
// gets more than burst.
func requireRateLimit(t *testing.T, burst int, send func() apitest.Response) {
	t.Helper()
	allowedCount, response := 0, send()
	for ; response.Status != 429 && allowedCount < 2*burst; allowedCount++ {
		response = send()
	}
	response.RequireError(429, openapi.ErrorCodeRateLimited)
	require.GreaterOrEqual(t, allowedCount, burst)
	require.Regexp(t, `^[1-9]\d*$`, response.Header.Get("Retry-After"))
}
