package devserver

import "github.com/mossbit/mossbit/apps/server/internal/server"

// HookFakes holds the fakes behind server.HookDependencies.
type HookFakes struct{}

func newHookFakes(_ *Server) HookFakes {
	return HookFakes{}
}

func (f HookFakes) buildDependencies() server.HookDependencies {
	return server.HookDependencies{}
}
