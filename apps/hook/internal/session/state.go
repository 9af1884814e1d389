// Package session stores the hook's state between the calls of one agent session.
package session

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/gitrepo"
)

// repeatedWaitWindow merges the reports of one wait, as from parallel tool calls. A later report is a
// new wait: a denied permission or a finished background task ends a wait without an event.
const repeatedWaitWindow = 10 * time.Second

// State is the stored state of one agent session. A new session has the zero State.
type State struct {
	StartedAt      time.Time `json:"startedAt"`
	StartDirectory string    `json:"startDirectory"`
	// ReflogCursors holds a cursor for each worktree directory that the session has worked in.
	ReflogCursors     map[string]gitrepo.ReflogCursor `json:"reflogCursors,omitempty"`
	EditedPathDigests []string                        `json:"editedPathDigests,omitempty"`
	WaitReason        api.WaitReason                  `json:"waitReason,omitempty"`
	WaitStartedAt     time.Time                       `json:"waitStartedAt,omitzero"`
	IsEnded           bool                            `json:"isEnded,omitempty"`
	// IsPromptUnanswered is set from a prompt until the tool reports the end of its turn.
	IsPromptUnanswered bool `json:"isPromptUnanswered,omitempty"`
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

// ApplyEvent updates the turn, wait and end state, unless the event repeats the previous wait or end.
func (s *State) ApplyEvent(kind api.EventKind, waitReason api.WaitReason, now time.Time) (isRepeat bool) {
	isEnd, isWait := kind == api.EventKindSessionEnd, kind == api.EventKindWaiting
	isRepeatedWait := isWait && waitReason == s.WaitReason && now.Sub(s.WaitStartedAt).Abs() < repeatedWaitWindow
	if isRepeatedWait || isEnd && s.IsEnded {
		return true
	}
	s.WaitReason, s.IsEnded = waitReason, isEnd
	switch {
	case kind == api.EventKindPrompt:
		s.IsPromptUnanswered = true
	case kind == api.EventKindSessionStart, isEnd, waitReason == api.WaitReasonTurnFinished:
		s.IsPromptUnanswered = false
	}
	if isWait {
		s.WaitStartedAt = now
	}
	return false
}

// ReadNewCommits returns the commits made in worktree since the session's previous read,
// or since StartedAt on its first.
func (s *State) ReadNewCommits(ctx context.Context, worktree gitrepo.Worktree) []gitrepo.ReflogEntry {
	commits, cursor, err := worktree.ReadNewCommits(ctx, s.ReflogCursors[worktree.Directory], s.StartedAt)
	if err != nil {
		return nil // The cursor stays, so the next call reads these entries again.
	}
	if s.ReflogCursors == nil {
		s.ReflogCursors = map[string]gitrepo.ReflogCursor{}
	}
	s.ReflogCursors[worktree.Directory] = cursor
	return commits
}
