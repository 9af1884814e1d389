package database

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

// SnapshotOptions selects a read-only transaction whose queries all see one snapshot.
var SnapshotOptions = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// ReadSnapshot runs all queries of read on one snapshot, so that they see a concurrent
// transaction's changes entirely or not at all.
func ReadSnapshot[T any](ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) (T, error)) (result T, err error) {
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = read(tx)
		return err
	}, SnapshotOptions)
	return result, err
}
