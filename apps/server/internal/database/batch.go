package database

import (
	"database/sql"
	"errors"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// NewBatch returns a session whose Find only builds its query, for RunBatch.
// db is the pool or the transaction of RunBatchedTransaction.
func NewBatch(db *gorm.DB) *gorm.DB {
	return db.Session(&gorm.Session{DryRun: true, NewDB: true})
}

// RunBatch runs queries from NewBatch in order, in one round trip, and fills their destinations.
func RunBatch(queries ...*gorm.DB) (err error) {
	ctx := queries[0].Statement.Context
	conn, isInTransaction := queries[0].Statement.ConnPool.(*batchConn)
	if !isInTransaction {
		if conn, err = acquireBatchConn(ctx, queries[0]); err != nil {
			return err
		}
		defer conn.Close()
	}
	for _, query := range queries {
		if query.Error != nil {
			return query.Error
		}
		conn.pending.Queue(query.Statement.SQL.String(), query.Statement.Vars...).Query(func(rows pgx.Rows) error {
			if err := rows.Err(); err != nil {
				return query.AddError(err)
			}
			gorm.Scan(rowsAdapter{rows}, query, 0)
			return query.Error
		})
	}
	return conn.sendPending(ctx)
}

// rowsAdapter implements gorm.Rows.
type rowsAdapter struct {
	pgx.Rows
}

func (r rowsAdapter) Columns() ([]string, error) {
	names := make([]string, len(r.FieldDescriptions()))
	for i, field := range r.FieldDescriptions() {
		names[i] = field.Name
	}
	return names, nil
}

// ColumnTypes is needed only to scan into a map.
func (r rowsAdapter) ColumnTypes() ([]*sql.ColumnType, error) {
	return nil, errors.ErrUnsupported
}

func (r rowsAdapter) Close() error {
	r.Rows.Close()
	return r.Err()
}
