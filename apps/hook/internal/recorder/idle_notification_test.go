package recorder_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

const (
	promptPayload  = `{"hook_event_name":"UserPromptSubmit"}`
	toolUsePayload = `{"hook_event_name":"PostToolUse","tool_name":"Read"}`
	idlePayload    = `{"hook_event_name":"Notification","notification_type":"idle_prompt"}`
)

// recordClaudeCodePayload returns the events that payload adds to the spool, a minute after the previous one.
func (f *fixture) recordClaudeCodePayload(payload string) []api.ActivityEvent {
	f.t.Helper()
	tool, _ := agent.FindTool(string(api.ToolClaudeCode))
	f.now = f.now.Add(time.Minute)
	return f.recordObservation(tool.ParsePayload(strings.NewReader(payload)))
}

// replayClaudeCodeScenario records captured payloads, and returns the kinds of their events.
func (f *fixture) replayClaudeCodeScenario(scenario string) []api.EventKind {
	f.t.Helper()
	var kinds []api.EventKind
	for _, payload := range testutil.ReadLines(f.t, "../agent/testdata/claude_code/"+scenario+".jsonl") {
		for _, event := range f.recordClaudeCodePayload(payload) {
			kinds = append(kinds, event.Kind)
		}
	}
	return kinds
}

func TestIdleNotificationAfterAnAPIErrorIsAWait(t *testing.T) {
	kinds := createFixture(t).replayClaudeCodeScenario("rate_limit")

	assert.Equal(t, []api.EventKind{"session_start", "prompt", "waiting", "session_end"}, kinds)
}

func TestIdleNotificationInAClearedSessionIsNotAWait(t *testing.T) {
	kinds := createFixture(t).replayClaudeCodeScenario("clear")

	assert.Equal(t, []api.EventKind{"session_start", "prompt", "waiting", "session_end", "session_start", "session_end"}, kinds)
}

func TestIdleNotificationAfterAToolCallIsAWait(t *testing.T) {
	f := createFixture(t)
	f.recordClaudeCodePayload(promptPayload)
	f.recordClaudeCodePayload(toolUsePayload)

	assert.Len(t, f.recordClaudeCodePayload(idlePayload), 1)
}

func TestIdleNotificationDoesNotRepeatAFinishedTurn(t *testing.T) {
	f := createFixture(t)
	f.recordClaudeCodePayload(promptPayload)
	f.recordClaudeCodePayload(`{"hook_event_name":"Stop"}`)

	assert.Empty(t, f.recordClaudeCodePayload(idlePayload))
}

func TestIdleNotificationDoesNotReplaceAPermissionWait(t *testing.T) {
	f := createFixture(t)
	f.recordClaudeCodePayload(promptPayload)
	f.recordClaudeCodePayload(`{"hook_event_name":"Notification","notification_type":"permission_prompt"}`)

	assert.Empty(t, f.recordClaudeCodePayload(idlePayload))
}

func TestIdleNotificationWhileASubagentRunsIsNotAWait(t *testing.T) {
	f := createFixture(t)
	f.recordClaudeCodePayload(promptPayload)
	assert.Empty(t, f.recordClaudeCodePayload(`{"hook_event_name":"Stop","background_tasks":[{"type":"subagent","status":"running"}]}`))
	f.recordClaudeCodePayload(toolUsePayload)

	assert.Empty(t, f.recordClaudeCodePayload(idlePayload))
}
