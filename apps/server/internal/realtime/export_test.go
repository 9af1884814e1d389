package realtime

import (
	"context"
	"time"
)

func (h *Hub) DisconnectUnauthorizedSockets(ctx context.Context) {
	h.sockets.(*socketServer).disconnectUnauthorizedSockets(ctx)
}

// DelayAfterEachPacket suspends a goroutine that has just sent a packet, as a loaded scheduler may.
func (h *Hub) DelayAfterEachPacket(delay time.Duration) error {
	return h.sockets.(*socketServer).server.Engine().On("drain", func(...any) { time.Sleep(delay) })
}
