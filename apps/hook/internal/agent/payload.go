package agent

import (
	"bufio"
	"encoding/json"
	"errors"
	"io"
	"path"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

const (
	maxPayloadBytes = 64 << 20
	byteOrderMark   = "\uFEFF"
)

// commonPayload holds the fields that the tools share, and those that distinguish them.
type commonPayload struct {
	EventName      string `json:"hook_event_name"`
	SessionID      string `json:"session_id"`
	Cwd            string `json:"cwd"`
	TranscriptPath string `json:"transcript_path"`
	ToolName       string `json:"tool_name"`

	CursorVersion string `json:"cursor_version"`
	TurnID        string `json:"turn_id"`
	Timestamp     string `json:"timestamp"`
	GrokEventName string `json:"hookEventName"`
}

// identifySender returns the tool that wrote the payload, or "" if no field identifies it.
// Tools load or import one another's hook settings, so the hook's argument is not reliable.
func (p *commonPayload) identifySender() api.Tool {
	switch {
	case p.GrokEventName != "":
		return "grok"
	case p.CursorVersion != "":
		return api.ToolCursor
	case p.TurnID != "", strings.HasPrefix(path.Base(pathname.Normalize(p.TranscriptPath)), "rollout-"):
		return api.ToolCodex
	case p.Timestamp != "":
		return api.ToolGeminiCli
	default:
		return ""
	}
}

// decodePayload reads the first JSON value of input, and reports whether it is a payload of tool.
func decodePayload(input io.Reader, tool api.Tool, payload interface{ identifySender() api.Tool }) bool {
	reader := bufio.NewReader(io.LimitReader(input, maxPayloadBytes))
	skipByteOrderMarks(reader)

	// A field's type varies with the tool call. A mismatch leaves that field empty and decodes the rest.
	err := json.NewDecoder(reader).Decode(payload)
	if err != nil && !errors.As(err, new(*json.UnmarshalTypeError)) {
		return false
	}
	sender := payload.identifySender()
	return sender == "" || sender == tool
}

// skipByteOrderMarks skips any number of them: Cursor on Windows sends one or two.
func skipByteOrderMarks(reader *bufio.Reader) {
	for {
		if prefix, _ := reader.Peek(len(byteOrderMark)); string(prefix) != byteOrderMark {
			return
		}
		_, _ = reader.Discard(len(byteOrderMark))
	}
}

// classifyExecution returns the kind of event for a finished shell command.
func classifyExecution(execution testrun.Execution) api.EventKind {
	switch testrun.Classify(execution) {
	case testrun.Passed:
		return api.EventKindTestPass
	case testrun.Failed:
		return api.EventKindTestFail
	default:
		return api.EventKindToolUse
	}
}

func observeEdit(paths ...string) Observation {
	return Observation{Kind: api.EventKindEdit, EditedPaths: paths}
}

func observeWait(reason api.WaitReason) Observation {
	return Observation{Kind: api.EventKindWaiting, WaitReason: reason}
}
