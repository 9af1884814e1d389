package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/fakepush"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestTeamAlertNamesTheSenderAndTeamInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bob := f.CreateUser("Bob")
	team := bob.CreateTeam(f.alice)
	sendByKind := map[openapi.PushDataKind]func(apitest.Team, *apitest.User) apitest.Response{
		"kudos": bob.SendKudos,
		"nudge": bob.SendNudge,
	}
	for index, testCase := range []struct {
		locale                      openapi.Locale
		kind                        openapi.PushDataKind
		expectedTitle, expectedBody string
	}{
		{"en", "kudos", "Bob sent you kudos", "Your work got noticed in Night Owls. Nicely done!"},
		{"en", "nudge", "Bob nudged you", "Your teammates in Night Owls miss you. Drop by when you’re ready."},
		{"ko", "kudos", "Bob 님이 칭찬을 보냈어요", "‘Night Owls’에서 응원이 도착했어요. 잘하고 있어요!"},
		{"ko", "nudge", "Bob 님이 콕 찔렀어요", "‘Night Owls’ 팀원들이 기다리고 있어요. 편할 때 들러 주세요."},
		{"ja", "kudos", "Bobさんから拍手が届きました", "「Night Owls」のメンバーが応援しています。その調子です！"},
		{"ja", "nudge", "Bobさんから声がかかりました", "「Night Owls」のみんなが待っています。気が向いたら、のぞいてみてください。"},
	} {
		f.alice.Patch("/me", apitest.JSON{"locale": testCase.locale}).RequireSuccess()
		f.Clock.Advance(24 * time.Hour)

		sendByKind[testCase.kind](team, f.alice).RequireSuccess()

		actual := f.alice.ListPushes()[index]
		assert.Equal(t, testCase.expectedTitle, actual.Title)
		assert.Equal(t, testCase.expectedBody, actual.Body)
		assert.Equal(t, openapi.PushData{Kind: testCase.kind, TeamID: &team.ID}, actual.Data)
	}
	assert.Empty(t, bob.ListPushes())
}

func TestSenderWithoutANameIsCalledATeammate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sender := f.SignIn("unnamed@example.com")

	sender.SendKudos(sender.CreateTeam(f.alice), f.alice).RequireSuccess()

	assert.Equal(t, "A teammate sent you kudos", f.alice.ListPushes()[0].Title)
}

func TestTeamAlertIsDroppedAfterAnOutageOfOverADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bob := f.CreateUser("Bob")
	attempts := f.setPushErrors(map[string]error{"phone": errUnavailable})
	bob.SendKudos(bob.CreateTeam(f.alice), f.alice).RequireSuccess()
	<-attempts

	f.Push.SetResponse(fakepush.AcceptToken)
	f.Clock.Advance(24*time.Hour + time.Second)

	assert.Empty(t, f.alice.ListPushes())
}
