package server

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		shutdownStarted := make(chan struct{})
		request.Context().Value(http.ServerContextKey).(*http.Server).RegisterOnShutdown(func() { close(shutdownStarted) })
		startShutdown()
		<-shutdownStarted
		assert.NoError(t, request.Context().Err())
		writer.WriteHeader(http.StatusAccepted)
	})
	serveErr := make(chan error)
	go func() { serveErr <- serveHTTP(ctx, listener, handler) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusAccepted, response.StatusCode)
	assert.NoError(t, <-serveErr)
}
