// Package atomicfile replaces files so that a reader sees the old content or the new, never a mix.
package atomicfile

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
)

// Write replaces the content of path and syncs it to disk. If path is a symbolic link,
// its target is replaced and the link is kept.
func Write(path string, content []byte, mode fs.FileMode) error {
	return replaceFile(path, content, mode, true)
}

// WriteUnsynced is Write without the sync, for files that are written while an agent waits.
func WriteUnsynced(path string, content []byte, mode fs.FileMode) error {
	return replaceFile(path, content, mode, false)
}

func replaceFile(path string, content []byte, mode fs.FileMode, shouldSync bool) error {
	targetPath, err := filepath.EvalSymlinks(path)
	switch {
	case errors.Is(err, fs.ErrNotExist) && isSymbolicLink(path):
		return os.WriteFile(path, content, mode) // This creates the target of a dangling link.
	case errors.Is(err, fs.ErrNotExist):
		targetPath = path
	case err != nil:
		return err
	}

	file, err := os.CreateTemp(filepath.Dir(targetPath), ".mossbit-*.tmp")
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	if err == nil && shouldSync {
		err = file.Sync()
	}
	if err = errors.Join(err, file.Chmod(mode), file.Close()); err == nil {
		err = os.Rename(file.Name(), targetPath)
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return nil
}

func isSymbolicLink(path string) bool {
	_, err := os.Readlink(path)
	return err == nil
}
