package devserver_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestDevSignInNeedsNoCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")

	session := apitest.Decode[openapi.SessionToken](server.Post("/dev/sign-in", apitest.JSON{"email": alice.Email}))

	assert.Equal(t, alice.ID, apitest.Decode[openapi.User](server.WithToken(session.Token).Get("/me")).ID)
}

func TestDevEmailsAreFilteredByRecipient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("Alice")
	server.CreateUser("Bob")

	assert.Len(t, apitest.Decode[[]mail.Message](server.Get("/dev/emails")), 2)
	assert.Len(t, apitest.Decode[[]mail.Message](server.Get("/dev/emails?to=Bob@example.com")), 1)
}

func TestDevClockSetsTheTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Post("/dev/clock", apitest.JSON{"now": "2027-06-01T09:00:00+09:00"}).RequireSuccess()

	assert.Equal(t, time.Date(2027, time.June, 1, 0, 0, 0, 0, time.UTC), server.Clock.Now())
}

func TestSimulatedCodingRunEndsWithACommit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")

	server.Post("/dev/simulations", apitest.JSON{"userId": alice.ID, "scenario": "coding_run"}).RequireSuccess()

	today := apitest.Decode[openapi.Activity](alice.Get("/activity")).Today
	assert.Equal(t, 4, today.Edits)
	assert.Equal(t, 1, today.TestsPassed)
	assert.Equal(t, 1, today.Commits)
}

func TestSimulatedWaitIsForPermission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")

	server.Post("/dev/simulations", apitest.JSON{"userId": alice.ID, "scenario": "waiting"}).RequireSuccess()

	sessions := apitest.Decode[openapi.AgentSessionList](alice.Get("/sessions")).Sessions
	assert.Equal(t, new(openapi.WaitReasonPermission), sessions[0].Reason)
}
