// Package filelock provides exclusive locks between processes. The operating system releases
// a lock when its process exits.
package filelock

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gofrs/flock"
)

const (
	// HookCallTimeout is the timeout for a lock within a hook call. It is short, so that a stalled
	// process that holds the lock does not block an agent.
	HookCallTimeout = 500 * time.Millisecond
	pollInterval    = time.Millisecond
)

// Acquire waits up to timeout for the lock file at path.
func Acquire(path string, timeout time.Duration) (release func(), err error) {
	ctx, cancel := context.WithTimeout(context.Background(), timeout)
	defer cancel()

	lock := flock.New(path)
	_, err = lock.TryLockContext(ctx, pollInterval)
	if errors.Is(err, context.DeadlineExceeded) {
		return nil, fmt.Errorf("another mossbit process has held %s for over %s: end that process and try again", path, timeout)
	}
	if err != nil {
		return nil, fmt.Errorf("lock %s: %w", path, err)
	}
	return func() { _ = lock.Unlock() }, nil
}

// TryAcquire takes the lock file at path only if it is free.
func TryAcquire(path string) (release func(), isAcquired bool) {
	lock := flock.New(path)
	isAcquired, err := lock.TryLock()
	return func() { _ = lock.Unlock() }, isAcquired && err == nil
}
