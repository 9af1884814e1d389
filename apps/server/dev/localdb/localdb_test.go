package localdb_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/localdb"
)

func TestExplainErrorGivesTheRemedyForEachSetupFailure(t *testing.T) {
	for sqlState, expected := range map[string]string{
		"28000": "createuser --createdb robin",
		"28P01": "refused the password",
		"42501": `ALTER ROLE "robin" CREATEDB`,
	} {
		err := localdb.ExplainError(&pgconn.PgError{Code: sqlState}, "postgres://robin:hunter2@localhost/mossbit")

		require.ErrorContains(t, err, expected)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestExplainErrorReportsAnUnreachableServer(t *testing.T) {
	databaseURL := "postgres:///mossbit?host=" + t.TempDir()

	err := localdb.ExplainError(localdb.EnsureDatabase(t.Context(), databaseURL), databaseURL)

	assert.ErrorContains(t, err, "Start PostgreSQL")
}
