package main

import "github.com/mossbit/mossbit/apps/server/internal/server"

func loadGardenDependencies() (server.GardenDependencies, error) {
	return server.GardenDependencies{}, nil
}
