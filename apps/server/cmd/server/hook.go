package main

import "github.com/mossbit/mossbit/apps/server/internal/server"

func loadHookDependencies() (server.HookDependencies, error) {
	return server.HookDependencies{}, nil
}
