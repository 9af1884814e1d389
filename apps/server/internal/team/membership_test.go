package team_test

import (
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

func TestJoiningAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(time.Hour)

	assert.Equal(t, f.team.Team, apitest.Decode[openapi.Team](f.bob.JoinTeam(f.team.InviteCode)))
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
