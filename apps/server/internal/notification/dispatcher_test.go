package notification_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/fakepush"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var errUnavailable = errors.New("push service unavailable")

func TestTemporaryFailureIsRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempts := f.setPushErrors(map[string]error{"phone": errUnavailable})
	f.ingestEvent(openapi.EventKindWaiting)
	<-attempts

	f.Push.SetResponse(fakepush.AcceptToken)
	f.Clock.Advance(30 * time.Second)

	assert.Equal(t, []time.Duration{30 * time.Second}, f.listPushTimes())
}

func TestRetrySkipsThePhoneThatGotTheAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SignIn(f.alice.Email).RegisterPushToken("tablet")
	f.setPushErrors(map[string]error{"tablet": errUnavailable})
	f.ingestEvent(openapi.EventKindWaiting)
	require.Eventually(t, func() bool {
		return f.DB.Exec("SELECT FROM alerts WHERE completed_token_ids IS NOT NULL").RowsAffected == 1
	}, time.Minute, 10*time.Millisecond)

	retries := f.setPushErrors(nil)
	f.Clock.Advance(30 * time.Second)
	f.alice.ListPushes()

	require.Len(t, retries, 1)
	assert.Equal(t, "tablet", <-retries)
}

func TestAlertIsDroppedAfterAnOutageOfOver2Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempts := f.setPushErrors(map[string]error{"phone": errUnavailable})
	f.ingestEvent(openapi.EventKindWaiting)
	<-attempts

	f.Push.SetResponse(fakepush.AcceptToken)
	f.Clock.Advance(2*time.Hour + time.Second)

	assert.Empty(t, f.alice.ListPushes())
}

func TestAlertWhoseSendNeverReportsAResultIsSentAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempts, _ := f.blockPushes()
	f.ingestEvent(openapi.EventKindWaiting)
	<-attempts

	f.Push.SetResponse(fakepush.AcceptToken)
	f.Clock.Advance(30 * time.Second)

	assert.Len(t, f.alice.ListPushes(), 1)
}

func TestHangingPushServiceHoldsNoRowLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempts, _ := f.blockPushes()

	f.ingestEvent(openapi.EventKindWaiting)
	<-attempts

	locked := f.DB.Exec("SELECT FROM users, agent_sessions, alerts, push_tokens FOR UPDATE NOWAIT")
	require.NoError(t, locked.Error)
	assert.EqualValues(t, 1, locked.RowsAffected)
}

func TestWaitThatArrivesDuringASendIsNotLost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempts, release := f.blockPushes()
	f.ingestEvent(openapi.EventKindWaiting)
	<-attempts

	f.Clock.Advance(time.Second)
	f.ingestEvent(openapi.EventKindWaiting)
	release()
	f.setElapsedTime(5 * time.Minute)

	assert.Len(t, f.alice.ListPushes(), 2)
}

func TestAlertsAreSentWithoutRedis(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Redis.SetError("LOADING Redis is unavailable")
	defer f.Redis.SetError("")

	f.laptop.Ingest(f.newWaitingEvent(openapi.WaitReasonTurnFinished))
	f.setElapsedTime(time.Minute)

	assert.Len(t, f.alice.ListPushes(), 1)
}

func TestTwoReplicasSendEachSessionsAlertOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replicas := []apitest.Client{f.laptop.Client, f.StartReplica().WithToken(f.laptop.Token)}

	countByStatus := apitest.SendConcurrently(60, func(index int) apitest.Response {
		event := f.NewEvent(openapi.EventKindWaiting)
		event.SessionID = fmt.Sprint("session-", index)
		return replicas[index%2].Post("/ingest", apitest.JSON{"events": []any{event}})
	})

	require.Equal(t, map[int]int{200: 60}, countByStatus)
	assert.Len(t, f.alice.ListPushes(), 60)
}
