package server

import "github.com/mossbit/mossbit/apps/server/internal/api"

// GardenDependencies holds the outside services of the garden, items and billing.
type GardenDependencies struct{}

func wireGarden(_ *wiring) api.GardenHandlers {
	return api.GardenHandlers{}
}
