package team_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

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

func TestRotatingTheInviteCodeInvalidatesTheOldOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")

	rotated := apitest.Decode[openapi.Team](f.alice.Post(f.team.Path+"/invite-code", nil))

	carol.JoinTeam(f.team.InviteCode).RequireError(404, openapi.ErrorCodeInvalidInviteCode)
	carol.JoinTeam(rotated.InviteCode).RequireSuccess()
}
