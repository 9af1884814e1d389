package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/dev/testdb"
	"github.com/mossbit/mossbit/apps/server/internal/database"
)

func insertRow(tx *gorm.DB, id int) error {
	return tx.Exec(`INSERT INTO sign_in_codes (id, email, code_hash, failed_attempt_count, is_used, created_at)
		VALUES (?, '', '', 0, false, now())`, id).Error
}

func listRowIDs(t *testing.T, db *gorm.DB) (ids []int) {
	t.Helper()
	require.NoError(t, db.Table("sign_in_codes").Order("id").Pluck("id", &ids).Error)
	return ids
}

func TestBatchedTransactionReadsAndCommitsItsWrites(t *testing.T) {
	db := testdb.Open(t)

	err := database.RunBatchedTransaction(t.Context(), db, func(tx *gorm.DB) error {
		require.NoError(t, insertRow(tx, 1))
		assert.Equal(t, []int{1}, listRowIDs(t, tx))
		return insertRow(tx, 2)
	})

	require.NoError(t, err)
	assert.Equal(t, []int{1, 2}, listRowIDs(t, db))
}

func TestBatchedTransactionStoresNothingAfterAFailure(t *testing.T) {
	for name, causeFailure := range map[string]func(*gorm.DB, context.CancelFunc) error{
		"operation fails":     func(*gorm.DB, context.CancelFunc) error { return errors.New("refused") },
		"pending write fails": func(tx *gorm.DB, _ context.CancelFunc) error { return insertRow(tx, 1) },
		"context ends": func(_ *gorm.DB, cancel context.CancelFunc) error {
			cancel()
			return nil
		},
	} {
		t.Run(name, func(t *testing.T) {
			db := testdb.Open(t)
			ctx, cancel := context.WithCancel(t.Context())
			defer cancel()

			err := database.RunBatchedTransaction(ctx, db, func(tx *gorm.DB) error {
				require.NoError(t, insertRow(tx, 1))
				require.Len(t, listRowIDs(t, tx), 1)
				return causeFailure(tx, cancel)
			})

			require.Error(t, err)
			assert.Empty(t, listRowIDs(t, db))
		})
	}
}
