package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

const rollbackTimeout = 5 * time.Second

// RunBatchedTransaction is DB.Transaction with fewer round trips. A statement that returns no rows
// is sent, in order, before the next query or together with the commit. operation thus gets its
// error only then, reads RowsAffected as 0, and must not modify its arguments.
func RunBatchedTransaction(ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		conn := &batchingConn{Conn: session.Statement.ConnPool.(*sql.Conn)}
		session.Statement.ConnPool = conn
		defer conn.rollBackUnlessCommitted(ctx)

		conn.pending.Queue("BEGIN")
		if err := operation(session.Session(&gorm.Session{NewDB: true})); err != nil {
			return err
		}
		conn.pending.Queue("COMMIT")
		err := conn.sendPending(ctx)
		conn.isCommitted = err == nil
		return err
	})
}

// batchingConn is a gorm.ConnPool. It does not support DB.Row, which would skip the pending statements.
type batchingConn struct {
	*sql.Conn
	pending     pgx.Batch
	isCommitted bool
}

func (c *batchingConn) ExecContext(_ context.Context, query string, args ...any) (sql.Result, error) {
	c.pending.Queue(query, args...)
	return driver.RowsAffected(0), nil
}

func (c *batchingConn) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	if err := c.sendPending(ctx); err != nil {
		return nil, err
	}
	return c.Conn.QueryContext(ctx, query, args...)
}

func (c *batchingConn) sendPending(ctx context.Context) error {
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

func (c *batchingConn) rollBackUnlessCommitted(ctx context.Context) {
	if c.isCommitted {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
	defer cancel()
	// ROLLBACK fails only on a broken connection, whose transaction PostgreSQL ends itself.
	_, _ = c.Conn.ExecContext(ctx, "ROLLBACK")
}
