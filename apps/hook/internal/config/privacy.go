package config

import (
	"fmt"
	"maps"
	"path/filepath"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"github.com/mossbit/mossbit/apps/hook/internal/gitrepo"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

const (
	privacyFileName = "privacy.json"
	// maxAliasLength is the server's limit for a project name, in characters.
	maxAliasLength = 80
)

// Privacy holds the user's exclusions and aliases.
type Privacy struct {
	// ExcludedDirectories are absolute, normalized paths.
	ExcludedDirectories []string `json:"excludedDirectories,omitempty"`
	// ProjectAliases maps a project's name to the name that is reported instead.
	ProjectAliases map[string]string `json:"projectAliases,omitempty"`
}

// LoadPrivacy reads the privacy settings. On an error the caller must report nothing,
// because the file may have excluded it.
func LoadPrivacy(paths Paths) (Privacy, error) {
	var privacy Privacy
	path := paths.DataFile(privacyFileName)
	if err := readSettingsFile(path, &privacy); err != nil {
		return Privacy{}, err
	}
	if err := privacy.normalizeValues(paths); err != nil {
		return Privacy{}, fmt.Errorf("%s: %w", path, err)
	}
	return privacy, nil
}

// normalizeValues validates and normalizes values that the user may have typed into the file.
func (p *Privacy) normalizeValues(paths Paths) (err error) {
	for index, directory := range p.ExcludedDirectories {
		directory = paths.ExpandHome(directory)
		if !filepath.IsAbs(directory) {
			return fmt.Errorf("invalid excluded directory %q: expected an absolute path", directory)
		}
		p.ExcludedDirectories[index] = pathname.Normalize(directory)
	}
	for projectName, alias := range p.ProjectAliases {
		if filepath.Base(projectName) != projectName {
			return fmt.Errorf("invalid project %q: expected its name, not a path", projectName)
		}
		if p.ProjectAliases[projectName], err = ParseAlias(alias); err != nil {
			return fmt.Errorf("project %q: %w", projectName, err)
		}
	}
	return nil
}

// ParseAlias validates and normalizes an alias.
func ParseAlias(text string) (string, error) {
	alias := normalizeName(text)
	if alias == "" || utf8.RuneCountInString(alias) > maxAliasLength {
		return "", fmt.Errorf("invalid alias %q: expected 1 to %d characters", text, maxAliasLength)
	}
	if strings.ContainsFunc(alias, unicode.IsControl) {
		return "", fmt.Errorf("invalid alias %q: expected no control characters", text)
	}
	return alias, nil
}

// SavePrivacy writes the privacy settings, unless LoadPrivacy would reject them.
func SavePrivacy(paths Paths, privacy Privacy) error {
	if err := privacy.normalizeValues(paths); err != nil {
		return err
	}
	return writeSettingsFile(paths.DataFile(privacyFileName), privacy)
}

// IsExcluded reports whether a normalized path lies in an excluded directory, or in a worktree
// of a repository that does. Such a worktree would be reported under the repository's name.
func (p *Privacy) IsExcluded(path string) bool {
	if len(p.ExcludedDirectories) == 0 {
		return false
	}
	worktree, isInWorktree := gitrepo.FindWorktree(path)
	return p.isInExcludedDirectory(path) || isInWorktree && p.isInExcludedDirectory(worktree.MainDirectory)
}

func (p *Privacy) isInExcludedDirectory(path string) bool {
	return slices.ContainsFunc(p.ExcludedDirectories, func(directory string) bool {
		return pathname.Contains(normalizeName(directory), normalizeName(path)) || pathname.ContainsOnDisk(directory, path)
	})
}

// AddExclusion excludes a normalized directory.
func (p *Privacy) AddExclusion(directory string) {
	p.RemoveExclusion(directory)
	p.ExcludedDirectories = append(p.ExcludedDirectories, directory)
}

// RemoveExclusion removes directory, and reports whether it was in the list.
func (p *Privacy) RemoveExclusion(directory string) bool {
	previousCount := len(p.ExcludedDirectories)
	p.ExcludedDirectories = slices.DeleteFunc(p.ExcludedDirectories, func(excluded string) bool {
		return pathname.IsSameFile(excluded, directory)
	})
	return len(p.ExcludedDirectories) < previousCount
}

// ApplyAlias returns the name under which a project is reported.
func (p *Privacy) ApplyAlias(projectName string) string {
	for name, alias := range p.ProjectAliases {
		if isSameProjectName(name, projectName) {
			return alias
		}
	}
	return projectName
}

// SetAlias reports a project as alias from now on.
func (p *Privacy) SetAlias(projectName, alias string) {
	p.RemoveAlias(projectName)
	if p.ProjectAliases == nil {
		p.ProjectAliases = map[string]string{}
	}
	p.ProjectAliases[projectName] = alias
}

// RemoveAlias removes the project's alias, and reports whether it had one.
func (p *Privacy) RemoveAlias(projectName string) bool {
	previousCount := len(p.ProjectAliases)
	maps.DeleteFunc(p.ProjectAliases, func(name, _ string) bool { return isSameProjectName(name, projectName) })
	return len(p.ProjectAliases) < previousCount
}

func isSameProjectName(first, second string) bool {
	return strings.EqualFold(strings.TrimSuffix(normalizeName(first), ".git"), strings.TrimSuffix(normalizeName(second), ".git"))
}

// normalizeName trims a name, replaces each run of white space with one space, and composes it,
// since macOS can store it decomposed.
func normalizeName(name string) string {
	return norm.NFC.String(strings.Join(strings.Fields(name), " "))
}
