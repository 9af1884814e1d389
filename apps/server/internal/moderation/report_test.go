package moderation_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const supportEmail = "support@mossbit.test"

func reportUser(reporter *apitest.User, reportedID uuid.UUID) apitest.Response {
	return reporter.Post("/reports", apitest.JSON{"userId": reportedID, "reason": "offensive_name"})
}

func TestReportNeedsAnotherExistingUser(t *testing.T) {
	t.Parallel()
	_, alice, _ := createUsers(t)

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

func TestSameReportIsMailedAgainAfter24Hours(t *testing.T) {
	t.Parallel()
	server, alice, bob := createUsers(t)
	reportUser(alice, bob.ID).RequireSuccess()
	server.Clock.Advance(24 * time.Hour)

	reportUser(alice, bob.ID).RequireSuccess()

	assert.Len(t, server.Mail.ListMessages(supportEmail), 2)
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
