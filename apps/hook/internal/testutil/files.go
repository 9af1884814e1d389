// Package testutil creates the files and Git repositories that tests work on.
package testutil

import (
	"os"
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
