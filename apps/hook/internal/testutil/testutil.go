// Package testutil creates the files and Git repositories that tests work on.
package testutil

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

// CreateTempDirectory returns the normalized path of a new directory, with symbolic links resolved.
func CreateTempDirectory(t testing.TB) string {
	t.Helper()
	directory, err := filepath.EvalSymlinks(t.TempDir())
	require.NoError(t, err)
	return pathname.Normalize(directory)
}

// CreateDirectory creates directory and its parents, and returns it.
func CreateDirectory(t testing.TB, directory string) string {
	t.Helper()
	require.NoError(t, os.MkdirAll(directory, 0o700))
	return directory
}

// WriteFile creates path and its parent directories, and returns it.
func WriteFile(t testing.TB, path, content string) string {
	t.Helper()
	CreateDirectory(t, filepath.Dir(path))
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// AppendToFile appends content to path.
func AppendToFile(t testing.TB, path, content string) {
	t.Helper()
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_APPEND|os.O_CREATE, 0o600)
	require.NoError(t, err)
	_, err = file.WriteString(content)
	require.NoError(t, err)
	require.NoError(t, file.Close())
}

// ReadFile returns the content of path.
func ReadFile(t testing.TB, path string) string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

// ReadLines returns the lines of path.
func ReadLines(t testing.TB, path string) []string {
	t.Helper()
	return strings.Split(strings.TrimSpace(ReadFile(t, path)), "\n")
}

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
