package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"
)

// errUnexpectedResponse means that something other than a Mossbit server answered.
var errUnexpectedResponse = errors.New("the response did not come from a Mossbit server")

// ResponseError is a response with a 4xx or 5xx status.
type ResponseError struct {
	StatusCode int
	// Body is empty if the response was not an ErrorBody.
	Body ErrorBody
	// RetryAt is the end of the Retry-After delay, or zero if the response has none.
	RetryAt time.Time
}

func (e *ResponseError) Error() string {
	if e.Body.Message == "" {
		return fmt.Sprintf("HTTP %d %s", e.StatusCode, http.StatusText(e.StatusCode))
	}
	return fmt.Sprintf("HTTP %d: %s", e.StatusCode, e.Body.Message)
}

// GetResponseError returns the ResponseError in err, or the zero value if there is none.
func GetResponseError(err error) ResponseError {
	if responseErr, isResponse := errors.AsType[*ResponseError](err); isResponse {
		return *responseErr
	}
	return ResponseError{}
}

// IsUnauthorized reports whether the server refused the device token. It ignores the status,
// because a proxy or a captive portal can also respond with 401.
func IsUnauthorized(err error) bool {
	return GetResponseError(err).Body.Code == ErrorCodeUnauthorized
}

func parseErrorResponse(response *http.Response, content []byte) error {
	if response.StatusCode < http.StatusBadRequest {
		return fmt.Errorf("HTTP %d: %w", response.StatusCode, errUnexpectedResponse)
	}
	responseErr := &ResponseError{StatusCode: response.StatusCode}
	_ = json.Unmarshal(content, &responseErr.Body) // A proxy's error page leaves Body empty.
	if delaySeconds, err := strconv.Atoi(response.Header.Get("Retry-After")); err == nil {
		responseErr.RetryAt = time.Now().Add(time.Duration(delaySeconds) * time.Second)
	}
	return responseErr
}
