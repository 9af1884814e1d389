package team

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type teamDetail struct {
	teamStats
	team Team
	// currentRuns holds each member's runs that end yesterday or later.
	currentRuns map[uuid.UUID][]activity.StreakRun
	visibleRuns []activity.StreakRun
	policy      messagePolicy
}

// Get returns a team as one of its members sees it.
func (s *Service) Get(ctx context.Context, viewer user.User, teamID uuid.UUID) (openapi.Team, error) {
	now := s.clock.Now()
	detail, err := database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (teamDetail, error) {
		return loadTeamDetail(tx, viewer, teamID, now)
	})
	if err != nil {
		return openapi.Team{}, fmt.Errorf("read team: %w", err)
	}
	today := viewer.Today(now)
	return openapi.Team{
		ID:           detail.team.ID,
		Name:         detail.team.Name,
		OwnerID:      detail.team.OwnerID,
		InviteCode:   detail.team.InviteCode,
		CreatedAt:    detail.team.CreatedAt,
		Season:       today.Season(),
		TodayMinutes: detail.counts.sumTodayMinutes(now, detail.members...),
		WeekMinutes:  detail.counts.sumTotals(today.StartOfWeek(), today.EndOfWeek(), detail.members...).Minutes,
		Streak:       detail.calculateTeamStreak(now),
		Members:      detail.buildMembers(now),
	}, nil
}

func loadTeamDetail(db *gorm.DB, viewer user.User, teamID uuid.UUID, now time.Time) (detail teamDetail, err error) {
	if detail.team, err = takeTeam(db.Where("id = ?", teamID), errTeamNotFound); err != nil {
		return teamDetail{}, err
	}
	members, err := listVisibleMembers(db, teamID, viewer.ID)
	if err != nil {
		return teamDetail{}, err
	}
	earliestDate, latestDate := getCurrentDateRange(members, now)
	if detail.teamStats, err = loadTeamStats(db, members, earliestDate.StartOfWeek(), latestDate.EndOfWeek(), now); err != nil {
		return teamDetail{}, err
	}
	memberIDs := collectUserIDs(members)
	if detail.currentRuns, err = activity.ListStreakRuns(db, memberIDs, earliestDate.AddDays(-1)); err != nil {
		return teamDetail{}, err
	}
	if detail.visibleRuns, err = listVisibleRuns(db, teamID); err != nil {
		return teamDetail{}, err
	}
	detail.policy, err = loadMessagePolicy(db, viewer, memberIDs, now)
	return detail, err
}

// listVisibleRuns returns the members' streak runs from their first visible dates on. Of the runs
// that start on one date it returns only the longest, so more members add no rows.
func listVisibleRuns(db *gorm.DB, teamID uuid.UUID) ([]activity.StreakRun, error) {
	var runs []activity.StreakRun
	err := db.Raw(`
		SELECT GREATEST(start_date, first_visible_date) AS start_date, max(end_date) AS end_date
		FROM team_members JOIN streak_runs USING (user_id)
		WHERE team_id = ? AND end_date >= first_visible_date
		GROUP BY 1`, teamID).Find(&runs).Error
	if err != nil {
		return nil, fmt.Errorf("list the members' streak runs: %w", err)
	}
	return runs, nil
}

// calculateTeamStreak counts the consecutive dates on which any member met the streak goal.
// A date breaks the streak only once it has ended in every member's time zone.
func (d teamDetail) calculateTeamStreak(now time.Time) int {
	earliestDate, _ := getCurrentDateRange(d.members, now)
	return activity.CalculateStreak(activity.MergeStreakRuns(d.visibleRuns), earliestDate)
}

func (d teamDetail) buildMembers(now time.Time) []openapi.TeamMember {
	members := make([]openapi.TeamMember, len(d.members))
	for i, member := range d.members {
		kudosErrorCode := d.policy.getErrorCode(openapi.TeamMessageKindKudos, member)
		nudgeErrorCode := d.policy.getErrorCode(openapi.TeamMessageKindNudge, member)
		members[i] = openapi.TeamMember{
			UserID:         member.UserID,
			DisplayName:    member.DisplayName,
			Slime:          d.slimes[member.UserID],
			JoinedAt:       member.JoinedAt,
			TodayMinutes:   d.counts.sumTodayMinutes(now, member),
			Streak:         activity.CalculateStreak(d.currentRuns[member.UserID], member.TimeZone.DateAt(now)),
			LastActiveAt:   member.LastActiveAt,
			IsCodingNow:    member.isCodingNow(now),
			CanSendKudos:   kudosErrorCode == nil,
			KudosErrorCode: kudosErrorCode,
			CanNudge:       nudgeErrorCode == nil,
			NudgeErrorCode: nudgeErrorCode,
		}
	}
	slices.SortStableFunc(members, func(a, b openapi.TeamMember) int { return cmp.Compare(b.TodayMinutes, a.TodayMinutes) })
	return members
}
