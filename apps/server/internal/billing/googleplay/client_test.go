package googleplay_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/storemock"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/billing/googleplay"
)

type fields = storemock.Fields

var expiresAt = time.Date(2027, 2, 13, 12, 0, 0, 0, time.UTC)

func verifySubscription(t *testing.T, overrides fields) billing.Purchase {
	t.Helper()
	store := storemock.NewGooglePlay(t)
	store.SetSubscription("token", expiresAt, overrides)
	purchase, err := store.Client.VerifyPurchase(t.Context(), "token")
	require.NoError(t, err)
	return purchase
}

func TestSubscriptionIsConvertedToAPurchase(t *testing.T) {
	buyerID := uuid.New()

	actual := verifySubscription(t, fields{
		"linkedPurchaseToken":        "old-token",
		"testPurchase":               fields{},
		"externalAccountIdentifiers": fields{"obfuscatedExternalAccountId": buyerID},
	})

	assert.Equal(t, billing.Purchase{
		Token: "token", ReplacedToken: "old-token", BuyerID: buyerID, PlanID: "mossbit_pro_monthly",
		IsEntitled: true, ExpiresAt: expiresAt, WillRenew: true, IsSandbox: true, NeedsAcknowledgement: true,
	}, actual)
}

func TestOnlyPaidAndGracePeriodStatesAreEntitled(t *testing.T) {
	for state, expected := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PAUSED": false, "ON_HOLD": false, "EXPIRED": false,
	} {
		actual := verifySubscription(t, fields{"subscriptionState": "SUBSCRIPTION_STATE_" + state})

		assert.Equal(t, expected, actual.IsEntitled, state)
	}
}

func TestResubscriptionInThePlayStoreKeepsItsBuyer(t *testing.T) {
	buyerID := uuid.New()

	actual := verifySubscription(t, fields{"outOfAppPurchaseContext": fields{
		"expiredExternalAccountIdentifiers": fields{"obfuscatedExternalAccountId": buyerID},
	}})

	assert.Equal(t, buyerID, actual.BuyerID)
}

func TestDeferredChangeOfPlanReportsTheCurrentPlan(t *testing.T) {
	actual := verifySubscription(t, fields{"lineItems": []fields{
		{"productId": "mossbit_pro_monthly"},
		{"productId": "mossbit_pro_annual", "expiryTime": expiresAt},
	}})

	assert.EqualValues(t, "mossbit_pro_annual", actual.PlanID)
}

func TestUnknownTokensAndOtherProductsAreInvalid(t *testing.T) {
	store := storemock.NewGooglePlay(t)
	store.SetSubscription("token", expiresAt, nil)
	store.SetSubscription("other-product", expiresAt, fields{"lineItems": []fields{{"productId": "other_product"}}})

	for _, purchaseToken := range []string{"unknown", "token?alt=json", "../tokens/token", "other-product"} {
		_, err := store.Client.VerifyPurchase(t.Context(), purchaseToken)

		require.ErrorIs(t, err, billing.ErrInvalidPurchase, purchaseToken)
	}
}

func TestRequestErrorLeavesOutThePurchaseToken(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := storemock.NewGooglePlay(t).Client.VerifyPurchase(ctx, "secret-token")

	require.ErrorIs(t, err, context.Canceled)
	assert.NotContains(t, err.Error(), "secret-token")
}

func TestMalformedKeyNamesItsSetting(t *testing.T) {
	_, err := googleplay.NewClient(googleplay.Config{ServiceAccountJSON: `{"type": "service_account", "private_key": "x"}`})

	require.ErrorContains(t, err, "GOOGLE_PLAY_SERVICE_ACCOUNT_JSON")
}
