// Command dev runs the server for development. It needs only PostgreSQL: Redis is embedded, and
// mail, push, the app stores and file storage are fakes.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/dev/devserver"
	"github.com/mossbit/mossbit/apps/server/dev/fakeclock"
	"github.com/mossbit/mossbit/apps/server/dev/fixtures"
	"github.com/mossbit/mossbit/apps/server/dev/localdb"
	"github.com/mossbit/mossbit/apps/server/internal/config"
	"github.com/mossbit/mossbit/apps/server/internal/database"
)

func main() {
	loadsFixtures := flag.Bool("fixtures", false, "load the test accounts and fill their history up to today")
	flag.Parse()
	if err := run(*loadsFixtures); err != nil {
		fmt.Fprintf(os.Stderr, "\nThe Mossbit server stopped.\n%v\n", err)
		os.Exit(1)
	}
}

func run(loadsFixtures bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := devserver.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)
	// The default of every interface lets a phone on the same network connect.
	listener, err := net.Listen("tcp", settings.ListenAddress())
	if err != nil {
		return explainListenError(err, settings.Port)
	}
	db, err := prepareDatabase(ctx, settings)
	if err != nil {
		return err
	}
	defer database.Close(db)

	server, err := devserver.New(settings, db, fakeclock.NewRunning(), slog.Default())
	if err != nil {
		return err
	}
	defer server.Close()

	logins := []fixtures.Login{}
	if loadsFixtures {
		if logins, err = fixtures.Load(ctx, server); err != nil {
			return fmt.Errorf("load fixtures: %w", err)
		}
	}
	fixtures.RegisterRoutes(server.Router, logins)
	go server.HookBinaries.BuildHostBinary(ctx)
	printBanner(settings.Port, logins)
	return server.Run(ctx, listener)
}

func explainListenError(err error, port int) error {
	cause := fmt.Sprintf("Port %d is in use or not permitted.", port)
	return fmt.Errorf("%s\nStop the process that uses it, or set another PORT in .env.\n\nDetails: %w", cause, err)
}

func prepareDatabase(ctx context.Context, settings config.Config) (*gorm.DB, error) {
	if err := localdb.EnsureDatabase(ctx, settings.DatabaseURL); err != nil {
		return nil, localdb.ExplainError(err, settings.DatabaseURL)
	}
	db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections, slog.Default())
	if err != nil {
		return nil, err
	}
	return db, database.Migrate(ctx, db)
}

func printBanner(port int, logins []fixtures.Login) {
	fmt.Printf("Mossbit server: http://localhost:%d\n", port)
	fmt.Printf("Sign-in codes:  http://localhost:%d/dev/emails\n", port)
	for _, login := range logins {
		fmt.Printf("Test login:     %-20s %s\n", login.Email, login.Description)
	}
}
