// Package devserver runs the real server with fake outside services, and adds the /dev routes.
// Both the development command and the API tests use it.
package devserver

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"net"
	"strings"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/dev/fakeclock"
	"github.com/mossbit/mossbit/apps/server/dev/fakemail"
	"github.com/mossbit/mossbit/apps/server/dev/fakepush"
	"github.com/mossbit/mossbit/apps/server/dev/fakestore"
	"github.com/mossbit/mossbit/apps/server/dev/hookbuild"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/config"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/server"
)

// Server is a server.Server together with its fakes.
type Server struct {
	*server.Server
	Config config.Config
	Logger *slog.Logger
	DB     *gorm.DB
	Clock  *fakeclock.Clock
	Redis  *miniredis.Miniredis

	Mail         *fakemail.Sender
	Push         *fakepush.Sender
	HookBinaries *hookbuild.Source
	Store        *fakestore.Store
	// Stores maps both platforms to Store. A test can replace its entries before the first purchase.
	Stores billing.Stores

	// NewReplica builds another server on the same database, Redis and fakes.
	NewReplica func() (*server.Server, error)

	redisClient io.Closer
}

// ParseConfig reads the settings in variables, with a default for each required one.
func ParseConfig(variables map[string]string) (config.Config, error) {
	merged := map[string]string{
		"LOG_LEVEL":     "warn",
		"PORT":          "8080",
		"DATABASE_URL":  "postgres:///mossbit_dev",
		"SUPPORT_EMAIL": "support@mossbit.test",
		// The secret is constant, so that sign-ins survive a restart.
		"JWT_SECRET": "mossbit-development-secret-not-for-production",
		"REDIS_URL":  "unused: the development server embeds Redis",

		"APNS_TEAM_ID":                  "XXXXXXXXXX",
		"APP_STORE_BUNDLE_ID":           "app.mossbit",
		"APP_STORE_APP_ID":              "0000000000",
		"GOOGLE_PLAY_PACKAGE_NAME":      "app.mossbit",
		"GOOGLE_PLAY_CERT_FINGERPRINTS": strings.Repeat("00:", 31) + "00",
	}
	overrides := maps.Clone(variables)
	maps.DeleteFunc(overrides, func(_, value string) bool { return value == "" })
	maps.Copy(merged, overrides)
	if merged["PUBLIC_URL"] == "" {
		merged["PUBLIC_URL"] = "http://localhost:" + merged["PORT"]
	}
	return config.Parse(merged)
}

// New builds a server on a migrated database. The caller must Close it.
func New(settings config.Config, db *gorm.DB, clock *fakeclock.Clock, logger *slog.Logger) (*Server, error) {
	store := fakestore.New(clock)
	if err := store.LoadPurchases(db); err != nil {
		return nil, err
	}
	s := &Server{
		Config:       settings,
		Logger:       logger,
		DB:           db,
		Clock:        clock,
		Mail:         &fakemail.Sender{},
		Push:         fakepush.NewSender(clock.Now),
		HookBinaries: hookbuild.NewSource(),
		Store:        store,
		Stores:       billing.Stores{openapi.MobilePlatformIos: store, openapi.MobilePlatformAndroid: store},
	}

	var err error
	if s.Redis, err = miniredis.Run(); err != nil {
		return nil, fmt.Errorf("start embedded Redis: %w", err)
	}
	redisClient, err := server.NewRedisClient("redis://" + s.Redis.Addr())
	if err != nil {
		return nil, err
	}
	s.redisClient = redisClient
	s.NewReplica = func() (*server.Server, error) { return server.New(buildDependencies(s, redisClient)) }
	if s.Server, err = s.NewReplica(); err != nil {
		return nil, err
	}
	s.registerRoutes()
	return s, nil
}

// Run serves on listener until ctx ends.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	go s.expireRedisKeys(ctx)
	return s.Server.Run(ctx, listener)
}

func (s *Server) Close() error {
	defer s.Redis.Close()
	return s.redisClient.Close()
}

// expireRedisKeys advances the time of miniredis, whose keys never expire by themselves.
func (s *Server) expireRedisKeys(ctx context.Context) {
	ticker := time.NewTicker(time.Second)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			s.Redis.FastForward(time.Second)
		}
	}
}

func buildDependencies(s *Server, redisClient *redis.Client) server.Dependencies {
	return server.Dependencies{
		Config:       s.Config,
		Logger:       s.Logger,
		Clock:        s.Clock,
		DB:           s.DB,
		Redis:        redisClient,
		Mailer:       s.Mail,
		Push:         s.Push,
		Stores:       s.Stores,
		HookBinaries: s.HookBinaries,
	}
}
