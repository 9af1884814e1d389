package fakestore_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/fakestore"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func buyPro(buyer *apitest.User) apitest.JSON {
	request := apitest.JSON{"userId": buyer.ID, "planId": openapi.PlanIDMossbitProMonthly}
	purchase := apitest.Decode[apitest.JSON](buyer.Post("/dev/purchases", request))
	buyer.Post("/subscription", apitest.JSON{"platform": "android", "purchaseToken": purchase["purchaseToken"]}).RequireSuccess()
	return purchase
}

func TestOnlyActivePurchasesAreListed(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	buyPro(alice)
	alice.ExpirePro()
	active := buyPro(alice)

	actual := apitest.Decode[[]apitest.JSON](alice.Get("/dev/purchases?userId=" + alice.ID.String()))

	assert.Equal(t, []apitest.JSON{active}, actual)
}

func TestPurchaseKeepsRenewingAfterARestart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	purchaseToken := buyPro(server.CreateUser("Alice"))["purchaseToken"].(string)
	server.Clock.Advance(40 * 24 * time.Hour)
	restarted := fakestore.New(server.Clock)
	require.NoError(t, restarted.LoadPurchases(server.DB))

	purchase, err := restarted.VerifyPurchase(t.Context(), purchaseToken)

	require.NoError(t, err)
	assert.True(t, purchase.IsEntitled)
	assert.Equal(t, time.Date(2027, time.March, 13, 12, 0, 0, 0, time.UTC), purchase.ExpiresAt)
}
