// Package recorder turns what a tool reported into events and spools them. It is the only place
// that builds an event, and so decides everything that can leave the computer.
package recorder

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/gitrepo"
	"github.com/mossbit/mossbit/apps/hook/internal/language"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/project"
	"github.com/mossbit/mossbit/apps/hook/internal/session"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
)

// maxFilesPerEvent is the server's limit.
const maxFilesPerEvent = 10_000

// Recorder records the observations of one tool.
type Recorder struct {
	Tool        api.Tool
	Paths       config.Paths
	Privacy     config.Privacy
	DeviceToken string
}

// Record spools the event of observation, after any commits made since the session's previous event.
// ctx bounds only the reading of commits, which the next call repeats after a timeout.
func (r Recorder) Record(ctx context.Context, observation agent.Observation, now time.Time) error {
	observation, isReportable := r.applyExclusions(observation)
	affectsSession := observation.Kind != "" || observation.IsWaitForSubagent
	if !isReportable || !affectsSession || observation.SessionID == "" {
		return nil
	}
	sessionID := convertSessionID(observation.SessionID)
	return session.NewStore(r.Paths).Update(r.Tool, sessionID, func(state *session.State) error {
		events := r.buildEvents(ctx, state, observation, now)
		for index := range events {
			events[index].Tool = r.Tool
			events[index].SessionID = sessionID.String()
		}
		return spool.New(r.Paths).Append(events)
	})
}

// applyExclusions removes the edits of excluded files, and reports whether anything is left to record.
func (r Recorder) applyExclusions(observation agent.Observation) (agent.Observation, bool) {
	if r.Privacy.IsExcluded(observation.ProjectDirectory) || r.Privacy.IsExcluded(observation.WorkingDirectory) {
		return agent.Observation{}, false
	}
	observation.EditedPaths = slices.DeleteFunc(slices.Clone(observation.EditedPaths), r.Privacy.IsExcluded)
	return observation, observation.Kind != api.EventKindEdit || len(observation.EditedPaths) > 0
}

func (r Recorder) buildEvents(ctx context.Context, state *session.State, observation agent.Observation, now time.Time) []api.ActivityEvent {
	if observation.IsWaitForSubagent {
		state.IsPromptUnanswered = false
		return nil
	}
	if observation.IsIdleNotification && (!state.IsPromptUnanswered || state.WaitReason != "") {
		return nil
	}
	// A repeat reads no commits either: the server would take a lone commit for the end of the wait.
	if isRepeat := state.ApplyEvent(observation.Kind, observation.WaitReason, now); isRepeat {
		return nil
	}

	isFirstEvent := state.StartedAt.IsZero()
	if isFirstEvent {
		state.StartedAt, state.StartDirectory = now.UTC(), observation.ProjectDirectory
	}
	events := r.buildCommitEvents(ctx, state, observation)
	if isFirstEvent {
		events = nil // The first event only sets the reflog cursors.
	}
	return append(events, api.ActivityEvent{
		ID:       uuid.NewString(),
		Kind:     observation.Kind,
		Reason:   observation.WaitReason,
		Project:  r.resolveProjectName(state, observation.ProjectDirectory),
		Language: detectLanguage(observation.EditedPaths),
		Files:    min(state.AddEditedPaths(observation.EditedPaths), maxFilesPerEvent),
		At:       now.UTC().Truncate(time.Millisecond),
	})
}

func (r Recorder) buildCommitEvents(ctx context.Context, state *session.State, observation agent.Observation) []api.ActivityEvent {
	var events []api.ActivityEvent
	directories := append([]string{observation.ProjectDirectory, observation.WorkingDirectory}, observation.WorkspaceDirectories...)
	for _, directory := range slices.Compact(directories) {
		worktree, isInWorktree := gitrepo.FindWorktree(directory)
		if !isInWorktree || r.Privacy.IsExcluded(directory) {
			continue
		}
		for _, commit := range state.ReadNewCommits(ctx, worktree) {
			events = append(events, api.ActivityEvent{
				// Parallel sessions derive the same ID, and the server cannot recover the commit hash from it.
				ID:      deriveUUID(r.DeviceToken + " " + commit.CommitHash).String(),
				Kind:    api.EventKindCommit,
				Project: r.resolveProjectName(state, directory),
				At:      commit.Time.UTC(),
			})
		}
	}
	return events
}

func (r Recorder) resolveProjectName(state *session.State, directory string) string {
	resolver := project.Resolver{HomeDirectory: pathname.Normalize(r.Paths.HomeDirectory), StartDirectory: state.StartDirectory}
	return r.Privacy.ApplyAlias(resolver.ResolveName(directory))
}

// convertSessionID keeps a tool's random UUID, and hashes any other text so that none is sent.
func convertSessionID(toolSessionID string) uuid.UUID {
	if sessionID, err := uuid.Parse(toolSessionID); err == nil {
		return sessionID
	}
	return deriveUUID(toolSessionID)
}

func deriveUUID(text string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(text))
}

// detectLanguage returns the first known language among paths.
func detectLanguage(paths []string) string {
	for _, path := range paths {
		if name := language.Detect(path); name != "" {
			return name
		}
	}
	return ""
}
