package agent

import (
	"fmt"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
)

// Host is the computer on which tools are registered.
type Host struct {
	HomeDirectory  string
	ExecutablePath string
	IsWindows      bool
	Getenv         func(name string) string
}

// formatCommand returns the shell command that calls the hook. It holds no version or token,
// because Codex withdraws its approval when the command changes.
func (h Host) formatCommand(tool api.Tool) string {
	if h.IsWindows {
		// PowerShell treats the typographic single quotes like the ASCII one.
		escaper := strings.NewReplacer(`\`, "/", "'", "''", "‘", "‘‘", "’", "’’", "‚", "‚‚", "‛", "‛‛")
		return fmt.Sprintf("& '%s' hook %s", escaper.Replace(h.ExecutablePath), tool)
	}
	return fmt.Sprintf("'%s' hook %s", strings.ReplaceAll(h.ExecutablePath, "'", `'\''`), tool)
}

// formatGuardedCommand is formatCommand made to succeed silently even if the executable was
// deleted. Without the guard, Gemini CLI would block every prompt.
func (h Host) formatGuardedCommand(tool api.Tool) string {
	if h.IsWindows {
		return "try { " + h.formatCommand(tool) + " 2>$null } catch {}; exit 0"
	}
	return h.formatCommand(tool) + " 2>/dev/null || true"
}
