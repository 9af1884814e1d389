package api

import (
	"crypto/tls"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
)

// ErrUnexpectedResponse means that something other than a Mossbit server answered.
var ErrUnexpectedResponse = errors.New("the response did not come from a Mossbit server")

// ResponseError is a response with a 4xx or 5xx status.
type ResponseError struct {
	StatusCode int
	// Body is empty if the response was not an ErrorBody.
	Body ErrorBody
}

func (e *ResponseError) Error() string {
	if e.Body.Message == "" {
		return fmt.Sprintf("HTTP %d %s", e.StatusCode, http.StatusText(e.StatusCode))
	}
	return fmt.Sprintf("HTTP %d: %s", e.StatusCode, e.Body.Message)
}

// IsUnauthorized reports whether the server refused the device token.
func IsUnauthorized(err error) bool {
	responseErr, isResponse := errors.AsType[*ResponseError](err)
	return isResponse && responseErr.StatusCode == http.StatusUnauthorized
}

// GetErrorBody returns the server's error body in err, or the zero ErrorBody.
func GetErrorBody(err error) ErrorBody {
	if responseErr, isResponse := errors.AsType[*ResponseError](err); isResponse {
		return responseErr.Body
	}
	return ErrorBody{}
}

// SuggestRemedy returns what the user can do about a failed request, or "" for any other error.
func SuggestRemedy(err error) string {
	switch {
	case GetErrorBody(err).Code == ErrorCodeInvalidPairingToken:
		return "A code works once, for 15 minutes. Get a new command in the Mossbit app, under Settings."
	case GetErrorBody(err).Code == ErrorCodeDeviceLimitReached:
		return "Remove a computer that you no longer use in the Mossbit app, under Settings, and try again."
	case IsUnauthorized(err):
		return "This computer was unlinked. To link it again, get a new command in the Mossbit app, under Settings."
	case errors.As(err, new(*tls.CertificateVerificationError)):
		return "If you use a proxy, add its CA certificate to this system's trust store. Also check this computer's clock."
	case errors.Is(err, ErrUnexpectedResponse):
		return "If this network has a sign-in page, sign in there. Otherwise check the server address."
	case errors.As(err, new(*url.Error)):
		return "Check your connection and proxy settings."
	case errors.As(err, new(*ResponseError)):
		return "Try again in a few minutes."
	default:
		return ""
	}
}

func parseErrorResponse(statusCode int, content []byte) error {
	if statusCode < http.StatusBadRequest {
		return fmt.Errorf("HTTP %d: %w", statusCode, ErrUnexpectedResponse)
	}
	responseErr := &ResponseError{StatusCode: statusCode}
	_ = json.Unmarshal(content, &responseErr.Body) // A proxy's error page leaves Body empty.
	return responseErr
}
