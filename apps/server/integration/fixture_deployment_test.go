//go:build integration

package integration

import (
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/dev/smtpmock"
	"github.com/mossbit/mossbit/apps/server/dev/testkeys"
)

// deployment holds the services that one test's replicas share.
type deployment struct {
	t        *testing.T
	database testDatabase
	redis    redisServer
	smtp     *smtpmock.Server
	apns     *apnsMock
	// settings is the environment of the replicas that start later.
	settings map[string]string
}

func createDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{
		t:        t,
		database: createDatabase(t),
		redis:    startRedis(t, findFreePort()),
		smtp:     smtpmock.StartServer(t),
		apns:     startAPNsMock(t),
	}
	d.settings = d.buildSettings()
	return d
}

// buildSettings gives every HTTP service the address of the APNs mock, so no request leaves loopback.
func (d *deployment) buildSettings() map[string]string {
	appleKey := testkeys.EncodePrivateKey(d.t, testkeys.GenerateECKey(d.t))
	googleAccount := testkeys.BuildServiceAccountJSON(d.t, d.apns.url)
	return map[string]string{
		"LISTEN_HOST":              "127.0.0.1",
		"PUBLIC_URL":               "http://127.0.0.1",
		"DATABASE_URL":             d.database.url,
		"DATABASE_MAX_CONNECTIONS": "3",
		"PGAPPNAME":                serverApplicationName,
		"REDIS_URL":                "redis://127.0.0.1:" + d.redis.port,
		"JWT_SECRET":               "integration-test-secret-of-over-32-bytes",
		"SUPPORT_EMAIL":            "support@mossbit.test",
		"SCHEDULE_JOBS":            "false",

		"MAIL_FROM":     "hello@mossbit.test",
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_PORT":     strconv.Itoa(d.smtp.Port),
		"SMTP_SECURITY": "none",

		"S3_ENDPOINT":          d.apns.url,
		"S3_BUCKET":            "releases",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",

		"APNS_URL":                 d.apns.url,
		"APNS_SANDBOX_URL":         d.apns.url,
		"APNS_TEAM_ID":             "team",
		"APNS_KEY_ID":              "key",
		"APNS_PRIVATE_KEY":         appleKey,
		"APNS_TOPIC":               "test.mossbit",
		"FCM_URL":                  d.apns.url,
		"FCM_PROJECT_ID":           "mossbit",
		"FCM_SERVICE_ACCOUNT_JSON": googleAccount,

		"APP_STORE_URL":                    d.apns.url,
		"APP_STORE_SANDBOX_URL":            d.apns.url,
		"APP_STORE_ISSUER_ID":              "issuer",
		"APP_STORE_KEY_ID":                 "key",
		"APP_STORE_PRIVATE_KEY":            appleKey,
		"APP_STORE_BUNDLE_ID":              "test.mossbit",
		"APP_STORE_APP_ID":                 "1234567890",
		"GOOGLE_PLAY_CERT_FINGERPRINTS":    strings.Repeat("00:", 31) + "00",
		"GOOGLE_PLAY_URL":                  d.apns.url,
		"GOOGLE_PLAY_PACKAGE_NAME":         "test.mossbit",
		"GOOGLE_PLAY_SERVICE_ACCOUNT_JSON": googleAccount,
	}
}

// replica is a server process. Its Client sends requests without a token.
type replica struct {
	*process
	apitest.Client
	port string
}

func (d *deployment) startReplica() replica {
	d.t.Helper()
	return d.startReplicaOnPort(findFreePort())
}

func (d *deployment) startReplicaOnPort(port string) replica {
	d.t.Helper()
	server := d.spawnReplica(port)
	server.waitUntilListening(port)
	return server
}

// startTwoReplicas starts both at the same time.
func (d *deployment) startTwoReplicas() (first, second replica) {
	d.t.Helper()
	first, second = d.spawnReplica(findFreePort()), d.spawnReplica(findFreePort())
	first.waitUntilListening(first.port)
	second.waitUntilListening(second.port)
	d.redis.waitForSubscribers(2)
	return first, second
}

// spawnReplica does not wait for the process to listen.
func (d *deployment) spawnReplica(port string) replica {
	d.t.Helper()
	d.settings["PORT"] = port
	return replica{
		process: startProcess(d.t, d.settings, serverBinaryPath),
		Client:  apitest.NewClient(d.t, "http://127.0.0.1:"+port),
		port:    port,
	}
}

// countPushes waits until no alert is scheduled, and returns the number of pushes that APNs accepted.
func (d *deployment) countPushes() int {
	d.t.Helper()
	waitUntil(d.t, "no alert is scheduled", func() bool {
		return d.database.countRows(d.database.Table("alerts").Where("due_at IS NOT NULL")) == 0
	})
	return int(d.apns.acceptedCount.Load())
}

// apnsMock counts pushes, and responds to any other request with status 404.
type apnsMock struct {
	url string
	// isHanging makes new pushes get no response until the test ends.
	isHanging     atomic.Bool
	hungCount     atomic.Int64
	acceptedCount atomic.Int64
}

func startAPNsMock(t *testing.T) *apnsMock {
	mock, mux := &apnsMock{}, http.NewServeMux()
	mux.HandleFunc("POST /3/device/{token}", func(http.ResponseWriter, *http.Request) {
		if mock.isHanging.Load() {
			mock.hungCount.Add(1)
			<-t.Context().Done()
			return
		}
		mock.acceptedCount.Add(1)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	mock.url = server.URL
	return mock
}
