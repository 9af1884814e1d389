package team_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/team"
)

func TestSenderGets20KudosADayUnderConcurrentRequestsAcrossTeams(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	teams := []apitest.Team{f.team, f.alice.CreateTeam(f.bob), f.bob.CreateTeam(f.alice)}

	countByStatus := apitest.SendConcurrently(30, func(index int) apitest.Response {
		return f.alice.SendKudos(teams[index%3], f.bob)
	})

	assert.Equal(t, map[int]int{204: 20, 409: 10}, countByStatus)
	assert.Equal(t, new(openapi.ErrorCodeKudosLimitReached), f.getMember(f.bob).KudosErrorCode)
	assert.False(t, f.getMember(f.bob).CanSendKudos)
}

func TestDailyLimitsResetAtTheSendersMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setTimeZone(f.alice, "Asia/Seoul")
	f.Clock.Set(time.Date(2027, time.January, 15, 14, 59, 0, 0, time.UTC))
	for range 20 {
		f.alice.SendKudos(f.team, f.bob).RequireSuccess()
	}
	f.alice.SendNudge(f.team, f.bob).RequireSuccess()

	f.Clock.Advance(time.Minute)

	f.alice.SendKudos(f.team, f.bob).RequireSuccess()
	f.alice.SendNudge(f.team, f.bob).RequireSuccess()
}

func TestKudosInBothDirectionsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	users, teams := []*apitest.User{f.alice, f.bob}, []apitest.Team{f.team, f.bob.CreateTeam(f.alice)}

	countByStatus := apitest.SendConcurrently(40, func(index int) apitest.Response {
		return users[index%2].SendKudos(teams[index/2%2], users[1-index%2])
	})

	assert.Equal(t, map[int]int{204: 40}, countByStatus)
}

func TestReplayedMessageCountsOnce(t *testing.T) {
	t.Parallel()
	for _, resource := range []string{"kudos", "nudges"} {
		t.Run(resource, func(t *testing.T) {
			f := newFixture(t)
			f.bob.RegisterPushToken("phone")
			f.Clock.Advance(oneDay)
			body := apitest.JSON{"id": uuid.New(), "toUserId": f.bob.ID}

			countByStatus := apitest.SendConcurrently(10, func(int) apitest.Response {
				return f.alice.Post(f.team.Path+"/"+resource, body)
			})

			assert.Equal(t, map[int]int{204: 10}, countByStatus)
			assert.Len(t, getInbox(f.bob).Messages, 1)
			assert.Len(t, f.bob.ListPushes(), 1)
		})
	}
}

func TestTwoSendersMayUseTheSameMessageID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := apitest.JSON{"id": uuid.New(), "toUserId": f.bob.ID}

	f.alice.Post(f.team.Path+"/kudos", body).RequireSuccess()
	f.addMember("Carol").Post(f.team.Path+"/kudos", body).RequireSuccess()

	assert.Len(t, getInbox(f.bob).Messages, 2)
}

func TestMessageToOneselfIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.alice.SendKudos(f.team, f.alice).RequireError(400, openapi.ErrorCodeCannotSendToSelf)
	f.alice.SendNudge(f.team, f.alice).RequireError(400, openapi.ErrorCodeCannotSendToSelf)
}

func TestMessageNeedsBothUsersInTheTeam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")

	f.alice.SendKudos(f.team, carol).RequireError(404, openapi.ErrorCodeNotFound)
	carol.SendKudos(f.team, f.alice).RequireError(404, openapi.ErrorCodeNotFound)
}

func TestBlockStopsMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(oneDay)

	f.bob.BlockUser(f.alice)

	f.alice.SendKudos(f.team, f.bob).RequireError(403, openapi.ErrorCodeUserBlocked)
	f.alice.SendNudge(f.team, f.bob).RequireError(403, openapi.ErrorCodeUserBlocked)
	f.bob.SendKudos(f.team, f.alice).RequireError(403, openapi.ErrorCodeUserBlocked)
}

func TestSecondNudgeOfADayIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.NewEvent(openapi.EventKindEdit)
	event.At = event.At.Add(-30 * time.Hour)
	f.bob.PairDevice().Ingest(event)
	f.alice.SendNudge(f.team, f.bob).RequireSuccess()

	apiError := f.alice.SendNudge(f.team, f.bob).RequireError(409, openapi.ErrorCodeAlreadyNudged)

	assert.Equal(t, "Already nudged today", apiError.Message)
	assert.Equal(t, new(openapi.ErrorCodeAlreadyNudged), f.getMember(f.bob).NudgeErrorCode)
}

func TestEachPairGetsOneNudgeUnderConcurrentRequestsAcrossTeams(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	senders := []*apitest.User{f.alice, f.addMember("Carol")}
	teams := []apitest.Team{f.team, f.bob.CreateTeam(senders...)}
	f.Clock.Advance(oneDay)

	countByStatus := apitest.SendConcurrently(20, func(index int) apitest.Response {
		return senders[index%2].SendNudge(teams[index/2%2], f.bob)
	})

	assert.Equal(t, map[int]int{204: 2, 409: 18}, countByStatus)
}

func TestNudgeNeeds24HoursSinceTheLastActivity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(oneDay)
	f.bob.PairDevice().IngestMinutes(1)

	f.Clock.Advance(oneDay - time.Minute)
	f.alice.SendNudge(f.team, f.bob).RequireError(409, openapi.ErrorCodeTeammateNotIdle)
	f.Clock.Advance(time.Minute)
	f.alice.SendNudge(f.team, f.bob).RequireSuccess()
}

func TestMemberWhoNeverCodedIsIdleSinceJoining(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Clock.Advance(oneDay - time.Second)
	assert.False(t, f.getMember(f.bob).CanNudge)
	f.Clock.Advance(time.Second)
	assert.True(t, f.getMember(f.bob).CanNudge)
}

func TestCountKudosLeavesOutNudges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Advance(oneDay)
	f.alice.SendKudos(f.team, f.bob).RequireSuccess()
	f.alice.SendKudos(f.team, f.bob).RequireSuccess()
	f.bob.SendKudos(f.team, f.alice).RequireSuccess()
	f.bob.SendNudge(f.team, f.alice).RequireSuccess()

	counts, err := team.CountKudos(f.DB, f.alice.ID, 10)

	require.NoError(t, err)
	assert.Equal(t, team.KudosCounts{Sent: 2, Received: 1}, counts)
}

func TestCountKudosStopsAtTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 3 {
		f.alice.SendKudos(f.team, f.bob).RequireSuccess()
		f.bob.SendKudos(f.team, f.alice).RequireSuccess()
	}

	counts, err := team.CountKudos(f.DB, f.alice.ID, 2)

	require.NoError(t, err)
	assert.Equal(t, team.KudosCounts{Sent: 2, Received: 2}, counts)
}
