//go:build integration

package integration

import "github.com/stretchr/testify/assert"

// lateIngestTable is written after the events and their totals, in the same transaction.
const lateIngestTable = "agent_sessions"

// faultFixture is one replica, with a user whose hook is paired.
type faultFixture struct {
	*deployment
	server replica
	alice  testUser
	hook   pairedHook
}

func (d *deployment) createFaultFixture() faultFixture {
	d.t.Helper()
	server := d.startReplica()
	alice := d.createUser(server)
	return faultFixture{deployment: d, server: server, alice: alice, hook: pairHook(d.t, alice, server.URL)}
}

// reportAgentSession reports five passed test runs and then a wait.
func (f faultFixture) reportAgentSession() {
	f.t.Helper()
	f.hook.reportPassedTestRuns(5)
	f.hook.reportPermissionRequest()
}

func (f faultFixture) assertAgentSessionCountsOnce() {
	f.t.Helper()
	f.hook.waitUntilUploaded()
	totals := f.alice.getTotals()
	assert.Equal(f.t, 5, totals.TestsPassed)
	assert.Equal(f.t, 50+totals.Minutes, f.alice.getGarden().Energy)
	assert.Equal(f.t, 1, f.countPushes())
}
