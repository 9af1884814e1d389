//go:build integration

package integration

import (
	"maps"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestServerNamesEveryMissingSetting(t *testing.T) {
	t.Parallel()

	server := startProcess(t, nil, serverBinaryPath)

	assert.Equal(t, 1, server.waitForExit())
	for _, name := range []string{
		"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "SMTP_HOST", "S3_BUCKET",
		"APNS_PRIVATE_KEY", "FCM_PROJECT_ID", "APP_STORE_KEY_ID", "GOOGLE_PLAY_PACKAGE_NAME",
	} {
		assert.Contains(t, server.readOutput(), name)
	}
}

func TestMissingSettingOfSeveralServicesIsNamedOnce(t *testing.T) {
	t.Parallel()

	server := startProcess(t, nil, serverBinaryPath)

	server.waitForExit()
	for _, name := range []string{"APNS_TEAM_ID", "APP_STORE_BUNDLE_ID", "GOOGLE_PLAY_PACKAGE_NAME"} {
		assert.Equal(t, 1, strings.Count(server.readOutput(), name), name)
	}
}

func TestInvalidSettingIsNamedWithoutItsSecret(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)

	for name, value := range map[string]string{
		"JWT_SECRET":                       "hunter2",
		"DATABASE_URL":                     "postgres://127.0.0.1:port/mossbit?password=hunter2",
		"REDIS_URL":                        "redis://:hunter2@127.0.0.1:port",
		"APNS_PRIVATE_KEY":                 "hunter2",
		"APP_STORE_PRIVATE_KEY":            "hunter2",
		"FCM_SERVICE_ACCOUNT_JSON":         `{"type": "service_account", "private_key": "hunter2"}`,
		"GOOGLE_PLAY_SERVICE_ACCOUNT_JSON": "hunter2",
	} {
		settings := maps.Clone(d.settings)
		settings["PORT"], settings[name] = findFreePort(), value

		server := startProcess(t, settings, serverBinaryPath)

		assert.Equal(t, 1, server.waitForExit(), name)
		assert.Contains(t, server.readOutput(), name)
		assert.NotContains(t, server.readOutput(), "hunter2")
	}
}

func TestSIGTERMLetsTheBatchInProgressFinish(t *testing.T) {
	t.Parallel()
	f := createDeployment(t).createFaultFixture()
	unblockWrites := f.database.blockWrites(lateIngestTable)
	f.hook.reportPassedTestRuns(1)
	f.database.waitForBlockedWrite()

	f.server.sendSignal(syscall.SIGTERM)
	waitUntil(t, "the server refuses connections", func() bool { return !isListening(f.server.port) })
	unblockWrites()

	f.hook.waitUntilUploaded()
	assert.Zero(t, f.server.waitForExit())
	assert.Equal(t, 1, f.database.countRows(f.database.Table("activity_events")))
}

func TestSIGTERMClosesSocketsSoThatClientsReconnect(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server := d.startReplica()
	socket := d.createUser(server).ConnectSocket()

	server.sendSignal(syscall.SIGTERM)

	assert.Zero(t, server.waitForExit())
	socket.WaitForTransportClose()
}
