package cli

import (
	"errors"
	"fmt"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/project"
)

// privacyEditor changes the privacy settings, and says what it changed.
type privacyEditor struct {
	paths   config.Paths
	privacy config.Privacy
}

func newExcludeCommand() *cobra.Command {
	var shouldRemove bool
	command := &cobra.Command{
		Use:     "exclude [DIRECTORY]",
		Short:   "Report nothing from a directory, or list the excluded ones",
		Example: "  mossbit exclude ~/work/client\n  mossbit exclude --remove ~/work/client",
		Args:    cobra.MaximumNArgs(1),
		RunE: withPrivacyEditor(func(editor *privacyEditor, arguments []string) error {
			switch {
			case len(arguments) == 0 && shouldRemove:
				return errors.New("--remove needs a DIRECTORY")
			case len(arguments) == 0:
				printList(formatExclusions(editor.paths, editor.privacy), "No directory is excluded.")
				return nil
			case shouldRemove:
				return editor.removeExclusion(arguments[0])
			default:
				return editor.addExclusion(arguments[0])
			}
		}),
	}
	command.Flags().BoolVar(&shouldRemove, "remove", false, "report from DIRECTORY again")
	return command
}

func newAliasCommand() *cobra.Command {
	var shouldRemove bool
	command := &cobra.Command{
		Use:     "alias [PROJECT ALIAS]",
		Short:   "Report a project under another name, or list the aliases",
		Long:    "Report a project under another name. PROJECT is its name, or the path of a directory in it.",
		Example: "  mossbit alias acme-billing 'Day job'\n  mossbit alias . 'Day job'\n  mossbit alias --remove acme-billing",
		RunE: withPrivacyEditor(func(editor *privacyEditor, arguments []string) error {
			switch {
			case len(arguments) == 0 && !shouldRemove:
				printList(formatAliases(editor.privacy), "No project has an alias.")
				return nil
			case len(arguments) == 1 && shouldRemove:
				return editor.removeAlias(arguments[0])
			case len(arguments) == 2 && !shouldRemove:
				return editor.setAlias(arguments[0], arguments[1])
			default:
				return errors.New("expected PROJECT ALIAS or --remove PROJECT; put quotes around a name with spaces")
			}
		}),
	}
	command.Flags().BoolVar(&shouldRemove, "remove", false, "report PROJECT under its own name again")
	return command
}

func withPrivacyEditor(run func(editor *privacyEditor, arguments []string) error) func(*cobra.Command, []string) error {
	return withPaths(func(_ *cobra.Command, paths config.Paths, arguments []string) error {
		privacy, err := config.LoadPrivacy(paths)
		if err != nil {
			return err
		}
		return run(&privacyEditor{paths: paths, privacy: privacy}, arguments)
	})
}

func (e *privacyEditor) addExclusion(argument string) error {
	directory, err := e.resolveExistingDirectory(argument)
	if err != nil {
		return err
	}
	e.privacy.AddExclusion(directory)
	return e.saveAndConfirm("Mossbit now ignores everything in %s.\n", abbreviatePath(e.paths, directory))
}

func (e *privacyEditor) removeExclusion(argument string) error {
	directory, err := e.resolvePath(argument)
	if err != nil {
		return err
	}
	if !e.privacy.RemoveExclusion(directory) {
		return fmt.Errorf("%s is not in the list of excluded directories", directory)
	}
	return e.saveAndConfirm("%s is no longer in the list of excluded directories.\n", abbreviatePath(e.paths, directory))
}

func (e *privacyEditor) setAlias(argument, alias string) error {
	projectName, err := e.resolveProjectName(argument)
	if err != nil {
		return err
	}
	if alias, err = config.ParseAlias(alias); err != nil {
		return err
	}
	e.privacy.SetAlias(projectName, alias)
	return e.saveAndConfirm("Mossbit now reports the project %q as %q.\n", projectName, alias)
}

func (e *privacyEditor) removeAlias(argument string) error {
	projectName, err := e.resolveProjectName(argument)
	if err != nil {
		return err
	}
	if !e.privacy.RemoveAlias(projectName) {
		return fmt.Errorf("the project %q has no alias", projectName)
	}
	return e.saveAndConfirm("Mossbit now reports the project %q under its own name.\n", projectName)
}

func (e *privacyEditor) saveAndConfirm(format string, values ...any) error {
	if err := config.SavePrivacy(e.paths, e.privacy); err != nil {
		return err
	}
	fmt.Printf(format, values...)
	return nil
}

// resolveProjectName treats argument as a directory only if it is written as a path.
func (e *privacyEditor) resolveProjectName(argument string) (string, error) {
	if !strings.ContainsAny(argument, `/\`) && !slices.Contains([]string{".", ".."}, argument) {
		return strings.TrimSpace(argument), nil
	}
	directory, err := e.resolveExistingDirectory(argument)
	if err != nil {
		return "", err
	}
	return project.Resolver{HomeDirectory: pathname.Normalize(e.paths.HomeDirectory)}.ResolveName(directory), nil
}

// resolveExistingDirectory refuses a mistyped path, which would protect nothing.
func (e *privacyEditor) resolveExistingDirectory(argument string) (string, error) {
	directory, err := e.resolvePath(argument)
	if err != nil {
		return "", err
	}
	if info, err := os.Stat(directory); err != nil || !info.IsDir() {
		return "", fmt.Errorf("%s is not a directory", directory)
	}
	return directory, nil
}

func (e *privacyEditor) resolvePath(argument string) (string, error) {
	path, err := filepath.Abs(e.paths.ExpandHome(argument))
	return pathname.Normalize(path), err
}

func formatExclusions(paths config.Paths, privacy config.Privacy) []string {
	var lines []string
	for _, directory := range privacy.ExcludedDirectories {
		lines = append(lines, abbreviatePath(paths, directory))
	}
	return lines
}

func formatAliases(privacy config.Privacy) []string {
	var lines []string
	for _, projectName := range slices.Sorted(maps.Keys(privacy.ProjectAliases)) {
		lines = append(lines, fmt.Sprintf("%q is reported as %q", projectName, privacy.ProjectAliases[projectName]))
	}
	return lines
}
