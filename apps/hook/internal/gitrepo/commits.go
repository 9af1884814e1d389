package gitrepo

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
	"strings"
	"time"
)

// ReflogEntry is one movement of a worktree's HEAD.
type ReflogEntry struct {
	CommitHash string
	Time       time.Time

	message string
}

// ReflogCursor marks how far a reflog has been read. The zero value has read nothing.
type ReflogCursor struct {
	// Version changes whenever the reflog does.
	Version string `json:"version"`
	// LastEntryDigest identifies the newest entry read. Unlike an offset, it survives `git gc`.
	LastEntryDigest string `json:"lastEntryDigest"`
}

// ReadNewCommits returns the commit entries added to the HEAD reflog after cursor, oldest first,
// and the advanced cursor. If cursor marks no entry of the reflog, it returns those since notBefore.
func (w Worktree) ReadNewCommits(ctx context.Context, cursor ReflogCursor, notBefore time.Time) ([]ReflogEntry, ReflogCursor, error) {
	version, readEntries := w.openReflog(ctx)
	if version == cursor.Version {
		return nil, cursor, nil
	}
	entries, err := readEntries()
	if err != nil {
		return nil, cursor, fmt.Errorf("read HEAD reflog of %s: %w", w.Directory, err)
	}

	nextCursor := ReflogCursor{Version: version}
	if len(entries) > 0 {
		nextCursor.LastEntryDigest = entries[len(entries)-1].calculateDigest()
	}
	commits := slices.DeleteFunc(selectUnreadEntries(entries, cursor, notBefore), func(entry ReflogEntry) bool {
		return !entry.isCommit()
	})
	return commits, nextCursor, nil
}

func selectUnreadEntries(entries []ReflogEntry, cursor ReflogCursor, notBefore time.Time) []ReflogEntry {
	if cursor.LastEntryDigest != "" {
		for index, entry := range slices.Backward(entries) {
			if entry.calculateDigest() == cursor.LastEntryDigest {
				return entries[index+1:]
			}
		}
	}
	return slices.DeleteFunc(entries, func(entry ReflogEntry) bool { return entry.Time.Unix() < notBefore.Unix() })
}

// isCommit is false for amends, merges, cherry-picks, reverts, pulls and rebases, which have other prefixes.
func (e ReflogEntry) isCommit() bool {
	return strings.HasPrefix(e.message, "commit:") || strings.HasPrefix(e.message, "commit (initial):")
}

func (e ReflogEntry) calculateDigest() string {
	digest := sha256.Sum256(fmt.Appendf(nil, "%s %d %s", e.CommitHash, e.Time.Unix(), e.message))
	return hex.EncodeToString(digest[:8])
}
