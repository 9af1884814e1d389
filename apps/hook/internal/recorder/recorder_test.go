package recorder_test

import (
	"cmp"
	"os"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/recorder"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

// fixture is a recorder whose home directory holds the repository `shop`.
type fixture struct {
	recorder.Recorder
	t          *testing.T
	home, shop string
	// now is a minute behind Git's clock, so that only the reflog cursor separates old commits from new ones.
	now time.Time
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	home := testutil.CreateTempDirectory(t)
	return &fixture{
		Recorder: recorder.Recorder{Tool: api.ToolCodex, Paths: config.Paths{HomeDirectory: home}, DeviceToken: "token"},
		t:        t,
		home:     home,
		shop:     testutil.CreateRepository(t, home+"/shop"),
		now:      time.Now().Add(-time.Minute),
	}
}

// recordEvents returns the events that observation adds to the spool. By default it is a prompt in `shop`.
func (f *fixture) recordEvents(observation agent.Observation) []api.ActivityEvent {
	f.t.Helper()
	observation.Kind = cmp.Or(observation.Kind, api.EventKindPrompt)
	return f.recordObservation(observation)
}

func (f *fixture) recordObservation(observation agent.Observation) []api.ActivityEvent {
	f.t.Helper()
	observation.SessionID = cmp.Or(observation.SessionID, "session")
	observation.ProjectDirectory = cmp.Or(observation.ProjectDirectory, f.shop)
	testutil.CreateDirectory(f.t, f.Paths.DataDirectory())
	require.NoError(f.t, f.Record(f.t.Context(), observation, f.now))

	queue := spool.New(f.Paths)
	batch, err := queue.ReadBatch()
	require.NoError(f.t, err)
	require.NoError(f.t, queue.RemoveBatch(batch))
	return batch.Events
}

func (f *fixture) recordCommits(observation agent.Observation) []api.ActivityEvent {
	f.t.Helper()
	return slices.DeleteFunc(f.recordEvents(observation), func(event api.ActivityEvent) bool { return event.Kind != api.EventKindCommit })
}

func (f *fixture) recordEdit(paths ...string) []api.ActivityEvent {
	f.t.Helper()
	return f.recordEvents(agent.Observation{Kind: api.EventKindEdit, EditedPaths: paths})
}

func TestFilesCountsOnlyThoseNewToTheSession(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, 1, f.recordEdit(f.shop + "/a.ts")[0].Files)
	assert.Equal(t, 0, f.recordEdit(f.shop + "/a.ts")[0].Files)
	assert.Equal(t, 2, f.recordEdit(f.shop+"/a.ts", f.shop+"/b.ts", f.shop+"/c.ts")[0].Files)
}

func TestEditHasTheFirstKnownLanguage(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "Go", f.recordEdit(f.shop+"/LICENSE", f.shop+"/main.go", f.shop+"/app.ts")[0].Language)
}

func TestWorktreeSharesTheProjectOfItsRepository(t *testing.T) {
	f := createFixture(t)
	testutil.RunGit(t, f.shop, "worktree", "add", f.home+"/shop-fix")

	assert.Equal(t, "shop", f.recordEvents(agent.Observation{SessionID: "a"})[0].Project)
	assert.Equal(t, "shop", f.recordEvents(agent.Observation{SessionID: "b", ProjectDirectory: f.home + "/shop-fix"})[0].Project)
}

func TestCommitBeforeTheFirstEventDoesNotCount(t *testing.T) {
	f := createFixture(t)

	assert.Empty(t, f.recordCommits(agent.Observation{}))
	assert.Empty(t, f.recordCommits(agent.Observation{}))
}

func TestCommitIsSentBesideTheNextEventAtItsOwnTime(t *testing.T) {
	f := createFixture(t)
	f.recordEvents(agent.Observation{})
	testutil.CreateCommit(t, f.shop, "Fix")

	events := f.recordEvents(agent.Observation{})

	require.Len(t, events, 2)
	assert.Equal(t, []api.EventKind{"commit", "prompt"}, []api.EventKind{events[0].Kind, events[1].Kind})
	assert.Equal(t, testutil.RunGit(t, f.shop, "log", "-1", "--format=%ct000"), strconv.FormatInt(events[0].At.UnixMilli(), 10))
}

func TestCommitHasOneEventIDPerDevice(t *testing.T) {
	f := createFixture(t)
	for _, sessionID := range []string{"a", "b", "c"} {
		f.recordEvents(agent.Observation{SessionID: sessionID})
	}
	testutil.CreateCommit(t, f.shop, "Fix")

	firstID := f.recordCommits(agent.Observation{SessionID: "a"})[0].ID
	parallelID := f.recordCommits(agent.Observation{SessionID: "b"})[0].ID
	f.DeviceToken = "another token"
	otherDeviceID := f.recordCommits(agent.Observation{SessionID: "c"})[0].ID

	assert.Equal(t, firstID, parallelID)
	assert.NotEqual(t, firstID, otherDeviceID)
}

func TestCommitCountsInARepositoryCreatedDuringTheSession(t *testing.T) {
	f := createFixture(t)
	observation := agent.Observation{ProjectDirectory: testutil.CreateDirectory(t, f.home+"/new")}
	f.recordEvents(observation)

	testutil.CreateRepository(t, f.home+"/new")

	assert.Len(t, f.recordCommits(observation), 1)
}

func TestCommitCountsInAWorktreeThatTheAgentEnters(t *testing.T) {
	f := createFixture(t)
	f.recordEvents(agent.Observation{})

	testutil.RunGit(t, f.shop, "worktree", "add", f.home+"/shop-fix")
	testutil.CreateCommit(t, f.home+"/shop-fix", "Fix")

	assert.Len(t, f.recordCommits(agent.Observation{WorkingDirectory: f.home + "/shop-fix"}), 1)
}

func TestRepeatedWaitOrEndIsSentOnceUntilTheNextOtherEvent(t *testing.T) {
	for _, observation := range []agent.Observation{
		{Kind: api.EventKindWaiting, WaitReason: api.WaitReasonPermission},
		{Kind: api.EventKindSessionEnd},
	} {
		f := createFixture(t)

		assert.Len(t, f.recordEvents(observation), 1)
		assert.Empty(t, f.recordEvents(observation))
		f.recordEvents(agent.Observation{})
		assert.Len(t, f.recordEvents(observation), 1)
	}
}

func TestWaitThatIsReportedAgainAfter10SecondsIsANewWait(t *testing.T) {
	f := createFixture(t)
	wait := agent.Observation{Kind: api.EventKindWaiting, WaitReason: api.WaitReasonPermission}
	f.recordEvents(wait)

	f.now = f.now.Add(10 * time.Second)

	assert.Len(t, f.recordEvents(wait), 1)
}

func TestCommitDuringAWaitIsSentWithTheNextEventThatIsNotARepeat(t *testing.T) {
	f := createFixture(t)
	wait := agent.Observation{Kind: api.EventKindWaiting, WaitReason: api.WaitReasonPermission}
	f.recordEvents(wait)

	testutil.CreateCommit(t, f.shop, "Fix")

	assert.Empty(t, f.recordEvents(wait))
	assert.Len(t, f.recordCommits(agent.Observation{}), 1)
}

func TestWaitAfterTheClockWasSetBackIsANewWait(t *testing.T) {
	f := createFixture(t)
	wait := agent.Observation{Kind: api.EventKindWaiting, WaitReason: api.WaitReasonPermission}
	f.recordEvents(wait)

	f.now = f.now.Add(-time.Hour)

	assert.Len(t, f.recordEvents(wait), 1)
}

func TestExcludedDirectoryReportsNothingHoweverItIsReached(t *testing.T) {
	f := createFixture(t)
	f.Privacy.AddExclusion(f.shop)
	testutil.RunGit(t, f.shop, "worktree", "add", f.home+"/shop-fix")
	require.NoError(t, os.Symlink(testutil.CreateDirectory(t, f.shop+"/src"), f.home+"/link"))
	blog := testutil.CreateDirectory(t, f.home+"/blog")

	for name, observation := range map[string]agent.Observation{
		"subdirectory":      {ProjectDirectory: f.shop + "/src"},
		"symbolic link":     {ProjectDirectory: f.home + "/link"},
		"worktree":          {ProjectDirectory: f.home + "/shop-fix"},
		"working directory": {ProjectDirectory: blog, WorkingDirectory: f.shop},
		"edited file":       {ProjectDirectory: blog, Kind: api.EventKindEdit, EditedPaths: []string{f.home + "/link/deleted.go"}},
	} {
		assert.Empty(t, f.recordEvents(observation), name)
	}
}

func TestCommitInAnExcludedWorkspaceDirectoryIsNotReported(t *testing.T) {
	f := createFixture(t)
	client := testutil.CreateRepository(t, f.home+"/client")
	f.Privacy.AddExclusion(client)
	observation := agent.Observation{WorkspaceDirectories: []string{f.shop, client}}
	f.recordEvents(observation)

	testutil.CreateCommit(t, client, "Fix")

	assert.Empty(t, f.recordCommits(observation))
}

func TestExclusionDoesNotCoverASiblingWithTheSamePrefix(t *testing.T) {
	f := createFixture(t)
	f.Privacy.AddExclusion(f.shop)

	assert.Len(t, f.recordEvents(agent.Observation{ProjectDirectory: testutil.CreateDirectory(t, f.home+"/shopping")}), 1)
}

func TestExclusionMatchesADecomposedDirectoryName(t *testing.T) {
	f := createFixture(t)
	f.Privacy.AddExclusion(f.home + "/정원")

	assert.Empty(t, f.recordEvents(agent.Observation{ProjectDirectory: f.home + "/" + norm.NFD.String("정원")}))
}

func TestAliasMatchesADecomposedDirectoryName(t *testing.T) {
	f := createFixture(t)
	f.Privacy.SetAlias("정원", "Side project")

	events := f.recordEvents(agent.Observation{ProjectDirectory: f.home + "/" + norm.NFD.String("정원")})

	assert.Equal(t, "Side project", events[0].Project)
}

func TestAliasMatchesAProjectNameAsPeopleTypeIt(t *testing.T) {
	f := createFixture(t)

	for _, projectName := range []string{"my shop.git", "my\u00a0shop", " My  Shop "} {
		f.Privacy.ProjectAliases = map[string]string{projectName: "Client"}

		assert.Equal(t, "Client", f.recordEvents(agent.Observation{ProjectDirectory: f.home + "/my shop"})[0].Project, projectName)
	}
}

func TestAliasAppliesToCommits(t *testing.T) {
	f := createFixture(t)
	f.Privacy.SetAlias("Shop", "Client")
	f.recordEvents(agent.Observation{})
	testutil.CreateCommit(t, f.shop, "Fix")

	assert.Equal(t, "Client", f.recordCommits(agent.Observation{})[0].Project)
}
