package agent

import (
	"cmp"
	"io"
	"path/filepath"
	"strconv"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/registration"
	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

var geminiCLI = Tool{
	ID:                api.ToolGeminiCli,
	Name:              "Gemini CLI",
	NoEventsRemedy:    "Restart Gemini CLI and send a prompt in a folder that you have trusted. The hooksConfig setting can turn Mossbit off.",
	BuildRegistration: buildGeminiRegistration,
	ParsePayload:      parseGeminiPayload,
}

func buildGeminiRegistration(host Host) registration.Registration {
	homeDirectory := cmp.Or(host.Getenv("GEMINI_CLI_HOME"), host.HomeDirectory)
	return registration.Registration{
		SettingsPath: filepath.Join(homeDirectory, ".gemini", "settings.json"),
		EventNames:   []string{"SessionStart", "BeforeAgent", "AfterTool", "Notification", "AfterAgent", "SessionEnd"},
		Handler: registration.Handler{
			Type:    "command",
			Command: host.formatGuardedCommand(api.ToolGeminiCli),
			Name:    "mossbit",
			Timeout: 5000, // Milliseconds.
		},
	}
}

type geminiPayload struct {
	commonPayload
	NotificationType string `json:"notification_type"`
	ToolInput        struct {
		Command       string `json:"command"`
		FilePath      string `json:"file_path"`
		DirectoryPath string `json:"dir_path"`
	} `json:"tool_input"`
	ToolResponse struct {
		LLMContent string    `json:"llmContent"`
		Error      *struct{} `json:"error"`
	} `json:"tool_response"`
}

func parseGeminiPayload(input io.Reader) Observation {
	var payload geminiPayload
	if !decodePayload(input, api.ToolGeminiCli, &payload) {
		return Observation{}
	}
	observation := payload.observeEvent()
	observation.SessionID = payload.SessionID
	observation.ProjectDirectory = pathname.Normalize(payload.Cwd)
	observation.WorkingDirectory = pathname.Resolve(payload.Cwd, payload.ToolInput.DirectoryPath)
	return observation
}

func (p *geminiPayload) observeEvent() Observation {
	switch {
	case p.EventName == "SessionStart":
		return Observation{Kind: api.EventKindSessionStart}
	case p.EventName == "BeforeAgent":
		return Observation{Kind: api.EventKindPrompt}
	case p.EventName == "AfterTool":
		return p.observeToolResult()
	case p.EventName == "Notification" && p.NotificationType == "ToolPermission":
		return observeWait(api.WaitReasonPermission)
	case p.EventName == "AfterAgent":
		return observeWait(api.WaitReasonTurnFinished)
	case p.EventName == "SessionEnd":
		return Observation{Kind: api.EventKindSessionEnd}
	default:
		return Observation{}
	}
}

func (p *geminiPayload) observeToolResult() Observation {
	switch p.ToolName {
	case "replace", "write_file":
		if p.ToolResponse.Error == nil {
			return observeEdit(pathname.Resolve(p.Cwd, p.ToolInput.FilePath))
		}
	case "run_shell_command":
		if output, exitCode, isFinished := parseGeminiShellResult(p.ToolResponse.LLMContent); isFinished {
			execution := testrun.Execution{Command: p.ToolInput.Command, Output: output, ExitCode: exitCode}
			return Observation{Kind: classifyExecution(execution)}
		}
	}
	return Observation{Kind: api.EventKindToolUse}
}

// parseGeminiShellResult parses "Output: TEXT" and the optional trailer lines after it. It reads
// from the end, because TEXT can contain lines that look like trailers.
func parseGeminiShellResult(content string) (output string, exitCode int, isFinished bool) {
	content = strings.TrimPrefix(content, "<untrusted_context>")
	content = strings.TrimSuffix(content, "</untrusted_context>")
	output, hasOutput := strings.CutPrefix(strings.TrimSpace(content), "Output: ")

	output, _ = cutTrailerLine(output, "Process Group PGID: ")
	output, _ = cutTrailerLine(output, "Background PIDs: ")
	output, signal := cutTrailerLine(output, "Signal: ")
	output, exitCodeText := cutTrailerLine(output, "Exit Code: ")
	output, errorText := cutTrailerLine(output, "Error: ")

	exitCode, err := strconv.Atoi(cmp.Or(exitCodeText, "0"))
	if err != nil || exitCode == 0 && errorText != "" {
		exitCode = testrun.UnknownExitCode
	}
	return output, exitCode, hasOutput && signal == ""
}

// cutTrailerLine removes the last line of text if it starts with label, and returns the rest of that line.
func cutTrailerLine(text, label string) (remainingText, value string) {
	index := strings.LastIndexByte(text, '\n')
	value, hasLabel := strings.CutPrefix(text[index+1:], label)
	if index < 0 || !hasLabel {
		return text, ""
	}
	return text[:index], strings.TrimSpace(value)
}
