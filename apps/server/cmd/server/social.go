package main

import "github.com/mossbit/mossbit/apps/server/internal/server"

func loadSocialDependencies() (server.SocialDependencies, error) {
	return server.SocialDependencies{}, nil
}
