package cli

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"runtime"
	"strings"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
	"github.com/mossbit/mossbit/apps/hook/internal/upload"
)

type pairOptions struct {
	pairingToken   string
	serverURL      string
	deviceName     string
	isForContainer bool
}

func newPairCommand() *cobra.Command {
	var options pairOptions
	command := &cobra.Command{
		Use:   "pair [CODE]",
		Short: "Link this computer to your account and set up your coding tools",
		Long: "Link this computer with the code from the Mossbit app, and add Mossbit to the hooks of\n" +
			"each coding tool that is installed. Without a code, keep the link and only set up the tools.",
		RunE: withPaths(func(command *cobra.Command, paths config.Paths, arguments []string) error {
			options.pairingToken = strings.TrimSpace(strings.Join(arguments, " ")) // A code typed with spaces is several arguments.
			if options.isForContainer {
				return runPairContainer(command.Context(), paths, options)
			}
			return runPair(command.Context(), paths, options)
		}),
	}
	command.Flags().StringVar(&options.serverURL, "server", "", "address of the Mossbit server (default: the linked one)")
	command.Flags().StringVar(&options.deviceName, "name", "", "name to show in the app (default: the host name)")
	command.Flags().BoolVar(&options.isForContainer, "container", false, "change nothing here, and print environment variables for containers")
	return command
}

func runPair(ctx context.Context, paths config.Paths, options pairOptions) error {
	if err := installExecutable(paths); err != nil {
		return fmt.Errorf("install %s: %w", paths.Executable(), err)
	}
	if err := ensurePaired(ctx, paths, options); err != nil {
		return err
	}
	fmt.Println()
	if err := registerTools(paths); err != nil {
		return err
	}
	fmt.Println()
	fmt.Println("To check on Mossbit: ", formatCommandLine(paths, "status"))
	fmt.Println("To remove it:        ", formatCommandLine(paths, "uninstall"))
	return nil
}

func runPairContainer(ctx context.Context, paths config.Paths, options pairOptions) error {
	if options.pairingToken == "" {
		return errors.New("--container needs a CODE from the Mossbit app")
	}
	current, _ := config.LoadCredentials(paths) // It only supplies the default server.
	options.deviceName = cmp.Or(options.deviceName, "Containers")
	credentials, _, err := requestCredentials(ctx, current, options, api.OperatingSystemLinux)
	if err != nil {
		return err
	}
	fmt.Printf("%s=%s\n%s=%s\n", config.ServerURLVariable, credentials.ServerURL, config.DeviceTokenVariable, credentials.DeviceToken)
	return nil
}

// ensurePaired keeps the current pairing unless options holds a pairing token that the server accepts.
func ensurePaired(ctx context.Context, paths config.Paths, options pairOptions) error {
	current, loadErr := config.LoadCredentials(paths)
	if options.pairingToken == "" || config.HasEnvironmentCredentials() {
		if loadErr != nil {
			return loadErr
		}
		return confirmPairing(ctx, current)
	}

	credentials, device, err := requestCredentials(ctx, current, options, getOperatingSystem())
	if api.GetResponseError(err).Body.Code == api.ErrorCodeInvalidPairingToken && loadErr == nil {
		// Running the same one-line command again is how the hook is upgraded.
		if device, err := newClient(current).GetCurrentDevice(ctx); err == nil {
			fmt.Printf("Mossbit is up to date. That code is not valid any more, so this computer stays linked as %q.\n", device.Name)
			return nil
		}
	}
	if err != nil {
		return err
	}
	if err := replaceCredentials(ctx, paths, current, credentials); err != nil {
		return err
	}
	fmt.Printf("Linked this computer to Mossbit as %q.\n", device.Name)
	return nil
}

// confirmPairing fails only if the server refuses credentials, so that tools can be set up offline.
func confirmPairing(ctx context.Context, credentials config.Credentials) error {
	if _, err := newClient(credentials).GetCurrentDevice(ctx); api.IsUnauthorized(err) {
		return err
	}
	fmt.Printf("This computer stays linked to %s.\n", describeServer(credentials))
	return nil
}

// replaceCredentials also discards the spool, whose events may belong to another account.
func replaceCredentials(ctx context.Context, paths config.Paths, previous, next config.Credentials) error {
	eventCount, _ := spool.New(paths).CountEvents() // An unreadable spool is discarded too.
	if err := errors.Join(upload.DiscardEvents(paths), config.SaveCredentials(paths, next)); err != nil {
		return err
	}
	if eventCount > 0 {
		fmt.Printf("Discarded %s that the earlier link had not sent.\n", formatEventCount(eventCount))
	}
	if previous.DeviceToken != "" && previous != next && newClient(previous).RevokeCurrentDevice(ctx) != nil {
		fmt.Println("The earlier link could not be removed. Remove it in the Mossbit app, under Settings.")
	}
	return nil
}

func requestCredentials(
	ctx context.Context, current config.Credentials, options pairOptions, operatingSystem api.OperatingSystem,
) (config.Credentials, api.Device, error) {
	serverURL, err := config.NormalizeServerURL(cmp.Or(options.serverURL, os.Getenv(config.ServerURLVariable), current.ServerURL))
	if err != nil {
		return config.Credentials{}, api.Device{}, withRemedy(fmt.Errorf("--server: %w", err), pairingRemedy)
	}
	result, err := api.NewClient(serverURL, "").PairDevice(ctx, api.PairDeviceRequest{
		PairingToken: options.pairingToken,
		Name:         cmp.Or(strings.TrimSpace(options.deviceName), getHostName(), "Computer"),
		Os:           operatingSystem,
	})
	if err != nil {
		return config.Credentials{}, api.Device{}, fmt.Errorf("could not link this computer: %w", err)
	}
	return config.Credentials{ServerURL: serverURL, DeviceToken: result.DeviceToken}, result.Device, nil
}

// getHostName returns the host name without its domain, or "" if it is unknown.
func getHostName() string {
	qualifiedName, _ := os.Hostname()
	name, _, _ := strings.Cut(qualifiedName, ".")
	return name
}

func getOperatingSystem() api.OperatingSystem {
	switch runtime.GOOS {
	case "darwin":
		return api.OperatingSystemMacos
	case "windows":
		return api.OperatingSystemWindows
	default:
		return api.OperatingSystemLinux
	}
}
