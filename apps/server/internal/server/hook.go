package server

import (
	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// HookDependencies holds the outside services that distribute the hook.
type HookDependencies struct {
	Binaries hookrelease.Source
}

func wireHook(w *wiring) api.PairingCommandsFunc {
	w.addRoutes(api.HookDownloadHandler{PublicURL: w.Config.PublicURL, Binaries: w.Hook.Binaries}.RegisterRoutes)
	return func(pairingToken string) openapi.PairingCommands {
		return hookrelease.BuildPairingCommands(w.Config.PublicURL, pairingToken)
	}
}
