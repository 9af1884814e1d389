//go:build integration

// Package integration runs the production server and hook binaries as processes, and injects
// faults. Each test has its own PostgreSQL database, redis-server process and loopback mocks.
//
//	go test -tags integration -count=1 -parallel 6 ./integration
//
// The test cache does not track the binaries' sources, hence -count=1.
package integration

import (
	"errors"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout exceeds the longest wait: a job interval or the hook's retry delay, both a minute.
	waitTimeout  = 2 * time.Minute
	pollInterval = 50 * time.Millisecond
)

var serverBinaryPath, hookBinaryPath string

func TestMain(m *testing.M) {
	if err := buildBinariesAndRun(m); err != nil {
		log.Fatal(err)
	}
}

func buildBinariesAndRun(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "mossbit-integration-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(outputDirectory)

	serverBinaryPath, hookBinaryPath = filepath.Join(outputDirectory, "server"), filepath.Join(outputDirectory, "mossbit")
	err = errors.Join(buildBinary("../cmd/server", serverBinaryPath), buildBinary("../../hook/cmd/mossbit", hookBinaryPath))
	if err == nil {
		m.Run()
	}
	return err
}

func buildBinary(packageDirectory, outputPath string) error {
	if output, err := exec.Command("go", "build", "-C", packageDirectory, "-ldflags=-s -w", "-o", outputPath).CombinedOutput(); err != nil {
		return fmt.Errorf("build %s: %w\n%s", packageDirectory, err, output)
	}
	return nil
}

// waitUntil polls in the test's goroutine, unlike require.Eventually, so condition may use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
