package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

func TestSessionTokenLastsAYearUnused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.SignIn(testEmail)

	server.Clock.Advance(364 * day)
	alice.Get("/me").RequireSuccess()

	server.Clock.Advance(2 * day)
	alice.Get("/me").RequireError(401, openapi.ErrorCodeUnauthorized)
}

func TestRefreshExtendsTheSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.SignIn(testEmail)
	server.Clock.Advance(300 * day)

	refreshed := apitest.Decode[openapi.SessionToken](alice.Post("/auth/refresh", nil))
	server.Clock.Advance(300 * day)
	server.RunJob(worker.PurgeJob)

	server.WithToken(refreshed.Token).Get("/me").RequireSuccess()
}

func TestSignOutRevokesEveryTokenOfThatSignInOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn(testEmail), server.SignIn(testEmail)
	refreshed := apitest.Decode[openapi.SessionToken](phone.Post("/auth/refresh", nil))

	phone.Post("/auth/sign-out", nil).RequireSuccess()

	phone.Get("/me").RequireError(401, openapi.ErrorCodeUnauthorized)
	server.WithToken(refreshed.Token).Get("/me").RequireError(401, openapi.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireSuccess()
}

func TestSignOutClosesTheSocketAndPreventsReconnecting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.SignIn(testEmail)
	socket := alice.ConnectSocket()

	alice.Post("/auth/sign-out", nil).RequireSuccess()

	socket.WaitForDisconnect()
	_, err := alice.TryConnectSocket()
	assert.ErrorContains(t, err, "unauthorized")
}
