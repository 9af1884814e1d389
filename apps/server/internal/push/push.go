// Package push delivers notifications to phones through APNs and FCM.
package push

import (
	"context"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Sender delivers a message to all of a user's phones.
type Sender interface {
	// Send returns one result per element of recipient.Tokens, in order. A result is nil, an
	// *UnregisteredError, an error that wraps ErrRejected, or a temporary failure.
	Send(ctx context.Context, recipient Recipient, message Message) []error
}

// Recipient is a user and the tokens of their phones.
type Recipient struct {
	UserID uuid.UUID
	Tokens []Token
}

// Token addresses one installation of the app.
type Token struct {
	Value    string
	Platform openapi.MobilePlatform
	// IsSandbox selects the APNs development environment.
	IsSandbox bool
}

// Channel is the Android notification channel and the iOS thread of a message.
type Channel string

// The channels that the app creates on Android.
const (
	ChannelAgents Channel = "agents"
	ChannelTeams  Channel = "teams"
)

// Message is the content and delivery options of a notification.
type Message struct {
	Title   string
	Body    string
	Data    openapi.PushData
	Channel Channel
	// CollapseID makes the message replace an earlier one with the same value. At most 64 bytes.
	CollapseID string
	// TimeToLive is how long the push service keeps the message for an offline phone.
	TimeToLive time.Duration
	// IsTimeSensitive lets the message through an iOS Focus.
	IsTimeSensitive bool
}
