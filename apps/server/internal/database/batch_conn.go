package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// batchConn is a gorm.ConnPool that collects statements, to send them in one round trip.
// It does not support DB.Row, which would skip the pending statements.
type batchConn struct {
	*sql.Conn
	pending pgx.Batch
}

// acquireBatchConn takes a connection from the pool of db. Close returns it.
func acquireBatchConn(ctx context.Context, db *gorm.DB) (*batchConn, error) {
	pool, isPool := db.Statement.ConnPool.(*sql.DB)
	if !isPool {
		return nil, errors.New("cannot batch statements inside DB.Transaction: use RunBatchedTransaction")
	}
	conn, err := pool.Conn(ctx)
	if err != nil {
		return nil, fmt.Errorf("acquire connection: %w", err)
	}
	return &batchConn{Conn: conn}, nil
}

func (c *batchConn) ExecContext(_ context.Context, query string, args ...any) (sql.Result, error) {
	c.pending.Queue(query, args...)
	return driver.RowsAffected(0), nil
}

func (c *batchConn) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	if err := c.sendPending(ctx); err != nil {
		return nil, err
	}
	return c.Conn.QueryContext(ctx, query, args...)
}

func (c *batchConn) sendPending(ctx context.Context) error {
	if c.pending.Len() == 0 {
		return nil
	}
	batch := c.pending
	c.pending = pgx.Batch{}
	err := c.Raw(func(driverConn any) error {
		return driverConn.(*stdlib.Conn).Conn().SendBatch(ctx, &batch).Close()
	})
	if err != nil {
		return fmt.Errorf("send %d batched statements: %w", batch.Len(), err)
	}
	return nil
}
