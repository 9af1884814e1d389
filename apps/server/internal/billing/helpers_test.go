package billing_test

import (
	"testing"
	"time"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/storemock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

const day = 24 * time.Hour

// periodEnd is when the tests' subscriptions first expire.
var periodEnd = apitest.StartTime.Add(7 * day)

type fields = storemock.Fields

// testServer runs the real store clients against loopback mocks.
type testServer struct {
	*apitest.Server
	appStore   *storemock.AppStore
	googlePlay *storemock.GooglePlay
}

func newTestServer(t *testing.T) testServer {
	t.Helper()
	appStore, googlePlay := storemock.NewAppStore(t, storemock.NewSigner(t)), storemock.NewGooglePlay(t)
	server := apitest.NewServer(t)
	server.Stores["ios"], server.Stores["android"] = appStore.Client, googlePlay.Client
	return testServer{Server: server, appStore: appStore, googlePlay: googlePlay}
}

// setAppStorePayment makes buyer the payer of transaction 1001 until expiresAt.
func (s testServer) setAppStorePayment(buyer *apitest.User, expiresAt time.Time) {
	s.appStore.SetSubscription("1001", storemock.AppStoreSubscription{
		Transaction: fields{"appAccountToken": buyer.ID, "expiresDate": expiresAt.UnixMilli()},
	})
}

// createSubscriber returns a user who holds App Store transaction 1001 and wears a Pro hat.
func (s testServer) createSubscriber() *apitest.User {
	subscriber := s.CreateUser("Alice")
	s.setAppStorePayment(subscriber, periodEnd)
	postPurchase(subscriber, "ios", "1001").RequireSuccess()
	subscriber.EquipItem("hat_crown")
	return subscriber
}

func (s testServer) runRefreshJobAt(now time.Time) {
	s.Clock.Set(now)
	s.RunJob(worker.SubscriptionRefreshJob)
}

func postPurchase(account *apitest.User, platform openapi.MobilePlatform, purchaseToken string) apitest.Response {
	return account.Post("/subscription", openapi.Purchase{Platform: platform, PurchaseToken: purchaseToken})
}

func getEntitlement(account *apitest.User) openapi.Entitlement {
	return apitest.Decode[openapi.Entitlement](account.Get("/subscription"))
}

func getHat(account *apitest.User) *openapi.ItemID {
	return apitest.Decode[openapi.User](account.Get("/me")).Slime.Hat
}
