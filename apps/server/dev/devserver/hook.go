package devserver

import (
	"github.com/mossbit/mossbit/apps/server/dev/hookbuild"
	"github.com/mossbit/mossbit/apps/server/internal/server"
)

// HookFakes holds the fakes behind server.HookDependencies.
type HookFakes struct {
	Binaries *hookbuild.Source
}

func newHookFakes(_ *Server) HookFakes {
	return HookFakes{Binaries: hookbuild.NewSource()}
}

func (f HookFakes) buildDependencies() server.HookDependencies {
	return server.HookDependencies{Binaries: f.Binaries}
}
