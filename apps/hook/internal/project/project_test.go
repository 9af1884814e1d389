package project_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/project"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func createResolver(t *testing.T) (resolver project.Resolver, home string) {
	t.Helper()
	home = testutil.CreateDirectory(t, testutil.CreateTempDirectory(t)+"/alice")
	return project.Resolver{HomeDirectory: home}, home
}

func TestMonorepoSubdirectoryHasTheRepositoryName(t *testing.T) {
	resolver, home := createResolver(t)
	shop := testutil.CreateRepository(t, home+"/shop")

	assert.Equal(t, "shop", resolver.ResolveName(testutil.CreateDirectory(t, shop+"/packages/api")))
}

func TestWorktreeOfBareRepositoryHasItsNameWithoutGitSuffix(t *testing.T) {
	for bareDirectory, expected := range map[string]string{"/shop.git": "shop", "/store/.bare": "store"} {
		resolver, home := createResolver(t)
		testutil.RunGit(t, home, "clone", "--bare", testutil.CreateRepository(t, home+"/origin"), home+bareDirectory)
		testutil.RunGit(t, home, "--git-dir", home+bareDirectory, "worktree", "add", home+"/fix")

		assert.Equal(t, expected, resolver.ResolveName(home+"/fix"))
	}
}

func TestSubmoduleIsItsOwnProject(t *testing.T) {
	resolver, home := createResolver(t)
	shop := testutil.CreateRepository(t, home+"/shop")
	testutil.RunGit(t, shop, "-c", "protocol.file.allow=always", "submodule", "add", testutil.CreateRepository(t, home+"/theme"))

	assert.Equal(t, "theme", resolver.ResolveName(shop+"/theme"))
}

func TestSymbolicLinkIntoRepositoryHasTheRepositoryName(t *testing.T) {
	resolver, home := createResolver(t)
	shop := testutil.CreateRepository(t, home+"/shop")
	require.NoError(t, os.Symlink(testutil.CreateDirectory(t, shop+"/web"), home+"/current"))

	assert.Equal(t, "shop", resolver.ResolveName(home+"/current"))
}

func TestDirectoryBelowADotfilesRepositoryKeepsItsOwnName(t *testing.T) {
	resolver, home := createResolver(t)
	testutil.CreateRepository(t, home)

	assert.Equal(t, "api", resolver.ResolveName(testutil.CreateDirectory(t, home+"/code/api")))
}

func TestWorktreeOfDotfilesRepositoryIsNotNamedAfterHome(t *testing.T) {
	resolver, home := createResolver(t)
	testutil.RunGit(t, testutil.CreateRepository(t, home), "worktree", "add", home+"/dotfiles-fix")

	assert.Equal(t, "dotfiles-fix", resolver.ResolveName(home+"/dotfiles-fix"))
}

func TestHomeDirectoryIsNotNamed(t *testing.T) {
	resolver, home := createResolver(t)

	assert.Equal(t, "~", resolver.ResolveName(home))
}

func TestSubdirectoryOutsideRepositoryHasTheStartDirectoryName(t *testing.T) {
	resolver, home := createResolver(t)
	resolver.StartDirectory = home + "/notes"

	assert.Equal(t, "notes", resolver.ResolveName(testutil.CreateDirectory(t, home+"/notes/drafts")))
}
