package apitest

import (
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/fakepush"
)

const (
	alertTimeout      = 20 * time.Second
	alertPollInterval = 10 * time.Millisecond
)

// RegisterPushToken attaches an iOS token to this sign-in.
func (c Client) RegisterPushToken(token string) {
	c.t.Helper()
	c.Post("/push-tokens", JSON{"token": token, "platform": "ios"}).RequireSuccess()
}

// ListPushes waits until no alert is due, in flight or awaiting a retry, and returns the user's pushes.
func (u *User) ListPushes() []fakepush.Message {
	u.t.Helper()
	require.EventuallyWithT(u.t, func(t *assert.CollectT) {
		var pendingCount int64
		require.NoError(t, u.server.DB.Table("alerts").
			Where("due_at <= ? OR (due_at IS NOT NULL AND attempt_count > 0)", u.server.Clock.Now()).Count(&pendingCount).Error)
		assert.Zero(t, pendingCount)
	}, alertTimeout, alertPollInterval)
	return Decode[[]fakepush.Message](u.Get("/dev/push-messages?userId=" + u.ID.String()))
}
