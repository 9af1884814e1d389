package hookrelease_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/fakes3"
	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

// publishStubBinaries publishes scripts that print their file name and arguments.
func publishStubBinaries(t *testing.T) hookrelease.Source {
	t.Helper()
	source := hookrelease.NewBucketSource(fakes3.StartServer(t))
	for _, platform := range hookrelease.ListPlatforms() {
		require.NoError(t, source.PublishBinary(t.Context(), platform, []byte("#!/bin/sh\necho ran "+platform.FileName()+` "$@"`)))
	}
	return source
}

type wrongChecksumSource struct{ hookrelease.Source }

func (wrongChecksumSource) GetChecksum(context.Context, hookrelease.Platform) (string, error) {
	return storage.CalculateChecksum([]byte("another binary")), nil
}

func startDownloadServer(t *testing.T, source hookrelease.Source, pathPrefix string) (publicURL string) {
	t.Helper()
	gin.SetMode(gin.TestMode)
	router := gin.New()
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	api.HookDownloadHandler{PublicURL: server.URL + pathPrefix, Binaries: source}.RegisterRoutes(router.Group(pathPrefix))
	return server.URL + pathPrefix
}

type commandResult struct {
	output             string
	exitCode           int
	remainingDownloads []string
}

// runUnixCommand runs the one-line command in a new home directory, where uname reports system and machine.
func runUnixCommand(t *testing.T, publicURL, system, machine string) commandResult {
	t.Helper()
	home := filepath.Join(t.TempDir(), "O'Neil 김")
	require.NoError(t, os.Mkdir(home, 0o700))
	fakeUname := "#!/bin/sh\nif [ $1 = -s ]; then echo " + system + "; else echo " + machine + "; fi"
	require.NoError(t, os.WriteFile(filepath.Join(home, "uname"), []byte(fakeUname), 0o700))

	command := exec.CommandContext(t.Context(), "sh", "-c", hookrelease.BuildPairingCommands(publicURL, "ABCD2345").Unix)
	command.Env = []string{"HOME=" + home, "PATH=" + home + ":" + os.Getenv("PATH")}
	output, _ := command.CombinedOutput() // The exit code is part of the result.
	downloads, err := filepath.Glob(filepath.Join(home, ".mossbit", "*"))
	require.NoError(t, err)
	return commandResult{output: string(output), exitCode: command.ProcessState.ExitCode(), remainingDownloads: downloads}
}

func TestPairingCommandsHoldTheServerAndTheToken(t *testing.T) {
	commands := hookrelease.BuildPairingCommands("https://mossbit.example", "234567KB")

	assert.Equal(t, "curl -fsSL https://mossbit.example/hook.sh | sh -s 234567KB", commands.Unix)
	assert.Equal(t, "& ([scriptblock]::Create((irm https://mossbit.example/hook.ps1))) '234567KB'", commands.Windows)
}

func TestUnixCommandPairsWithTheBinaryOfItsPlatform(t *testing.T) {
	publicURL := startDownloadServer(t, publishStubBinaries(t), "")

	for _, testCase := range []struct{ system, machine, expected string }{
		{"Darwin", "x86_64", "mossbit-darwin-amd64"},
		{"Darwin", "arm64", "mossbit-darwin-arm64"},
		{"Linux", "x86_64", "mossbit-linux-amd64"},
		{"Linux", "aarch64", "mossbit-linux-arm64"},
	} {
		result := runUnixCommand(t, publicURL, testCase.system, testCase.machine)

		assert.Contains(t, result.output, "ran "+testCase.expected+" pair --server "+publicURL+" ABCD2345\n")
		assert.Empty(t, result.remainingDownloads)
	}
}

func TestUnixCommandNamesAnUnsupportedPlatform(t *testing.T) {
	publicURL := startDownloadServer(t, publishStubBinaries(t), "")

	assert.Contains(t, runUnixCommand(t, publicURL, "Linux", "armv7l").output, "not on armv7l")
	assert.Contains(t, runUnixCommand(t, publicURL, "MINGW64_NT-10.0", "x86_64").output, "PowerShell command")
}

func TestUnixCommandDiscardsADownloadWithTheWrongChecksum(t *testing.T) {
	publicURL := startDownloadServer(t, wrongChecksumSource{publishStubBinaries(t)}, "")

	result := runUnixCommand(t, publicURL, "Linux", "x86_64")

	assert.Equal(t, 1, result.exitCode)
	assert.Contains(t, result.output, "does not match its SHA-256")
	assert.NotContains(t, result.output, "ran mossbit")
	assert.Empty(t, result.remainingDownloads)
}

func TestShellCharactersInThePublicURLStayText(t *testing.T) {
	publicURL := startDownloadServer(t, publishStubBinaries(t), "/it's$HOME;(x)")

	assert.Contains(t, runUnixCommand(t, publicURL, "Linux", "x86_64").output, "pair --server "+publicURL+" ABCD2345\n")
}

func TestPowerShellScriptQuotesThePublicURL(t *testing.T) {
	assert.Contains(t, hookrelease.RenderPowerShellScript("https://mossbit.example/it's"), "$serverUrl = 'https://mossbit.example/it''s'")
}

func TestUnknownOrUnpublishedBinaryIsNotFound(t *testing.T) {
	publicURL := startDownloadServer(t, hookrelease.NewBucketSource(fakes3.StartServer(t)), "")

	for _, fileName := range []string{"mossbit-linux-amd64", "mossbit-linux-amd64.sha256", "mossbit-plan9-386"} {
		response, err := http.Get(publicURL + "/hook/" + fileName)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())

		assert.Equal(t, http.StatusNotFound, response.StatusCode, fileName)
	}
}
