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

	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/config"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/ingest"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/queue"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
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
	Mailer mail.Sender
	Garden GardenDependencies
	Social SocialDependencies
	Hook   HookDependencies
}

// Server is one replica.
type Server struct {
	Router  *gin.Engine
	Hub     *realtime.Hub
	Queue   *queue.Queue
	Auth    *auth.Service
	Users   *user.Service
	Devices *device.Service
	Ingest  *ingest.Service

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
