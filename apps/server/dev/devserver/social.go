package devserver

import (
	"github.com/mossbit/mossbit/apps/server/dev/fakepush"
	"github.com/mossbit/mossbit/apps/server/internal/server"
)

// SocialFakes holds the fakes behind server.SocialDependencies.
type SocialFakes struct {
	Push *fakepush.Sender
}

func newSocialFakes(s *Server) SocialFakes {
	return SocialFakes{Push: fakepush.NewSender(s.Clock.Now)}
}

func (f SocialFakes) buildDependencies() server.SocialDependencies {
	return server.SocialDependencies{Push: f.Push}
}

func (s *Server) registerSocialRoutes() {
	s.Social.Push.RegisterRoutes(s.Router)
}
