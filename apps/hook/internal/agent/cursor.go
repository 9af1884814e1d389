package agent

import (
	"encoding/json"
	"io"
	"path/filepath"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/registration"
	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

var cursor = Tool{
	ID:                api.ToolCursor,
	Name:              "Cursor",
	NoEventsRemedy:    "Send a prompt to a local agent. Cloud agents do not run this computer's hooks.",
	BuildRegistration: buildCursorRegistration,
	ParsePayload:      parseCursorPayload,
}

// buildCursorRegistration leaves out Cursor's permission events, which block the agent on an unexpected response.
func buildCursorRegistration(host Host) registration.Registration {
	return registration.Registration{
		SettingsPath: filepath.Join(host.HomeDirectory, ".cursor", "hooks.json"),
		EventNames:   []string{"sessionStart", "beforeSubmitPrompt", "afterFileEdit", "postToolUse", "postToolUseFailure", "stop", "sessionEnd"},
		// The command has no guard: Cursor ignores a missing executable, and wraps the command on Windows.
		Handler:       registration.Handler{Command: host.formatCommand(api.ToolCursor), Timeout: 5},
		IsUngrouped:   true,
		FormatVersion: 1,
	}
}

type cursorPayload struct {
	commonPayload
	ConversationID string   `json:"conversation_id"`
	WorkspaceRoots []string `json:"workspace_roots"`
	FilePath       string   `json:"file_path"`
	Status         string   `json:"status"`
	ToolOutput     string   `json:"tool_output"`
	ErrorMessage   string   `json:"error_message"`
	FailureType    string   `json:"failure_type"`
	IsInterrupt    bool     `json:"is_interrupt"`
	ToolInput      struct {
		Command string `json:"command"`
	} `json:"tool_input"`
}

func parseCursorPayload(input io.Reader) Observation {
	var payload cursorPayload
	if !decodePayload(input, api.ToolCursor, &payload) {
		return Observation{}
	}
	observation := payload.observeEvent()
	observation.SessionID = payload.ConversationID
	observation.WorkingDirectory = pathname.Normalize(payload.Cwd)
	if payload.FilePath != "" {
		observation.WorkingDirectory = pathname.Resolve(payload.FilePath, "..")
	}
	for _, root := range payload.WorkspaceRoots {
		observation.WorkspaceDirectories = append(observation.WorkspaceDirectories, pathname.Normalize(root))
	}
	observation.ProjectDirectory = selectWorkspaceRoot(observation.WorkspaceDirectories, observation.WorkingDirectory)
	return observation
}

// selectWorkspaceRoot returns the root that contains workingDirectory, or else the first root.
func selectWorkspaceRoot(roots []string, workingDirectory string) string {
	if len(roots) == 0 {
		return workingDirectory
	}
	for _, root := range roots {
		if pathname.Contains(root, workingDirectory) {
			return root
		}
	}
	return roots[0]
}

func (p *cursorPayload) observeEvent() Observation {
	switch {
	case p.EventName == "sessionStart":
		return Observation{Kind: api.EventKindSessionStart}
	case p.EventName == "beforeSubmitPrompt":
		return Observation{Kind: api.EventKindPrompt}
	case p.EventName == "afterFileEdit":
		return observeEdit(pathname.Normalize(p.FilePath))
	case p.EventName == "postToolUse" && p.ToolName != "Write": // afterFileEdit reports the same call.
		return p.observeToolSuccess()
	case p.EventName == "postToolUseFailure":
		return p.observeToolFailure()
	case p.EventName == "stop" && p.Status != "aborted":
		return observeWait(api.WaitReasonTurnFinished)
	case p.EventName == "sessionEnd":
		return Observation{Kind: api.EventKindSessionEnd}
	default:
		return Observation{}
	}
}

func (p *cursorPayload) observeToolSuccess() Observation {
	result := struct {
		ExitCode int    `json:"exitCode"`
		Output   string `json:"output"`
		Stdout   string `json:"stdout"`
		Stderr   string `json:"stderr"`
	}{ExitCode: testrun.UnknownExitCode}
	if p.ToolName != "Shell" || json.Unmarshal([]byte(p.ToolOutput), &result) != nil {
		return Observation{Kind: api.EventKindToolUse}
	}
	return Observation{Kind: classifyExecution(testrun.Execution{
		Command:  p.ToolInput.Command,
		Output:   strings.Join([]string{result.Output, result.Stdout, result.Stderr}, "\n"),
		ExitCode: result.ExitCode,
	})}
}

func (p *cursorPayload) observeToolFailure() Observation {
	if p.ToolName != "Shell" || p.FailureType != "error" || p.IsInterrupt {
		return Observation{Kind: api.EventKindToolUse}
	}
	// Cursor reports only that the exit code was not zero.
	execution := testrun.Execution{Command: p.ToolInput.Command, Output: p.ErrorMessage, ExitCode: 1}
	return Observation{Kind: classifyExecution(execution)}
}
