// Package testdb gives each test an empty, migrated database of its own. It finds PostgreSQL
// through DATABASE_URL, or else through the Unix socket, and needs only the CREATEDB privilege.
//
// Creating and dropping a database takes far longer than most tests, so the databases are
// emptied and reused. A test must therefore not change the schema.
package testdb

import (
	"cmp"
	"fmt"
	"log/slog"
	"os"
	"strings"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/dev/localdb"
	"github.com/mossbit/mossbit/apps/server/internal/database"
)

const maxConnections = 4

var serverURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///")

// Open returns a pool on a database that nothing else uses until the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	name, err := databases.acquireDatabase(t.Context())
	require.NoError(t, localdb.ExplainError(err, serverURL))
	t.Cleanup(func() { require.NoError(t, databases.releaseDatabase(name)) })

	db, err := openDatabase(name)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	require.NoError(t, deleteAllRows(db))
	return db
}

// BuildURL returns the URL of a database on the tests' PostgreSQL server.
func BuildURL(name string) (string, error) {
	return localdb.ReplaceDatabaseName(serverURL, name)
}

func openDatabase(name string) (*gorm.DB, error) {
	url, err := BuildURL(name)
	if err != nil {
		return nil, err
	}
	return database.Open(url, maxConnections, slog.New(slog.DiscardHandler))
}

// deleteAllRows uses one statement, so that foreign keys impose no order.
func deleteAllRows(db *gorm.DB) error {
	var tables []string
	err := db.Table("pg_tables").
		Where("schemaname = 'public' AND tablename <> ?", goose.DefaultTablename).
		Pluck("tablename", &tables).Error
	if err != nil {
		return err
	}
	deletions := make([]string, len(tables))
	for i, table := range tables {
		deletions[i] = fmt.Sprintf("deletion_%d AS (DELETE FROM %s)", i, table)
	}
	return db.Exec("WITH " + strings.Join(deletions, ", ") + " SELECT").Error
}
