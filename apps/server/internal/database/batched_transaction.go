package database

import (
	"context"
	"time"

	"gorm.io/gorm"
)

const rollbackTimeout = 5 * time.Second

// RunBatchedTransaction is DB.Transaction with fewer round trips. A statement that returns no rows
// is sent, in order, with the next query or with the commit. operation thus gets its error only
// then, reads RowsAffected as 0, and must not modify its arguments.
func RunBatchedTransaction(ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) error) error {
	conn, err := acquireBatchConn(ctx, db)
	if err != nil {
		return err
	}
	defer conn.Close()
	isCommitted := false
	defer func() {
		if !isCommitted {
			rollBackTransaction(ctx, conn)
		}
	}()

	tx := db.Session(&gorm.Session{Context: ctx, NewDB: true})
	tx.Statement.ConnPool = conn
	conn.pending.Queue("BEGIN")
	if err := operation(tx); err != nil {
		return err
	}
	conn.pending.Queue("COMMIT")
	err = conn.sendPending(ctx)
	isCommitted = err == nil
	return err
}

func rollBackTransaction(ctx context.Context, conn *batchConn) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
	defer cancel()
	// ROLLBACK fails only on a broken connection, whose transaction PostgreSQL ends itself.
	_, _ = conn.Conn.ExecContext(ctx, "ROLLBACK")
}
