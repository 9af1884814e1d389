// Command server runs one production replica. docs/deployment.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/server"
)

func main() {
	var logLevel slog.LevelVar
	configureLogging(&logLevel)
	if err := run(&logLevel); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(logLevel *slog.LevelVar) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	dependencies, err := loadDependencies()
	if err != nil {
		return err
	}
	settings := dependencies.Config
	logLevel.Set(settings.LogLevel)

	if dependencies.Redis, err = server.NewRedisClient(settings.RedisURL); err != nil {
		return err
	}
	defer dependencies.Redis.Close()
	if dependencies.DB, err = database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections, slog.Default()); err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer database.Close(dependencies.DB)
	if err := database.Migrate(ctx, dependencies.DB); err != nil {
		return err
	}

	replica, err := server.New(dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress())
	if err != nil {
		return err
	}
	slog.Info("server listening", "port", settings.Port)
	return replica.Run(ctx, listener)
}
