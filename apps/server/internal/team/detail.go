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
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/slime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type teamWithWeekMinutes struct {
	Team
	WeekMinutes int
}

// teamDetail loads in the same number of queries for any team size.
type teamDetail struct {
	team    teamWithWeekMinutes
	members []memberProfile
	slimes  map[uuid.UUID]openapi.Slime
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
	return openapi.Team{
		ID:           detail.team.ID,
		Name:         detail.team.Name,
		OwnerID:      detail.team.OwnerID,
		InviteCode:   detail.team.InviteCode,
		CreatedAt:    detail.team.CreatedAt,
		Season:       viewer.Today(now).Season(),
		TodayMinutes: sumTodayMinutes(detail.members, now),
		WeekMinutes:  detail.team.WeekMinutes,
		Streak:       detail.calculateTeamStreak(now),
		Members:      detail.buildMembers(now),
	}, nil
}

func loadTeamDetail(db *gorm.DB, viewer user.User, teamID uuid.UUID, now time.Time) (detail teamDetail, err error) {
	if detail.members, err = listMemberProfiles(db.Where("team_id = ?", teamID), now); err != nil {
		return teamDetail{}, err
	}
	memberIDs := collectUserIDs(detail.members)
	if !slices.Contains(memberIDs, viewer.ID) {
		return teamDetail{}, errTeamNotFound
	}
	if detail.team, err = loadTeamWithWeekMinutes(db, teamID, viewer.Today(now)); err != nil {
		return teamDetail{}, err
	}
	if detail.slimes, err = slime.Load(db, memberIDs, now); err != nil {
		return teamDetail{}, err
	}
	earliestYesterday := findEarliestCurrentDate(detail.members, now).AddDays(-1)
	if detail.currentRuns, err = activity.ListStreakRuns(db, memberIDs, earliestYesterday); err != nil {
		return teamDetail{}, err
	}
	if detail.visibleRuns, err = listVisibleRuns(db, teamID); err != nil {
		return teamDetail{}, err
	}
	detail.policy, err = loadMessagePolicy(db, viewer, memberIDs, now)
	return detail, err
}

func loadTeamWithWeekMinutes(db *gorm.DB, teamID uuid.UUID, today calendar.Date) (team teamWithWeekMinutes, err error) {
	weekMinutes := selectVisibleDays(db, teamID, today.StartOfWeek(), today.EndOfWeek()).Select("coalesce(sum(minutes), 0)")
	err = db.Table("teams").Select("teams.*, (?) AS week_minutes", weekMinutes).Where("id = ?", teamID).Take(&team).Error
	return team, err
}

// calculateTeamStreak counts the consecutive dates on which any member met the streak goal.
// A date breaks the streak only once it has ended in every member's time zone.
func (d teamDetail) calculateTeamStreak(now time.Time) int {
	return activity.CalculateStreak(activity.MergeStreakRuns(d.visibleRuns), findEarliestCurrentDate(d.members, now))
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
			TodayMinutes:   member.getTodayMinutes(now),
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
