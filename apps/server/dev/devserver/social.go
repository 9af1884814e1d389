package devserver

import "github.com/mossbit/mossbit/apps/server/internal/server"

// SocialFakes holds the fakes behind server.SocialDependencies.
type SocialFakes struct{}

func newSocialFakes(_ *Server) SocialFakes {
	return SocialFakes{}
}

func (f SocialFakes) buildDependencies() server.SocialDependencies {
	return server.SocialDependencies{}
}

func (s *Server) registerSocialRoutes() {}
