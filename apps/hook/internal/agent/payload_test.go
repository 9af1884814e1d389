package agent

import (
	"cmp"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func readPayloads(t *testing.T, tool Tool, scenario string) []string {
	t.Helper()
	return testutil.ReadLines(t, filepath.Join("testdata", string(tool.ID), scenario+".jsonl"))
}

func parsePayload(tool Tool, payload string) Observation {
	return tool.ParsePayload(strings.NewReader(payload))
}

// describeEvents lists the kind of each event among payloads, or its reason if it is a wait.
// It leaves out idle notifications, whose effect depends on the session's state.
func describeEvents(tool Tool, payloads []string) string {
	var descriptions []string
	for _, payload := range payloads {
		if observation := parsePayload(tool, payload); observation.Kind != "" && !observation.IsIdleNotification {
			descriptions = append(descriptions, cmp.Or(string(observation.WaitReason), string(observation.Kind)))
		}
	}
	return strings.Join(descriptions, " ")
}

// describeScenario is describeEvents for a file in testdata, without the tool_use events.
func describeScenario(t *testing.T, tool Tool, scenario string) string {
	t.Helper()
	payloads := readPayloads(t, tool, scenario)
	transcriptPattern := regexp.MustCompile(`/home/dev/\.codex/sessions/[^"]+`)
	for index, payload := range payloads {
		payloads[index] = transcriptPattern.ReplaceAllString(payload, "testdata/codex/transcript.jsonl")
	}
	return strings.ReplaceAll(describeEvents(tool, payloads), " tool_use", "")
}

func TestMainScenarioGivesTheSameEventsInEveryTool(t *testing.T) {
	const expected = "session_start prompt tool_use edit edit test_pass test_fail tool_use tool_use turn_finished session_end"
	for _, tool := range ListTools() {
		assert.Equal(t, expected, describeEvents(tool, readPayloads(t, tool, "main")), tool.Name)
	}
}

func TestRecordedScenariosGiveTheirEvents(t *testing.T) {
	const subagentEvents = "session_start prompt edit test_fail turn_finished session_end"
	for _, testCase := range []struct {
		tool               Tool
		scenario, expected string
	}{
		{claudeCode, "edge", "session_start prompt edit test_fail test_fail test_fail test_pass turn_finished session_end"},
		{geminiCLI, "edge", "session_start prompt edit test_fail test_fail test_fail test_pass turn_finished session_end"},
		{codex, "edge", "session_start prompt edit test_fail test_fail test_fail test_pass test_fail edit edit turn_finished session_end"},
		{cursor, "edge", "prompt prompt edit edit test_pass test_pass"},
		{claudeCode, "subagent", subagentEvents},
		{geminiCLI, "subagent", subagentEvents},
		{codex, "subagent", subagentEvents},
		{codex, "ephemeral", "session_start prompt edit edit test_pass test_fail turn_finished session_end"},
		{claudeCode, "interactive", "session_start prompt permission test_fail turn_finished prompt permission turn_finished " +
			"prompt prompt turn_finished session_end session_start session_end"},
		{geminiCLI, "interactive", "session_start prompt permission test_fail turn_finished prompt permission turn_finished " +
			"prompt permission session_end session_start session_end session_end session_end"},
		{codex, "interactive", "session_start prompt permission test_fail turn_finished prompt permission prompt permission turn_finished"},
	} {
		actual := describeScenario(t, testCase.tool, testCase.scenario)

		assert.Equal(t, testCase.expected, actual, "%s %s", testCase.tool.Name, testCase.scenario)
	}
}

func TestPayloadsOfOtherToolsAreIgnoredUnderTheClaudeCodeEntry(t *testing.T) {
	for _, sender := range []Tool{cursor, codex, geminiCLI} {
		assert.Empty(t, describeEvents(claudeCode, readPayloads(t, sender, "main")), sender.Name)
	}
}

func TestClaudeCodeIgnoresInternalForeignAndMalformedPayloads(t *testing.T) {
	for _, payload := range []string{
		`{"hook_event_name":"SessionStart","source":"compact"}`,
		`{"hook_event_name":"Stop","background_tasks":[{"id":"a","type":"subagent","status":"running"}]}`,
		`{"hook_event_name":"Stop","cursor_version":"3.0"}`,
		`{"hook_event_name":"Stop","hookEventName":"stop"}`,
		`{"hook_event_name":"Stop"`,
	} {
		assert.Empty(t, parsePayload(claudeCode, payload).Kind, payload)
	}
}

func TestClaudeCodeNotificationIsAWaitOnlyIfItNeedsTheUser(t *testing.T) {
	for notificationType, expected := range map[string]api.WaitReason{
		"elicitation_url_dialog":     api.WaitReasonPermission,
		"quota_auto_resume_stale":    api.WaitReasonPermission,
		"quota_auto_resume_disabled": api.WaitReasonTurnFinished,
		"quota_auto_resume_fired":    "",
		"auth_success":               "",
	} {
		observation := parsePayload(claudeCode, `{"hook_event_name":"Notification","notification_type":"`+notificationType+`"}`)

		assert.Equal(t, expected, observation.WaitReason, notificationType)
	}
}

func TestClaudeCodeExitCodeIsReadBeforeCRLF(t *testing.T) {
	observation := parsePayload(claudeCode, `{"hook_event_name":"PostToolUseFailure","tool_name":"PowerShell",
		"tool_input":{"command":"dotnet test"},"error":"Exit code 1\r\nFailed!\r\n"}`)

	assert.Equal(t, api.EventKindTestFail, observation.Kind)
}

func TestLeadingByteOrderMarksAreSkipped(t *testing.T) {
	observation := parsePayload(cursor, "\uFEFF\uFEFF"+`{"hook_event_name":"sessionStart"}`)

	assert.Equal(t, api.EventKindSessionStart, observation.Kind)
}

func TestFieldOfUnexpectedTypeDoesNotLoseTheEvent(t *testing.T) {
	observation := parsePayload(claudeCode, `{"tool_response":["text"],"tool_input":{"command":7},"hook_event_name":"PostToolUse"}`)

	assert.Equal(t, api.EventKindToolUse, observation.Kind)
}

func TestCodexPatchListsEachFileOnce(t *testing.T) {
	observation := parsePayload(codex, `{"hook_event_name":"PostToolUse","tool_name":"apply_patch","cwd":"/shop",
		"tool_response":"Success. Updated the following files:\r\nA src/new file.ts\r\nM /shop/a.js\r\nD b.js\r\n"}`)

	assert.Equal(t, []string{"/shop/src/new file.ts", "/shop/a.js", "/shop/b.js"}, observation.EditedPaths)
}

func TestCodexPermissionRequestIsNotAWaitUnderAutomaticReview(t *testing.T) {
	transcriptPath := testutil.WriteFile(t, testutil.CreateTempDirectory(t)+"/rollout-1.jsonl",
		`{"type":"turn_context","payload":{"approvals_reviewer":"user"}}`+"\n"+
			`{"type":"turn_context","payload":{"approvals_reviewer":"auto_review"}}`+"\n")

	observation := parsePayload(codex, `{"hook_event_name":"PermissionRequest","transcript_path":"`+transcriptPath+`"}`)

	assert.Empty(t, observation.Kind)
}

func TestGeminiShellResultIsReadFromItsTrailer(t *testing.T) {
	for content, expected := range map[string]api.EventKind{
		`Output: Exit Code: 7\nProcess Group PGID: 9`:                        api.EventKindTestPass,
		`Output: a\nExit Code: 7\nb\nProcess Group PGID: 9`:                  api.EventKindTestPass,
		`Output: a\nExit Code: 1\nBackground PIDs: 4\nProcess Group PGID: 9`: api.EventKindTestFail,
		`Output: a\nSignal: 9\nProcess Group PGID: 9`:                        api.EventKindToolUse,
		`Output: (empty)\nError: spawn failed`:                               api.EventKindToolUse,
		`Command moved to background (PID: 321). Output hidden.`:             api.EventKindToolUse,
	} {
		observation := parsePayload(geminiCLI, `{"hook_event_name":"AfterTool","tool_name":"run_shell_command",
			"tool_input":{"command":"npm test"},"tool_response":{"llmContent":"`+content+`"}}`)

		assert.Equal(t, expected, observation.Kind, content)
	}
}

func TestCursorEditBelongsToTheWorkspaceRootThatHoldsTheFile(t *testing.T) {
	observation := parsePayload(cursor, `{"hook_event_name":"afterFileEdit",
		"workspace_roots":["/c:/code/shop","/c:/code/shop-admin"],"file_path":"C:\\code\\shop-admin\\app.ts"}`)

	assert.Equal(t, "C:/code/shop-admin", observation.ProjectDirectory)
}

func FuzzParsePayload(f *testing.F) {
	paths, err := filepath.Glob("testdata/*/main.jsonl")
	require.NoError(f, err)
	for _, path := range paths {
		for _, payload := range testutil.ReadLines(f, path) {
			f.Add(payload)
		}
	}
	f.Fuzz(func(t *testing.T, payload string) {
		for _, tool := range ListTools() {
			observation := parsePayload(tool, payload)

			assert.True(t, observation.Kind == "" || observation.Kind.Valid())
			assert.Equal(t, observation.Kind == api.EventKindWaiting, observation.WaitReason.Valid())
		}
	})
}
