package cli

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/session"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
	"github.com/mossbit/mossbit/apps/hook/internal/upload"
)

func newStatusCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "status",
		Short: "Show whether everything works, and how to fix what does not",
		Args:  cobra.NoArgs,
		RunE: withPaths(func(command *cobra.Command, paths config.Paths, _ []string) error {
			fmt.Printf("Mossbit %s\n\n", command.Root().Version)
			if credentials, isPaired := printPairingStatus(command.Context(), paths); isPaired {
				printSpoolStatus(paths)
				printLastFailure(paths, credentials)
			}
			printPrivacyStatus(paths)
			fmt.Println()
			for _, tool := range agent.ListTools() {
				printToolStatus(paths, tool)
			}
			return nil
		}),
	}
}

func printPairingStatus(ctx context.Context, paths config.Paths) (credentials config.Credentials, isPaired bool) {
	credentials, err := config.LoadCredentials(paths)
	if err != nil {
		printRow("Account", err.Error(), suggestRemedy(err))
		return config.Credentials{}, false
	}
	device, err := newClient(credentials).GetCurrentDevice(ctx)
	switch {
	case err == nil:
		printRow("Account", fmt.Sprintf("linked as %q to %s", device.Name, describeServer(credentials)))
	case api.IsUnauthorized(err):
		printRow("Account", "revoked at "+describeServer(credentials), suggestRemedy(err))
	default:
		printRow("Account", "linked to "+describeServer(credentials))
		printRow("Server", "unreachable: "+err.Error(), suggestRemedy(err))
	}
	return credentials, !api.IsUnauthorized(err)
}

func printLastFailure(paths config.Paths, credentials config.Credentials) {
	if failure, hasFailed := upload.FindFailure(paths, credentials); hasFailed {
		printRow("Last error", formatTime(failure.At)+": "+failure.Message, failure.Remedy)
	} else {
		printRow("Last error", "none")
	}
}

func printSpoolStatus(paths config.Paths) {
	switch eventCount, err := spool.New(paths).CountEvents(); {
	case err != nil:
		printRow("Queue", err.Error(), suggestRemedy(err))
	case eventCount == 0:
		printRow("Queue", "empty")
	default:
		printRow("Queue", formatEventCount(eventCount)+" waiting", "Mossbit retries by itself. To send now, run: "+formatCommandLine(paths, "flush"))
	}
}

func printPrivacyStatus(paths config.Paths) {
	privacy, err := loadPrivacy(paths)
	if err != nil {
		printRow("Privacy", err.Error(), suggestRemedy(err))
		return
	}
	printRow("Excluded", formatExclusions(paths, privacy)...)
	printRow("Aliases", formatAliases(privacy)...)
}

func printToolStatus(paths config.Paths, tool agent.Tool) {
	toolRegistration := buildRegistration(tool, paths)
	isRegistered, err := toolRegistration.IsRegistered()
	lastEventTime := session.NewStore(paths).FindLastEventTime(tool.ID)
	switch {
	case !toolRegistration.IsToolInstalled():
		printRow(tool.Name, "not installed")
	case err != nil:
		printSettingsError(paths, tool, err)
	case !isRegistered:
		printRow(tool.Name, "not set up", "To set it up, run: "+formatCommandLine(paths, "pair"))
	case lastEventTime.IsZero():
		printRow(tool.Name, "set up, no recent event", tool.NoEventsRemedy)
	default:
		printRow(tool.Name, "set up, last event "+formatTime(lastEventTime))
	}
}
