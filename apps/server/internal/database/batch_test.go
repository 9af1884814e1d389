package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/dev/testdb"
	"github.com/mossbit/mossbit/apps/server/internal/database"
)

func TestBatchFillsEachDestination(t *testing.T) {
	batch := database.NewBatch(testdb.Open(t))
	var numbers []int
	var row struct{ Name string }

	err := database.RunBatch(
		batch.Raw("SELECT generate_series(1, 3)").Find(&numbers),
		batch.Raw("SELECT ?::text AS name", "shop").Find(&row),
	)

	require.NoError(t, err)
	assert.Equal(t, []int{1, 2, 3}, numbers)
	assert.Equal(t, "shop", row.Name)
}

func TestBatchReturnsTheErrorOfALaterQuery(t *testing.T) {
	batch := database.NewBatch(testdb.Open(t))

	err := database.RunBatch(batch.Raw("SELECT 1").Find(new(int)), batch.Raw("SELECT 1 / ?", 0).Find(new(int)))

	assert.ErrorContains(t, err, "division by zero")
}

func TestBatchSeesThePendingWritesOfItsTransaction(t *testing.T) {
	var ids []int

	err := database.RunBatchedTransaction(t.Context(), testdb.Open(t), func(tx *gorm.DB) error {
		require.NoError(t, insertRow(tx, 1))
		return database.RunBatch(database.NewBatch(tx).Raw("SELECT id FROM sign_in_codes").Find(&ids))
	})

	require.NoError(t, err)
	assert.Equal(t, []int{1}, ids)
}

func TestArrayParameterKeepsTextThatLooksLikeArraySyntax(t *testing.T) {
	expected := []string{`a,b`, `{"c"}`, `NULL`, `\`, ``, `?`}
	parameter := database.MapToArray(expected, func(text string) string { return text })

	var actual []string
	require.NoError(t, testdb.Open(t).Raw("SELECT unnest(?::text[])", parameter).Find(&actual).Error)

	assert.Equal(t, expected, actual)
}
