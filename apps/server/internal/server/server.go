// Package server assembles the application. Production and development differ only in the
// Dependencies that they pass to New.
package server

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/config"
	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/push"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	// writeTimeout allows for downloading the hook over a slow connection.
	writeTimeout    = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

// Dependencies holds the settings and the outside services. The caller closes DB and Redis.
type Dependencies struct {
	Config config.Config
	Logger *slog.Logger
	Clock  clock.Clock
	DB     *gorm.DB
	Redis  *redis.Client

	Mailer       mail.Sender
	Push         push.Sender
	Stores       billing.Stores
	HookBinaries hookrelease.Source
}

// JobRunner is the part of queue.Queue that runs jobs. See realtime.Relay for why Server exposes
// no type that holds a Redis client.
type JobRunner interface {
	RunWorkers(ctx context.Context) error
	RunPeriodicJob(ctx context.Context, name string) error
}

// Server is one replica.
type Server struct {
	Services
	Router *gin.Engine
	Hub    *realtime.Hub
	Queue  JobRunner

	// Each of loops runs until its context ends.
	loops []func(context.Context)
}

// Run serves on listener until ctx ends. It then finishes the requests in progress,
// and only after that closes the sockets and stops the background work.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))

	group.Go(func() error { return s.Queue.RunWorkers(backgroundCtx) })
	for _, loop := range s.loops {
		group.Go(func() error {
			loop(backgroundCtx)
			return nil
		})
	}
	group.Go(func() error {
		defer stopBackground()
		return serveHTTP(ctx, listener, s.Router)
	})
	return group.Wait()
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpServer.Serve(listener) }()
	select {
	case err := <-serveErr:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(httpServer.Shutdown(shutdownCtx), httpServer.Close())
}
