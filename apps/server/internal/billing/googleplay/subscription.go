package googleplay

import (
	"cmp"
	"slices"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// entitledStates includes canceled, which only turns off renewal: access lasts until expiryTime.
var entitledStates = []string{
	"SUBSCRIPTION_STATE_ACTIVE",
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
	"SUBSCRIPTION_STATE_CANCELED",
}

// subscriptionPurchase is the API's SubscriptionPurchaseV2.
type subscriptionPurchase struct {
	SubscriptionState          string             `json:"subscriptionState"`
	AcknowledgementState       string             `json:"acknowledgementState"`
	LinkedPurchaseToken        string             `json:"linkedPurchaseToken"`
	LineItems                  []lineItem         `json:"lineItems"`
	TestPurchase               *struct{}          `json:"testPurchase"`
	ExternalAccountIdentifiers accountIdentifiers `json:"externalAccountIdentifiers"`
	// OutOfAppPurchaseContext identifies the user after a resubscription made in the Play Store.
	OutOfAppPurchaseContext struct {
		ExpiredExternalAccountIdentifiers accountIdentifiers `json:"expiredExternalAccountIdentifiers"`
	} `json:"outOfAppPurchaseContext"`
}

type accountIdentifiers struct {
	AccountID string `json:"obfuscatedExternalAccountId"`
}

type lineItem struct {
	ProductID        openapi.PlanID `json:"productId"`
	ExpiryTime       time.Time      `json:"expiryTime"`
	AutoRenewingPlan struct {
		AutoRenewEnabled bool `json:"autoRenewEnabled"`
	} `json:"autoRenewingPlan"`
}

func (s subscriptionPurchase) toPurchase(purchaseToken string) (billing.Purchase, error) {
	items := slices.DeleteFunc(s.LineItems, func(item lineItem) bool { return !item.ProductID.Valid() })
	if len(items) == 0 {
		return billing.Purchase{}, billing.ErrInvalidPurchase
	}
	// A deferred change of plan lists both plans.
	item := slices.MaxFunc(items, func(a, b lineItem) int { return a.ExpiryTime.Compare(b.ExpiryTime) })
	accountID := cmp.Or(s.ExternalAccountIdentifiers.AccountID, s.OutOfAppPurchaseContext.ExpiredExternalAccountIdentifiers.AccountID)
	return billing.Purchase{
		Token:                purchaseToken,
		ReplacedToken:        s.LinkedPurchaseToken,
		BuyerID:              billing.ParseBuyerID(accountID),
		PlanID:               item.ProductID,
		IsEntitled:           slices.Contains(entitledStates, s.SubscriptionState),
		ExpiresAt:            item.ExpiryTime,
		WillRenew:            item.AutoRenewingPlan.AutoRenewEnabled,
		IsSandbox:            s.TestPurchase != nil,
		NeedsAcknowledgement: s.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
	}, nil
}
