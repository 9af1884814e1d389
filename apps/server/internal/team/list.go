package team

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/slime"
)

const maxSlimesPerSummary = 5

// List returns a user's teams in the order of joining.
func (s *Service) List(ctx context.Context, userID uuid.UUID) (openapi.TeamList, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.TeamList, error) {
		return loadTeamList(tx, userID, s.clock.Now())
	})
}

func loadTeamList(db *gorm.DB, userID uuid.UUID, now time.Time) (openapi.TeamList, error) {
	var teams []Team
	err := db.Joins("JOIN team_members ON team_members.team_id = teams.id").
		Where("user_id = ?", userID).Order("joined_at, team_members.id").Find(&teams).Error
	if err != nil {
		return openapi.TeamList{}, fmt.Errorf("list teams: %w", err)
	}
	summaries, err := loadSummaries(db, teams, now)
	if err != nil {
		return openapi.TeamList{}, err
	}
	teamLimit, err := getTeamLimit(db, userID, now)
	return openapi.TeamList{Teams: summaries, TeamLimit: teamLimit, CanAddTeam: len(teams) < teamLimit}, err
}

func loadSummaries(db *gorm.DB, teams []Team, now time.Time) ([]openapi.TeamSummary, error) {
	teamIDs := make([]uuid.UUID, len(teams))
	for i, team := range teams {
		teamIDs[i] = team.ID
	}
	members, err := listMemberProfiles(db.Where("team_id IN ?", teamIDs), now)
	if err != nil || len(members) == 0 {
		return []openapi.TeamSummary{}, err
	}

	membersByTeam := map[uuid.UUID][]memberProfile{}
	var slimeUserIDs []uuid.UUID
	for _, member := range members {
		membersByTeam[member.TeamID] = append(membersByTeam[member.TeamID], member)
		if len(membersByTeam[member.TeamID]) <= maxSlimesPerSummary {
			slimeUserIDs = append(slimeUserIDs, member.UserID)
		}
	}
	slimes, err := slime.Load(db, slimeUserIDs, now)
	if err != nil {
		return nil, err
	}
	summaries := make([]openapi.TeamSummary, len(teams))
	for i, team := range teams {
		summaries[i] = buildSummary(team, membersByTeam[team.ID], slimes, now)
	}
	return summaries, nil
}

func buildSummary(team Team, members []memberProfile, slimes map[uuid.UUID]openapi.Slime, now time.Time) openapi.TeamSummary {
	summary := openapi.TeamSummary{
		ID:           team.ID,
		Name:         team.Name,
		MemberCount:  len(members),
		TodayMinutes: sumTodayMinutes(members, now),
	}
	for i, member := range members {
		if member.isCodingNow(now) {
			summary.CodingNowCount++
		}
		if i < maxSlimesPerSummary {
			summary.Slimes = append(summary.Slimes, slimes[member.UserID])
		}
	}
	return summary
}
