package moderation_test

import (
	"testing"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
)

func createUsers(t *testing.T) (server *apitest.Server, alice, bob *apitest.User) {
	t.Helper()
	server = apitest.NewServer(t)
	return server, server.CreateUser("Alice"), server.CreateUser("Bob")
}
