//go:build integration

package integration

import (
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// redisServer is a redis-server process without persistence.
type redisServer struct {
	*process
	port   string
	client *redis.Client
}

func startRedis(t *testing.T, port string) redisServer {
	t.Helper()
	server := redisServer{
		process: startProcess(t, nil, "redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""),
		port:    port,
		client:  redis.NewClient(&redis.Options{Addr: "127.0.0.1:" + port}),
	}
	t.Cleanup(func() { server.client.Close() })
	server.waitUntilListening(port)
	return server
}

// waitForSubscribers waits until replicaCount replicas receive each other's socket events.
func (r redisServer) waitForSubscribers(replicaCount int64) {
	r.t.Helper()
	waitUntil(r.t, "the replicas subscribe", func() bool {
		return int64(strings.Count(r.client.ClientList(r.t.Context()).Val(), " psub=1 ")) == replicaCount
	})
}

// runJobs enqueues a job runCount times, outside its schedule, and waits for the replicas to finish.
func (r redisServer) runJobs(name string, runCount int) {
	r.t.Helper()
	for range runCount {
		_, err := asynq.NewClientFromRedisClient(r.client).Enqueue(asynq.NewTask(name, nil, asynq.Retention(time.Hour)))
		require.NoError(r.t, err)
	}
	waitUntil(r.t, "the jobs have run", func() bool { return len(r.listCompletedTasks()) == runCount })
}

func (r redisServer) listCompletedTasks() []*asynq.TaskInfo {
	// The queue does not exist, which is an error, until its first task.
	tasks, _ := asynq.NewInspectorFromRedisClient(r.client).ListCompletedTasks("default")
	return tasks
}
