package appstore_test

import (
	"crypto/x509"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/storemock"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/billing/appstore"
)

type (
	subscription = storemock.AppStoreSubscription
	fields       = storemock.Fields
)

func newStore(t *testing.T) *storemock.AppStore {
	return storemock.NewAppStore(t, storemock.NewSigner(t))
}

func TestRenewalIsIdentifiedByItsOriginalTransaction(t *testing.T) {
	store, buyerID, expiresAt := newStore(t), uuid.New(), time.Date(2027, 2, 13, 12, 0, 0, 0, time.UTC)
	store.SetSubscription("1002", subscription{Transaction: fields{
		"originalTransactionId": "1001", "appAccountToken": buyerID, "expiresDate": expiresAt.UnixMilli(),
	}})

	actual, err := store.Client.VerifyPurchase(t.Context(), "1002")

	require.NoError(t, err)
	assert.Equal(t, billing.Purchase{
		Token: "1001", BuyerID: buyerID, PlanID: "mossbit_pro_monthly", IsEntitled: true, ExpiresAt: expiresAt, WillRenew: true,
	}, actual)
}

func TestOnlyActiveAndGracePeriodStatusesAreEntitled(t *testing.T) {
	store := newStore(t)
	for status, expected := range map[int]bool{1: true, 2: false, 3: false, 4: true, 5: false} {
		store.SetSubscription("1001", subscription{Status: status})

		actual, err := store.Client.VerifyPurchase(t.Context(), "1001")

		require.NoError(t, err)
		assert.Equal(t, expected, actual.IsEntitled, "status %d", status)
	}
}

func TestSandboxPurchaseIsAcceptedBeforeAndAfterTheFirstRelease(t *testing.T) {
	store := newStore(t)
	store.SetSubscription("1001", subscription{Environment: "Sandbox"})
	for _, isUnreleased := range []bool{true, false} {
		store.IsUnreleased.Store(isUnreleased)

		actual, err := store.Client.VerifyPurchase(t.Context(), "1001")

		require.NoError(t, err)
		assert.True(t, actual.IsSandbox)
	}
}

func TestRefusedKeyIsNotReportedAsAnInvalidPurchase(t *testing.T) {
	store := newStore(t)
	store.SetSubscription("1001", subscription{})
	store.IsUnreleased.Store(true)

	_, err := store.Client.VerifyPurchase(t.Context(), "1001")

	require.EqualError(t, err, "the App Store returned status 401")
}

func TestUnknownAndForeignTransactionsAreInvalid(t *testing.T) {
	store := newStore(t)
	store.SetSubscription("1001", subscription{})
	store.SetSubscription("1002", subscription{Transaction: fields{"bundleId": "com.example.other"}})
	store.SetSubscription("1003", subscription{Transaction: fields{"productId": "other_product"}})

	for _, transactionID := range []string{"1001?status=1", "1002", "1003", "1004"} {
		_, err := store.Client.VerifyPurchase(t.Context(), transactionID)

		require.ErrorIs(t, err, billing.ErrInvalidPurchase, transactionID)
	}
}

func TestInvalidCertificateIsRefused(t *testing.T) {
	editsByExpectedError := map[string]func(leaf, intermediate *x509.Certificate){
		"leaf certificate lacks extension":         func(leaf, _ *x509.Certificate) { leaf.ExtraExtensions = nil },
		"intermediate certificate lacks extension": func(_, intermediate *x509.Certificate) { intermediate.ExtraExtensions = nil },
		"parent certificate cannot sign":           func(_, intermediate *x509.Certificate) { intermediate.IsCA = false },
		"certificate has expired":                  func(leaf, _ *x509.Certificate) { leaf.NotAfter = time.Now().Add(-time.Hour) },
	}
	for expected, edit := range editsByExpectedError {
		store := storemock.NewAppStore(t, storemock.NewSigner(t, edit))
		store.SetSubscription("1001", subscription{})

		_, err := store.Client.VerifyPurchase(t.Context(), "1001")

		require.ErrorContains(t, err, expected)
	}
}

func TestInvalidSignatureIsRefused(t *testing.T) {
	otherSigner := storemock.NewSigner(t)
	editsByExpectedError := map[string]func(*storemock.Signer){
		"signed by unknown authority": func(signer *storemock.Signer) { *signer = otherSigner },
		"signature is invalid":        func(signer *storemock.Signer) { signer.LeafKey = otherSigner.LeafKey },
		"invalid x5c length 2":        func(signer *storemock.Signer) { signer.Chain = signer.Chain[:2] },
	}
	for expected, edit := range editsByExpectedError {
		store := newStore(t)
		edit(&store.Signer)
		store.SetSubscription("1001", subscription{})

		_, err := store.Client.VerifyPurchase(t.Context(), "1001")

		require.ErrorContains(t, err, expected)
	}
}

func TestPayloadOfAnotherEnvironmentIsRefused(t *testing.T) {
	store := newStore(t)
	for _, invalid := range []subscription{{Transaction: fields{"environment": "Xcode"}}, {Renewal: fields{"environment": "Xcode"}}} {
		store.SetSubscription("1001", invalid)

		_, err := store.Client.VerifyPurchase(t.Context(), "1001")

		require.ErrorContains(t, err, `invalid environment "Xcode": expected "Production"`)
	}
}

func TestMalformedKeyNamesItsSetting(t *testing.T) {
	_, err := appstore.NewClient(appstore.Config{PrivateKey: "AuthKey.p8"})

	require.ErrorContains(t, err, "APP_STORE_PRIVATE_KEY")
}
