package main

import (
	"github.com/caarlos0/env/v11"

	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/server"
	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

func loadHookDependencies() (server.HookDependencies, error) {
	config, err := env.ParseAs[storage.Config]()
	if err != nil {
		return server.HookDependencies{}, err
	}
	return server.HookDependencies{Binaries: hookrelease.NewBucketSource(config)}, nil
}
