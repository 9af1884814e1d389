package realtime

import "context"

func (h *Hub) DisconnectUnauthorizedSockets(ctx context.Context) {
	h.sockets.(*socketServer).disconnectUnauthorizedSockets(ctx)
}
