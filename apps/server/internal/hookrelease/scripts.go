package hookrelease

import (
	_ "embed" // For the scripts.
	"fmt"
	"regexp"
	"strings"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const serverURLPlaceholder = "'@SERVER_URL@'"

var (
	//go:embed hook.sh
	shellScript string
	//go:embed hook.ps1
	powerShellScript string

	// plainURLPattern matches a URL that no shell needs in quotes.
	plainURLPattern = regexp.MustCompile(`^[\w:/.-]+$`)
	// powerShellEscaper also doubles the typographic single quotes, which PowerShell treats like the ASCII one.
	powerShellEscaper = strings.NewReplacer("'", "''", "‘", "‘‘", "’", "’’", "‚", "‚‚", "‛", "‛‛")
)

// BuildPairingCommands returns the one-line commands, kept short enough to type from a phone's screen.
func BuildPairingCommands(publicURL, pairingToken string) openapi.PairingCommands {
	shellURL, powerShellURL := publicURL+"/hook.sh", publicURL+"/hook.ps1"
	if !plainURLPattern.MatchString(publicURL) {
		shellURL, powerShellURL = quoteForShell(shellURL), quoteForPowerShell(powerShellURL)
	}
	return openapi.PairingCommands{
		Unix: fmt.Sprintf("curl -fsSL %s | sh -s %s", shellURL, pairingToken),
		// Without quotes, PowerShell reads a token such as 234567KB as a number.
		Windows: fmt.Sprintf("& ([scriptblock]::Create((irm %s))) %s", powerShellURL, quoteForPowerShell(pairingToken)),
	}
}

// RenderShellScript returns the script of the one-line command for macOS and Linux.
func RenderShellScript(publicURL string) string {
	// A checkout on Windows may have converted the line endings, which sh rejects.
	script := strings.ReplaceAll(shellScript, "\r\n", "\n")
	return strings.Replace(script, serverURLPlaceholder, quoteForShell(publicURL), 1)
}

// RenderPowerShellScript returns the script of the one-line command for Windows.
func RenderPowerShellScript(publicURL string) string {
	return strings.Replace(powerShellScript, serverURLPlaceholder, quoteForPowerShell(publicURL), 1)
}

func quoteForShell(text string) string {
	return "'" + strings.ReplaceAll(text, "'", `'\''`) + "'"
}

func quoteForPowerShell(text string) string {
	return "'" + powerShellEscaper.Replace(text) + "'"
}
