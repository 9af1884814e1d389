// Package registration adds Mossbit's entries to a tool's settings file and removes them,
// leaving everything else in the file as it is.
package registration

import (
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/mossbit/mossbit/apps/hook/internal/atomicfile"
	"github.com/mossbit/mossbit/apps/hook/internal/jsonc"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

const newFileMode fs.FileMode = 0o600

// Registration describes Mossbit's entries in one tool's settings file, whose usual shape is
// {"hooks": {EVENT: [{"matcher": MATCHER, "hooks": [HANDLER]}]}}.
type Registration struct {
	SettingsPath string
	EventNames   []string
	// Matchers holds the matcher of each event name that has one.
	Matchers map[string]string
	Handler  Handler
	// IsUngrouped is set when an event lists its handlers directly: {EVENT: [HANDLER]}.
	IsUngrouped bool
	// FormatVersion, if not zero, is the top-level "version" that the tool requires.
	FormatVersion int
	// IsTrustedByIndex is set when the tool stores the user's approval of a hook under its group's index.
	IsTrustedByIndex bool
}

// Handler is the entry that makes a tool run a command.
type Handler struct {
	Type    string `json:"type,omitempty"`
	Command string `json:"command"`
	Shell   string `json:"shell,omitempty"`
	Name    string `json:"name,omitempty"`
	Timeout int    `json:"timeout"`
}

// IsToolInstalled reports whether the tool's config directory exists.
func (r Registration) IsToolInstalled() bool {
	return pathname.IsDirectory(filepath.Dir(r.SettingsPath))
}

// IsRegistered reports whether the file has exactly the entries that Register would leave.
func (r Registration) IsRegistered() (bool, error) {
	_, isChanged, err := r.editContent(r.addEntries)
	return err == nil && !isChanged, err
}

// Register leaves one up-to-date entry for each event.
func (r Registration) Register() (isChanged bool, err error) {
	return r.editFile(r.addEntries)
}

// Unregister removes every entry that runs Mossbit's hook. A file that has none need not parse.
func (r Registration) Unregister() (isChanged bool, err error) {
	if content, err := os.ReadFile(r.SettingsPath); err == nil && !bytes.Contains(content, []byte("mossbit")) {
		return false, nil
	}
	return r.editFile(func(root jsonc.Node) error {
		r.removeEntries(root)
		return nil
	})
}

func (r Registration) editFile(edit func(root jsonc.Node) error) (isChanged bool, err error) {
	content, isChanged, err := r.editContent(edit)
	if err != nil || !isChanged {
		return false, err
	}
	mode := newFileMode
	if info, err := os.Stat(r.SettingsPath); err == nil {
		mode = info.Mode().Perm()
	}
	if err := atomicfile.Write(r.SettingsPath, content, mode); err != nil {
		return false, fmt.Errorf("write %s: %w", r.SettingsPath, err)
	}
	return true, nil
}

// editContent returns the content that the file would have after edit. A missing file is an empty one.
func (r Registration) editContent(edit func(root jsonc.Node) error) (content []byte, isChanged bool, err error) {
	content, err = os.ReadFile(r.SettingsPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, false, err
	}
	document, err := jsonc.Parse(content)
	if err != nil {
		return nil, false, fmt.Errorf("%s: %w", r.SettingsPath, err)
	}
	originalContent := document.Bytes()
	if err := edit(document.Root()); err != nil {
		return nil, false, fmt.Errorf("%s: %w", r.SettingsPath, err)
	}
	content = document.Bytes()
	return content, !bytes.Equal(content, originalContent), nil
}
