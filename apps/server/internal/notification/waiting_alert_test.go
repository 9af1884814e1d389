package notification_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/fakepush"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestWaitingEventPushesAnAlertAndChangesTheSessionState(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ingestEvent(openapi.EventKindPrompt)
	f.setElapsedTime(time.Second)

	f.ingestEvent(openapi.EventKindWaiting)

	assert.Equal(t, []fakepush.Message{{
		UserID: f.alice.ID,
		Title:  "Claude Code needs you",
		Body:   "Waiting for your answer in shop on Laptop.",
		Data:   openapi.PushData{Kind: openapi.PushDataKindWaiting, SessionID: new("session-1")},
		SentAt: f.Clock.Now(),
	}}, f.alice.ListPushes())
	sessions := apitest.Decode[openapi.AgentSessionList](f.alice.Get("/sessions")).Sessions
	assert.Equal(t, openapi.AgentSessionStateWaiting, sessions[0].State)
}

func TestWaitingAlertNamesTheToolProjectAndComputerInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index, testCase := range []struct {
		locale                      openapi.Locale
		reason                      openapi.WaitReason
		tool                        openapi.Tool
		project                     string
		expectedTitle, expectedBody string
	}{
		{"en", "turn_finished", "gemini_cli", "shop", "Gemini CLI has finished", "Your turn in shop on Laptop."},
		{"en", "permission", "codex", "", "Codex needs you", "Waiting for your answer on Laptop."},
		{"en", "permission", "codex", "<R&D> {{.Tool}}", "Codex needs you", "Waiting for your answer in <R&D> {{.Tool}} on Laptop."},
		{"ko", "permission", "cursor", "shop", "Cursor에서 확인이 필요해요", "Laptop의 shop 프로젝트에서 승인이나 답변을 기다리고 있어요."},
		{"ko", "turn_finished", "cursor", "", "Cursor 작업이 끝났어요", "Laptop에서 다음 요청을 기다리고 있어요."},
		{"ja", "permission", "codex", "shop", "Codexが確認を待っています", "Laptopの「shop」で承認または回答が必要です。"},
		{"ja", "turn_finished", "codex", "shop", "Codexの作業が終わりました", "あなたの番です。Laptopの「shop」で次の指示を待っています。"},
	} {
		f.alice.Patch("/me", apitest.JSON{"locale": testCase.locale}).RequireSuccess()
		event := f.newWaitingEvent(testCase.reason)
		event.SessionID, event.Tool, event.Project = uuid.NewString(), testCase.tool, testCase.project
		event.At = event.At.Add(-time.Minute)

		f.laptop.Ingest(event)

		actual := f.alice.ListPushes()[index]
		assert.Equal(t, testCase.expectedTitle, actual.Title)
		assert.Equal(t, testCase.expectedBody, actual.Body)
	}
}

func TestWaitingEveryMinuteForAnHourPushes12Times(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for minute := range time.Duration(60) {
		f.setElapsedTime(minute * time.Minute)
		f.ingestEvent(openapi.EventKindWaiting)
	}
	f.setElapsedTime(59*time.Minute + time.Second)
	f.ingestEvent(openapi.EventKindSessionEnd)
	f.setElapsedTime(70 * time.Minute)

	assert.Len(t, f.alice.ListPushes(), 12)
}

func TestWaitsThatAreAnsweredInsideTheRateLimitAreNotPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, elapsed := range []time.Duration{0, time.Minute, 270 * time.Second, 301 * time.Second} {
		f.setElapsedTime(elapsed)
		f.ingestEvent(openapi.EventKindWaiting)
		f.setElapsedTime(elapsed + 20*time.Second)
		f.ingestEvent(openapi.EventKindEdit)
	}

	assert.Equal(t, []time.Duration{0, 301 * time.Second}, f.listPushTimes())
}

func TestWaitInsideTheRateLimitIsPostponedToItsEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ingestEvent(openapi.EventKindWaiting)
	f.setElapsedTime(time.Minute)

	f.ingestEvent(openapi.EventKindWaiting)
	f.setElapsedTime(5*time.Minute - time.Second)
	f.setElapsedTime(5 * time.Minute)

	assert.Equal(t, []time.Duration{0, 5 * time.Minute}, f.listPushTimes())
}

func TestFinishedTurnIsPushedAfter60Seconds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.laptop.Ingest(f.newWaitingEvent(openapi.WaitReasonTurnFinished))
	f.setElapsedTime(59 * time.Second)
	f.setElapsedTime(time.Minute)

	assert.Equal(t, []time.Duration{time.Minute}, f.listPushTimes())
}

func TestLaterEventCancelsAnUnsentAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.laptop.Ingest(f.newWaitingEvent(openapi.WaitReasonTurnFinished))
	f.setElapsedTime(30 * time.Second)

	f.ingestEvent(openapi.EventKindPrompt)
	f.setElapsedTime(time.Minute)

	assert.Empty(t, f.alice.ListPushes())
}

func TestLateEventDoesNotCancelOrRepeatAnAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lateEdit, lateWait := f.NewEvent(openapi.EventKindEdit), f.NewEvent(openapi.EventKindWaiting)
	f.setElapsedTime(time.Minute)
	f.laptop.Ingest(f.newWaitingEvent(openapi.WaitReasonTurnFinished))

	f.laptop.Ingest(lateEdit)
	f.setElapsedTime(2 * time.Minute)
	f.setElapsedTime(8 * time.Minute)
	f.laptop.Ingest(lateWait)

	assert.Equal(t, []time.Duration{2 * time.Minute}, f.listPushTimes())
}

func TestPermissionRequestReplacesAPendingFinishedTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.laptop.Ingest(f.newWaitingEvent(openapi.WaitReasonTurnFinished))
	f.setElapsedTime(10 * time.Second)

	f.ingestEvent(openapi.EventKindWaiting)
	f.setElapsedTime(9 * time.Minute)

	assert.Equal(t, []time.Duration{10 * time.Second}, f.listPushTimes())
}

func TestWaitThatIsAnsweredInTheSameBatchIsNotPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	wait := f.NewEvent(openapi.EventKindWaiting)
	f.setElapsedTime(time.Second)

	f.laptop.Ingest(f.NewEvent(openapi.EventKindEdit), wait)

	assert.Empty(t, f.alice.ListPushes())
}

func TestWaitThatIsOver10MinutesOldOnArrivalIsNotPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	wait := f.NewEvent(openapi.EventKindWaiting)
	f.setElapsedTime(10*time.Minute + time.Second)

	f.laptop.Ingest(wait)

	assert.Empty(t, f.alice.ListPushes())
}

func TestDuplicateWaitingEventIsPushedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	wait := f.NewEvent(openapi.EventKindWaiting)
	f.laptop.Ingest(wait)
	f.setElapsedTime(6 * time.Minute)

	f.laptop.Ingest(wait)

	assert.Len(t, f.alice.ListPushes(), 1)
}

func TestOpenSocketDoesNotSuppressAPush(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.alice.ConnectSocket()

	f.ingestEvent(openapi.EventKindWaiting)

	assert.Len(t, f.alice.ListPushes(), 1)
}

func TestEachToggleDisablesOnlyItsKind(t *testing.T) {
	t.Parallel()
	const permission, finished, kudos, nudge = "Claude Code needs you", "Claude Code has finished", "Bob sent you kudos", "Bob nudged you"
	for toggle, expectedTitles := range map[string][]string{
		"permission":   {finished, kudos, nudge},
		"turnFinished": {permission, kudos, nudge},
		"kudos":        {permission, finished, nudge},
		"nudge":        {permission, finished, kudos},
	} {
		t.Run(toggle, func(t *testing.T) {
			f := newFixture(t)
			bob := f.CreateUser("Bob")
			team := bob.CreateTeam(f.alice)
			f.alice.Patch("/me", apitest.JSON{"alerts": apitest.JSON{toggle: false}}).RequireSuccess()
			f.Clock.Advance(24 * time.Hour)
			finishedTurn := f.newWaitingEvent(openapi.WaitReasonTurnFinished)
			finishedTurn.SessionID = "session-2"
			f.Clock.Advance(time.Minute)

			f.laptop.Ingest(finishedTurn, f.newWaitingEvent(openapi.WaitReasonPermission))
			bob.SendKudos(team, f.alice).RequireSuccess()
			bob.SendNudge(team, f.alice).RequireSuccess()

			var actualTitles []string
			for _, message := range f.alice.ListPushes() {
				actualTitles = append(actualTitles, message.Title)
			}
			assert.ElementsMatch(t, expectedTitles, actualTitles)
		})
	}
}
