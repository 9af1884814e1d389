package team_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestCreatorOwnsTheNewTeam(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")

	created := apitest.Decode[openapi.Team](alice.Post("/teams", apitest.JSON{"name": "  " + strings.Repeat("정", 30) + " "}))

	assert.Equal(t, strings.Repeat("정", 30), created.Name)
	assert.Equal(t, alice.ID, created.OwnerID)
	assert.Regexp(t, "^[2-9A-HJ-NP-Z]{8}$", created.InviteCode)
	assert.Equal(t, []string{"Alice"}, listMemberNames(created))
}

func TestTeamNameNeeds1To30Characters(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")

	for _, name := range []string{"", " \u3000", "\x00", strings.Repeat("a", 31)} {
		alice.Post("/teams", apitest.JSON{"name": name}).RequireError(400, openapi.ErrorCodeInvalidTeamName)
	}
}

func TestInviteURLHoldsTheCodeOnlyInItsFragment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, f.URL+"/join#"+f.team.InviteCode, f.team.InviteURL)
}

func TestLowercaseInviteCodeJoinsTheTeam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateUser("Carol").JoinTeam(strings.ToLower(f.team.InviteCode)).RequireSuccess()

	assert.Equal(t, []string{"Alice", "Bob", "Carol"}, listMemberNames(f.alice.GetTeam(f.team)))
}

func TestInviteCodeIgnoresSpacesHyphensAndFullWidthForms(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fullWidthHalf := strings.Map(func(r rune) rune { return r - 'A' + 'Ａ' }, f.team.InviteCode[4:])

	joined := apitest.Decode[openapi.Team](f.CreateUser("Carol").JoinTeam(" " + f.team.InviteCode[:4] + " - " + fullWidthHalf))

	assert.Equal(t, f.team.ID, joined.ID)
}

func TestUnknownInviteCodeIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, code := range []string{"", "ZZZZZZZZ", "ZZZ\x00ZZZZ", "%"} {
		f.bob.JoinTeam(code).RequireError(404, openapi.ErrorCodeInvalidInviteCode)
	}
}

func TestJoiningAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(time.Hour)

	assert.Equal(t, f.team.Team, apitest.Decode[openapi.Team](f.bob.JoinTeam(f.team.InviteCode)))
}

func TestRotatingTheInviteCodeInvalidatesTheOldOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")

	rotated := apitest.Decode[openapi.Team](f.alice.Post(f.team.Path+"/invite-code", nil))

	carol.JoinTeam(f.team.InviteCode).RequireError(404, openapi.ErrorCodeInvalidInviteCode)
	carol.JoinTeam(rotated.InviteCode).RequireSuccess()
}

func TestOwnerControlsAreRefusedToOtherMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.bob.Post(f.team.Path+"/invite-code", nil).RequireError(403, openapi.ErrorCodeForbidden)
	f.removeMember(f.bob, f.alice).RequireError(403, openapi.ErrorCodeForbidden)
}

func TestRemovedMemberIsNotifiedAndLosesAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.bob.ConnectSocket()

	f.removeMember(f.alice, f.bob).RequireSuccess()

	socket.WaitForResourceChange(openapi.ResourceTeams)
	f.bob.Get(f.team.Path).RequireError(404, openapi.ErrorCodeNotFound)
	assert.Empty(t, listTeams(f.bob).Teams)
}

func TestMembersAreNotifiedOfANewMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.alice.ConnectSocket()

	f.addMember("Carol")

	socket.WaitForResourceChange(openapi.ResourceTeams)
}

func TestOwnerWhoLeavesPassesOwnershipToTheOldestMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.addMember("Carol")
	f.removeMember(f.bob, f.bob).RequireSuccess()
	f.bob.JoinTeam(f.team.InviteCode).RequireSuccess()

	f.removeMember(f.alice, f.alice).RequireSuccess()

	assert.Equal(t, carol.ID, f.bob.GetTeam(f.team).OwnerID)
}

func TestTeamIsDeletedWhenAllMembersLeaveAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	members := []*apitest.User{f.alice, f.bob, f.addMember("Carol"), f.addMember("Dave")}

	countByStatus := apitest.SendConcurrently(4, func(index int) apitest.Response {
		return f.removeMember(members[index], members[index])
	})

	assert.Equal(t, map[int]int{204: 4}, countByStatus)
	f.alice.JoinTeam(f.team.InviteCode).RequireError(404, openapi.ErrorCodeInvalidInviteCode)
}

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
	applicants := make([]*apitest.User, 55)
	for index := range applicants {
		applicants[index] = f.SignIn(fmt.Sprintf("applicant%d@example.com", index))
	}

	countByStatus := apitest.SendConcurrently(55, func(index int) apitest.Response {
		return applicants[index].JoinTeam(f.team.InviteCode)
	})

	assert.Equal(t, map[int]int{200: 48, 409: 7}, countByStatus)
	f.CreateUser("Carol").JoinTeam(f.team.InviteCode).RequireError(409, openapi.ErrorCodeTeamFull)
}
