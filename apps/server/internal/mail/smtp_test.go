package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/smtpmock"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
)

var testMessage = mail.Message{To: "alice@example.com", Subject: "인증 코드", Text: "코드 123456", HTML: `<p lang="ko">코드 123456</p>`}

func startSMTPServer(t *testing.T) (*smtpmock.Server, mail.Config) {
	server := smtpmock.StartServer(t)
	return server, mail.Config{
		Host:     "127.0.0.1",
		Port:     server.Port,
		Security: "none",
		Timeout:  10 * time.Second,
		From:     "Mossbit <hello@example.com>",
	}
}

func sendTestMessage(t *testing.T, config mail.Config) error {
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), testMessage)
}

func TestSendDeliversUnicodeTextAndHTML(t *testing.T) {
	server, config := startSMTPServer(t)

	require.NoError(t, sendTestMessage(t, config))

	assert.Equal(t, []mail.Message{testMessage}, server.ListMessages(""))
}

func TestSendReportsARefusedRecipient(t *testing.T) {
	server, config := startSMTPServer(t)
	server.RefusesRecipients.Store(true)

	assert.ErrorContains(t, sendTestMessage(t, config), "no such user")
}

func TestSendNeverFallsBackFromSTARTTLSToPlainText(t *testing.T) {
	server, config := startSMTPServer(t)
	config.Security = "starttls"

	require.ErrorContains(t, sendTestMessage(t, config), "STARTTLS")

	assert.Empty(t, server.ListMessages(""))
}

func TestSendTimesOutWhenTheServerHangs(t *testing.T) {
	server, config := startSMTPServer(t)
	server.IsHanging.Store(true)
	config.Timeout = 50 * time.Millisecond

	assert.ErrorContains(t, sendTestMessage(t, config), "timeout")
}
