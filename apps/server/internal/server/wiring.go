package server

import (
	"github.com/gin-gonic/gin"

	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/pages"
	"github.com/mossbit/mossbit/apps/server/internal/queue"
	"github.com/mossbit/mossbit/apps/server/internal/ratelimit"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// New builds a server on a migrated database. Nothing runs until Run.
func New(dependencies Dependencies) (*Server, error) {
	authenticator := auth.NewAuthenticator(dependencies.DB, dependencies.Clock, auth.Secret(dependencies.Config.JWTSecret))
	hub := realtime.NewHub(authenticator.AuthenticateSocket, dependencies.Logger)
	jobs := queue.New(dependencies.Redis, dependencies.Logger)
	s := &Server{Services: newServices(dependencies, hub), Hub: hub, Queue: jobs}

	worker.RegisterJobs(jobs, s.Gardens, s.Billing, []worker.Purger{s.Activity, s.Auth, s.Devices})
	s.loops = append(s.loops, hub.Run, realtime.NewRelay(hub, dependencies.Redis).Run, s.AlertDispatcher.Run, s.Feed.RunBroadcasts)
	if dependencies.Config.SchedulesJobs {
		s.loops = append(s.loops, jobs.RunScheduler)
	}

	var err error
	s.Router, err = s.buildRouter(dependencies, authenticator)
	return s, err
}

func (s *Server) buildRouter(dependencies Dependencies, authenticator *auth.Authenticator) (*gin.Engine, error) {
	settings := dependencies.Config
	rateLimits, err := api.NewRateLimits(settings, ratelimit.NewSharedLimiter(dependencies.Redis, dependencies.Logger))
	if err != nil {
		return nil, err
	}
	router, err := api.NewRouter(api.RouterOptions{
		Handlers:       s.buildHandlers(settings.PublicURL, rateLimits),
		Authenticator:  authenticator,
		Devices:        s.Devices,
		RateLimits:     rateLimits,
		SocketHandler:  s.Hub,
		DB:             dependencies.DB,
		Logger:         dependencies.Logger,
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	api.HookDownloadHandler{PublicURL: settings.PublicURL, Binaries: dependencies.HookBinaries}.RegisterRoutes(router)
	pages.Handler{PublicURL: settings.PublicURL, SupportEmail: settings.SupportEmail, Apps: settings.Apps}.RegisterRoutes(router)
	return router, nil
}

func (s *Server) buildHandlers(publicURL string, rateLimits *api.RateLimits) api.Handlers {
	return api.Handlers{
		AuthHandler:         api.AuthHandler{Auth: s.Auth, Profiles: s.Profiles},
		UserHandler:         api.UserHandler{Users: s.Users, Profiles: s.Profiles},
		DeviceHandler:       api.DeviceHandler{Devices: s.Devices, PublicURL: publicURL},
		IngestHandler:       api.IngestHandler{Ingest: s.Ingest, RateLimits: rateLimits},
		ActivityHandler:     api.ActivityHandler{Activity: s.Activity, AgentSessions: s.AgentSessions},
		GardenHandler:       api.GardenHandler{Gardens: s.Gardens, Unlocks: s.Unlocks},
		ItemHandler:         api.ItemHandler{Items: s.Items, Unlocks: s.Unlocks, Profiles: s.Profiles},
		NotificationHandler: api.NotificationHandler{Notifications: s.Notifications},
		TeamHandler:         api.TeamHandler{Teams: s.Teams, PublicURL: publicURL},
		FeedHandler:         api.FeedHandler{Feed: s.Feed},
		ModerationHandler:   api.ModerationHandler{Moderation: s.Moderation},
		BillingHandler:      api.BillingHandler{Billing: s.Billing},
		AccountHandler:      api.AccountHandler{Accounts: s.Accounts},
	}
}
