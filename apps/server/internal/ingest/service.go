// Package ingest applies a device's batch of events to every domain that they affect.
package ingest

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/agentsession"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/notification"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type Service struct {
	db                  *gorm.DB
	clock               clock.Clock
	hub                 *realtime.Hub
	wakeAlertDispatcher func()
}

// NewService returns a Service that calls wakeAlertDispatcher after it has scheduled an immediate alert.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub, wakeAlertDispatcher func()) *Service {
	return &Service{db: db, clock: clock, hub: hub, wakeAlertDispatcher: wakeAlertDispatcher}
}

// outcome is what one transaction changed.
type outcome struct {
	newEvents      []openapi.ActivityEvent
	isFirstBatch   bool
	activityChange activity.Change
	sessionUpdates []agentsession.Update
}

// Ingest stores a batch in one transaction, or nothing if any event is invalid.
// An event whose ID the user has already used has no effect.
func (s *Service) Ingest(ctx context.Context, sender device.Device, batch openapi.IngestRequest) (openapi.IngestResult, error) {
	now := s.clock.Now()
	events, err := normalizeBatch(batch, now)
	if err != nil {
		return openapi.IngestResult{}, err
	}
	var result outcome
	err = database.RunBatchedTransaction(ctx, s.db, func(tx *gorm.DB) (err error) {
		if result, err = applyEvents(tx, sender, events, now); err != nil {
			return err
		}
		return device.MarkSeen(tx, sender, now)
	})
	if err != nil {
		return openapi.IngestResult{}, fmt.Errorf("ingest events: %w", err)
	}
	s.publishOutcome(sender, result, now)
	return openapi.IngestResult{
		AcceptedCount:  len(result.newEvents),
		DuplicateCount: len(events) - len(result.newEvents),
	}, nil
}

func applyEvents(tx *gorm.DB, sender device.Device, events []openapi.ActivityEvent, now time.Time) (outcome, error) {
	stored, err := storeEvents(tx, sender, events)
	if err != nil || len(stored.newEvents) == 0 {
		return outcome{}, err
	}
	if err := agentsession.CheckLiveLimit(tx, sender.UserID, stored.sessions, events, now); err != nil {
		return outcome{}, err
	}
	change, err := recordActivity(tx, stored.owner, dropRedundantEvents(stored.newEvents, stored.sessions))
	if err != nil {
		return outcome{}, err
	}
	updates, err := agentsession.RecordEvents(tx, sender, stored.sessions, stored.newEvents, change.MinutesBySession)
	if err != nil {
		return outcome{}, err
	}
	if err := scheduleAlerts(tx, updates, now); err != nil {
		return outcome{}, err
	}
	return outcome{newEvents: stored.newEvents, isFirstBatch: !stored.owner.HasActivity, activityChange: change, sessionUpdates: updates}, nil
}

// dropRedundantEvents leaves out the events that cannot change an aggregate. That is two in five
// single-event requests, which then read no aggregate.
func dropRedundantEvents(events []openapi.ActivityEvent, sessions map[string]agentsession.Session) []openapi.ActivityEvent {
	return slices.DeleteFunc(slices.Clone(events), func(event openapi.ActivityEvent) bool {
		return activity.CountsOnlyItsMinute(event) && sessions[event.SessionID].HasCountedMinuteOf(event)
	})
}

// recordActivity updates the owner's stats and credits the garden with the energy that they earn.
func recordActivity(tx *gorm.DB, owner user.User, events []openapi.ActivityEvent) (activity.Change, error) {
	if !owner.HasActivity {
		if err := user.MarkHasActivity(tx, owner.ID); err != nil {
			return activity.Change{}, err
		}
	}
	change, err := activity.RecordEvents(tx, owner, events)
	if err != nil || change.EarnedEnergy == 0 {
		return change, err
	}
	return change, garden.AddEnergy(tx, owner.ID, change.EarnedEnergy)
}

// scheduleAlerts stores an alert for each new wait. Canceling takes no query here:
// the dispatcher drops an alert whose session has received a later event.
func scheduleAlerts(tx *gorm.DB, updates []agentsession.Update, now time.Time) error {
	for _, update := range updates {
		if !update.IsNewWait() {
			continue
		}
		session := update.Session
		wait := notification.Wait{UserID: session.UserID, AgentSessionID: session.ID, Reason: session.Reason, At: session.LastEventAt}
		if err := notification.ScheduleWaitingAlert(tx, wait, now); err != nil {
			return err
		}
	}
	return nil
}
