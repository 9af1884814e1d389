package apitest

import (
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var signInCodePattern = regexp.MustCompile(`\d{6}`)

// User is a client with a session token.
type User struct {
	Client
	ID    uuid.UUID
	Email string

	server *Server
}

// Device is a client with a device token.
type Device struct {
	Client
	ID uuid.UUID

	server *Server
}

// CreateUser signs in as a new user whose email derives from displayName, and sets that name.
func (s *Server) CreateUser(displayName string) *User {
	s.t.Helper()
	user := s.SignIn(strings.ToLower(strings.ReplaceAll(displayName, " ", ".")) + "@example.com")
	user.Patch("/me", JSON{"displayName": displayName}).RequireSuccess()
	return user
}

// SignIn opens a session with an emailed code.
func (s *Server) SignIn(email string) *User {
	s.t.Helper()
	code := s.RequestSignInCode(email)
	result := Decode[openapi.SignInResult](s.Post("/auth/verify", JSON{"email": email, "code": code}))
	return &User{Client: s.WithToken(result.Token), ID: result.User.ID, Email: result.User.Email, server: s}
}

// RequestSignInCode requests a code and returns it as read from the email.
func (s *Server) RequestSignInCode(email string) string {
	s.t.Helper()
	s.Post("/auth/request", JSON{"email": email}).RequireSuccess()
	messages := s.Mail.ListMessages(email)
	require.NotEmpty(s.t, messages)
	return signInCodePattern.FindString(messages[len(messages)-1].Text)
}

// PairDevice pairs a computer named "Laptop".
func (u *User) PairDevice() *Device {
	u.t.Helper()
	pairing := Decode[openapi.Pairing](u.Post("/devices/pairing", nil))
	result := Decode[openapi.PairDeviceResult](
		u.server.Post("/devices", JSON{"pairingToken": pairing.Token, "name": "Laptop", "os": "macos"}))
	return &Device{Client: u.WithToken(result.DeviceToken), ID: result.Device.ID, server: u.server}
}

// NewEvent returns an event at the current time, from Claude Code's "session-1" on project "shop".
func (s *Server) NewEvent(kind openapi.EventKind) openapi.ActivityEvent {
	return openapi.ActivityEvent{
		ID:        uuid.New(),
		SessionID: "session-1",
		Tool:      openapi.ToolClaudeCode,
		Kind:      kind,
		Project:   "shop",
		At:        s.Clock.Now(),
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
