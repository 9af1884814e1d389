package session_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/session"
)

func TestSessionIsDeleted14DaysAfterItsLastEvent(t *testing.T) {
	for dayCount, expected := range map[int]bool{13: false, 15: true} {
		store := session.NewStore(config.Paths{HomeDirectory: t.TempDir()})
		require.NoError(t, store.Update(api.ToolCodex, uuid.New(), func(*session.State) error { return nil }))

		store.DeleteExpired(time.Now().AddDate(0, 0, dayCount))

		isDeleted := store.FindLastEventTime(api.ToolCodex).IsZero()
		assert.Equal(t, expected, isDeleted, "%d days", dayCount)
	}
}
