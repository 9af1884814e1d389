package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/fakes3"
	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

// fakeCompiler replaces `go build`, because six cold cross-compilations take minutes.
// The "binary" that it writes holds its platform and linker flags.
const fakeCompiler = `#!/bin/sh
[ "$GOOS" != "$FAILING_GOOS" ] || exit 1
while [ $# -gt 0 ]; do
  case $1 in -o) output_path=$2 ;; -ldflags=*) linker_flags=$1 ;; esac
  shift
done
printf %s "$GOOS/$GOARCH cgo=$CGO_ENABLED $linker_flags" >"$output_path"
`

func setUpEnvironment(t *testing.T) *storage.Bucket {
	t.Helper()
	compilerDirectory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(compilerDirectory, "go"), []byte(fakeCompiler), 0o700))
	t.Setenv("PATH", compilerDirectory)

	config := fakes3.StartServer(t)
	t.Setenv("S3_ENDPOINT", config.Endpoint)
	t.Setenv("S3_BUCKET", config.Bucket)
	t.Setenv("S3_ACCESS_KEY_ID", config.AccessKeyID)
	t.Setenv("S3_SECRET_ACCESS_KEY", config.SecretAccessKey)
	return storage.NewBucket(config)
}

func TestReleaseHasAVersionedBinaryForEachPlatform(t *testing.T) {
	bucket := setUpEnvironment(t)

	require.NoError(t, publishRelease(t.Context(), ".", "1.2.3"))

	for key, platform := range map[string]string{
		"hook/mossbit-darwin-amd64":      "darwin/amd64",
		"hook/mossbit-darwin-arm64":      "darwin/arm64",
		"hook/mossbit-linux-amd64":       "linux/amd64",
		"hook/mossbit-linux-arm64":       "linux/arm64",
		"hook/mossbit-windows-amd64.exe": "windows/amd64",
		"hook/mossbit-windows-arm64.exe": "windows/arm64",
	} {
		actual, err := bucket.GetChecksum(t.Context(), key)
		require.NoError(t, err)
		assert.Equal(t, storage.CalculateChecksum([]byte(platform+" cgo=0 -ldflags=-s -w -X main.version=1.2.3")), actual, key)
	}
}

func TestCompileErrorPublishesNothing(t *testing.T) {
	bucket := setUpEnvironment(t)
	t.Setenv("FAILING_GOOS", "windows")

	require.ErrorContains(t, publishRelease(t.Context(), ".", "1.2.3"), "build mossbit-windows-amd64.exe")

	_, err := bucket.GetChecksum(t.Context(), "hook/mossbit-darwin-amd64")
	assert.ErrorIs(t, err, storage.ErrNotFound)
}

func TestReleaseNeedsAVersion(t *testing.T) {
	assert.ErrorContains(t, publishRelease(t.Context(), ".", ""), `invalid -version ""`)
}
