package devserver

import "github.com/mossbit/mossbit/apps/server/internal/server"

// GardenFakes holds the fakes behind server.GardenDependencies.
type GardenFakes struct{}

func newGardenFakes(_ *Server) GardenFakes {
	return GardenFakes{}
}

func (f GardenFakes) buildDependencies() server.GardenDependencies {
	return server.GardenDependencies{}
}

func (s *Server) registerGardenRoutes() {}
