package server

import (
	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/item"
	"github.com/mossbit/mossbit/apps/server/internal/pages"
	"github.com/mossbit/mossbit/apps/server/internal/profile"
	"github.com/mossbit/mossbit/apps/server/internal/unlock"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

// GardenDependencies holds the outside services of the garden, items and billing.
type GardenDependencies struct {
	Stores billing.Stores
}

func wireGarden(w *wiring) api.GardenHandlers {
	gardens := garden.NewService(w.DB, w.Clock, w.Hub)
	items := item.NewService(w.DB, w.Clock, w.Hub)
	unlocks := unlock.NewService(w.DB, w.Clock, w.Hub)
	subscriptions := billing.NewService(w.DB, w.Clock, w.Hub, w.Garden.Stores, item.ApplyEntitlement, w.Logger)

	worker.RegisterGardenJobs(w.Queue, gardens, subscriptions)
	w.addRoutes(pages.NewHandler(w.Config.SupportEmail).RegisterRoutes)
	return api.GardenHandlers{
		GardenHandler:  api.GardenHandler{Gardens: gardens, Unlocks: unlocks},
		ItemHandler:    api.ItemHandler{Items: items, Unlocks: unlocks, Profiles: profile.NewService(w.DB, w.Clock)},
		BillingHandler: api.BillingHandler{Billing: subscriptions},
	}
}
