package auth

import (
	"net/mail"
	"strings"

	"golang.org/x/text/width"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/text"
)

// maxEmailBytes is SMTP's limit on an address.
const maxEmailBytes = 254

// ParseEmail returns the canonical form of a typed address: trimmed, lowercase and without
// full-width forms.
func ParseEmail(input string) (string, error) {
	email := strings.ToLower(width.Fold.String(text.NormalizeName(input)))
	_, domain, _ := strings.Cut(email, "@")
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes || !isDomainName(domain) {
		return "", apperror.New(openapi.ErrorCodeInvalidEmail, "invalid email: expected an address such as name@example.com")
	}
	return email, nil
}

// isDomainName excludes bare host names and bracketed IP addresses.
func isDomainName(domain string) bool {
	return strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}
