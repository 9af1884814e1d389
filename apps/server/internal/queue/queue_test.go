package queue_test

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/queue"
)

const testTimeout = 30 * time.Second

func newQueue(t *testing.T, redisServer *miniredis.Miniredis) *queue.Queue {
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	t.Cleanup(func() { client.Close() })
	return queue.New(client, slog.New(slog.DiscardHandler))
}

func startQueue(t *testing.T, jobs *queue.Queue) {
	var loops sync.WaitGroup
	loops.Go(func() { assert.NoError(t, jobs.RunWorkers(t.Context())) })
	loops.Go(func() { jobs.RunScheduler(t.Context()) })
	t.Cleanup(loops.Wait)
}

func receiveValue[T any](t *testing.T, values <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(testTimeout):
		t.Fatal("no task ran before the timeout")
	}
	return value
}

func TestTwoReplicasRunEachSlotOfAPeriodicJobOnce(t *testing.T) {
	redisServer, taskIDs := miniredis.RunT(t), make(chan string, 1000)
	for range 2 {
		jobs := newQueue(t, redisServer)
		jobs.HandlePeriodic("job", 100*time.Millisecond, func(ctx context.Context) error {
			taskID, _ := asynq.GetTaskID(ctx)
			taskIDs <- taskID
			return nil
		})
		startQueue(t, jobs)
	}

	slots := map[string]bool{}
	for range 6 {
		taskID := receiveValue(t, taskIDs)
		require.Regexp(t, `^job:\d+00$`, taskID)
		slots[taskID] = true
	}

	assert.Len(t, slots, 6)
}
