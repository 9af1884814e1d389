package cli

import (
	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
)

func newClient(credentials config.Credentials) *api.Client {
	return api.NewClient(credentials.ServerURL, credentials.DeviceToken)
}

func describeServer(credentials config.Credentials) string {
	if config.HasEnvironmentCredentials() {
		return credentials.ServerURL + " (through " + config.DeviceTokenVariable + ")"
	}
	return credentials.ServerURL
}
