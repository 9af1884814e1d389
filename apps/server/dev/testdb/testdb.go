// Package testdb gives each test its own migrated database. It finds PostgreSQL through
// DATABASE_URL, or else through the Unix socket, and needs only the CREATEDB privilege.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/dev/localdb"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/migrations"
)

const (
	maxConnections      = 4
	maxAdminConnections = 2
)

var (
	serverURL    = cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///")
	silentLogger = slog.New(slog.DiscardHandler)

	getAdminPool = sync.OnceValues(func() (*gorm.DB, error) {
		return openDatabase(localdb.MaintenanceDatabase, maxAdminConnections)
	})
	getTemplateName = sync.OnceValues(ensureTemplate)
)

// Open returns a pool on a new database, which is dropped when the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	admin, err := getAdminPool()
	require.NoError(t, localdb.ExplainError(err, serverURL))
	template, err := getTemplateName()
	require.NoError(t, localdb.ExplainError(err, serverURL))

	name := "mossbit_test_" + strings.ToLower(rand.Text())
	require.NoError(t, admin.Exec(fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", name, template)).Error)
	t.Cleanup(func() { require.NoError(t, admin.Exec("DROP DATABASE "+name).Error) })

	db, err := openDatabase(name, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func openDatabase(name string, maxConnections int) (*gorm.DB, error) {
	url, err := localdb.ReplaceDatabaseName(serverURL, name)
	if err != nil {
		return nil, err
	}
	return database.Open(url, maxConnections, silentLogger)
}

// ensureTemplate returns the name of a migrated database that all test processes share.
func ensureTemplate() (string, error) {
	admin, adminErr := getAdminPool()
	hash, hashErr := hashMigrations()
	if err := errors.Join(adminErr, hashErr); err != nil {
		return "", err
	}
	name := "mossbit_template_" + hash
	// The transaction only holds the lock. CREATE DATABASE cannot run in one, so it uses the pool.
	return name, admin.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", name).Error; err != nil {
			return err
		}
		var count int64
		if err := tx.Table("pg_database").Where("datname = ?", name).Count(&count).Error; err != nil || count > 0 {
			return err
		}
		return createTemplate(admin, name)
	})
}

// createTemplate migrates under a temporary name, so that an interrupted run leaves no partial template.
func createTemplate(admin *gorm.DB, name string) error {
	temporaryName := name + "_partial"
	if err := admin.Exec("DROP DATABASE IF EXISTS " + temporaryName).Error; err != nil {
		return err
	}
	if err := admin.Exec(localdb.BuildCreateStatement(temporaryName)).Error; err != nil {
		return err
	}
	db, err := openDatabase(temporaryName, maxConnections)
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(context.Background(), db), database.Close(db)); err != nil {
		return err
	}
	return admin.Exec(fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", temporaryName, name)).Error
}

// hashMigrations includes serverURL, because only a template's owner can copy it.
func hashMigrations() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	hash.Write([]byte(serverURL))
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil)), nil
}
