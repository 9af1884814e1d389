// Package worker schedules the periodic jobs. docs/deployment.md describes them.
package worker

import (
	"context"
	"errors"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
)

// The names of the jobs in the queue and in the log.
const (
	GardenTickJob          = "garden:tick"
	SubscriptionRefreshJob = "billing:refresh"
	PurgeJob               = "retention:purge"
)

// Scheduler is the part of queue.Queue that registers jobs.
type Scheduler interface {
	HandlePeriodic(name string, interval time.Duration, handler func(context.Context) error)
}

// Purger is a service that owns rows with a limited lifetime.
type Purger interface {
	PurgeExpired(ctx context.Context) error
}

func RegisterJobs(jobs Scheduler, gardens *garden.Service, subscriptions *billing.Service, purgers []Purger) {
	jobs.HandlePeriodic(GardenTickJob, 15*time.Minute, gardens.RunScheduledTicks)
	jobs.HandlePeriodic(SubscriptionRefreshJob, time.Minute, subscriptions.RefreshDueSubscriptions)
	jobs.HandlePeriodic(PurgeJob, time.Hour, func(ctx context.Context) (err error) {
		for _, purger := range purgers {
			err = errors.Join(err, purger.PurgeExpired(ctx))
		}
		return err
	})
}
