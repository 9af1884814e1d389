package main

import (
	"github.com/caarlos0/env/v11"

	"github.com/mossbit/mossbit/apps/server/internal/push"
	"github.com/mossbit/mossbit/apps/server/internal/server"
)

func loadSocialDependencies() (server.SocialDependencies, error) {
	config, err := env.ParseAs[push.Config]()
	if err != nil {
		return server.SocialDependencies{}, err
	}
	gateway, err := push.NewGateway(config)
	return server.SocialDependencies{Push: gateway}, err
}
