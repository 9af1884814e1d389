package cli

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/project"
)

func newAliasCommand() *cobra.Command {
	var shouldRemove bool
	command := &cobra.Command{
		Use:     "alias [PROJECT ALIAS]",
		Short:   "Report a project under another name, or list the aliases",
		Long:    "Report a project under another name. PROJECT is its name, or the path of a directory in it.",
		Example: "  mossbit alias acme-billing 'Day job'\n  mossbit alias . 'Day job'\n  mossbit alias --remove acme-billing",
		RunE: withPrivacy(func(paths config.Paths, privacy config.Privacy, arguments []string) error {
			switch {
			case len(arguments) == 0 && !shouldRemove:
				printList(formatAliases(privacy), "No project has an alias.")
				return nil
			case len(arguments) == 1 && shouldRemove:
				return removeAlias(paths, privacy, arguments[0])
			case len(arguments) == 2 && !shouldRemove:
				return setAlias(paths, privacy, arguments[0], arguments[1])
			default:
				return errors.New("expected PROJECT ALIAS or --remove PROJECT; put quotes around a name with spaces")
			}
		}),
	}
	command.Flags().BoolVar(&shouldRemove, "remove", false, "report PROJECT under its own name again")
	return command
}

func setAlias(paths config.Paths, privacy config.Privacy, projectArgument, aliasArgument string) error {
	projectName, err := resolveProjectName(paths, projectArgument)
	if err != nil {
		return err
	}
	alias, err := config.ParseAlias(aliasArgument)
	if err != nil {
		return err
	}
	privacy.SetAlias(projectName, alias)
	return savePrivacy(paths, privacy, fmt.Sprintf("Mossbit now reports the project %q as %q.", projectName, alias))
}

func removeAlias(paths config.Paths, privacy config.Privacy, projectArgument string) error {
	projectName, err := resolveProjectName(paths, projectArgument)
	if err != nil {
		return err
	}
	if !privacy.RemoveAlias(projectName) {
		return withRemedy(fmt.Errorf("the project %q has no alias", projectName), "To see the aliases, run: "+formatCommandLine(paths, "alias"))
	}
	return savePrivacy(paths, privacy, fmt.Sprintf("Mossbit now reports the project %q under its own name.", projectName))
}

// resolveProjectName treats argument as a directory only if it is written as a path.
func resolveProjectName(paths config.Paths, argument string) (string, error) {
	if strings.ContainsAny(argument, `/\`) || argument == "." || argument == ".." {
		directory, err := resolveExistingDirectory(paths, argument)
		if err != nil {
			return "", err
		}
		return project.Resolver{HomeDirectory: pathname.Normalize(paths.HomeDirectory)}.ResolveName(directory), nil
	}
	projectName := strings.TrimSuffix(strings.TrimSpace(argument), ".git")
	if projectName == "" {
		return "", fmt.Errorf("invalid PROJECT %q: expected a name or a path", argument)
	}
	return projectName, nil
}

func formatAliases(privacy config.Privacy) []string {
	var lines []string
	for _, projectName := range slices.Sorted(maps.Keys(privacy.ProjectAliases)) {
		lines = append(lines, fmt.Sprintf("%q is reported as %q", projectName, privacy.ProjectAliases[projectName]))
	}
	return lines
}
