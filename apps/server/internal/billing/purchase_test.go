package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/storemock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestVerifiedPurchaseGrantsPro(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")
	server.setAppStorePayment(alice, periodEnd)
	server.googlePlay.SetSubscription("1001", periodEnd, nil)

	for platform, buyer := range map[openapi.MobilePlatform]*apitest.User{"ios": alice, "android": bob} {
		actual := apitest.Decode[openapi.Entitlement](postPurchase(buyer, platform, "1001"))

		assert.Equal(t, openapi.Entitlement{
			IsPro: true, PlanID: new(openapi.PlanIDMossbitProMonthly), Platform: &platform, ExpiresAt: &periodEnd, WillRenew: new(true),
		}, actual)
		assert.False(t, buyer.ListItems()["hat_crown"].IsLocked)
	}
}

func TestUnknownPurchaseIsRefused(t *testing.T) {
	t.Parallel()
	alice := newTestServer(t).CreateUser("Alice")

	postPurchase(alice, "ios", "1001").RequireError(400, openapi.ErrorCodeInvalidPurchase)
	postPurchase(alice, "android", "token").RequireError(400, openapi.ErrorCodeInvalidPurchase)

	assert.Zero(t, getEntitlement(alice))
}

func TestPurchaseDuringAStoreOutageChangesNothing(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.CreateUser("Alice")
	server.appStore.IsDown.Store(true)
	server.googlePlay.IsDown.Store(true)

	postPurchase(alice, "ios", "1001").RequireError(503, openapi.ErrorCodeStoreUnavailable)
	postPurchase(alice, "android", "token").RequireError(503, openapi.ErrorCodeStoreUnavailable)

	assert.Zero(t, getEntitlement(alice))
}

func TestRestoringAnExpiredPurchaseGrantsNothing(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.CreateUser("Alice")
	server.googlePlay.SetSubscription("token", apitest.StartTime, fields{"subscriptionState": "SUBSCRIPTION_STATE_CANCELED"})

	assert.Zero(t, apitest.Decode[openapi.Entitlement](postPurchase(alice, "android", "token")))
}

func TestRestoringAnActivePurchaseKeepsTheEquipment(t *testing.T) {
	t.Parallel()
	alice := newTestServer(t).createSubscriber()

	postPurchase(alice, "ios", "1001").RequireSuccess()

	assert.Equal(t, new(openapi.ItemIDHatCrown), getHat(alice))
}

func TestPurchaseIsReservedForItsBuyer(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")
	server.setAppStorePayment(alice, periodEnd)

	postPurchase(bob, "ios", "1001").RequireError(409, openapi.ErrorCodePurchaseClaimed)
	postPurchase(alice, "ios", "1001").RequireSuccess()
}

func TestPurchaseWithoutABuyerGoesToOneOfTwoConcurrentAccounts(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	accounts := []*apitest.User{server.CreateUser("Alice"), server.CreateUser("Bob")}
	server.appStore.SetSubscription("1001", storemock.AppStoreSubscription{Transaction: fields{"expiresDate": periodEnd.UnixMilli()}})

	countByStatus := apitest.SendConcurrently(2, func(index int) apitest.Response { return postPurchase(accounts[index], "ios", "1001") })

	assert.Equal(t, map[int]int{200: 1, 409: 1}, countByStatus)
}

func TestPurchaseOfADeletedAccountCanBeRestoredOnce(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	bob, carol := server.CreateUser("Bob"), server.CreateUser("Carol")
	server.createSubscriber().Delete("/me").RequireSuccess()

	postPurchase(bob, "ios", "1001").RequireSuccess()
	postPurchase(carol, "ios", "1001").RequireError(409, openapi.ErrorCodePurchaseClaimed)

	server.runRefreshJobAt(apitest.StartTime.Add(day))
	assert.True(t, getEntitlement(bob).IsPro)
}

func TestSubscriptionMovesToTheAccountThatPaysToResumeIt(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice, bob := server.createSubscriber(), server.CreateUser("Bob")
	server.setAppStorePayment(bob, periodEnd.Add(7*day))

	postPurchase(bob, "ios", "1001").RequireSuccess()

	assert.True(t, getEntitlement(bob).IsPro)
	assert.False(t, getEntitlement(alice).IsPro)
}

func TestGooglePlayPurchaseIsAcknowledged(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.googlePlay.SetSubscription("token", periodEnd, nil)

	postPurchase(server.CreateUser("Alice"), "android", "token").RequireSuccess()

	assert.True(t, server.googlePlay.IsAcknowledged("token"))
}

func TestChangeOfPlanDeletesTheReplacedPurchase(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.CreateUser("Alice")
	server.googlePlay.SetSubscription("old-token", periodEnd.Add(300*day), nil)
	postPurchase(alice, "android", "old-token").RequireSuccess()
	alice.EquipItem("hat_crown")
	server.googlePlay.SetSubscription("new-token", periodEnd, fields{"linkedPurchaseToken": "old-token"})

	postPurchase(alice, "android", "new-token").RequireSuccess()

	assert.Equal(t, &periodEnd, getEntitlement(alice).ExpiresAt)
	assert.Equal(t, new(openapi.ItemIDHatCrown), getHat(alice))
}
