package team_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestTeamShowsEachMembersActivityMostMinutesFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bob.Patch("/me", apitest.JSON{"slimeColor": 7}).RequireSuccess()
	laptop := f.bob.PairDevice()
	laptop.IngestMinutes(15)
	f.Clock.Advance(oneDay)
	laptop.IngestMinutes(30)
	f.alice.PairDevice().IngestMinutes(5)

	actual := f.alice.GetTeam(f.team)

	assert.Equal(t, openapi.TeamMember{
		UserID:         f.bob.ID,
		DisplayName:    "Bob",
		Slime:          openapi.Slime{Color: 7, SproutLevel: 1},
		JoinedAt:       apitest.StartTime,
		TodayMinutes:   30,
		Streak:         2,
		LastActiveAt:   new(f.Clock.Now()),
		IsCodingNow:    true,
		CanSendKudos:   true,
		NudgeErrorCode: new(openapi.ErrorCodeTeammateNotIdle),
	}, actual.Members[0])
	assert.Equal(t, 35, actual.TodayMinutes)
	assert.Equal(t, 50, actual.WeekMinutes)
}

func TestMemberInSeoulHasTheirOwnDateForAViewerInCalifornia(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setTimeZone(f.alice, "America/Los_Angeles")
	setTimeZone(f.bob, "Asia/Seoul")
	f.Clock.Set(time.Date(2027, time.January, 11, 0, 9, 0, 0, time.UTC))
	f.team = f.alice.CreateTeam(f.bob)

	f.bob.PairDevice().IngestMinutes(20)

	assert.Equal(t, 20, f.getMember(f.bob).TodayMinutes)
	assert.Equal(t, 1, f.getMember(f.bob).Streak)
	assert.Equal(t, 1, f.alice.GetTeam(f.team).Streak)
	assert.Equal(t, 20, listTeams(f.alice).Teams[0].TodayMinutes)
	f.Clock.Advance(oneDay)
	assert.Equal(t, []int{20, 0, 0, 0, 0, 0, 0}, listDailyMinutes(f.getReport(0)))
}

func TestMemberInCaliforniaKeepsTodaysMinutesAfterMidnightUTC(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setTimeZone(f.bob, "America/Los_Angeles")
	f.bob.PairDevice().IngestMinutes(20)

	f.Clock.Set(time.Date(2027, time.January, 14, 7, 59, 0, 0, time.UTC))
	assert.Equal(t, 20, f.getMember(f.bob).TodayMinutes)
	f.Clock.Advance(time.Minute)
	assert.Zero(t, f.getMember(f.bob).TodayMinutes)
}

func TestTeamStreakDayNeedsOneMemberAt15Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	aliceLaptop, bobLaptop := f.alice.PairDevice(), f.bob.PairDevice()

	for _, minutes := range [][2]int{{20, 20}, {14, 14}, {15, 1}, {1, 15}, {15, 15}} {
		aliceLaptop.IngestMinutes(minutes[0])
		bobLaptop.IngestMinutes(minutes[1])
		f.Clock.Advance(oneDay)
	}

	assert.Equal(t, 3, f.alice.GetTeam(f.team).Streak)
}

func TestTeamStreakOfAlternatingMembersCountsEveryDayUpTo40(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	laptops := []*apitest.Device{f.alice.PairDevice(), f.bob.PairDevice()}

	for expected := 1; expected <= 40; expected++ {
		laptops[expected%2].IngestMinutes(15)
		assert.Equal(t, expected, f.alice.GetTeam(f.team).Streak, "on the streak's last date")
		f.Clock.Advance(oneDay)
		assert.Equal(t, expected, f.alice.GetTeam(f.team).Streak, "on the next date")
	}
}

func TestTeamStreakLastsUntilTheDateEndsForEveryMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setTimeZone(f.alice, "Asia/Seoul")
	setTimeZone(f.bob, "America/Los_Angeles")
	f.bob.PairDevice().IngestMinutes(20)

	f.Clock.Set(time.Date(2027, time.January, 15, 7, 59, 0, 0, time.UTC))
	assert.Equal(t, 1, f.alice.GetTeam(f.team).Streak)
	f.Clock.Advance(time.Minute)
	assert.Zero(t, f.alice.GetTeam(f.team).Streak)
}

func TestActivityBeforeTheWeekOfJoiningStaysOutOfTheTeamsFigures(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")
	laptop := carol.PairDevice()
	for range 7 {
		laptop.IngestMinutes(20)
		f.Clock.Advance(oneDay)
	}

	joined := apitest.Decode[openapi.Team](carol.JoinTeam(f.team.InviteCode))

	assert.Equal(t, 40, joined.WeekMinutes)
	assert.Equal(t, 2, joined.Streak)
	assert.Zero(t, f.getReport(0).PreviousTotals)
	assert.Zero(t, f.getReport(1).Totals)
	assert.Len(t, f.getReport(1).Members, 2)
}

func TestSundayBeforeJoiningStaysHiddenAfterAMoveWest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")
	f.Clock.Set(time.Date(2027, time.January, 17, 23, 0, 0, 0, time.UTC))
	carol.PairDevice().IngestMinutes(20)
	f.Clock.Advance(time.Hour)
	carol.JoinTeam(f.team.InviteCode).RequireSuccess()

	setTimeZone(carol, "America/Los_Angeles")

	assert.Zero(t, f.getMember(carol).TodayMinutes)
}
