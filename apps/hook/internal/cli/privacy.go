package cli

import (
	"fmt"
	"path/filepath"
	"strings"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

// withPrivacy is withPaths for a command that also needs the privacy settings.
func withPrivacy(run func(paths config.Paths, privacy config.Privacy, arguments []string) error) func(*cobra.Command, []string) error {
	return withPaths(func(_ *cobra.Command, paths config.Paths, arguments []string) error {
		privacy, err := loadPrivacy(paths)
		if err != nil {
			return err
		}
		return run(paths, privacy, arguments)
	})
}

func loadPrivacy(paths config.Paths) (config.Privacy, error) {
	const example = `{"excludedDirectories": ["~/work"], "projectAliases": {"shop": "Day job"}}`
	privacy, err := config.LoadPrivacy(paths)
	if err != nil {
		return config.Privacy{}, withRemedy(err, "Nothing is recorded until you fix or delete this file. Example: "+example)
	}
	return privacy, nil
}

// savePrivacy prints confirmations once the settings are saved.
func savePrivacy(paths config.Paths, privacy config.Privacy, confirmations ...string) error {
	if err := config.SavePrivacy(paths, privacy); err != nil {
		return err
	}
	fmt.Println(strings.Join(confirmations, "\n"))
	return nil
}

// resolveExistingDirectory refuses a mistyped path, which would match no event.
func resolveExistingDirectory(paths config.Paths, argument string) (string, error) {
	directory, err := resolvePath(paths, argument)
	if err == nil && !pathname.IsDirectory(directory) {
		return "", withRemedy(fmt.Errorf("%s is not a directory", directory), "Nothing was changed. Check the path and try again.")
	}
	return directory, err
}

func resolvePath(paths config.Paths, argument string) (string, error) {
	path, err := filepath.Abs(paths.ExpandHome(argument))
	return pathname.Normalize(path), err
}
