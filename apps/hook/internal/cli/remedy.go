package cli

import (
	"errors"
	"io/fs"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
)

const pairingRemedy = "Get the command for this computer in the Mossbit app, under Settings, and run it here."

// remedyError is an error with the instruction that resolves it.
type remedyError struct {
	error
	remedy string
}

func withRemedy(err error, remedy string) error {
	return remedyError{error: err, remedy: remedy}
}

// suggestRemedy returns what the user can do about err, or "" if that is unknown.
func suggestRemedy(err error) string {
	if remedyErr, hasRemedy := errors.AsType[remedyError](err); hasRemedy {
		return remedyErr.remedy
	}
	switch {
	case errors.As(err, new(*fs.PathError)):
		return "Check that this path belongs to you, and that the disk is not full."
	case errors.Is(err, config.ErrNotPaired):
		return pairingRemedy
	case api.IsUnauthorized(err) && config.HasEnvironmentCredentials():
		return config.DeviceTokenVariable + " is mistyped or revoked. For a new one, add --container to a new command from the Mossbit app."
	default:
		return api.SuggestRemedy(err)
	}
}

func suggestHelp(command *cobra.Command) string {
	paths, _ := config.FindPaths() // The command line is only printed.
	arguments := "--help"
	if command.HasParent() {
		arguments = command.Name() + " --help"
	}
	return "For help, run: " + formatCommandLine(paths, arguments)
}
