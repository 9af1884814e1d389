// Package cli implements the commands of the mossbit executable.
package cli

import (
	"cmp"
	"fmt"
	"os"
	"time"

	"github.com/spf13/cobra"

	"github.com/mossbit/mossbit/apps/hook/internal/config"
)

// Run executes the command line, and returns the exit code. That is never 2, on which agents block the user's prompt.
func Run(version string, hookTimeout time.Duration) int {
	cobra.MousetrapHelpText = "" // Otherwise cobra lists all processes at each start on Windows.
	cobra.EnableCommandSorting = false

	if command, err := newRootCommand(version, hookTimeout).ExecuteC(); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		fmt.Fprintln(os.Stderr, cmp.Or(suggestRemedy(err), suggestHelp(command)))
		return 1
	}
	return 0
}

func newRootCommand(version string, hookTimeout time.Duration) *cobra.Command {
	command := &cobra.Command{
		Use: "mossbit",
		Long: "Mossbit grows your garden from your work with Claude Code, Cursor, Codex and Gemini CLI.\n" +
			"It reports counts, languages and project names: never prompts, code, commands or paths.",
		Version:           version,
		SilenceUsage:      true,
		SilenceErrors:     true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
		RunE: func(command *cobra.Command, _ []string) error {
			// A tool that imports another tool's hooks may drop their arguments.
			if !isTerminal(os.Stdin) {
				fmt.Print(hookResponse)
				return nil
			}
			return command.Help()
		},
	}
	command.AddCommand(newPairCommand(), newStatusCommand(), newExcludeCommand(), newAliasCommand(),
		newFlushCommand(), newUninstallCommand(), newHookCommand(hookTimeout))
	return command
}

// withPaths adapts a command's function to cobra, and passes it the current user's paths.
func withPaths(run func(command *cobra.Command, paths config.Paths, arguments []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		paths, err := config.FindPaths()
		if err != nil {
			return err
		}
		return run(command, paths, arguments)
	}
}

func isTerminal(file *os.File) bool {
	info, err := file.Stat()
	return err == nil && info.Mode()&os.ModeCharDevice != 0
}
