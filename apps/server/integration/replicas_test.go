//go:build integration

package integration

import (
	"fmt"
	"io/fs"
	"net/http"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
	"github.com/mossbit/mossbit/apps/server/migrations"
)

func TestReplicasThatStartTogetherApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	migrationFiles, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	first, second := d.startTwoReplicas()

	first.Get("/ready").RequireSuccess()
	second.Get("/ready").RequireSuccess()
	assert.Len(t, migrationFiles, d.database.countRows(d.database.Table("goose_db_version").Where("version_id > 0")))
}

func TestEventIngestedOnOneReplicaReachesASocketOnTheOther(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	first, second := d.startTwoReplicas()
	alice := d.createUser(first)
	hook := pairHook(t, alice, first.URL)
	socket := alice.withReplica(second).ConnectSocket()

	hook.reportPermissionRequest()
	hook.waitUntilUploaded()

	assert.Equal(t, "shop", apitest.WaitForEvent[openapi.AgentSession](socket, realtime.EventSessionWaiting).Project)
}

func TestRevocationClosesSocketsOnBothReplicas(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	first, second := d.startTwoReplicas()

	for path, method := range map[string]string{"/auth/sign-out": http.MethodPost, "/me": http.MethodDelete} {
		alice := d.createUser(first)
		firstSocket, secondSocket := alice.ConnectSocket(), alice.withReplica(second).ConnectSocket()

		alice.Send(method, path, nil).RequireSuccess()

		firstSocket.WaitForDisconnect()
		secondSocket.WaitForDisconnect()
	}
}

func TestTwoReplicasPushEachAlertOnce(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	first, second := d.startTwoReplicas()
	alice := d.createUser(first)
	clients := []testUser{alice, alice.withReplica(second)}

	countByStatus := apitest.SendConcurrently(40, func(index int) apitest.Response {
		return clients[index%2].postEvent(openapi.EventKindWaiting, fmt.Sprint("session-", index))
	})

	assert.Equal(t, map[int]int{200: 40}, countByStatus)
	assert.Equal(t, 40, d.countPushes())
}

// The subscription refresh represents all periodic jobs here, because its interval is the shortest.
func TestTwoReplicasRunAPeriodicJobOncePerInterval(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	d.settings["SCHEDULE_JOBS"] = "true"
	first, second := d.startTwoReplicas()
	nextMinute := time.Now().Truncate(time.Minute).Add(time.Minute)
	listRuns := func() []*asynq.TaskInfo {
		return slices.DeleteFunc(d.redis.listCompletedTasks(), func(task *asynq.TaskInfo) bool {
			return task.Type != worker.SubscriptionRefreshJob || task.CompletedAt.Before(nextMinute)
		})
	}

	waitUntil(t, "the job has run", func() bool { return len(listRuns()) > 0 })
	for _, server := range []replica{first, second} {
		server.sendSignal(syscall.SIGTERM)
		server.waitForExit()
	}

	assert.Len(t, listRuns(), 1)
}

func TestTickJobThatIsDeliveredRepeatedlySpendsEnergyOnce(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	first, _ := d.startTwoReplicas()
	alice := d.createUser(first)
	alice.postEvent(openapi.EventKindCommit, "session").RequireSuccess()

	d.redis.runJobs(worker.GardenTickJob, 8)

	garden := alice.getGarden()
	assert.Equal(t, 3, garden.PlantCount)
	assert.Zero(t, garden.Energy)
	assert.Equal(t, 21, apitest.Decode[openapi.TickResult](alice.Post("/garden/tick", nil)).Summary.EnergySpent)
}
