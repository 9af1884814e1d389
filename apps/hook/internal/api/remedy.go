package api

import (
	"crypto/tls"
	"errors"
	"net/http"
	"net/url"
	"time"
)

// SuggestRemedy returns what the user can do about a failed request, or "" for any other error.
func SuggestRemedy(err error) string {
	if responseErr, isResponse := errors.AsType[*ResponseError](err); isResponse {
		return responseErr.suggestRemedy()
	}
	switch {
	case errors.As(err, new(*tls.CertificateVerificationError)):
		return "If you use a proxy, add its CA certificate to this system's trust store. Also check this computer's clock."
	case errors.Is(err, errUnexpectedResponse):
		return "If this network has a sign-in page, sign in there. Otherwise check the server address."
	case errors.As(err, new(*url.Error)):
		return "Check your connection, your proxy settings and the server address."
	default:
		return ""
	}
}

func (e *ResponseError) suggestRemedy() string {
	switch {
	case e.Body.Code == ErrorCodeInvalidPairingToken:
		return "A code works once, for 15 minutes. Get a new command in the Mossbit app, under Settings."
	case e.Body.Code == ErrorCodeDeviceLimitReached:
		return "Remove a computer that you no longer use in the Mossbit app, under Settings, and try again."
	case e.Body.Code == ErrorCodeUnauthorized:
		return "This computer was unlinked. To link it again, get a new command in the Mossbit app, under Settings."
	case e.StatusCode == http.StatusUnauthorized, e.StatusCode == http.StatusForbidden,
		e.StatusCode == http.StatusNotFound, e.StatusCode == http.StatusProxyAuthRequired:
		return "Check the server address, and that your proxy or firewall allows it."
	case !e.RetryAt.IsZero():
		return "Wait until " + e.RetryAt.Format(time.DateTime) + ", as the server asks."
	default:
		return "Try again in a few minutes."
	}
}
