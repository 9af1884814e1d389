package agent

import (
	"cmp"
	"fmt"
	"io"
	"path/filepath"
	"slices"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/registration"
	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

var claudeCode = Tool{
	ID:                api.ToolClaudeCode,
	Name:              "Claude Code",
	NoEventsRemedy:    "Send a prompt in a folder that you have trusted. The settings disableAllHooks and allowManagedHooksOnly turn Mossbit off.",
	BuildRegistration: buildClaudeCodeRegistration,
	ParsePayload:      parseClaudeCodePayload,
}

// buildClaudeCodeRegistration leaves out StopFailure: Claude Code before 2.1.78 would ignore the
// whole settings file, including the user's permission rules. idle_prompt reports that wait instead.
func buildClaudeCodeRegistration(host Host) registration.Registration {
	configDirectory := cmp.Or(host.Getenv("CLAUDE_CONFIG_DIR"), filepath.Join(host.HomeDirectory, ".claude"))
	handler := registration.Handler{Type: "command", Command: host.formatGuardedCommand(api.ToolClaudeCode), Timeout: 5}
	if host.IsWindows {
		handler.Shell = "powershell" // The default is Git Bash if that is installed.
	}
	return registration.Registration{
		SettingsPath: filepath.Join(configDirectory, "settings.json"),
		EventNames:   []string{"SessionStart", "UserPromptSubmit", "PostToolUse", "PostToolUseFailure", "Notification", "Stop", "SessionEnd"},
		Handler:      handler,
	}
}

type claudeCodePayload struct {
	commonPayload
	SessionRootDirectory string           `json:"session_root_dir"`
	Source               string           `json:"source"`
	Prompt               string           `json:"prompt"`
	NotificationType     string           `json:"notification_type"`
	BackgroundTasks      []claudeCodeTask `json:"background_tasks"`
	Error                string           `json:"error"`
	IsInterrupt          bool             `json:"is_interrupt"`
	ToolInput            struct {
		Command      string `json:"command"`
		FilePath     string `json:"file_path"`
		NotebookPath string `json:"notebook_path"`
	} `json:"tool_input"`
	ToolResponse struct {
		Stdout           string `json:"stdout"`
		Stderr           string `json:"stderr"`
		Interrupted      bool   `json:"interrupted"`
		BackgroundTaskID string `json:"backgroundTaskId"`
		HiddenRunFailure string `json:"hiddenRunFailure"`
		// ReturnCodeInterpretation explains a non-zero exit code that counts as success, such as grep's 1.
		ReturnCodeInterpretation string `json:"returnCodeInterpretation"`
	} `json:"tool_response"`
}

type claudeCodeTask struct {
	Type   string `json:"type"`
	Status string `json:"status"`
}

func parseClaudeCodePayload(input io.Reader) Observation {
	var payload claudeCodePayload
	if !decodePayload(input, api.ToolClaudeCode, &payload) {
		return Observation{}
	}
	observation := payload.observeEvent()
	observation.SessionID = payload.SessionID
	observation.ProjectDirectory = pathname.Normalize(cmp.Or(payload.SessionRootDirectory, payload.Cwd))
	observation.WorkingDirectory = pathname.Normalize(payload.Cwd)
	return observation
}

func (p *claudeCodePayload) observeEvent() Observation {
	switch {
	case p.EventName == "SessionStart" && p.Source != "compact":
		return Observation{Kind: api.EventKindSessionStart}
	case p.EventName == "UserPromptSubmit" && !strings.HasPrefix(p.Prompt, "<task-notification>"):
		return Observation{Kind: api.EventKindPrompt}
	case p.EventName == "PostToolUse":
		return p.observeToolSuccess()
	case p.EventName == "PostToolUseFailure":
		return p.observeToolFailure()
	case p.EventName == "Notification":
		return p.observeNotification()
	case p.EventName == "Stop" && slices.Contains(p.BackgroundTasks, claudeCodeTask{Type: "subagent", Status: "running"}):
		return Observation{IsWaitForSubagent: true}
	case p.EventName == "Stop":
		return observeWait(api.WaitReasonTurnFinished)
	case p.EventName == "SessionEnd":
		return Observation{Kind: api.EventKindSessionEnd}
	default:
		return Observation{}
	}
}

func (p *claudeCodePayload) observeNotification() Observation {
	switch p.NotificationType {
	case "permission_prompt", "elicitation_dialog", "elicitation_url_dialog", "agent_needs_input", "quota_auto_resume_stale":
		return observeWait(api.WaitReasonPermission)
	case "idle_prompt", "quota_auto_resume_disabled":
		return Observation{Kind: api.EventKindWaiting, WaitReason: api.WaitReasonTurnFinished, IsIdleNotification: true}
	default:
		return Observation{}
	}
}

func (p *claudeCodePayload) isShellTool() bool {
	return p.ToolName == "Bash" || p.ToolName == "PowerShell"
}

func (p *claudeCodePayload) observeToolSuccess() Observation {
	if slices.Contains([]string{"Edit", "MultiEdit", "Write", "NotebookEdit"}, p.ToolName) {
		return observeEdit(pathname.Resolve(p.Cwd, cmp.Or(p.ToolInput.FilePath, p.ToolInput.NotebookPath)))
	}
	response := p.ToolResponse
	if !p.isShellTool() || response.Interrupted || response.BackgroundTaskID != "" {
		return Observation{Kind: api.EventKindToolUse}
	}
	execution := testrun.Execution{
		Command:              p.ToolInput.Command,
		Output:               response.Stdout + "\n" + response.Stderr,
		HasHiddenTestFailure: response.HiddenRunFailure == "tests",
	}
	if response.HiddenRunFailure != "" || response.ReturnCodeInterpretation != "" {
		execution.ExitCode = testrun.UnknownExitCode
	}
	return Observation{Kind: classifyExecution(execution)}
}

func (p *claudeCodePayload) observeToolFailure() Observation {
	execution := testrun.Execution{Command: p.ToolInput.Command, Output: p.Error}
	_, err := fmt.Sscanf(p.Error, "Exit code %d", &execution.ExitCode)
	if err != nil || !p.isShellTool() || p.IsInterrupt {
		return Observation{Kind: api.EventKindToolUse}
	}
	return Observation{Kind: classifyExecution(execution)}
}
