package config

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/mossbit/mossbit/apps/hook/internal/atomicfile"
	"github.com/mossbit/mossbit/apps/hook/internal/jsonc"
)

// readSettingsFile leaves settings unchanged if the file is missing.
func readSettingsFile(path string, settings any) error {
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := jsonc.Unmarshal(content, settings); err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	return nil
}

func writeSettingsFile(path string, settings any) error {
	content, err := json.MarshalIndent(settings, "", "  ")
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(path), PrivateDirectoryMode); err != nil {
		return err
	}
	return atomicfile.Write(path, append(content, '\n'), PrivateFileMode)
}
