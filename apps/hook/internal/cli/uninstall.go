package cli

import (
	"context"
	"errors"
	"fmt"
	"os"
	"runtime"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/upload"
)

func newUninstallCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "uninstall",
		Short: "Remove Mossbit from your coding tools, unlink this computer and delete its files",
		Args:  cobra.NoArgs,
		RunE: withPaths(func(command *cobra.Command, paths config.Paths, _ []string) error {
			if err := unregisterTools(paths); err != nil {
				return fmt.Errorf("%w\nFix the file, then run: %s", err, formatCommandLine(paths, "uninstall"))
			}
			revokeDevice(command.Context(), paths)
			return deleteDataDirectory(paths)
		}),
	}
}

func unregisterTools(paths config.Paths) error {
	var errs []error
	for _, tool := range agent.ListTools() {
		toolRegistration := buildRegistration(tool, paths)
		if !toolRegistration.IsToolInstalled() {
			continue
		}
		isChanged, err := toolRegistration.Unregister()
		if isChanged {
			printRow(tool.Name, "hooks removed from "+abbreviatePath(paths, toolRegistration.SettingsPath))
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}

func revokeDevice(ctx context.Context, paths config.Paths) {
	credentials, err := config.LoadCredentials(paths)
	if err != nil {
		return
	}
	if _, err := upload.Flush(ctx, paths, credentials); err != nil {
		printRow("Queue", "not sent: "+err.Error())
	}
	const remedy = "Remove this computer in the Mossbit app, under Settings."
	if config.HasEnvironmentCredentials() {
		printRow("Account", "still linked, because other containers may share "+config.DeviceTokenVariable, remedy)
	} else if err := newClient(credentials).RevokeCurrentDevice(ctx); err != nil {
		printRow("Account", "still linked: "+err.Error(), remedy)
	} else {
		printRow("Account", "unlinked")
	}
}

func deleteDataDirectory(paths config.Paths) error {
	dataDirectory := abbreviatePath(paths, paths.DataDirectory())
	switch err := os.RemoveAll(paths.DataDirectory()); {
	case err == nil:
		printRow("Files", dataDirectory+" deleted")
	case runtime.GOOS == "windows": // Windows cannot delete a running executable.
		printRow("Files", "To finish, delete the folder "+dataDirectory)
	default:
		return err
	}
	fmt.Println("\nMossbit is removed from this computer. Your garden stays as it is.")
	return nil
}
