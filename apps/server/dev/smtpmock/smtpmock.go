// Package smtpmock serves SMTP on loopback, for tests of the real mail client.
package smtpmock

import (
	"io"
	"mime"
	"net"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"github.com/mossbit/mossbit/apps/server/dev/fakemail"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
)

// Server accepts mail without TLS or authentication.
type Server struct {
	Port int
	// IsHanging makes new connections get no response to EHLO until the test ends.
	IsHanging atomic.Bool
	// RefusesRecipients makes RCPT fail with status 550.
	RefusesRecipients atomic.Bool

	t        testing.TB
	recorder fakemail.Sender
}

// StartServer returns a server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port, t: t}
	go func() { _ = smtp.NewServer(smtp.BackendFunc(server.openSession)).Serve(listener) }()
	return server
}

// ListMessages returns the decoded messages for an address, or all if to is empty, oldest first.
func (s *Server) ListMessages(to string) []mail.Message {
	return s.recorder.ListMessages(to)
}

func (s *Server) openSession(*smtp.Conn) (smtp.Session, error) {
	if s.IsHanging.Load() {
		<-s.t.Context().Done()
	}
	return session{server: s}, nil
}

type session struct {
	server *Server
}

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Logout() error                        { return nil }
func (session) Reset()                               {}

func (s session) Rcpt(string, *smtp.RcptOptions) error {
	if s.server.RefusesRecipients.Load() {
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	}
	return nil
}

func (s session) Data(reader io.Reader) error {
	message, err := decodeMessage(reader)
	if err != nil {
		return err
	}
	return s.server.recorder.Send(s.server.t.Context(), message)
}

func decodeMessage(reader io.Reader) (mail.Message, error) {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return mail.Message{}, err
	}
	bodies := map[gomail.ContentType]string{}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return mail.Message{}, err
		}
		bodies[part.GetContentType()] = strings.TrimSpace(string(content))
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.GetGenHeader(gomail.HeaderSubject)[0])
	return mail.Message{
		To:      parsed.GetTo()[0].Address,
		Subject: subject,
		Text:    bodies[gomail.TypeTextPlain],
		HTML:    bodies[gomail.TypeTextHTML],
	}, err
}
