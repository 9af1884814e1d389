//go:build integration

package integration

import (
	"fmt"
	"net"
	"os"
	"sync/atomic"
)

// basePort is below the ephemeral range. The kernel could assign a port of that range to another
// socket before the process that it is meant for listens. Concurrent test runs start apart.
var basePort = 20_000 + os.Getpid()%100*100

var allocatedPortCount atomic.Int32

// findFreePort returns a different port on each call.
func findFreePort() string {
	for {
		if port := fmt.Sprint(basePort + int(allocatedPortCount.Add(1))); !isListening(port) {
			return port
		}
	}
}

func isListening(port string) bool {
	conn, err := net.Dial("tcp", "127.0.0.1:"+port)
	if err == nil {
		conn.Close()
	}
	return err == nil
}
