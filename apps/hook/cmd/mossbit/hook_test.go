//go:build unix

package main

import (
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/filelock"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func TestRegisteredCommandDeliversAnEventWithoutAManualFlush(t *testing.T) {
	c := createPairedComputer(t)

	result := c.runProgram(formatPromptPayload(c.home+"/shop"), "/bin/sh", "-c", c.readRegisteredCommand())

	assert.Equal(t, silentSuccess, result)
	waitUntil(t, func() bool { return len(c.server.listEvents()) == 1 })
}

func TestRunningUploaderDeliversLaterEvents(t *testing.T) {
	c := createPairedComputer(t)
	c.sendPrompt()
	waitUntil(t, func() bool { return c.countSpooledEvents() == 0 })

	c.sendPrompt()

	waitUntil(t, func() bool { return len(c.server.listEvents()) == 2 })
}

func TestRegisteredCommandSucceedsSilentlyWithoutTheExecutable(t *testing.T) {
	c := createPairedComputer(t)
	require.NoError(t, os.Remove(c.paths.Executable()))

	assert.Equal(t, commandResult{}, c.runProgram("{}", "/bin/sh", "-c", c.readRegisteredCommand()))
}

func TestHookSucceedsSilentlyOnAnyPayload(t *testing.T) {
	c := createPairedComputer(t)
	const shellPayloadStart = `{"hook_event_name":"PostToolUse","session_id":"s","tool_name":"Bash","tool_input":{"command":"`

	for name, payload := range map[string]string{
		"empty":          "",
		"binary":         "\x00\xff\xfe",
		"null":           "null",
		"array":          "[1]",
		"truncated":      `{"hook_event_name":"Sto`,
		"wrong types":    `{"hook_event_name":"PostToolUse","session_id":"s","cwd":{},"tool_name":"Edit","tool_input":7}`,
		"NUL in a path":  `{"hook_event_name":"Stop","session_id":"../../x","cwd":"/a\u0000b"}`,
		"nested JSON":    strings.Repeat("[", 1<<20),
		"nested command": shellPayloadStart + strings.Repeat("$(", 1<<14) + `"}}`,
	} {
		assert.Equal(t, silentSuccess, c.runHook(api.ToolClaudeCode, payload), name)
	}
}

func TestHookSucceedsSilentlyOnAnyArguments(t *testing.T) {
	c := createPairedComputer(t)

	for _, arguments := range [][]string{{}, {"hook"}, {"hook", "vim"}, {"hook", "--help"}, {"hook", "codex", "--unknown"}} {
		assert.Equal(t, silentSuccess, c.runMossbit(arguments...), arguments)
	}
}

func TestHookSucceedsSilentlyWithoutAHomeDirectory(t *testing.T) {
	c := createComputer(t)
	c.environment = []string{}

	assert.Equal(t, silentSuccess, c.sendPrompt())
}

func TestUnpairedHookWritesNothing(t *testing.T) {
	c := createComputer(t)

	assert.Equal(t, silentSuccess, c.sendPrompt())
	assert.NoDirExists(t, c.paths.DataDirectory())
}

func TestHookReturnsWhenStandardInputStaysOpen(t *testing.T) {
	c := createComputer(t)
	c.hookTimeout = time.Millisecond
	command := exec.CommandContext(t.Context(), executablePath, "hook", "codex")
	command.Env = c.buildEnvironment()
	_, err := command.StdinPipe()
	require.NoError(t, err)

	output, err := command.CombinedOutput()

	require.NoError(t, err)
	assert.Equal(t, "{}", string(output))
}

func TestEventIsKeptWhileASuspendedProcessHoldsTheSpoolLock(t *testing.T) {
	c := createPairedComputer(t)
	release, err := filelock.Acquire(c.paths.DataFile("spool.lock"), waitTimeout)
	require.NoError(t, err)

	c.sendPrompt()
	release()

	assert.Len(t, c.flushEvents(), 1)
}

func TestMegabytePayloadIsRecorded(t *testing.T) {
	c := createPairedComputer(t)

	c.runHook(api.ToolClaudeCode, `{"prompt":"`+strings.Repeat("x", 1<<20)+`","hook_event_name":"UserPromptSubmit","session_id":"s"}`)

	assert.Len(t, c.flushEvents(), 1)
}

func TestWindowsPathsOfClaudeCodeAndCursorAreOneProject(t *testing.T) {
	c := createPairedComputer(t)

	c.runHook(api.ToolClaudeCode, formatPromptPayload(`C:\Users\dev\shop`))
	c.runHook(api.ToolCursor, `{"hook_event_name":"beforeSubmitPrompt","conversation_id":"c","workspace_roots":["/c:/Users/dev/shop"]}`)

	assert.Equal(t, []string{"shop", "shop"}, listProjects(c.flushEvents()))
}

func TestCursorPayloadThatReachesBothEntriesIsOneCursorEvent(t *testing.T) {
	c := createPairedComputer(t)
	payload := readRecordedPayloads(t, api.ToolCursor, "main")[1]
	require.Contains(t, payload, "dev@example.test")

	c.runHook(api.ToolCursor, payload)
	c.runHook(api.ToolClaudeCode, payload)

	events := c.flushEvents()
	require.Len(t, events, 1)
	assert.Equal(t, api.ToolCursor, events[0].Tool)
	assert.NotContains(t, c.server.listIngestRequests()[0], "dev@example.test")
}

func TestDamagedSessionFileDoesNotStopTheSession(t *testing.T) {
	c := createPairedComputer(t)
	const sessionID = "cfb20ede-6147-46ed-8cc0-2017fbb1a16e"
	testutil.WriteFile(t, c.paths.DataFile("sessions/claude_code-"+sessionID+".json"), `{"startedAt":"20`)

	c.runHook(api.ToolClaudeCode, `{"hook_event_name":"Stop","session_id":"`+sessionID+`"}`)

	assert.Equal(t, sessionID, c.flushEvents()[0].SessionID)
}
