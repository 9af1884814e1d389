//go:build integration

package integration

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

func TestServerKilledInTheMiddleOfABatchLosesNothing(t *testing.T) {
	t.Parallel()
	f := createDeployment(t).createFaultFixture()
	unblockWrites := f.database.blockWrites(lateIngestTable)
	f.reportAgentSession()
	f.database.waitForBlockedWrite()

	f.server.kill()
	unblockWrites()
	f.startReplicaOnPort(f.server.port)

	f.assertAgentSessionCountsOnce()
}

func TestDatabaseConnectionsTerminatedInTheMiddleOfABatchLoseNothing(t *testing.T) {
	t.Parallel()
	f := createDeployment(t).createFaultFixture()
	unblockWrites := f.database.blockWrites(lateIngestTable)
	f.reportAgentSession()
	f.database.waitForBlockedWrite()

	f.database.terminateServerConnections()
	unblockWrites()

	f.assertAgentSessionCountsOnce()
}

func TestCommittedBatchWhoseResponseIsLostCountsOnce(t *testing.T) {
	t.Parallel()
	f := createDeployment(t).createFaultFixture()
	var hasLostResponse atomic.Bool
	proxy := httputil.NewSingleHostReverseProxy(&url.URL{Scheme: "http", Host: "127.0.0.1:" + f.server.port})
	proxy.ModifyResponse = func(response *http.Response) error {
		if response.Request.URL.Path == "/ingest" && !hasLostResponse.Swap(true) {
			panic(http.ErrAbortHandler)
		}
		return nil
	}
	proxyServer := httptest.NewServer(proxy)
	t.Cleanup(proxyServer.Close)
	f.hook = pairHook(t, f.alice, proxyServer.URL)

	f.reportAgentSession()

	f.assertAgentSessionCountsOnce()
	assert.True(t, hasLostResponse.Load())
}

func TestIngestReadsAndAlertsContinueWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	for name, signal := range map[string]syscall.Signal{"refusing": syscall.SIGKILL, "hanging": syscall.SIGSTOP} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createDeployment(t).createFaultFixture()
			f.redis.sendSignal(signal)

			f.reportAgentSession()

			f.assertAgentSessionCountsOnce()
		})
	}
}

func TestServerStartsAndSignsInWithoutRedis(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.redis.sendSignal(syscall.SIGSTOP)

	alice := d.createUser(d.startReplica())

	assert.Equal(t, testEmail, apitest.Decode[openapi.User](alice.Get("/me")).Email)
}

func TestJobsAndSocketEventsResumeAfterARedisRestart(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	first, second := d.startTwoReplicas()
	alice := d.createUser(first)
	sockets := []*apitest.Socket{alice.ConnectSocket(), alice.withReplica(second).ConnectSocket()}
	d.redis.kill()
	alice.postEvent(openapi.EventKindCommit, "session").RequireSuccess()

	d.redis = startRedis(t, d.redis.port)
	d.redis.waitForSubscribers(2)
	d.redis.runJobs(worker.GardenTickJob, 1)

	for _, socket := range sockets {
		assert.NotEmpty(t, apitest.WaitForEvent[openapi.GardenActionList](socket, realtime.EventGardenActions).Actions)
	}
}

func TestAlertIsDeliveredAfterThePushServiceHangs(t *testing.T) {
	t.Parallel()
	f := createDeployment(t).createFaultFixture()
	f.apns.isHanging.Store(true)
	f.reportAgentSession()
	waitUntil(t, "the push hangs", func() bool { return f.apns.hungCount.Load() > 0 })

	f.apns.isHanging.Store(false)

	f.assertAgentSessionCountsOnce()
}

func TestAlertIsDeliveredAfterTheServerIsKilledWhileSendingIt(t *testing.T) {
	t.Parallel()
	f := createDeployment(t).createFaultFixture()
	f.apns.isHanging.Store(true)
	f.reportAgentSession()
	waitUntil(t, "the push hangs", func() bool { return f.apns.hungCount.Load() > 0 })

	f.server.kill()
	f.apns.isHanging.Store(false)
	f.startReplicaOnPort(f.server.port)

	f.assertAgentSessionCountsOnce()
}

func TestSignInFailsWhileSMTPHangsAndThenRecovers(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	server := d.startReplica()

	d.smtp.IsHanging.Store(true)
	server.Post("/auth/request", apitest.JSON{"email": testEmail}).RequireError(503, openapi.ErrorCodeMailUnavailable)

	d.smtp.IsHanging.Store(false)
	d.createUser(server).Get("/me").RequireSuccess()
}

func TestIngestReadsAndAlertsContinueWhileSMTPHangs(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.settings["SMTP_TIMEOUT"] = "1h"
	f := d.createFaultFixture()
	f.smtp.IsHanging.Store(true)
	// These requests outnumber the replica's database connections.
	for index := range 5 {
		postInBackground(f.server.URL+"/auth/request", fmt.Sprintf(`{"email": "user%d@example.com"}`, index))
	}
	waitUntil(t, "five codes await delivery", func() bool {
		return f.database.countRows(f.database.Table("sign_in_codes").Where("NOT is_used")) == 5
	})

	f.reportAgentSession()

	f.assertAgentSessionCountsOnce()
}

// postInBackground sends a request that is expected to outlast the test.
func postInBackground(url, body string) {
	go func() {
		if response, err := http.Post(url, "application/json", strings.NewReader(body)); err == nil {
			response.Body.Close()
		}
	}()
}
