package account_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestNoTableKeepsARowOfADeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.alice.Delete("/me").RequireSuccess()

	assert.Empty(t, f.listTablesThatMention(f.alice))
}

func TestDeletionStopsTokensAndSockets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSignIn := f.SignIn(f.alice.Email)
	socket := otherSignIn.ConnectSocket()

	f.alice.Delete("/me").RequireSuccess()

	socket.WaitForDisconnect()
	otherSignIn.Get("/me").RequireError(401, openapi.ErrorCodeUnauthorized)
	f.laptop.Get("/device").RequireError(401, openapi.ErrorCodeUnauthorized)
}

func TestThirdMemberOwnsTheTeamAfterTheFirstTwoDeleteTheirAccounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")
	carol.JoinTeam(f.team.InviteCode).RequireSuccess()
	socket := carol.ConnectSocket()

	f.bob.Delete("/me").RequireSuccess()
	f.alice.Delete("/me").RequireSuccess()

	socket.WaitForResourceChange(openapi.ResourceTeams)
	assert.Equal(t, carol.ID, carol.GetTeam(f.team).OwnerID)
	assert.Empty(t, f.listTablesThatMention(f.alice))
	assert.Empty(t, f.listTablesThatMention(f.bob))
}

func TestDeletionKeepsATeammatesOwnData(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.exportAccount()
	for _, sharedSection := range []string{"sentTeamMessages", "receivedTeamMessages", "blocks", "abuseReports"} {
		expected[sharedSection] = []any{}
	}

	f.bob.Delete("/me").RequireSuccess()

	assert.Equal(t, expected, f.exportAccount())
}

func TestConcurrentDeletionsAndTeamRequestsCauseNoServerError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := make([]*apitest.User, 10)
	for index := range users {
		users[index] = server.CreateUser(fmt.Sprint("User ", index))
	}
	sharedTeam, otherTeam := users[0].CreateTeam(users...), users[9].CreateTeam()
	var requests []func() apitest.Response
	for index, user := range users {
		teammate, laptop := users[len(users)-1-index], user.PairDevice()
		user.SendKudos(sharedTeam, teammate).RequireSuccess()
		batch := apitest.JSON{"events": []any{server.NewEvent(openapi.EventKindWaiting)}}
		requests = append(requests,
			func() apitest.Response { return user.SendKudos(sharedTeam, teammate) },
			func() apitest.Response { return user.JoinTeam(otherTeam.InviteCode) },
			func() apitest.Response { return user.Put("/blocks/"+teammate.ID.String(), nil) },
			func() apitest.Response { return user.Post("/inbox/read", nil) },
			func() apitest.Response { return laptop.Post("/ingest", batch) },
			func() apitest.Response { return user.Delete("/me") })
	}

	countByStatus := apitest.SendConcurrently(len(requests), func(index int) apitest.Response { return requests[index]() })

	assert.NotContains(t, countByStatus, 500)
	assert.Zero(t, server.DB.Exec("SELECT id FROM users UNION SELECT id FROM teams").RowsAffected)
}
