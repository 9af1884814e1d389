package storemock

import (
	"cmp"
	"crypto/ecdsa"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/testkeys"
	"github.com/mossbit/mossbit/apps/server/internal/billing/appstore"
)

const (
	issuerID = "test-issuer"
	keyID    = "test-key"
)

// AppStore is a mock of the App Store Server API's production and sandbox hosts.
type AppStore struct {
	mock
	// Client trusts the root of the Signer that NewAppStore received.
	Client *appstore.Client
	Signer Signer
	// IsUnreleased makes the production host respond with status 401.
	IsUnreleased atomic.Bool

	apiKey *ecdsa.PrivateKey
}

// AppStoreSubscription overrides the fields of an active, renewing, monthly subscription in production.
type AppStoreSubscription struct {
	Environment string
	Status      int
	Transaction Fields
	Renewal     Fields
}

func NewAppStore(t testing.TB, signer Signer) *AppStore {
	t.Helper()
	store := &AppStore{Signer: signer, apiKey: testkeys.GenerateECKey(t)}
	url := store.startServer(t, http.HandlerFunc(store.serveStatuses))
	var err error
	store.Client, err = appstore.NewClient(appstore.Config{
		IssuerID:         issuerID,
		KeyID:            keyID,
		PrivateKey:       testkeys.EncodePrivateKey(t, store.apiKey),
		BundleID:         applicationID,
		RootCertificates: signer.RootPEM,
		URL:              url + "/Production",
		SandboxURL:       url + "/Sandbox",
	})
	require.NoError(t, err)
	return store
}

// SetSubscription sets what the store reports for transactionID.
func (s *AppStore) SetSubscription(transactionID string, subscription AppStoreSubscription) {
	environment := cmp.Or(subscription.Environment, "Production")
	transaction := Fields{
		"environment":           environment,
		"originalTransactionId": transactionID,
		"bundleId":              applicationID,
		"productId":             "mossbit_pro_monthly",
	}
	renewal := Fields{"environment": environment, "autoRenewStatus": 1}
	status := Fields{
		"status":                cmp.Or(subscription.Status, 1),
		"signedTransactionInfo": s.Signer.signPayload(s.t, mergeFields(transaction, subscription.Transaction)),
		"signedRenewalInfo":     s.Signer.signPayload(s.t, mergeFields(renewal, subscription.Renewal)),
	}
	path := "/" + environment + "/inApps/v1/subscriptions/" + transactionID
	s.responses.Store(path, Fields{"data": []Fields{{"lastTransactions": []Fields{status}}}})
}

func (s *AppStore) serveStatuses(writer http.ResponseWriter, request *http.Request) {
	response, isFound := s.responses.Load(request.URL.Path)
	switch {
	case !s.isAuthorized(request), s.IsUnreleased.Load() && strings.HasPrefix(request.URL.Path, "/Production"):
		writer.WriteHeader(http.StatusUnauthorized)
	case !isFound:
		writeJSON(writer, http.StatusNotFound, Fields{"errorCode": 4040010, "errorMessage": "Transaction id not found."})
	default:
		writeJSON(writer, http.StatusOK, response)
	}
}

func (s *AppStore) isAuthorized(request *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return s.apiKey.Public(), nil },
		jwt.WithIssuer(issuerID), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == keyID && claims["bid"] == applicationID
}
