// Package project names the project that a directory belongs to.
package project

import (
	"path"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/gitrepo"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

// homeProjectName is the project of work in the home directory, whose own name is usually the user's,
// and of work with no directory.
const homeProjectName = "~"

// Resolver names projects for one session. Its paths are normalized.
type Resolver struct {
	HomeDirectory string
	// StartDirectory is where the session began. Outside a repository, its subdirectories share its name.
	StartDirectory string
}

// ResolveName returns the directory name of the main repository that contains directory,
// or else that of directory itself.
func (r Resolver) ResolveName(directory string) string {
	rootDirectory := r.findRootDirectory(directory)
	if rootDirectory == "" || r.isHome(rootDirectory) {
		return homeProjectName
	}
	return strings.TrimSuffix(path.Base(rootDirectory), ".git")
}

// findRootDirectory ignores a dotfiles repository in the home directory, which would otherwise name every directory below it.
func (r Resolver) findRootDirectory(directory string) string {
	worktree, isInWorktree := gitrepo.FindWorktree(directory)
	switch {
	case isInWorktree && !r.containsHome(worktree.MainDirectory):
		return worktree.MainDirectory
	case isInWorktree && !r.containsHome(worktree.Directory):
		return worktree.Directory
	case pathname.Contains(r.StartDirectory, directory) && !r.containsHome(r.StartDirectory):
		return r.StartDirectory
	default:
		return directory
	}
}

func (r Resolver) isHome(directory string) bool {
	return pathname.IsSameFile(directory, r.HomeDirectory)
}

func (r Resolver) containsHome(directory string) bool {
	return pathname.Contains(directory, r.HomeDirectory) || r.isHome(directory)
}
