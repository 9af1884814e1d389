package spool

import (
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/hook/internal/atomicfile"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
)

const overflowExtension = ".jsonl"

// writeOverflowFile stores lines while a stalled process holds the lock. Appending them to the spool
// would lose them, because that process may be about to replace the file.
func (s Spool) writeOverflowFile(lines []byte) error {
	fileID, err := uuid.NewV7() // Version 7 sorts by creation time.
	if err != nil {
		return err
	}
	if err := os.MkdirAll(s.overflowDirectory, config.PrivateDirectoryMode); err != nil {
		return err
	}
	return atomicfile.WriteUnsynced(filepath.Join(s.overflowDirectory, fileID.String()+overflowExtension), lines, config.PrivateFileMode)
}

// mergeOverflowFiles moves the overflow files' lines to the end of the spool. The caller holds the lock.
func (s Spool) mergeOverflowFiles() error {
	for _, path := range s.listOverflowFiles() {
		lines, err := os.ReadFile(path)
		if err != nil {
			return err
		}
		if _, err := appendLines(s.path, lines); err != nil {
			return err
		}
		if err := os.Remove(path); err != nil {
			return err
		}
	}
	return nil
}

// listOverflowFiles returns the paths of the completely written overflow files, oldest first.
func (s Spool) listOverflowFiles() []string {
	entries, _ := os.ReadDir(s.overflowDirectory) // The directory is missing until the first overflow.
	var paths []string
	for _, entry := range entries {
		if filepath.Ext(entry.Name()) == overflowExtension {
			paths = append(paths, filepath.Join(s.overflowDirectory, entry.Name()))
		}
	}
	return paths
}
