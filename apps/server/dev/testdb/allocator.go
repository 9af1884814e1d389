package testdb

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"github.com/mossbit/mossbit/apps/server/dev/localdb"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/migrations"
)

const (
	// maxDatabases keeps all test processes together within PostgreSQL's default of 100 connections.
	maxDatabases      = 16
	acquireRetryDelay = 20 * time.Millisecond
)

var databases = allocator{namesInUse: map[string]bool{}}

// allocator reserves databases with advisory locks, which exclude other test processes and which
// PostgreSQL releases if this one dies.
type allocator struct {
	mutex sync.Mutex
	admin *pgx.Conn
	// namesInUse excludes the other tests of this process, which share the locks' connection.
	namesInUse map[string]bool
}

// acquireDatabase waits for a free database and returns its name.
func (a *allocator) acquireDatabase(ctx context.Context) (string, error) {
	for {
		if name, err := a.tryAcquireDatabase(ctx); name != "" || err != nil {
			return name, err
		}
		time.Sleep(acquireRetryDelay)
	}
}

// tryAcquireDatabase returns "" if every database is in use.
func (a *allocator) tryAcquireDatabase(ctx context.Context) (string, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if err := a.ensureConnection(ctx); err != nil {
		return "", err
	}
	for index := range maxDatabases {
		name := fmt.Sprintf("mossbit_test_%d_%s", index, a.admin.Config().User)
		if a.namesInUse[name] {
			continue
		}
		var isAcquired bool
		if err := a.admin.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", name).Scan(&isAcquired); err != nil {
			return "", err
		}
		if isAcquired {
			err := a.ensureSchema(ctx, name)
			a.namesInUse[name] = err == nil
			return name, err
		}
	}
	return "", nil
}

func (a *allocator) releaseDatabase(name string) error {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	delete(a.namesInUse, name)
	_, err := a.admin.Exec(context.Background(), "SELECT pg_advisory_unlock(hashtext($1))", name)
	return err
}

func (a *allocator) ensureConnection(ctx context.Context) error {
	if a.admin != nil {
		return nil
	}
	url, err := BuildURL(localdb.MaintenanceDatabase)
	if err != nil {
		return err
	}
	a.admin, err = pgx.Connect(ctx, url)
	return err
}

// ensureSchema recreates a database unless its comment is the hash of the current migrations.
func (a *allocator) ensureSchema(ctx context.Context, name string) error {
	hash, err := hashMigrations()
	if err != nil {
		return err
	}
	var isCurrent bool
	err = a.admin.QueryRow(ctx,
		"SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)",
		name, hash).Scan(&isCurrent)
	if err != nil || isCurrent {
		return err
	}

	identifier := pgx.Identifier{name}.Sanitize()
	for _, statement := range []string{"DROP DATABASE IF EXISTS " + identifier, localdb.BuildCreateStatement(name)} {
		if _, err := a.admin.Exec(ctx, statement); err != nil {
			return err
		}
	}
	db, err := openDatabase(name)
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	_, err = a.admin.Exec(ctx, fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", identifier, hash))
	return err
}

func hashMigrations() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)), nil
}
