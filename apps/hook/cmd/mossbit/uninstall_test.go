//go:build unix

package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func TestUninstallRestoresTheSettingsFile(t *testing.T) {
	c := createComputer(t)
	settingsPath := testutil.WriteFile(t, c.home+"/.claude/settings.json", userSettings)
	c.runPair()

	c.runMossbit("uninstall")

	assert.Equal(t, userSettings, testutil.ReadFile(t, settingsPath))
}

func TestUninstallRevokesTheDevice(t *testing.T) {
	c := createPairedComputer(t)

	c.runMossbit("uninstall")

	assert.Empty(t, c.server.listDeviceTokens())
}

func TestUninstallDeletesTheDirectoryOfTheRunningExecutable(t *testing.T) {
	c := createPairedComputer(t)

	result := c.runProgram("", c.paths.Executable(), "uninstall")

	assert.Zero(t, result.exitCode)
	assert.NoDirExists(t, c.paths.DataDirectory())
}

func TestUninstallSendsQueuedEventsFirst(t *testing.T) {
	c := createPairedComputer(t)
	c.spoolEvents(2, time.Now())

	c.runMossbit("uninstall")

	assert.Len(t, c.server.listEvents(), 2)
}

func TestOfflineUninstallSaysHowToRevokeTheDevice(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(dropConnection)

	result := c.runMossbit("uninstall")

	assert.Contains(t, result.stdout, "Remove this computer in the Mossbit app")
	assert.NoDirExists(t, c.paths.DataDirectory())
}
