package team_test

import (
	"slices"
	"testing"
	"time"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const oneDay = 24 * time.Hour

// fixture is a team that Alice owns and Bob has joined, on Wednesday 13 January 2027.
type fixture struct {
	*apitest.Server
	alice, bob *apitest.User
	team       apitest.Team
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")
	return fixture{Server: server, alice: alice, bob: bob, team: alice.CreateTeam(bob)}
}

func (f fixture) addMember(displayName string) *apitest.User {
	member := f.CreateUser(displayName)
	member.JoinTeam(f.team.InviteCode).RequireSuccess()
	return member
}

func (f fixture) removeMember(actor, member *apitest.User) apitest.Response {
	return actor.Delete(f.team.Path + "/members/" + member.ID.String())
}

// getMember returns a member as Alice sees them.
func (f fixture) getMember(member *apitest.User) openapi.TeamMember {
	members := f.alice.GetTeam(f.team).Members
	return members[slices.IndexFunc(members, func(candidate openapi.TeamMember) bool { return candidate.UserID == member.ID })]
}

func listMemberNames(actual openapi.Team) []string {
	var names []string
	for _, member := range actual.Members {
		names = append(names, member.DisplayName)
	}
	return names
}

func listTeams(user *apitest.User) openapi.TeamList {
	return apitest.Decode[openapi.TeamList](user.Get("/teams"))
}

func getInbox(user *apitest.User) openapi.Inbox {
	return apitest.Decode[openapi.Inbox](user.Get("/inbox"))
}

func setTimeZone(user *apitest.User, timeZone string) {
	user.Patch("/me", apitest.JSON{"timeZone": timeZone}).RequireSuccess()
}
