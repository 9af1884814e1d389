package account_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
)

func TestExportHasASectionForEveryTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// The sections whose names are not simply their table's.
	renamedSections := strings.NewReplacer("users", "user", "gardens", "garden",
		"team_members", "teams", "team_messages", "sentteammessages", "_", "")
	sections := map[string]any{}
	for name, section := range f.exportAccount() {
		sections[strings.ToLower(name)] = section
	}

	for _, table := range f.listTables() {
		assert.NotEmpty(t, sections[renamedSections.Replace(table)], table)
	}
}

func TestExportIncludesHistoryThatIsLockedWithoutPro(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.alice.ExpirePro()
	f.Clock.Set(apitest.StartTime.AddDate(0, 3, 0))

	export := f.exportAccount()

	assert.Len(t, export["activityEvents"], 21)
	assert.Subset(t, export["dailyStats"].([]any)[0], map[string]any{
		"date":      "2027-01-13",
		"minutes":   20.0,
		"byProject": map[string]any{"shop": 20.0},
	})
}

func TestExportHoldsNoCredential(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.alice.Get("/me/export")

	response.RequireSuccess()
	assert.NotRegexp(t, `(?i)"\w*(token|hash|secret)":`, string(response.Body))
	for _, credential := range []string{f.alice.Token, f.laptop.Token, f.pairingToken, f.team.InviteCode, "secret-push-token"} {
		assert.NotContains(t, string(response.Body), credential)
	}
}

func TestExportIsUnaffectedByOtherUsersPrivateActions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.exportAccount()

	f.bob.PairDevice().IngestMinutes(30)
	f.bob.Post("/inbox/read", nil).RequireSuccess()
	blockAndReport(f.CreateUser("Carol"), f.alice)

	assert.Equal(t, expected, f.exportAccount())
	assert.NotContains(t, fmt.Sprint(expected), f.bob.Email)
}

func TestNewAccountExportsEmptySections(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")

	export := apitest.Decode[map[string]any](alice.Get("/me/export"))

	assert.Subset(t, export["user"], map[string]any{"email": "alice@example.com", "createdAt": "2027-01-13T12:00:00+00:00"})
	assert.Subset(t, export, map[string]any{"dailyStats": []any{}, "lifetimeTotals": nil})
}

func (f fixture) exportAccount() map[string]any {
	return apitest.Decode[map[string]any](f.alice.Get("/me/export"))
}
