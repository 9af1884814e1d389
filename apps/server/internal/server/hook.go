package server

import (
	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// HookDependencies holds the outside services that distribute the hook.
type HookDependencies struct{}

func wireHook(_ *wiring) api.PairingCommandsFunc {
	return func(pairingToken string) openapi.PairingCommands {
		return openapi.PairingCommands{Unix: "mossbit pair " + pairingToken, Windows: "mossbit pair " + pairingToken}
	}
}
