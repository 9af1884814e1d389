package cli

import (
	"context"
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

// hookResponse tells every tool to continue. Any other output could reach the model or the user.
const hookResponse = "{}"

func newHookCommand(timeout time.Duration) *cobra.Command {
	return &cobra.Command{
		Use:                "hook TOOL",
		Short:              "Record one event from standard input (your coding tools call this)",
		DisableFlagParsing: true,
		Run:                func(command *cobra.Command, arguments []string) { runHook(command.Context(), arguments, timeout) },
	}
}

// runHook prints hookResponse and returns, also after an error, a panic or timeout.
// Errors must not reach the tool; `mossbit status` reports the ones that the user can fix.
func runHook(ctx context.Context, arguments []string, timeout time.Duration) {
	// A hanging git process is killed early enough for the event to be recorded.
	ctx, cancel := context.WithTimeout(ctx, timeout/2)
	defer cancel()

	done := make(chan struct{})
	go func() {
		defer close(done)
		defer func() { _ = recover() }() // A panic would exit with code 2.
		if len(arguments) > 0 {
			_ = recordPayload(ctx, arguments[0])
		}
	}()
	select {
	case <-done:
	case <-time.After(timeout):
	}
	signal.Ignore(syscall.SIGPIPE)
	fmt.Print(hookResponse)
}

func recordPayload(ctx context.Context, toolID string) error {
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
	if err := eventRecorder.Record(ctx, observation, now); err != nil {
		return err
	}
	return upload.StartUploader(paths, credentials, "flush", "--background")
}
