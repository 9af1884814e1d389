package session

import (
	"bytes"
	"encoding/json"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/atomicfile"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/filelock"
)

const retentionPeriod = 14 * 24 * time.Hour

// Store keeps one file per session. A file's modification time is the time of the session's last event.
type Store struct {
	directory string
	lockPath  string
}

// NewStore returns the store in the data directory of paths.
func NewStore(paths config.Paths) Store {
	return Store{directory: paths.DataFile("sessions"), lockPath: paths.DataFile("sessions.lock")}
}

// Update calls update with a session's state, and saves the state if update succeeds.
// It holds a lock throughout, because an agent's parallel tool calls run the hook concurrently.
func (s Store) Update(tool api.Tool, sessionID uuid.UUID, update func(state *State) error) error {
	if err := os.MkdirAll(s.directory, config.PrivateDirectoryMode); err != nil {
		return err
	}
	// After a lock timeout the update still runs. At worst, an edited file is then counted twice.
	if release, err := filelock.Acquire(s.lockPath, filelock.HookCallTimeout); err == nil {
		defer release()
	}

	path := filepath.Join(s.directory, string(tool)+"-"+sessionID.String()+".json")
	var state State
	previousContent, err := os.ReadFile(path)
	if err != nil || json.Unmarshal(previousContent, &state) != nil {
		state = State{} // A missing or damaged file resets the state.
	}
	if err := update(&state); err != nil {
		return err
	}

	content, err := json.Marshal(state)
	if err != nil {
		return err
	}
	if bytes.Equal(content, previousContent) {
		return os.Chtimes(path, time.Time{}, time.Now())
	}
	return atomicfile.WriteUnsynced(path, content, config.PrivateFileMode)
}

// FindLastEventTime returns the time of a tool's last event, or the zero time if it has none.
func (s Store) FindLastEventTime(tool api.Tool) time.Time {
	var lastEventTime time.Time
	for _, file := range s.listFiles() {
		if strings.HasPrefix(file.Name(), string(tool)+"-") && file.ModTime().After(lastEventTime) {
			lastEventTime = file.ModTime()
		}
	}
	return lastEventTime
}

// DeleteExpired deletes the sessions that have had no event for the retention period.
func (s Store) DeleteExpired(now time.Time) {
	for _, file := range s.listFiles() {
		if now.Sub(file.ModTime()) > retentionPeriod {
			_ = os.Remove(filepath.Join(s.directory, file.Name())) // The next call tries again.
		}
	}
}

func (s Store) listFiles() []fs.FileInfo {
	entries, _ := os.ReadDir(s.directory) // The directory is missing until the first event.
	var files []fs.FileInfo
	for _, entry := range entries {
		if info, err := entry.Info(); err == nil {
			files = append(files, info)
		}
	}
	return files
}
