// Package queue runs periodic jobs through asynq. Each run is a task that executes at least once,
// on any replica, so its handler must be idempotent.
package queue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount  = 4
	pollInterval = 100 * time.Millisecond
)

// Queue is both producer and consumer. Register every job before running it.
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
