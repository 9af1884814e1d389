//go:build integration

package integration

import (
	"context"
	"crypto/rand"
	"log/slog"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/dev/localdb"
	"github.com/mossbit/mossbit/apps/server/dev/testdb"
	"github.com/mossbit/mossbit/apps/server/internal/database"
)

// serverApplicationName distinguishes the server's connections from the test's own.
const serverApplicationName = "mossbit-under-test"

// testDatabase is a new database without tables, which is dropped when its test ends.
type testDatabase struct {
	*gorm.DB
	t   *testing.T
	url string
}

func createDatabase(t *testing.T) testDatabase {
	t.Helper()
	name := "mossbit_integration_" + strings.ToLower(rand.Text())
	url, err := testdb.BuildURL(name)
	require.NoError(t, err)
	require.NoError(t, localdb.ExplainError(localdb.EnsureDatabase(t.Context(), url), url))
	t.Cleanup(func() { dropDatabase(t, name) })

	db, err := database.Open(url, 2, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return testDatabase{DB: db.WithContext(t.Context()), t: t, url: url}
}

func dropDatabase(t *testing.T, name string) {
	ctx := context.WithoutCancel(t.Context())
	url, err := testdb.BuildURL(localdb.MaintenanceDatabase)
	require.NoError(t, err)
	conn, err := pgx.Connect(ctx, url)
	require.NoError(t, err)
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, "DROP DATABASE "+name)
	require.NoError(t, err)
}

// blockWrites makes every write to table wait until unblock is called.
func (d testDatabase) blockWrites(table string) (unblock func()) {
	d.t.Helper()
	tx := d.Begin()
	require.NoError(d.t, tx.Exec("LOCK TABLE "+table+" IN EXCLUSIVE MODE").Error)
	return func() { require.NoError(d.t, tx.Rollback().Error) }
}

func (d testDatabase) waitForBlockedWrite() {
	d.t.Helper()
	waitUntil(d.t, "the server waits for a table lock", func() bool {
		return d.countRows(d.queryServerConnections().Where("wait_event = 'relation'")) > 0
	})
}

// rejectWrites makes every later insert into table fail.
func (d testDatabase) rejectWrites(table string) {
	d.t.Helper()
	require.NoError(d.t, d.Exec("ALTER TABLE "+table+" ADD CHECK (false) NOT VALID").Error)
}

func (d testDatabase) terminateServerConnections() {
	d.t.Helper()
	var results []bool
	require.NoError(d.t, d.queryServerConnections().Pluck("pg_terminate_backend(pid, 60000)", &results).Error)
	require.Contains(d.t, results, true)
}

func (d testDatabase) queryServerConnections() *gorm.DB {
	return d.Table("pg_stat_activity").Where("datname = current_database() AND application_name = ?", serverApplicationName)
}

func (d testDatabase) countRows(query *gorm.DB) int {
	d.t.Helper()
	var rowCount int64
	require.NoError(d.t, query.Count(&rowCount).Error)
	return int(rowCount)
}
