package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/config"
)

func parseWithSetting(name, value string) (config.Config, error) {
	variables := map[string]string{
		"PUBLIC_URL":    "https://api.example.com",
		"DATABASE_URL":  "postgres:///mossbit",
		"REDIS_URL":     "redis://redis.example.com",
		"JWT_SECRET":    strings.Repeat("s", 32),
		"SUPPORT_EMAIL": "support@example.com",
	}
	variables[name] = value
	return config.Parse(variables)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":             strings.Repeat("s", 31),
		"DATABASE_URL":           "",
		"PUBLIC_URL":             "api.example.com",
		"SUPPORT_EMAIL":          "support",
		"USER_EVENTS_PER_SECOND": "0",
	} {
		_, err := parseWithSetting(name, value)

		assert.ErrorContains(t, err, name)
	}
}

func TestTrailingSlashOfPublicURLIsRemoved(t *testing.T) {
	actual, err := parseWithSetting("PUBLIC_URL", "https://api.example.com/")

	require.NoError(t, err)
	assert.Equal(t, "https://api.example.com", actual.PublicURL)
}

func TestTrustedProxiesMayHaveSpacesAfterCommas(t *testing.T) {
	actual, err := parseWithSetting("TRUSTED_PROXIES", "10.0.0.0/8, 192.0.2.1")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "192.0.2.1"}, actual.TrustedProxies)
}
