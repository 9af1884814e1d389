//go:build integration

package integration

import (
	"time"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	testEmail     = "alice@example.com"
	testPushToken = "secret-push-token"
)

// testUser is a signed-in user with a push token and a paired device.
type testUser struct {
	apitest.Client
	device apitest.Client
}

func (d *deployment) createUser(server replica) testUser {
	d.t.Helper()
	server.Post("/auth/request", apitest.JSON{"email": testEmail}).RequireSuccess()
	signIn := apitest.Decode[openapi.SignInResult](
		server.Post("/auth/verify", apitest.JSON{"email": testEmail, "code": d.readSignInCode()}))
	client := server.WithToken(signIn.Token)
	client.RegisterPushToken(testPushToken)
	return testUser{Client: client, device: client.WithToken(client.RegisterDevice().DeviceToken)}
}

func (d *deployment) readSignInCode() string {
	d.t.Helper()
	return apitest.FindSignInCode(d.t, d.smtp.ListMessages(testEmail))
}

// withReplica returns a copy of u that sends its requests to server.
func (u testUser) withReplica(server replica) testUser {
	return testUser{Client: server.WithToken(u.Token), device: server.WithToken(u.device.Token)}
}

func (u testUser) postEvent(kind openapi.EventKind, sessionID string) apitest.Response {
	event := apitest.NewEventAt(kind, time.Now())
	event.SessionID = sessionID
	return u.device.Post("/ingest", openapi.IngestRequest{Events: []openapi.ActivityEvent{event}})
}

// getTotals covers a week, because a test can run across midnight.
func (u testUser) getTotals() openapi.PeriodTotals {
	return apitest.Decode[openapi.Activity](u.Get("/activity")).Last7Days
}

func (u testUser) getGarden() openapi.Garden {
	return apitest.Decode[openapi.Garden](u.Get("/garden"))
}
