// Package pathname compares the paths that tools report, in each tool's and system's notation.
package pathname

import (
	"os"
	"path"
	"path/filepath"
	"strings"
)

// Normalize returns name cleaned, with forward slashes and an upper-case drive letter,
// so that `C:\Users\dev` and `/c:/Users/dev` are equal. An empty name stays empty.
func Normalize(name string) string {
	name = strings.TrimPrefix(name, `\\?\`)
	if withoutSlash := strings.TrimPrefix(name, "/"); hasDriveLetter(withoutSlash) {
		return strings.ToUpper(withoutSlash[:2]) + cleanWindowsPath("/"+withoutSlash[2:])
	}
	switch {
	case name == "":
		return ""
	case strings.HasPrefix(name, `\\`), filepath.VolumeName(name) != "":
		return "/" + cleanWindowsPath(name) // A UNC path keeps both leading slashes.
	default:
		return path.Clean(filepath.ToSlash(name))
	}
}

// Resolve returns the normalized form of name, which may be relative to baseDirectory.
func Resolve(baseDirectory, name string) string {
	name = Normalize(name)
	if baseDirectory == "" || path.IsAbs(name) || hasDriveLetter(name) {
		return name
	}
	return Normalize(baseDirectory + "/" + name)
}

// Contains reports whether name is directory or lies below it. It compares normalized text only.
func Contains(directory, name string) bool {
	return directory != "" && strings.HasPrefix(name+"/", strings.TrimSuffix(directory, "/")+"/")
}

// ContainsOnDisk is Contains by file identity. It also matches through symbolic links, and on
// file systems that ignore case or Unicode normalization.
func ContainsOnDisk(directory, name string) bool {
	for _, ancestor := range ListAncestors(name) {
		if IsSameFile(directory, ancestor) {
			return true
		}
	}
	return false
}

// IsSameFile reports whether two normalized paths name one file or directory.
func IsSameFile(first, second string) bool {
	if first == second {
		return true
	}
	firstInfo, firstErr := os.Stat(first)
	secondInfo, secondErr := os.Stat(second)
	return firstErr == nil && secondErr == nil && os.SameFile(firstInfo, secondInfo)
}

// IsDirectory reports whether name is an existing directory.
func IsDirectory(name string) bool {
	info, err := os.Stat(name)
	return err == nil && info.IsDir()
}

// ListAncestors returns name and its parent directories up to the root, with symbolic links
// resolved. It leaves out those that do not exist, and returns nothing for a relative name.
func ListAncestors(name string) []string {
	if !filepath.IsAbs(name) {
		return nil
	}
	current, err := filepath.EvalSymlinks(name)
	if err != nil {
		if parent := filepath.Dir(name); parent != name {
			return ListAncestors(parent)
		}
		return nil
	}
	ancestors := []string{Normalize(current)}
	for current != filepath.Dir(current) {
		current = filepath.Dir(current)
		ancestors = append(ancestors, Normalize(current))
	}
	return ancestors
}

func cleanWindowsPath(name string) string {
	return path.Clean(strings.ReplaceAll(name, `\`, "/"))
}

func hasDriveLetter(name string) bool {
	if len(name) < 2 || name[1] != ':' {
		return false
	}
	isLetter := 'a' <= name[0] && name[0] <= 'z' || 'A' <= name[0] && name[0] <= 'Z'
	return isLetter && (len(name) == 2 || name[2] == '/' || name[2] == '\\')
}
