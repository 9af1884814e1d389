package server

import (
	"github.com/mossbit/mossbit/apps/server/internal/account"
	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/feed"
	"github.com/mossbit/mossbit/apps/server/internal/moderation"
	"github.com/mossbit/mossbit/apps/server/internal/notification"
	"github.com/mossbit/mossbit/apps/server/internal/push"
	"github.com/mossbit/mossbit/apps/server/internal/team"
)

// SocialDependencies holds the outside services of alerts, teams and the feed.
type SocialDependencies struct {
	Push push.Sender
}

func wireSocial(w *wiring) (handlers api.SocialHandlers, wakeAlertDispatcher func()) {
	dispatcher := notification.NewDispatcher(w.DB, w.Clock, w.Social.Push, w.Logger)
	w.addLoop(dispatcher.Run)

	handlers.Notifications = notification.NewService(w.DB, w.Clock)
	handlers.Teams = team.NewService(w.DB, w.Clock, w.Hub, dispatcher.Wake)
	handlers.Moderation = moderation.NewService(w.DB, w.Clock, w.Mailer, w.Config.SupportEmail)
	handlers.Accounts = account.NewService(w.DB, w.Clock, w.Hub)
	handlers.Feed = feed.NewService(w.DB, w.Clock, w.Hub, w.Logger)
	w.addLoop(handlers.Feed.RunBroadcasts)
	return handlers, dispatcher.Wake
}
