// Package spool queues events on disk, one JSON object per line, until the server has them.
// Any number of processes may use it at once, and any of them may be killed at any point.
package spool

import (
	"bytes"
	"encoding/json"
	"errors"
	"io/fs"
	"os"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/atomicfile"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/filelock"
)

const (
	// maxSpoolBytes holds about 40,000 events. Beyond it, the oldest are dropped down to trimmedSpoolBytes.
	maxSpoolBytes     = 8 << 20
	trimmedSpoolBytes = 7 << 20
	// maxBatchEvents and maxLineBytes keep a batch within the server's limits of 500 events and 1 MB.
	maxBatchEvents = 500
	maxLineBytes   = 1900
	lockTimeout    = 10 * time.Second
)

// Spool is one user's event queue.
type Spool struct {
	path              string
	lockPath          string
	overflowDirectory string
}

// Batch is the oldest events of a spool.
type Batch struct {
	Events []api.ActivityEvent
	// prefix is the start of the file that Events were read from, including malformed lines.
	prefix []byte
}

// New returns the spool in the data directory of paths.
func New(paths config.Paths) Spool {
	return Spool{
		path:              paths.DataFile("spool.jsonl"),
		lockPath:          paths.DataFile("spool.lock"),
		overflowDirectory: paths.DataFile("spool-overflow"),
	}
}

// Exists reports whether anything was appended since the last Delete.
func (s Spool) Exists() bool {
	_, err := os.Stat(s.path)
	return err == nil
}

// IsEmpty reports whether there is nothing to upload.
func (s Spool) IsEmpty() bool {
	info, err := os.Stat(s.path)
	return (err != nil || info.Size() == 0) && len(s.listOverflowFiles()) == 0
}

// CountEvents returns the number of queued events.
func (s Spool) CountEvents() (int, error) {
	content, err := s.readAllLines()
	var eventCount int
	for line := range bytes.Lines(content) {
		if _, isValid := parseLine(line); isValid {
			eventCount++
		}
	}
	return eventCount, err
}

// Append queues events with a single write.
func (s Spool) Append(events []api.ActivityEvent) error {
	var lines bytes.Buffer
	for _, event := range events {
		if err := json.NewEncoder(&lines).Encode(event); err != nil {
			return err
		}
	}

	release, err := filelock.Acquire(s.lockPath, filelock.HookCallTimeout)
	if err != nil {
		return s.writeOverflowFile(lines.Bytes())
	}
	defer release()
	_ = s.mergeOverflowFiles() // This only keeps the order. A reader repeats it and reports the error.
	size, err := appendLines(s.path, lines.Bytes())
	if err != nil || size <= maxSpoolBytes {
		return err
	}
	return s.rewriteFile(func(content []byte) []byte {
		_, newestLines, _ := bytes.Cut(content[max(0, len(content)-trimmedSpoolBytes):], []byte("\n"))
		return newestLines
	})
}

// ReadBatch returns the oldest events without removing them. It skips malformed lines.
func (s Spool) ReadBatch() (Batch, error) {
	content, err := s.readAllLines()

	var batch Batch
	for line := range bytes.Lines(content) {
		batch.prefix = content[:len(batch.prefix)+len(line)]
		if event, isValid := parseLine(line); isValid {
			batch.Events = append(batch.Events, event)
		}
		if len(batch.Events) == maxBatchEvents {
			break
		}
	}
	return batch, err
}

// RemoveBatch removes batch, unless the spool was trimmed or deleted since it was read.
func (s Spool) RemoveBatch(batch Batch) error {
	return s.runLocked(func() error {
		return s.rewriteFile(func(content []byte) []byte { return bytes.TrimPrefix(content, batch.prefix) })
	})
}

// Delete deletes the spool with all its events.
func (s Spool) Delete() error {
	return s.runLocked(func() error { return errors.Join(os.RemoveAll(s.overflowDirectory), os.RemoveAll(s.path)) })
}

// readAllLines holds the lock, so that an unterminated last line is from a killed writer, not a running one.
func (s Spool) readAllLines() (content []byte, err error) {
	err = s.runLocked(func() error {
		if err := s.mergeOverflowFiles(); err != nil {
			return err
		}
		content, err = s.readFile()
		return err
	})
	return content, err
}

func (s Spool) runLocked(run func() error) error {
	release, err := filelock.Acquire(s.lockPath, lockTimeout)
	if err != nil {
		return err
	}
	defer release()
	return run()
}

func (s Spool) rewriteFile(transform func(content []byte) []byte) error {
	content, err := s.readFile()
	if err != nil || len(content) == 0 {
		return err
	}
	return atomicfile.WriteUnsynced(s.path, transform(content), config.PrivateFileMode)
}

func (s Spool) readFile() ([]byte, error) {
	content, err := os.ReadFile(s.path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	return content, err
}

func parseLine(line []byte) (event api.ActivityEvent, isValid bool) {
	isValid = len(line) <= maxLineBytes && json.Unmarshal(line, &event) == nil && event.ID != ""
	return event, isValid
}

// appendLines returns the new size of the file. It first ends any partial line that a killed writer left.
func appendLines(path string, lines []byte) (size int64, err error) {
	file, err := os.OpenFile(path, os.O_RDWR|os.O_APPEND|os.O_CREATE, config.PrivateFileMode)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	info, err := file.Stat()
	if err != nil {
		return 0, err
	}
	var lastByte [1]byte
	if _, err := file.ReadAt(lastByte[:], info.Size()-1); err == nil && lastByte[0] != '\n' {
		lines = append([]byte("\n"), lines...)
	}
	_, err = file.Write(lines)
	return info.Size() + int64(len(lines)), err
}
