// Package session keeps what the hook must remember between the calls of one agent session.
package session

import (
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/gitrepo"
)

// State is the stored state of one agent session. A new session has the zero State.
type State struct {
	StartedAt      time.Time `json:"startedAt"`
	StartDirectory string    `json:"startDirectory"`
	// ReflogCursors holds a cursor for each worktree directory that the session has worked in.
	ReflogCursors     map[string]gitrepo.ReflogCursor `json:"reflogCursors,omitempty"`
	EditedPathDigests []string                        `json:"editedPathDigests,omitempty"`
	WaitReason        api.WaitReason                  `json:"waitReason,omitempty"`
	IsEnded           bool                            `json:"isEnded,omitempty"`
}

// AddEditedPaths returns how many of paths the session had not edited before.
func (s *State) AddEditedPaths(paths []string) (newPathCount int) {
	for _, path := range paths {
		sum := sha256.Sum256([]byte(path))
		digest := hex.EncodeToString(sum[:8])
		if index, isKnown := slices.BinarySearch(s.EditedPathDigests, digest); !isKnown {
			s.EditedPathDigests = slices.Insert(s.EditedPathDigests, index, digest)
			newPathCount++
		}
	}
	return newPathCount
}

// ApplyEvent notes whether the session now waits or has ended, and reports whether it already did.
func (s *State) ApplyEvent(kind api.EventKind, waitReason api.WaitReason) (isRepeat bool) {
	isEnd := kind == api.EventKindSessionEnd
	isRepeat = isEnd && s.IsEnded || kind == api.EventKindWaiting && waitReason == s.WaitReason
	s.WaitReason, s.IsEnded = waitReason, isEnd
	return isRepeat
}

// ReadNewCommits returns the commits made in worktree since the session last looked at it,
// or since the session started if it never did.
func (s *State) ReadNewCommits(worktree gitrepo.Worktree) []gitrepo.ReflogEntry {
	commits, cursor, err := worktree.ReadNewCommits(s.ReflogCursors[worktree.Directory], s.StartedAt)
	if err != nil {
		return nil // The cursor stays, so the next call reads these entries again.
	}
	if s.ReflogCursors == nil {
		s.ReflogCursors = map[string]gitrepo.ReflogCursor{}
	}
	s.ReflogCursors[worktree.Directory] = cursor
	return commits
}
