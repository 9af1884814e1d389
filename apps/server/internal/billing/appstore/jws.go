package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	_ "embed"
	"encoding/asn1"
	"encoding/base64"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// appleRootCertificate is Apple Root CA - G3, valid until 2039.
//
//go:embed apple_root_ca_g3.pem
var appleRootCertificate string

// Apple's root also signs certificates for other purposes. These extensions mark the App Store's.
var (
	leafExtension         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtension = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload holds the fields of every payload that the App Store signs.
type signedPayload struct {
	jwt.RegisteredClaims
	Environment string `json:"environment"`
	SignedDate  int64  `json:"signedDate"`
}

type signedClaims interface {
	jwt.Claims
	getSignedPayload() signedPayload
}

func (p signedPayload) getSignedPayload() signedPayload {
	return p
}

// verifyJWS decodes a JWS into claims if the App Store signed it for environment.
func verifyJWS(signed string, roots *x509.CertPool, environment string, claims signedClaims) error {
	_, err := jwt.ParseWithClaims(signed, claims, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// The root in the header is untrusted, so the chain is verified against roots.
		leaf, intermediate := chain[0], chain[1]
		return leaf.PublicKey, verifyChain(leaf, intermediate, roots, time.UnixMilli(claims.getSignedPayload().SignedDate))
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		return err
	}
	if actual := claims.getSignedPayload().Environment; actual != environment {
		return fmt.Errorf("invalid environment %q: expected %q", actual, environment)
	}
	return nil
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("invalid x5c length %d: expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		der, err := base64.StdEncoding.DecodeString(fmt.Sprint(entry))
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyChain(leaf, intermediate *x509.Certificate, roots *x509.CertPool, signedAt time.Time) error {
	if !hasExtension(leaf, leafExtension) {
		return fmt.Errorf("the leaf certificate lacks extension %s", leafExtension)
	}
	if !hasExtension(intermediate, intermediateExtension) {
		return fmt.Errorf("the intermediate certificate lacks extension %s", intermediateExtension)
	}
	// Verify alone would also accept a leaf that the root signed directly.
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return fmt.Errorf("verify the leaf certificate: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return err
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
