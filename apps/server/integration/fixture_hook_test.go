//go:build integration

package integration

import (
	"bytes"
	"encoding/json"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
)

// pairedHook runs the hook binary with a temporary HOME as its only environment variable.
// Deleting that directory, when the test ends, also ends the hook's background uploader.
type pairedHook struct {
	t             *testing.T
	homeDirectory string
}

func pairHook(t *testing.T, owner testUser, serverURL string) pairedHook {
	t.Helper()
	hook := pairedHook{t: t, homeDirectory: t.TempDir()}
	hook.runCommand(nil, "pair", "--server", serverURL, owner.CreatePairingToken())
	return hook
}

func (h pairedHook) reportPassedTestRuns(count int) {
	h.t.Helper()
	for range count {
		h.sendPayload(apitest.JSON{
			"hook_event_name": "PostToolUse",
			"tool_name":       "Bash",
			"tool_use_id":     uuid.NewString(),
			"tool_input":      apitest.JSON{"command": "go test ./..."},
			"tool_response":   apitest.JSON{"stdout": "ok  \tshop\t0.01s"},
		})
	}
}

func (h pairedHook) reportPermissionRequest() {
	h.t.Helper()
	h.sendPayload(apitest.JSON{"hook_event_name": "Notification", "notification_type": "permission_prompt"})
}

// waitUntilUploaded waits for the background uploader, without a manual flush.
func (h pairedHook) waitUntilUploaded() {
	h.t.Helper()
	waitUntil(h.t, "the spool is empty", func() bool {
		info, err := os.Stat(filepath.Join(h.homeDirectory, ".mossbit", "spool.jsonl"))
		require.NoError(h.t, err)
		return info.Size() == 0
	})
}

func (h pairedHook) sendPayload(payload apitest.JSON) {
	h.t.Helper()
	payload["session_id"], payload["cwd"] = "hook-session", filepath.Join(h.homeDirectory, "shop")
	input, err := json.Marshal(payload)
	require.NoError(h.t, err)
	h.runCommand(input, "hook", "claude_code")
}

func (h pairedHook) runCommand(input []byte, arguments ...string) {
	h.t.Helper()
	command := exec.CommandContext(h.t.Context(), hookBinaryPath, arguments...)
	command.Dir, command.Env, command.Stdin = h.homeDirectory, []string{"HOME=" + h.homeDirectory}, bytes.NewReader(input)
	output, err := command.CombinedOutput()
	require.NoError(h.t, err, "output: %s", output)
}
