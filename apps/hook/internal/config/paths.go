// Package config locates the hook's files, and reads and writes its settings.
package config

import (
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"strings"
)

// The modes of everything in the data directory, which only its user may read.
const (
	PrivateFileMode      fs.FileMode = 0o600
	PrivateDirectoryMode fs.FileMode = 0o700
)

// Paths locates one user's files.
type Paths struct {
	HomeDirectory string
}

// FindPaths returns the paths of the current user.
func FindPaths() (Paths, error) {
	homeDirectory, err := os.UserHomeDir()
	return Paths{HomeDirectory: filepath.Clean(homeDirectory)}, err
}

// DataDirectory returns the directory that holds all of the hook's own files.
func (p Paths) DataDirectory() string {
	return filepath.Join(p.HomeDirectory, ".mossbit")
}

// DataFile returns the path of name in the data directory.
func (p Paths) DataFile(name string) string {
	return filepath.Join(p.DataDirectory(), name)
}

// Executable returns the path at which tools call the hook.
func (p Paths) Executable() string {
	if runtime.GOOS == "windows" {
		return p.DataFile("bin/mossbit.exe")
	}
	return p.DataFile("bin/mossbit")
}

// ExpandHome replaces a leading ~ in path, which quotes and PowerShell leave unexpanded.
func (p Paths) ExpandHome(path string) string {
	if path == "~" || strings.HasPrefix(filepath.ToSlash(path), "~/") {
		return filepath.Join(p.HomeDirectory, path[1:])
	}
	return path
}
