package realtime

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	redisChannel   = "mossbit:realtime"
	publishTimeout = 250 * time.Millisecond
)

// Relay connects a Hub to those of the other replicas. Hub holds no Redis client, because every
// package that can reach that type compiles thousands of its method wrappers again.
type Relay struct {
	hub   *Hub
	redis *redis.Client
}

func NewRelay(hub *Hub, redisClient *redis.Client) Relay {
	return Relay{hub: hub, redis: redisClient}
}

// Run exchanges commands with the other replicas until ctx ends.
func (r Relay) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { r.runPublisher(ctx) })
	loops.Go(func() { r.runSubscriber(ctx) })
	loops.Wait()
}

func (r Relay) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case cmd := <-r.hub.outbox:
			if err := r.publishCommand(ctx, cmd); err != nil && ctx.Err() == nil {
				r.hub.logger.Warn("realtime command not relayed", "event", cmd.Event, "error", err)
			}
		}
	}
}

func (r Relay) publishCommand(ctx context.Context, cmd command) error {
	encoded, err := json.Marshal(cmd)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return r.redis.Publish(ctx, redisChannel, encoded).Err()
}

func (r Relay) runSubscriber(ctx context.Context) {
	// The subscription reconnects by itself, and closing it closes its channel.
	subscription := r.redis.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		var cmd command
		if err := json.Unmarshal([]byte(message.Payload), &cmd); err != nil {
			r.hub.logger.Error("invalid realtime command", "error", err)
		} else if cmd.ReplicaID != r.hub.replicaID {
			r.hub.sockets.applyCommand(cmd)
		}
	}
}
