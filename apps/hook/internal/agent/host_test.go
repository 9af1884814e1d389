package agent

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
)

func createHost(executablePath string, environment map[string]string) Host {
	return Host{HomeDirectory: "/home", ExecutablePath: executablePath, Getenv: func(name string) string { return environment[name] }}
}

func listSettingsPaths(host Host) []string {
	var paths []string
	for _, tool := range ListTools() {
		paths = append(paths, filepath.ToSlash(tool.BuildRegistration(host).SettingsPath))
	}
	return paths
}

func TestSettingsFilesAreInTheHomeDirectoryByDefault(t *testing.T) {
	assert.Equal(t,
		[]string{"/home/.claude/settings.json", "/home/.cursor/hooks.json", "/home/.codex/hooks.json", "/home/.gemini/settings.json"},
		listSettingsPaths(createHost("", nil)))
}

func TestEnvironmentVariablesMoveTheSettingsFiles(t *testing.T) {
	host := createHost("", map[string]string{"CLAUDE_CONFIG_DIR": "/a", "CODEX_HOME": "/b", "GEMINI_CLI_HOME": "/c"})

	assert.Equal(t,
		[]string{"/a/settings.json", "/home/.cursor/hooks.json", "/b/hooks.json", "/c/.gemini/settings.json"},
		listSettingsPaths(host))
}

func TestWindowsCommandIsGuardedPowerShell(t *testing.T) {
	host := createHost(`C:\Users\O'Neil 김\.mossbit\bin\mossbit.exe`, nil)
	host.IsWindows = true

	handler := claudeCode.BuildRegistration(host).Handler

	assert.Equal(t, `try { & 'C:/Users/O''Neil 김/.mossbit/bin/mossbit.exe' hook claude_code 2>$null } catch {}; exit 0`, handler.Command)
	assert.Equal(t, "powershell", handler.Shell)
}
