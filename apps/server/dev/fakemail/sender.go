// Package fakemail records mail instead of sending it.
package fakemail

import (
	"context"
	"strings"
	"sync"

	"github.com/mossbit/mossbit/apps/server/internal/mail"
)

// Sender implements mail.Sender. Its zero value is ready for use.
type Sender struct {
	mutex    sync.Mutex
	messages []mail.Message
	err      error
}

func (s *Sender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err == nil {
		s.messages = append(s.messages, message)
	}
	return s.err
}

// SetError makes Send fail with err, or succeed again if err is nil.
func (s *Sender) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// ListMessages returns the messages sent to an address, or all if to is empty, oldest first.
func (s *Sender) ListMessages(to string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range s.messages {
		if to == "" || strings.EqualFold(message.To, strings.TrimSpace(to)) {
			messages = append(messages, message)
		}
	}
	return messages
}
