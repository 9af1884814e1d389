package server

import "github.com/mossbit/mossbit/apps/server/internal/api"

// SocialDependencies holds the outside services of alerts, teams and the feed.
type SocialDependencies struct{}

func wireSocial(_ *wiring) (handlers api.SocialHandlers, wakeAlertDispatcher func()) {
	return api.SocialHandlers{}, func() {}
}
