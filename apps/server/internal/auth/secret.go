package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const tokenIssuer = "mossbit"

// Secret is the key that signs session tokens and hashes sign-in codes.
type Secret []byte

// hashCode is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (s Secret) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s)
	mac.Write([]byte("sign-in-code\n" + email + "\n" + code))
	return mac.Sum(nil)
}

func (s Secret) signToken(session authSession) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		ID:        session.ID.String(),
		Subject:   session.UserID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString([]byte(s))
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

// parseToken returns the session ID of a token whose signature and expiry are valid at now.
func (s Secret) parseToken(token string, now time.Time) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return []byte(s), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(func() time.Time { return now }))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
