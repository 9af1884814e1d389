// Package apitest runs the real server for a test: on a loopback port, with its own database,
// fake outside services and a frozen clock. It checks every response against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/devserver"
	"github.com/mossbit/mossbit/apps/server/dev/fakeclock"
	"github.com/mossbit/mossbit/apps/server/dev/testdb"
)

// StartTime is the initial time of every test's clock: noon on a Wednesday.
var StartTime = time.Date(2027, time.January, 13, 12, 0, 0, 0, time.UTC)

// Server is a running server. Its embedded Client sends requests without a token.
type Server struct {
	*devserver.Server
	Client
	queryCounter *queryCounter
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return NewServerWithSettings(t, map[string]string{})
}

// NewServerWithSettings is NewServer with additional environment variables.
func NewServerWithSettings(t testing.TB, variables map[string]string) *Server {
	t.Helper()
	listener, url := listenOnLoopback(t)
	variables["PUBLIC_URL"], variables["SCHEDULE_JOBS"] = url, "false"
	settings, err := devserver.ParseConfig(variables)
	require.NoError(t, err)

	db := testdb.Open(t)
	counter := &queryCounter{Interface: db.Logger}
	db.Logger = counter
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: settings.LogLevel}))

	devServer, err := devserver.New(settings, db, fakeclock.NewFrozen(StartTime), logger)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, devServer.Close()) })
	runUntilCleanup(t, devServer.Run, listener)

	return &Server{Server: devServer, Client: NewClient(t, url), queryCounter: counter}
}

// StartReplica starts a second server on the same database and Redis, and returns a client for
// it once the two receive each other's socket events.
func (s *Server) StartReplica() Client {
	s.t.Helper()
	replica, err := s.NewReplica()
	require.NoError(s.t, err)
	listener, url := listenOnLoopback(s.t)
	runUntilCleanup(s.t, replica.Run, listener)
	areBothSubscribed := func() bool { return s.Redis.PubSubNumPat() == 2 }
	require.Eventually(s.t, areBothSubscribed, socketReadTimeout, time.Millisecond)
	return NewClient(s.t, url)
}

// RunJob runs a periodic job to completion.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Queue.RunPeriodicJob(s.t.Context(), name))
}

func listenOnLoopback(t testing.TB) (listener net.Listener, url string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener, "http://" + listener.Addr().String()
}

func runUntilCleanup(t testing.TB, run func(context.Context, net.Listener) error, listener net.Listener) {
	// t.Context ends before any cleanup, but clients must close their connections first.
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	result := make(chan error)
	go func() { result <- run(ctx, listener) }()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
}
