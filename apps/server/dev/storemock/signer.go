package storemock

import (
	"crypto/ecdsa"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/pem"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/testkeys"
)

// Signer signs payloads as the App Store does, with a generated certificate chain.
type Signer struct {
	RootPEM string
	LeafKey *ecdsa.PrivateKey
	// Chain is the x5c header: the leaf, the intermediate and the root.
	Chain []string
}

// NewSigner applies each of edits to the certificate templates before it signs them.
func NewSigner(t testing.TB, edits ...func(leaf, intermediate *x509.Certificate)) Signer {
	t.Helper()
	root, intermediate, leaf := createTemplate("root", true), createTemplate("intermediate", true), createTemplate("leaf", false)
	intermediate.ExtraExtensions = []pkix.Extension{{Id: []int{1, 2, 840, 113635, 100, 6, 2, 1}, Value: asn1.NullBytes}}
	leaf.ExtraExtensions = []pkix.Extension{{Id: []int{1, 2, 840, 113635, 100, 6, 11, 1}, Value: asn1.NullBytes}}
	for _, edit := range edits {
		edit(leaf, intermediate)
	}

	rootKey, intermediateKey, leafKey := testkeys.GenerateECKey(t), testkeys.GenerateECKey(t), testkeys.GenerateECKey(t)
	rootDER := signCertificate(t, root, rootKey, root, rootKey)
	return Signer{
		RootPEM: string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: rootDER})),
		LeafKey: leafKey,
		Chain: []string{
			base64.StdEncoding.EncodeToString(signCertificate(t, leaf, leafKey, intermediate, intermediateKey)),
			base64.StdEncoding.EncodeToString(signCertificate(t, intermediate, intermediateKey, root, rootKey)),
			base64.StdEncoding.EncodeToString(rootDER),
		},
	}
}

// signPayload returns payload as a JWS, with signedDate set to the present.
func (s Signer) signPayload(t testing.TB, payload Fields) string {
	t.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(mergeFields(payload, Fields{"signedDate": time.Now().UnixMilli()})))
	token.Header["x5c"] = s.Chain
	signed, err := token.SignedString(s.LeafKey)
	require.NoError(t, err)
	return signed
}

func createTemplate(commonName string, isCA bool) *x509.Certificate {
	return &x509.Certificate{
		Subject:               pkix.Name{CommonName: commonName},
		NotBefore:             time.Now().Add(-24 * time.Hour),
		NotAfter:              time.Now().Add(24 * time.Hour),
		BasicConstraintsValid: true,
		IsCA:                  isCA,
	}
}

func signCertificate(t testing.TB, template *x509.Certificate, key *ecdsa.PrivateKey, issuer *x509.Certificate, issuerKey *ecdsa.PrivateKey) []byte {
	t.Helper()
	der, err := x509.CreateCertificate(rand.Reader, template, issuer, key.Public(), issuerKey)
	require.NoError(t, err)
	return der
}
