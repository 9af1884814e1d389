package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/mail"
)

// smtpMock is both the backend and the session of a loopback SMTP server.
type smtpMock struct {
	recipientErr error
	messages     chan []byte
}

func (m *smtpMock) NewSession(*smtp.Conn) (smtp.Session, error) { return m, nil }
func (m *smtpMock) Mail(string, *smtp.MailOptions) error        { return nil }
func (m *smtpMock) Rcpt(string, *smtp.RcptOptions) error        { return m.recipientErr }
func (m *smtpMock) Logout() error                               { return nil }
func (m *smtpMock) Reset()                                      {}

func (m *smtpMock) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	m.messages <- message
	return err
}

var testMessage = mail.Message{To: "alice@example.com", Subject: "로그인 코드", Text: "코드는 123456입니다."}

func listenOnLoopback(t *testing.T) (net.Listener, mail.Config) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener, mail.Config{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Security: "none",
		Timeout:  10 * time.Second,
		From:     "Mossbit <hello@example.com>",
	}
}

func startSMTPServer(t *testing.T, recipientErr error) (*smtpMock, mail.Config) {
	listener, config := listenOnLoopback(t)
	mock := &smtpMock{recipientErr: recipientErr, messages: make(chan []byte, 1)}
	go func() { _ = smtp.NewServer(mock).Serve(listener) }()
	return mock, config
}

func sendTestMessage(t *testing.T, config mail.Config) error {
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), testMessage)
}

func parseMessage(t *testing.T, data []byte) mail.Message {
	parsed, err := netmail.ReadMessage(bytes.NewReader(data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	return mail.Message{To: strings.Trim(parsed.Header.Get("To"), "<>"), Subject: subject, Text: strings.TrimSpace(string(body))}
}

func TestSendDeliversUnicodeText(t *testing.T) {
	mock, config := startSMTPServer(t, nil)

	require.NoError(t, sendTestMessage(t, config))

	assert.Equal(t, testMessage, parseMessage(t, <-mock.messages))
}

func TestSendReportsARefusedRecipient(t *testing.T) {
	_, config := startSMTPServer(t, &smtp.SMTPError{Code: 550, Message: "no such user"})

	assert.ErrorContains(t, sendTestMessage(t, config), "no such user")
}

func TestSendNeverFallsBackFromSTARTTLSToPlainText(t *testing.T) {
	mock, config := startSMTPServer(t, nil)
	config.Security = "starttls"

	require.ErrorContains(t, sendTestMessage(t, config), "STARTTLS")
	assert.Empty(t, mock.messages)
}

func TestSendTimesOutWhenTheServerNeverAnswers(t *testing.T) {
	_, config := listenOnLoopback(t)
	config.Timeout = 50 * time.Millisecond

	assert.ErrorContains(t, sendTestMessage(t, config), "timeout")
}
