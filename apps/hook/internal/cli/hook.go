package cli

import (
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/recorder"
	"github.com/mossbit/mossbit/apps/hook/internal/upload"
)

const (
	// hookResponse tells every tool to continue. Any other output could reach the model or the user.
	hookResponse = "{}"
	// hookTimeout ends a call whose standard input stays open or whose disk hangs.
	hookTimeout = 2 * time.Second
)

func newHookCommand() *cobra.Command {
	return &cobra.Command{
		Use:                "hook TOOL",
		Short:              "Record one event from standard input (your coding tools call this)",
		DisableFlagParsing: true,
		Run:                func(_ *cobra.Command, arguments []string) { runHook(arguments) },
	}
}

// runHook prints hookResponse and returns, also after an error, a panic or hookTimeout.
// Errors must not reach the tool; `mossbit status` reports the ones that the user can fix.
func runHook(arguments []string) {
	done := make(chan struct{})
	go func() {
		defer close(done)
		defer func() { _ = recover() }() // A panic would exit with code 2.
		if len(arguments) > 0 {
			_ = recordPayload(arguments[0])
		}
	}()
	select {
	case <-done:
	case <-time.After(hookTimeout):
	}
	signal.Ignore(syscall.SIGPIPE)
	fmt.Print(hookResponse)
}

func recordPayload(toolID string) error {
	now := time.Now()
	tool, isKnown := agent.FindTool(toolID)
	if !isKnown {
		return fmt.Errorf("unknown tool %q", toolID)
	}
	// The payload is read first, so that the tool never writes to a closed pipe.
	observation := tool.ParsePayload(os.Stdin)

	paths, err := config.FindPaths()
	if err != nil {
		return err
	}
	credentials, err := config.LoadCredentials(paths)
	if err != nil {
		return err
	}
	privacy, err := config.LoadPrivacy(paths)
	if err != nil {
		return err
	}
	eventRecorder := recorder.Recorder{Tool: tool.ID, Paths: paths, Privacy: privacy, DeviceToken: credentials.DeviceToken}
	if err := eventRecorder.Record(observation, now); err != nil {
		return err
	}
	return upload.StartUploader(paths, credentials, "flush", "--background")
}
