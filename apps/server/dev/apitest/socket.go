package apitest

import (
	"encoding/json"
	"fmt"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

const socketReadTimeout = 20 * time.Second

// Packet prefixes of the Engine.IO 4 and Socket.IO 5 protocols.
const (
	packetOpen       = "0"
	packetConnect    = "40"
	packetDisconnect = "41"
	packetEvent      = "42"
)

// Socket is a minimal Socket.IO client. Waiting for an event discards the events before it.
type Socket struct {
	t    testing.TB
	conn *websocket.Conn
}

// ConnectSocket connects with the client's token, and requires that the server accepts it.
func (c Client) ConnectSocket() *Socket {
	c.t.Helper()
	socket, err := c.TryConnectSocket()
	require.NoError(c.t, err)
	return socket
}

// TryConnectSocket returns an error if the server rejects the client's token.
func (c Client) TryConnectSocket() (*Socket, error) {
	c.t.Helper()
	url := "ws" + strings.TrimPrefix(c.URL, "http") + "/socket.io/?EIO=4&transport=websocket"
	conn, response, err := new(websocket.Dialer).DialContext(c.t.Context(), url, nil)
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { conn.Close() })

	socket := &Socket{t: c.t, conn: conn}
	socket.waitForPacket(packetOpen)
	socket.writePacket(fmt.Sprintf(`%s{"token":%q}`, packetConnect, c.Token))
	packet := socket.readPacket()
	// An event that is emitted during the handshake can precede the connect packet.
	for strings.HasPrefix(packet, packetEvent) {
		packet = socket.readPacket()
	}
	if !strings.HasPrefix(packet, packetConnect) {
		return nil, fmt.Errorf("socket rejected: %s", packet)
	}
	return socket, nil
}

// Emit sends an event without a payload.
func (s *Socket) Emit(event string) {
	s.t.Helper()
	s.writePacket(fmt.Sprintf("%s[%q]", packetEvent, event))
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() (event realtime.Event, payload json.RawMessage) {
	s.t.Helper()
	require.NoError(s.t, json.Unmarshal([]byte(s.waitForPacket(packetEvent)), &[]any{&event, &payload}))
	return event, payload
}

// WaitForEvent returns the payload of the next event with the expected name.
func WaitForEvent[T any](socket *Socket, expected realtime.Event) T {
	socket.t.Helper()
	for {
		if event, encoded := socket.ReadEvent(); event == expected {
			var payload T
			require.NoError(socket.t, json.Unmarshal(encoded, &payload))
			return payload
		}
	}
}

// WaitForResourceChange waits for a resource:change event that names resource.
func (s *Socket) WaitForResourceChange(resource openapi.Resource) {
	s.t.Helper()
	for {
		change := WaitForEvent[openapi.ResourceChange](s, realtime.EventResourceChange)
		if slices.Contains(change.Resources, resource) {
			return
		}
	}
}

// WaitForDisconnect waits until the server sends the disconnect packet, after which a client does not reconnect.
func (s *Socket) WaitForDisconnect() {
	s.t.Helper()
	s.waitForPacket(packetDisconnect)
}

// WaitForTransportClose requires that the connection ends in a way after which a client reconnects.
func (s *Socket) WaitForTransportClose() {
	s.t.Helper()
	require.NoError(s.t, s.conn.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	for {
		_, packet, err := s.conn.ReadMessage()
		if err != nil {
			require.False(s.t, os.IsTimeout(err), "the connection is still open")
			return
		}
		require.NotEqual(s.t, packetDisconnect, string(packet))
	}
}

// Close drops the connection without a closing handshake.
func (s *Socket) Close() {
	s.t.Helper()
	require.NoError(s.t, s.conn.Close())
}

// waitForPacket returns the data of the next packet that starts with prefix.
func (s *Socket) waitForPacket(prefix string) string {
	s.t.Helper()
	for {
		if data, ok := strings.CutPrefix(s.readPacket(), prefix); ok {
			return data
		}
	}
}

func (s *Socket) readPacket() string {
	s.t.Helper()
	require.NoError(s.t, s.conn.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	_, packet, err := s.conn.ReadMessage()
	require.NoError(s.t, err)
	return string(packet)
}

func (s *Socket) writePacket(packet string) {
	s.t.Helper()
	require.NoError(s.t, s.conn.WriteMessage(websocket.TextMessage, []byte(packet)))
}
