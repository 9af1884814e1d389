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

// The uploader holds its lock while it waits to retry, so hook calls start no other uploader
// and send no request during the backoff.
const (
	uploaderLockFileName = "uploader.lock"
	initialRetryDelay    = time.Second
	maxRetryDelay        = time.Minute
	// maxRetryCount ends the uploader after about 10 minutes. The next hook call starts a new one.
	maxRetryCount     = 15
	spoolPollInterval = 100 * time.Millisecond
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

// RunUploader flushes with retries until the spool is empty. It returns at once if another uploader is running.
func RunUploader(ctx context.Context, paths config.Paths) error {
	// The spool is checked after each release, for an event whose hook call still saw the lock held.
	for !spool.New(paths).IsEmpty() {
		release, isAcquired := filelock.TryAcquire(paths.DataFile(uploaderLockFileName))
		if !isAcquired {
			return nil
		}
		err := flushWithRetries(ctx, paths)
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

func flushWithRetries(ctx context.Context, paths config.Paths) error {
	for retryCount := 0; ; retryCount++ {
		// The user may have paired again during the backoff.
		credentials, err := config.LoadCredentials(paths)
		if err != nil {
			return err
		}
		_, err = Flush(ctx, paths, credentials)
		if err == nil || api.IsUnauthorized(err) || retryCount == maxRetryCount {
			return err
		}
		waitUntilEmpty(spool.New(paths), calculateRetryDelay(retryCount))
	}
}

func calculateRetryDelay(retryCount int) time.Duration {
	return min(initialRetryDelay<<retryCount, maxRetryDelay)
}

// waitUntilEmpty returns after timeout, or as soon as a manual flush or an uninstall empties the spool.
func waitUntilEmpty(queue spool.Spool, timeout time.Duration) {
	for deadline := time.Now().Add(timeout); time.Now().Before(deadline) && !queue.IsEmpty(); {
		time.Sleep(spoolPollInterval)
	}
}
