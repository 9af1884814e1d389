// Package account deletes and exports everything that belongs to a user.
package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/team"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	hub         *realtime.Hub
	exportSlots *semaphore.Weighted
}

func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub, exportSlots: semaphore.NewWeighted(maxConcurrentExports)}
}

// Delete leaves every team, removes the account with all its rows, and closes its sockets.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	var teammateIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Deletions run one at a time. Two accounts share rows, such as kudos in both directions,
		// which their cascades would lock in opposite orders.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('account deletion'))").Error; err != nil {
			return err
		}
		locked, err := user.Lock(tx, userID)
		if err != nil {
			return err
		}
		if teammateIDs, err = team.LeaveAllTeams(tx, userID); err != nil {
			return err
		}
		if err := auth.DeleteSignInCodes(tx, locked.Email); err != nil {
			return err
		}
		return user.Delete(tx, userID)
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	s.hub.DisconnectUser(userID)
	s.hub.EmitResourceChangeToUsers(teammateIDs, openapi.ResourceTeams, openapi.ResourceInbox)
	return nil
}
