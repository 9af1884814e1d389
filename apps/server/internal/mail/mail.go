// Package mail builds and sends email.
package mail

import "context"

type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	// HTML, if set, is the alternative to Text for clients that can show it.
	HTML string `json:"html,omitempty"`
}

// Sender submits a message to a mail server, and returns once the server has accepted it.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
