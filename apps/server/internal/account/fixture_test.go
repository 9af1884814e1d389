package account_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// fixture is a database in which Alice has a row in every table.
type fixture struct {
	*apitest.Server
	t            *testing.T
	alice, bob   *apitest.User
	laptop       *apitest.Device
	team         apitest.Team
	pairingToken string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")
	f := fixture{Server: server, t: t, alice: alice, bob: bob, laptop: alice.PairDevice(), team: alice.CreateTeam(bob)}
	f.pairingToken = alice.CreatePairingToken()
	alice.RegisterPushToken("secret-push-token")
	alice.GrantPro()
	alice.CreateTeam()
	f.laptop.IngestMinutes(20)
	server.Clock.Advance(time.Second)
	f.laptop.Ingest(server.NewEvent(openapi.EventKindWaiting))
	alice.TickGarden()
	alice.SendKudos(f.team, bob).RequireSuccess()
	bob.SendKudos(f.team, alice).RequireSuccess()
	blockAndReport(alice, bob)
	blockAndReport(bob, alice)
	alice.ListPushes()

	require.Equal(t, f.listTables(), f.listTablesThatMention(alice), "newFixture must give Alice a row in every table")
	return f
}

func blockAndReport(actor, target *apitest.User) {
	actor.BlockUser(target)
	actor.Post("/reports", apitest.JSON{"userId": target.ID, "reason": "spam"}).RequireSuccess()
}

// listTables reads the database catalog, so it includes the tables of future migrations.
func (f fixture) listTables() []string {
	var tables []string
	require.NoError(f.t, f.DB.Table("pg_tables").Where("schemaname = 'public' AND tablename <> 'goose_db_version'").
		Order("tablename").Pluck("tablename", &tables).Error)
	return tables
}

// listTablesThatMention searches every column for a user's id or email.
func (f fixture) listTablesThatMention(user *apitest.User) []string {
	return slices.DeleteFunc(f.listTables(), func(table string) bool {
		var rowCount int64
		pattern := user.ID.String() + "|" + user.Email
		require.NoError(f.t, f.DB.Table(table).Where(table+"::text ~ ?", pattern).Count(&rowCount).Error)
		return rowCount == 0
	})
}
