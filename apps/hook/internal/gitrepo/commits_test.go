package gitrepo_test

import (
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/gitrepo"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

// watchCommits returns a function that lists the hashes of the commits made since its previous call.
func watchCommits(t *testing.T, directory string) (readNewHashes func() []string) {
	t.Helper()
	worktree, isFound := gitrepo.FindWorktree(directory)
	require.True(t, isFound)

	var cursor gitrepo.ReflogCursor
	startedAt := time.Now().Add(-time.Second) // Git reads a coarser clock, which can lag.
	readNewHashes = func() []string {
		commits, nextCursor, err := worktree.ReadNewCommits(t.Context(), cursor, startedAt)
		require.NoError(t, err)
		cursor = nextCursor
		var hashes []string
		for _, commit := range commits {
			hashes = append(hashes, commit.CommitHash)
		}
		return hashes
	}
	readNewHashes()
	return readNewHashes
}

func TestEachNewCommitIsReadOnce(t *testing.T) {
	directory := testutil.CreateRepository(t, testutil.CreateTempDirectory(t))
	readNewHashes := watchCommits(t, directory)

	expected := []string{testutil.CreateCommit(t, directory, "First"), testutil.CreateCommit(t, directory, "Second")}

	assert.Equal(t, expected, readNewHashes())
	assert.Empty(t, readNewHashes())
}

func TestInitialCommitCounts(t *testing.T) {
	directory := testutil.CreateTempDirectory(t)
	testutil.RunGit(t, directory, "init")
	readNewHashes := watchCommits(t, directory)

	hash := testutil.CreateCommit(t, directory, "Initial")

	assert.Equal(t, []string{hash}, readNewHashes())
}

func TestOtherMovementsOfHeadAreNotCommits(t *testing.T) {
	for _, arguments := range [][]string{
		{"commit", "--amend", "--message", "commit: amended"},
		{"merge", "--no-edit", "feature"},
		{"cherry-pick", "feature"},
		{"revert", "--no-edit", "HEAD"},
		{"rebase", "feature"},
		{"pull", "--no-rebase", "--no-edit", ".", "feature"},
		{"reset", "--hard", "feature"},
	} {
		t.Run(arguments[0], func(t *testing.T) {
			directory := testutil.CreateRepository(t, testutil.CreateTempDirectory(t))
			testutil.RunGit(t, directory, "switch", "--create", "feature")
			testutil.CreateCommit(t, directory, "Addition")
			testutil.RunGit(t, directory, "switch", "main")
			testutil.CreateCommit(t, directory, "Fix")
			readNewHashes := watchCommits(t, directory)

			testutil.RunGit(t, directory, arguments...)

			assert.Empty(t, readNewHashes())
		})
	}
}

func TestCommitInAnotherWorktreeIsNotRead(t *testing.T) {
	root := testutil.CreateTempDirectory(t)
	testutil.RunGit(t, testutil.CreateRepository(t, root+"/shop"), "worktree", "add", root+"/shop-fix")
	readNewHashes := watchCommits(t, root+"/shop-fix")

	testutil.CreateCommit(t, root+"/shop", "Elsewhere")
	hash := testutil.CreateCommit(t, root+"/shop-fix", "Here")

	assert.Equal(t, []string{hash}, readNewHashes())
}

func TestCursorSurvivesARewrittenReflog(t *testing.T) {
	for _, arguments := range [][]string{{"reflog", "delete", "HEAD@{1}"}, {"reflog", "expire", "--expire=all", "--all"}} {
		directory := testutil.CreateRepository(t, testutil.CreateTempDirectory(t))
		testutil.CreateCommit(t, directory, "Old")
		readNewHashes := watchCommits(t, directory)

		testutil.RunGit(t, directory, arguments...)
		hash := testutil.CreateCommit(t, directory, "New")

		assert.Equal(t, []string{hash}, readNewHashes(), arguments)
	}
}

func TestCommitsOfReftableRepositoryAreRead(t *testing.T) {
	directory := testutil.CreateTempDirectory(t)
	if exec.CommandContext(t.Context(), "git", "init", "--ref-format=reftable", directory).Run() != nil {
		t.Skip("reftable requires Git 2.45")
	}
	readNewHashes := watchCommits(t, directory)

	expected := []string{testutil.CreateCommit(t, directory, "First"), testutil.CreateCommit(t, directory, "Second")}
	testutil.RunGit(t, directory, "commit", "--amend", "--message", "Amended")

	assert.Equal(t, expected, readNewHashes())
	assert.Empty(t, readNewHashes())
}
