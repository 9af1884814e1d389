// Package credential parses the keys with which the server calls Apple's and Google's APIs.
package credential

import (
	"context"
	"crypto/ecdsa"
	"fmt"
	"net/http"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
)

// ParseAppleKey parses the content of a .p8 file. Its line breaks may be escaped as \n, because
// an env file holds each value on one line.
func ParseAppleKey(content string) (*ecdsa.PrivateKey, error) {
	return jwt.ParseECPrivateKeyFromPEM([]byte(strings.ReplaceAll(content, `\n`, "\n")))
}

// NewGoogleTokenSource returns a source that requests a service account's tokens with httpClient.
func NewGoogleTokenSource(serviceAccountJSON, scope string, httpClient *http.Client) (oauth2.TokenSource, error) {
	account, err := google.JWTConfigFromJSON([]byte(serviceAccountJSON), scope)
	if err != nil {
		return nil, err
	}
	// The oauth2 package would report a malformed key only at the first request.
	if _, err := jwt.ParseRSAPrivateKeyFromPEM(account.PrivateKey); err != nil {
		return nil, fmt.Errorf("parse private_key: %w", err)
	}
	return account.TokenSource(context.WithValue(context.Background(), oauth2.HTTPClient, httpClient)), nil
}
