package worker

import (
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/queue"
)

const (
	// GardenTickJob spends energy while the app is closed.
	GardenTickJob = "garden:tick"
	// SubscriptionRefreshJob asks the stores about the subscriptions that are due.
	SubscriptionRefreshJob = "billing:refresh"

	gardenTickInterval          = 15 * time.Minute
	subscriptionRefreshInterval = time.Minute
)

func RegisterGardenJobs(jobs *queue.Queue, gardens *garden.Service, subscriptions *billing.Service) {
	jobs.HandlePeriodic(GardenTickJob, gardenTickInterval, gardens.RunScheduledTicks)
	jobs.HandlePeriodic(SubscriptionRefreshJob, subscriptionRefreshInterval, subscriptions.RefreshDueSubscriptions)
}
