// Package appstore verifies subscriptions with Apple's App Store Server API.
package appstore

import (
	"cmp"
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/credential"
	"github.com/mossbit/mossbit/apps/server/internal/jsonhttp"
)

const bearerTokenLifetime = 5 * time.Minute

// Config holds the credentials of an In-App Purchase key from App Store Connect.
type Config struct {
	IssuerID   string `env:"APP_STORE_ISSUER_ID,notEmpty"`
	KeyID      string `env:"APP_STORE_KEY_ID,notEmpty"`
	PrivateKey string `env:"APP_STORE_PRIVATE_KEY,notEmpty"`
	BundleID   string
	// RootCertificates, in PEM, replaces Apple Root CA - G3.
	RootCertificates string `env:"APP_STORE_ROOT_CERTIFICATES"`
	URL              string `env:"APP_STORE_URL" envDefault:"https://api.storekit.apple.com"`
	SandboxURL       string `env:"APP_STORE_SANDBOX_URL" envDefault:"https://api.storekit-sandbox.apple.com"`
}

var transactionIDPattern = regexp.MustCompile(`^[0-9]+$`)

// unknownTransactionErrorCodes are the values of errorCode that no retry can change.
var unknownTransactionErrorCodes = []int{
	4000006, // InvalidTransactionIdError
	4000008, // InvalidOriginalTransactionIdError
	4040001, // AccountNotFoundError
	4040005, // OriginalTransactionIdNotFoundError
	4040010, // TransactionIdNotFoundError
}

var errUnauthorized = errors.New("the App Store returned status 401")

// Client implements billing.Store.
type Client struct {
	config     Config
	privateKey *ecdsa.PrivateKey
	roots      *x509.CertPool
	httpClient *http.Client
}

func NewClient(config Config) (*Client, error) {
	privateKey, err := credential.ParseAppleKey(config.PrivateKey)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY: %w", err)
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM([]byte(cmp.Or(config.RootCertificates, appleRootCertificate))) {
		return nil, errors.New("invalid APP_STORE_ROOT_CERTIFICATES: expected certificates in PEM")
	}
	return &Client{config: config, privateKey: privateKey, roots: roots, httpClient: jsonhttp.NewClient()}, nil
}

// VerifyPurchase looks for the transaction in production and then in the sandbox, where App Review
// and TestFlight purchase.
func (c *Client) VerifyPurchase(ctx context.Context, transactionID string) (billing.Purchase, error) {
	if !transactionIDPattern.MatchString(transactionID) {
		return billing.Purchase{}, billing.ErrInvalidPurchase
	}
	purchase, productionErr := c.fetchPurchase(ctx, c.config.URL, environmentProduction, transactionID)
	// Production can refuse a valid key until the app's first release.
	if !errors.Is(productionErr, billing.ErrInvalidPurchase) && !errors.Is(productionErr, errUnauthorized) {
		return purchase, productionErr
	}
	purchase, err := c.fetchPurchase(ctx, c.config.SandboxURL, environmentSandbox, transactionID)
	if errors.Is(err, billing.ErrInvalidPurchase) {
		return billing.Purchase{}, productionErr
	}
	return purchase, err
}

// AcknowledgePurchase does nothing: the app finishes an App Store transaction itself.
func (c *Client) AcknowledgePurchase(context.Context, billing.Purchase) error {
	return nil
}

func (c *Client) fetchPurchase(ctx context.Context, baseURL, environment, transactionID string) (billing.Purchase, error) {
	bearerToken, err := c.signBearerToken()
	if err != nil {
		return billing.Purchase{}, fmt.Errorf("sign App Store bearer token: %w", err)
	}
	request := jsonhttp.Request{Method: http.MethodGet, URL: baseURL + "/inApps/v1/subscriptions/" + transactionID, BearerToken: bearerToken}
	var response statusResponse
	statusCode, err := jsonhttp.SendRequest(ctx, c.httpClient, request, &response)
	switch {
	case err != nil:
		return billing.Purchase{}, fmt.Errorf("read App Store subscription: %w", err)
	case statusCode == http.StatusOK:
		return c.selectPurchase(response, environment, transactionID)
	case statusCode == http.StatusUnauthorized:
		return billing.Purchase{}, errUnauthorized
	case slices.Contains(unknownTransactionErrorCodes, response.ErrorCode):
		return billing.Purchase{}, billing.ErrInvalidPurchase
	default:
		return billing.Purchase{}, fmt.Errorf("the App Store returned status %d, errorCode %d", statusCode, response.ErrorCode)
	}
}

func (c *Client) signBearerToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.IssuerID,
		"bid": c.config.BundleID,
		"aud": "appstoreconnect-v1",
		"iat": now.Unix(),
		"exp": now.Add(bearerTokenLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
