package upload

import (
	"context"
	"os"
	"os/exec"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/filelock"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
)

const (
	// uploaderLockFileName is held during the backoff too, so that hook calls cause no request then.
	uploaderLockFileName = "uploader.lock"
	// idleTimeout spans the pause between an agent's tool calls, which thus share one process and connection.
	idleTimeout       = 10 * time.Second
	pollInterval      = 50 * time.Millisecond
	initialRetryDelay = time.Second
	maxRetryDelay     = time.Minute
	// maxRetryAfterDelay bounds the delay that a Retry-After header can set.
	maxRetryAfterDelay = 2 * time.Hour
	// maxRetryCount ends the uploader after about 10 minutes. The next hook call starts a new one.
	maxRetryCount = 15
)

// StartUploader runs this executable with arguments as a detached process, which must call
// RunUploader. It does nothing if an uploader is running or the device token was refused.
func StartUploader(paths config.Paths, credentials config.Credentials, arguments ...string) error {
	if !isUploaderNeeded(paths, credentials) {
		return nil
	}
	executablePath, err := os.Executable()
	if err != nil {
		return err
	}
	// The standard streams stay on the null device: an agent waits for every process that holds its pipes.
	command := exec.CommandContext(context.Background(), executablePath, arguments...)
	command.Dir = paths.HomeDirectory // On Windows, a working directory cannot be deleted.
	command.SysProcAttr = buildDetachedAttributes()
	if err := command.Start(); err != nil {
		return err
	}
	return command.Process.Release()
}

// RunUploader uploads events as they are spooled, until the spool has been empty for idleTimeout
// or maxRetryCount is reached. It returns at once if another uploader is running.
func RunUploader(ctx context.Context, paths config.Paths) error {
	// The spool is checked after each release, for an event whose hook call still saw the lock held.
	for !spool.New(paths).IsEmpty() {
		release, isAcquired := filelock.TryAcquire(paths.DataFile(uploaderLockFileName))
		if !isAcquired {
			return nil
		}
		err := flushUntilIdle(ctx, paths)
		release()
		if err != nil {
			return err
		}
	}
	return nil
}

func isUploaderNeeded(paths config.Paths, credentials config.Credentials) bool {
	if spool.New(paths).IsEmpty() {
		return false
	}
	release, isLockFree := filelock.TryAcquire(paths.DataFile(uploaderLockFileName))
	release()
	if !isLockFree {
		return false
	}
	failure, _ := FindFailure(paths, credentials)
	return !failure.IsUnauthorized
}

func flushUntilIdle(ctx context.Context, paths config.Paths) error {
	queue := spool.New(paths)
	for !queue.IsEmpty() {
		if err := flushWithRetries(ctx, paths); err != nil {
			return err
		}
		// Pairing again and uninstalling delete the spool.
		waitUntil(func() bool { return !queue.IsEmpty() || !queue.Exists() }, idleTimeout)
	}
	return nil
}

func flushWithRetries(ctx context.Context, paths config.Paths) error {
	var retryDelay time.Duration
	for retryCount := 0; ; retryCount++ {
		// The first attempt waits too, because another process may have received a Retry-After.
		waitForRetry(paths, retryDelay)
		// The user may have paired again during the wait.
		credentials, err := config.LoadCredentials(paths)
		if err != nil {
			return err
		}
		_, err = Flush(ctx, paths, credentials)
		if err == nil || api.IsUnauthorized(err) || retryCount == maxRetryCount {
			return err
		}
		retryDelay = calculateRetryDelay(retryCount)
	}
}

// waitForRetry waits for retryDelay and for the last failure's RetryAt. It returns early after a
// successful manual flush, pairing again or uninstalling.
func waitForRetry(paths config.Paths, retryDelay time.Duration) {
	credentials, _ := config.LoadCredentials(paths) // No failure matches empty credentials.
	startTime := time.Now()
	waitUntil(func() bool {
		failure, hasFailed := FindFailure(paths, credentials)
		isRetryDue := time.Since(startTime) >= retryDelay && !time.Now().Before(failure.RetryAt)
		return !hasFailed || isRetryDue || spool.New(paths).IsEmpty()
	}, maxRetryAfterDelay)
}

func calculateRetryDelay(retryCount int) time.Duration {
	return min(initialRetryDelay<<retryCount, maxRetryDelay)
}

func waitUntil(condition func() bool, timeout time.Duration) {
	for deadline := time.Now().Add(timeout); !condition() && time.Now().Before(deadline); {
		time.Sleep(pollInterval)
	}
}
