package hookrelease

import (
	_ "embed" // For the scripts.
	"strings"
)

// serverURLPlaceholder stands between single quotes in both scripts.
const serverURLPlaceholder = "@SERVER_URL@"

var (
	//go:embed hook.sh
	shellScript string
	//go:embed hook.ps1
	powerShellScript string
)

// RenderShellScript returns the script of the one-line command for macOS and Linux.
func RenderShellScript(publicURL string) string {
	// A checkout on Windows may have converted the line endings, which sh rejects.
	script := strings.ReplaceAll(shellScript, "\r\n", "\n")
	return strings.Replace(script, serverURLPlaceholder, strings.ReplaceAll(publicURL, "'", `'\''`), 1)
}

// RenderPowerShellScript returns the script of the one-line command for Windows.
func RenderPowerShellScript(publicURL string) string {
	// PowerShell treats the typographic single quotes like the ASCII one.
	escaper := strings.NewReplacer("'", "''", "‘", "‘‘", "’", "’’", "‚", "‚‚", "‛", "‛‛")
	return strings.Replace(powerShellScript, serverURLPlaceholder, escaper.Replace(publicURL), 1)
}
