package realtime

import (
	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// ListFeedSubscribers returns the users who are subscribed to the feed on this replica.
func (h *Hub) ListFeedSubscribers() []uuid.UUID {
	return h.sockets.listFeedSubscribers()
}

// EmitToFeedSubscriber sends feed:update to a user's subscribed sockets on this replica.
func (h *Hub) EmitToFeedSubscriber(userID uuid.UUID, feed openapi.Feed) {
	h.sockets.applyCommand(command{Rooms: []string{getFeedRoom(userID)}, Event: EventFeedUpdate, Payload: feed})
}

// getFeedRoom returns a room per user, because blocks make each user's feed different.
func getFeedRoom(userID uuid.UUID) string {
	return "feed:" + userID.String()
}
