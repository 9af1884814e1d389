package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/text"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

var teamNameRule = text.NameRule{MinLength: 1, MaxLength: 30, ErrorCode: openapi.ErrorCodeInvalidTeamName}

// Create makes a team whose owner and only member is the user.
func (s *Service) Create(ctx context.Context, owner user.User, nameInput string) (openapi.Team, error) {
	name, err := teamNameRule.ParsePublic(nameInput)
	if err != nil {
		return openapi.Team{}, err
	}
	now := s.clock.Now()
	teamID, err := s.updateTeam(ctx, owner.ID, func(tx *gorm.DB) (roster, error) {
		inviteCode, err := generateInviteCode(tx)
		if err != nil {
			return roster{}, err
		}
		created := roster{team: Team{ID: uuid.New(), Name: name, OwnerID: owner.ID, InviteCode: inviteCode, CreatedAt: now}}
		if err := tx.Create(&created.team).Error; err != nil {
			return roster{}, err
		}
		return created, created.addMember(tx, owner, now)
	})
	if err != nil {
		return openapi.Team{}, fmt.Errorf("create team: %w", err)
	}
	return s.Get(ctx, owner, teamID)
}

// Join adds the user to the team that has inviteCode. Joining again changes nothing.
func (s *Service) Join(ctx context.Context, newMember user.User, inviteCode string) (openapi.Team, error) {
	teamID, err := s.updateTeam(ctx, newMember.ID, func(tx *gorm.DB) (roster, error) {
		locked, err := lockRosterByInviteCode(tx, inviteCode)
		if err != nil {
			return roster{}, err
		}
		return locked, locked.addMember(tx, newMember, s.clock.Now())
	})
	if err != nil {
		return openapi.Team{}, fmt.Errorf("join team: %w", err)
	}
	return s.Get(ctx, newMember, teamID)
}

// RotateInviteCode lets the owner replace the invite code, which invalidates the old one.
func (s *Service) RotateInviteCode(ctx context.Context, actor user.User, teamID uuid.UUID) (openapi.Team, error) {
	_, err := s.updateTeam(ctx, actor.ID, func(tx *gorm.DB) (roster, error) {
		locked, err := lockRoster(tx, teamID, actor.ID)
		if err != nil {
			return roster{}, err
		}
		if actor.ID != locked.team.OwnerID {
			return roster{}, errNotOwner
		}
		inviteCode, err := generateInviteCode(tx)
		if err != nil {
			return roster{}, err
		}
		return locked, tx.Model(&locked.team).Update("invite_code", inviteCode).Error
	})
	if err != nil {
		return openapi.Team{}, fmt.Errorf("rotate invite code: %w", err)
	}
	return s.Get(ctx, actor, teamID)
}

// RemoveMember lets any member leave, and the owner remove another member.
func (s *Service) RemoveMember(ctx context.Context, actorID, teamID, memberID uuid.UUID) error {
	_, err := s.updateTeam(ctx, actorID, func(tx *gorm.DB) (roster, error) {
		locked, err := lockRoster(tx, teamID, actorID)
		if err != nil {
			return roster{}, err
		}
		if actorID != memberID && actorID != locked.team.OwnerID {
			return roster{}, errNotOwner
		}
		return locked, locked.removeMember(tx, memberID)
	})
	if err != nil {
		return fmt.Errorf("remove team member: %w", err)
	}
	return nil
}

// updateTeam runs update under the actor's lock, and then notifies the actor and everyone who was
// a member before it.
func (s *Service) updateTeam(ctx context.Context, actorID uuid.UUID, update func(tx *gorm.DB) (roster, error)) (uuid.UUID, error) {
	var previous roster
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := user.Lock(tx, actorID); err != nil {
			return err
		}
		previous, err = update(tx)
		return err
	})
	if err != nil {
		return uuid.Nil, err
	}
	s.hub.EmitResourceChangeToUsers(append(previous.memberIDs, actorID), openapi.ResourceTeams)
	return previous.team.ID, nil
}

// LeaveAllTeams removes a locked user from every team, and returns the members of those teams.
func LeaveAllTeams(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var teams []Team
	err := tx.Clauses(forUpdate).Where("id IN (SELECT team_id FROM team_members WHERE user_id = ?)", userID).
		Order("id").Find(&teams).Error
	if err != nil {
		return nil, fmt.Errorf("lock teams: %w", err)
	}
	var memberIDs []uuid.UUID
	for _, team := range teams {
		locked, err := loadRoster(tx, team)
		if err != nil {
			return nil, fmt.Errorf("list members of team %s: %w", team.ID, err)
		}
		// The owner may have removed the user while this transaction waited for the lock.
		if !locked.hasMember(userID) {
			continue
		}
		if err := locked.removeMember(tx, userID); err != nil {
			return nil, fmt.Errorf("leave team %s: %w", team.ID, err)
		}
		memberIDs = append(memberIDs, locked.memberIDs...)
	}
	return memberIDs, nil
}
