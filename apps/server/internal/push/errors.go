package push

import (
	"errors"
	"fmt"
	"net/http"
	"time"
)

// ErrRejected marks a failure that a retry would repeat, such as a malformed token or a wrong
// credential. The token may still be valid.
var ErrRejected = errors.New("push service rejected the message")

// UnregisteredError reports a token that no longer addresses an installation.
type UnregisteredError struct {
	// Since is when the token became invalid, or zero if the push service does not say.
	Since time.Time
}

func (*UnregisteredError) Error() string {
	return "push token is unregistered"
}

// IsTemporary reports whether a result of Send is a failure that a retry may resolve.
func IsTemporary(err error) bool {
	var unregistered *UnregisteredError
	return err != nil && !errors.Is(err, ErrRejected) && !errors.As(err, &unregistered)
}

func newStatusError(service string, statusCode int, reason string) error {
	if statusCode == http.StatusTooManyRequests || statusCode >= http.StatusInternalServerError {
		return fmt.Errorf("%s returned status %d, reason %q", service, statusCode, reason)
	}
	return fmt.Errorf("%w: %s returned status %d, reason %q", ErrRejected, service, statusCode, reason)
}
