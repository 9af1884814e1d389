package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	authenticationTimeout    = 5 * time.Second
	reauthenticationInterval = 5 * time.Minute
)

// acceptSocket is the connection middleware. It prepares the socket before the client learns that
// it is connected, so the client misses no event after that.
func (h *Hub) acceptSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	identity, err := h.authenticateSocket(client)
	if apperror.HasCode(err, openapi.ErrorCodeUnauthorized) {
		next(socket.NewExtendedError(string(openapi.ErrorCodeUnauthorized), nil))
		return
	}
	if err == nil {
		err = h.registerSocket(client, identity)
	}
	if err != nil {
		// A client retries after a closed transport, but never after a rejection.
		h.logger.Error("socket connection failed", "error", err)
		client.Conn().Close(true)
		return
	}
	next(nil)
}

func (h *Hub) authenticateSocket(client *socket.Socket) (Identity, error) {
	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	defer cancel()
	token, _ := client.Handshake().Auth["token"].(string)
	return h.authenticate(ctx, token)
}

func (h *Hub) registerSocket(client *socket.Socket, identity Identity) error {
	client.Join(getUserRoom(identity.UserID), getAuthSessionRoom(identity.AuthSessionID))
	client.SetData(identity)
	return errors.Join(
		client.On("feed:subscribe", func(...any) { client.Join(getFeedRoom(identity.UserID)) }),
		client.On("feed:unsubscribe", func(...any) { client.Leave(getFeedRoom(identity.UserID)) }),
	)
}

// runReauthentication closes the sockets whose token has expired, or was revoked while Redis
// could not relay the disconnection.
func (h *Hub) runReauthentication(ctx context.Context) {
	ticker := time.NewTicker(reauthenticationInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			h.disconnectUnauthorizedSockets(ctx)
		}
	}
}

func (h *Hub) disconnectUnauthorizedSockets(ctx context.Context) {
	for _, client := range h.listSockets() {
		if ctx.Err() != nil {
			return
		}
		if _, err := h.authenticateSocket(client); apperror.HasCode(err, openapi.ErrorCodeUnauthorized) {
			client.Disconnect(false)
		}
	}
}

// listSockets returns the sockets that are connected to this replica.
func (h *Hub) listSockets() []*socket.Socket {
	return h.server.Sockets().Sockets().Values()
}
