//go:build unix

package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func TestStatusOfAnUnpairedComputerSaysHowToPair(t *testing.T) {
	assert.Regexp(t, `not linked.*\n.*Get the command`, createComputer(t).runMossbit("status").stdout)
}

func TestStatusShowsEachToolsRegistrationAndLastEvent(t *testing.T) {
	c := createComputer(t)
	testutil.CreateDirectory(t, c.home+"/.codex")
	c.runPair()
	testutil.CreateDirectory(t, c.home+"/.cursor")
	c.sendPrompt()

	output := c.runMossbit("status").stdout

	assert.Regexp(t, `Claude Code +set up, last event 2\d{3}-`, output)
	assert.Regexp(t, `Cursor +not set up\n.*mossbit pair`, output)
	assert.Regexp(t, `Codex +set up, no recent event\n.*approve the Mossbit hooks`, output)
	assert.Regexp(t, `Gemini CLI +not installed`, output)
}

func TestStatusShowsTheSpoolSizeAndTheLastError(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(createFixedHandler(http.StatusOK, "<html>"))
	c.spoolEvents(3, time.Now())
	c.runMossbit("flush")

	output := c.runMossbit("status").stdout

	assert.Regexp(t, `Queue +3 events waiting\n.*mossbit flush`, output)
	assert.Regexp(t, `Last error .*did not come from a Mossbit server\n.*sign-in page`, output)
}

func TestStatusShowsTheMessageAndTheEndOfARateLimit(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(rejectAsRateLimited)
	c.spoolEvents(1, time.Now())
	c.runMossbit("flush")
	c.server.setOverride(nil)

	assert.Regexp(t, `Last error .*HTTP 429: too many live sessions\n +Wait until 2\d{3}-`, c.runMossbit("status").stdout)
}

func TestSuccessfulFlushClearsTheLastError(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(dropConnection)
	c.spoolEvents(1, time.Now())
	c.runMossbit("flush")

	c.server.setOverride(nil)
	c.flushEvents()

	assert.Regexp(t, `Last error +none`, c.runMossbit("status").stdout)
}

func TestStatusOfARevokedComputerSaysHowToPairAgain(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(createFixedHandler(http.StatusUnauthorized, `{"code":"unauthorized"}`))

	assert.Regexp(t, `Account +revoked.*\n.*To link it again`, c.runMossbit("status").stdout)
}

func TestStatusNamesADamagedCredentialsFile(t *testing.T) {
	c := createComputer(t)
	testutil.WriteFile(t, c.paths.DataFile("credentials.json"), `{"serverUrl"}`)

	assert.Regexp(t, `credentials.json: line 1.*\n.*Get the command`, c.runMossbit("status").stdout)
}

func TestStatusNamesAMissingServerVariable(t *testing.T) {
	c := createComputer(t)
	c.environment = append(c.environment, "MOSSBIT_DEVICE_TOKEN=token")

	assert.Contains(t, c.runMossbit("status").stdout, `MOSSBIT_SERVER_URL: invalid server address ""`)
}

func TestStatusDoesNotPrintTheDeviceToken(t *testing.T) {
	c := createPairedComputer(t)

	assert.NotContains(t, c.runMossbit("status").stdout, c.server.listDeviceTokens()[0])
}

func TestUsageErrorExitsWith1AndSuggestsTheHelp(t *testing.T) {
	c := createComputer(t)

	for _, arguments := range [][]string{{"unknown"}, {"--unknown"}, {"status", "extra"}} {
		result := c.runMossbit(arguments...)

		assert.Equal(t, 1, result.exitCode, arguments)
		assert.Regexp(t, `~/.mossbit/bin/mossbit (status )?--help`, result.stderr)
	}
}
