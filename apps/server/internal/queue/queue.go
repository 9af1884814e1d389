// Package queue runs background tasks through asynq. A task runs at least once, on any replica,
// so its handler must be idempotent.
package queue

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount    = 4
	pollInterval   = 100 * time.Millisecond
	enqueueTimeout = time.Second
)

// Task names a kind of background work whose payload is P, encoded as JSON.
type Task[P any] string

// Queue is both producer and consumer. Register every handler and periodic job before running it.
type Queue struct {
	redis        *redis.Client
	client       *asynq.Client
	mux          *asynq.ServeMux
	periodicJobs []periodicJob
	logger       *slog.Logger
}

func New(redisClient *redis.Client, logger *slog.Logger) *Queue {
	return &Queue{
		redis:  redisClient,
		client: asynq.NewClientFromRedisClient(redisClient),
		mux:    asynq.NewServeMux(),
		logger: logger,
	}
}

// Handle registers the handler of task. A handler that returns an error is retried with backoff.
func Handle[P any](q *Queue, task Task[P], handler func(context.Context, P) error) {
	q.mux.HandleFunc(string(task), func(ctx context.Context, message *asynq.Task) error {
		var payload P
		if err := json.Unmarshal(message.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handler(ctx, payload)
	})
}

// Enqueue adds one task to the queue.
func Enqueue[P any](ctx context.Context, q *Queue, task Task[P], payload P, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of %s: %w", task, err)
	}
	return q.enqueue(ctx, asynq.NewTask(string(task), encoded, options...))
}

func (q *Queue) enqueue(ctx context.Context, task *asynq.Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue %s: %w", task.Type(), err)
	}
	return nil
}

// RunWorkers processes tasks until ctx ends.
// Tasks that are still unfinished after asynq's shutdown timeout return to the queue.
func (q *Queue) RunWorkers(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:       workerCount,
		TaskCheckInterval: pollInterval,
		Logger:            asynqLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.logger.ErrorContext(ctx, "task failed", "task", task.Type(), "error", err)
		}),
	})
	if err := server.Start(q.mux); err != nil {
		return fmt.Errorf("start task workers: %w", err)
	}
	defer server.Shutdown()
	<-ctx.Done()
	return nil
}
