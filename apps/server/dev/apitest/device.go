package apitest

import (
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Device is a client with a device token.
type Device struct {
	Client
	ID uuid.UUID

	server *Server
}

// PairDevice returns a client for the result of RegisterDevice.
func (u *User) PairDevice() *Device {
	u.t.Helper()
	result := u.RegisterDevice()
	return &Device{Client: u.WithToken(result.DeviceToken), ID: result.Device.ID, server: u.server}
}

// RegisterDevice pairs a computer named "Laptop" with the client's account.
func (c Client) RegisterDevice() openapi.PairDeviceResult {
	c.t.Helper()
	request := JSON{"pairingToken": c.CreatePairingToken(), "name": "Laptop", "os": "macos"}
	return Decode[openapi.PairDeviceResult](c.WithToken("").Post("/devices", request))
}

func (c Client) CreatePairingToken() string {
	c.t.Helper()
	return Decode[openapi.Pairing](c.Post("/devices/pairing", nil)).Token
}

// NewEvent is NewEventAt the server's current time.
func (s *Server) NewEvent(kind openapi.EventKind) openapi.ActivityEvent {
	return NewEventAt(kind, s.Clock.Now())
}

// NewEventAt returns an event from Claude Code's "session-1" on project "shop".
func NewEventAt(kind openapi.EventKind, at time.Time) openapi.ActivityEvent {
	return openapi.ActivityEvent{
		ID:        uuid.New(),
		SessionID: "session-1",
		Tool:      openapi.ToolClaudeCode,
		Kind:      kind,
		Project:   "shop",
		At:        at,
	}
}

// Ingest posts events as one batch, and requires that it is accepted.
func (d *Device) Ingest(events ...openapi.ActivityEvent) openapi.IngestResult {
	d.t.Helper()
	return Decode[openapi.IngestResult](d.Post("/ingest", openapi.IngestRequest{Events: events}))
}

// IngestMinutes posts a prompt in each of the minuteCount minutes that end with the current one.
func (d *Device) IngestMinutes(minuteCount int) {
	d.t.Helper()
	events := make([]openapi.ActivityEvent, minuteCount)
	for i := range events {
		events[i] = d.server.NewEvent(openapi.EventKindPrompt)
		events[i].At = events[i].At.Add(-time.Duration(i) * time.Minute)
	}
	d.Ingest(events...)
}
