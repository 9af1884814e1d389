package team_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestKudosArrivesInTheInbox(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.bob.ConnectSocket()

	f.alice.SendKudos(f.team, f.bob).RequireSuccess()

	socket.WaitForResourceChange(openapi.ResourceInbox)
	inbox := getInbox(f.bob)
	assert.Equal(t, openapi.Inbox{UnreadCount: 1, Messages: []openapi.TeamMessage{{
		ID:              inbox.Messages[0].ID,
		Kind:            openapi.TeamMessageKindKudos,
		FromUserID:      f.alice.ID,
		FromDisplayName: "Alice",
		FromSlime:       openapi.Slime{SproutLevel: 1},
		TeamID:          &f.team.ID,
		TeamName:        new("Night Owls"),
		At:              apitest.StartTime,
	}}}, inbox)
	assert.Empty(t, getInbox(f.alice).Messages)
}

func TestInboxListsThe50NewestAndCountsAllUnread(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 51 {
		f.Clock.Advance(2 * time.Hour)
		f.alice.SendKudos(f.team, f.bob).RequireSuccess()
	}

	inbox := getInbox(f.bob)

	require.Len(t, inbox.Messages, 50)
	assert.Equal(t, f.Clock.Now(), inbox.Messages[0].At)
	assert.Equal(t, 51, inbox.UnreadCount)
}

func TestMarkingAsReadAffectsOnlyOnesOwnInbox(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.alice.SendKudos(f.team, f.bob).RequireSuccess()
	f.bob.SendKudos(f.team, f.alice).RequireSuccess()

	f.bob.Post("/inbox/read", nil).RequireSuccess()

	assert.Zero(t, getInbox(f.bob).UnreadCount)
	assert.True(t, getInbox(f.bob).Messages[0].IsRead)
	assert.Equal(t, 1, getInbox(f.alice).UnreadCount)
}

func TestMessageOutlivesItsTeam(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.alice.SendKudos(f.team, f.bob).RequireSuccess()

	f.removeMember(f.alice, f.alice).RequireSuccess()
	f.removeMember(f.bob, f.bob).RequireSuccess()

	require.Len(t, getInbox(f.bob).Messages, 1)
	assert.Nil(t, getInbox(f.bob).Messages[0].TeamID)
	assert.Nil(t, getInbox(f.bob).Messages[0].TeamName)
}

func TestInboxHidesABlockedSender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.alice.SendKudos(f.team, f.bob).RequireSuccess()

	f.bob.BlockUser(f.alice)

	assert.Equal(t, openapi.Inbox{Messages: []openapi.TeamMessage{}}, getInbox(f.bob))
}
