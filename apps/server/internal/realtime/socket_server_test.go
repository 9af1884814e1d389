package realtime_test

import (
	"testing"
	"time"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestReauthenticationClosesOnlySocketsWithAnExpiredToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expiredSocket := server.CreateUser("Alice").ConnectSocket()
	server.Clock.Advance(366 * 24 * time.Hour)
	bob := server.CreateUser("Bob")
	validSocket := bob.ConnectSocket()

	server.Hub.DisconnectUnauthorizedSockets(t.Context())

	expiredSocket.WaitForDisconnect()
	server.Hub.EmitResourceChange(bob.ID, openapi.ResourceTeams)
	validSocket.WaitForResourceChange(openapi.ResourceTeams)
}
