// Package testkeys generates credentials in the formats that Apple and Google issue.
package testkeys

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// getServiceAccountKey shares one key among tests, because RSA key generation is slow.
var getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// GenerateECKey returns a new P-256 key.
func GenerateECKey(t testing.TB) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// EncodePrivateKey returns key as PKCS #8 in PEM, the format of Apple's .p8 files.
func EncodePrivateKey(t testing.TB, key any) string {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}

// BuildServiceAccountJSON returns a Google key file whose access tokens come from tokenURL.
func BuildServiceAccountJSON(t testing.TB, tokenURL string) string {
	t.Helper()
	key, err := getServiceAccountKey()
	require.NoError(t, err)
	account, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"client_email": "server@mossbit.test",
		"private_key":  EncodePrivateKey(t, key),
		"token_uri":    tokenURL,
	})
	require.NoError(t, err)
	return string(account)
}
