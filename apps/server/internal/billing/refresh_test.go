package billing_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/storemock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

func TestExpiryUnequipsAndLocksAProHatWithTheAppClosed(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	alice.EquipItem("outfit_scarf")

	server.runRefreshJobAt(periodEnd)

	profile := apitest.Decode[openapi.User](alice.Get("/me"))
	assert.False(t, profile.IsPro)
	assert.Equal(t, openapi.Slime{SproutLevel: 1, Outfit: new(openapi.ItemIDOutfitScarf)}, profile.Slime)
	assert.Equal(t, openapi.Item{ID: "hat_crown", Type: "hat", ProOnly: true, IsOwned: true, IsLocked: true}, alice.ListItems()["hat_crown"])
}

func TestExpiryNotifiesAnOpenApp(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	socket := server.createSubscriber().ConnectSocket()

	server.runRefreshJobAt(periodEnd)

	socket.WaitForResourceChange(openapi.ResourceSubscription)
}

func TestRenewalLeavesNoGapInPro(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.setAppStorePayment(alice, periodEnd.Add(7*day))

	server.Clock.Set(periodEnd.Add(time.Second))
	assert.True(t, getEntitlement(alice).IsPro)

	server.runRefreshJobAt(periodEnd.Add(time.Minute))
	assert.Equal(t, new(periodEnd.Add(7*day)), getEntitlement(alice).ExpiresAt)
	assert.Equal(t, new(openapi.ItemIDHatCrown), getHat(alice))
}

func TestCancellationKeepsProUntilThePeriodEnds(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.appStore.SetSubscription("1001", storemock.AppStoreSubscription{
		Transaction: fields{"expiresDate": periodEnd.UnixMilli()}, Renewal: fields{"autoRenewStatus": 0},
	})

	server.runRefreshJobAt(periodEnd.Add(-time.Minute))
	assert.Equal(t, new(false), getEntitlement(alice).WillRenew)

	server.runRefreshJobAt(periodEnd)
	assert.False(t, getEntitlement(alice).IsPro)
}

func TestGracePeriodExtendsPro(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.appStore.SetSubscription("1001", storemock.AppStoreSubscription{
		Status:      4,
		Transaction: fields{"expiresDate": periodEnd.UnixMilli()},
		Renewal:     fields{"gracePeriodExpiresDate": periodEnd.Add(16 * day).UnixMilli()},
	})

	server.runRefreshJobAt(periodEnd)

	assert.Equal(t, new(periodEnd.Add(16*day)), getEntitlement(alice).ExpiresAt)
}

func TestRefundEndsProAtTheDailyRefresh(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.appStore.SetSubscription("1001", storemock.AppStoreSubscription{
		Transaction: fields{"expiresDate": periodEnd.UnixMilli(), "revocationDate": apitest.StartTime.UnixMilli()},
	})

	server.runRefreshJobAt(apitest.StartTime.Add(day - time.Minute))
	assert.True(t, getEntitlement(alice).IsPro)

	server.runRefreshJobAt(apitest.StartTime.Add(day))
	assert.False(t, getEntitlement(alice).IsPro)
}

func TestLateRenewalRestoresProButNotTheEquipment(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.runRefreshJobAt(periodEnd)
	server.setAppStorePayment(alice, periodEnd.Add(7*day))

	server.runRefreshJobAt(periodEnd.Add(10 * time.Minute))

	assert.True(t, getEntitlement(alice).IsPro)
	assert.Nil(t, getHat(alice))
}

func TestPaymentThatRecoversWithin60DaysRestoresPro(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.runRefreshJobAt(periodEnd.Add(59 * day))
	server.setAppStorePayment(alice, periodEnd.Add(90*day))

	server.runRefreshJobAt(periodEnd.Add(60 * day))

	assert.True(t, getEntitlement(alice).IsPro)
}

func TestStoreOutageExtendsProByAtMostThreeDays(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.appStore.IsDown.Store(true)

	server.runRefreshJobAt(periodEnd.Add(3*day - time.Minute))
	assert.Equal(t, new(openapi.ItemIDHatCrown), getHat(alice))

	server.Clock.Advance(time.Minute)
	assert.False(t, getEntitlement(alice).IsPro)
	assert.Nil(t, getHat(alice))
}

func TestRefreshIsRetriedAfterAStoreOutage(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.createSubscriber()
	server.setAppStorePayment(alice, periodEnd.Add(7*day))
	server.appStore.IsDown.Store(true)
	server.runRefreshJobAt(periodEnd)
	server.appStore.IsDown.Store(false)

	server.runRefreshJobAt(periodEnd.Add(10 * time.Minute))

	assert.Equal(t, new(periodEnd.Add(7*day)), getEntitlement(alice).ExpiresAt)
}

func TestRefreshMovesASubscriptionToItsNewBuyer(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice, bob := server.createSubscriber(), server.CreateUser("Bob")
	server.setAppStorePayment(bob, periodEnd.Add(7*day))

	server.runRefreshJobAt(periodEnd)

	assert.False(t, getEntitlement(alice).IsPro)
	assert.True(t, getEntitlement(bob).IsPro)
}

func TestFailedAcknowledgementIsRetried(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.googlePlay.SetSubscription("token", periodEnd, nil)
	server.googlePlay.IsAcknowledgementDown.Store(true)
	postPurchase(server.CreateUser("Alice"), "android", "token").RequireSuccess()
	server.googlePlay.IsAcknowledgementDown.Store(false)

	server.runRefreshJobAt(apitest.StartTime.Add(10 * time.Minute))

	assert.True(t, server.googlePlay.IsAcknowledged("token"))
}

func TestPendingPurchaseIsGrantedAndAcknowledgedOncePaid(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	alice := server.CreateUser("Alice")
	server.googlePlay.SetSubscription("token", time.Time{}, fields{"subscriptionState": "SUBSCRIPTION_STATE_PENDING"})
	assert.Zero(t, apitest.Decode[openapi.Entitlement](postPurchase(alice, "android", "token")))
	assert.False(t, server.googlePlay.IsAcknowledged("token"))

	server.googlePlay.SetSubscription("token", periodEnd, nil)
	server.runRefreshJobAt(apitest.StartTime.Add(10 * time.Minute))

	assert.True(t, getEntitlement(alice).IsPro)
	assert.True(t, server.googlePlay.IsAcknowledged("token"))
}

func TestOneRunRefreshesEveryDueSubscription(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	for range 60 {
		alice.GrantPro()
	}
	server.Store.ExpirePurchases(alice.ID)
	server.Clock.Advance(day)

	server.RunJob(worker.SubscriptionRefreshJob)

	assert.False(t, getEntitlement(alice).IsPro)
}
