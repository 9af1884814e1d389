package realtime

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	channelPrefix  = "mossbit:realtime:"
	publishTimeout = 250 * time.Millisecond
	// publishInterval lets a busy replica collect several commands for each message.
	publishInterval = 10 * time.Millisecond
)

// Relay connects a Hub to those of the other replicas. Hub holds no Redis client, because every
// package that can reach that type compiles thousands of its method wrappers again.
type Relay struct {
	hub   *Hub
	redis *redis.Client
	// channel is where this replica publishes.
	channel string
}

func NewRelay(hub *Hub, redisClient *redis.Client) Relay {
	return Relay{hub: hub, redis: redisClient, channel: channelPrefix + uuid.NewString()}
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
			commands := []command{cmd}
			for range len(r.hub.outbox) {
				commands = append(commands, <-r.hub.outbox)
			}
			if err := r.publishCommands(ctx, commands); err != nil && ctx.Err() == nil {
				r.hub.logger.Warn("realtime commands not relayed", "count", len(commands), "error", err)
			}
			time.Sleep(publishInterval)
		}
	}
}

func (r Relay) publishCommands(ctx context.Context, commands []command) error {
	encoded, err := json.Marshal(commands)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return r.redis.Publish(ctx, r.channel, encoded).Err()
}

func (r Relay) runSubscriber(ctx context.Context) {
	// The subscription reconnects by itself, and closing it closes its channel.
	subscription := r.redis.PSubscribe(ctx, channelPrefix+"*")
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		if message.Channel != r.channel {
			r.applyMessage(message.Payload)
		}
	}
}

func (r Relay) applyMessage(payload string) {
	var commands []command
	if err := json.Unmarshal([]byte(payload), &commands); err != nil {
		r.hub.logger.Error("invalid realtime message", "error", err)
		return
	}
	for _, cmd := range commands {
		r.hub.sockets.applyCommand(cmd)
	}
}
