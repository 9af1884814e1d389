package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// Config holds the SMTP settings.
type Config struct {
	Host     string        `env:"SMTP_HOST,notEmpty"`
	Port     int           `env:"SMTP_PORT"     envDefault:"587"`
	Security string        `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string        `env:"SMTP_USERNAME"`
	Password string        `env:"SMTP_PASSWORD"`
	Timeout  time.Duration `env:"SMTP_TIMEOUT"  envDefault:"10s"`
	From     string        `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender opens one connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

func NewSMTPSender(config Config) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("invalid MAIL_FROM: %w", err)
	}
	securityOption, err := parseSecurity(config.Security)
	if err != nil {
		return nil, err
	}
	options := []gomail.Option{securityOption, gomail.WithPort(config.Port), gomail.WithTimeout(config.Timeout)}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	if message.HTML != "" {
		email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	}

	// An error after delivery only means that the connection did not close cleanly.
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func parseSecurity(security string) (gomail.Option, error) {
	switch security {
	case "starttls":
		return gomail.WithTLSPolicy(gomail.TLSMandatory), nil
	case "tls":
		return gomail.WithSSL(), nil
	case "none":
		return gomail.WithTLSPolicy(gomail.NoTLS), nil
	default:
		return nil, fmt.Errorf("invalid SMTP_SECURITY %q: expected starttls, tls or none", security)
	}
}
