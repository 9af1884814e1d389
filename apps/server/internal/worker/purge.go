// Package worker binds background jobs to the services that run them.
package worker

import (
	"context"
	"errors"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/queue"
)

// PurgeJob deletes the rows that are past their retention.
const PurgeJob = "retention:purge"

const purgeInterval = time.Hour

// Purger is a service that owns rows with a limited lifetime.
type Purger interface {
	PurgeExpired(ctx context.Context) error
}

func RegisterPurgeJob(jobs *queue.Queue, purgers ...Purger) {
	jobs.HandlePeriodic(PurgeJob, purgeInterval, func(ctx context.Context) (err error) {
		for _, purger := range purgers {
			err = errors.Join(err, purger.PurgeExpired(ctx))
		}
		return err
	})
}
