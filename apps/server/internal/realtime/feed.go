package realtime

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// ListFeedSubscribers returns the users who are subscribed to the feed on this replica.
func (h *Hub) ListFeedSubscribers() []uuid.UUID {
	userIDs := map[uuid.UUID]bool{}
	for _, client := range h.listSockets() {
		if identity, ok := client.Data().(Identity); ok && client.Rooms().Has(getFeedRoom(identity.UserID)) {
			userIDs[identity.UserID] = true
		}
	}
	return slices.Collect(maps.Keys(userIDs))
}

// EmitToFeedSubscriber sends feed:update to a user's subscribed sockets on this replica.
func (h *Hub) EmitToFeedSubscriber(userID uuid.UUID, feed openapi.Feed) {
	h.applyCommand(command{Rooms: []socket.Room{getFeedRoom(userID)}, Event: EventFeedUpdate, Payload: feed})
}

// getFeedRoom returns a room per user, because blocks make each user's feed different.
func getFeedRoom(userID uuid.UUID) socket.Room {
	return socket.Room("feed:" + userID.String())
}
