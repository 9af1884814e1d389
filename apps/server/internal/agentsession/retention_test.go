package agentsession_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

const day = 24 * time.Hour

type fixture struct {
	*apitest.Server
	alice  *apitest.User
	laptop *apitest.Device
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	return fixture{Server: server, alice: alice, laptop: alice.PairDevice()}
}

func (f fixture) listIDs(t *testing.T, table string) (ids []string) {
	t.Helper()
	require.NoError(t, f.DB.Table(table).Pluck("id", &ids).Error)
	return ids
}

func TestPurgeDeletesSessionsOfEveryStateAfter30Days(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, kind := range []openapi.EventKind{openapi.EventKindPrompt, openapi.EventKindWaiting, openapi.EventKindSessionEnd} {
		event := f.NewEvent(kind)
		event.SessionID = string(kind)
		f.laptop.Ingest(event)
	}
	f.Clock.Advance(time.Second)
	f.laptop.IngestMinutes(1)
	f.Clock.Advance(30 * day)

	f.RunJob(worker.PurgeJob)

	assert.Equal(t, []string{"session-1"}, f.listIDs(t, "agent_sessions"))
}

func TestPurgeDeletesTheAlertOfAnExpiredSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.laptop.Ingest(f.NewEvent(openapi.EventKindWaiting))
	require.Len(t, f.listIDs(t, "alerts"), 1)
	f.Clock.Advance(31 * day)

	f.RunJob(worker.PurgeJob)

	assert.Empty(t, f.listIDs(t, "alerts"))
}

func TestPurgeChangesNoScreen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.GrantPro(t.Context(), f.alice.ID))
	team := f.alice.CreateTeam()
	f.laptop.IngestMinutes(20)
	f.Clock.Advance(31 * day)
	readScreens := func() (bodies []string) {
		for _, path := range []string{"/activity", "/sessions", "/days/2027-01-13", "/forest/2027-01", "/recaps", "/items", team.Path} {
			response := f.alice.Get(path)
			response.RequireSuccess()
			bodies = append(bodies, string(response.Body))
		}
		return bodies
	}
	expected := readScreens()

	f.RunJob(worker.PurgeJob)

	assert.Equal(t, expected, readScreens())
}

func TestResumedSessionKeepsItsMinutesPast30DaysFromItsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.laptop.IngestMinutes(5)
	f.Clock.Advance(20 * day)
	f.laptop.IngestMinutes(5)
	f.Clock.Advance(20 * day)

	f.RunJob(worker.PurgeJob)
	f.laptop.IngestMinutes(5)

	assert.Equal(t, 15, apitest.Decode[openapi.AgentSessionList](f.alice.Get("/sessions")).Sessions[0].ActiveMinutes)
}

func TestPurgeSkipsALockedSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.laptop.IngestMinutes(1)
	f.Clock.Advance(31 * day)
	tx := f.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT FROM agent_sessions FOR UPDATE").Error)

	f.RunJob(worker.PurgeJob)

	assert.Len(t, f.listIDs(t, "agent_sessions"), 1)
}
