package notification_test

import (
	"context"
	"testing"
	"time"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/push"
)

// fixture is a user with a paired computer and a registered phone.
type fixture struct {
	*apitest.Server
	alice  *apitest.User
	laptop *apitest.Device
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	alice.RegisterPushToken("phone")
	return fixture{Server: server, alice: alice, laptop: alice.PairDevice()}
}

func (f fixture) ingestEvent(kind openapi.EventKind) {
	f.laptop.Ingest(f.NewEvent(kind))
}

func (f fixture) newWaitingEvent(reason openapi.WaitReason) openapi.ActivityEvent {
	event := f.NewEvent(openapi.EventKindWaiting)
	event.Reason = &reason
	return event
}

// setElapsedTime moves the clock, after the alerts that are due at its current time are sent.
func (f fixture) setElapsedTime(elapsed time.Duration) {
	f.alice.ListPushes()
	f.Clock.Set(apitest.StartTime.Add(elapsed))
}

// listPushTimes returns the time since the start at which each of Alice's pushes was sent.
func (f fixture) listPushTimes() []time.Duration {
	var times []time.Duration
	for _, message := range f.alice.ListPushes() {
		times = append(times, message.SentAt.Sub(apitest.StartTime))
	}
	return times
}

// setPushErrors makes the push service return the error of each token in errorsByToken.
// The channel receives every token that is tried.
func (f fixture) setPushErrors(errorsByToken map[string]error) <-chan string {
	attempts := make(chan string, 100)
	f.Push.SetResponse(func(_ context.Context, token push.Token) error {
		attempts <- token.Value
		return errorsByToken[token.Value]
	})
	return attempts
}

// blockPushes makes the push service hang until release is called.
// The channel receives every token that is tried.
func (f fixture) blockPushes() (_ <-chan string, release func()) {
	attempts, released := make(chan string, 100), make(chan struct{})
	f.Push.SetResponse(func(ctx context.Context, token push.Token) error {
		attempts <- token.Value
		select {
		case <-released:
			return nil
		case <-ctx.Done():
			return ctx.Err()
		}
	})
	return attempts, func() { close(released) }
}
