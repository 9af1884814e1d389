// Package config declares the settings that every way of running the server shares.
// The package of each outside service declares that service's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config is documented in docs/deployment.md.
type Config struct {
	ListenHost             string     `env:"LISTEN_HOST"`
	Port                   int        `env:"PORT" envDefault:"8080"`
	PublicURL              string     `env:"PUBLIC_URL,notEmpty"`
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string     `env:"REDIS_URL,notEmpty"`
	JWTSecret              string     `env:"JWT_SECRET,notEmpty"`
	SupportEmail           string     `env:"SUPPORT_EMAIL,notEmpty"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SchedulesJobs          bool       `env:"SCHEDULE_JOBS" envDefault:"true"`
	UserRequestsPerSecond  int        `env:"USER_REQUESTS_PER_SECOND" envDefault:"20"`
	UserEventsPerSecond    int        `env:"USER_EVENTS_PER_SECOND" envDefault:"200"`
	Apps                   MobileApps
}

// Parse reads and validates the settings in variables, a map of environment variables.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for i, proxy := range config.TrustedProxies {
		config.TrustedProxies[i] = strings.TrimSpace(proxy)
	}
	config.Apps.normalize()
	return config, errors.Join(config.validate(), config.Apps.validate())
}

// ListenAddress returns the address for net.Listen. An empty ListenHost means every interface.
func (c Config) ListenAddress() string {
	return net.JoinHostPort(c.ListenHost, strconv.Itoa(c.Port))
}

func (c Config) validate() error {
	var errs []error
	if len(c.JWTSecret) < minJWTSecretBytes {
		errs = append(errs, fmt.Errorf("invalid JWT_SECRET length %d: expected at least %d bytes", len(c.JWTSecret), minJWTSecretBytes))
	}
	publicURL, err := url.Parse(c.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		errs = append(errs, fmt.Errorf("invalid PUBLIC_URL %q: expected an http or https URL", c.PublicURL))
	}
	if address, err := mail.ParseAddress(c.SupportEmail); err != nil || address.Address != c.SupportEmail {
		errs = append(errs, fmt.Errorf("invalid SUPPORT_EMAIL %q: expected an address such as support@example.com", c.SupportEmail))
	}
	for name, value := range map[string]int{
		"DATABASE_MAX_CONNECTIONS": c.DatabaseMaxConnections,
		"USER_REQUESTS_PER_SECOND": c.UserRequestsPerSecond,
		"USER_EVENTS_PER_SECOND":   c.UserEventsPerSecond,
	} {
		if value < 1 {
			errs = append(errs, fmt.Errorf("invalid %s %d: expected at least 1", name, value))
		}
	}
	return errors.Join(errs...)
}
