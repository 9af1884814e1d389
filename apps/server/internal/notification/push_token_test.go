package notification_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/push"
)

func TestSignOutStopsPushes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.alice.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Empty(t, f.listAlertedTokens())
}

func TestExpiredSignInGetsNoPushes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Clock.Set(apitest.StartTime.AddDate(2, 0, 0))

	assert.Empty(t, f.listAlertedTokens())
}

func TestUnregisteringKeepsTheTokensOfOtherSignIns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SignIn(f.alice.Email).RegisterPushToken("tablet")

	f.alice.Delete("/push-tokens").RequireSuccess()

	assert.Equal(t, []string{"tablet"}, f.listAlertedTokens())
}

func TestNewTokenReplacesThePreviousOneOfItsSignIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.alice.RegisterPushToken("rotated")

	assert.Equal(t, []string{"rotated"}, f.listAlertedTokens())
}

func TestTokenMovesToTheUserWhoRegistersItNext(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bob := f.CreateUser("Bob")

	bob.RegisterPushToken("phone")
	f.ingestEvent(openapi.EventKindWaiting)
	f.alice.Post("/auth/sign-out", nil).RequireSuccess()
	bob.PairDevice().Ingest(f.NewEvent(openapi.EventKindWaiting))

	assert.Empty(t, f.alice.ListPushes())
	assert.Len(t, bob.ListPushes(), 1)
}

func TestOnlyATokenThatIsKnownToBeUnregisteredIsDeleted(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		pushErr        error
		expectedTokens []string
	}{
		"unregistered at an unknown time":  {&push.UnregisteredError{}, nil},
		"unregistered after registration":  {&push.UnregisteredError{Since: apitest.StartTime.Add(time.Second)}, nil},
		"unregistered before registration": {&push.UnregisteredError{Since: apitest.StartTime.Add(-time.Second)}, []string{"phone"}},
		"rejected":                         {push.ErrRejected, []string{"phone"}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			attempts := f.setPushErrors(map[string]error{"phone": testCase.pushErr})

			f.ingestEvent(openapi.EventKindWaiting)
			f.setElapsedTime(5 * time.Minute)

			assert.Len(t, attempts, 1)
			assert.Equal(t, testCase.expectedTokens, f.listAlertedTokens())
		})
	}
}

func TestMalformedTokenIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, token := range []string{"a b", "a\x00", "a\n", strings.Repeat("정", 1024)} {
		f.alice.Post("/push-tokens", apitest.JSON{"token": token, "platform": "ios"}).
			RequireError(400, openapi.ErrorCodeInvalidRequest)
	}
}

// listAlertedTokens causes an alert for Alice and returns the tokens that it is sent to.
func (f fixture) listAlertedTokens() []string {
	attempts := f.setPushErrors(nil)
	f.ingestEvent(openapi.EventKindWaiting)
	f.alice.ListPushes()
	var tokens []string
	for range len(attempts) {
		tokens = append(tokens, <-attempts)
	}
	return tokens
}
