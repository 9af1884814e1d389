// Package gitrepo finds Git worktrees and their new commits. It reads Git's files directly,
// because starting git would cost as much as the rest of a hook call.
package gitrepo

import (
	"os"
	"path"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

// Worktree is a checkout of a repository. Its paths are normalized.
type Worktree struct {
	// Directory is the top level of the checkout.
	Directory string
	// MainDirectory is the directory of the main checkout or bare repository, which linked worktrees share.
	MainDirectory string

	gitDirectory string
}

// FindWorktree returns the innermost worktree that contains directory.
func FindWorktree(directory string) (Worktree, bool) {
	for _, ancestor := range pathname.ListAncestors(directory) {
		if gitDirectory, isFound := findGitDirectory(ancestor); isFound {
			return Worktree{
				Directory:     ancestor,
				MainDirectory: findMainDirectory(ancestor, gitDirectory),
				gitDirectory:  gitDirectory,
			}, true
		}
	}
	return Worktree{}, false
}

// findGitDirectory follows the .git entry of directory, which is a file in linked worktrees and submodules.
func findGitDirectory(directory string) (string, bool) {
	entryPath := pathname.Resolve(directory, ".git")
	if _, err := os.Stat(entryPath + "/HEAD"); err == nil {
		return entryPath, true
	}
	content, err := os.ReadFile(entryPath)
	if err != nil {
		return "", false
	}
	target, isLink := strings.CutPrefix(string(content), "gitdir:")
	return pathname.Resolve(directory, strings.TrimSpace(target)), isLink
}

func findMainDirectory(directory, gitDirectory string) string {
	content, err := os.ReadFile(gitDirectory + "/commondir")
	if err != nil {
		return directory
	}
	commonDirectory := pathname.Resolve(gitDirectory, strings.TrimSpace(string(content)))
	if strings.HasPrefix(path.Base(commonDirectory), ".") {
		return pathname.Resolve(commonDirectory, "..") // shop/.git or shop/.bare, as opposed to shop.git
	}
	return commonDirectory
}
