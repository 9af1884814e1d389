package team_test

import (
	"fmt"
	"slices"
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

func TestTeamListSummarizesEachTeam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	soloTeam := f.alice.CreateTeam()
	for _, name := range []string{"Carol", "Dave", "Erin", "Frank"} {
		f.addMember(name)
	}
	f.alice.PairDevice().IngestMinutes(5)
	f.Clock.Advance(10 * time.Minute)
	f.bob.PairDevice().IngestMinutes(8)

	slimes := []openapi.Slime{{SproutLevel: 1}}
	assert.Equal(t, openapi.TeamList{TeamLimit: 5, CanAddTeam: true, Teams: []openapi.TeamSummary{
		{ID: f.team.ID, Name: "Night Owls", MemberCount: 6, CodingNowCount: 1, TodayMinutes: 13, Slimes: slices.Repeat(slimes, 5)},
		{ID: soloTeam.ID, Name: "Night Owls", MemberCount: 1, TodayMinutes: 5, Slimes: slimes},
	}}, listTeams(f.alice))
}

func TestTeammatesSeeNoProjectOrEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bob.PairDevice().IngestMinutes(20)
	f.bob.SendKudos(f.team, f.alice).RequireSuccess()

	for _, path := range f.listReadPaths() {
		response := f.alice.Get(path)

		response.RequireSuccess()
		assert.NotRegexp(t, "shop|example.com|Laptop", string(response.Body), path)
	}
}

func TestTeamOf50TakesAsManyQueriesAsATeamOf2(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	addActivity := func(member *apitest.User) {
		member.PairDevice().IngestMinutes(15)
		member.SendKudos(f.team, f.alice).RequireSuccess()
	}
	countQueriesByPath := func() map[string]int {
		counts := map[string]int{}
		for _, path := range f.listReadPaths() {
			counts[path] = f.CountQueries(func() { f.alice.Get(path).RequireSuccess() })
		}
		return counts
	}
	addActivity(f.bob)
	expected := countQueriesByPath()

	for index := range 48 {
		addActivity(f.addMember(fmt.Sprint("Member ", index)))
	}

	assert.Equal(t, expected, countQueriesByPath())
}

func (f fixture) listReadPaths() []string {
	return []string{"/teams", f.team.Path, f.team.Path + "/report", "/inbox"}
}
