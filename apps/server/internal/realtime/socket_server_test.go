package realtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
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

func TestEventSentImmediatelyAfterTheConnectPacketIsHandled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.Hub.DelayAfterEachPacket(100*time.Millisecond))
	socket := server.CreateUser("Alice").ConnectSocket()

	socket.Emit("feed:subscribe")

	event, _ := socket.ReadEvent()
	assert.Equal(t, realtime.EventFeedUpdate, event)
}
