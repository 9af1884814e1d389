package moderation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func listBlockedUsers(user *apitest.User) []openapi.BlockedUser {
	return apitest.Decode[openapi.BlockedUserList](user.Get("/blocks")).Users
}

func TestBlockIsListedOnceAndOnlyToTheBlocker(t *testing.T) {
	t.Parallel()
	_, alice, bob := createUsers(t)

	alice.BlockUser(bob)
	alice.BlockUser(bob)

	assert.Equal(t, []openapi.BlockedUser{{UserID: bob.ID, DisplayName: "Bob"}}, listBlockedUsers(alice))
	assert.Empty(t, listBlockedUsers(bob))
}

func TestUnblockingRemovesOnlyOnesOwnBlock(t *testing.T) {
	t.Parallel()
	_, alice, bob := createUsers(t)
	alice.BlockUser(bob)
	bob.BlockUser(alice)

	alice.Delete("/blocks/" + bob.ID.String()).RequireSuccess()

	assert.Empty(t, listBlockedUsers(alice))
	assert.Len(t, listBlockedUsers(bob), 1)
}

func TestUserCanBlockAtMost1000Others(t *testing.T) {
	t.Parallel()
	server, alice, bob := createUsers(t)
	bob.CloneRows(1000, "users")
	require.NoError(t, server.DB.Exec("INSERT INTO blocks SELECT ?, id, now() FROM users WHERE id NOT IN ?",
		alice.ID, []uuid.UUID{alice.ID, bob.ID}).Error)

	alice.Put("/blocks/"+bob.ID.String(), nil).RequireError(400, openapi.ErrorCodeInvalidRequest)
}

func TestBlockNeedsAnotherExistingUser(t *testing.T) {
	t.Parallel()
	_, alice, _ := createUsers(t)

	alice.Put("/blocks/"+alice.ID.String(), nil).RequireError(400, openapi.ErrorCodeInvalidRequest)
	alice.Put("/blocks/"+uuid.NewString(), nil).RequireError(404, openapi.ErrorCodeNotFound)
}
