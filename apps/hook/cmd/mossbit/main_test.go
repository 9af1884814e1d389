//go:build unix

// The tests of this package run the program as a process, each in its own home directory.
package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/cli"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
	"github.com/mossbit/mossbit/apps/hook/internal/upload"
)

const (
	// waitTimeout only ends a test that would otherwise hang.
	waitTimeout  = 2 * time.Minute
	pollInterval = 5 * time.Millisecond
	// hookTimeoutVariable passes computer.hookTimeout to the test binary that acts as the program.
	hookTimeoutVariable = "TEST_HOOK_TIMEOUT"
)

var executablePath string

// TestMain makes a copy of the test binary that acts as the program. Unlike a separate `go build`,
// this lets any change to the program invalidate cached test results.
func TestMain(m *testing.M) {
	const programName = "mossbit"
	if filepath.Base(os.Args[0]) == programName {
		timeout, err := time.ParseDuration(os.Getenv(hookTimeoutVariable))
		if err != nil {
			log.Fatal(err)
		}
		os.Exit(cli.Run("1.2.3", timeout))
	}

	outputDirectory, err := os.MkdirTemp("", "mossbit-test-")
	if err != nil {
		log.Fatal(err)
	}
	executablePath = filepath.Join(outputDirectory, programName)
	if err := copyTestBinary(executablePath); err != nil {
		log.Fatal(err)
	}
	m.Run()
	if err := os.RemoveAll(outputDirectory); err != nil {
		log.Fatal(err)
	}
}

func copyTestBinary(outputPath string) error {
	content, err := os.ReadFile(os.Args[0])
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, content, 0o700)
}

type commandResult struct {
	stdout, stderr string
	exitCode       int
}

// silentSuccess is the only result that `mossbit hook` may have.
var silentSuccess = commandResult{stdout: "{}"}

// computer is a home directory with Claude Code installed, and a cleared environment.
type computer struct {
	t           *testing.T
	home        string
	paths       config.Paths
	environment []string
	server      *fakeServer
	// hookTimeout is waitTimeout by default, so that a call on a busy machine does not drop its event.
	hookTimeout time.Duration
	// Every process inherits exitWriter, detached uploaders included. exitReader reaches EOF once all have exited.
	exitReader, exitWriter *os.File
}

func createComputer(t *testing.T) *computer {
	t.Helper()
	home := testutil.CreateTempDirectory(t) + "/O'Neil 김"
	testutil.CreateDirectory(t, home+"/.claude")
	exitReader, exitWriter, err := os.Pipe()
	require.NoError(t, err)
	c := &computer{
		t: t, home: home, paths: config.Paths{HomeDirectory: home}, environment: []string{"HOME=" + home},
		server: startFakeServer(t), hookTimeout: waitTimeout, exitReader: exitReader, exitWriter: exitWriter,
	}
	t.Cleanup(func() {
		defer exitReader.Close()
		c.stopUploaders()
	})
	return c
}

func createPairedComputer(t *testing.T) *computer {
	t.Helper()
	c := createComputer(t)
	result := c.runPair()
	require.Zero(t, result.exitCode, result.stderr)
	return c
}

// buildEnvironment keeps a binary built with -cover or -race from printing a warning or sleeping at exit.
func (c *computer) buildEnvironment() []string {
	return append([]string{
		"GOCOVERDIR=" + os.Getenv("GOCOVERDIR"), "GORACE=atexit_sleep_ms=0", hookTimeoutVariable + "=" + c.hookTimeout.String(),
	}, c.environment...)
}

func (c *computer) runProgram(input, program string, arguments ...string) commandResult {
	var stdout, stderr bytes.Buffer
	command := exec.CommandContext(c.t.Context(), program, arguments...)
	command.Env, command.Dir, command.ExtraFiles = c.buildEnvironment(), c.home, []*os.File{c.exitWriter}
	command.Stdin, command.Stdout, command.Stderr = strings.NewReader(input), &stdout, &stderr
	_ = command.Run() // The exit code is -1 if the program did not start.
	return commandResult{stdout: stdout.String(), stderr: stderr.String(), exitCode: command.ProcessState.ExitCode()}
}

func (c *computer) runMossbit(arguments ...string) commandResult {
	return c.runProgram("", executablePath, arguments...)
}

func (c *computer) runPair() commandResult {
	return c.runMossbit("pair", "--server", c.server.url, c.server.createPairingToken())
}

func (c *computer) runHook(tool api.Tool, payload string) commandResult {
	return c.runProgram(payload, executablePath, "hook", string(tool))
}

func (c *computer) sendPrompt() commandResult {
	return c.runHook(api.ToolClaudeCode, formatPromptPayload(c.home+"/shop"))
}

// flushEvents runs `mossbit flush`, and returns every event that the server has received.
func (c *computer) flushEvents() []api.ActivityEvent {
	c.t.Helper()
	result := c.runMossbit("flush")
	require.Zero(c.t, result.exitCode, result.stderr)
	return c.server.listEvents()
}

// spoolEvents queues events without starting an uploader.
func (c *computer) spoolEvents(count int, at time.Time) {
	c.t.Helper()
	events := make([]api.ActivityEvent, count)
	for index := range events {
		events[index] = api.ActivityEvent{ID: uuid.NewString(), Kind: api.EventKindPrompt, At: at}
	}
	testutil.CreateDirectory(c.t, c.paths.DataDirectory())
	require.NoError(c.t, spool.New(c.paths).Append(events))
}

func (c *computer) countSpooledEvents() int {
	c.t.Helper()
	count, err := spool.New(c.paths).CountEvents()
	require.NoError(c.t, err)
	return count
}

// readRegisteredCommand returns the command that Claude Code runs for a prompt.
func (c *computer) readRegisteredCommand() string {
	c.t.Helper()
	var settings struct {
		Hooks map[string][]struct{ Hooks []struct{ Command string } }
	}
	require.NoError(c.t, json.Unmarshal([]byte(testutil.ReadFile(c.t, c.home+"/.claude/settings.json")), &settings))
	return settings.Hooks["UserPromptSubmit"][0].Hooks[0].Command
}

// waitForUploaders waits until every background uploader has exited. No program can be run afterwards.
func (c *computer) waitForUploaders() {
	c.t.Helper()
	_ = c.exitWriter.Close() // It is already closed on a second call.
	require.NoError(c.t, c.exitReader.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, err := io.ReadAll(c.exitReader)
	require.NoError(c.t, err)
}

// stopUploaders deletes the spool, which ends every background uploader.
func (c *computer) stopUploaders() {
	testutil.CreateDirectory(c.t, c.paths.DataDirectory())
	require.NoError(c.t, upload.DiscardEvents(c.paths))
	c.waitForUploaders()
}

func formatPromptPayload(directory string) string {
	return fmt.Sprintf(`{"hook_event_name":"UserPromptSubmit","session_id":"session","cwd":%q}`, directory)
}

func readRecordedPayloads(t *testing.T, tool api.Tool, scenario string) []string {
	t.Helper()
	return testutil.ReadLines(t, fmt.Sprintf("../../internal/agent/testdata/%s/%s.jsonl", tool, scenario))
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval)
}

func listProjects(events []api.ActivityEvent) []string {
	var projects []string
	for _, event := range events {
		projects = append(projects, event.Project)
	}
	return projects
}
