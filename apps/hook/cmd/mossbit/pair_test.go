//go:build unix

package main

import (
	"io/fs"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

const userSettings = `// My settings
{
    "hooks": {
        "Stop": [
            {"hooks": [{"type": "command", "command": "say done"}]} // Speaks.
        ]
    },
    "model": "opus"
}
`

func TestPairRegistersInstalledToolsAndPrintsTheNextSteps(t *testing.T) {
	c := createComputer(t)
	testutil.CreateDirectory(t, c.home+"/.codex")

	result := c.runMossbit("pair", "--name", "Laptop", "--server", c.server.url+"/", c.server.createPairingToken())

	assert.Equal(t, commandResult{stdout: `Linked this computer to Mossbit as "Laptop".

  Claude Code  hooks added to ~/.claude/settings.json
  Cursor       not installed
  Codex        hooks added to ~/.codex/hooks.json
               Start Codex and approve the Mossbit hooks when it asks. Until then, it skips them.
  Gemini CLI   not installed

Now restart your coding tool and send it a prompt. Your garden grows from there.

To check on Mossbit:  ~/.mossbit/bin/mossbit status
To remove it:         ~/.mossbit/bin/mossbit uninstall
`}, result)
	assert.NoDirExists(t, c.home+"/.gemini")
}

func TestFilesArePrivateToTheUser(t *testing.T) {
	c := createPairedComputer(t)

	for path, expected := range map[string]fs.FileMode{c.paths.DataDirectory(): 0o700, c.paths.DataFile("credentials.json"): 0o600} {
		info, err := os.Stat(path)

		require.NoError(t, err)
		assert.Equal(t, expected, info.Mode().Perm(), path)
	}
}

func TestPairSkipsUnparsableSettingsAndSetsUpOtherTools(t *testing.T) {
	c := createComputer(t)
	content := strings.Replace(userSettings, `"hooks":`, `"hooks"`, 1)
	settingsPath := testutil.WriteFile(t, c.home+"/.claude/settings.json", content)
	testutil.CreateDirectory(t, c.home+"/.gemini")

	result := c.runPair()

	assert.Equal(t, 1, result.exitCode)
	assert.Contains(t, result.stdout, settingsPath+": line 3")
	assert.Equal(t, content, testutil.ReadFile(t, settingsPath))
	assert.FileExists(t, c.home+"/.gemini/settings.json")
}

func TestPairingTwiceOverASymbolicLinkLeavesOneEntryPerEvent(t *testing.T) {
	c := createComputer(t)
	targetPath := testutil.WriteFile(t, c.home+"/dotfiles/claude.json", userSettings)
	require.NoError(t, os.Symlink("../dotfiles/claude.json", c.home+"/.claude/settings.json"))

	c.runPair()
	c.runPair()

	linkTarget, err := os.Readlink(c.home + "/.claude/settings.json")
	require.NoError(t, err)
	assert.Equal(t, "../dotfiles/claude.json", linkTarget)
	content := testutil.ReadFile(t, targetPath)
	assert.Equal(t, 7, strings.Count(content, "hook claude_code"))
	assert.Regexp(t, `(?s)^// My settings\n.*"say done"}]}, // Speaks\.\n.*"model": "opus"\n}\n$`, content)
}

func TestPairingAgainEmptiesTheSpool(t *testing.T) {
	c := createPairedComputer(t)
	c.spoolEvents(2, time.Now())

	result := c.runPair()

	assert.Contains(t, result.stdout, "Discarded 2 events")
	assert.Empty(t, c.flushEvents())
}

func TestPairingAgainReplacesTheDevice(t *testing.T) {
	c := createPairedComputer(t)
	previousTokens := c.server.listDeviceTokens()

	c.runPair()

	assert.Len(t, c.server.listDeviceTokens(), 1)
	assert.NotEqual(t, previousTokens, c.server.listDeviceTokens())
}

func TestUsedCodeOnAPairedComputerUpgradesInPlace(t *testing.T) {
	c := createPairedComputer(t)
	c.spoolEvents(2, time.Now())
	testutil.WriteFile(t, c.paths.Executable(), "an older version")

	result := c.runMossbit("pair", "--server", c.server.url, "USED-CODE")

	assert.Zero(t, result.exitCode)
	assert.Equal(t, "mossbit version 1.2.3\n", c.runProgram("", c.paths.Executable(), "--version").stdout)
	assert.Len(t, c.flushEvents(), 2)
}

func TestInvalidCodeRegistersNothingAndSaysWhereToGetAnother(t *testing.T) {
	c := createComputer(t)

	result := c.runMossbit("pair", "--server", c.server.url, "WRONG-CODE")

	assert.Equal(t, 1, result.exitCode)
	assert.Contains(t, result.stderr, "Get a new command in the Mossbit app")
	assert.NoFileExists(t, c.home+"/.claude/settings.json")
}

func TestPairWithoutACodeSetsUpAToolInstalledLater(t *testing.T) {
	c := createPairedComputer(t)
	testutil.CreateDirectory(t, c.home+"/.cursor")

	c.runMossbit("pair")

	assert.Contains(t, testutil.ReadFile(t, c.home+"/.cursor/hooks.json"), "hook cursor")
}

func TestPairWithoutACodeNamesAMistypedDeviceToken(t *testing.T) {
	c := createComputer(t)
	c.environment = append(c.environment, "MOSSBIT_SERVER_URL="+c.server.url, "MOSSBIT_DEVICE_TOKEN=mistyped")

	assert.Contains(t, c.runMossbit("pair").stderr, "MOSSBIT_DEVICE_TOKEN is mistyped or revoked")
}

func TestPairWithoutACodeWorksOffline(t *testing.T) {
	c := createPairedComputer(t)
	c.server.setOverride(dropConnection)

	assert.Zero(t, c.runMossbit("pair").exitCode)
}

func TestRebuiltContainerReportsWithoutANewDevice(t *testing.T) {
	host := createComputer(t)
	variables := host.runMossbit("pair", "--container", "--server", host.server.url, host.server.createPairingToken()).stdout

	for range 2 {
		container := createComputer(t)
		container.server = host.server
		container.environment = append(container.environment, strings.Fields(variables)...)
		container.runPair()
		container.sendPrompt()
		container.flushEvents()
	}

	assert.Len(t, host.server.listEvents(), 2)
	assert.Len(t, host.server.listDeviceTokens(), 1)
}
