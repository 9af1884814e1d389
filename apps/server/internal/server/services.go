package server

import (
	"github.com/mossbit/mossbit/apps/server/internal/account"
	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/agentsession"
	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/feed"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/ingest"
	"github.com/mossbit/mossbit/apps/server/internal/item"
	"github.com/mossbit/mossbit/apps/server/internal/moderation"
	"github.com/mossbit/mossbit/apps/server/internal/notification"
	"github.com/mossbit/mossbit/apps/server/internal/profile"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/team"
	"github.com/mossbit/mossbit/apps/server/internal/unlock"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// Services holds the service of each domain.
type Services struct {
	Auth            *auth.Service
	Users           *user.Service
	Profiles        *profile.Service
	Devices         *device.Service
	Ingest          *ingest.Service
	Activity        *activity.Service
	AgentSessions   *agentsession.Service
	Gardens         *garden.Service
	Items           *item.Service
	Unlocks         *unlock.Service
	Notifications   *notification.Service
	AlertDispatcher *notification.Dispatcher
	Teams           *team.Service
	Feed            *feed.Service
	Moderation      *moderation.Service
	Billing         *billing.Service
	Accounts        *account.Service
}

func newServices(dependencies Dependencies, hub *realtime.Hub) Services {
	db, clock, logger := dependencies.DB, dependencies.Clock, dependencies.Logger
	dispatcher := notification.NewDispatcher(db, clock, dependencies.Push, logger)
	return Services{
		Auth: &auth.Service{
			DB:               db,
			Clock:            clock,
			Hub:              hub,
			Mailer:           dependencies.Mailer,
			Secret:           auth.Secret(dependencies.Config.JWTSecret),
			ProvisionAccount: garden.Create,
		},
		Users:           user.NewService(db, hub),
		Profiles:        profile.NewService(db, clock),
		Devices:         device.NewService(db, clock, hub),
		Ingest:          ingest.NewService(db, clock, hub, dispatcher.Wake),
		Activity:        activity.NewService(db, clock),
		AgentSessions:   agentsession.NewService(db, clock),
		Gardens:         garden.NewService(db, clock, hub),
		Items:           item.NewService(db, clock, hub),
		Unlocks:         unlock.NewService(db, clock, hub),
		Notifications:   notification.NewService(db, clock),
		AlertDispatcher: dispatcher,
		Teams:           team.NewService(db, clock, hub, dispatcher.Wake),
		Feed:            feed.NewService(db, clock, hub, logger),
		Moderation:      moderation.NewService(db, clock, dependencies.Mailer, dependencies.Config.SupportEmail),
		Billing:         billing.NewService(db, clock, hub, dependencies.Stores, item.ApplyEntitlement, logger),
		Accounts:        account.NewService(db, clock, hub),
	}
}
