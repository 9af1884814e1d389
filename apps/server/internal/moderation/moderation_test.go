package moderation_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const supportEmail = "support@mossbit.test"

func createUsers(t *testing.T) (server *apitest.Server, alice, bob *apitest.User) {
	t.Helper()
	server = apitest.NewServer(t)
	return server, server.CreateUser("Alice"), server.CreateUser("Bob")
}

func listBlockedUsers(user *apitest.User) []openapi.BlockedUser {
	return apitest.Decode[openapi.BlockedUserList](user.Get("/blocks")).Users
}

func reportUser(reporter *apitest.User, reportedID uuid.UUID) apitest.Response {
	return reporter.Post("/reports", apitest.JSON{"userId": reportedID, "reason": "offensive_name"})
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

func TestBlockOrReportNeedsAnotherExistingUser(t *testing.T) {
	t.Parallel()
	_, alice, _ := createUsers(t)

	alice.Put("/blocks/"+alice.ID.String(), nil).RequireError(400, openapi.ErrorCodeInvalidRequest)
	alice.Put("/blocks/"+uuid.NewString(), nil).RequireError(404, openapi.ErrorCodeNotFound)
	reportUser(alice, alice.ID).RequireError(400, openapi.ErrorCodeInvalidRequest)
	reportUser(alice, uuid.New()).RequireError(404, openapi.ErrorCodeNotFound)
}

func TestReportIsMailedToSupportOnce(t *testing.T) {
	t.Parallel()
	server, alice, bob := createUsers(t)

	reportUser(alice, bob.ID).RequireSuccess()
	reportUser(alice, bob.ID).RequireSuccess()

	messages := server.Mail.ListMessages(supportEmail)
	require.Len(t, messages, 1)
	assert.Equal(t, "Mossbit user report: offensive_name", messages[0].Subject)
	assert.Contains(t, messages[0].Text, "Display name: Bob\n  ID: "+bob.ID.String())
	assert.Contains(t, messages[0].Text, "Email: alice@example.com")
}

func TestUserGets10ReportsADayUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server, alice, bob := createUsers(t)
	reportedIDs := bob.CloneRows(15, "users")

	countByStatus := apitest.SendConcurrently(15, func(index int) apitest.Response { return reportUser(alice, reportedIDs[index]) })

	assert.Equal(t, map[int]int{204: 10, 429: 5}, countByStatus)
	assert.Len(t, server.Mail.ListMessages(supportEmail), 10)
	assert.Equal(t, "86400", reportUser(alice, bob.ID).Header.Get("Retry-After"))
}

func TestReportThatCouldNotBeMailedCanBeRetried(t *testing.T) {
	t.Parallel()
	server, alice, bob := createUsers(t)
	server.Mail.SetError(errors.New("connection refused"))
	reportUser(alice, bob.ID).RequireError(503, openapi.ErrorCodeMailUnavailable)
	server.Mail.SetError(nil)

	reportUser(alice, bob.ID).RequireSuccess()

	assert.Len(t, server.Mail.ListMessages(supportEmail), 1)
}
