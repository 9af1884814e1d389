package cli

import (
	"context"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
)

// deviceRequestTimeout is short, because the commands that check the pairing also work offline.
const deviceRequestTimeout = 3 * time.Second

func newClient(credentials config.Credentials) *api.Client {
	return api.NewClient(credentials.ServerURL, credentials.DeviceToken)
}

func fetchDevice(ctx context.Context, credentials config.Credentials) (api.Device, error) {
	ctx, cancel := context.WithTimeout(ctx, deviceRequestTimeout)
	defer cancel()
	return newClient(credentials).GetCurrentDevice(ctx)
}

func describeServer(credentials config.Credentials) string {
	if config.HasEnvironmentCredentials() {
		return credentials.ServerURL + " (through " + config.DeviceTokenVariable + ")"
	}
	return credentials.ServerURL
}
