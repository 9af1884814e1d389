package cli

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

func newExcludeCommand() *cobra.Command {
	var shouldRemove bool
	command := &cobra.Command{
		Use:     "exclude [DIRECTORY...]",
		Short:   "Report nothing from a directory, or list the excluded ones",
		Example: "  mossbit exclude ~/work/client\n  mossbit exclude --remove ~/work/client",
		RunE: withPrivacy(func(paths config.Paths, privacy config.Privacy, arguments []string) error {
			switch {
			case len(arguments) == 0 && shouldRemove:
				return errors.New("--remove needs a DIRECTORY")
			case len(arguments) == 0:
				printList(formatExclusions(paths, privacy), "No directory is excluded.")
				return nil
			case shouldRemove:
				return removeExclusions(paths, privacy, arguments)
			default:
				return addExclusions(paths, privacy, arguments)
			}
		}),
	}
	command.Flags().BoolVar(&shouldRemove, "remove", false, "report from DIRECTORY again")
	return command
}

func addExclusions(paths config.Paths, privacy config.Privacy, arguments []string) error {
	var confirmations []string
	for _, argument := range arguments {
		directory, err := resolveExistingDirectory(paths, argument)
		if err != nil {
			return err
		}
		privacy.AddExclusion(directory)
		confirmations = append(confirmations, "Mossbit now ignores everything in "+abbreviatePath(paths, directory)+".")
	}
	return savePrivacy(paths, privacy, confirmations...)
}

func removeExclusions(paths config.Paths, privacy config.Privacy, arguments []string) error {
	var confirmations []string
	for _, argument := range arguments {
		directory, err := resolvePath(paths, argument)
		if err != nil {
			return err
		}
		if !privacy.RemoveExclusion(directory) {
			return withRemedy(fmt.Errorf("%s is not in the list of excluded directories", directory),
				"Nothing was changed. To see the list, run: "+formatCommandLine(paths, "exclude"))
		}
		confirmations = append(confirmations, abbreviatePath(paths, directory)+" is no longer in the list of excluded directories.")
	}
	return savePrivacy(paths, privacy, confirmations...)
}

func formatExclusions(paths config.Paths, privacy config.Privacy) []string {
	var lines []string
	for _, directory := range privacy.ExcludedDirectories {
		line := abbreviatePath(paths, directory)
		if !pathname.IsDirectory(directory) {
			line += " (not found; if it has moved or is mistyped, exclude the right path)"
		}
		lines = append(lines, line)
	}
	return lines
}
