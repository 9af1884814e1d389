// Package fakepush records push messages in memory instead of delivering them.
package fakepush

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/push"
)

// Message is one recorded call of Send.
type Message struct {
	UserID uuid.UUID        `json:"userId"`
	Title  string           `json:"title"`
	Body   string           `json:"body"`
	Data   openapi.PushData `json:"data"`
	SentAt time.Time        `json:"sentAt"`
}

// Sender implements push.Sender.
type Sender struct {
	now      func() time.Time
	mutex    sync.Mutex
	messages []Message
	respond  ResponseFunc
}

// ResponseFunc gives the push service's result for one token.
type ResponseFunc func(ctx context.Context, token push.Token) error

// AcceptToken is the default ResponseFunc.
func AcceptToken(context.Context, push.Token) error { return nil }

// NewSender returns a Sender that reads each message's SentAt from now.
func NewSender(now func() time.Time) *Sender {
	return &Sender{now: now, messages: []Message{}, respond: AcceptToken}
}

// SetResponse makes later sends fail, block or succeed as respond does.
func (s *Sender) SetResponse(respond ResponseFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.respond = respond
}

// Send records one message if any of the recipient's tokens is accepted.
func (s *Sender) Send(ctx context.Context, recipient push.Recipient, message push.Message) []error {
	s.mutex.Lock()
	respond := s.respond
	s.mutex.Unlock()

	results := make([]error, len(recipient.Tokens))
	for i, token := range recipient.Tokens {
		results[i] = respond(ctx, token)
	}
	if slices.Contains(results, nil) {
		s.recordMessage(recipient, message)
	}
	return results
}

func (s *Sender) recordMessage(recipient push.Recipient, message push.Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, Message{
		UserID: recipient.UserID,
		Title:  message.Title,
		Body:   message.Body,
		Data:   message.Data,
		SentAt: s.now(),
	})
}

// ListMessages returns the messages sent to a user, oldest first.
func (s *Sender) ListMessages(userID uuid.UUID) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message Message) bool { return message.UserID != userID })
}
