package queue

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

// periodicJobMaxRetries is low because the next interval repeats the job anyway.
const periodicJobMaxRetries = 2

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

// scheduleJob runs on every replica. The replicas derive the same task ID for a time slot,
// so Redis accepts only the first of their tasks.
func (q *Queue) scheduleJob(ctx context.Context, job periodicJob) {
	for {
		slot := time.Now().Truncate(job.interval).Add(job.interval)
		select {
		case <-ctx.Done():
			return
		case <-time.After(time.Until(slot)):
		}
		err := q.enqueue(ctx, asynq.NewTask(job.name, nil,
			asynq.TaskID(fmt.Sprintf("%s:%d", job.name, slot.UnixMilli())),
			asynq.Retention(max(job.interval, time.Minute)),
			asynq.MaxRetry(periodicJobMaxRetries)))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			q.logger.WarnContext(ctx, "periodic job skipped", "task", job.name, "error", err)
		}
	}
}
