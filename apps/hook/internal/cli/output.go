package cli

import (
	"cmp"
	"fmt"
	"path/filepath"
	"strings"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/config"
)

// printRow prints a label and its lines in two columns. It skips empty lines.
func printRow(label string, lines ...string) {
	for _, line := range lines {
		if line != "" {
			fmt.Printf("  %-12s %s\n", label, line)
			label = ""
		}
	}
}

// abbreviatePath writes the home directory as ~, which both POSIX shells and PowerShell accept.
func abbreviatePath(paths config.Paths, path string) string {
	const separator = string(filepath.Separator)
	if relativePath, isInHome := strings.CutPrefix(filepath.FromSlash(path)+separator, paths.HomeDirectory+separator); isInHome {
		return filepath.Join("~", relativePath)
	}
	return path
}

// formatCommandLine returns a command that the user can paste. The executable is not on the PATH.
func formatCommandLine(paths config.Paths, arguments string) string {
	return abbreviatePath(paths, paths.Executable()) + " " + arguments
}

func formatEventCount(count int) string {
	if count == 1 {
		return "1 event"
	}
	return fmt.Sprintf("%d events", count)
}

func formatTime(instant time.Time) string {
	return instant.Local().Format(time.DateTime)
}

func printList(lines []string, emptyText string) {
	fmt.Println(cmp.Or(strings.Join(lines, "\n"), emptyText))
}
