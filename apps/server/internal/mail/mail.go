// Package mail sends plain-text email.
package mail

import "context"

type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender hands a message to a mail server, and returns once the server has accepted it.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
