//go:build integration

package integration

import (
	"regexp"
	"runtime"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// To count goroutines, this test runs the server in the test's process, and is not parallel.
func Test1000SocketsThatConnectAndCloseLeakNoGoroutine(t *testing.T) {
	// The connection pools of PostgreSQL and Redis grow during the test.
	const maxPoolGoroutines = 20
	alice := apitest.NewServer(t).CreateUser("Alice")
	initialCount := runtime.NumGoroutine()
	sockets := make([]*apitest.Socket, 1000)
	for index := range sockets {
		sockets[index] = alice.ConnectSocket()
		sockets[index].Emit("feed:subscribe")
	}
	require.Greater(t, runtime.NumGoroutine(), initialCount+len(sockets))

	for _, socket := range sockets {
		socket.Close()
	}

	waitUntil(t, "the sockets' goroutines end", func() bool { return runtime.NumGoroutine() <= initialCount+maxPoolGoroutines })
}

func TestLogHoldsNoCredentialOrEventDataWhenStatementsFail(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.settings["LOG_LEVEL"] = "debug"
	server := d.startReplica()
	alice := d.createUser(server)
	alice.ConnectSocket()
	pairingToken := alice.CreatePairingToken()
	inviteCode := apitest.Decode[openapi.Team](alice.Post("/teams", apitest.JSON{"name": "Night Owls"})).InviteCode
	for _, table := range []string{"sign_in_codes", "devices", "push_tokens", "activity_events"} {
		d.database.rejectWrites(table)
	}

	var statuses []int
	for _, response := range []apitest.Response{
		server.Post("/auth/request", apitest.JSON{"email": testEmail}),
		server.Post("/devices", apitest.JSON{"pairingToken": pairingToken, "name": "Desktop", "os": "linux"}),
		alice.Post("/push-tokens", apitest.JSON{"token": testPushToken, "platform": "ios"}),
		alice.postEvent(openapi.EventKindEdit, "secret-session"),
		alice.Post("/teams/join", apitest.JSON{"code": inviteCode}),
		alice.Post("/subscription", apitest.JSON{"platform": "ios", "purchaseToken": "2000000123456789"}),
	} {
		statuses = append(statuses, response.Status)
	}

	require.Equal(t, []int{500, 500, 500, 500, 200, 503}, statuses)
	for _, secret := range []string{
		d.settings["JWT_SECRET"], d.readSignInCode(), alice.Token, alice.device.Token, pairingToken, inviteCode,
		testEmail, testPushToken, "2000000123456789", "secret-session", "shop",
	} {
		assert.NotRegexp(t, `\b`+regexp.QuoteMeta(secret)+`\b`, server.readOutput())
	}
}
