package ingest

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/agentsession"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// storedBatch holds a batch's new events, with their owner and their sessions as they were before.
type storedBatch struct {
	owner     user.User
	newEvents []openapi.ActivityEvent
	sessions  map[string]agentsession.Session
}

// storeEvents locks the sender's owner and inserts the events that are new.
func storeEvents(tx *gorm.DB, sender device.Device, events []openapi.ActivityEvent) (storedBatch, error) {
	var owner user.User
	var insertedIDs []uuid.UUID
	sessions := make([]agentsession.Session, 0, 1)
	batch := database.NewBatch(tx)
	err := database.RunBatch(
		user.QueryLockedForIngest(batch, sender.UserID).Find(&owner),
		activity.BuildEventInsert(batch, sender.UserID, sender.ID, events).Find(&insertedIDs),
		agentsession.QueryAffected(batch, sender.UserID, events).Find(&sessions),
	)
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		// The account was deleted after the device was authenticated.
		return storedBatch{}, user.ErrNotFound
	}
	if err != nil {
		return storedBatch{}, fmt.Errorf("store events: %w", err)
	}
	return storedBatch{
		owner:     owner,
		newEvents: activity.SelectEventsByID(events, insertedIDs),
		sessions:  agentsession.IndexByID(sessions),
	}, nil
}
