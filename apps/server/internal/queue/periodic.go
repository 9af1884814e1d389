package queue

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const enqueueTimeout = time.Second

type periodicJob struct {
	name     string
	interval time.Duration
}

// HandlePeriodic registers a job that one replica runs at each multiple of interval, in real time.
func (q *Queue) HandlePeriodic(name string, interval time.Duration, handler func(context.Context) error) {
	q.mux.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error { return handler(ctx) })
	q.periodicJobs = append(q.periodicJobs, periodicJob{name: name, interval: interval})
}

// RunPeriodicJob runs the named job in the calling goroutine, outside its schedule.
func (q *Queue) RunPeriodicJob(ctx context.Context, name string) error {
	return q.mux.ProcessTask(ctx, asynq.NewTask(name, nil))
}

// RunScheduler enqueues the periodic jobs until ctx ends.
func (q *Queue) RunScheduler(ctx context.Context) {
	var schedulers sync.WaitGroup
	for _, job := range q.periodicJobs {
		schedulers.Go(func() { q.scheduleJob(ctx, job) })
	}
	schedulers.Wait()
}

func (q *Queue) scheduleJob(ctx context.Context, job periodicJob) {
	for {
		slot := time.Now().Truncate(job.interval).Add(job.interval)
		select {
		case <-ctx.Done():
			return
		case <-time.After(time.Until(slot)):
		}
		if err := q.enqueueRun(ctx, job, slot); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			q.logger.WarnContext(ctx, "periodic job skipped", "task", job.name, "error", err)
		}
	}
}

// enqueueRun derives the task's ID from its time slot, so Redis accepts only the first replica's.
// A run ends by the next slot, which is also its retry, so a slow job cannot occupy every worker.
func (q *Queue) enqueueRun(ctx context.Context, job periodicJob, slot time.Time) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	lifetime := max(job.interval, time.Minute)
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(job.name, nil),
		asynq.TaskID(fmt.Sprintf("%s:%d", job.name, slot.UnixMilli())),
		asynq.Timeout(lifetime), asynq.Retention(lifetime), asynq.MaxRetry(0))
	return err
}
