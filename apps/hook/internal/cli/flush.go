package cli

import (
	"context"
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/session"
	"github.com/mossbit/mossbit/apps/hook/internal/upload"
)

func newFlushCommand() *cobra.Command {
	var isBackground bool
	command := &cobra.Command{
		Use:   "flush",
		Short: "Send queued events now",
		Args:  cobra.NoArgs,
		RunE: withPaths(func(command *cobra.Command, paths config.Paths, _ []string) error {
			if isBackground {
				defer session.NewStore(paths).DeleteExpired(time.Now())
				return upload.RunUploader(command.Context(), paths)
			}
			return runFlush(command.Context(), paths)
		}),
	}
	command.Flags().BoolVar(&isBackground, "background", false, "retry with backoff and print nothing")
	command.Flag("background").Hidden = true // Only the hook passes it.
	return command
}

func runFlush(ctx context.Context, paths config.Paths) error {
	credentials, err := config.LoadCredentials(paths)
	if err != nil {
		return err
	}
	result, err := upload.Flush(ctx, paths, credentials)
	if result.SentCount > 0 {
		fmt.Printf("Sent %s.\n", formatEventCount(result.SentCount))
	}
	if result.RejectedCount > 0 {
		fmt.Printf("Dropped %s that the server refused as invalid or over 48 hours old.\n", formatEventCount(result.RejectedCount))
	}
	if err != nil {
		return fmt.Errorf("events stay queued: %w", err)
	}
	if result == (upload.Result{}) {
		fmt.Println("Nothing to send.")
	}
	return nil
}
