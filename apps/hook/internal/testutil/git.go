package testutil

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// CreateRepository creates a repository with one commit in directory, and returns directory.
func CreateRepository(t testing.TB, directory string) string {
	t.Helper()
	RunGit(t, CreateDirectory(t, directory), "init", "--initial-branch=main")
	CreateCommit(t, directory, "Initial")
	return directory
}

// CreateCommit commits a new file named after message, and returns the commit's hash.
func CreateCommit(t testing.TB, directory, message string) string {
	t.Helper()
	WriteFile(t, filepath.Join(directory, message), message)
	RunGit(t, directory, "add", message)
	RunGit(t, directory, "commit", "--message", message)
	return RunGit(t, directory, "rev-parse", "HEAD")
}

// RunGit runs git in directory without the user's configuration, and returns its trimmed output.
func RunGit(t testing.TB, directory string, arguments ...string) string {
	t.Helper()
	options := []string{"-c", "user.name=Dev Eloper", "-c", "user.email=dev@example.test", "-c", "maintenance.auto=false"}
	command := exec.CommandContext(t.Context(), "git", append(options, arguments...)...)
	command.Dir = directory
	command.Env = []string{"PATH=" + os.Getenv("PATH"), "GIT_CONFIG_NOSYSTEM=1", "GIT_CONFIG_GLOBAL=" + os.DevNull}
	output, err := command.CombinedOutput()
	require.NoError(t, err, "git %v: %s", arguments, output)
	return strings.TrimSpace(string(output))
}
