package apitest

import (
	"github.com/stretchr/testify/require"
)

// GrantPro gives the user an annual subscription that renews.
func (u *User) GrantPro() {
	u.t.Helper()
	require.NoError(u.t, u.server.GrantPro(u.t.Context(), u.ID))
}

// ExpirePro ends the subscriptions that GrantPro created.
func (u *User) ExpirePro() {
	u.t.Helper()
	u.Post("/dev/purchases/expire", JSON{"userId": u.ID}).RequireSuccess()
}
