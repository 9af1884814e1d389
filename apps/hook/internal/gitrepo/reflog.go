package gitrepo

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/filetail"
)

const (
	// maxReflogBytes and maxReflogEntries bound the entries that are read in one hook call.
	maxReflogBytes   = 256 << 10
	maxReflogEntries = 1000
)

// openReflog returns the HEAD reflog's version, and the reader for the repository's ref storage format.
func (w Worktree) openReflog(ctx context.Context) (version string, readEntries func() ([]ReflogEntry, error)) {
	if info, err := os.Stat(w.gitDirectory + "/logs/HEAD"); err == nil {
		return fmt.Sprintf("%d-%d", info.Size(), info.ModTime().UnixNano()), w.readReflogFile
	}
	if tableNames, err := os.ReadFile(w.gitDirectory + "/reftable/tables.list"); err == nil {
		return string(tableNames), func() ([]ReflogEntry, error) { return w.readReftable(ctx) }
	}
	return "", func() ([]ReflogEntry, error) { return nil, nil }
}

// readReflogFile parses lines of the form "OLD NEW NAME <EMAIL> SECONDS ZONE\tMESSAGE".
func (w Worktree) readReflogFile() ([]ReflogEntry, error) {
	lines, err := filetail.ReadLines(w.gitDirectory+"/logs/HEAD", maxReflogBytes)
	if err != nil {
		return nil, err
	}
	entries := make([]ReflogEntry, 0, len(lines))
	for _, line := range lines {
		header, message, _ := strings.Cut(string(line), "\t")
		if fields := strings.Fields(header); len(fields) >= 4 {
			entries = appendEntry(entries, fields[1], fields[len(fields)-2], message)
		}
	}
	return entries, nil
}

// readReftable runs git, because the reftable format is binary. It parses lines of the form
// "NEW HEAD@{SECONDS} MESSAGE".
func (w Worktree) readReftable(ctx context.Context) ([]ReflogEntry, error) {
	output, err := exec.CommandContext(ctx, "git", "--git-dir="+w.gitDirectory, "log", "--walk-reflogs",
		"--ignore-missing", "--no-show-signature", "--date=unix", "--format=%H %gd %gs",
		"--max-count="+strconv.Itoa(maxReflogEntries), "HEAD", "--").Output()
	if err != nil {
		return nil, err
	}
	var entries []ReflogEntry
	for line := range strings.Lines(string(output)) {
		commitHash, rest, _ := strings.Cut(line, " HEAD@{")
		unixSeconds, message, _ := strings.Cut(rest, "} ")
		entries = appendEntry(entries, commitHash, unixSeconds, message)
	}
	slices.Reverse(entries)
	return entries, nil
}

// appendEntry skips an entry whose time does not parse.
func appendEntry(entries []ReflogEntry, commitHash, unixSeconds, message string) []ReflogEntry {
	seconds, err := strconv.ParseUint(unixSeconds, 10, 32)
	if err != nil {
		return entries
	}
	return append(entries, ReflogEntry{CommitHash: commitHash, Time: time.Unix(int64(seconds), 0), message: message})
}
