// Package apperror defines the error type whose code and message are sent to API clients.
// Any other error is logged and reported as internal_error.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Error is a refused request.
type Error struct {
	Code openapi.ErrorCode
	// Message is sent to the client, so it holds no token, sign-in code or internal detail.
	Message string
	// RetryAfter, when positive, becomes the Retry-After header.
	RetryAfter time.Duration
	// InvalidEvents accompanies the code invalid_events.
	InvalidEvents []openapi.InvalidEvent
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(code openapi.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// WithRetryAfter returns a copy of e that tells the client to wait for delay.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// HasCode reports whether err is, or wraps, an Error with the given code.
func HasCode(err error, code openapi.ErrorCode) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Code == code
}
