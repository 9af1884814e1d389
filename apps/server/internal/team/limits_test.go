package team_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestFreeUserGets5TeamsUnderConcurrentCreatesAndJoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")
	var requests []func() apitest.Response
	for range 4 {
		inviteCode := f.alice.CreateTeam().InviteCode
		requests = append(requests,
			func() apitest.Response { return carol.JoinTeam(inviteCode) },
			func() apitest.Response { return carol.Post("/teams", apitest.JSON{"name": "Mine"}) })
	}

	countByStatus := apitest.SendConcurrently(8, func(index int) apitest.Response { return requests[index]() })

	assert.Equal(t, map[int]int{200: 5, 409: 3}, countByStatus)
	carol.JoinTeam(f.team.InviteCode).RequireError(409, openapi.ErrorCodeTeamLimitReached)
}

func TestProUserGets20TeamsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.GrantPro()

	countByStatus := apitest.SendConcurrently(30, func(int) apitest.Response {
		return alice.Post("/teams", apitest.JSON{"name": "Mine"})
	})

	assert.Equal(t, map[int]int{200: 20, 409: 10}, countByStatus)
}

func TestTeamsBeyondFiveStayAfterProExpires(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.GrantPro()
	for range 6 {
		alice.CreateTeam()
	}

	alice.ExpirePro()

	list := listTeams(alice)
	assert.Len(t, list.Teams, 6)
	assert.False(t, list.CanAddTeam)
	alice.Post("/teams", apitest.JSON{"name": "Seventh"}).RequireError(409, openapi.ErrorCodeTeamLimitReached)
}

func TestTeamGets50MembersUnderConcurrentJoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	users := make([]*apitest.User, 55)
	for index := range users {
		users[index] = f.SignIn(fmt.Sprintf("user%d@example.com", index))
	}

	countByStatus := apitest.SendConcurrently(55, func(index int) apitest.Response {
		return users[index].JoinTeam(f.team.InviteCode)
	})

	assert.Equal(t, map[int]int{200: 48, 409: 7}, countByStatus)
	f.CreateUser("Carol").JoinTeam(f.team.InviteCode).RequireError(409, openapi.ErrorCodeTeamFull)
}
