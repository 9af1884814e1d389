package realtime

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	redisChannel   = "mossbit:realtime"
	publishTimeout = 250 * time.Millisecond
	outboxCapacity = 4096
)

// command is an emit or a disconnection, which each replica applies to its own sockets.
type command struct {
	ReplicaID  uuid.UUID `json:"replicaId"`
	Rooms      []string  `json:"rooms"`
	Event      Event     `json:"event,omitempty"`
	Payload    any       `json:"payload,omitempty"`
	Disconnect bool      `json:"disconnect,omitempty"`
}

// Run exchanges commands with the other replicas until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { h.runPublisher(ctx) })
	loops.Go(func() { h.runSubscriber(ctx) })
	loops.Go(func() { h.sockets.runUntilDone(ctx) })
	loops.Wait()
}

// broadcastCommand applies cmd here and queues it for the other replicas, so that a request
// never waits for Redis and local sockets work without it.
func (h *Hub) broadcastCommand(cmd command) {
	cmd.ReplicaID = h.replicaID
	h.sockets.applyCommand(cmd)
	select {
	case h.outbox <- cmd:
	default:
		h.logger.Warn("realtime command dropped: outbox is full", "event", cmd.Event)
	}
}

func (h *Hub) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case cmd := <-h.outbox:
			if err := h.publishCommand(ctx, cmd); err != nil && ctx.Err() == nil {
				h.logger.Warn("realtime command not relayed", "event", cmd.Event, "error", err)
			}
		}
	}
}

func (h *Hub) publishCommand(ctx context.Context, cmd command) error {
	encoded, err := json.Marshal(cmd)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return h.redis.Publish(ctx, redisChannel, encoded).Err()
}

func (h *Hub) runSubscriber(ctx context.Context) {
	// The subscription reconnects by itself, and closing it closes its channel.
	subscription := h.redis.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		var cmd command
		if err := json.Unmarshal([]byte(message.Payload), &cmd); err != nil {
			h.logger.Error("invalid realtime command", "error", err)
		} else if cmd.ReplicaID != h.replicaID {
			h.sockets.applyCommand(cmd)
		}
	}
}
