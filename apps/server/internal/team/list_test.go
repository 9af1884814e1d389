package team_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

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
