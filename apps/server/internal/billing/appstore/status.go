package appstore

import (
	"fmt"
	"slices"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"

	statusActive      = 1
	statusGracePeriod = 4

	autoRenewOn = 1
)

// statusResponse is the body of Get All Subscription Statuses, or of its error.
type statusResponse struct {
	ErrorCode int `json:"errorCode"`
	Data      []struct {
		LastTransactions []subscriptionStatus `json:"lastTransactions"`
	} `json:"data"`
}

type subscriptionStatus struct {
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// transactionInfo holds dates in Unix milliseconds, as every signed payload does.
type transactionInfo struct {
	signedPayload
	OriginalTransactionID string         `json:"originalTransactionId"`
	BundleID              string         `json:"bundleId"`
	ProductID             openapi.PlanID `json:"productId"`
	AppAccountToken       string         `json:"appAccountToken"`
	ExpiresDate           int64          `json:"expiresDate"`
	RevocationDate        int64          `json:"revocationDate"`
}

type renewalInfo struct {
	signedPayload
	AutoRenewStatus        int   `json:"autoRenewStatus"`
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

// selectPurchase returns the subscription that started with transactionID. The response lists all of
// a customer's subscriptions, so for the id of a renewal it returns the one that expires last.
func (c *Client) selectPurchase(response statusResponse, environment, transactionID string) (billing.Purchase, error) {
	var purchases []billing.Purchase
	for _, group := range response.Data {
		for _, status := range group.LastTransactions {
			purchase, err := c.decodePurchase(status, environment)
			switch {
			case err != nil:
				return billing.Purchase{}, err
			case !purchase.PlanID.Valid():
				continue
			case purchase.Token == transactionID:
				return purchase, nil
			}
			purchases = append(purchases, purchase)
		}
	}
	if len(purchases) == 0 {
		return billing.Purchase{}, billing.ErrInvalidPurchase
	}
	return slices.MaxFunc(purchases, func(a, b billing.Purchase) int { return a.ExpiresAt.Compare(b.ExpiresAt) }), nil
}

func (c *Client) decodePurchase(status subscriptionStatus, environment string) (billing.Purchase, error) {
	var transaction transactionInfo
	if err := verifyJWS(status.SignedTransactionInfo, c.roots, environment, &transaction); err != nil {
		return billing.Purchase{}, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	var renewal renewalInfo
	if err := verifyJWS(status.SignedRenewalInfo, c.roots, environment, &renewal); err != nil {
		return billing.Purchase{}, fmt.Errorf("verify signedRenewalInfo: %w", err)
	}
	if transaction.BundleID != c.config.BundleID {
		return billing.Purchase{}, fmt.Errorf("%w: bundleId is %q", billing.ErrInvalidPurchase, transaction.BundleID)
	}
	return billing.Purchase{
		Token:      transaction.OriginalTransactionID,
		BuyerID:    billing.ParseBuyerID(transaction.AppAccountToken),
		PlanID:     transaction.ProductID,
		IsEntitled: (status.Status == statusActive || status.Status == statusGracePeriod) && transaction.RevocationDate == 0,
		ExpiresAt:  time.UnixMilli(max(transaction.ExpiresDate, renewal.GracePeriodExpiresDate)).UTC(),
		WillRenew:  renewal.AutoRenewStatus == autoRenewOn,
		IsSandbox:  environment == environmentSandbox,
	}, nil
}
