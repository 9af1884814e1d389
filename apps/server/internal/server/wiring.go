package server

import (
	"context"

	"github.com/gin-gonic/gin"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/agentsession"
	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/ingest"
	"github.com/mossbit/mossbit/apps/server/internal/profile"
	"github.com/mossbit/mossbit/apps/server/internal/queue"
	"github.com/mossbit/mossbit/apps/server/internal/ratelimit"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

// wiring is what each area's wire function builds on.
type wiring struct {
	Dependencies
	Hub   *realtime.Hub
	Queue *queue.Queue

	loops  []func(context.Context)
	routes []func(gin.IRouter)
}

// addLoop runs loop on every replica. It must return once its context ends.
func (w *wiring) addLoop(loop func(context.Context)) {
	w.loops = append(w.loops, loop)
}

// addRoutes adds public routes that are not in openapi.yaml.
func (w *wiring) addRoutes(register func(gin.IRouter)) {
	w.routes = append(w.routes, register)
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// New builds a server on a migrated database. Nothing runs until Run.
func New(dependencies Dependencies) (*Server, error) {
	w := &wiring{Dependencies: dependencies}
	authenticator := auth.NewAuthenticator(w.DB, w.Clock, auth.Secret(w.Config.JWTSecret))
	w.Hub = realtime.NewHub(w.Redis, authenticator.AuthenticateSocket, w.Logger)
	w.Queue = queue.New(w.Redis, w.Logger)
	w.addLoop(w.Hub.Run)
	if w.Config.SchedulesJobs {
		w.addLoop(w.Queue.RunScheduler)
	}
	rateLimits, err := api.NewRateLimits(w.Config, ratelimit.NewSharedLimiter(w.Redis, w.Logger))
	if err != nil {
		return nil, err
	}

	server, handlers := wireServices(w, rateLimits)
	server.Router, err = api.NewRouter(api.RouterOptions{
		Handlers:       handlers,
		Authenticator:  authenticator,
		Devices:        server.Devices,
		RateLimits:     rateLimits,
		SocketHandler:  w.Hub,
		DB:             w.DB,
		Logger:         w.Logger,
		TrustedProxies: w.Config.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	for _, register := range w.routes {
		register(server.Router)
	}
	server.loops = w.loops
	return server, nil
}

func wireServices(w *wiring, rateLimits *api.RateLimits) (*Server, api.Handlers) {
	socialHandlers, wakeAlertDispatcher := wireSocial(w)
	server := &Server{
		Hub:     w.Hub,
		Queue:   w.Queue,
		Users:   user.NewService(w.DB, w.Hub),
		Devices: device.NewService(w.DB, w.Clock, w.Hub),
		Ingest:  ingest.NewService(w.DB, w.Clock, w.Hub, wakeAlertDispatcher),
		Auth: &auth.Service{
			DB:               w.DB,
			Clock:            w.Clock,
			Hub:              w.Hub,
			Mailer:           w.Mailer,
			Secret:           auth.Secret(w.Config.JWTSecret),
			ProvisionAccount: garden.Create,
		},
	}
	profiles := profile.NewService(w.DB, w.Clock)
	activities := activity.NewService(w.DB, w.Clock)
	worker.RegisterPurgeJob(w.Queue, activities, server.Auth, server.Devices)

	return server, api.Handlers{
		AuthHandler:     api.AuthHandler{Auth: server.Auth, Profiles: profiles},
		UserHandler:     api.UserHandler{Users: server.Users, Profiles: profiles},
		DeviceHandler:   api.DeviceHandler{Devices: server.Devices, BuildPairingCommands: wireHook(w)},
		IngestHandler:   api.IngestHandler{Ingest: server.Ingest, RateLimits: rateLimits},
		ActivityHandler: api.ActivityHandler{Activity: activities, AgentSessions: agentsession.NewService(w.DB, w.Clock)},
		GardenHandlers:  wireGarden(w),
		SocialHandlers:  socialHandlers,
	}
}
