package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

func TestFirstEventIsAnnouncedWithItsTool(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	socket := alice.ConnectSocket()

	alice.PairDevice().Ingest(server.NewEvent(openapi.EventKindEdit))

	assert.Equal(t, openapi.ToolClaudeCode, apitest.WaitForEvent[openapi.FirstEvent](socket, realtime.EventFirst).Tool)
}
