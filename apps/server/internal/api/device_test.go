package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func pairDevice(server *apitest.Server, pairingToken, name string) apitest.Response {
	return server.Post("/devices", apitest.JSON{"pairingToken": pairingToken, "name": name, "os": "linux"})
}

func TestPairedDeviceIsListed(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	assert.Equal(t, []openapi.Device{{
		ID: alice.device.ID, Name: "Laptop", Os: openapi.OperatingSystemMacos,
		LastSeenAt: apitest.StartTime, CreatedAt: apitest.StartTime,
	}}, alice.listDevices())
}

func TestPairingCommandsHoldAShortToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	pairing := apitest.Decode[openapi.Pairing](server.CreateUser("Alice").Post("/devices/pairing", nil))

	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, pairing.Token)
	assert.Contains(t, pairing.Commands.Unix, pairing.Token)
	assert.Contains(t, pairing.Commands.Windows, pairing.Token)
	assert.Equal(t, 900, pairing.ExpiresInSeconds)
}

func TestPairingTokenIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.CreateUser("Alice").CreatePairingToken()

	pairDevice(server, strings.ToLower(token[:4]+"- "+token[4:]), "Desktop").RequireSuccess()
}

func TestPairingTokenWorksOnceEvenForConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.CreateUser("Alice").CreatePairingToken()

	actual := apitest.SendConcurrently(5, func(int) apitest.Response { return pairDevice(server, token, "Desktop") })

	assert.Equal(t, map[int]int{200: 1, 400: 4}, actual)
}

func TestPairingTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.CreateUser("Alice").CreatePairingToken()

	server.Clock.Advance(15 * time.Minute)

	pairDevice(server, token, "Desktop").RequireError(400, openapi.ErrorCodeInvalidPairingToken)
}

func TestPairingAdjustsAnUnusableHostName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")

	for name, expected := range map[string]string{"": "linux", strings.Repeat("é", 61): strings.Repeat("é", 60)} {
		result := apitest.Decode[openapi.PairDeviceResult](pairDevice(server, alice.CreatePairingToken(), name))

		assert.Equal(t, expected, result.Device.Name)
	}
}

func TestPairingPastTheDeviceLimitKeepsTheTokenUsable(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	for range 99 {
		alice.PairDevice()
	}
	token := alice.CreatePairingToken()

	pairDevice(alice.server, token, "Desktop").RequireError(409, openapi.ErrorCodeDeviceLimitReached)

	alice.device.Delete("/device").RequireSuccess()
	pairDevice(alice.server, token, "Desktop").RequireSuccess()
}

func TestRenamedDeviceReadsItsNewName(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	renamed := apitest.Decode[openapi.Device](alice.Patch("/devices/"+alice.device.ID.String(), apitest.JSON{"name": " Work Mac "}))

	assert.Equal(t, "Work Mac", renamed.Name)
	assert.Equal(t, renamed, apitest.Decode[openapi.Device](alice.device.Get("/device")))
}

func TestBlankDeviceNameIsRefused(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.Patch("/devices/"+alice.device.ID.String(), apitest.JSON{"name": "  "}).RequireError(400, openapi.ErrorCodeInvalidDeviceName)
}

func TestRevokedDeviceCannotIngestButItsActivityStays(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	alice.ingestEvent(openapi.EventKindCommit)

	alice.Delete("/devices/" + alice.device.ID.String()).RequireSuccess()

	alice.device.Post("/ingest", apitest.JSON{"events": alice.newEvents(1, openapi.EventKindCommit)}).
		RequireError(401, openapi.ErrorCodeUnauthorized)
	assert.Empty(t, alice.listDevices())
	assert.Equal(t, 1, alice.getActivity().Today.Commits)
}

func TestAnotherUsersDeviceCannotBeChanged(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	bob, path := alice.server.CreateUser("Bob"), "/devices/"+alice.device.ID.String()

	bob.Patch(path, apitest.JSON{"name": "Mine"}).RequireError(404, openapi.ErrorCodeNotFound)
	bob.Delete(path).RequireError(404, openapi.ErrorCodeNotFound)
}

func TestLastSeenTimeIsWrittenAtMostOnceAMinute(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.server.Clock.Advance(time.Minute)
	alice.ingestEvent(openapi.EventKindEdit)
	alice.server.Clock.Advance(59 * time.Second)
	alice.ingestEvent(openapi.EventKindEdit)

	assert.Equal(t, apitest.StartTime.Add(time.Minute), alice.listDevices()[0].LastSeenAt)
}
