package team_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func (f fixture) listReadPaths() []string {
	return []string{"/teams", f.team.Path, f.team.Path + "/report", "/inbox"}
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

func TestNonMemberReadsNeitherTheTeamNorItsReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	carol := f.CreateUser("Carol")

	carol.Get(f.team.Path).RequireError(404, openapi.ErrorCodeNotFound)
	carol.Get(f.team.Path+"/report").RequireError(404, openapi.ErrorCodeNotFound)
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
