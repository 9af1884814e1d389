package team

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const (
	freeTeamLimit     = 5
	proTeamLimit      = 20
	maxMembersPerTeam = 50
)

// teamMember is a row of team_members.
type teamMember struct {
	ID               int64
	TeamID           uuid.UUID
	UserID           uuid.UUID
	JoinedAt         time.Time
	FirstVisibleDate calendar.Date
}

// roster is a team whose row the transaction has locked, and its members, oldest first.
type roster struct {
	team      Team
	memberIDs []uuid.UUID
}

func loadRoster(tx *gorm.DB, lockedTeam Team) (roster, error) {
	result := roster{team: lockedTeam}
	err := tx.Model(&teamMember{}).Where("team_id = ?", lockedTeam.ID).
		Order("joined_at, id").Pluck("user_id", &result.memberIDs).Error
	return result, err
}

// lockRoster locks a team of which userID is a member.
func lockRoster(tx *gorm.DB, teamID, userID uuid.UUID) (roster, error) {
	team, err := takeTeam(tx.Clauses(forUpdate).Where("id = ?", teamID), errTeamNotFound)
	if err != nil {
		return roster{}, err
	}
	result, err := loadRoster(tx, team)
	if err == nil && !result.hasMember(userID) {
		return roster{}, errTeamNotFound
	}
	return result, err
}

func (r roster) hasMember(userID uuid.UUID) bool {
	return slices.Contains(r.memberIDs, userID)
}

// addMember requires the lock on newMember's row.
func (r roster) addMember(tx *gorm.DB, newMember user.User, now time.Time) error {
	if r.hasMember(newMember.ID) {
		return nil
	}
	if len(r.memberIDs) >= maxMembersPerTeam {
		return apperror.New(openapi.ErrorCodeTeamFull, "limit of %d members reached", maxMembersPerTeam)
	}
	if err := checkTeamLimit(tx, newMember.ID, now); err != nil {
		return err
	}
	return tx.Create(&teamMember{
		TeamID:           r.team.ID,
		UserID:           newMember.ID,
		JoinedAt:         now,
		FirstVisibleDate: newMember.Today(now).StartOfWeek(),
	}).Error
}

// removeMember passes ownership to the oldest remaining member, or deletes the team if there is none.
func (r roster) removeMember(tx *gorm.DB, userID uuid.UUID) error {
	if !r.hasMember(userID) {
		return errMemberNotFound
	}
	successorIndex := slices.IndexFunc(r.memberIDs, func(memberID uuid.UUID) bool { return memberID != userID })
	if successorIndex < 0 {
		return tx.Delete(&r.team).Error
	}
	if r.team.OwnerID == userID {
		if err := tx.Model(&r.team).Update("owner_id", r.memberIDs[successorIndex]).Error; err != nil {
			return err
		}
	}
	return tx.Where("team_id = ? AND user_id = ?", r.team.ID, userID).Delete(&teamMember{}).Error
}

func checkTeamLimit(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	teamLimit, err := getTeamLimit(tx, userID, now)
	if err != nil {
		return err
	}
	var teamCount int64
	if err := tx.Model(&teamMember{}).Where("user_id = ?", userID).Count(&teamCount).Error; err != nil {
		return err
	}
	if int(teamCount) >= teamLimit {
		return apperror.New(openapi.ErrorCodeTeamLimitReached, "limit of %d teams reached", teamLimit)
	}
	return nil
}

func getTeamLimit(db *gorm.DB, userID uuid.UUID, now time.Time) (int, error) {
	isPro, err := billing.IsPro(db, userID, now)
	if isPro {
		return proTeamLimit, err
	}
	return freeTeamLimit, err
}
