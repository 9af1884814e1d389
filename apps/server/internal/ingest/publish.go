package ingest

import (
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/agentsession"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/notification"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

// publishOutcome emits the socket events of a committed batch, for visible changes only.
func (s *Service) publishOutcome(sender device.Device, result outcome, now time.Time) {
	if result.isFirstBatch {
		s.hub.Emit(sender.UserID, realtime.EventFirst, openapi.FirstEvent{Tool: result.newEvents[0].Tool})
		s.hub.EmitResourceChange(sender.UserID, openapi.ResourceUser)
	}
	for _, update := range result.sessionUpdates {
		s.publishSessionUpdate(sender, update, now)
	}
	if result.activityChange.HasModifiedStats {
		s.hub.EmitResourceChange(sender.UserID, openapi.ResourceActivity)
	}
}

func (s *Service) publishSessionUpdate(sender device.Device, update agentsession.Update, now time.Time) {
	// If the newest event is from another device, this batch changed no state, and sender.Name would be wrong.
	if !update.IsVisible() || update.Session.DeviceID != sender.ID {
		return
	}
	session := update.Session.ToAPI(sender.Name, now)
	s.hub.Emit(sender.UserID, realtime.EventSessionUpdate, session)
	if update.IsNewWait() && session.State == openapi.AgentSessionStateWaiting {
		s.hub.Emit(sender.UserID, realtime.EventSessionWaiting, session)
	}
	if update.IsNewWait() && notification.IsDueImmediately(update.Session.Reason) {
		s.wakeAlertDispatcher()
	}
}
