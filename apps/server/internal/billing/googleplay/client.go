// Package googleplay verifies subscriptions with the Google Play Developer API.
package googleplay

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"golang.org/x/oauth2"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/credential"
	"github.com/mossbit/mossbit/apps/server/internal/jsonhttp"
)

const oauthScope = "https://www.googleapis.com/auth/androidpublisher"

// Config holds the credentials of a service account that may manage the app's orders and subscriptions.
type Config struct {
	PackageName        string
	ServiceAccountJSON string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_JSON,notEmpty"`
	URL                string `env:"GOOGLE_PLAY_URL" envDefault:"https://androidpublisher.googleapis.com"`
}

// Client implements billing.Store.
type Client struct {
	purchasesURL string
	httpClient   *http.Client
}

func NewClient(config Config) (*Client, error) {
	tokenSource, err := credential.NewGoogleTokenSource(config.ServiceAccountJSON, oauthScope, jsonhttp.NewClient())
	if err != nil {
		return nil, fmt.Errorf("parse GOOGLE_PLAY_SERVICE_ACCOUNT_JSON: %w", err)
	}
	httpClient := jsonhttp.NewClient()
	httpClient.Transport = &oauth2.Transport{Source: tokenSource, Base: httpClient.Transport}
	return &Client{
		purchasesURL: config.URL + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName) + "/purchases",
		httpClient:   httpClient,
	}, nil
}

// VerifyPurchase calls purchases.subscriptionsv2.get.
func (c *Client) VerifyPurchase(ctx context.Context, purchaseToken string) (billing.Purchase, error) {
	request := jsonhttp.Request{Method: http.MethodGet, URL: c.purchasesURL + "/subscriptionsv2/tokens/" + url.PathEscape(purchaseToken)}
	var response subscriptionPurchase
	statusCode, err := jsonhttp.SendRequest(ctx, c.httpClient, request, &response)
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("read Google Play subscription: %w", err)
	}
	switch statusCode {
	case http.StatusOK:
		return response.toPurchase(purchaseToken)
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return billing.Purchase{}, fmt.Errorf("%w: Google Play returned status %d", billing.ErrInvalidPurchase, statusCode)
	default:
		return billing.Purchase{}, fmt.Errorf("read subscription: Google Play returned status %d", statusCode)
	}
}

// AcknowledgePurchase calls purchases.subscriptions.acknowledge. Without it, Google refunds a purchase
// after three days.
func (c *Client) AcknowledgePurchase(ctx context.Context, purchase billing.Purchase) error {
	requestURL := fmt.Sprintf("%s/subscriptions/%s/tokens/%s:acknowledge", c.purchasesURL, purchase.PlanID, url.PathEscape(purchase.Token))
	request := jsonhttp.Request{Method: http.MethodPost, URL: requestURL, Body: struct{}{}}
	statusCode, err := jsonhttp.SendRequest(ctx, c.httpClient, request, &struct{}{})
	if err != nil {
		return fmt.Errorf("acknowledge Google Play purchase: %w", err)
	}
	if statusCode != http.StatusOK && statusCode != http.StatusNoContent {
		return fmt.Errorf("acknowledge purchase: Google Play returned status %d", statusCode)
	}
	return nil
}
