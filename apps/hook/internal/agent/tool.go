// Package agent describes each supported AI coding tool: where its hooks are registered, and
// what its hook payloads mean.
package agent

import (
	"io"
	"slices"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/registration"
)

// Tool is an AI coding tool.
type Tool struct {
	ID   api.Tool
	Name string
	// SetupInstruction is what the user must do after registration, if anything.
	SetupInstruction string
	// NoEventsRemedy is what the user can check when the tool is registered but has reported nothing.
	NoEventsRemedy string

	// BuildRegistration returns the entries that make the tool call the hook on host.
	BuildRegistration func(host Host) registration.Registration
	// ParsePayload reads one hook payload. The Observation has no Kind if the payload is
	// malformed, comes from another tool, or is not an event.
	ParsePayload func(input io.Reader) Observation
}

// Observation is a decoded payload. It holds paths, and so never leaves the computer.
type Observation struct {
	Kind       api.EventKind
	WaitReason api.WaitReason
	// IsIdleNotification marks a wait that counts only if the last prompt is unanswered, as after an API error.
	IsIdleNotification bool
	// IsWaitForSubagent marks the end of a turn that needs nothing from the user. It has no Kind.
	IsWaitForSubagent bool
	SessionID         string
	// ProjectDirectory determines the event's project. It is empty if the tool reports none.
	ProjectDirectory string
	// WorkingDirectory is where the agent is working, if that can differ from ProjectDirectory.
	WorkingDirectory string
	// WorkspaceDirectories are all the directories that the session has open, if there can be several.
	WorkspaceDirectories []string
	EditedPaths          []string
}

// ListTools returns the supported tools.
func ListTools() []Tool {
	return []Tool{claudeCode, cursor, codex, geminiCLI}
}

// FindTool returns the tool whose ID is id.
func FindTool(id string) (Tool, bool) {
	tools := ListTools()
	index := slices.IndexFunc(tools, func(tool Tool) bool { return string(tool.ID) == id })
	if index < 0 {
		return Tool{}, false
	}
	return tools[index], true
}
