// Package localdb creates databases on a developer's PostgreSQL, and explains why it cannot.
package localdb

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// MaintenanceDatabase exists on every PostgreSQL server.
const MaintenanceDatabase = "postgres"

const connectTimeout = 10 * time.Second

// PostgreSQL's SQLSTATE codes.
const (
	invalidAuthorization  = "28000"
	invalidPassword       = "28P01"
	undefinedDatabase     = "3D000"
	insufficientPrivilege = "42501"
)

const exampleURL = "postgres://user:password@localhost:5432/mossbit_dev"

var errInvalidURL = errors.New("invalid DATABASE_URL: expected a URL such as " + exampleURL)

// EnsureDatabase creates the database that databaseURL names, unless it exists.
func EnsureDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return errInvalidURL
	}
	config.ConnectTimeout = connectTimeout
	conn, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return conn.Close(ctx)
	}
	if getSQLState(err) != undefinedDatabase {
		return err
	}

	statement := BuildCreateStatement(config.Database)
	config.Database = MaintenanceDatabase
	if conn, err = pgx.ConnectConfig(ctx, config); err != nil {
		return err
	}
	_, err = conn.Exec(ctx, statement)
	return errors.Join(err, conn.Close(ctx))
}

// BuildCreateStatement returns the SQL that creates a UTF-8 database, whatever the server's default.
func BuildCreateStatement(name string) string {
	return fmt.Sprintf("CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'", pgx.Identifier{name}.Sanitize())
}

// ReplaceDatabaseName returns the URL of another database on the same server.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return "", errInvalidURL
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// ExplainError adds the cause and the remedy to a common setup failure, and returns any other unchanged.
func ExplainError(err error, databaseURL string) error {
	config, parseErr := pgx.ParseConfig(databaseURL)
	if err == nil || parseErr != nil {
		return err
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)

	var cause, remedy string
	switch state := getSQLState(err); {
	case state == invalidAuthorization:
		cause = fmt.Sprintf("PostgreSQL has no role %q, or does not let it connect this way.", config.User)
		remedy = fmt.Sprintf("Run `sudo -u postgres createuser --createdb %s`, or set DATABASE_URL=%s in .env.", config.User, exampleURL)
	case state == invalidPassword:
		cause = fmt.Sprintf("PostgreSQL refused the password of role %q, or has no such role.", config.User)
		remedy = fmt.Sprintf("Correct DATABASE_URL in .env, or run `sudo -u postgres createuser --createdb --pwprompt %s`.", config.User)
	case state == insufficientPrivilege:
		cause = fmt.Sprintf("The PostgreSQL role %q may not create databases.", config.User)
		remedy = fmt.Sprintf("Run `sudo -u postgres psql -c 'ALTER ROLE %q CREATEDB'`.", config.User)
	case state == "" && isConnectError:
		cause = fmt.Sprintf("PostgreSQL is not reachable at %s, port %d.", config.Host, config.Port)
		remedy = fmt.Sprintf("Start PostgreSQL, or set DATABASE_URL=%s in .env.", exampleURL)
	default:
		return err
	}
	return fmt.Errorf("%s\n%s\n\nDetails: %w", cause, remedy, err)
}

func getSQLState(err error) string {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgErr.Code
	}
	return ""
}
