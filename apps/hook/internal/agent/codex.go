package agent

import (
	"cmp"
	"io"
	"path/filepath"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/registration"
	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

var codex = Tool{
	ID:                api.ToolCodex,
	Name:              "Codex",
	SetupInstruction:  "Start Codex and approve the Mossbit hooks when it asks. Until then, it skips them.",
	NoEventsRemedy:    "Start Codex, approve the Mossbit hooks when it asks, and send a prompt.",
	BuildRegistration: buildCodexRegistration,
	ParsePayload:      parseCodexPayload,
}

func buildCodexRegistration(host Host) registration.Registration {
	configDirectory := cmp.Or(host.Getenv("CODEX_HOME"), filepath.Join(host.HomeDirectory, ".codex"))
	return registration.Registration{
		SettingsPath: filepath.Join(configDirectory, "hooks.json"),
		EventNames:   []string{"SessionStart", "UserPromptSubmit", "PreToolUse", "PermissionRequest", "PostToolUse", "Stop", "SessionEnd"},
		Matchers:     map[string]string{"PreToolUse": "request_user_input"},
		// Codex warns about a SessionEnd timeout above 3 seconds.
		Handler:          registration.Handler{Type: "command", Command: host.formatGuardedCommand(api.ToolCodex), Timeout: 3},
		IsTrustedByIndex: true,
	}
}

type codexPayload struct {
	commonPayload
	Source       string `json:"source"`
	AgentID      string `json:"agent_id"`
	ToolUseID    string `json:"tool_use_id"`
	ToolResponse string `json:"tool_response"`
	ToolInput    struct {
		Command string `json:"command"`
	} `json:"tool_input"`
}

func parseCodexPayload(input io.Reader) Observation {
	var payload codexPayload
	if !decodePayload(input, api.ToolCodex, &payload) {
		return Observation{}
	}
	observation := payload.observeEvent()
	observation.SessionID = payload.SessionID
	observation.ProjectDirectory = pathname.Normalize(payload.Cwd)
	return observation
}

func (p *codexPayload) observeEvent() Observation {
	switch {
	case p.EventName == "SessionStart" && p.Source != "compact":
		return Observation{Kind: api.EventKindSessionStart}
	case p.EventName == "UserPromptSubmit" && p.AgentID == "":
		return Observation{Kind: api.EventKindPrompt}
	case p.EventName == "PostToolUse":
		return p.observeToolResult()
	case p.EventName == "PreToolUse" && p.ToolName == "request_user_input",
		p.EventName == "PermissionRequest" && isCodexReviewerUser(p.TranscriptPath):
		return observeWait(api.WaitReasonPermission)
	case p.EventName == "Stop":
		return observeWait(api.WaitReasonTurnFinished)
	case p.EventName == "SessionEnd":
		return Observation{Kind: api.EventKindSessionEnd}
	default:
		return Observation{}
	}
}

func (p *codexPayload) observeToolResult() Observation {
	switch p.ToolName {
	case "apply_patch":
		if paths := p.listPatchedPaths(); len(paths) > 0 {
			return observeEdit(paths...)
		}
	case "Bash":
		// Reading the transcript is slow, and only a test command needs its exit code.
		if testrun.InvokesTests(p.ToolInput.Command) {
			return Observation{Kind: classifyExecution(testrun.Execution{
				Command:  p.ToolInput.Command,
				Output:   p.ToolResponse,
				ExitCode: readCodexExitCode(p.TranscriptPath, p.ToolUseID),
			})}
		}
	}
	return Observation{Kind: api.EventKindToolUse}
}

// listPatchedPaths reads the "A path", "M path" and "D path" lines of an apply_patch response.
func (p *codexPayload) listPatchedPaths() []string {
	var paths []string
	for line := range strings.Lines(p.ToolResponse) {
		operation, path, _ := strings.Cut(strings.TrimRight(line, "\r\n"), " ")
		if operation == "A" || operation == "M" || operation == "D" {
			paths = append(paths, pathname.Resolve(p.Cwd, path))
		}
	}
	return paths
}
