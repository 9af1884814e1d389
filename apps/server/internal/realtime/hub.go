// Package realtime delivers Socket.IO events to users, whichever replica holds their sockets.
// Delivery is best effort: a client fetches its data again after it reconnects.
package realtime

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Event is the name of a server event. openapi.ServerEvents lists the payloads.
type Event string

const (
	EventFirst          Event = "event:first"
	EventSessionUpdate  Event = "session:update"
	EventSessionWaiting Event = "session:waiting"
	EventGardenActions  Event = "garden:actions"
	EventFeedUpdate     Event = "feed:update"
	EventResourceChange Event = "resource:change"
)

// Identity is the owner of a socket.
type Identity struct {
	UserID        uuid.UUID
	AuthSessionID uuid.UUID
}

// AuthenticateFunc resolves a session token. It refuses one with the error code unauthorized.
type AuthenticateFunc func(ctx context.Context, token string) (Identity, error)

const outboxCapacity = 4096

// command is an emit or a disconnection, which each replica applies to its own sockets.
type command struct {
	Rooms      []string `json:"rooms"`
	Event      Event    `json:"event,omitempty"`
	Payload    any      `json:"payload,omitempty"`
	Disconnect bool     `json:"disconnect,omitempty"`
}

// localSockets is the sockets of this replica. It is an interface so that no Socket.IO type is
// reachable from Hub: every importer would compile the library's generics again, for seconds each.
type localSockets interface {
	http.Handler
	applyCommand(cmd command)
	listFeedSubscribers() []uuid.UUID
	runUntilDone(ctx context.Context)
}

// Hub is one replica's Socket.IO server. Its Emit and Disconnect methods neither block nor fail.
// Call them after the transaction has committed.
type Hub struct {
	sockets localSockets
	logger  *slog.Logger
	outbox  chan command
}

func NewHub(authenticate AuthenticateFunc, logger *slog.Logger) *Hub {
	return &Hub{
		sockets: newSocketServer(authenticate, logger),
		logger:  logger,
		outbox:  make(chan command, outboxCapacity),
	}
}

// Run closes unauthorized sockets periodically, and every socket once ctx ends.
func (h *Hub) Run(ctx context.Context) {
	h.sockets.runUntilDone(ctx)
}

func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	h.sockets.ServeHTTP(writer, request)
}

// Emit sends an event to every socket of a user.
func (h *Hub) Emit(userID uuid.UUID, event Event, payload any) {
	h.emitToUsers([]uuid.UUID{userID}, event, payload)
}

func (h *Hub) emitToUsers(userIDs []uuid.UUID, event Event, payload any) {
	rooms := make([]string, len(userIDs))
	for i, userID := range userIDs {
		rooms[i] = getUserRoom(userID)
	}
	h.broadcastCommand(command{Rooms: rooms, Event: event, Payload: payload})
}

// EmitResourceChange tells a user's apps to fetch resources again.
func (h *Hub) EmitResourceChange(userID uuid.UUID, resources ...openapi.Resource) {
	h.EmitResourceChangeToUsers([]uuid.UUID{userID}, resources...)
}

// EmitResourceChangeToUsers tells each user's apps to fetch resources again.
func (h *Hub) EmitResourceChangeToUsers(userIDs []uuid.UUID, resources ...openapi.Resource) {
	h.emitToUsers(userIDs, EventResourceChange, openapi.ResourceChange{Resources: resources})
}

// DisconnectUser closes every socket of a user. The clients do not reconnect.
func (h *Hub) DisconnectUser(userID uuid.UUID) {
	h.broadcastCommand(command{Rooms: []string{getUserRoom(userID)}, Disconnect: true})
}

// DisconnectAuthSession closes the sockets of one sign-in. The clients do not reconnect.
func (h *Hub) DisconnectAuthSession(authSessionID uuid.UUID) {
	h.broadcastCommand(command{Rooms: []string{getAuthSessionRoom(authSessionID)}, Disconnect: true})
}

func getUserRoom(userID uuid.UUID) string {
	return "user:" + userID.String()
}

func getAuthSessionRoom(authSessionID uuid.UUID) string {
	return "auth-session:" + authSessionID.String()
}

// broadcastCommand applies cmd here and queues it for the other replicas, so that a request
// never waits for Redis and local sockets work without it.
func (h *Hub) broadcastCommand(cmd command) {
	h.sockets.applyCommand(cmd)
	select {
	case h.outbox <- cmd:
	default:
		h.logger.Warn("realtime command dropped: outbox is full", "event", cmd.Event)
	}
}
