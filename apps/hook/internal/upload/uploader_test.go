package upload_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
	"github.com/mossbit/mossbit/apps/hook/internal/upload"
)

// fixture is a paired home directory with one spooled event.
type fixture struct {
	paths       config.Paths
	credentials config.Credentials
	// requestTimes receives the sentAt of each request, which follows synctest's fake clock.
	requestTimes chan time.Time
}

// createFixture starts a server that responds to the first failureCount requests with status 429.
func createFixture(t *testing.T, failureCount int, retryAfter string) fixture {
	t.Helper()
	f := fixture{paths: config.Paths{HomeDirectory: t.TempDir()}, requestTimes: make(chan time.Time, 100)}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		var batch api.IngestRequest
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&batch))
		f.requestTimes <- batch.SentAt
		writer.Header().Set("Connection", "close") // An idle connection would stop the fake clock.
		if len(f.requestTimes) <= failureCount {
			writer.Header().Set("Retry-After", retryAfter)
			writer.WriteHeader(http.StatusTooManyRequests)
			return
		}
		assert.NoError(t, json.NewEncoder(writer).Encode(api.IngestResult{AcceptedCount: len(batch.Events)}))
	}))
	t.Cleanup(server.Close)

	f.credentials = config.Credentials{ServerURL: server.URL, DeviceToken: "token"}
	require.NoError(t, config.SaveCredentials(f.paths, f.credentials))
	require.NoError(t, spool.New(f.paths).Append([]api.ActivityEvent{{ID: "1"}}))
	return f
}

// listDelaySeconds returns the time between each request and the next.
func (f fixture) listDelaySeconds() []float64 {
	var delays []float64
	previousTime := <-f.requestTimes
	for range len(f.requestTimes) {
		requestTime := <-f.requestTimes
		delays = append(delays, requestTime.Sub(previousTime).Seconds())
		previousTime = requestTime
	}
	return delays
}

func TestRetryDelayDoublesUpToOneMinuteUntilTheUploaderExits(t *testing.T) {
	f := createFixture(t, 100, "")

	synctest.Test(t, func(t *testing.T) { require.Error(t, upload.RunUploader(t.Context(), f.paths)) })

	assert.Equal(t, []float64{1, 2, 4, 8, 16, 32, 60, 60, 60, 60, 60, 60, 60, 60, 60}, f.listDelaySeconds())
}

func TestUploaderWaitsForRetryAfter(t *testing.T) {
	f := createFixture(t, 1, "90")

	synctest.Test(t, func(t *testing.T) { require.NoError(t, upload.RunUploader(t.Context(), f.paths)) })

	assert.Equal(t, []float64{90}, f.listDelaySeconds())
}

func TestNewUploaderWaitsForTheRetryAfterOfAnEarlierFlush(t *testing.T) {
	f := createFixture(t, 1, "90")

	synctest.Test(t, func(t *testing.T) {
		_, err := upload.Flush(t.Context(), f.paths, f.credentials)
		require.Error(t, err)
		require.NoError(t, upload.RunUploader(t.Context(), f.paths))
	})

	assert.Equal(t, []float64{90}, f.listDelaySeconds())
}

func TestSecondUploaderSendsNoRequestDuringTheBackoff(t *testing.T) {
	f := createFixture(t, 2, "")

	synctest.Test(t, func(t *testing.T) {
		var firstUploader sync.WaitGroup
		firstUploader.Go(func() { assert.NoError(t, upload.RunUploader(t.Context(), f.paths)) })
		synctest.Wait()

		require.NoError(t, upload.RunUploader(t.Context(), f.paths))
		firstUploader.Wait()
	})

	assert.Equal(t, []float64{1, 2}, f.listDelaySeconds())
}

func TestUploaderStopsWaitingForRetryAfterOnceTheSpoolIsDeleted(t *testing.T) {
	f := createFixture(t, 1, "3600")

	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()
		time.AfterFunc(time.Second, func() { assert.NoError(t, spool.New(f.paths).Delete()) })

		require.NoError(t, upload.RunUploader(t.Context(), f.paths))

		assert.Equal(t, time.Second, time.Since(startTime).Truncate(time.Second))
	})
}
